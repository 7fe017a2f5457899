import { eq } from 'drizzle-orm';

import type { Film } from '../../domain/films/film';
import type { Db } from './repository';
import { films, subtitleFiles, takes } from './schema';

/** A film, with the position and speed of its viewing. */
type FilmRow = typeof films.$inferSelect;

export async function listFilms(db: Db): Promise<FilmRow[]> {
  return db.select().from(films);
}

export async function insertFilm(db: Db, film: Film): Promise<void> {
  await db.insert(films).values({ ...film, lastPositionMs: 0, speed: 1 });
}

export async function updateFilm(
  db: Db,
  id: string,
  changes: Partial<FilmRow>,
): Promise<void> {
  await db.update(films).set(changes).where(eq(films.id, id));
}

/** Every other row belongs to a film, and goes with it. */
export async function deleteFilm(db: Db, id: string): Promise<void> {
  await db.delete(films).where(eq(films.id, id));
}

/** The path of every file that a row refers to. */
export async function listFilePaths(db: Db): Promise<string[]> {
  const rows = await db
    .select({ path: films.stillPath })
    .from(films)
    .unionAll(db.select({ path: films.videoPath }).from(films))
    .unionAll(db.select({ path: subtitleFiles.path }).from(subtitleFiles))
    .unionAll(db.select({ path: takes.path }).from(takes));
  return rows.flatMap(row => row.path ?? []);
}
