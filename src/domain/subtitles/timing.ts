import type { Span } from '../span';

/** New time = old time × rate + offset. */
export interface Timing {
  rate: number;
  offsetMs: number;
}

export const AS_WRITTEN: Timing = { rate: 1, offsetMs: 0 };

/** A file that is this close to the film at both ends is left as it is. */
const IN_STEP_MS = 400;
const FRAME_RATES = [23.976, 24, 25];

/** The rates that take a file from one frame rate to another, and 1, in rising order. */
export const RATES = [
  ...new Set(FRAME_RATES.flatMap(from => FRAME_RATES.map(to => from / to))),
].sort((a, b) => a - b);

export function isAsWritten({ rate, offsetMs }: Timing): boolean {
  return rate === AS_WRITTEN.rate && offsetMs === AS_WRITTEN.offsetMs;
}

/** The timing, unless it would barely move the first and the last of the cues. */
export function ignoreSmallShift(timing: Timing, cues: Span[]): Timing {
  const isInStep = [cues[0], cues.at(-1)]
    .map(cue => cue?.startMs ?? 0)
    .every(ms => Math.abs(toFilmMs(ms, timing) - ms) <= IN_STEP_MS);
  return isInStep ? AS_WRITTEN : timing;
}

/** Applies one timing and then the other. */
export function compose(first: Timing, second: Timing): Timing {
  return {
    rate: first.rate * second.rate,
    offsetMs: toFilmMs(first.offsetMs, second),
  };
}

/**
 * Corrects subtitles that drift, and leaves the one at `fixedMs` of the film where it is.
 * The first try is between 23.976 and 25 fps, the usual cause. Later ones go rate by rate.
 */
export function correctDrift(
  timing: Timing,
  drift: 'early' | 'late',
  fixedMs: number,
): Timing {
  const candidates =
    drift === 'early'
      ? RATES.filter(rate => rate > timing.rate)
      : RATES.filter(rate => rate < timing.rate).reverse();
  const rate = candidates.at(timing.rate === 1 ? -1 : 0) ?? timing.rate;
  const fileMs = (fixedMs - timing.offsetMs) / timing.rate;
  return { rate, offsetMs: Math.round(fixedMs - fileMs * rate) };
}

/** Keeps every cue at its index. A time that would fall before the film becomes 0. */
export function retime<T extends Span>(cues: T[], timing: Timing): T[] {
  if (isAsWritten(timing)) return cues;
  return cues.map(cue => ({
    ...cue,
    startMs: Math.max(0, toFilmMs(cue.startMs, timing)),
    endMs: Math.max(0, toFilmMs(cue.endMs, timing)),
  }));
}

function toFilmMs(fileMs: number, { rate, offsetMs }: Timing): number {
  return Math.round(fileMs * rate + offsetMs);
}
