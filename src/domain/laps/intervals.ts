/** Lists of intervals are always in order, and none touches another. */
export type Interval = [startMs: number, endMs: number];

export function addInterval(
  intervals: Interval[],
  [startMs, endMs]: Interval,
): Interval[] {
  const before = intervals.filter(([, end]) => end < startMs);
  const after = intervals.filter(([start]) => start > endMs);
  const touched = intervals.slice(
    before.length,
    intervals.length - after.length,
  );
  const merged: Interval = [
    Math.min(startMs, ...touched.map(([start]) => start)),
    Math.max(endMs, ...touched.map(([, end]) => end)),
  ];
  return [...before, merged, ...after];
}

export function totalMs(intervals: Interval[]): number {
  return intervals.reduce((sum, [start, end]) => sum + end - start, 0);
}

/** The parts of a stretch that the intervals leave out. */
export function gapsIn(
  [startMs, endMs]: Interval,
  intervals: Interval[],
): Interval[] {
  const gaps: Interval[] = [];
  let reachedMs = startMs;
  for (const [start, end] of intervals) {
    if (start >= endMs) break;
    if (start > reachedMs) gaps.push([reachedMs, start]);
    reachedMs = Math.max(reachedMs, end);
  }
  if (reachedMs < endMs) gaps.push([reachedMs, endMs]);
  return gaps;
}
