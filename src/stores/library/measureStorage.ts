import { partFolder } from '../../services/files/paths';
import { createYielder } from '../../utils/createYielder';
import type { AsyncThunk } from '../store';

export interface StorageUse {
  filmBytes: number;
  takeBytes: number;
}

export function measureStorage(): AsyncThunk<StorageUse> {
  return async (_, getState, { files }) => {
    const used = { filmBytes: 0, takeBytes: 0 };
    const yieldIfBusy = createYielder();

    for (const filmId of Object.keys(getState().library)) {
      used.filmBytes += await files.sizeOf(partFolder(filmId, 'video'));
      used.filmBytes += await files.sizeOf(partFolder(filmId, 'subtitles'));
      used.takeBytes += await files.sizeOf(partFolder(filmId, 'takes'));
      await yieldIfBusy();
    }
    return used;
  };
}
