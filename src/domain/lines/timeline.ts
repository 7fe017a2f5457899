import { firstIndexWhere } from '../../utils/firstIndexWhere';
import { lengthOf, type Span } from '../span';
import { type Cue, MAX_SPOKEN_MS } from '../subtitles/cue';

/** A cue that outlasts this many later ones is a watermark, not a line. */
const LOOK_BACK = 50;

/** The index of the last span that has started by this time, or -1. */
export function lastStartedIndex(spans: Span[], positionMs: number): number {
  return firstIndexWhere(spans, span => span.startMs > positionMs) - 1;
}

/** The text of every cue on screen at this time. */
export function textAt(cues: Cue[], positionMs: number): string {
  return spansAt(cues, positionMs)
    .map(cue => cue.text)
    .join('\n');
}

/** The index of the latest span that is running at this time, or else the last to have started. */
export function currentIndex(spans: Span[], positionMs: number): number {
  const started = lastStartedIndex(spans, positionMs);
  const running = spansAt(spans, positionMs).findLast(
    span => lengthOf(span) <= MAX_SPOKEN_MS,
  );
  return running ? spans.lastIndexOf(running, started) : started;
}

/** The span at this time, or else the closer of the two around it. */
export function nearestSpan<T extends Span>(
  spans: T[],
  positionMs: number,
): T | undefined {
  const current = spans[currentIndex(spans, positionMs)];
  const next = adjacentSpan(spans, positionMs, 1);
  if (!current || !next) return current ?? next;
  return positionMs - current.endMs < next.startMs - positionMs
    ? current
    : next;
}

/** The next span to start, or the one that starts before whatever is being said now. */
export function adjacentSpan<T extends Span>(
  spans: T[],
  positionMs: number,
  direction: 1 | -1,
): T | undefined {
  const index = lastStartedIndex(spans, positionMs);
  if (direction === 1) return spans[index + 1];

  const latest = spans[index];
  if (!latest || latest.endMs <= positionMs) return latest;
  return spans[lastStartedIndex(spans, latest.startMs - 1)];
}

/** The nearest item before or after an index that passes a test. */
export function findAdjacent<T>(
  items: T[],
  index: number,
  direction: 1 | -1,
  isWanted: (item: T) => boolean,
): T | undefined {
  for (let at = index + direction; ; at += direction) {
    const item = items[at];
    if (item === undefined || isWanted(item)) return item;
  }
}

function spansAt<T extends Span>(spans: T[], positionMs: number): T[] {
  const started = lastStartedIndex(spans, positionMs) + 1;
  return spans
    .slice(Math.max(0, started - LOOK_BACK), started)
    .filter(span => positionMs < span.endMs);
}
