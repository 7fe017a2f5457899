import { applySeek, setPlaybackRate } from '../../domain/laps/playhead';
import { afterTick, type Viewing } from '../../domain/laps/viewing';
import { LOOP_UPDATE_MS } from '../../domain/lines/loop';
import type { Thunk } from '../store';
import { saveProgress, saveWhatIsDue } from './saving';
import { selectPlayback } from './selectors';
import { playbackChanged } from './slice';

const WATCHING_TICK_MS = 100;
/** With no subtitles to keep in step, fewer ticks spare the battery. */
const LISTENING_TICK_MS = 250;

export function play(): Thunk {
  return (dispatch, getState, { lapPlayer }) => {
    dispatch(playbackChanged({ isPlaying: true }));
    if (selectPlayback(getState()).status === 'ready') lapPlayer.play();
  };
}

export function pause(): Thunk {
  return (dispatch, _, { lapPlayer }) => {
    dispatch(playbackChanged({ isPlaying: false }));
    lapPlayer.pause();
    void dispatch(saveProgress());
  };
}

export function showViewing(viewing: Viewing): Thunk {
  return dispatch => dispatch(playbackChanged({ viewing, shown: viewing }));
}

export function handleLapTimeUpdate(positionMs: number): Thunk {
  return (dispatch, getState, { device }) => {
    const { viewing: before, shown } = selectPlayback(getState());
    const viewing = afterTick(before, positionMs, device.nowMs());
    const isVoided = viewing.session.status !== before.session.status;
    const isNews = isVoided || wholeSecond(viewing) !== wholeSecond(shown);
    dispatch(playbackChanged({ viewing, shown: isNews ? viewing : shown }));

    // The jump came from the lock screen, where only a pause can tell the learner.
    if (isVoided) dispatch(pause());
    else if (viewing.playhead.positionMs !== before.playhead.positionMs) {
      dispatch(saveWhatIsDue());
    }
  };
}

/** Accounts for the film played since the last tick, before the app changes anything. */
export function catchUp(): Thunk {
  return (dispatch, getState, { lapPlayer }) => {
    const { status, loop } = selectPlayback(getState());
    if (status === 'ready' && !loop) {
      dispatch(handleLapTimeUpdate(lapPlayer.readPositionMs()));
    }
  };
}

/** Time earns coverage only while the lap itself is moving. */
export function updatePlaybackRate(): Thunk {
  return (dispatch, getState, { device }) => {
    const { viewing, isMoving, loop } = selectPlayback(getState());
    const playbackRate = isMoving && !loop ? viewing.speed : 0;
    const playhead = setPlaybackRate(
      viewing.playhead,
      playbackRate,
      device.nowMs(),
    );
    dispatch(playbackChanged({ viewing: { ...viewing, playhead } }));
  };
}

export function updateTickInterval(): Thunk {
  return (_, getState, { lapPlayer }) => {
    const { loop, isAudioOnly } = selectPlayback(getState());
    const lapTickMs = isAudioOnly ? LISTENING_TICK_MS : WATCHING_TICK_MS;
    lapPlayer.setUpdateInterval(loop ? LOOP_UPDATE_MS : lapTickMs);
  };
}

/** Sends the player to the start of the loop, or else to where the lap stands. */
export function syncPlayer(): Thunk {
  return (dispatch, getState, { device, lapPlayer }) => {
    const { status, viewing, loop } = selectPlayback(getState());
    const { positionMs } = viewing.playhead;
    const playhead = applySeek(viewing.playhead, positionMs, device.nowMs());
    dispatch(showViewing({ ...viewing, playhead }));
    dispatch(updatePlaybackRate());
    if (status !== 'ready') return;

    dispatch(updateTickInterval());
    lapPlayer.setSpeed((loop ?? viewing).speed);
    lapPlayer.seekTo(loop ? loop.startMs : positionMs);
  };
}

function wholeSecond(viewing: Viewing): number {
  return Math.floor(viewing.playhead.positionMs / 1000);
}
