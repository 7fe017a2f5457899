import { deleteFilm } from '../../services/database/films';
import { listNotes } from '../../services/database/notes';
import { listTakesOfFilm } from '../../services/database/takes';
import { filmFolder, FILMS_FOLDER } from '../../services/files/paths';
import { logError } from '../../utils/logError';
import { deleteFiles } from '../files';
import { loadSettings, settingsLoaded } from '../settings';
import type { AsyncThunk } from '../store';
import { trySaving, tryWriting } from '../trySaving';
import { filmDeleted } from './slice';

export interface DeleteCounts {
  noteCount: number;
  takeCount: number;
}

export function readDeleteCounts(filmId: string): AsyncThunk<DeleteCounts> {
  return (_, __, { repository }) =>
    repository.read(async db => ({
      noteCount: (await listNotes(db, filmId)).length,
      takeCount: (await listTakesOfFilm(db, filmId)).length,
    }));
}

// The rows go first: a kill in between then leaves only files, which launch deletes.
export function removeFilm(filmId: string): AsyncThunk<boolean> {
  return async (dispatch, _, { analyser, repository }) => {
    const isDeleted = await dispatch(tryWriting(db => deleteFilm(db, filmId)));
    if (isDeleted) {
      dispatch(filmDeleted(filmId));
      repository
        .purge()
        .catch(error => logError('Purging deleted rows', error));
      // An open file would keep its space.
      void analyser.closeFilm();
      void dispatch(deleteFiles([filmFolder(filmId)]));
    }
    return isDeleted;
  };
}

export function removeEverything(): AsyncThunk<boolean> {
  return async (dispatch, getState, dependencies) => {
    for (const filmId of Object.keys(getState().library)) {
      if (!(await dispatch(removeFilm(filmId)))) return false;
    }
    await dispatch(deleteFiles([FILMS_FOLDER]));
    const isCleared = await dispatch(
      trySaving(() => dependencies.preferences.clear()),
    );
    dispatch(settingsLoaded(await loadSettings(dependencies)));
    return isCleared;
  };
}
