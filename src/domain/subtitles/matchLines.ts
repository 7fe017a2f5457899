import { overlapOf, type Span } from '../span';
import { median } from '../../utils/statistics';
import { alignCues } from './alignCues';
import { nearestTo } from './binarySearch';
import type { Cue } from './cue';
import { wordsOf } from './wordsOf';

/** How many shared lines on each side tell how far the new file is shifted there. */
const NEIGHBOURS = 3;
/** A repeated line further than this from where it is due is another saying of it. */
const SAME_SAYING_MS = 2000;

/** Every cue of a file that has the same words, in time order. */
interface Sayings {
  indexes: number[];
  starts: number[];
}

type SayingsByWords = Map<string, Sayings>;

interface Line extends Span {
  words: string;
}

/**
 * For each old cue, the index of the new cue with the same words, or else the
 * same time, or null. Both lists are in time order.
 */
export function matchLines(oldCues: Cue[], newCues: Cue[]): (number | null)[] {
  const oldLines = oldCues.map(toLine);
  const oldSayings = groupByWords(oldLines);
  const newSayings = groupByWords(newCues.map(toLine));
  const dueLines = moveToNewTimes(oldLines, oldSayings, newSayings);
  const overlapping = alignCues(dueLines, newCues);

  return dueLines.map((line, at) => {
    const byTime = longestOverlap(line, overlapping[at] ?? [], newCues);
    const sayings = newSayings.get(line.words);
    if (!sayings) return byTime;

    const nearest = nearestTo(sayings.starts, line.startMs);
    const byWords = sayings.indexes[nearest] ?? null;
    const gapMs = Math.abs(
      (sayings.starts[nearest] ?? Infinity) - line.startMs,
    );
    const isRepeated = oldSayings.get(line.words)?.indexes.length !== 1;
    return isRepeated && gapMs > SAME_SAYING_MS ? (byTime ?? byWords) : byWords;
  });
}

function toLine({ startMs, endMs, text }: Cue): Line {
  return { startMs, endMs, words: wordsOf(text) };
}

function groupByWords(lines: Line[]): SayingsByWords {
  const groups: SayingsByWords = new Map();
  lines.forEach(({ words, startMs }, index) => {
    if (words === '') return;
    const sayings = groups.get(words) ?? { indexes: [], starts: [] };
    sayings.indexes.push(index);
    sayings.starts.push(startMs);
    groups.set(words, sayings);
  });
  return groups;
}

/** Shifts each line as its neighbours were shifted, which follows drift and cut scenes too. */
function moveToNewTimes(
  lines: Line[],
  oldSayings: SayingsByWords,
  newSayings: SayingsByWords,
): Line[] {
  const landmarks = sharedLines(oldSayings, newSayings);
  const starts = landmarks.map(({ oldMs }) => oldMs);
  const shifts = landmarks.map(({ oldMs, newMs }) => newMs - oldMs);

  return lines.map(({ startMs, endMs, words }) => {
    const at = nearestTo(starts, startMs);
    const shiftMs = median(
      shifts.slice(Math.max(0, at - NEIGHBOURS), at + NEIGHBOURS + 1),
    );
    return { startMs: startMs + shiftMs, endMs: endMs + shiftMs, words };
  });
}

/** The starts of the lines that both files say equally often, paired in order. */
function sharedLines(
  oldSayings: SayingsByWords,
  newSayings: SayingsByWords,
): { oldMs: number; newMs: number }[] {
  return [...oldSayings]
    .flatMap(([words, { starts }]) => {
      const newStarts = newSayings.get(words)?.starts;
      if (newStarts?.length !== starts.length) return [];
      return starts.map((oldMs, at) => ({
        oldMs,
        newMs: newStarts[at] ?? oldMs,
      }));
    })
    .sort((a, b) => a.oldMs - b.oldMs);
}

function longestOverlap(
  line: Span,
  indexes: number[],
  cues: Cue[],
): number | null {
  let best: number | null = null;
  let longestMs = 0;
  for (const index of indexes) {
    const cue = cues[index];
    if (!cue || overlapOf(line, cue) <= longestMs) continue;
    best = index;
    longestMs = overlapOf(line, cue);
  }
  return best;
}
