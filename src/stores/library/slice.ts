import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Film } from '../../domain/films/film';
import type { LapSession } from '../../domain/laps/session';
import type { Stage } from '../../domain/laps/stages';

export interface LibraryEntry {
  film: Film;
  /** The film's latest session, as last saved. */
  session: LapSession;
  /** The stage of each lap, in order. */
  laps: Stage[];
  isVideoMissing: boolean;
  /** A new session is being written, so `session` is about to end. */
  isRestarting?: boolean;
}

interface FilmChange {
  filmId: string;
  changes: Partial<Film>;
  session?: LapSession;
}

export const librarySlice = createSlice({
  name: 'library',
  initialState: {} as Record<string, LibraryEntry>,
  reducers: {
    libraryLoaded: (_, { payload }: PayloadAction<LibraryEntry[]>) =>
      Object.fromEntries(payload.map(entry => [entry.film.id, entry])),
    filmAdded(library, { payload }: PayloadAction<LibraryEntry>) {
      library[payload.film.id] = payload;
    },
    filmChanged(library, { payload }: PayloadAction<FilmChange>) {
      const entry = library[payload.filmId];
      if (!entry) return;
      Object.assign(entry.film, payload.changes);
      if (payload.session) entry.session = payload.session;
    },
    filmDeleted(library, { payload: filmId }: PayloadAction<string>) {
      delete library[filmId];
    },
    lapCounted(library, { payload: session }: PayloadAction<LapSession>) {
      const entry = library[session.filmId];
      // Reopening the Player during the write asks for the same lap again.
      if (!entry || entry.session.status === 'counted') return;
      entry.laps.push(session.stage);
      entry.session = session;
    },
    restartMarked(
      library,
      { payload }: PayloadAction<{ filmId: string; isRestarting: boolean }>,
    ) {
      const entry = library[payload.filmId];
      if (entry) entry.isRestarting = payload.isRestarting;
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
  restartMarked,
  videoChecked,
} = librarySlice.actions;
