import { correlation, mean, sum } from '../../utils/statistics';
import type { FramePair } from './align';
import type { Utterance } from './utterance';

/** About a syllable. */
const BEAT_PAIRS = 10;
const MIN_HESITATION_MS = 300;
const MIN_HESITATION_SHARE = 0.15;

/** 1 when the same beats come at the same places, at any speed. Other words get about 0.45. */
export function rhythmSimilarity(pairs: FramePair[]): number {
  const likenessIn = (band: 'loudnessDb' | 'trebleDb') =>
    correlation(
      pairs.map(pair => pair.original[band]),
      pairs.map(pair => pair.take[band]),
    );
  return (
    mean([likenessIn('loudnessDb'), likenessIn('trebleDb')]) -
    mistimedShare(pairs)
  );
}

/** Whether the take pauses for clearly longer than the original would at the take's speed. */
export function hesitates(original: Utterance, take: Utterance): boolean {
  const expectedMs = (original.totalMs * take.spokenMs) / original.spokenMs;
  return (
    take.totalMs - expectedMs >=
    Math.max(MIN_HESITATION_MS, MIN_HESITATION_SHARE * take.totalMs)
  );
}

/** The share of the take's time that would have to move to other beats. */
function mistimedShare(pairs: FramePair[]): number {
  const original = beatShares(pairs.map(pair => pair.original.atMs));
  const take = beatShares(pairs.map(pair => pair.take.atMs));
  return sum(take.map((share, i) => Math.max(0, share - (original[i] ?? 0))));
}

function beatShares(timesMs: number[]): number[] {
  const beatsMs = timesMs
    .slice(BEAT_PAIRS)
    .map((endMs, i) => endMs - (timesMs[i] ?? 0));
  const allMs = sum(beatsMs) || 1;
  return beatsMs.map(beatMs => beatMs / allMs);
}
