import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Mastery } from '../../domain/lines/mastery';
import type { LineWork } from '../../domain/lines/successors';
import {
  NO_TRACKS,
  type SubtitleSlot,
  type SubtitleTrack,
  type Tracks,
} from '../../domain/lines/tracks';
import type { Trim } from '../../domain/lines/trim';
import type { Note } from '../../domain/note';
import { filmDeleted } from '../library/slice';

interface FilmContents extends LineWork {
  tracks: Tracks;
  notes: Note[];
}

/** The film whose screens are open, with what the Library does not load. */
interface OpenFilm extends FilmContents {
  filmId: string | null;
  status: 'loading' | 'ready' | 'failed';
}

const CLOSED: OpenFilm = {
  filmId: null,
  status: 'loading',
  tracks: NO_TRACKS,
  masteries: {},
  trims: {},
  notes: [],
};

export const openFilmSlice = createSlice({
  name: 'openFilm',
  initialState: CLOSED,
  reducers: {
    filmOpened: (_, { payload: filmId }: PayloadAction<string>) => ({
      ...CLOSED,
      filmId,
    }),
    contentsLoaded: ({ filmId }, { payload }: PayloadAction<FilmContents>) => ({
      ...payload,
      filmId,
      status: 'ready' as const,
    }),
    contentsFailed(open) {
      open.status = 'failed';
    },
    trackChanged(
      open,
      { payload }: PayloadAction<{ slot: SubtitleSlot; track: SubtitleTrack }>,
    ) {
      open.tracks[payload.slot] = payload.track;
    },
    masteryChanged(
      open,
      { payload }: PayloadAction<{ lineId: string; mastery: Mastery }>,
    ) {
      open.masteries[payload.lineId] = payload.mastery;
    },
    trimChanged(
      open,
      { payload }: PayloadAction<{ lineId: string; trim: Trim }>,
    ) {
      open.trims[payload.lineId] = payload.trim;
    },
    noteSaved(open, { payload: note }: PayloadAction<Note>) {
      open.notes = [...open.notes.filter(({ id }) => id !== note.id), note];
    },
    noteDeleted(open, { payload: note }: PayloadAction<Note>) {
      open.notes = open.notes.filter(({ id }) => id !== note.id);
    },
  },
  extraReducers: builder =>
    builder.addCase(filmDeleted, (open, { payload: filmId }) =>
      filmId === open.filmId ? CLOSED : open,
    ),
});

export const {
  filmOpened,
  contentsLoaded,
  contentsFailed,
  trackChanged,
  masteryChanged,
  trimChanged,
  noteSaved,
  noteDeleted,
} = openFilmSlice.actions;
