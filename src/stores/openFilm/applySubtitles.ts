import { type Film, stageChange } from '../../domain/films/film';
import { subtitleIdsOf } from '../../domain/lines/changeTracks';
import { carryLineWork, type LineWork } from '../../domain/lines/successors';
import { pathsOnlyIn, tracksOnlyIn } from '../../domain/lines/tracks';
import { moveLineWork } from '../../services/database/lines';
import type { Db } from '../../services/database/repository';
import {
  deleteSubtitleFile,
  insertTracks,
  updateTracks,
} from '../../services/database/subtitles';
import { deleteFiles } from '../files';
import { changeFilm, restartFilm } from '../library/changeFilm';
import { writeDrafts } from '../library/draftTracks';
import type { AsyncThunk } from '../store';
import { trySaving } from '../trySaving';
import { loadContents } from './openFilm';
import type { SubtitlePlan } from './planSubtitles';
import { selectFilm } from './selectors';

/** Carries the plan out whole, or changes nothing. */
export function applySubtitles(plan: SubtitlePlan): AsyncThunk<boolean> {
  return async (dispatch, _, { files, orphanCleanup }) => {
    const { drafts, before, after, droppedTakePaths } = plan;
    await orphanCleanup;
    const isSaved =
      (await dispatch(trySaving(() => writeDrafts(files, drafts, after)))) &&
      (await dispatch(saveRows(plan)));

    if (isSaved) {
      await dispatch(loadContents());
      await dispatch(
        deleteFiles([...pathsOnlyIn(before, after), ...droppedTakePaths]),
      );
    } else {
      await dispatch(deleteFiles(pathsOnlyIn(after, before)));
    }
    return isSaved;
  };
}

function saveRows(plan: SubtitlePlan): AsyncThunk<boolean> {
  return (dispatch, getState) => {
    const { id, lastLineId } = selectFilm(getState());
    const work = carryLineWork(getState().openFilm, plan.successors);
    const swap = (db: Db): Promise<void> => swapTracks(db, plan, work);
    const changes: Partial<Film> = {
      ...subtitleIdsOf(plan.after),
      lastLineId: plan.successors.get(lastLineId ?? '')?.id ?? lastLineId,
    };

    return dispatch(
      plan.resetsStage
        ? restartFilm(id, { ...changes, ...stageChange(1) }, swap)
        : changeFilm(id, changes, swap),
    );
  };
}

async function swapTracks(
  db: Db,
  plan: SubtitlePlan,
  work: LineWork,
): Promise<void> {
  const { before, after, successors } = plan;
  await insertTracks(db, plan);
  await moveLineWork(db, successors, work);
  await updateTracks(db, after);
  for (const { id } of tracksOnlyIn(before, after)) {
    await deleteSubtitleFile(db, id);
  }
}
