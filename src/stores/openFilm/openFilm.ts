import { readLineWork } from '../../services/database/lines';
import { listNotes } from '../../services/database/notes';
import { readTracks } from '../../services/database/subtitles';
import { logError } from '../../utils/logError';
import type { AsyncThunk } from '../store';
import { selectFilm } from './selectors';
import { contentsFailed, contentsLoaded, filmOpened } from './slice';

export function openFilm(filmId: string): AsyncThunk {
  return async (dispatch, getState) => {
    const open = getState().openFilm;
    if (open.filmId === filmId && open.status !== 'failed') return;
    dispatch(filmOpened(filmId));
    await dispatch(loadContents());
  };
}

export function loadContents(): AsyncThunk {
  return async (dispatch, getState, { repository }) => {
    const film = selectFilm(getState());
    const contents = await repository
      .read(async db => ({
        ...(await readLineWork(db, film.id)),
        tracks: await readTracks(db, film),
        notes: await listNotes(db, film.id),
      }))
      .catch(error => logError("Loading the film's lines", error));

    if (getState().openFilm.filmId !== film.id) return;
    dispatch(contents ? contentsLoaded(contents) : contentsFailed());
  };
}
