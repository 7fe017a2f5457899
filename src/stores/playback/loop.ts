import { isAtEnd } from '../../domain/laps/viewing';
import type { Line } from '../../domain/lines/lines';
import { isPassOver, newLoop, nextPass } from '../../domain/lines/loop';
import { nearestSpan } from '../../domain/lines/timeline';
import { selectLines, selectLineSpan } from '../openFilm/selectors';
import type { Thunk } from '../store';
import { selectPlayback, selectSpeed } from './selectors';
import { playbackChanged } from './slice';
import { catchUp, syncPlayer, pause, play } from './transport';

export function loopLine(line: Line): Thunk {
  return (dispatch, getState) => {
    dispatch(catchUp());
    dispatch(cueLoop(line, selectSpeed(getState())));
    dispatch(play());
  };
}

/** The nearest line, since a native cue can show a little before or after its English one. */
export function loopLineOnScreen(): Thunk {
  return (dispatch, getState) => {
    const { loop, viewing } = selectPlayback(getState());
    const lines = selectLines(getState());
    const line = loop?.line ?? nearestSpan(lines, viewing.playhead.positionMs);
    if (line) dispatch(loopLine(line));
  };
}

export function cueLoop(line: Line, speed: number): Thunk {
  return (dispatch, getState, { device }) => {
    const span = selectLineSpan(getState(), line);
    const loop = { ...newLoop(span, speed, device.nowMs()), line };
    dispatch(playbackChanged({ loop }));
    dispatch(syncPlayer());
  };
}

export function handleLoopTimeUpdate(positionMs: number): Thunk {
  return (dispatch, getState, { device, lapPlayer }) => {
    const { loop } = selectPlayback(getState());
    const nowMs = device.nowMs();
    if (!loop || !isPassOver(loop, positionMs, nowMs)) return;

    lapPlayer.seekTo(loop.startMs);
    dispatch(playbackChanged({ loop: nextPass(loop, nowMs) }));
  };
}

export function backToLap(): Thunk {
  return (dispatch, getState) => {
    const { loop, viewing } = selectPlayback(getState());
    if (!loop) return;

    dispatch(playbackChanged({ loop: null }));
    dispatch(syncPlayer());
    if (isAtEnd(viewing)) dispatch(pause());
  };
}
