import { firstIndexWhere } from '../../utils/firstIndexWhere';
import type { Span } from '../span';
import type { Cue } from '../subtitles/cue';

/** A cue that outlasts this many later ones is a watermark, not a line. */
const LOOK_BACK = 50;

/** The index of the last span that has started by this time, or -1. */
export function lastStartedIndex(spans: Span[], positionMs: number): number {
  return firstIndexWhere(spans, span => span.startMs > positionMs) - 1;
}

/** The text of every cue on screen at this time. */
export function textAt(cues: Cue[], positionMs: number): string {
  const started = lastStartedIndex(cues, positionMs) + 1;
  return cues
    .slice(Math.max(0, started - LOOK_BACK), started)
    .filter(cue => positionMs < cue.endMs)
    .map(cue => cue.text)
    .join('\n');
}

/** The span at this time, or else the closer of the two around it. */
export function nearestSpan<T extends Span>(
  spans: T[],
  positionMs: number,
): T | undefined {
  const index = lastStartedIndex(spans, positionMs);
  const [latest, next] = [spans[index], spans[index + 1]];
  if (!latest || !next) return latest ?? next;
  return positionMs - latest.endMs < next.startMs - positionMs ? latest : next;
}

/** The next span to start, or the one before whatever is being said now. */
export function adjacentSpan<T extends Span>(
  spans: T[],
  positionMs: number,
  direction: 1 | -1,
): T | undefined {
  const index = lastStartedIndex(spans, positionMs);
  const latest = spans[index];
  const hasEnded = latest !== undefined && latest.endMs <= positionMs;
  return direction === -1 && hasEnded ? latest : spans[index + direction];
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
