import { nanoid } from '@reduxjs/toolkit';

import type { Film } from '../../domain/films/film';
import { newSession, type LapSession } from '../../domain/laps/session';
import { updateFilm } from '../../services/database/films';
import { insertSession } from '../../services/database/laps';
import type { AsyncThunk } from '../store';
import { tryWriting } from '../trySaving';
import { selectEntry } from './selectors';
import { filmChanged } from './slice';

export function freshSession(film: Film): LapSession {
  return newSession({
    id: nanoid(),
    filmId: film.id,
    stage: film.currentStage,
    startedAt: new Date().toISOString(),
  });
}

export function changeFilm(
  filmId: string,
  changes: Partial<Film>,
): AsyncThunk<boolean> {
  return async dispatch => {
    const isSaved = await dispatch(
      tryWriting(db => updateFilm(db, filmId, changes)),
    );
    if (isSaved) dispatch(filmChanged({ filmId, changes }));
    return isSaved;
  };
}

/** Ends the film's session and opens a new one at the film's beginning. */
export function restartFilm(
  filmId: string,
  otherChanges: Partial<Film> = {},
): AsyncThunk<boolean> {
  return async (dispatch, getState) => {
    const changes = { ...otherChanges, lastPositionMs: 0 };
    const { film } = selectEntry(getState(), filmId);
    const session = freshSession({ ...film, ...changes });

    const isSaved = await dispatch(
      tryWriting(async db => {
        await updateFilm(db, filmId, changes);
        await insertSession(db, session);
      }),
    );
    if (isSaved) dispatch(filmChanged({ filmId, changes, session }));
    return isSaved;
  };
}
