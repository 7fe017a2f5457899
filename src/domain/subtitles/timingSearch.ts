import { mean } from '../../utils/statistics';
import type { Span } from '../span';
import type { Timing } from './timing';

/** A minute either way, with room for a change of frame rate on top. */
export const MAX_OFFSET_MS = 64_000;
export const OFFSET_STEP_MS = 100;
const OFFSET_COUNT = (2 * MAX_OFFSET_MS) / OFFSET_STEP_MS + 1;

/** Fewer cues than this can match a wrong timing by chance. */
export const MIN_CUES = 12;
/** Cues that start closer together than this are a visual effect, and count as one. */
const MIN_START_GAP_MS = 250;
/** Offsets within 1.5 s of the best one score well because of it, so they are not compared with it. */
const PEAK_RADIUS_STEPS = 1500 / OFFSET_STEP_MS;

export interface ScoredTiming extends Timing {
  score: number;
}

/** The best offset at one rate. Its score and the runner-up's are heights above chance. */
export interface Peak extends ScoredTiming {
  runnerUpScore: number;
  /** The scores of the offsets on either side of it, which show what chance gives. */
  before: number[];
  after: number[];
}

/** The cues in time order, with only the first of those that start almost together. */
export function withoutEffects<T extends Span>(cues: T[]): T[] {
  const kept: T[] = [];
  for (const cue of [...cues].sort((a, b) => a.startMs - b.startMs)) {
    const gapMs = cue.startMs - (kept.at(-1)?.startMs ?? -Infinity);
    if (gapMs >= MIN_START_GAP_MS) kept.push(cue);
  }
  return kept;
}

/** A score for each offset, in steps from -MAX_OFFSET_MS up. */
export function emptyScores(): number[] {
  return new Array<number>(OFFSET_COUNT).fill(0);
}

export function findPeak(rate: number, scores: number[]): Peak {
  const highest = Math.max(...scores);
  const step = scores.indexOf(highest);
  const before = scores.slice(0, Math.max(0, step - PEAK_RADIUS_STEPS));
  const after = scores.slice(step + PEAK_RADIUS_STEPS + 1);
  const others = before.concat(after);
  const chance = mean(others);
  return {
    rate,
    offsetMs: step * OFFSET_STEP_MS - MAX_OFFSET_MS,
    score: highest - chance,
    runnerUpScore: Math.max(...others) - chance,
    before,
    after,
  };
}

/** A change of frame rate must score `minRateGain` times more than a plain shift. */
export function bestTiming<T extends ScoredTiming>(
  timings: T[],
  minRateGain: number,
): T | undefined {
  const merit = ({ rate, score }: T): number =>
    rate === 1 ? score * minRateGain : score;
  return [...timings].sort((a, b) => merit(b) - merit(a))[0];
}
