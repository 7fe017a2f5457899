import { PEAK_MS } from '../../src/domain/takes/peaks';

const CLIP_MS = 2200;
const WAV_RATE = 16_000;
const WAV_HEADER_BYTES = 44;
const BYTES_PER_SAMPLE = 2;
const FULL_SCALE = 32_767;

/** Two phrases: the first rises, and the second falls to a close. */
const SYLLABLES = [
  { startMs: 150, endMs: 350, fromHz: 150, toHz: 160, loudness: 0.35 },
  { startMs: 350, endMs: 650, fromHz: 180, toHz: 215, loudness: 0.7 },
  { startMs: 650, endMs: 900, fromHz: 195, toHz: 205, loudness: 0.45 },
  { startMs: 1050, endMs: 1250, fromHz: 165, toHz: 160, loudness: 0.3 },
  { startMs: 1250, endMs: 1600, fromHz: 205, toHz: 175, loudness: 0.6 },
  { startMs: 1600, endMs: 2050, fromHz: 155, toHz: 115, loudness: 0.4 },
];

/** The share of each harmonic, from the fundamental up, for a wave that peaks near 1. */
const HARMONICS = [0.7, 0.35, 0.2, 0.1];

function voiceAt(timeMs: number): { pitchHz: number; loudness: number } {
  const syllable = SYLLABLES.find(
    ({ startMs, endMs }) => timeMs >= startMs && timeMs < endMs,
  );
  if (!syllable) return { pitchHz: 0, loudness: 0 };

  const { startMs, endMs, fromHz, toHz, loudness } = syllable;
  const progress = (timeMs - startMs) / (endMs - startMs);
  return {
    pitchHz: fromHz + (toHz - fromHz) * progress,
    loudness: loudness * Math.sin(Math.PI * progress),
  };
}

/** The clip's loudness in the middle of every `PEAK_MS`. */
export const FAKE_CLIP_PEAKS: readonly number[] = Array.from(
  { length: CLIP_MS / PEAK_MS },
  (_, i) => voiceAt((i + 0.5) * PEAK_MS).loudness,
);

/** A hummed sentence with a rhythm and a melody, for the analysis to find. */
export function fakeClipSamples(sampleRate: number): Float32Array {
  const length = Math.round((CLIP_MS * sampleRate) / 1000);
  let phase = 0;

  return Float32Array.from({ length }, (_, i) => {
    const { pitchHz, loudness } = voiceAt((i * 1000) / sampleRate);
    phase += (2 * Math.PI * pitchHz) / sampleRate;
    const wave = HARMONICS.reduce(
      (sum, share, n) => sum + share * Math.sin((n + 1) * phase),
      0,
    );
    return loudness * wave;
  });
}

/** The same clip as a mono, 16-bit WAV file. */
export function fakeClipWav(): Uint8Array<ArrayBuffer> {
  const samples = fakeClipSamples(WAV_RATE);
  const dataBytes = samples.length * BYTES_PER_SAMPLE;
  const wav = new Uint8Array(WAV_HEADER_BYTES + dataBytes);
  const view = new DataView(wav.buffer);
  const writeText = (offset: number, text: string): void =>
    wav.set(new TextEncoder().encode(text), offset);

  writeText(0, 'RIFF');
  view.setUint32(4, wav.length - 8, true); // The bytes that follow
  writeText(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // The format's length
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // Mono
  view.setUint32(24, WAV_RATE, true);
  view.setUint32(28, WAV_RATE * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  writeText(36, 'data');
  view.setUint32(40, dataBytes, true);
  samples.forEach((sample, i) => {
    const offset = WAV_HEADER_BYTES + i * BYTES_PER_SAMPLE;
    view.setInt16(offset, Math.round(sample * FULL_SCALE), true);
  });
  return wav;
}
