import { eq, inArray, sql } from 'drizzle-orm';

import type { Speech } from '../../domain/speech/speech';
import type { Take } from '../../domain/takes/take';
import type { Db } from './repository';
import { lines, takes } from './schema';

/** Oldest first. */
export async function listTakesOfLines(
  db: Db,
  lineIds: string[],
): Promise<Take[]> {
  return db
    .select()
    .from(takes)
    .where(inArray(takes.lineId, lineIds))
    .orderBy(sql`rowid`);
}

export async function listTakesOfFilm(
  db: Db,
  filmId: string,
): Promise<Pick<Take, 'lineId' | 'path'>[]> {
  return db
    .select({ lineId: takes.lineId, path: takes.path })
    .from(takes)
    .innerJoin(lines, eq(lines.id, takes.lineId))
    .where(eq(lines.filmId, filmId));
}

export async function insertTake(db: Db, take: Take): Promise<void> {
  await db.insert(takes).values(take);
}

export async function updateTakeSpeech(
  db: Db,
  id: string,
  speech: Speech,
): Promise<void> {
  await db.update(takes).set({ speech }).where(eq(takes.id, id));
}

export async function deleteTake(db: Db, id: string): Promise<void> {
  await db.delete(takes).where(eq(takes.id, id));
}
