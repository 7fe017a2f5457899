import {
  newSession,
  recordJump,
  recordPlay,
  type LapSession,
} from '../session';

export const minutes = (count: number) => count * 60_000;

/** The film lasts 100 minutes, so a minute is one per cent. */
export const FILM_MS = minutes(100);

export const FRESH = newSession({
  id: 'session',
  filmId: 'film',
  stage: 1,
  startedAt: '2027-01-01T00:00:00.000Z',
});

export function watch(
  session: LapSession,
  fromMin: number,
  toMin: number,
  speed = 1,
) {
  return recordPlay(
    session,
    [minutes(fromMin), minutes(toMin)],
    speed,
    FILM_MS,
  );
}

export function jump(session: LapSession, fromMin: number, toMin: number) {
  return recordJump(session, [minutes(fromMin), minutes(toMin)], FILM_MS);
}
