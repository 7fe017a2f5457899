import { nanoid } from '@reduxjs/toolkit';

import {
  checkHeader,
  checkPlayable,
  HEADER_BYTES,
} from '../../domain/films/checkVideo';
import type { FilmVideo } from '../../domain/films/film';
import type { VideoProblem } from '../../domain/films/video';
import type { ExternalFile } from '../../services/files/FileStore';
import { filePath } from '../../services/files/paths';
import { inspectVideo } from '../../services/media/inspectVideo';
import { required } from '../../utils/required';
import type { AsyncThunk, Dependencies } from '../store';
import { deleteFiles } from '../deleteFiles';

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

/** Checks a picked video and brings it into the film's folder. A refusal leaves nothing behind. */
export function importVideo(
  file: ExternalFile,
  filmId: string,
  onProgress: (copiedBytes: number) => void,
): AsyncThunk<ImportedVideo | ImportProblem> {
  return async (dispatch, _, dependencies) => {
    const path = filePath(filmId, 'video', { id: nanoid(), name: file.name });

    async function importFile(): Promise<ImportedVideo | ImportProblem> {
      await dependencies.orphanCleanup;
      const problem = await checkBeforeCopy(file, dependencies);
      if (problem) return problem;
      await dependencies.files.importFile(file, path, onProgress);
      return checkCopy(path, dependencies);
    }

    const outcome = await importFile().catch((): ImportProblem => ({
      kind: 'copyFailed',
    }));
    if (outcome.kind !== 'imported') {
      await dependencies.files.discard(file);
      await dispatch(deleteFiles([path]));
    }
    return outcome;
  };
}

// Android may refuse to seek in a picked file, so only its header is read in place.
async function checkBeforeCopy(
  file: ExternalFile,
  { files }: Dependencies,
): Promise<ImportProblem | null> {
  const header = await files.readExternal(file, HEADER_BYTES);
  const problem = checkHeader(file.name, header);
  if (problem) return problem;

  const copiedBytes = file.isTemporary ? 0 : (file.sizeBytes ?? 0);
  const neededBytes = copiedBytes + HEADROOM_BYTES - (await files.freeBytes());
  return neededBytes > 0 ? { kind: 'noSpace', neededBytes } : null;
}

async function checkCopy(
  videoPath: string,
  { files, device, video }: Dependencies,
): Promise<ImportedVideo | ImportProblem> {
  const copy = await files.open(videoPath);
  const facts = await inspectVideo(copy).finally(() => copy.close());
  if ('kind' in facts) return facts;
  const problem = checkPlayable(facts, device.system);
  if (problem) return problem;

  const { durationMs, soundTracks, picture } = facts;
  const { codec } = required(picture, 'picture in a playable video');
  if (!(await video.canShowPicture(await files.uriOf(videoPath)))) {
    return { kind: 'picture', codec };
  }
  return {
    kind: 'imported',
    video: { videoPath, durationMs, soundTracks },
    codec,
    sizeBytes: copy.sizeBytes,
  };
}
