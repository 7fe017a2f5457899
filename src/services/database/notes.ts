import { eq } from 'drizzle-orm';

import type { Note } from '../../domain/note';
import type { Db } from './repository';
import { notes } from './schema';

export async function listNotes(db: Db, filmId: string): Promise<Note[]> {
  return db.select().from(notes).where(eq(notes.filmId, filmId));
}

export async function upsertNote(db: Db, note: Note): Promise<void> {
  const { text, updatedAt } = note;
  await db
    .insert(notes)
    .values(note)
    .onConflictDoUpdate({ target: notes.id, set: { text, updatedAt } });
}

export async function deleteNote(db: Db, id: string): Promise<void> {
  await db.delete(notes).where(eq(notes.id, id));
}
