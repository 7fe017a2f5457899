import { matchLines } from '../subtitles/matchLines';
import { wordsOf } from '../subtitles/wordsOf';
import { buildLines, type Line } from './lines';
import { furthest, masteryOf, type Masteries } from './mastery';
import { cueId, cuesInFilmTime, type Tracks } from './tracks';
import type { Trim } from './trim';

const MIN_SAME_SHARE = 0.2;

export interface LineWork {
  masteries: Masteries;
  /** By line id. */
  trims: Record<string, Trim>;
}

interface Successor extends Pick<Line, 'id' | 'english'> {
  hasSameWords: boolean;
  hasSameEdges: boolean;
}

/** For each old line that has one, the line that takes its place. */
export type Successors = Map<string, Successor>;

/** Only a line that the lists will show can inherit, so no work goes out of reach unasked. */
export function findSuccessors(
  before: Tracks,
  after: Tracks,
  durationMs: number,
): Successors {
  const successors: Successors = new Map();
  const { english: oldTrack } = before;
  if (!oldTrack || oldTrack === after.english) return successors;

  const oldCues = cuesInFilmTime(before, 'english');
  const lines = buildLines({ ...after, native: null }, durationMs);
  const matches = matchLines(
    oldCues,
    lines.map(line => ({ ...line, text: line.english })),
  );

  oldCues.forEach((cue, index) => {
    const line = lines[matches[index] ?? -1];
    if (!line) return;
    successors.set(cueId(oldTrack, index), {
      id: line.id,
      english: line.english,
      hasSameWords: wordsOf(line.english) === wordsOf(cue.text),
      hasSameEdges: line.startMs === cue.startMs && line.endMs === cue.endMs,
    });
  });
  return successors;
}

/** Lines that match only by time are more likely another film's than a new wording. */
export function seemsAnotherFilm(successors: Successors): boolean {
  const same = [...successors.values()].filter(line => line.hasSameWords);
  return same.length < successors.size * MIN_SAME_SHARE;
}

/** A trim corrects a cue's edges, so it passes only to a line with the same ones. */
export function carryLineWork(
  work: LineWork,
  successors: Successors,
): LineWork {
  const carried: LineWork = { masteries: {}, trims: {} };
  for (const [oldId, { id, hasSameEdges }] of successors) {
    const [mastery, trim] = [work.masteries[oldId], work.trims[oldId]];
    if (mastery) {
      carried.masteries[id] = furthest(
        mastery,
        masteryOf(carried.masteries, id),
      );
    }
    if (trim && hasSameEdges) carried.trims[id] = trim;
  }
  return carried;
}
