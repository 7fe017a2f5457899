import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Film } from '../../domain/films/film';
import type { LapSession } from '../../domain/laps/session';
import type { Stage } from '../../domain/laps/stages';
import type { Viewing } from '../../domain/laps/viewing';

export interface LibraryEntry {
  film: Film;
  /** The stage of each lap, in order. */
  laps: Stage[];
  isVideoMissing: boolean;
  /** A new session is being written, so the current one is about to end. */
  isRestarting: boolean;
}

/** A film as it is loaded or added. The playback slice keeps its viewing. */
export interface StoredFilm {
  film: Film;
  laps: Stage[];
  viewing: Viewing;
}

interface FilmChange {
  filmId: string;
  changes: Partial<Film>;
}

export const librarySlice = createSlice({
  name: 'library',
  initialState: {} as Record<string, LibraryEntry>,
  reducers: {
    libraryLoaded: (_, { payload }: PayloadAction<StoredFilm[]>) =>
      Object.fromEntries(
        payload.map(stored => [stored.film.id, entryOf(stored)]),
      ),
    filmAdded(library, { payload }: PayloadAction<StoredFilm>) {
      library[payload.film.id] = entryOf(payload);
    },
    filmChanged(library, { payload }: PayloadAction<FilmChange>) {
      const entry = library[payload.filmId];
      if (entry) Object.assign(entry.film, payload.changes);
    },
    filmDeleted(library, { payload: filmId }: PayloadAction<string>) {
      delete library[filmId];
    },
    lapCounted(
      library,
      { payload }: PayloadAction<{ session: LapSession; lapNumber: number }>,
    ) {
      // By number, since reopening the Player during the write asks for the same lap again.
      const entry = library[payload.session.filmId];
      if (entry) entry.laps[payload.lapNumber - 1] = payload.session.stage;
    },
    restartStarted(library, { payload: filmId }: PayloadAction<string>) {
      const entry = library[filmId];
      if (entry) entry.isRestarting = true;
    },
    restartFailed(library, { payload: filmId }: PayloadAction<string>) {
      const entry = library[filmId];
      if (entry) entry.isRestarting = false;
    },
    filmRestarted(
      library,
      { payload }: PayloadAction<FilmChange & { viewing: Viewing }>,
    ) {
      const entry = library[payload.filmId];
      if (!entry) return;
      Object.assign(entry.film, payload.changes);
      entry.isRestarting = false;
    },
    videoChecked(
      library,
      { payload }: PayloadAction<{ filmId: string; isMissing: boolean }>,
    ) {
      const entry = library[payload.filmId];
      if (entry) entry.isVideoMissing = payload.isMissing;
    },
  },
});

export const {
  libraryLoaded,
  filmAdded,
  filmChanged,
  filmDeleted,
  lapCounted,
  restartStarted,
  restartFailed,
  filmRestarted,
  videoChecked,
} = librarySlice.actions;

function entryOf({ film, laps }: StoredFilm): LibraryEntry {
  return { film, laps, isVideoMissing: false, isRestarting: false };
}
