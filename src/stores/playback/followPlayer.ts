import type { Middleware } from '@reduxjs/toolkit';

import type { AudioTrack } from '../../domain/films/audioTracks';
import { isAudible } from '../../domain/films/trackToPlay';
import { afterEnd, opensNextLap } from '../../domain/laps/viewing';
import type { PlayerEvent, PlayerMotion } from '../../services/player/Player';
import { selectFilm } from '../openFilm/selectors';
import type { Dispatch, State, Thunk } from '../store';
import { stepLine } from './controls';
import { playerReported, startNextLap } from './lapPlayer';
import { followLoop } from './loop';
import { saveProgress } from './saving';
import { selectAudioTrack, selectPlayback, selectViewing } from './selectors';
import { playbackChanged } from './slice';
import {
  catchUp,
  cuePlayer,
  followLap,
  pause,
  play,
  showViewing,
  updatePace,
} from './transport';

/** Runs laps and loops from the player's events alone, with no timer and no render. */
export const followPlayer: Middleware<object, State, Dispatch> =
  ({ dispatch }) =>
  next =>
  action =>
    playerReported.match(action)
      ? dispatch(followEvent(action.payload))
      : next(action);

function followEvent(event: PlayerEvent): Thunk {
  return (dispatch, getState) => {
    if (event.type === 'loaded') return dispatch(begin(event.audioTracks));
    if (event.type === 'failed') return dispatch(fail());
    if (selectPlayback(getState()).status !== 'ready') return;

    if (event.type === 'tick') dispatch(followTick(event.positionMs));
    if (event.type === 'motion') dispatch(followMotion(event.motion));
    if (event.type === 'ended') dispatch(followEnd());
    if (event.type === 'lineButton') dispatch(stepLine(event.direction));
  };
}

function begin(tracks: AudioTrack[]): Thunk {
  return (dispatch, getState, { device, lapPlayer }) => {
    const film = selectFilm(getState());
    const audioTracks = tracks.filter(track =>
      isAudible(film, track, device.system),
    );
    dispatch(playbackChanged({ status: 'ready', audioTracks }));

    const track = selectAudioTrack(getState());
    if (track) lapPlayer.selectAudioTrack(track.id);
    dispatch(cuePlayer());
    if (selectPlayback(getState()).isPlaying) lapPlayer.play();
  };
}

function fail(): Thunk {
  return dispatch => {
    dispatch(playbackChanged({ status: 'failed' }));
    dispatch(pause());
  };
}

function followTick(positionMs: number): Thunk {
  return (dispatch, getState) => {
    const { loop, viewing: before } = selectPlayback(getState());
    if (loop) return dispatch(followLoop(positionMs));

    dispatch(followLap(positionMs));
    if (opensNextLap(before, selectViewing(getState()))) {
      void dispatch(startNextLap());
    }
  };
}

function followMotion(motion: PlayerMotion): Thunk {
  return (dispatch, getState) => {
    const wasPlaying = selectPlayback(getState()).isPlaying;
    const isPlaying = motion !== 'paused';
    dispatch(playbackChanged({ isPlaying, isMoving: motion === 'playing' }));
    dispatch(updatePace());
    // The lock screen, a call or the headphones paused it.
    if (wasPlaying && !isPlaying) void dispatch(saveProgress());
  };
}

function followEnd(): Thunk {
  return (dispatch, getState) => {
    const { loop } = selectPlayback(getState());
    if (loop) {
      dispatch(followLoop(loop.endMs));
      return dispatch(play());
    }
    dispatch(catchUp());
    dispatch(showViewing(afterEnd(selectViewing(getState()))));
    dispatch(pause());
  };
}
