import { clamp } from '../../utils/clamp';
import {
  covariance,
  deviation,
  median,
  quantile,
} from '../../utils/statistics';
import type { FramePair } from './align';
import type { Utterance, Frame } from './utterance';

const MIN_VOICED_PAIRS = 6;
const MIN_VOICED_SHARE = 0.2;
/** In square semitones. Without it, two flat voices would be compared by their jitter. */
const JITTER_VARIANCE = 0.15;
const TRACKING_ERROR_SHARE = 0.1;
const OUTLIER_SHARE = 0.15;
const MAX_FLAT_RANGE_SHARE = 0.5;
const ENDING_MS = 300;
const MIN_ENDING_FRAMES = 5;
const MIN_TURN_SEMITONES = 1.5;

type Ending = 'fallAtEnd' | 'riseAtEnd';

/**
 * The concordance correlation: 1 when both voices rise and fall together and as
 * far, 0 when one stays flat, and -1 when they mirror each other. Null when too
 * little of them has a pitch.
 */
export function melodySimilarity(pairs: FramePair[]): number | null {
  const voiced = pairs.filter(areBothVoiced);
  const needed = Math.max(MIN_VOICED_PAIRS, MIN_VOICED_SHARE * pairs.length);
  if (voiced.length < needed) return null;

  const trusted = withoutWorst(voiced);
  const original = contourOf(trusted.map(pair => pair.original));
  const take = contourOf(trusted.map(pair => pair.take));
  return (
    (2 * covariance(original, take) + JITTER_VARIANCE) /
    (deviation(original) ** 2 + deviation(take) ** 2 + JITTER_VARIANCE)
  );
}

export function isFlatter(original: Utterance, take: Utterance): boolean {
  return (
    deviation(contourOf(take.frames)) <
    MAX_FLAT_RANGE_SHARE * deviation(contourOf(original.frames))
  );
}

/** Which way the original ends, if the take ends the opposite way. */
export function missedEnding(
  original: Utterance,
  take: Utterance,
  pairs: FramePair[],
): Ending | null {
  const wanted = endingOf(original.frames);
  const said = endingOf(take.frames);
  if (!wanted || !said || wanted === said) return null;

  // A faint last syllable may be heard in one clip only, so what both share must agree.
  const shared = pairs.filter(areBothVoiced);
  const isConfirmed =
    endingOf(shared.map(pair => pair.original)) === wanted &&
    endingOf(shared.map(pair => pair.take)) !== wanted;
  return isConfirmed ? wanted : null;
}

/** The few pairs that differ most are usually pitch-tracking errors. */
function withoutWorst(voiced: FramePair[]): FramePair[] {
  const gapOf = ({ original, take }: FramePair) =>
    Math.abs((original.semitones ?? 0) - (take.semitones ?? 0));
  const widestGap = quantile(voiced.map(gapOf), 1 - TRACKING_ERROR_SHARE);
  return voiced.filter(pair => gapOf(pair) <= widestGap);
}

function endingOf(frames: Frame[]): Ending | null {
  const endMs = frames.findLast(isVoiced)?.atMs ?? 0;
  const contour = semitonesOf(
    frames.filter(({ atMs }) => atMs > endMs - ENDING_MS),
  );
  if (contour.length < MIN_ENDING_FRAMES) return null;

  const third = Math.ceil(contour.length / 3);
  const turn = median(contour.slice(-third)) - median(contour.slice(0, third));
  if (Math.abs(turn) < MIN_TURN_SEMITONES) return null;
  return turn > 0 ? 'riseAtEnd' : 'fallAtEnd';
}

/** The voiced frames in semitones, winsorised so that a creak or a stray note cannot dominate. */
function contourOf(frames: Frame[]): number[] {
  const contour = semitonesOf(frames);
  const lowest = quantile(contour, OUTLIER_SHARE);
  const highest = quantile(contour, 1 - OUTLIER_SHARE);
  return contour.map(semitones => clamp(semitones, lowest, highest));
}

function semitonesOf(frames: Frame[]): number[] {
  return frames.flatMap(frame => frame.semitones ?? []);
}

function isVoiced(frame: Frame): boolean {
  return frame.semitones !== null;
}

function areBothVoiced({ original, take }: FramePair): boolean {
  return isVoiced(original) && isVoiced(take);
}
