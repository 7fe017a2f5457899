import { isSameLength, type FilmVideo } from '../../domain/films/film';
import { deleteSounds } from '../../services/database/sounds';
import type { AsyncThunk } from '../store';
import { tidyAway, tryWriting } from '../trySaving';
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
    const save = isSameLength(film, video)
      ? changeFilm(filmId, { ...video, durationMs: film.durationMs })
      : restartFilm(filmId, video);

    const isSaved =
      (await dispatch(tryWriting(db => deleteSounds(db, filmId)))) &&
      (await dispatch(save));
    if (isSaved) {
      dispatch(videoChecked({ filmId, isMissing: false }));
      await dispatch(tidyAway([film.videoPath]));
    }
    return isSaved;
  };
}
