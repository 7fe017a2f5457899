import { isSameSpan } from '../span';
import { matchLines } from '../subtitles/matchLines';
import { hasSpokenWords } from '../subtitles/spokenText';
import { wordsOf } from '../subtitles/wordsOf';
import { buildLines } from './lines';
import { lowest, type Masteries, masteryOf } from './mastery';
import { cueId, cuesInFilmTime, type SubtitleTracks } from './tracks';
import type { Trim } from './trim';

const MIN_SAME_SHARE = 0.2;

export interface LineWork {
  masteries: Masteries;
  /** By line id. */
  trims: Record<string, Trim>;
}

interface Successor {
  /** The line that gets the notes and takes. */
  id: string;
  /** That line, and the other parts of a line that was split. */
  partIds: string[];
  hasSameWords: boolean;
  hasSameEdges: boolean;
}

/** For each old line that has one, the line that takes its place. */
export type Successors = Map<string, Successor>;

/** Only a line that the lists will show can be a successor, so that no work is hidden unasked. */
export function findSuccessors(
  before: SubtitleTracks,
  after: SubtitleTracks,
  durationMs: number,
): Successors {
  const successors: Successors = new Map();
  const { english: oldTrack } = before;
  if (!oldTrack || oldTrack.id === after.english?.id) return successors;

  const oldCues = cuesInFilmTime(oldTrack);
  const lines = buildLines({ ...after, native: null }, durationMs);
  const matches = matchLines(
    oldCues,
    lines.map(line => ({ ...line, text: line.english })),
  );

  oldCues.forEach((cue, index) => {
    const parts = (matches[index] ?? []).flatMap(at => lines[at] ?? []);
    const [line] = parts;
    if (!line || !hasSpokenWords(cue.text)) return;
    successors.set(cueId(oldTrack, index), {
      id: line.id,
      partIds: parts.map(part => part.id),
      hasSameWords: wordsOf(line.english) === wordsOf(cue.text),
      hasSameEdges: isSameSpan(line, cue),
    });
  });
  return successors;
}

/** Lines that match only by time are more likely another film's than a new wording. */
export function seemsAnotherFilm(
  before: SubtitleTracks,
  after: SubtitleTracks,
  successors: Successors,
): boolean {
  if (
    !before.english ||
    !after.english ||
    before.english.id === after.english.id
  )
    return false;

  const same = [...successors.values()].filter(line => line.hasSameWords);
  const cueCount = Math.min(
    before.english.cues.length,
    after.english.cues.length,
  );
  return same.length < cueCount * MIN_SAME_SHARE;
}

/**
 * Each part of a split line keeps its mastery, and joined lines get the lowest.
 * A trim corrects a cue's edges, so it passes only to a line with the same ones.
 */
export function carryLineWork(
  work: LineWork,
  successors: Successors,
): LineWork {
  const carried: LineWork = { masteries: {}, trims: {} };
  for (const [oldId, { id, partIds, hasSameEdges }] of successors) {
    const mastery = masteryOf(work.masteries, oldId);
    for (const partId of partIds) {
      carried.masteries[partId] = lowest([
        mastery,
        carried.masteries[partId] ?? mastery,
      ]);
    }
    const trim = work.trims[oldId];
    if (trim && hasSameEdges) carried.trims[id] = trim;
  }
  return carried;
}
