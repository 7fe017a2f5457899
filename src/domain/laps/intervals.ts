import { firstIndexWhere } from '../../utils/firstIndexWhere';

/** Lists of intervals are always in order, and none touches another. */
export type Interval = [startMs: number, endMs: number];

export function addInterval(
  intervals: Interval[],
  [startMs, endMs]: Interval,
): Interval[] {
  const first = firstIndexWhere(intervals, ([, end]) => end >= startMs);
  const next = firstIndexWhere(intervals, ([start]) => start > endMs);
  const merged: Interval = [
    Math.min(startMs, intervals[first]?.[0] ?? startMs),
    Math.max(endMs, intervals[next - 1]?.[1] ?? endMs),
  ];
  return intervals.slice(0, first).concat([merged], intervals.slice(next));
}

// The two functions below run at each frame of a drag. They read intervals by
// index, which is several times faster than destructuring without a JIT.

export function totalMs(intervals: Interval[]): number {
  return intervals.reduce(
    (sum, interval) => sum + interval[1] - interval[0],
    0,
  );
}

/** The parts of `intervals` that `removed` leaves, in one pass over both. */
export function subtractIntervals(
  intervals: Interval[],
  removed: Interval[],
): Interval[] {
  const remaining: Interval[] = [];
  let index = 0;
  for (const interval of intervals) {
    let startMs = interval[0];
    let cut = removed[index];
    while (cut && cut[0] < interval[1]) {
      if (cut[0] > startMs) remaining.push([startMs, cut[0]]);
      startMs = Math.max(startMs, cut[1]);
      // This cut may reach into the next interval too.
      if (cut[1] > interval[1]) break;
      index += 1;
      cut = removed[index];
    }
    if (startMs < interval[1]) remaining.push([startMs, interval[1]]);
  }
  return remaining;
}
