import { clamp } from '../../utils/clamp';
import { quantile } from '../../utils/statistics';
import { SILENCE_DB } from './bands';
import { type FrameRange, sliceRange } from './frameRange';

const FLOOR_QUANTILE = 0.1;

export interface Loudness {
  framesDb: number[];
  /** The minimum over each frame and its two neighbours, which removes clicks. */
  sustainedDb: number[];
  /** The clip without the digital silence that recorders and encoders pad it with. */
  recorded: FrameRange;
  peakDb: number;
  /** The music or noise that is left between the words. */
  floorDb: number;
}

export function loudnessOf(framesDb: number[]): Loudness {
  const sustainedDb = framesDb.map((db, i) =>
    Math.min(framesDb[i - 1] ?? SILENCE_DB, db, framesDb[i + 1] ?? SILENCE_DB),
  );
  const recorded = {
    start: sustainedDb.findIndex(db => db > SILENCE_DB),
    end: sustainedDb.findLastIndex(db => db > SILENCE_DB) + 1,
  };
  const peakDb = Math.max(SILENCE_DB, ...sustainedDb);
  const floorDb = Math.min(
    peakDb,
    quantile(sliceRange(recorded, framesDb), FLOOR_QUANTILE),
  );
  return { framesDb, sustainedDb, recorded, peakDb, floorDb };
}

/** How far below the peak sound still counts: a share of the headroom, within bounds. */
export interface DynamicRange {
  share: number;
  minDb: number;
  maxDb: number;
}

export function dynamicRangeDb(
  range: DynamicRange,
  headroomDb: number,
): number {
  return clamp(range.share * headroomDb, range.minDb, range.maxDb);
}
