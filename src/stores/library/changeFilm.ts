import { nanoid } from '@reduxjs/toolkit';

import type { Film } from '../../domain/films/film';
import {
  earnsLap,
  newSession,
  type LapSession,
} from '../../domain/laps/session';
import { updateFilm } from '../../services/database/films';
import { insertLap, insertSession } from '../../services/database/laps';
import type { Db } from '../../services/database/repository';
import type { AsyncThunk } from '../store';
import { tryWriting } from '../trySaving';
import { selectEntry } from './selectors';
import { filmChanged, lapCounted, restartMarked } from './slice';

/** Further rows that must change in the same transaction. */
type AlsoWrite = (db: Db) => Promise<void>;

export function createSession(film: Film): LapSession {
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
  alsoWrite?: AlsoWrite,
): AsyncThunk<boolean> {
  return async dispatch => {
    const isSaved = await dispatch(
      tryWriting(async db => {
        await alsoWrite?.(db);
        await updateFilm(db, filmId, changes);
      }),
    );
    if (isSaved) dispatch(filmChanged({ filmId, changes }));
    return isSaved;
  };
}

/** Ends the film's session, counting any lap that it still owes, and opens one at the beginning. */
export function restartFilm(
  filmId: string,
  otherChanges: Partial<Film> = {},
  alsoWrite?: AlsoWrite,
): AsyncThunk<boolean> {
  return async (dispatch, getState) => {
    const {
      film,
      session: ending,
      isRestarting,
    } = selectEntry(getState(), filmId);
    if (isRestarting) return false;

    const changes = { ...otherChanges, lastPositionMs: 0 };
    const owesLap = earnsLap(ending, film.durationMs);
    const session = createSession({ ...film, ...changes });

    dispatch(restartMarked({ filmId, isRestarting: true }));
    const isSaved = await dispatch(
      tryWriting(async db => {
        await alsoWrite?.(db);
        if (owesLap) await insertLap(db, ending, session.startedAt);
        await insertSession(db, session);
        await updateFilm(db, filmId, changes);
      }),
    );
    if (isSaved) {
      if (owesLap) dispatch(lapCounted({ ...ending, status: 'counted' }));
      dispatch(filmChanged({ filmId, changes, session }));
    }
    dispatch(restartMarked({ filmId, isRestarting: false }));
    return isSaved;
  };
}
