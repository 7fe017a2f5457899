import { subtitlesAtHand, type Film } from '../films/film';
import { missingForStage } from '../laps/stages';
import { matchLines } from '../subtitles/matchLines';
import { matchToEnglish, UNMATCHED } from './drafts';
import { onOneRow } from './lines';
import { furthest, masteryOf, type Masteries } from './mastery';
import { cueId, filmTiming, type Tracks } from './tracks';

/** For each old line that has one, the line that takes its place. */
export type Successors = Map<string, { id: string; english: string }>;

/** Puts new tracks, or null, in their slots, and fits the native one to the English again. */
export function changeTracks(before: Tracks, change: Partial<Tracks>): Tracks {
  const { english, native } = { ...before, ...change };
  if (!native) return { english, native };

  // A native track that stays must not move because the English timing has gone.
  const unmatched =
    native === before.native
      ? { timing: filmTiming(before, 'native'), isMatched: false }
      : UNMATCHED;
  const match = english && matchToEnglish(native.cues, english.cues);
  return { english, native: { ...native, ...(match ?? unmatched) } };
}

/** A film whose stage has lost its subtitles returns to stage 1. */
export function withTracks(film: Film, tracks: Tracks): Film {
  const changed = {
    ...film,
    englishSubtitleId: tracks.english?.id ?? null,
    nativeSubtitleId: tracks.native?.id ?? null,
  };
  return missingForStage(film.currentStage, subtitlesAtHand(changed))
    ? { ...changed, currentStage: 1, lastPositionMs: 0 }
    : changed;
}

export function findSuccessors(before: Tracks, after: Tracks): Successors {
  const successors: Successors = new Map();
  const [from, to] = [before.english, after.english];
  if (!from || !to || from === to) return successors;

  matchLines(from.cues, to.cues).forEach((newIndex, oldIndex) => {
    const cue = newIndex !== null && to.cues[newIndex];
    if (!cue) return;
    successors.set(cueId(from, oldIndex), {
      id: cueId(to, newIndex),
      english: onOneRow(cue),
    });
  });
  return successors;
}

export function carryMasteries(
  masteries: Masteries,
  successors: Successors,
): Masteries {
  const carried: Masteries = {};
  for (const [lineId, mastery] of Object.entries(masteries)) {
    const id = successors.get(lineId)?.id;
    if (id) carried[id] = furthest(mastery, masteryOf(carried, id));
  }
  return carried;
}
