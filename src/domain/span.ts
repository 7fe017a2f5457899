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
