import { nanoid } from '@reduxjs/toolkit';

import type { Film } from '../../domain/films/film';
import { nearestSpan } from '../../domain/lines/timeline';
import { updateFilm } from '../../services/database/films';
import { readLineWork } from '../../services/database/lines';
import { listNotes } from '../../services/database/notes';
import { readTracks } from '../../services/database/subtitles';
import { filePath } from '../../services/files/paths';
import { inspectStoredVideo } from '../../services/media/inspectVideo';
import { logError } from '../../utils/logError';
import { filmChanged } from '../library/slice';
import type { AsyncThunk } from '../store';
import { selectFilm, selectIsVideoMissing, selectLines } from './selectors';
import { contentsFailed, contentsLoaded, filmOpened } from './slice';
import { fitPendingSubtitles } from './timing';

/** How far into the film its still is taken: past the titles, and well short of the ending. */
const STILL_SHARE = 0.4;

export function openFilm(filmId: string): AsyncThunk {
  return async (dispatch, getState) => {
    const open = getState().openFilm;
    if (open.filmId === filmId && open.status !== 'failed') return;

    dispatch(filmOpened(filmId));
    await dispatch(loadContents());
    if (getState().openFilm.filmId !== filmId) return;

    const film = selectFilm(getState());
    await Promise.all([
      dispatch(addStill(film)).catch(error =>
        logError('Taking a still', error),
      ),
      dispatch(addVideoFacts(film)).catch(error =>
        logError('Reading the video', error),
      ),
    ]);
  };
}

/** Loads the open film's lines and notes, and starts any fit that its subtitles wait for. */
export function loadContents(): AsyncThunk {
  return async (dispatch, getState, { repository }) => {
    const film = selectFilm(getState());
    const contents = await repository
      .read(async db => ({
        ...(await readLineWork(db, film.id)),
        tracks: await readTracks(db, film),
        notes: await listNotes(db, film.id),
      }))
      .catch(error => logError("Loading the film's lines", error));

    if (getState().openFilm.filmId !== film.id) return;
    dispatch(contents ? contentsLoaded(contents) : contentsFailed());
    void dispatch(fitPendingSubtitles());
  };
}

function addStill(film: Film): AsyncThunk {
  return async (dispatch, getState, { files, orphanCleanup, video }) => {
    if (film.stillPath || selectIsVideoMissing(getState())) return;

    const targetMs = film.durationMs * STILL_SHARE;
    const line = nearestSpan(selectLines(getState()), targetMs);
    const positionMs = line ? (line.startMs + line.endMs) / 2 : targetMs;
    const still = await video.captureStill(
      files.uriOf(film.videoPath),
      positionMs,
    );

    const stillPath = filePath(film.id, 'still', {
      id: nanoid(),
      name: still.name,
    });
    await orphanCleanup;
    await files.importFile(still, stillPath);
    await dispatch(saveSilently(film.id, { stillPath }));
  };
}

/** Release 1.0.0 stored neither the picture's shape nor which audio track is the default. */
function addVideoFacts(film: Film): AsyncThunk {
  return async (dispatch, getState, { files }) => {
    if (film.aspectRatio || selectIsVideoMissing(getState())) return;

    const facts = await inspectStoredVideo(files, film.videoPath);
    if ('kind' in facts || !facts.picture) return;
    const { soundTracks, picture } = facts;
    await dispatch(
      saveSilently(film.id, { soundTracks, aspectRatio: picture.aspectRatio }),
    );
  };
}

/** The learner asked for nothing, so a failure rejects and shows no message. */
function saveSilently(filmId: string, changes: Partial<Film>): AsyncThunk {
  return async (dispatch, _, { repository }) => {
    await repository.write(db => updateFilm(db, filmId, changes));
    dispatch(filmChanged({ filmId, changes }));
  };
}
