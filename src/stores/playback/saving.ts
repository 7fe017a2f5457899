import { earnsLap, type LapSession } from '../../domain/laps/session';
import { sessionToSave } from '../../domain/laps/viewing';
import { updateFilm } from '../../services/database/films';
import { insertLap, updateSession } from '../../services/database/laps';
import type { Db } from '../../services/database/repository';
import { filmChanged, lapCounted } from '../library/slice';
import { selectIsRestarting } from '../openFilm/selectors';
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
  return async (dispatch, getState) => {
    // It would land after the restart, and give the new lap the old one's place.
    if (selectIsRestarting(getState())) return;

    const saved = await dispatch(saveViewing(updateSession));
    if (!isAboutLap(getState().playback?.saving)) {
      dispatch(playbackChanged({ saving: saved ? 'fine' : 'progressFailed' }));
    }
  };
}

export function countLap(): AsyncThunk {
  return async (dispatch, getState) => {
    if (selectPlayback(getState()).saving === 'countingLap') return;
    dispatch(playbackChanged({ saving: 'countingLap' }));

    const now = new Date().toISOString();
    const saved = await dispatch(
      saveViewing((db, session) => insertLap(db, session, now)),
    );
    if (saved) dispatch(showCounted({ ...saved, status: 'counted' }));
    else dispatch(playbackChanged({ saving: 'lapFailed' }));
  };
}

/** Writes the session and the place in the film together. Resolves to null if that fails. */
function saveViewing(
  writeSession: (db: Db, session: LapSession) => Promise<void>,
): AsyncThunk<LapSession | null> {
  return async (dispatch, getState, { device, repository }) => {
    const viewing = selectViewing(getState());
    const session = sessionToSave(viewing);
    const changes = {
      lastPositionMs: viewing.playhead.positionMs,
      speed: viewing.speed,
      updatedAt: new Date().toISOString(),
    };
    dispatch(playbackChanged({ savedAtMs: device.nowMs() }));
    // Kept in the store even if the write fails, so that a later one can succeed.
    dispatch(filmChanged({ filmId: session.filmId, changes, session }));

    try {
      await repository.write(async db => {
        await writeSession(db, session);
        await updateFilm(db, session.filmId, changes);
      });
      return session;
    } catch {
      return null;
    }
  };
}

function showCounted(session: LapSession): Thunk {
  return (dispatch, getState) => {
    dispatch(lapCounted(session));
    const { playback, library } = getState();
    if (playback?.viewing.session.id !== session.id) return;

    const viewing = { ...playback.viewing, session };
    dispatch(playbackChanged({ viewing, shown: viewing, saving: 'fine' }));
    const lapNumber = library[session.filmId]?.laps.length;
    dispatch(toastShown({ kind: 'lapCounted', lapNumber }));
  };
}

function isAboutLap(saving: Playback['saving'] | undefined): boolean {
  return saving === 'countingLap' || saving === 'lapFailed';
}
