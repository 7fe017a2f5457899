import { earnsLap } from '../../domain/laps/session';
import { insertLap, updateViewing } from '../../services/database/laps';
import { logError } from '../../utils/logError';
import { lapCounted } from '../library/slice';
import { selectIsRestarting } from '../openFilm/selectors';
import type { AsyncThunk, RootState, Thunk } from '../store';
import { toastShown } from '../toast';
import { selectPlayer, selectViewing } from './selectors';
import { type LapPlayerState, saveStarted, saveStatusChanged } from './slice';

const SAVE_EVERY_MS = 5000;

/** Called after every change, since timers stop while the screen is off. */
export function saveIfDue(before: RootState): Thunk {
  return (dispatch, getState, { device }) => {
    const { session, playhead, durationMs } = selectViewing(getState());
    const { isPlaying, needsSeek, savedAtMs } = selectPlayer(getState());
    const previous = selectViewing(before);

    const hasMoved = playhead.positionMs !== previous.playhead.positionMs;
    const isDue =
      (hasMoved &&
        (needsSeek || device.nowMs() - savedAtMs >= SAVE_EVERY_MS)) ||
      (selectPlayer(before).isPlaying && !isPlaying) ||
      session.status !== previous.session.status ||
      playhead.speed !== previous.playhead.speed;

    if (earnsLap(session, durationMs) && !selectIsLapPending(getState())) {
      void dispatch(countLap());
    } else if (isDue) {
      void dispatch(saveProgress());
    }
  };
}

export function saveProgress(): AsyncThunk {
  return async (dispatch, getState, { device, repository }) => {
    // It would land after the restart, and give the new lap the old one's position.
    if (selectIsRestarting(getState())) return;

    const viewing = selectViewing(getState());
    let status: LapPlayerState['saveStatus'] = 'saved';
    dispatch(saveStarted(device.nowMs()));
    try {
      await repository.write(db => updateViewing(db, viewing));
    } catch (error) {
      logError('Saving progress', error);
      status = 'progressFailed';
    }
    if (!selectIsLapPending(getState())) dispatch(saveStatusChanged(status));
  };
}

export function countLap(): AsyncThunk {
  return async (dispatch, getState, { repository }) => {
    if (selectPlayer(getState()).saveStatus === 'countingLap') return;

    const viewing = selectViewing(getState());
    const { session } = viewing;
    dispatch(saveStatusChanged('countingLap'));
    try {
      const lapNumber = await repository.write(async db => {
        await updateViewing(db, viewing);
        return insertLap(db, session, new Date().toISOString());
      });
      dispatch(lapCounted({ session, lapNumber }));
      dispatch(toastShown({ kind: 'lapCounted', lapNumber }));
    } catch (error) {
      logError('Counting a lap', error);
      dispatch(saveStatusChanged('lapFailed'));
    }
  };
}

/** A lap is earned, and is being written or waits for Retry. */
function selectIsLapPending(state: RootState): boolean {
  const { saveStatus } = selectPlayer(state);
  return saveStatus === 'countingLap' || saveStatus === 'lapFailed';
}
