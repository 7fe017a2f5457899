import { nanoid } from '@reduxjs/toolkit';

import {
  checkPlayable,
  hasVideoExtension,
} from '../../domain/films/checkVideo';
import { type FilmVideo, isSameLength } from '../../domain/films/film';
import type { VideoProblem } from '../../domain/films/video';
import type { Db } from '../../services/database/repository';
import { deleteAnalyses } from '../../services/database/sounds';
import { requestRefit } from '../../services/database/subtitles';
import type { ExternalFile, FileStore } from '../../services/files/FileStore';
import { filePath } from '../../services/files/paths';
import { inspectStoredVideo } from '../../services/media/inspectVideo';
import { logError } from '../../utils/logError';
import { required } from '../../utils/required';
import { deleteFiles } from '../files';
import { loadContents } from '../openFilm/openFilm';
import type { AsyncThunk, Dependencies } from '../store';
import { changeFilm, restartFilm } from './changeFilm';
import { selectEntry } from './selectors';
import { videoChecked } from './slice';

/** Room for laps and takes, once the video is in. */
const HEADROOM_BYTES = 50_000_000;

export type ImportProblem =
  | VideoProblem
  | { kind: 'noSpace'; neededBytes: number }
  | { kind: 'copyFailed' };

export interface ImportedVideo {
  kind: 'imported';
  video: FilmVideo;
  codec: string;
  sizeBytes: number;
}

/** Copies a picked video into the film's folder and checks it. A refusal leaves nothing behind. */
export function importVideo(
  file: ExternalFile,
  filmId: string,
  onProgress: (copiedBytes: number) => void,
): AsyncThunk<ImportedVideo | ImportProblem> {
  return async (dispatch, _, dependencies) => {
    const { files, orphanCleanup } = dependencies;
    const path = filePath(filmId, 'video', { id: nanoid(), name: file.name });
    let outcome: ImportedVideo | ImportProblem;

    try {
      await orphanCleanup;
      const problem = await checkBeforeCopy(file, files);
      if (!problem) await files.importFile(file, path, onProgress);
      outcome = problem ?? (await checkCopy(path, dependencies));
    } catch (error) {
      logError('Importing a video', error);
      outcome = { kind: 'copyFailed' };
    }

    if (outcome.kind !== 'imported') {
      await files.discard(file);
      await dispatch(deleteFiles([path]));
    }
    return outcome;
  };
}

/** Keeps laps, notes and takes. In a video of another length, the open lap starts again. */
export function replaceVideo(
  filmId: string,
  video: FilmVideo,
): AsyncThunk<boolean> {
  return async (dispatch, getState, { analyser }) => {
    const { film } = selectEntry(getState(), filmId);

    async function forgetOldSound(db: Db): Promise<void> {
      await deleteAnalyses(db, filmId);
      await requestRefit(db, filmId);
    }

    const isSaved = await dispatch(
      isSameLength(film, video)
        ? changeFilm(
            filmId,
            { ...video, durationMs: film.durationMs },
            forgetOldSound,
          )
        : restartFilm(filmId, video, forgetOldSound),
    );
    if (!isSaved) return false;

    dispatch(videoChecked({ filmId, isMissing: false }));
    void analyser.closeFilm();
    await dispatch(deleteFiles([film.videoPath]));
    if (getState().openFilm.filmId === filmId) await dispatch(loadContents());
    return true;
  };
}

async function checkBeforeCopy(
  file: ExternalFile,
  files: FileStore,
): Promise<ImportProblem | null> {
  if (!hasVideoExtension(file.name)) return { kind: 'format' };

  const copiedBytes = file.isTemporary ? 0 : (file.sizeBytes ?? 0);
  const neededBytes = copiedBytes + HEADROOM_BYTES - (await files.freeBytes());
  return neededBytes > 0 ? { kind: 'noSpace', neededBytes } : null;
}

async function checkCopy(
  videoPath: string,
  { files, device, video }: Dependencies,
): Promise<ImportedVideo | ImportProblem> {
  const facts = await inspectStoredVideo(files, videoPath);
  if ('kind' in facts) return facts;

  const problem = checkPlayable(facts, device.system);
  if (problem) return problem;

  const { durationMs, soundTracks, picture } = facts;
  const { codec, aspectRatio } = required(
    picture,
    'picture in a playable video',
  );
  if (!(await video.canShowPicture(files.uriOf(videoPath)))) {
    return { kind: 'picture', codec };
  }
  return {
    kind: 'imported',
    video: { videoPath, durationMs, soundTracks, aspectRatio },
    codec,
    sizeBytes: await files.sizeOf(videoPath),
  };
}
