import type { Middleware } from '@reduxjs/toolkit';

import type { AudioTrack } from '../../domain/films/audioTracks';
import { isAudible } from '../../domain/films/trackToPlay';
import {
  afterEnd,
  isBackFromSkip,
  opensNextLap,
} from '../../domain/laps/viewing';
import { jumpOutOf, type Loop } from '../../domain/lines/loop';
import type { PlayerEvent, PlayerState } from '../../services/player/Player';
import { selectFilm } from '../openFilm/selectors';
import type { AppDispatch, RootState, Thunk } from '../store';
import { skipSeconds, stepLine, undoSkip } from './controls';
import { playerReported, startNextLap } from './lapPlayer';
import { handleLoopTimeUpdate } from './loop';
import { saveProgress } from './saving';
import { selectAudioTrack, selectPlayback, selectViewing } from './selectors';
import { playbackChanged } from './slice';
import {
  catchUp,
  syncPlayer,
  handleLapTimeUpdate,
  pause,
  play,
  showViewing,
  updatePlaybackRate,
} from './transport';

/** Runs laps and loops from the player's events alone, with no timer and no render. */
export const playerMiddleware: Middleware<object, RootState, AppDispatch> =
  ({ dispatch }) =>
  next =>
  action =>
    playerReported.match(action)
      ? dispatch(onEvent(action.payload))
      : next(action);

function onEvent(event: PlayerEvent): Thunk {
  return (dispatch, getState) => {
    if (event.type === 'loaded') return dispatch(onLoad(event.audioTracks));
    if (event.type === 'failed') return dispatch(onFailure());
    if (selectPlayback(getState()).status !== 'ready') return;

    if (event.type === 'timeUpdate') dispatch(onTick(event.positionMs));
    if (event.type === 'stateChange') dispatch(onMotion(event.state));
    if (event.type === 'ended') dispatch(onEnd());
    if (event.type === 'lineButton') dispatch(stepLine(event.direction));
  };
}

function onLoad(tracks: AudioTrack[]): Thunk {
  return (dispatch, getState, { device, lapPlayer }) => {
    const film = selectFilm(getState());
    const audioTracks = tracks.filter(track =>
      isAudible(film, track, device.system),
    );
    dispatch(playbackChanged({ status: 'ready', audioTracks }));

    const track = selectAudioTrack(getState());
    if (track) lapPlayer.selectAudioTrack(track.id);
    dispatch(syncPlayer());
    if (selectPlayback(getState()).isPlaying) lapPlayer.play();
  };
}

function onFailure(): Thunk {
  return dispatch => {
    dispatch(playbackChanged({ status: 'failed' }));
    dispatch(pause());
  };
}

function onTick(positionMs: number): Thunk {
  return (dispatch, getState) => {
    const { loop, viewing: before } = selectPlayback(getState());
    if (loop) return dispatch(onLoopTick(loop, positionMs));

    dispatch(handleLapTimeUpdate(positionMs));
    const after = selectViewing(getState());
    // The lock screen has no Undo, so going back there stands for it.
    if (isBackFromSkip(after)) dispatch(undoSkip());
    else if (opensNextLap(before, after)) void dispatch(startNextLap());
  };
}

// The lock screen's ±10 s belong to the lap. A second reading rules out a stale tick.
function onLoopTick(loop: Loop, positionMs: number): Thunk {
  return (dispatch, getState, { device, lapPlayer }) => {
    const nowMs = device.nowMs();
    const direction =
      selectPlayback(getState()).isAudioOnly &&
      jumpOutOf(loop, positionMs, nowMs) &&
      jumpOutOf(loop, lapPlayer.readPositionMs(), nowMs);
    dispatch(
      direction ? skipSeconds(direction) : handleLoopTimeUpdate(positionMs),
    );
  };
}

function onMotion(state: PlayerState): Thunk {
  return (dispatch, getState) => {
    const wasPlaying = selectPlayback(getState()).isPlaying;
    const isPlaying = state !== 'paused';
    dispatch(playbackChanged({ isPlaying, isMoving: state === 'playing' }));
    dispatch(updatePlaybackRate());
    // The lock screen, a call or the headphones paused it.
    if (wasPlaying && !isPlaying) void dispatch(saveProgress());
  };
}

function onEnd(): Thunk {
  return (dispatch, getState) => {
    const { loop } = selectPlayback(getState());
    if (loop) {
      dispatch(handleLoopTimeUpdate(loop.endMs));
      return dispatch(play());
    }
    dispatch(catchUp());
    dispatch(showViewing(afterEnd(selectViewing(getState()))));
    dispatch(pause());
  };
}
