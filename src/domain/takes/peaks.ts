import { clamp } from '../../utils/clamp';
import type { Span } from '../span';

/** How much of a recording each metering peak stands for. */
export const PEAK_MS = 50;

/** Beginners pause mid-line, so only a long silence ends a take. */
const ENDING_SILENCE_MS = 4000;
/** About -42 dB: under a soft voice at arm's length, over a quiet room. */
const MIN_VOICE_LEVEL = 0.008;
/** This loud is a voice even in a held take with no quiet moment to compare it to. */
const CERTAIN_VOICE_LEVEL = 0.08;
const VOICE_TO_NOISE_RATIO = 3;
const NOISE_QUANTILE = 0.1;
/** Longer than the knock of a finger on the glass. */
const MIN_VOICE_PEAKS = 3;

/** Where the voice starts and ends, or null for silence or a stray tap. */
export function voiceInPeaks(peaks: number[]): Span | null {
  const threshold = clamp(
    noiseFloor(peaks) * VOICE_TO_NOISE_RATIO,
    MIN_VOICE_LEVEL,
    CERTAIN_VOICE_LEVEL,
  );
  let startMs: number | null = null;
  let endMs = 0;
  let loudCount = 0;

  for (const [index, peak] of peaks.entries()) {
    loudCount = peak >= threshold ? loudCount + 1 : 0;
    if (loudCount < MIN_VOICE_PEAKS) continue;
    endMs = (index + 1) * PEAK_MS;
    startMs ??= endMs - loudCount * PEAK_MS;
  }
  return startMs === null ? null : { startMs, endMs };
}

export function hasFallenSilent(peaks: number[]): boolean {
  const lastVoiceMs = voiceInPeaks(peaks)?.endMs ?? 0;
  return peaks.length * PEAK_MS - lastVoiceMs >= ENDING_SILENCE_MS;
}

// A microphone that is still waking up reports zeros, which are not the room.
function noiseFloor(peaks: number[]): number {
  const heard = peaks.filter(peak => peak > 0).sort((a, b) => a - b);
  return heard[Math.floor(heard.length * NOISE_QUANTILE)] ?? 0;
}
