import { FRAME_MS } from './speech';

/** Neighbouring frames, from `start` up to but not including `end`. */
export interface Run {
  start: number;
  end: number;
}

/** The runs of values that belong. One also ends where the next value does not follow on. */
export function runsOf<Value>(
  values: Value[],
  belongs: (value: Value) => boolean,
  followsOn: (previous: Value, value: Value) => boolean = () => true,
): Run[] {
  const runs: Run[] = [];
  values.forEach((value, i) => {
    if (!belongs(value)) return;
    const run = runs.at(-1);
    if (run?.end === i && followsOn(values[i - 1] ?? value, value)) run.end++;
    else runs.push({ start: i, end: i + 1 });
  });
  return runs;
}

export function within<Value>(run: Run, values: Value[]): Value[] {
  return values.slice(run.start, run.end);
}

export function durationMs(run: Run): number {
  return (run.end - run.start) * FRAME_MS;
}

export function gapMs(earlier: Run, later: Run): number {
  return durationMs({ start: earlier.end, end: later.start });
}
