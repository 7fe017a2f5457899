import type { Film } from '../../domain/films/film';
import { missedPositionMs } from '../../domain/laps/progress';
import { MAX_LAP_SPEED } from '../../domain/laps/session';
import type { Line } from '../../domain/lines/lines';
import { nearestSpan } from '../../domain/lines/timeline';
import { updateFilm } from '../../services/database/films';
import type { AppStatus } from '../../services/device/Device';
import { setFilmOptions } from '../library/changeFilm';
import { filmChanged } from '../library/slice';
import { selectFilmId, selectLines } from '../openFilm/selectors';
import type { Thunk } from '../store';
import { tryWriting } from '../trySaving';
import { runCommand } from './lapPlayer';
import {
  selectIsPlayerOpen,
  selectPlayer,
  selectPositionMs,
  selectViewing,
} from './selectors';
import {
  appStateChanged,
  focusChanged,
  loadStarted,
  loopStarted,
  loopStopped,
  nextLapRequested,
  pauseRequested,
  playerClosed,
  playerOpened,
  playRequested,
  seeked,
  skipUndone,
  speedChanged,
} from './slice';

export function openPlayer(): Thunk {
  return (dispatch, _, { device }) => {
    dispatch(runCommand(() => playerOpened(device.nowMs())));
    void dispatch(setFilmOptions({ updatedAt: new Date().toISOString() }));
  };
}

export function closePlayer(): Thunk {
  return runCommand(state =>
    selectIsPlayerOpen(state) ? playerClosed() : undefined,
  );
}

export function retryPlaying(): Thunk {
  return runCommand(() => loadStarted({ isPlaying: true }));
}

export function togglePlay(): Thunk {
  return runCommand(state =>
    selectPlayer(state).isPlaying ? pauseRequested() : playRequested(),
  );
}

/** Seeks in the lap, leaving any loop. */
export function seekTo(positionMs: number): Thunk {
  return runCommand(() => seeked(positionMs));
}

export function undoSkip(): Thunk {
  return runCommand(() => skipUndone());
}

export function startNextLap(): Thunk {
  return runCommand(() => nextLapRequested());
}

export function watchMissed(): Thunk {
  return (dispatch, getState) => {
    const { session, playhead, durationMs } = selectViewing(getState());
    dispatch(setSpeed(Math.min(playhead.speed, MAX_LAP_SPEED)));
    dispatch(seekTo(missedPositionMs(session, durationMs)));
    dispatch(runCommand(() => playRequested()));
  };
}

export function loopLine(line: Line): Thunk {
  return runCommand(() => loopStarted(line));
}

/** The nearest line, since a native cue can show a little before or after its English one. */
export function loopLineOnScreen(): Thunk {
  return runCommand(state => {
    const line =
      selectPlayer(state).loop?.line ??
      nearestSpan(selectLines(state), selectPositionMs(state));
    return line && loopStarted(line);
  });
}

export function backToLap(): Thunk {
  return runCommand(() => loopStopped());
}

export function setSpeed(speed: number): Thunk {
  return runCommand(() => speedChanged(speed));
}

/** Sets choices that are kept with the film: the audio track, subtitles and Audio only. */
export function setPlayerOptions(changes: Partial<Film>): Thunk {
  return (dispatch, getState) => {
    const filmId = selectFilmId(getState());
    dispatch(runCommand(() => filmChanged({ filmId, changes })));
    void dispatch(tryWriting(db => updateFilm(db, filmId, changes)));
  };
}

export function setPlayerFocused(isFocused: boolean): Thunk {
  return runCommand(() => focusChanged(isFocused));
}

export function setAppState(appState: AppStatus): Thunk {
  return (dispatch, getState) => {
    const action = appStateChanged(appState);
    dispatch(
      selectIsPlayerOpen(getState()) ? runCommand(() => action) : action,
    );
  };
}
