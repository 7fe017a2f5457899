import { and, eq } from 'drizzle-orm';

import type { LineAnalysis } from '../../domain/speech/analyseLine';
import type { Db } from './repository';
import { sounds } from './schema';

export async function readAnalysis(
  db: Db,
  filmId: string,
  key: string,
): Promise<LineAnalysis | undefined> {
  const [row] = await db
    .select({ analysis: sounds.analysis })
    .from(sounds)
    .where(and(eq(sounds.filmId, filmId), eq(sounds.key, key)));
  return row?.analysis;
}

export async function insertAnalysis(
  db: Db,
  sound: typeof sounds.$inferInsert,
): Promise<void> {
  await db.insert(sounds).values(sound).onConflictDoNothing();
}

export async function deleteAnalyses(db: Db, filmId: string): Promise<void> {
  await db.delete(sounds).where(eq(sounds.filmId, filmId));
}
