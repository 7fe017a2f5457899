import { newViewing } from '../../domain/laps/viewing';
import { listFilms } from '../../services/database/films';
import { listLaps, listLatestSessions } from '../../services/database/laps';
import type { Db } from '../../services/database/repository';
import { required } from '../../utils/required';
import type { AsyncThunk } from '../store';
import { type StoredFilm, videoChecked } from './slice';

export async function readLibrary(db: Db): Promise<StoredFilm[]> {
  const films = await listFilms(db);
  const sessions = await listLatestSessions(db);
  const laps = await listLaps(db);

  return films.map(({ lastPositionMs, speed, ...film }) => {
    const session = required(
      sessions.find(({ filmId }) => filmId === film.id),
      'session for a film',
    );
    return {
      film,
      laps: laps.find(({ filmId }) => filmId === film.id)?.stages ?? [],
      viewing: newViewing(session, film.durationMs, { lastPositionMs, speed }),
    };
  });
}

export function checkVideos(): AsyncThunk {
  return async (dispatch, getState, { files }) => {
    for (const { film } of Object.values(getState().library)) {
      const isMissing = !(await files.exists(film.videoPath));
      if (isMissing) dispatch(videoChecked({ filmId: film.id, isMissing }));
    }
  };
}
