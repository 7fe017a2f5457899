import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { type AudioTrack, chooseTrack } from '../../domain/films/audioTracks';
import {
  type LockScreenButtons,
  playsInBackground,
} from '../../domain/films/film';
import {
  coveragePercent,
  hasProgressToLose,
  lacksOnlyEnding,
  minutesUntilLap,
} from '../../domain/laps/progress';
import type { LapSession } from '../../domain/laps/session';
import {
  isModeAvailable,
  MODE_OF_STAGE,
  SLOTS_OF_MODE,
  type SubtitleMode,
} from '../../domain/laps/stages';
import { isAtEnd, type Viewing } from '../../domain/laps/viewing';
import type { Line } from '../../domain/lines/lines';
import { LOOP_UPDATE_MS } from '../../domain/lines/loop';
import { currentIndex, textAt } from '../../domain/lines/timeline';
import type { SubtitleSlot } from '../../domain/lines/tracks';
import { required } from '../../utils/required';
import {
  selectAvailableSubtitles,
  selectCues,
  selectFilm,
  selectFilmId,
  selectLaps,
  selectLines,
  selectLinesById,
} from '../openFilm/selectors';
import type { RootState } from '../store';
import type { LapPlayerState } from './slice';

const WATCHING_UPDATE_MS = 100;
/** With no picture to keep subtitles in step with, fewer updates spare the battery. */
const LISTENING_UPDATE_MS = 250;

export const selectPlayer = (state: RootState): LapPlayerState =>
  state.playback.player;

export const selectIsPlayerOpen = (state: RootState): boolean =>
  selectPlayer(state).status !== 'closed';

/** This changes at every time update. Components use the hooks that round it. */
export function selectViewing(
  state: RootState,
  filmId = selectFilmId(state),
): Viewing {
  return required(state.playback.viewings[filmId], 'such film');
}

export const selectPositionMs = (state: RootState): number =>
  selectViewing(state).playhead.positionMs;

export interface LapSummary extends Pick<LapSession, 'status' | 'stage'> {
  percent: number;
  hasStarted: boolean;
  hasProgressToLose: boolean;
  /** Null unless the ending is all that the lap still lacks. */
  minutesLeft: number | null;
}

/** A film's session, rounded so that most time updates leave it equal. */
export function selectLapSummary(
  state: RootState,
  filmId?: string,
): LapSummary {
  const viewing = selectViewing(state, filmId);
  const { session, playhead, durationMs } = viewing;
  return {
    status: session.status,
    stage: session.stage,
    percent: coveragePercent(session, durationMs),
    hasStarted: playhead.positionMs > 0 || session.coveredIntervals.length > 0,
    hasProgressToLose: hasProgressToLose(session, durationMs),
    minutesLeft: lacksOnlyEnding(session, durationMs)
      ? minutesUntilLap(viewing)
      : null,
  };
}

export function selectLapNumber(state: RootState): number {
  const isCounted = selectViewing(state).session.status === 'counted';
  return selectLaps(state).length + (isCounted ? 0 : 1);
}

export function selectHasEnded(state: RootState): boolean {
  return isAtEnd(selectViewing(state)) && !selectPlayer(state).loop;
}

/** A loop has its own speed. */
export function selectSpeed(state: RootState): number {
  return (selectPlayer(state).loop ?? selectViewing(state).playhead).speed;
}

export function selectUpdateInterval(state: RootState): number {
  if (selectPlayer(state).loop) return LOOP_UPDATE_MS;
  return selectIsAudioOnly(state) ? LISTENING_UPDATE_MS : WATCHING_UPDATE_MS;
}

export function selectAudioTrack(state: RootState): AudioTrack | undefined {
  const { audioTracks } = selectPlayer(state);
  return chooseTrack(audioTracks, selectFilm(state).audioTrackId);
}

export const selectIsAudioOnly = (state: RootState): boolean =>
  selectFilm(state).isAudioOnly;

/** Null while the film may not play in the background. */
export function selectLockScreenButtons(
  state: RootState,
): LockScreenButtons | null {
  const film = selectFilm(state);
  const { status, isCovered } = selectPlayer(state);
  if (status === 'closed' || isCovered || !playsInBackground(film)) return null;
  return selectLines(state).length > 0 ? film.lockScreenButtons : 'seconds';
}

/** The film plays out of sight, and either may not or earns nothing. Only a pause can tell of a void lap there. */
export function selectMustPause(state: RootState): boolean {
  const { appState, player } = state.playback;
  const viewing = selectViewing(state);
  const isHidden = player.isCovered || appState === 'background';
  // At the film's end, the lock screen's Play is about to undo the skip.
  const isVoid = viewing.session.status === 'void' && !isAtEnd(viewing);
  return (
    player.isPlaying &&
    ((isHidden && selectLockScreenButtons(state) === null) ||
      (isVoid && appState !== 'active' && !player.loop))
  );
}

/** The looping line as it is now, since a fit can retime it. */
export function selectLoopedLine(state: RootState): Line | undefined {
  const line = selectPlayer(state).loop?.line;
  return line && (selectLinesById(state).get(line.id) ?? line);
}

/** The learner's choice while its files are there, or else the stage's own. */
export function selectSubtitleMode(state: RootState): SubtitleMode {
  const { subtitleMode, currentStage } = selectFilm(state);
  return subtitleMode &&
    isModeAvailable(subtitleMode, selectAvailableSubtitles(state))
    ? subtitleMode
    : MODE_OF_STAGE[currentStage];
}

/** The line that is looping or being said, or else the last one said. It is -1 before the first. */
export const selectCurrentLineIndex = createSelector(
  selectLines,
  selectLoopedLine,
  selectPositionMs,
  (lines, loopedLine, positionMs) =>
    loopedLine ? lines.indexOf(loopedLine) : currentIndex(lines, positionMs),
  // The default cache would keep a result for every position.
  { memoize: lruMemoize },
);

/** Null for a track that is off. */
export function selectSubtitle(
  state: RootState,
  slot: SubtitleSlot,
): string | null {
  if (!SLOTS_OF_MODE[selectSubtitleMode(state)].includes(slot)) return null;
  const { loop } = selectPlayer(state);
  return loop
    ? loop.line[slot]
    : textAt(selectCues(state)[slot], selectPositionMs(state));
}
