import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Mastery } from '../../domain/lines/mastery';
import type { LineWork } from '../../domain/lines/successors';
import { NO_TRACKS, type SubtitleTracks } from '../../domain/lines/tracks';
import type { Trim } from '../../domain/lines/trim';
import type { Note } from '../../domain/note';
import { filmDeleted } from '../library/slice';

interface FilmContents extends LineWork {
  tracks: SubtitleTracks;
  notes: Note[];
}

/** The film whose screens are open, with what the Library does not load. */
interface OpenFilm extends FilmContents {
  filmId: string | null;
  status: 'loading' | 'ready' | 'failed';
  /** For each subtitle file that is being fitted to the sound, by id: from 0 to 1. */
  fitProgress: Record<string, number>;
}

const CLOSED: OpenFilm = {
  filmId: null,
  status: 'loading',
  fitProgress: {},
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
    contentsLoaded: (open, { payload }: PayloadAction<FilmContents>) => ({
      ...open,
      ...payload,
      status: 'ready' as const,
    }),
    contentsFailed(open) {
      open.status = 'failed';
    },
    tracksAdjusted(open, { payload: tracks }: PayloadAction<SubtitleTracks>) {
      open.tracks = tracks;
    },
    fitProgressed(
      open,
      { payload }: PayloadAction<{ id: string; share: number }>,
    ) {
      open.fitProgress[payload.id] = payload.share;
    },
    fitEnded(open, { payload: id }: PayloadAction<string>) {
      delete open.fitProgress[id];
    },
    masteryChanged(
      open,
      { payload }: PayloadAction<{ lineIds: string[]; mastery: Mastery }>,
    ) {
      for (const id of payload.lineIds) open.masteries[id] = payload.mastery;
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
  tracksAdjusted,
  fitProgressed,
  fitEnded,
  masteryChanged,
  trimChanged,
  noteSaved,
  noteDeleted,
} = openFilmSlice.actions;
