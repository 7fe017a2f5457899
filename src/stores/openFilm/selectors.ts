import { createSelector } from '@reduxjs/toolkit';

import type { Film } from '../../domain/films/film';
import type { Stage, SubtitlesAtHand } from '../../domain/laps/stages';
import { buildLines, hasEnglish, type Line } from '../../domain/lines/lines';
import { countByMastery, type Masteries } from '../../domain/lines/mastery';
import { cuesInFilmTime, type Tracks } from '../../domain/lines/tracks';
import { applyTrim, NO_TRIM, type Trim } from '../../domain/lines/trim';
import type { Span } from '../../domain/span';
import { required } from '../../utils/required';
import { selectEntry } from '../library/selectors';
import type { LibraryEntry } from '../library/slice';
import type { State } from '../store';

export const selectFilmId = (state: State): string =>
  required(state.openFilm.filmId, 'open film');

export const selectOpenEntry = (state: State): LibraryEntry =>
  selectEntry(state, selectFilmId(state));

export const selectFilm = (state: State): Film => selectOpenEntry(state).film;

export const selectIsVideoMissing = (state: State): boolean =>
  selectOpenEntry(state).isVideoMissing;

export const selectIsRestarting = (state: State): boolean =>
  selectOpenEntry(state).isRestarting === true;

export const selectLaps = (state: State): Stage[] =>
  selectOpenEntry(state).laps;

export const selectDurationMs = (state: State): number =>
  selectFilm(state).durationMs;

export const selectSubtitlesAtHand = createSelector(
  (state: State) => selectFilm(state).englishSubtitleId !== null,
  (state: State) => selectFilm(state).nativeSubtitleId !== null,
  (english, native): SubtitlesAtHand => ({ english, native }),
);

export const selectTracks = (state: State): Tracks => state.openFilm.tracks;

export const selectMasteries = (state: State): Masteries =>
  state.openFilm.masteries;

export const selectCues = createSelector(selectTracks, tracks => ({
  english: cuesInFilmTime(tracks, 'english'),
  native: cuesInFilmTime(tracks, 'native'),
}));

export const selectLines = createSelector(
  selectTracks,
  selectDurationMs,
  buildLines,
);

export const selectSentences = createSelector(selectLines, lines =>
  lines.filter(hasEnglish),
);

export const selectLinesById = createSelector(
  selectLines,
  lines => new Map(lines.map(line => [line.id, line])),
);

export const selectMasteryCounts = createSelector(
  selectSentences,
  selectMasteries,
  countByMastery,
);

export const selectNotedLineIds = createSelector(
  (state: State) => state.openFilm.notes,
  notes => new Set(notes.map(note => note.lineId)),
);

export function selectTrim(state: State, line: Line): Trim {
  return state.openFilm.trims[line.id] ?? NO_TRIM;
}

/** The stretch of film that a line's loop plays. */
export function selectLineSpan(state: State, line: Line): Span {
  return applyTrim(line, selectTrim(state, line), selectDurationMs(state));
}
