import { earnsLap, type LapSession } from '../../domain/laps/session';
import { sessionToSave, type Viewing } from '../../domain/laps/viewing';
import { updateFilm } from '../../services/database/films';
import { insertLap, updateSession } from '../../services/database/laps';
import { filmChanged, lapCounted } from '../library/slice';
import type { AsyncThunk, Thunk } from '../store';
import { toastShown } from '../toast';
import { selectPlayback, selectViewing } from './selectors';
import { playbackChanged, type Playback } from './slice';

const SAVE_EVERY_MS = 5000;

/** Called at each time update, since timers stop while the screen is off. */
export function saveWhatIsDue(): Thunk {
  return (dispatch, getState, { device }) => {
    const { viewing, saving, savedAtMs } = selectPlayback(getState());
    if (earnsLap(viewing.session, viewing.durationMs) && !isAboutLap(saving)) {
      void dispatch(countLap());
    } else if (device.nowMs() - savedAtMs >= SAVE_EVERY_MS) {
      void dispatch(saveProgress());
    }
  };
}

export function saveProgress(): AsyncThunk {
  return async (dispatch, getState, { device, repository }) => {
    const viewing = selectViewing(getState());
    const session = sessionToSave(viewing);
    const changes = placeInFilm(viewing);
    dispatch(playbackChanged({ savedAtMs: device.nowMs() }));
    // Kept in the store even if the write fails, so that a later one can succeed.
    dispatch(filmChanged({ filmId: session.filmId, changes, session }));

    let saving: Playback['saving'] = 'fine';
    try {
      await repository.write(async db => {
        await updateSession(db, session);
        await updateFilm(db, session.filmId, changes);
      });
    } catch {
      saving = 'progressFailed';
    }
    if (!isAboutLap(getState().playback?.saving)) {
      dispatch(playbackChanged({ saving }));
    }
  };
}

export function countLap(): AsyncThunk {
  return async (dispatch, getState, { device, repository }) => {
    const { viewing, saving } = selectPlayback(getState());
    if (saving === 'countingLap') return;
    const session = sessionToSave(viewing);
    const changes = placeInFilm(viewing);
    dispatch(
      playbackChanged({ saving: 'countingLap', savedAtMs: device.nowMs() }),
    );

    try {
      await repository.write(async db => {
        await insertLap(db, session, changes.updatedAt);
        await updateFilm(db, session.filmId, changes);
      });
    } catch {
      dispatch(playbackChanged({ saving: 'lapFailed' }));
      return;
    }
    dispatch(showCounted({ ...session, status: 'counted' }));
  };
}

function showCounted(session: LapSession): Thunk {
  return (dispatch, getState) => {
    dispatch(lapCounted(session));
    const { playback, library } = getState();
    if (playback?.viewing.session.id !== session.id) return;

    const viewing = { ...playback.viewing, session };
    dispatch(playbackChanged({ viewing, shown: viewing, saving: 'fine' }));
    const number = library[session.filmId]?.laps.length ?? 0;
    dispatch(toastShown({ kind: 'lapCounted', number }));
  };
}

function isAboutLap(saving: Playback['saving'] | undefined): boolean {
  return saving === 'countingLap' || saving === 'lapFailed';
}

function placeInFilm(viewing: Viewing): {
  lastPositionMs: number;
  speed: number;
  updatedAt: string;
} {
  return {
    lastPositionMs: viewing.playhead.positionMs,
    speed: viewing.speed,
    updatedAt: new Date().toISOString(),
  };
}
