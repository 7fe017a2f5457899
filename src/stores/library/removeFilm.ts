import { deleteFilm } from '../../services/database/films';
import { listNotes } from '../../services/database/notes';
import { listTakesOfFilm } from '../../services/database/takes';
import { filmFolder, FILMS_FOLDER } from '../../services/files/paths';
import { loadSettings, settingsLoaded } from '../settings';
import type { AsyncThunk } from '../store';
import { toastHidden } from '../toast';
import { tidyAway } from '../tidyAway';
import { trySaving, tryWriting } from '../trySaving';
import { filmDeleted } from './slice';

export interface FilmWork {
  noteCount: number;
  takeCount: number;
}

export function countFilmWork(filmId: string): AsyncThunk<FilmWork> {
  return (_, __, { repository }) =>
    repository.read(async db => ({
      noteCount: (await listNotes(db, filmId)).length,
      takeCount: (await listTakesOfFilm(db, filmId)).length,
    }));
}

// The rows go first: a kill in between then leaves only files, which launch sweeps up.
export function removeFilm(filmId: string): AsyncThunk<boolean> {
  return async dispatch => {
    const isDeleted = await dispatch(tryWriting(db => deleteFilm(db, filmId)));
    if (isDeleted) {
      dispatch(filmDeleted(filmId));
      dispatch(toastHidden());
      void dispatch(tidyAway([filmFolder(filmId)]));
    }
    return isDeleted;
  };
}

export function removeEverything(): AsyncThunk<boolean> {
  return async (dispatch, getState, tools) => {
    for (const filmId of Object.keys(getState().library)) {
      if (!(await dispatch(removeFilm(filmId)))) return false;
    }
    await dispatch(tidyAway([FILMS_FOLDER]));
    const isCleared = await dispatch(
      trySaving(() => tools.preferences.clear()),
    );
    dispatch(settingsLoaded(await loadSettings(tools)));
    return isCleared;
  };
}
