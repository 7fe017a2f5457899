import type { LockScreenButtons } from '../../domain/films/film';
import { changeFilm } from '../library/changeFilm';
import { selectFilm, selectFilmId, selectLines } from '../openFilm/selectors';
import type { AsyncThunk, Thunk } from '../store';
import { cueLoop } from './loop';
import { saveProgress } from './saving';
import { selectPlayback, selectViewing } from './selectors';
import { playbackChanged } from './slice';
import {
  catchUp,
  showViewing,
  updatePlaybackRate,
  updateTickInterval,
} from './transport';

export function setSpeed(speed: number): Thunk {
  return (dispatch, getState, { lapPlayer }) => {
    const { loop } = selectPlayback(getState());
    if (loop) return dispatch(cueLoop(loop.line, speed));

    dispatch(catchUp());
    dispatch(showViewing({ ...selectViewing(getState()), speed }));
    dispatch(updatePlaybackRate());
    lapPlayer.setSpeed(speed);
    void dispatch(saveProgress());
  };
}

export function setAudioTrack(audioTrackId: string): AsyncThunk {
  return async (dispatch, getState, { lapPlayer }) => {
    const filmId = selectFilmId(getState());
    if (await dispatch(changeFilm(filmId, { audioTrackId }))) {
      lapPlayer.selectAudioTrack(audioTrackId);
    }
  };
}

export function setAudioOnly(isAudioOnly: boolean): Thunk {
  return dispatch => {
    dispatch(playbackChanged({ isAudioOnly }));
    dispatch(updateTickInterval());
    dispatch(updateLockScreen());
  };
}

export function setLockScreenButtons(
  lockScreenButtons: LockScreenButtons,
): AsyncThunk {
  return async (dispatch, getState) => {
    await dispatch(changeFilm(selectFilmId(getState()), { lockScreenButtons }));
    dispatch(updateLockScreen());
  };
}

function updateLockScreen(): Thunk {
  return (_, getState, { lapPlayer }) => {
    const state = getState();
    const hasLines = selectLines(state).length > 0;
    const buttons = hasLines ? selectFilm(state).lockScreenButtons : 'seconds';
    lapPlayer.setBackgroundPlay(state.playback?.isAudioOnly ? buttons : null);
  };
}
