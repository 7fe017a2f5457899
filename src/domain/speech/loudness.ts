import { quantile } from '../../utils/statistics';
import { SILENCE_DB } from './bands';
import { type FrameRange, sliceRange } from './frameRange';

const FLOOR_QUANTILE = 0.1;

export interface Loudness {
  framesDb: number[];
  /** The minimum over each frame and its two neighbours, which removes clicks. */
  sustainedDb: number[];
  peakDb: number;
  /** The music or noise that is left between the words. */
  floorDb: number;
}

export function loudnessOf(framesDb: number[], cue: FrameRange): Loudness {
  const sustainedDb = framesDb.map((db, i) =>
    Math.min(framesDb[i - 1] ?? SILENCE_DB, db, framesDb[i + 1] ?? SILENCE_DB),
  );
  // Recorders and encoders pad a clip with digital silence.
  const recordedDb = framesDb.slice(
    sustainedDb.findIndex(db => db > SILENCE_DB),
    sustainedDb.findLastIndex(db => db > SILENCE_DB) + 1,
  );
  const peakDb = Math.max(SILENCE_DB, ...sliceRange(cue, sustainedDb));
  // The floor comes from the whole clip, because a tight cue may hold no pause.
  const floorDb = Math.min(peakDb, quantile(recordedDb, FLOOR_QUANTILE));
  return { framesDb, sustainedDb, peakDb, floorDb };
}

export function decibels(level: number): number {
  return 20 * Math.log10(level);
}
