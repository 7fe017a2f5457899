import { firstIndexWhere } from '../utils/firstIndexWhere';

const MOSTLY = 0.8;

/** A stretch of a film or a recording. */
export interface Span {
  startMs: number;
  endMs: number;
}

export function lengthOf(span: Span): number {
  return span.endMs - span.startMs;
}

export function overlapOf(a: Span, b: Span): number {
  return Math.max(
    0,
    Math.min(a.endMs, b.endMs) - Math.max(a.startMs, b.startMs),
  );
}

export function isMostlyWithin(part: Span, whole: Span): boolean {
  return overlapOf(part, whole) >= lengthOf(part) * MOSTLY;
}

export function isSameSpan(a: Span, b: Span): boolean {
  return a.startMs === b.startMs && a.endMs === b.endMs;
}

export function shiftSpan({ startMs, endMs }: Span, byMs: number): Span {
  return { startMs: startMs + byMs, endMs: endMs + byMs };
}

/** The span with a margin on either side, kept between 0 and `limitMs`. */
export function padSpan(
  { startMs, endMs }: Span,
  marginMs: number,
  limitMs: number,
): Span {
  return {
    startMs: Math.max(0, startMs - marginMs),
    endMs: Math.min(limitMs, endMs + marginMs),
  };
}

/** Of spans in time order, the one that starts nearest to this time. */
export function nearestStart<T extends Span>(
  spans: T[],
  ms: number,
): T | undefined {
  const at = firstIndexWhere(spans, span => span.startMs >= ms);
  const [earlier, later] = [spans[at - 1], spans[at]];
  if (!earlier || !later) return earlier ?? later;
  return ms - earlier.startMs <= later.startMs - ms ? earlier : later;
}
