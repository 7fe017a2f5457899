import type { Span } from '../span';
import { melodyOf } from './melody';
import type { Speech } from './speech';

/** The silence of a stop consonant lasts up to this long. A longer one is a pause. */
const MAX_CLOSURE_MS = 120;
const AUDIBLE_RANGE_SHARE = 0.65;

export interface Frame {
  atMs: number;
  loudnessDb: number;
  trebleDb: number;
  semitones: number | null;
}

/** How a line was said, from its first word to its last. */
export interface Utterance {
  /** Every frame but those of the pauses. */
  frames: Frame[];
  spokenMs: number;
  totalMs: number;
}

/** Whatever lies more than `depthDb` below the voice's peak counts as equally quiet. */
export function utteranceOf(
  speech: Speech,
  voice: Span,
  rangeDb: number,
): Utterance {
  const { frameMs } = speech;
  const isAudible = (frame: Frame) =>
    frame.loudnessDb > -AUDIBLE_RANGE_SHARE * rangeDb;
  const found = framesOf(speech, rangeDb).slice(
    voice.startMs / frameMs,
    voice.endMs / frameMs,
  );
  // A clean take loses the faint edges that music hides in the original.
  const trimmed = found.slice(
    found.findIndex(isAudible),
    found.findLastIndex(isAudible) + 1,
  );
  const frames = trimmed.filter((_, i) =>
    trimmed
      .slice(Math.max(0, i - MAX_CLOSURE_MS / frameMs), i + 1)
      .some(isAudible),
  );

  return {
    frames,
    spokenMs: frames.length * frameMs,
    totalMs: trimmed.length * frameMs,
  };
}

function framesOf(speech: Speech, rangeDb: number): Frame[] {
  return melodyOf(speech).map((semitones, i) => ({
    atMs: i * speech.frameMs,
    loudnessDb: Math.max(-rangeDb, 20 * Math.log10(speech.levels[i] ?? 0)),
    trebleDb: Math.max(-rangeDb, speech.trebleDb[i] ?? 0),
    semitones,
  }));
}
