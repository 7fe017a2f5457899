import { firstIndexWhere } from '../../utils/firstIndexWhere';
import { median } from '../../utils/statistics';
import { nearestStart, overlapOf, shiftSpan, type Span } from '../span';
import { alignCues } from './alignCues';
import type { Cue } from './cue';
import { wordsOf } from './wordsOf';

/** How many shared lines on each side tell how far the new file is shifted there. */
const NEIGHBOURS = 3;
/** The same words, further than this from where they are expected, are another scene's. */
const SAME_SCENE_MS = 30_000;
/** The same, for words that the old file says more than once. */
const SAME_OCCURRENCE_MS = 2000;

/** A cue, by its index and its words alone. */
interface Occurrence extends Span {
  index: number;
  words: string;
}

/**
 * For each old cue, the index of the new cue with the same words in the same
 * scene, or else of those at the same time, the longest overlap first. Both
 * lists are in time order.
 */
export function matchLines(oldCues: Cue[], newCues: Cue[]): number[][] {
  const [before, after] = [
    oldCues.map(toOccurrence),
    newCues.map(toOccurrence),
  ];
  const [oldByWords, newByWords] = [groupByWords(before), groupByWords(after)];
  const expected = shiftLikeNeighbours(
    before,
    sharedShifts(oldByWords, newByWords),
  );

  const byWords = expected.map(({ words, startMs }) => {
    const nearest = nearestStart(newByWords.get(words) ?? [], startMs);
    const limitMs =
      oldByWords.get(words)?.length === 1 ? SAME_SCENE_MS : SAME_OCCURRENCE_MS;
    return nearest && Math.abs(nearest.startMs - startMs) <= limitMs
      ? nearest
      : undefined;
  });
  const taken = new Set(byWords);
  const overlapping = alignCues(expected, after);

  return expected.map((cue, at) => {
    const same = byWords[at];
    if (same) return [same.index];
    return (overlapping[at] ?? [])
      .flatMap(index => after[index] ?? [])
      .filter(other => !taken.has(other))
      .sort((a, b) => overlapOf(cue, b) - overlapOf(cue, a))
      .map(other => other.index);
  });
}

function toOccurrence(
  { startMs, endMs, text }: Cue,
  index: number,
): Occurrence {
  return { startMs, endMs, index, words: wordsOf(text) };
}

function groupByWords(cues: Occurrence[]): Map<string, Occurrence[]> {
  const groups = new Map<string, Occurrence[]>();
  for (const cue of cues.filter(({ words }) => words !== '')) {
    const group = groups.get(cue.words) ?? [];
    group.push(cue);
    groups.set(cue.words, group);
  }
  return groups;
}

interface Shift {
  startMs: number;
  byMs: number;
}

/** How far the new file has moved each cue whose words both files say equally often. */
function sharedShifts(
  oldByWords: Map<string, Occurrence[]>,
  newByWords: Map<string, Occurrence[]>,
): Shift[] {
  return [...oldByWords]
    .flatMap(([words, before]) => {
      const after = newByWords.get(words);
      if (after?.length !== before.length) return [];
      return before.map(({ startMs }, at) => ({
        startMs,
        byMs: (after[at]?.startMs ?? startMs) - startMs,
      }));
    })
    .sort((a, b) => a.startMs - b.startMs);
}

/** Going by the nearest shifts follows drift and cut scenes too. */
function shiftLikeNeighbours(
  cues: Occurrence[],
  shifts: Shift[],
): Occurrence[] {
  return cues.map(cue => {
    const at = firstIndexWhere(shifts, shift => shift.startMs >= cue.startMs);
    const nearby = shifts.slice(
      Math.max(0, at - NEIGHBOURS),
      at + NEIGHBOURS + 1,
    );
    const byMs = median(nearby.map(shift => shift.byMs));
    return { ...cue, ...shiftSpan(cue, byMs) };
  });
}
