import { firstIndexWhere } from '../../utils/firstIndexWhere';
import { median, sum } from '../../utils/statistics';
import type { Span } from '../span';
import { AS_WRITTEN, RATES, type Timing } from './timing';
import {
  bestTiming,
  emptyScores,
  findPeak,
  MAX_OFFSET_MS,
  MIN_CUES,
  MIN_START_GAP_MS,
  OFFSET_STEP_MS,
  type Peak,
  type ScoredTiming,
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
  const starts = spreadSample(distinctStarts(cues), MAX_STARTS);
  const targets = distinctStarts(reference);
  if (Math.min(starts.length, targets.length) < MIN_CUES) return null;

  const candidates = RATES.flatMap(rate => {
    const scaled = starts.map(startMs => startMs * rate);
    const peak = findPeak(rate, voteOnOffset(scaled, targets));
    return isClear(peak) ? [refine(peak, scaled, targets)] : [];
  });
  const best = bestTiming(candidates, MIN_RATE_GAIN);
  if (!best) return null;

  const { rate, offsetMs } = best;
  const isInStep = rate === 1 && Math.abs(offsetMs) < IN_STEP_MS;
  return isInStep ? AS_WRITTEN : { rate, offsetMs };
}

function distinctStarts(cues: Span[]): number[] {
  const starts: number[] = [];
  let lastMs = -Infinity;
  for (const startMs of cues.map(cue => cue.startMs).sort((a, b) => a - b)) {
    if (startMs - lastMs < MIN_START_GAP_MS) continue;
    starts.push(startMs);
    lastMs = startMs;
  }
  return starts;
}

function spreadSample(values: number[], maxCount: number): number[] {
  const step = Math.ceil(values.length / maxCount);
  return values.filter((_, at) => at % step === 0);
}

/** Each start votes for every offset that would put it on a target. */
function voteOnOffset(starts: number[], targets: number[]): number[] {
  const votes = emptyScores();
  for (const startMs of starts) {
    const earliestMs = startMs - MAX_OFFSET_MS;
    const first = firstIndexWhere(targets, ms => ms >= earliestMs);
    for (let at = first; at < targets.length; at++) {
      const targetMs = targets[at] ?? Infinity;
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
function refine(peak: Peak, starts: number[], targets: number[]): ScoredTiming {
  const roughMs = peak.offsetMs;
  const offsets = starts
    .map(ms => (targets[nearestTo(targets, ms + roughMs)] ?? Infinity) - ms)
    .filter(ms => Math.abs(ms - roughMs) <= TOLERANCE_MS);
  const offsetMs = Math.round(median(offsets));
  const score = sum(
    offsets.map(ms => Math.max(0, TOLERANCE_MS - Math.abs(ms - offsetMs))),
  );
  return { rate: peak.rate, offsetMs, score };
}

/** The index in an ascending list of the item that is nearest to `value`. */
export function nearestTo(ascending: number[], value: number): number {
  const after = firstIndexWhere(ascending, item => item >= value);
  const gapBefore = value - (ascending[after - 1] ?? -Infinity);
  const gapAfter = (ascending[after] ?? Infinity) - value;
  return gapBefore < gapAfter ? after - 1 : after;
}
