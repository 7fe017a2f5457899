import type { FileStore } from '../services/files/FileStore';
import {
  FILM_PARTS,
  filmFolder,
  FILMS_FOLDER,
  partFolder,
  PICKED_FOLDER,
} from '../services/files/paths';
import { createYielder } from '../utils/createYielder';
import { logError } from '../utils/logError';
import { videoChecked } from './library/slice';
import type { AsyncThunk } from './store';

export interface StorageUse {
  filmBytes: number;
  takeBytes: number;
}

/** For files that no row refers to. If this fails, the next launch deletes them. */
export function deleteFiles(paths: string[]): AsyncThunk {
  return async (_, __, { files }) => {
    for (const path of paths) {
      await files
        .remove(path)
        .catch(error => logError('Deleting a file', error));
    }
  };
}

/** Removes what an import or a delete left behind when it was cut off. */
export async function deleteOrphanedFiles(
  files: FileStore,
  pathsInUse: string[],
): Promise<void> {
  const inUse = new Set(pathsInUse);
  const filmsInUse = new Set(pathsInUse.map(path => path.split('/')[1]));
  const yieldIfBusy = createYielder();

  await files.remove(PICKED_FOLDER);
  for (const filmId of await files.list(FILMS_FOLDER)) {
    if (!filmsInUse.has(filmId)) await files.remove(filmFolder(filmId));

    for (const folder of FILM_PARTS.map(part => partFolder(filmId, part))) {
      const paths = (await files.list(folder)).map(name => `${folder}/${name}`);
      const orphans = paths.filter(path => !inUse.has(path));
      await Promise.all(orphans.map(path => files.remove(path)));
      await yieldIfBusy();
    }
  }
}

export function checkVideos(): AsyncThunk {
  return async (dispatch, getState, { files }) => {
    for (const { film } of Object.values(getState().library)) {
      const isMissing = !(await files.exists(film.videoPath));
      if (isMissing) dispatch(videoChecked({ filmId: film.id, isMissing }));
    }
  };
}

export function measureStorage(): AsyncThunk<StorageUse> {
  return async (_, getState, { files }) => {
    const used = { filmBytes: 0, takeBytes: 0 };
    const yieldIfBusy = createYielder();
    for (const filmId of Object.keys(getState().library)) {
      for (const part of FILM_PARTS) {
        const bytes = await files.sizeOf(partFolder(filmId, part));
        used[part === 'takes' ? 'takeBytes' : 'filmBytes'] += bytes;
      }
      await yieldIfBusy();
    }
    return used;
  };
}
