import { and, eq } from 'drizzle-orm';

import type { Speech } from '../../domain/speech/speech';
import type { Db } from './repository';
import { sounds } from './schema';

export async function readSound(
  db: Db,
  filmId: string,
  key: string,
): Promise<Speech | undefined> {
  const [row] = await db
    .select({ speech: sounds.speech })
    .from(sounds)
    .where(and(eq(sounds.filmId, filmId), eq(sounds.key, key)));
  return row?.speech;
}

export async function insertSound(
  db: Db,
  sound: typeof sounds.$inferInsert,
): Promise<void> {
  await db.insert(sounds).values(sound).onConflictDoNothing();
}

export async function deleteSounds(db: Db, filmId: string): Promise<void> {
  await db.delete(sounds).where(eq(sounds.filmId, filmId));
}
