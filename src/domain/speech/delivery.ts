import { lengthOf, type Span } from '../span';
import { melodyOf } from './melody';
import type { Speech } from './speech';

/** A consonant closes the mouth for up to this long. Any more quiet is a pause. */
const MAX_CLOSURE_MS = 120;
const QUIET_MARGIN_DB = 5;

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
  pausedMs: number;
}

/** Whatever lies more than `depthDb` below the voice's peak counts as equally quiet. */
export function deliveryOf(
  speech: Speech,
  voice: Span,
  depthDb: number,
): Delivery {
  const { frameMs, levels, trebleDb } = speech;
  const melody = melodyOf(speech);
  const moments: Moment[] = [];
  let quietMs = 0;

  for (let atMs = voice.startMs; atMs < voice.endMs; atMs += frameMs) {
    const i = atMs / frameMs;
    const loudnessDb = 20 * Math.log10(levels[i] ?? 0);
    quietMs = loudnessDb < QUIET_MARGIN_DB - depthDb ? quietMs + frameMs : 0;
    if (quietMs > MAX_CLOSURE_MS) continue;
    moments.push({
      atMs,
      loudnessDb: Math.max(-depthDb, loudnessDb),
      trebleDb: Math.max(-depthDb, trebleDb[i] ?? -depthDb),
      semitones: melody[i] ?? null,
    });
  }
  const spokenMs = moments.length * frameMs;
  return { moments, spokenMs, pausedMs: lengthOf(voice) - spokenMs };
}

export function totalMs(delivery: Delivery): number {
  return delivery.spokenMs + delivery.pausedMs;
}
