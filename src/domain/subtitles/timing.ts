import type { Span } from '../span';

/** New time = old time × rate + offset. */
export interface Timing {
  rate: number;
  offsetMs: number;
}

/** For a file timed at `fromFps`, on a film that runs at `toFps`. */
interface FrameRateChange {
  fromFps: number;
  toFps: number;
  rate: number;
}

export const AS_WRITTEN: Timing = { rate: 1, offsetMs: 0 };

const FRAME_RATES = [23.976, 24, 25];

export const FRAME_RATE_CHANGES: FrameRateChange[] = FRAME_RATES.flatMap(
  fromFps =>
    FRAME_RATES.filter(toFps => toFps !== fromFps).map(toFps => ({
      fromFps,
      toFps,
      rate: fromFps / toFps,
    })),
);

export function isAsWritten({ rate, offsetMs }: Timing): boolean {
  return rate === AS_WRITTEN.rate && offsetMs === AS_WRITTEN.offsetMs;
}

/** Keeps every cue at its index. A time that would fall before the film becomes 0. */
export function retime<T extends Span>(cues: T[], timing: Timing): T[] {
  if (isAsWritten(timing)) return cues;

  const move = (ms: number): number =>
    Math.max(0, Math.round(ms * timing.rate + timing.offsetMs));
  return cues.map(cue => ({
    ...cue,
    startMs: move(cue.startMs),
    endMs: move(cue.endMs),
  }));
}
