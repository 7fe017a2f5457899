import type { Film } from '../../domain/films/film';
import {
  carryMasteries,
  changeTracks,
  findSuccessors,
  withTracks,
  type Successors,
} from '../../domain/lines/changeTracks';
import type { Drafts } from '../../domain/lines/drafts';
import {
  tracksOnlyIn,
  type SubtitleSlot,
  type Tracks,
} from '../../domain/lines/tracks';
import { updateFilm } from '../../services/database/films';
import { insertSession } from '../../services/database/laps';
import { handOnLineWork } from '../../services/database/lines';
import type { Db } from '../../services/database/repository';
import {
  deleteSubtitleFile,
  insertTracks,
  updateSubtitleFile,
} from '../../services/database/subtitles';
import { listTakesOfFilm } from '../../services/database/takes';
import { freshSession } from '../library/changeFilm';
import { tracksFromDrafts, writeDrafts } from '../library/draftTracks';
import { filmChanged } from '../library/slice';
import type { AsyncThunk } from '../store';
import { tidyAway, trySaving } from '../trySaving';
import { loadContents } from './openFilm';
import { selectFilm, selectMasteries } from './selectors';

/** What adding, replacing or removing subtitles will do, to be asked about first. */
export interface SubtitlePlan {
  drafts: Drafts;
  removedSlot: SubtitleSlot | null;
  before: Tracks;
  after: Tracks;
  filmAfter: Film;
  successors: Successors;
  resetsStage: boolean;
  droppedMasteryCount: number;
  droppedTakePaths: string[];
  /** Notes that lose their line and become film notes. */
  loosenedNoteCount: number;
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
    const filmAfter = withTracks(film, after);
    const successors = findSuccessors(before, after);
    const isDropped = (lineId: string | null): boolean =>
      lineId !== null &&
      before.english !== after.english &&
      !successors.has(lineId);

    return {
      drafts,
      removedSlot,
      before,
      after,
      filmAfter,
      successors,
      resetsStage: filmAfter.currentStage !== film.currentStage,
      droppedMasteryCount: Object.entries(masteries).filter(
        ([lineId, mastery]) => mastery !== 'new' && isDropped(lineId),
      ).length,
      droppedTakePaths: takes
        .filter(take => isDropped(take.lineId))
        .map(take => take.path),
      loosenedNoteCount: notes.filter(note => isDropped(note.lineId)).length,
    };
  };
}

export function dropsWork(plan: SubtitlePlan): boolean {
  return plan.droppedMasteryCount > 0 || plan.droppedTakePaths.length > 0;
}

/** Carries the plan out whole, or changes nothing. */
export function applySubtitles(plan: SubtitlePlan): AsyncThunk<boolean> {
  return async (dispatch, getState, { files, repository }) => {
    const { before, after, filmAfter: film, successors } = plan;
    const masteries = carryMasteries(selectMasteries(getState()), successors);
    const session = plan.resetsStage ? freshSession(film) : undefined;

    async function writeRows(db: Db): Promise<void> {
      await insertTracks(db, film.id, plan);
      await handOnLineWork(db, successors, masteries);
      if (after.native) await updateSubtitleFile(db, after.native);
      for (const { id } of tracksOnlyIn(before, after)) {
        await deleteSubtitleFile(db, id);
      }
      await updateFilm(db, film.id, film);
      if (session) await insertSession(db, session);
    }

    const isSaved = await dispatch(
      trySaving(async () => {
        await writeDrafts(files, plan.drafts, after);
        await repository.write(writeRows);
      }),
    );
    if (!isSaved) {
      await dispatch(tidyAway(tracksOnlyIn(after, before).map(pathOf)));
      return false;
    }

    dispatch(filmChanged({ filmId: film.id, changes: film, session }));
    await dispatch(loadContents());
    const oldPaths = tracksOnlyIn(before, after).map(pathOf);
    await dispatch(tidyAway([...oldPaths, ...plan.droppedTakePaths]));
    return true;
  };
}

function pathOf(file: { path: string }): string {
  return file.path;
}
