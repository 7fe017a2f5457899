import { firstIndexWhere } from '../../utils/firstIndexWhere';

/** The first place in an ascending list that holds `value` or more, or else its length. */
export function firstAtLeast(ascending: number[], value: number): number {
  return firstIndexWhere(ascending, item => item >= value);
}

/** The place in an ascending list that is nearest to `value`. */
export function nearestTo(ascending: number[], value: number): number {
  const after = firstAtLeast(ascending, value);
  const gapBefore = value - (ascending[after - 1] ?? -Infinity);
  const gapAfter = (ascending[after] ?? Infinity) - value;
  return gapBefore < gapAfter ? after - 1 : after;
}
