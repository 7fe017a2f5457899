import { clamp } from '../../utils/clamp';
import { lengthOf, padSpan, type Span } from '../span';

export const TRIM_STEP_MS = 50;
/** How far an edge may move outwards. Inwards it may go until it meets the other. */
export const MAX_EXTENSION_MS = 2000;
const MIN_LOOP_MS = 200;

export type Edge = keyof Span;

/** How far the learner has moved a cue's edges. Later is positive. */
export type Trim = Partial<Record<Edge, number>>;

/** The learner's trim comes first. An edge without one is where `words` has it. */
export function applyTrim(
  cue: Span,
  words: Span,
  trim: Trim,
  durationMs: number,
): Span {
  function edgeMs(edge: Edge): number {
    const byMs = trim[edge];
    return byMs === undefined ? words[edge] : cue[edge] + byMs;
  }

  // New timing can push a trimmed line against either end of the film.
  const startMs = clamp(edgeMs('startMs'), 0, durationMs - MIN_LOOP_MS);
  return {
    startMs,
    endMs: clamp(edgeMs('endMs'), startMs + MIN_LOOP_MS, durationMs),
  };
}

/** The trim that brings one edge of the loop nearest to `toMs`, in whole steps from the cue's edge. */
export function trimEdgeTo(
  cue: Span,
  loop: Span,
  { edge, toMs }: { edge: Edge; toMs: number },
  durationMs: number,
): number {
  const widest = padSpan(cue, MAX_EXTENSION_MS, durationMs);
  const [earliestMs, latestMs] =
    edge === 'startMs'
      ? [widest.startMs, loop.endMs - MIN_LOOP_MS]
      : [loop.startMs + MIN_LOOP_MS, widest.endMs];
  const stepsTo = (ms: number): number => (ms - cue[edge]) / TRIM_STEP_MS;

  const steps = clamp(
    Math.round(stepsTo(toMs)),
    Math.ceil(stepsTo(earliestMs)),
    Math.floor(stepsTo(latestMs)),
  );
  return steps * TRIM_STEP_MS;
}

/** The part of a line between two moments, or null if that is too short to loop. */
export function phraseBetween(
  aMs: number,
  bMs: number,
  line: Span,
): Span | null {
  const phrase = {
    startMs: Math.round(Math.max(Math.min(aMs, bMs), line.startMs)),
    endMs: Math.round(Math.min(Math.max(aMs, bMs), line.endMs)),
  };
  return lengthOf(phrase) >= MIN_LOOP_MS ? phrase : null;
}
