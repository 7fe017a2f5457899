import { ANALYSIS_RATE } from '../src/domain/speech/analyseSpeech';

export interface Syllable {
  ms: number;
  /** The quiet that follows it. */
  gapMs: number;
  level: number;
  /** From 0 to 1: how strong each harmonic is beside the one below. */
  brightness: number;
  /** Its glide, around the voice's middle. */
  semitones: [from: number, to: number];
}

interface Manner {
  middleHz?: number;
  /** 2 takes twice as long. */
  stretch?: number;
  whispered?: boolean;
}

/** Six syllables in 1,700 ms that fall at the end. */
export const LINE: Syllable[] = [
  { ms: 140, gapMs: 40, level: 0.5, brightness: 0.7, semitones: [-1, 0] },
  { ms: 300, gapMs: 40, level: 1, brightness: 0.85, semitones: [2, 5] },
  { ms: 140, gapMs: 100, level: 0.4, brightness: 0.6, semitones: [3, 1] },
  { ms: 220, gapMs: 60, level: 0.8, brightness: 0.8, semitones: [0, -1] },
  { ms: 140, gapMs: 120, level: 0.4, brightness: 0.5, semitones: [-2, -2] },
  { ms: 400, gapMs: 0, level: 0.9, brightness: 0.8, semitones: [2, -5] },
];

const FADE_MS = 25;
const VOICE_LEVEL = 0.2;
const ROOM_LEVEL = 0.001;

/** A synthetic voice at ANALYSIS_RATE, with 300 ms of quiet room on either side. */
export function say(
  syllables: Syllable[],
  { middleHz = 150, stretch = 1, whispered = false }: Manner = {},
): Float32Array {
  const words = syllables.flatMap(syllable => {
    const ms = syllable.ms * stretch;
    const source = whispered
      ? noise(ms, 1)
      : vowel({ ...syllable, ms }, middleHz);
    return [
      faded(scaled(source, syllable.level * VOICE_LEVEL)),
      silence(syllable.gapMs * stretch),
    ];
  });
  const dry = join(silence(300), ...words, silence(300));
  return mix(dry, room((1000 * dry.length) / ANALYSIS_RATE));
}

export function silence(ms: number): Float32Array {
  return new Float32Array(Math.round((ms * ANALYSIS_RATE) / 1000));
}

/** White noise, the same on every run (Park and Miller's generator). */
export function noise(ms: number, level: number): Float32Array {
  const modulus = 2 ** 31 - 1;
  let state = 1;
  return silence(ms).map(() => {
    state = (state * 48271) % modulus;
    return level * ((2 * state) / modulus - 1);
  });
}

export function room(ms: number): Float32Array {
  return noise(ms, ROOM_LEVEL);
}

export function chord(
  ms: number,
  level: number,
  notesHz: number[],
): Float32Array {
  return silence(ms).map((_, i) =>
    notesHz.reduce(
      (sample, hz) =>
        sample + level * Math.sin((2 * Math.PI * hz * i) / ANALYSIS_RATE),
      0,
    ),
  );
}

export function join(...sounds: Float32Array[]): Float32Array {
  return Float32Array.from(sounds.flatMap(sound => Array.from(sound)));
}

export function mix(
  sound: Float32Array,
  background: Float32Array,
): Float32Array {
  return sound.map((sample, i) => sample + (background[i] ?? 0));
}

export function scaled(sound: Float32Array, gain: number): Float32Array {
  return sound.map(sample => sample * gain);
}

function vowel(
  { ms, brightness, semitones: [from, to] }: Syllable,
  middleHz: number,
): Float32Array {
  let phase = 0;
  return silence(ms).map((_, i, { length }) => {
    const hz = middleHz * 2 ** ((from + ((to - from) * i) / length) / 12);
    phase += (2 * Math.PI * hz) / ANALYSIS_RATE;
    let sample = 0;
    for (let harmonic = 1; harmonic * hz < ANALYSIS_RATE / 2; harmonic++) {
      sample += brightness ** (harmonic - 1) * Math.sin(harmonic * phase);
    }
    return sample * Math.sqrt(1 - brightness ** 2);
  });
}

function faded(sound: Float32Array): Float32Array {
  const fadeSamples = silence(FADE_MS).length;
  return sound.map(
    (sample, i) =>
      sample * Math.min(1, i / fadeSamples, (sound.length - i) / fadeSamples),
  );
}
