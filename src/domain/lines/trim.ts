import { clamp } from '../../utils/clamp';
import { lengthOf, type Span } from '../span';

export const TRIM_STEP_MS = 50;
const MIN_LOOP_MS = 200;
const MAX_TRIM_MS = 2000;

export type Edge = keyof Span;

/** How far each edge of a line is moved. Later is positive. */
export type Trim = Record<Edge, number>;

export const NO_TRIM: Trim = { startMs: 0, endMs: 0 };
export const WIDEST_TRIM: Trim = { startMs: -MAX_TRIM_MS, endMs: MAX_TRIM_MS };

export function applyTrim(line: Span, trim: Trim, durationMs: number): Span {
  // New timing can push a trimmed line against either end of the film.
  const startMs = clamp(
    line.startMs + trim.startMs,
    0,
    durationMs - MIN_LOOP_MS,
  );
  const endMs = clamp(
    line.endMs + trim.endMs,
    startMs + MIN_LOOP_MS,
    durationMs,
  );
  return { startMs, endMs };
}

/** Sets one edge to the nearest step that stays in the film and clear of the other edge. */
export function moveEdge(
  line: Span,
  trim: Trim,
  move: { edge: Edge; toMs: number },
  durationMs: number,
): Trim {
  const spareMs = Math.max(0, lengthOf(line) - MIN_LOOP_MS);
  const [earliestMs, latestMs] =
    move.edge === 'startMs'
      ? [-line.startMs, trim.endMs + spareMs]
      : [trim.startMs - spareMs, durationMs - line.endMs];
  const steps = clamp(
    Math.round(move.toMs / TRIM_STEP_MS),
    Math.ceil(Math.max(earliestMs, -MAX_TRIM_MS) / TRIM_STEP_MS),
    Math.floor(Math.min(latestMs, MAX_TRIM_MS) / TRIM_STEP_MS),
  );
  return { ...trim, [move.edge]: steps * TRIM_STEP_MS };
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
