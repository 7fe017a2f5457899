import type { PickedSubtitles } from '../../domain/lines/drafts';
import { warmUpDecoding } from '../../domain/subtitles/decodeText';
import { MAX_SUBTITLE_BYTES } from '../../domain/subtitles/limits';
import {
  readSubtitles,
  type SubtitleProblem,
} from '../../domain/subtitles/readSubtitles';
import type { AsyncThunk } from '../store';

export interface RefusedSubtitles {
  name: string;
  problem: SubtitleProblem | 'unreadable';
}

/** Opens the picker and reads the file. Resolves to null if the learner cancels. */
export function pickSubtitles(): AsyncThunk<
  PickedSubtitles | RefusedSubtitles | null
> {
  return async (_, __, { files }) => {
    const picking = files.pick();
    // The picker is the system's own screen, and stays smooth while this runs.
    warmUpDecoding();
    const file = await picking.catch(() => 'failed' as const);
    if (file === 'failed') return { name: '', problem: 'unreadable' };
    if (!file) return null;

    const { name, sizeBytes } = file;
    try {
      if ((sizeBytes ?? 0) > MAX_SUBTITLE_BYTES) {
        return { name, problem: 'tooLarge' };
      }
      // One byte over the limit shows that a file of unknown size is too large.
      const bytes = await files.readExternal(file, MAX_SUBTITLE_BYTES + 1);
      const { problem, ...reading } = readSubtitles(bytes);
      return problem ? { name, problem } : { name, bytes, ...reading };
    } catch {
      return { name, problem: 'unreadable' };
    } finally {
      await files.discard(file);
    }
  };
}
