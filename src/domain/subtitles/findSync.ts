import type { Span } from '../span';
import { mean, median, sum } from '../../utils/statistics';
import { firstAtLeast, nearestTo } from './binarySearch';
import { AS_WRITTEN, FRAME_RATE_CHANGES, type Timing } from './timing';

/** A minute either way, with room for a change of frame rate on top. */
const MAX_OFFSET_MS = 64_000;
const BIN_MS = 100;
const BIN_COUNT = (2 * MAX_OFFSET_MS) / BIN_MS + 1;
/** Two people who time the same line start it about this close together. */
const TOLERANCE_MS = 400;
/** Files made for the same release differ by up to this much, out of habit. */
const IN_STEP_MS = 250;
const MIN_STARTS = 12;
/** Starts closer than this are one moment: karaoke, or a sign that moves. */
const MIN_START_GAP_MS = 250;
/** More voters than this would cost time and change nothing. */
const MAX_VOTERS = 1000;
/** Offsets nearer than this to the winner are its own slopes, not rivals. */
const RIVAL_GAP_MS = 1500;
/** The winner must stand this many times further above chance than any rival. */
const MIN_LEAD_RATIO = 2;
/** In a short file luck can do that, so it must also lead by seven lines' worth of votes. */
const MIN_LEAD_VOTES = 21;
/** A change of frame rate must fit this many times better than a plain shift. */
const MIN_RATE_GAIN = 1.1;

interface Fit extends Timing {
  closeness: number;
}

/**
 * The timing that brings `cues` in step with `reference`, or null when they
 * are too few to judge or nothing fits.
 */
export function findSync(cues: Span[], reference: Span[]): Timing | null {
  const voters = spreadSample(distinctStarts(cues), MAX_VOTERS);
  const targets = distinctStarts(reference);
  if (Math.min(voters.length, targets.length) < MIN_STARTS) return null;

  const merit = ({ rate, closeness }: Fit): number =>
    rate === 1 ? closeness * MIN_RATE_GAIN : closeness;
  const [best] = [AS_WRITTEN, ...FRAME_RATE_CHANGES]
    .flatMap(({ rate }) => fitAtRate(voters, targets, rate) ?? [])
    .sort((a, b) => merit(b) - merit(a));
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

function fitAtRate(
  voters: number[],
  targets: number[],
  rate: number,
): Fit | null {
  const starts = voters.map(startMs => startMs * rate);
  const roughMs = clearWinner(voteOnOffset(starts, targets));
  if (roughMs === null) return null;

  const offsets = starts
    .map(ms => (targets[nearestTo(targets, ms + roughMs)] ?? Infinity) - ms)
    .filter(ms => Math.abs(ms - roughMs) <= TOLERANCE_MS);
  const offsetMs = Math.round(median(offsets));
  const closeness = sum(
    offsets.map(ms => Math.max(0, TOLERANCE_MS - Math.abs(ms - offsetMs))),
  );
  return { rate, offsetMs, closeness };
}

/** Each start votes for every offset that would put it on a target. */
function voteOnOffset(starts: number[], targets: number[]): number[] {
  const votes = new Array<number>(BIN_COUNT).fill(0);
  for (const startMs of starts) {
    const earliestMs = startMs - MAX_OFFSET_MS;
    for (
      let at = firstAtLeast(targets, earliestMs);
      at < targets.length;
      at++
    ) {
      const bin = Math.round(((targets[at] ?? Infinity) - earliestMs) / BIN_MS);
      if (bin >= BIN_COUNT) break;
      votes[bin] = (votes[bin] ?? 0) + 1;
    }
  }
  // Twice, so that a near miss counts, but for less than a hit.
  return addNeighbours(addNeighbours(votes));
}

function addNeighbours(votes: number[]): number[] {
  return votes.map(
    (own, bin) => (votes[bin - 1] ?? 0) + own + (votes[bin + 1] ?? 0),
  );
}

/** The offset with the most votes, unless chance could have given it as many. */
function clearWinner(votes: number[]): number | null {
  const most = Math.max(...votes);
  const winner = votes.indexOf(most);
  const rivals = votes.filter(
    (_, bin) => Math.abs(bin - winner) * BIN_MS > RIVAL_GAP_MS,
  );
  const chance = mean(rivals);
  const runnerUp = Math.max(...rivals);
  const isClear =
    most - runnerUp >= MIN_LEAD_VOTES &&
    most - chance >= MIN_LEAD_RATIO * (runnerUp - chance);
  return isClear ? winner * BIN_MS - MAX_OFFSET_MS : null;
}
