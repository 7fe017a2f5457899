import { firstIndexWhere } from '../../utils/firstIndexWhere';
import { median, spreadSample, sum } from '../../utils/statistics';
import { nearestStart, type Span } from '../span';
import { AS_WRITTEN, RATES, type Timing } from './timing';
import {
  bestTiming,
  emptyScores,
  findPeak,
  MAX_OFFSET_MS,
  MIN_CUES,
  OFFSET_STEP_MS,
  type Peak,
  type ScoredTiming,
  withoutEffects,
} from './timingSearch';

/** Two people who time the same cue start it about this close together. */
const TOLERANCE_MS = 400;
/** Files made for the same release differ by up to this much between subtitlers. */
const IN_STEP_MS = 250;
/** More starts than this would cost time and change nothing. */
const MAX_STARTS = 1000;
/** The peak must stand this many times further above chance than the runner-up. */
const MIN_LEAD_RATIO = 2;
/** In a short file chance can give that ratio, so it must also lead by seven cues' worth of votes. */
const MIN_LEAD_VOTES = 21;
const MIN_RATE_GAIN = 1.1;

/**
 * The timing that brings `cues` in step with `reference`, or null when they
 * are too few to judge or nothing fits.
 */
export function findSync(cues: Span[], reference: Span[]): Timing | null {
  const sample = spreadSample(withoutEffects(cues), MAX_STARTS);
  const targets = withoutEffects(reference);
  if (Math.min(sample.length, targets.length) < MIN_CUES) return null;

  const candidates = RATES.flatMap(rate => {
    const scaled = sample.map(cue => cue.startMs * rate);
    const peak = findPeak(rate, voteOnOffset(scaled, targets));
    return isClear(peak) ? [refine(peak, scaled, targets)] : [];
  });
  const best = bestTiming(candidates, MIN_RATE_GAIN);
  if (!best) return null;

  const { rate, offsetMs } = best;
  const isInStep = rate === 1 && Math.abs(offsetMs) < IN_STEP_MS;
  return isInStep ? AS_WRITTEN : { rate, offsetMs };
}

/** Each start votes for every offset that would put it on a target. */
function voteOnOffset(starts: number[], targets: Span[]): number[] {
  const votes = emptyScores();
  for (const startMs of starts) {
    const earliestMs = startMs - MAX_OFFSET_MS;
    const first = firstIndexWhere(targets, cue => cue.startMs >= earliestMs);
    for (let at = first; at < targets.length; at++) {
      const targetMs = targets[at]?.startMs ?? Infinity;
      const step = Math.round((targetMs - earliestMs) / OFFSET_STEP_MS);
      if (step >= votes.length) break;
      votes[step] = (votes[step] ?? 0) + 1;
    }
  }
  // Smoothed twice, so that a near miss counts, but for less than a hit.
  return addNeighbours(addNeighbours(votes));
}

function addNeighbours(votes: number[]): number[] {
  return votes.map(
    (own, step) => (votes[step - 1] ?? 0) + own + (votes[step + 1] ?? 0),
  );
}

function isClear({ score, runnerUpScore }: Peak): boolean {
  return (
    score - runnerUpScore >= MIN_LEAD_VOTES &&
    score >= MIN_LEAD_RATIO * runnerUpScore
  );
}

/** Finds the offset to the millisecond, and scores it by how close the starts then come. */
function refine(peak: Peak, starts: number[], targets: Span[]): ScoredTiming {
  const roughMs = peak.offsetMs;
  const offsets = starts
    .map(ms => (nearestStart(targets, ms + roughMs)?.startMs ?? Infinity) - ms)
    .filter(ms => Math.abs(ms - roughMs) <= TOLERANCE_MS);
  const offsetMs = Math.round(median(offsets));
  const score = sum(
    offsets.map(ms => Math.max(0, TOLERANCE_MS - Math.abs(ms - offsetMs))),
  );
  return { rate: peak.rate, offsetMs, score };
}
