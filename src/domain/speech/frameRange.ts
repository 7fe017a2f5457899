import type { Span } from '../span';
import { FRAME_MS } from './speech';

/** Consecutive frames, from `start` up to but not including `end`. */
export interface FrameRange {
  start: number;
  end: number;
}

/** The ranges of matching values, split where two neighbours are not continuous. */
export function findRanges<Value>(
  values: Value[],
  matches: (value: Value) => boolean,
  isContinuous: (previous: Value, value: Value) => boolean = () => true,
): FrameRange[] {
  const ranges: FrameRange[] = [];
  values.forEach((value, i) => {
    if (!matches(value)) return;
    const [range, previous] = [ranges.at(-1), values[i - 1] ?? value];
    if (range?.end === i && isContinuous(previous, value)) range.end++;
    else ranges.push({ start: i, end: i + 1 });
  });
  return ranges;
}

export function sliceRange<Value>(range: FrameRange, values: Value[]): Value[] {
  return values.slice(range.start, range.end);
}

/** Its duration is 0 or less if the two do not overlap. */
export function intersect(a: FrameRange, b: FrameRange): FrameRange {
  return { start: Math.max(a.start, b.start), end: Math.min(a.end, b.end) };
}

export function durationMs(range: FrameRange): number {
  return (range.end - range.start) * FRAME_MS;
}

export function gapMs(earlier: FrameRange, later: FrameRange): number {
  return durationMs({ start: earlier.end, end: later.start });
}

export function framesOf({ startMs, endMs }: Span): FrameRange {
  const start = Math.round(startMs / FRAME_MS);
  return { start, end: start + Math.ceil((endMs - startMs) / FRAME_MS) };
}
