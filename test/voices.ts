import { lengthOf, type Span } from '../src/domain/span';
import { ANALYSIS_RATE } from '../src/domain/speech/speech';
import { PEAK_MS } from '../src/domain/takes/peaks';
import { LINE, room, say } from './speech';

const SAMPLES_PER_MS = ANALYSIS_RATE / 1000;

/** The first line's words. They last 1,700 ms, between two quiet stretches of 300 ms. */
export const FIRST_LINE = say(LINE);

/** Another rhythm and tune, in 1,020 ms. */
export const OTHER_LINE = say([
  { ms: 500, gapMs: 240, level: 1, brightness: 0.5, semitones: [4, -4] },
  { ms: 120, gapMs: 40, level: 0.4, brightness: 0.85, semitones: [-3, 0] },
  { ms: 120, gapMs: 0, level: 0.9, brightness: 0.85, semitones: [1, 6] },
]);

/**
 * What a test film says. On its first track the words of the first line run
 * from 2,150 to 3,850 ms. Its other lines, and any other track, say other words.
 */
export function dialogue(trackIndex: number, span: Span): Float32Array {
  const samples = room(lengthOf(span));
  for (const cueMs of [2000, 6000, 12_000, 50_000]) {
    const words = trackIndex === 0 && cueMs === 2000 ? FIRST_LINE : OTHER_LINE;
    const offset = (cueMs - 150 - span.startMs) * SAMPLES_PER_MS;
    words.forEach((sample, at) => (samples[offset + at] = sample));
  }
  return samples;
}

/** What a microphone's meter reads for these samples. */
export function peaksOf(samples: Float32Array): number[] {
  const size = PEAK_MS * SAMPLES_PER_MS;
  return Array.from({ length: samples.length / size }, (_, at) =>
    Math.max(...samples.subarray(at * size, (at + 1) * size)),
  );
}
