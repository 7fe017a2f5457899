import type { PickedSubtitles } from '../../domain/lines/drafts';
import { warmUpDecoding } from '../../domain/subtitles/decodeText';
import {
  MAX_SUBTITLE_BYTES,
  readSubtitles,
  type SubtitleProblem,
} from '../../domain/subtitles/readSubtitles';
import type { ExternalFile, FileStore } from '../../services/files/FileStore';
import { PICKED_SUBTITLES_PATH } from '../../services/files/paths';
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
    let file: ExternalFile | null = null;
    try {
      const picking = files.pick();
      // The picker is the system's own screen, and stays smooth while this runs.
      warmUpDecoding();
      file = await picking;
      return file && (await readPicked(file, files));
    } catch (error) {
      logError('Picking subtitles', error);
      return { name: file?.name ?? '', problem: 'unreadable' };
    } finally {
      if (file) {
        await files.discard(file);
        await dispatch(deleteFiles([PICKED_SUBTITLES_PATH]));
      }
    }
  };
}

async function readPicked(
  file: ExternalFile,
  files: FileStore,
): Promise<PickedSubtitles | RefusedSubtitles> {
  const { name, sizeBytes } = file;
  const tooLarge = { name, problem: 'tooLarge' } as const;
  if ((sizeBytes ?? 0) > MAX_SUBTITLE_BYTES) return tooLarge;

  await files.importFile(file, PICKED_SUBTITLES_PATH);
  // Some providers give no size, so only the copy can tell.
  if ((await files.sizeOf(PICKED_SUBTITLES_PATH)) > MAX_SUBTITLE_BYTES)
    return tooLarge;

  const bytes = await files.read(PICKED_SUBTITLES_PATH);
  const { problem, ...contents } = readSubtitles(bytes);
  return problem ? { name, problem } : { name, bytes, ...contents };
}
