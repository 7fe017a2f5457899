/**
 * A binary search, for a test that fails up to some point in the list and
 * passes from there on. Gives the list's length if it never passes.
 */
export function firstIndexWhere<T>(
  items: T[],
  isReached: (item: T) => boolean,
): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const item = items[middle];
    if (item === undefined || isReached(item)) high = middle;
    else low = middle + 1;
  }
  return low;
}
