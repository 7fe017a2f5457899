import { FRAME_MS } from './speech';

/** Neighbouring frames, from `start` up to but not including `end`. */
export interface FrameRange {
  start: number;
  end: number;
}

/** The ranges of matching values. A range also ends where two neighbours are not continuous. */
export function findRanges<Value>(
  values: Value[],
  matches: (value: Value) => boolean,
  isContinuous: (previous: Value, value: Value) => boolean = () => true,
): FrameRange[] {
  const ranges: FrameRange[] = [];
  values.forEach((value, i) => {
    if (!matches(value)) return;
    const range = ranges.at(-1);
    if (range?.end === i && isContinuous(values[i - 1] ?? value, value))
      range.end++;
    else ranges.push({ start: i, end: i + 1 });
  });
  return ranges;
}

export function sliceRange<Value>(range: FrameRange, values: Value[]): Value[] {
  return values.slice(range.start, range.end);
}

export function durationMs(range: FrameRange): number {
  return (range.end - range.start) * FRAME_MS;
}

export function gapMs(earlier: FrameRange, later: FrameRange): number {
  return durationMs({ start: earlier.end, end: later.start });
}
