import { clamp } from '../../utils/clamp';
import { quantile } from '../../utils/statistics';
import { SILENCE_DB } from './bands';
import { type Run, within } from './runs';

const FLOOR_QUANTILE = 0.1;

export interface Loudness {
  framesDb: number[];
  /** The loudness that each frame shares with both neighbours, which a click is too short for. */
  heldDb: number[];
  /** The clip without the digital silence that recorders and encoders pad it with. */
  recorded: Run;
  peakDb: number;
  /** The music or noise that is left between the words. */
  floorDb: number;
}

export function loudnessOf(framesDb: number[]): Loudness {
  const heldDb = framesDb.map((db, i) =>
    Math.min(framesDb[i - 1] ?? SILENCE_DB, db, framesDb[i + 1] ?? SILENCE_DB),
  );
  const recorded = {
    start: heldDb.findIndex(db => db > SILENCE_DB),
    end: heldDb.findLastIndex(db => db > SILENCE_DB) + 1,
  };
  const peakDb = Math.max(SILENCE_DB, ...heldDb);
  const floorDb = Math.min(
    peakDb,
    quantile(within(recorded, framesDb), FLOOR_QUANTILE),
  );
  return { framesDb, heldDb, recorded, peakDb, floorDb };
}

/** How far below the peak to listen: a share of the way down to the floor, within bounds. */
export interface Depth {
  share: number;
  minDb: number;
  maxDb: number;
}

export function depthDbOf(depth: Depth, headroomDb: number): number {
  return clamp(depth.share * headroomDb, depth.minDb, depth.maxDb);
}
