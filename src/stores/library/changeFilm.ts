import { nanoid } from '@reduxjs/toolkit';

import type { Film } from '../../domain/films/film';
import {
  earnsLap,
  type LapSession,
  newSession,
} from '../../domain/laps/session';
import { newViewing } from '../../domain/laps/viewing';
import { updateFilm } from '../../services/database/films';
import { insertLap, insertSession } from '../../services/database/laps';
import type { Db } from '../../services/database/repository';
import { selectFilmId } from '../openFilm/selectors';
import { selectViewing } from '../playback/selectors';
import type { AsyncThunk } from '../store';
import { tryWriting } from '../trySaving';
import { selectEntry } from './selectors';
import {
  filmChanged,
  filmRestarted,
  lapCounted,
  restartFailed,
  restartStarted,
} from './slice';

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

/** Changes the open film at once and saves it afterwards, so that quick taps build on each other. */
export function setFilmOptions(changes: Partial<Film>): AsyncThunk {
  return async (dispatch, getState) => {
    const filmId = selectFilmId(getState());
    dispatch(filmChanged({ filmId, changes }));
    await dispatch(tryWriting(db => updateFilm(db, filmId, changes)));
  };
}

/** Ends the film's session, counting its lap if that is earned and unwritten, and opens a new one. */
export function restartFilm(
  filmId: string,
  changes: Partial<Film> = {},
  alsoWrite?: AlsoWrite,
): AsyncThunk<boolean> {
  return async (dispatch, getState) => {
    const entry = selectEntry(getState(), filmId);
    if (entry.isRestarting) return false;

    const film = { ...entry.film, ...changes };
    const { session, playhead, durationMs } = selectViewing(getState(), filmId);
    const next = createSession(film);
    const viewing = newViewing(next, film.durationMs, {
      speed: playhead.speed,
    });
    let lapNumber: number | undefined;

    dispatch(restartStarted(filmId));
    const isSaved = await dispatch(
      tryWriting(async db => {
        await alsoWrite?.(db);
        if (earnsLap(session, durationMs)) {
          lapNumber = await insertLap(db, session, next.startedAt);
        }
        await insertSession(db, next);
        await updateFilm(db, filmId, { ...changes, speed: playhead.speed });
      }),
    );

    if (isSaved && lapNumber) dispatch(lapCounted({ session, lapNumber }));
    dispatch(
      isSaved
        ? filmRestarted({ filmId, changes, viewing })
        : restartFailed(filmId),
    );
    return isSaved;
  };
}
