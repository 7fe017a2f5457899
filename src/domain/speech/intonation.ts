import { clamp } from '../../utils/clamp';
import {
  covariance,
  deviation,
  median,
  quantile,
} from '../../utils/statistics';
import type { Pair } from './align';
import type { Delivery, Moment } from './delivery';

const MIN_VOICED_PAIRS = 6;
const MIN_VOICED_SHARE = 0.2;
/** In square semitones. Without it, two level voices would be judged on their tremor. */
const UNHEARD_VARIANCE = 0.15;
const MISHEARD_SHARE = 0.1;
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
export function melodyLikeness(pairs: Pair[]): number | null {
  const voiced = pairs.filter(areBothVoiced);
  const needed = Math.max(MIN_VOICED_PAIRS, MIN_VOICED_SHARE * pairs.length);
  if (voiced.length < needed) return null;

  const trusted = withoutWorst(voiced);
  const original = tuneOf(trusted.map(pair => pair.original));
  const take = tuneOf(trusted.map(pair => pair.take));
  return (
    (2 * covariance(original, take) + UNHEARD_VARIANCE) /
    (deviation(original) ** 2 + deviation(take) ** 2 + UNHEARD_VARIANCE)
  );
}

export function isFlatter(original: Delivery, take: Delivery): boolean {
  return (
    deviation(tuneOf(take.moments)) <
    MAX_FLAT_RANGE_SHARE * deviation(tuneOf(original.moments))
  );
}

/** Which way the original ends, if the take ends the opposite way. */
export function missedEnding(
  original: Delivery,
  take: Delivery,
  pairs: Pair[],
): Ending | null {
  const wanted = endingOf(original.moments);
  const said = endingOf(take.moments);
  if (!wanted || !said || wanted === said) return null;

  // A faint last syllable may be heard in one clip only, so what both share must agree.
  const shared = pairs.filter(areBothVoiced);
  const isConfirmed =
    endingOf(shared.map(pair => pair.original)) === wanted &&
    endingOf(shared.map(pair => pair.take)) !== wanted;
  return isConfirmed ? wanted : null;
}

/** The few pairs that lie furthest apart are more often misheard than missaid. */
function withoutWorst(voiced: Pair[]): Pair[] {
  const gapOf = ({ original, take }: Pair) =>
    Math.abs((original.semitones ?? 0) - (take.semitones ?? 0));
  const widestGap = quantile(voiced.map(gapOf), 1 - MISHEARD_SHARE);
  return voiced.filter(pair => gapOf(pair) <= widestGap);
}

function endingOf(moments: Moment[]): Ending | null {
  const endMs = moments.findLast(isVoiced)?.atMs ?? 0;
  const tune = semitonesOf(
    moments.filter(({ atMs }) => atMs > endMs - ENDING_MS),
  );
  if (tune.length < MIN_ENDING_FRAMES) return null;

  const third = Math.ceil(tune.length / 3);
  const turn = median(tune.slice(-third)) - median(tune.slice(0, third));
  if (Math.abs(turn) < MIN_TURN_SEMITONES) return null;
  return turn > 0 ? 'riseAtEnd' : 'fallAtEnd';
}

/** The voiced moments in semitones, reined in so that a creak or a stray note cannot outweigh the rest. */
function tuneOf(moments: Moment[]): number[] {
  const tune = semitonesOf(moments);
  const lowest = quantile(tune, OUTLIER_SHARE);
  const highest = quantile(tune, 1 - OUTLIER_SHARE);
  return tune.map(semitones => clamp(semitones, lowest, highest));
}

function semitonesOf(moments: Moment[]): number[] {
  return moments.flatMap(moment => moment.semitones ?? []);
}

function isVoiced(moment: Moment): boolean {
  return moment.semitones !== null;
}

function areBothVoiced({ original, take }: Pair): boolean {
  return isVoiced(original) && isVoiced(take);
}
