import { createYielder } from '../../utils/createYielder';
import type { FileStore } from './FileStore';
import { FILM_PARTS, filmFolder, FILMS_FOLDER, partFolder } from './paths';

/** Removes what an import or a delete left behind when it was cut off. */
export async function deleteOrphanedFiles(
  files: FileStore,
  pathsInUse: string[],
): Promise<void> {
  const inUse = new Set(pathsInUse);
  const filmsInUse = new Set(pathsInUse.map(path => path.split('/')[1]));
  const yieldIfBusy = createYielder();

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
