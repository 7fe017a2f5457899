import { isSameLength, type FilmVideo } from '../../domain/films/film';
import type { Db } from '../../services/database/repository';
import { deleteSounds } from '../../services/database/sounds';
import type { AsyncThunk } from '../store';
import { deleteFiles } from '../deleteFiles';
import { changeFilm, restartFilm } from './changeFilm';
import { selectEntry } from './selectors';
import { videoChecked } from './slice';

/** Keeps laps, notes and takes. In a video of another length, the open lap starts again. */
export function replaceVideo(
  filmId: string,
  video: FilmVideo,
): AsyncThunk<boolean> {
  return async (dispatch, getState) => {
    const { film } = selectEntry(getState(), filmId);
    const clearSoundCache = (db: Db): Promise<void> => deleteSounds(db, filmId);
    const isSaved = await dispatch(
      isSameLength(film, video)
        ? changeFilm(
            filmId,
            { ...video, durationMs: film.durationMs },
            clearSoundCache,
          )
        : restartFilm(filmId, video, clearSoundCache),
    );
    if (isSaved) {
      dispatch(videoChecked({ filmId, isMissing: false }));
      await dispatch(deleteFiles([film.videoPath]));
    }
    return isSaved;
  };
}
