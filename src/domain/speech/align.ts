import { standardised } from '../../utils/statistics';
import type { Frame } from './utterance';

/** Longer utterances are downsampled to this, to bound the cost. */
const MAX_FRAMES = 150;
/** How far a syllable may be from its place, as a share of the line. */
const MAX_SHIFT = 0.15;
/** If stretching were free, any two lines could be made to look alike. */
const STRETCH_COST = 0.5;
const TREBLE_WEIGHT = 0.7;

export interface FramePair {
  original: Frame;
  take: Frame;
}

interface Features {
  frame: Frame;
  loudness: number;
  treble: number;
}

/** The cheapest way to reach a pair from the start of both utterances. */
interface WarpPath extends FramePair {
  cost: number;
  before: WarpPath | undefined;
}

/**
 * Pairs the frames that sound alike, in order, by banded dynamic time warping.
 * Pitch is not a feature, because a wrong melody could then be warped to fit.
 */
export function align(original: Frame[], take: Frame[]): FramePair[] {
  const count = Math.min(MAX_FRAMES, original.length);
  const reach = Math.ceil(count * MAX_SHIFT);
  const takeFeatures = featuresOf(take, count);
  let lastRow: WarpPath[] = [];

  featuresOf(original, count).forEach((ofOriginal, i) => {
    const row = new Array<WarpPath>(count);
    const from = Math.max(0, i - reach);
    takeFeatures.slice(from, i + reach + 1).forEach((ofTake, offset) => {
      const j = from + offset;
      const diagonal = lastRow[j - 1];
      const [above, left] = [lastRow[j], row[j - 1]];
      const stretched = costOf(above) < costOf(left) ? above : left;
      const stretchedCost = costOf(stretched) + STRETCH_COST;
      const isStretched = stretchedCost < costOf(diagonal);
      const costSoFar = isStretched ? stretchedCost : (diagonal?.cost ?? 0);
      row[j] = {
        original: ofOriginal.frame,
        take: ofTake.frame,
        cost: costSoFar + distance(ofOriginal, ofTake),
        before: isStretched ? stretched : diagonal,
      };
    });
    lastRow = row;
  });

  const pairs: FramePair[] = [];
  for (let path = lastRow.at(-1); path; path = path.before) pairs.push(path);
  return pairs.reverse();
}

/** Evenly spaced frames, standardised so that speed, voice and microphone do not matter. */
function featuresOf(frames: Frame[], count: number): Features[] {
  const picked = Array.from({ length: count }).flatMap(
    (_, i) => frames[Math.floor(((i + 0.5) * frames.length) / count)] ?? [],
  );
  const loudness = standardised(picked.map(frame => frame.loudnessDb));
  const treble = standardised(picked.map(frame => frame.trebleDb));
  return picked.map((frame, i) => ({
    frame,
    loudness: loudness[i] ?? 0,
    treble: treble[i] ?? 0,
  }));
}

function distance(a: Features, b: Features): number {
  return (
    Math.abs(a.loudness - b.loudness) +
    TREBLE_WEIGHT * Math.abs(a.treble - b.treble)
  );
}

function costOf(path: WarpPath | undefined): number {
  return path?.cost ?? Infinity;
}
