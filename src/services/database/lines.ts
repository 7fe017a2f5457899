import { and, eq, inArray, isNotNull, ne, or, sql } from 'drizzle-orm';

import type { Mastery } from '../../domain/lines/mastery';
import type { LineWork, Successors } from '../../domain/lines/successors';
import type { Trim } from '../../domain/lines/trim';
import type { Db } from './repository';
import { lines, notes, takes } from './schema';

export async function readLineWork(db: Db, filmId: string): Promise<LineWork> {
  const isTouched = or(ne(lines.mastery, 'new'), isNotNull(lines.trim));
  const rows = await db
    .select()
    .from(lines)
    .where(and(eq(lines.filmId, filmId), isTouched));

  const work: LineWork = { masteries: {}, trims: {} };
  for (const { id, mastery, trim } of rows) {
    work.masteries[id] = mastery;
    if (trim) work.trims[id] = trim;
  }
  return work;
}

export async function updateLines(
  db: Db,
  ids: string[],
  changes: { mastery: Mastery } | { trim: Trim },
): Promise<void> {
  await db.update(lines).set(changes).where(inArray(lines.id, ids));
}

/** Moves takes and notes to each line's successor, and sets the successors' mastery and trims. */
export async function moveLineWork(
  db: Db,
  successors: Successors,
  { masteries, trims }: LineWork,
): Promise<void> {
  const moves = JSON.stringify(Object.fromEntries(successors));

  await db.run(sql`
    update ${takes} set line_id = move.value ->> 'id'
    from json_each(${moves}) as move where line_id = move.key`);
  await db.run(sql`
    update ${notes} set line_id = move.value ->> 'id'
    from json_each(${moves}) as move where line_id = move.key`);
  await db.run(sql`
    update ${lines} set mastery = carried.value
    from json_each(${JSON.stringify(masteries)}) as carried where ${lines.id} = carried.key`);
  await db.run(sql`
    update ${lines} set trim = carried.value
    from json_each(${JSON.stringify(trims)}) as carried where ${lines.id} = carried.key`);
}
