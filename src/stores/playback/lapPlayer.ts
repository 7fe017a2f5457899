import type { Action } from '@reduxjs/toolkit';

import { audibleTracks } from '../../domain/films/checkVideo';
import { hasPlayedThroughout } from '../../domain/laps/playhead';
import type { Line } from '../../domain/lines/lines';
import { passageOf } from '../../domain/lines/passages';
import { adjacentSpan } from '../../domain/lines/timeline';
import { i18n } from '../../i18n/index';
import type { PlayerEvent, PlayerState } from '../../services/player/Player';
import { restartFilm } from '../library/changeFilm';
import { selectFilm, selectFilmId, selectLines } from '../openFilm/selectors';
import { loadPassageSound, selectLoopSpan } from '../sounds';
import type { AsyncThunk, RootState, Thunk } from '../store';
import { saveIfDue } from './saving';
import {
  selectAudioTrack,
  selectCurrentLineIndex,
  selectLapNumber,
  selectLockScreenButtons,
  selectLoopedLine,
  selectMustPause,
  selectPlayer,
  selectPositionMs,
  selectSpeed,
  selectUpdateInterval,
  selectViewing,
} from './selectors';
import {
  commandsSent,
  filmEnded,
  filmLoaded,
  type LapPlayerState,
  loadStarted,
  loopRepeated,
  loopStarted,
  pauseRequested,
  playerFailed,
  playerStateChanged,
  seeked,
  timeUpdated,
} from './slice';

/**
 * The only module that commands the lap's native player or hears its events.
 * Events and the learner's commands both become actions, and `apply` does the
 * rest. Nothing here needs a timer or a render, since Android stops both
 * behind a locked screen.
 */

const SEEK_STEP_MS = 10_000;

/** Records the film played since the last time update, and then applies the action. */
export function runCommand(
  toAction: (state: RootState) => Action | undefined,
): Thunk {
  return (dispatch, getState, { device, lapPlayer }) => {
    const { status, loop } = selectPlayer(getState());
    if (status === 'ready' && !loop) {
      const positionMs = lapPlayer.readPositionMs();
      dispatch(apply(timeUpdated({ positionMs, nowMs: device.nowMs() })));
    }
    const action = toAction(getState());
    if (action) dispatch(apply(action));
  };
}

function handleEvent(event: PlayerEvent): Thunk {
  return (dispatch, getState, { device, lapLoop }) => {
    const { status, loop } = selectPlayer(getState());
    if (event.type === 'failed') return dispatch(apply(playerFailed()));
    if (event.type === 'loaded') {
      const { soundTracks } = selectFilm(getState());
      const tracks = audibleTracks(
        event.audioTracks,
        soundTracks,
        device.system,
      );
      return dispatch(apply(filmLoaded(tracks)));
    }
    if (status !== 'ready') return;

    if (event.type === 'stateChange') {
      dispatch(handleStateChange(event.state));
    } else if (event.type === 'lineButton') {
      dispatch(stepLine(event.direction));
    } else if (loop) {
      lapLoop.handleEvent(event);
    } else if (event.type === 'timeUpdate') {
      const { positionMs } = event;
      dispatch(apply(timeUpdated({ positionMs, nowMs: device.nowMs() })));
    } else if (event.type === 'ended') {
      dispatch(runCommand(() => filmEnded()));
    }
  };
}

function handleStateChange(state: PlayerState): Thunk {
  return (dispatch, getState, { device, lapPlayer }) => {
    const { playhead } = selectViewing(getState());
    const { loop } = selectPlayer(getState());
    const positionMs = loop ? playhead.positionMs : lapPlayer.readPositionMs();
    const report = { positionMs, nowMs: device.nowMs() };

    // Time updates may have stopped long before a pause.
    if (hasPlayedThroughout(playhead, report))
      dispatch(apply(timeUpdated(report)));
    dispatch(apply(playerStateChanged({ ...report, state })));
  };
}

/** Dispatches the action, saves what is due, and brings the native player in line. */
function apply(action: Action): Thunk {
  return (dispatch, getState) => {
    const before = getState();
    dispatch(action);
    if (selectMustPause(getState())) dispatch(pauseRequested());
    dispatch(saveIfDue(before));
    dispatch(syncPlayer(before));
  };
}

function syncPlayer(before: RootState): Thunk {
  return (dispatch, getState, { device, lapPlayer }) => {
    const state = getState();
    const player = selectPlayer(state);
    const { status } = player;
    const isNewStatus = status !== selectPlayer(before).status;
    const hasChanged = (select: (state: RootState) => unknown): boolean =>
      isNewStatus || select(state) !== select(before);

    if (hasChanged(selectLockScreenButtons)) {
      lapPlayer.setBackgroundPlay(selectLockScreenButtons(state));
    }
    if (status !== 'ready') {
      if (isNewStatus) dispatch(enterStatus(status));
      return;
    }

    // First, since a player may answer a command with a time update at once.
    if (player.needsSeek || player.isPlaying !== player.isNativePlaying) {
      dispatch(commandsSent(device.nowMs()));
    }

    const track = selectAudioTrack(state);
    if (track && hasChanged(selectAudioTrack))
      lapPlayer.selectAudioTrack(track.id);
    if (hasChanged(selectSpeed)) lapPlayer.setSpeed(selectSpeed(state));
    if (hasChanged(selectUpdateInterval)) {
      lapPlayer.setUpdateInterval(selectUpdateInterval(state));
    }
    dispatch(seekAndPlay(player));
  };
}

function enterStatus(status: LapPlayerState['status']): Thunk {
  return (dispatch, getState, { files, lapLoop, lapPlayer }) => {
    lapLoop.stop();
    if (status === 'closed') lapPlayer.unload();
    if (status === 'restarting') void dispatch(restartLap());
    if (status === 'loading') {
      const { videoPath, title } = selectFilm(getState());
      const caption = i18n.t('player.lap', {
        number: selectLapNumber(getState()),
      });
      lapPlayer.load({ uri: files.uriOf(videoPath), title, caption }, event =>
        dispatch(handleEvent(event)),
      );
    }
  };
}

function seekAndPlay({
  isPlaying,
  isNativePlaying,
  needsSeek,
  loop,
}: LapPlayerState): Thunk {
  return (dispatch, getState, { lapLoop, lapPlayer }) => {
    if (isNativePlaying && !isPlaying) lapPlayer.pause();
    if (needsSeek && loop) dispatch(startLoop(loop.line, loop.speed));
    if (needsSeek && !loop) {
      lapLoop.stop();
      lapPlayer.seekTo(selectPositionMs(getState()));
    }
    if (isPlaying && !isNativePlaying) lapPlayer.play();
  };
}

function startLoop(line: Line, speed: number): Thunk {
  return (dispatch, getState, { lapLoop }) => {
    const isLooping = (): boolean =>
      selectPlayer(getState()).loop?.line === line;

    lapLoop.start({
      getSpan() {
        const passage = passageOf(selectLoopedLine(getState()) ?? line);
        void dispatch(loadPassageSound(passage, isLooping));
        return selectLoopSpan(getState(), passage);
      },
      speed,
      repeat: 'loop',
      onRepeat: () => dispatch(loopRepeated()),
      // The lock screen's ±10 s belong to the lap. With the app in view, it is only a slow seek.
      onJump(direction) {
        const { appState } = getState().playback;
        if (appState !== 'active') dispatch(seekTenSeconds(direction));
      },
    });
  };
}

/** Loads the film again, because the lock screen's caption is set only by a load. */
function restartLap(): AsyncThunk {
  return async (dispatch, getState) => {
    const isRestarted = await dispatch(restartFilm(selectFilmId(getState())));
    const { status, isPlaying } = selectPlayer(getState());
    if (status !== 'restarting') return;
    dispatch(apply(loadStarted({ isPlaying: isPlaying && isRestarted })));
  };
}

// These two commands also come from the lock screen. The others are in controls.ts.

export function seekTenSeconds(direction: 1 | -1): Thunk {
  return runCommand(state =>
    seeked(selectPositionMs(state) + direction * SEEK_STEP_MS),
  );
}

/** Moves the loop if there is one, and otherwise the lap. */
export function stepLine(direction: 1 | -1): Thunk {
  return runCommand(state => {
    const lines = selectLines(state);
    if (selectPlayer(state).loop) {
      const line = lines[selectCurrentLineIndex(state) + direction];
      return line && loopStarted(line);
    }
    const line = adjacentSpan(lines, selectPositionMs(state), direction);
    return line && seeked(line.startMs);
  });
}
