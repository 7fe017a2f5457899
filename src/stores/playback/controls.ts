import { missedPositionMs } from '../../domain/laps/progress';
import { MAX_LAP_SPEED } from '../../domain/laps/session';
import {
  afterSeek,
  afterUndo,
  isAtEnd,
  isBackFromSkip,
  opensNextLap,
} from '../../domain/laps/viewing';
import { adjacentSpan } from '../../domain/lines/timeline';
import { selectLines } from '../openFilm/selectors';
import type { Thunk } from '../store';
import { startNextLap } from './lapPlayer';
import { backToLap, loopLine } from './loop';
import { setSpeed } from './options';
import { saveProgress } from './saving';
import {
  selectCurrentLineIndex,
  selectPlayback,
  selectViewing,
} from './selectors';
import { catchUp, syncPlayer, pause, play, showViewing } from './transport';

const SKIP_MS = 10_000;

export function togglePlay(): Thunk {
  return (dispatch, getState) => {
    dispatch(catchUp());
    dispatch(selectPlayback(getState()).isPlaying ? pause() : play());
  };
}

/** Seeks in the lap, leaving any loop first. `target` gets the lap's exact position. */
export function seekLap(target: (fromMs: number) => number): Thunk {
  return (dispatch, getState, { device }) => {
    dispatch(catchUp());
    dispatch(backToLap());
    const before = selectViewing(getState());
    const toMs = target(before.playhead.positionMs);
    const sought = afterSeek(before, toMs, device.nowMs());
    if (opensNextLap(before, sought)) return void dispatch(startNextLap());
    const after = isBackFromSkip(sought)
      ? afterSeek(afterUndo(before), toMs, device.nowMs())
      : sought;

    dispatch(showViewing(after));
    dispatch(syncPlayer());
    if (isAtEnd(after)) dispatch(pause());
    else void dispatch(saveProgress());
  };
}

export function skipSeconds(direction: 1 | -1): Thunk {
  return seekLap(fromMs => fromMs + direction * SKIP_MS);
}

/** Moves the loop if there is one, and otherwise the lap. */
export function stepLine(direction: 1 | -1): Thunk {
  return (dispatch, getState) => {
    dispatch(catchUp());
    const { loop, viewing } = selectPlayback(getState());
    const lines = selectLines(getState());

    if (loop) {
      const line = lines[selectCurrentLineIndex(getState()) + direction];
      if (line) dispatch(loopLine(line));
    } else {
      const line = adjacentSpan(lines, viewing.playhead.positionMs, direction);
      if (line) dispatch(seekLap(() => line.startMs));
    }
  };
}

export function undoSkip(): Thunk {
  return (dispatch, getState) => {
    dispatch(backToLap());
    dispatch(showViewing(afterUndo(selectViewing(getState()))));
    dispatch(syncPlayer());
    void dispatch(saveProgress());
  };
}

export function watchMissed(): Thunk {
  return (dispatch, getState) => {
    const { session, speed, durationMs } = selectViewing(getState());
    if (speed > MAX_LAP_SPEED) dispatch(setSpeed(MAX_LAP_SPEED));
    dispatch(seekLap(() => missedPositionMs(session, durationMs)));
    dispatch(play());
  };
}

export function leaveApp(): Thunk {
  return (dispatch, getState) => {
    const { playback } = getState();
    if (playback?.isPlaying && !playback.isAudioOnly) dispatch(togglePlay());
  };
}
