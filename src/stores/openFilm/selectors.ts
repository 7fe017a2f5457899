import { createSelector } from '@reduxjs/toolkit';

import { hasWaveforms, heardTrack } from '../../domain/films/checkVideo';
import type { Film } from '../../domain/films/film';
import type { PhoneSystem } from '../../domain/films/video';
import type { AvailableSubtitles, Stage } from '../../domain/laps/stages';
import { buildLines, hasEnglish, type Line } from '../../domain/lines/lines';
import { countByMastery, type Masteries } from '../../domain/lines/mastery';
import { findSentences } from '../../domain/lines/passages';
import { cuesInFilmTime, type SubtitleTracks } from '../../domain/lines/tracks';
import type { AudioSource } from '../../services/media/analyser';
import { required } from '../../utils/required';
import { selectEntry } from '../library/selectors';
import type { LibraryEntry } from '../library/slice';
import type { RootState } from '../store';

export const selectFilmId = (state: RootState): string =>
  required(state.openFilm.filmId, 'open film');

export const selectOpenEntry = (state: RootState): LibraryEntry =>
  selectEntry(state, selectFilmId(state));

export const selectFilm = (state: RootState): Film =>
  selectOpenEntry(state).film;

export const selectIsVideoMissing = (state: RootState): boolean =>
  selectOpenEntry(state).isVideoMissing;

export const selectIsRestarting = (state: RootState): boolean =>
  selectOpenEntry(state).isRestarting;

export const selectLaps = (state: RootState): Stage[] =>
  selectOpenEntry(state).laps;

export const selectDurationMs = (state: RootState): number =>
  selectFilm(state).durationMs;

export type NoAudioReason = 'videoMissing' | 'noSound' | 'undecodable';

/** The audio track that the learner hears, for analysis, or why it cannot be read. */
export function selectAudioSource(
  state: RootState,
  system: PhoneSystem,
):
  | ({ status: 'ready' } & AudioSource)
  | { status: 'unavailable'; reason: NoAudioReason } {
  const { film, isVideoMissing } = selectOpenEntry(state);
  const track = heardTrack(film.soundTracks, film.audioTrackId, system);
  if (isVideoMissing) return { status: 'unavailable', reason: 'videoMissing' };
  if (!track) return { status: 'unavailable', reason: 'noSound' };
  if (!hasWaveforms(track))
    return { status: 'unavailable', reason: 'undecodable' };

  const { videoPath, durationMs } = film;
  return {
    status: 'ready',
    videoPath,
    durationMs,
    trackIndex: film.soundTracks.indexOf(track),
  };
}

export const selectAvailableSubtitles = createSelector(
  (state: RootState) => selectFilm(state).englishSubtitleId !== null,
  (state: RootState) => selectFilm(state).nativeSubtitleId !== null,
  (english, native): AvailableSubtitles => ({ english, native }),
);

export const selectTracks = (state: RootState): SubtitleTracks =>
  state.openFilm.tracks;

export const selectMasteries = (state: RootState): Masteries =>
  state.openFilm.masteries;

export const selectCues = createSelector(selectTracks, tracks => ({
  english: cuesInFilmTime(tracks.english),
  native: cuesInFilmTime(tracks.native),
}));

export const selectLines = createSelector(
  selectTracks,
  selectDurationMs,
  buildLines,
);

export const selectEnglishLines = createSelector(selectLines, lines =>
  lines.filter(hasEnglish),
);

/** The English lines, or the native ones if there is no English file. */
export function selectLeadingLines(state: RootState): Line[] {
  return selectTracks(state).english
    ? selectEnglishLines(state)
    : selectLines(state);
}

export const selectLinesById = createSelector(
  selectLines,
  lines => new Map(lines.map(line => [line.id, line])),
);

export const selectMasteryCounts = createSelector(
  selectEnglishLines,
  selectMasteries,
  countByMastery,
);

export const selectNotedLineIds = createSelector(
  (state: RootState) => state.openFilm.notes,
  notes => new Set(notes.map(note => note.lineId)),
);

/** For each English line, by id, the sentence that it is part of. */
export const selectSentencesByLineId = createSelector(
  selectEnglishLines,
  lines =>
    new Map(
      findSentences(lines).flatMap(sentence =>
        sentence.lines.map(({ id }) => [id, sentence]),
      ),
    ),
);
