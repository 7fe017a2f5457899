import type { Span } from '../span';
import { melodyOf } from './melody';
import type { Speech } from './speech';

/** A consonant closes the mouth for up to this long. Any more quiet is a pause. */
const MAX_CLOSURE_MS = 120;
const HEARD_DEPTH_SHARE = 0.65;

export interface Moment {
  atMs: number;
  loudnessDb: number;
  trebleDb: number;
  semitones: number | null;
}

/** How a line was said, from its first word to its last. */
export interface Delivery {
  /** Every frame but those of the pauses. */
  moments: Moment[];
  spokenMs: number;
  totalMs: number;
}

/** Whatever lies more than `depthDb` below the voice's peak counts as equally quiet. */
export function deliveryOf(
  speech: Speech,
  voice: Span,
  depthDb: number,
): Delivery {
  const { frameMs } = speech;
  const isHeard = (moment: Moment) =>
    moment.loudnessDb > -HEARD_DEPTH_SHARE * depthDb;
  const found = momentsOf(speech, depthDb).slice(
    voice.startMs / frameMs,
    voice.endMs / frameMs,
  );
  // A clean take loses the faint edges that music hides in the original.
  const line = found.slice(
    found.findIndex(isHeard),
    found.findLastIndex(isHeard) + 1,
  );
  const moments = line.filter((_, i) =>
    line.slice(Math.max(0, i - MAX_CLOSURE_MS / frameMs), i + 1).some(isHeard),
  );

  return {
    moments,
    spokenMs: moments.length * frameMs,
    totalMs: line.length * frameMs,
  };
}

function momentsOf(speech: Speech, depthDb: number): Moment[] {
  return melodyOf(speech).map((semitones, i) => ({
    atMs: i * speech.frameMs,
    loudnessDb: Math.max(-depthDb, 20 * Math.log10(speech.levels[i] ?? 0)),
    trebleDb: Math.max(-depthDb, speech.trebleDb[i] ?? 0),
    semitones,
  }));
}
