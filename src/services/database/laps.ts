import { and, count, eq, inArray, ne, sql } from 'drizzle-orm';

import type { LapSession } from '../../domain/laps/session';
import { type Stage, STAGES } from '../../domain/laps/stages';
import { sessionToSave, type Viewing } from '../../domain/laps/viewing';
import { updateFilm } from './films';
import type { Db } from './repository';
import { laps, lapSessions } from './schema';

/** One row a film, with the stage of each of its laps in order. */
export async function listLaps(
  db: Db,
): Promise<{ filmId: string; stages: Stage[] }[]> {
  const stages = sql`json_group_array(stage order by number)`.mapWith(
    (json: string) => JSON.parse(json) as Stage[],
  );
  return db
    .select({ filmId: laps.filmId, stages })
    .from(laps)
    .groupBy(laps.filmId);
}

/** Leaves out any session whose row is damaged. */
export async function listLatestSessions(db: Db): Promise<LapSession[]> {
  // The order of insertion, since the phone's clock can be set back.
  const latest = db
    .select({ rowid: sql`max(rowid)` })
    .from(lapSessions)
    .groupBy(lapSessions.filmId);
  const isJson = sql`json_valid(covered_intervals) and json_valid(forward_jumps) and json_valid(voiding_jumps)`;
  const sessions = await db
    .select()
    .from(lapSessions)
    .where(and(inArray(sql`rowid`, latest), isJson));
  return sessions.filter(isWellFormed);
}

function isWellFormed(session: LapSession): boolean {
  const { stage, status, coveredIntervals, forwardJumps, voidingJumps } =
    session;
  const isInterval = (pair: unknown): boolean =>
    Array.isArray(pair) && pair[0] <= pair[1];
  return (
    STAGES.includes(stage) &&
    ['active', 'counted', 'void'].includes(status) &&
    [coveredIntervals, forwardJumps, voidingJumps].every(
      list => Array.isArray(list) && list.every(isInterval),
    )
  );
}

/** Voids the film's open session, if it has one, and starts this one from the beginning. */
export async function insertSession(
  db: Db,
  session: LapSession,
): Promise<void> {
  const { filmId, status } = lapSessions;
  await db
    .update(lapSessions)
    .set({ status: 'void' })
    .where(and(eq(filmId, session.filmId), eq(status, 'active')));
  await db.insert(lapSessions).values(session);
  await updateFilm(db, session.filmId, { lastPositionMs: 0 });
}

export async function updateViewing(db: Db, viewing: Viewing): Promise<void> {
  const { positionMs: lastPositionMs, speed } = viewing.playhead;
  await updateSession(db, sessionToSave(viewing));
  await updateFilm(db, viewing.session.filmId, { lastPositionMs, speed });
}

/** A counted session is frozen, so a late save cannot reopen it. */
async function updateSession(
  db: Db,
  { id, ...session }: LapSession,
): Promise<void> {
  await db
    .update(lapSessions)
    .set(session)
    .where(and(eq(lapSessions.id, id), ne(lapSessions.status, 'counted')));
}

/** Adds the session's lap unless it is there, freezes the session, and gives the lap's number. */
export async function insertLap(
  db: Db,
  session: LapSession,
  completedAt: string,
): Promise<number> {
  const { id: sessionId, filmId, stage } = session;
  const [earlier] = await db
    .select({ count: count() })
    .from(laps)
    .where(and(eq(laps.filmId, filmId), ne(laps.sessionId, sessionId)));
  const number = (earlier?.count ?? 0) + 1;

  await db
    .insert(laps)
    .values({ filmId, number, stage, sessionId, completedAt })
    .onConflictDoNothing({ target: laps.sessionId });
  await updateSession(db, { ...session, status: 'counted' });
  return number;
}
