import { createAction } from '@reduxjs/toolkit';

import { MODE_OF_STAGE } from '../../domain/laps/stages';
import { isAtEnd, resumeViewing } from '../../domain/laps/viewing';
import { i18n } from '../../i18n';
import type { PlayerEvent } from '../../services/player/Player';
import { restartFilm } from '../library/changeFilm';
import {
  selectFilm,
  selectFilmId,
  selectIsRestarting,
  selectOpenEntry,
} from '../openFilm/selectors';
import type { AsyncThunk, Thunk } from '../store';
import { saveWhatIsDue } from './saving';
import { selectLapNumber } from './selectors';
import { playbackChanged, playerClosed, playerOpened } from './slice';
import { catchUp, pause, play, showViewing } from './transport';

export const playerReported = createAction<PlayerEvent>('player/reported');

export function openPlayer(): AsyncThunk {
  return async (dispatch, getState, { device }) => {
    const { film, session } = selectOpenEntry(getState());
    const viewing = resumeViewing(film, session);
    const subtitleMode = MODE_OF_STAGE[session.stage];
    dispatch(
      playerOpened({ viewing, subtitleMode, savedAtMs: device.nowMs() }),
    );
    // A lap that was earned but never written is counted now.
    dispatch(saveWhatIsDue());
    if (session.status === 'active' && !isAtEnd(viewing)) dispatch(play());
    await dispatch(loadFilm());
  };
}

export function closePlayer(): Thunk {
  return (dispatch, getState, { lapPlayer }) => {
    if (!getState().playback) return;
    dispatch(catchUp());
    dispatch(pause());
    lapPlayer.setBackgroundPlay(null);
    lapPlayer.unload();
    dispatch(playerClosed());
  };
}

export function retryPlaying(): AsyncThunk {
  return dispatch => {
    dispatch(play());
    return dispatch(loadFilm());
  };
}

export function startNextLap(): AsyncThunk {
  return async (dispatch, getState) => {
    if (selectIsRestarting(getState())) return;
    dispatch(
      playbackChanged({ status: 'loading', isPlaying: true, loop: null }),
    );
    const isRestarted = await dispatch(restartFilm(selectFilmId(getState())));
    if (!getState().playback) return;

    if (isRestarted) {
      const { film, session } = selectOpenEntry(getState());
      dispatch(showViewing(resumeViewing(film, session)));
      dispatch(playbackChanged({ saving: 'fine' }));
    } else {
      dispatch(playbackChanged({ isPlaying: false }));
    }
    await dispatch(loadFilm());
  };
}

function loadFilm(): AsyncThunk {
  return async (dispatch, getState, { files, lapPlayer }) => {
    const { videoPath, title } = selectFilm(getState());
    const number = selectLapNumber(getState());
    dispatch(playbackChanged({ status: 'loading', isMoving: false }));
    try {
      const uri = await files.uriOf(videoPath);
      if (!getState().playback) return;
      const caption = i18n.t('player.lap', { number });
      lapPlayer.load({ uri, title, caption }, event =>
        dispatch(playerReported(event)),
      );
    } catch {
      dispatch(playbackChanged({ status: 'failed' }));
    }
  };
}
