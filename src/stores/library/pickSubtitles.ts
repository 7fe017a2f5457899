import { nanoid } from '@reduxjs/toolkit';

import type { PickedSubtitles } from '../../domain/lines/drafts';
import { warmUpDecoding } from '../../domain/subtitles/decodeText';
import {
  MAX_SUBTITLE_BYTES,
  readSubtitles,
  type SubtitleProblem,
} from '../../domain/subtitles/readSubtitles';
import type { ExternalFile, FileStore } from '../../services/files/FileStore';
import { PICKED_FOLDER } from '../../services/files/paths';
import { logError } from '../../utils/logError';
import { deleteFiles } from '../files';
import type { AsyncThunk } from '../store';

export interface RefusedSubtitles {
  name: string;
  problem: SubtitleProblem | 'unreadable';
}

/** Opens the picker and reads the file. Resolves to null if the learner cancels. */
export function pickSubtitles(): AsyncThunk<
  PickedSubtitles | RefusedSubtitles | null
> {
  return async (dispatch, _, { files }) => {
    const path = `${PICKED_FOLDER}/${nanoid()}`;
    let file: ExternalFile | null = null;
    try {
      const picking = files.pick();
      // The picker is the system's own screen, and stays smooth while this runs.
      warmUpDecoding();
      file = await picking;
      return file && (await readPicked(file, path, files));
    } catch (error) {
      logError('Picking subtitles', error);
      return { name: file?.name ?? '', problem: 'unreadable' };
    } finally {
      if (file) {
        await files.discard(file);
        await dispatch(deleteFiles([path]));
      }
    }
  };
}

async function readPicked(
  file: ExternalFile,
  path: string,
  files: FileStore,
): Promise<PickedSubtitles | RefusedSubtitles> {
  const { name, sizeBytes } = file;
  const tooLarge = { name, problem: 'tooLarge' } as const;
  if ((sizeBytes ?? 0) > MAX_SUBTITLE_BYTES) return tooLarge;

  await files.importFile(file, path);
  // Some providers give no size, so only the copy can tell.
  if ((await files.sizeOf(path)) > MAX_SUBTITLE_BYTES) return tooLarge;

  const bytes = await files.read(path);
  const { problem, ...contents } = readSubtitles(bytes);
  return problem ? { name, problem } : { name, bytes, ...contents };
}
