import { isStageAvailable } from '../../domain/laps/stages';
import { changeTracks } from '../../domain/lines/changeTracks';
import type { Drafts } from '../../domain/lines/drafts';
import {
  findSuccessors,
  seemsAnotherFilm,
  type Successors,
} from '../../domain/lines/successors';
import type { SubtitleSlot, SubtitleTracks } from '../../domain/lines/tracks';
import { listTakesOfFilm } from '../../services/database/takes';
import { tracksFromDrafts } from '../library/draftTracks';
import type { AsyncThunk } from '../store';
import { selectFilm } from './selectors';

/** What adding, replacing or removing subtitles will do, to be asked about first. */
export interface SubtitlePlan {
  drafts: Drafts;
  removedSlot: SubtitleSlot | null;
  before: SubtitleTracks;
  after: SubtitleTracks;
  successors: Successors;
  resetsStage: boolean;
  seemsAnotherFilm: boolean;
  droppedMasteryCount: number;
  droppedTakePaths: string[];
  /** Notes that lose their line and become film notes. */
  detachedNoteCount: number;
}

export function planSubtitles(
  drafts: Drafts,
  removedSlot: SubtitleSlot | null = null,
): AsyncThunk<SubtitlePlan> {
  return async (_, getState, { repository }) => {
    const film = selectFilm(getState());
    const { tracks: before, masteries, notes } = getState().openFilm;
    const takes = await repository.read(db => listTakesOfFilm(db, film.id));

    const after = changeTracks(before, {
      ...tracksFromDrafts(drafts, film.id),
      ...(removedSlot && { [removedSlot]: null }),
    });
    const available = {
      english: after.english !== null,
      native: after.native !== null,
    };
    const successors = findSuccessors(before, after, film.durationMs);
    const isDropped = (lineId: string | null): boolean =>
      lineId !== null &&
      before.english !== after.english &&
      !successors.has(lineId);

    return {
      drafts,
      removedSlot,
      before,
      after,
      successors,
      resetsStage: !isStageAvailable(film.currentStage, available),
      seemsAnotherFilm: seemsAnotherFilm(before, after, successors),
      droppedMasteryCount: Object.entries(masteries).filter(
        ([lineId, mastery]) => mastery !== 'new' && isDropped(lineId),
      ).length,
      droppedTakePaths: takes
        .filter(take => isDropped(take.lineId))
        .map(take => take.path),
      detachedNoteCount: notes.filter(note => isDropped(note.lineId)).length,
    };
  };
}

export function needsConfirmation(plan: SubtitlePlan): boolean {
  return (
    plan.seemsAnotherFilm ||
    plan.detachedNoteCount > 0 ||
    plan.droppedMasteryCount > 0 ||
    plan.droppedTakePaths.length > 0
  );
}
