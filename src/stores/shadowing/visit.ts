import type { Trim } from '../../domain/lines/trim';
import { changeFilm } from '../library/changeFilm';
import { setTrim } from '../openFilm/lineWork';
import { selectOpenEntry } from '../openFilm/selectors';
import type { AsyncThunk, Thunk } from '../store';
import { changeOptions, playOriginal, stopPlaying } from './listening';
import { stopRecording } from './recording';
import { lineEntered } from './slice';
import { loadTakes } from './takes';

export function enterLine(lineId: string): Thunk {
  return (dispatch, getState) => {
    const { film, isVideoMissing } = selectOpenEntry(getState());
    dispatch(lineEntered(lineId));
    if (!isVideoMissing) void dispatch(playOriginal());
    void dispatch(loadTakes(lineId));
    void dispatch(changeFilm(film.id, { lastLineId: lineId }));
  };
}

export function trimLine(lineId: string, trim: Trim): AsyncThunk {
  return async dispatch => {
    // Started before the write, so that leaving in the meantime stops it for good.
    void dispatch(playOriginal());
    await dispatch(setTrim(lineId, trim));
    dispatch(changeOptions({ phrase: null }));
  };
}

/** Silences everything. A take in progress is stopped and kept. */
export function leaveLine(): Thunk {
  return dispatch => {
    dispatch(stopPlaying());
    void dispatch(stopRecording());
  };
}

export function interruptShadowing(): Thunk {
  return (dispatch, getState) => {
    // The system's own microphone prompt also covers the app.
    if (getState().shadowing.audio !== 'askingForMic') dispatch(leaveLine());
  };
}
