import { createSelector } from '@reduxjs/toolkit';

import { chooseTrack, type AudioTrack } from '../../domain/films/audioTracks';
import { SLOTS_OF_MODE } from '../../domain/laps/stages';
import { isAtEnd, type Viewing } from '../../domain/laps/viewing';
import { lastStartedIndex, textAt } from '../../domain/lines/timeline';
import type { SubtitleSlot } from '../../domain/lines/tracks';
import { required } from '../../utils/required';
import {
  selectCues,
  selectFilm,
  selectLaps,
  selectLines,
} from '../openFilm/selectors';
import type { RootState } from '../store';
import type { Playback } from './slice';

export const selectPlayback = (state: RootState): Playback =>
  required(state.playback, 'open Player');

export const selectViewing = (state: RootState): Viewing =>
  selectPlayback(state).viewing;

export const selectShownViewing = (state: RootState): Viewing =>
  selectPlayback(state).shown;

export function selectLapNumber(state: RootState): number {
  const isCounted = selectViewing(state).session.status === 'counted';
  return selectLaps(state).length + (isCounted ? 0 : 1);
}

export function selectHasEnded(state: RootState): boolean {
  const { viewing, loop } = selectPlayback(state);
  return isAtEnd(viewing) && !loop;
}

/** A loop's speed is its own. */
export function selectSpeed(state: RootState): number {
  const { viewing, loop } = selectPlayback(state);
  return (loop ?? viewing).speed;
}

export function selectAudioTrack(state: RootState): AudioTrack | undefined {
  const { audioTracks } = selectPlayback(state);
  return chooseTrack(audioTracks, selectFilm(state).audioTrackId);
}

// Every row asks at every change of the store, so the search is done once.
const selectLoopIndex = createSelector(
  selectLines,
  (state: RootState) => selectPlayback(state).loop?.line,
  (lines, line) => line && lines.indexOf(line),
);

/** The line that is looping, or else the last one to have started; -1 before the first. */
export function selectCurrentLineIndex(state: RootState): number {
  const { positionMs } = selectViewing(state).playhead;
  return (
    selectLoopIndex(state) ?? lastStartedIndex(selectLines(state), positionMs)
  );
}

/** Null for a track that is off. */
export function selectSubtitle(
  state: RootState,
  slot: SubtitleSlot,
): string | null {
  const { viewing, loop, subtitleMode } = selectPlayback(state);
  if (!SLOTS_OF_MODE[subtitleMode].includes(slot)) return null;
  return loop
    ? loop.line[slot]
    : textAt(selectCues(state)[slot], viewing.playhead.positionMs);
}
