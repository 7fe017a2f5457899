/** How far the film may outrun the clock, in total, before that counts as a jump. */
const SLACK_MS = 1000;
/** How long updates from before one of the app's own seeks may keep arriving. */
const STALE_UPDATES_MS = 2000;
/** A pause that is reported later than this could be hiding a jump. */
const MAX_PAUSE_DELAY_MS = 5000;
const CLOCK_TOLERANCE = 0.01;

/** Where the player says that the film is, and when the app heard so. */
export interface PositionReport {
  positionMs: number;
  nowMs: number;
}

/**
 * Players report positions and never seeks. A step of the playhead counts as
 * played only if there was enough playing time for it.
 */
export interface Playhead {
  positionMs: number;
  speed: number;
  isMoving: boolean;
  /** Playing time × speed that no step has used yet. Below 0, slack is in use. */
  creditMs: number;
  creditedAtMs: number;
  /** Infinity until the first update after a seek, since a busy thread delays stale ones too. */
  staleUntilMs: number;
}

export function newPlayhead(
  positionMs: number,
  speed: number,
  slackUsedMs: number,
): Playhead {
  return {
    positionMs,
    speed,
    isMoving: false,
    creditMs: -slackUsedMs,
    creditedAtMs: 0,
    staleUntilMs: Infinity,
  };
}

export function slackUsedMs(playhead: Playhead): number {
  return Math.max(0, -playhead.creditMs);
}

/** Says how the film got to a reported position. The returned playhead has not moved yet. */
export function classifyStep(
  before: Playhead,
  { positionMs, nowMs }: PositionReport,
): { kind: 'played' | 'jumped' | 'ignored'; playhead: Playhead } {
  const stepMs = positionMs - before.positionMs;
  const staleUntilMs = Math.min(before.staleUntilMs, nowMs + STALE_UPDATES_MS);
  if (stepMs === 0 && !before.isMoving) {
    return { kind: 'ignored', playhead: { ...before, staleUntilMs } };
  }

  const earnedMs = before.isMoving ? filmTimeSince(before, nowMs) : 0;
  const creditMs = before.creditMs + earnedMs;
  const playhead = { ...before, creditMs, creditedAtMs: nowMs, staleUntilMs };

  // Credit from before the last update pays for a bunch of late ones, but never for a long step.
  if (stepMs > 0 && stepMs <= Math.min(creditMs, earnedMs) + SLACK_MS) {
    return {
      kind: 'played',
      playhead: { ...playhead, creditMs: creditMs - stepMs },
    };
  }
  // It may be from before the app's own seek. If it is a real jump, later updates report it again.
  if (stepMs === 0 || nowMs < staleUntilMs)
    return { kind: 'ignored', playhead };
  return { kind: 'jumped', playhead: dropCredit(playhead) };
}

/**
 * Play and pause events can arrive late, so the clock cannot say how long the
 * film played around one. The credit is capped at the distance since the last update.
 */
export function setMoving(
  playhead: Playhead,
  isMoving: boolean,
  { positionMs, nowMs }: PositionReport,
): Playhead {
  const unreportedMs = Math.max(0, positionMs - playhead.positionMs);
  const creditMs = Math.min(
    playhead.creditMs + filmTimeSince(playhead, nowMs),
    unreportedMs - slackUsedMs(playhead),
  );
  return { ...playhead, isMoving, creditMs, creditedAtMs: nowMs };
}

/** Whether the film has moved as far as the clock has, since the last update. */
export function hasPlayedThroughout(
  playhead: Playhead,
  { positionMs, nowMs }: PositionReport,
): boolean {
  const expectedMs = filmTimeSince(playhead, nowMs);
  const movedMs = positionMs - playhead.positionMs;
  return (
    playhead.isMoving &&
    movedMs > Math.max(0, expectedMs - MAX_PAUSE_DELAY_MS) &&
    movedMs <= expectedMs * (1 + CLOCK_TOLERANCE)
  );
}

/** For the moment at which the app sends a seek of its own to the player. */
export function expectSeek(playhead: Playhead, nowMs: number): Playhead {
  return {
    ...dropCredit(playhead),
    creditedAtMs: nowMs,
    staleUntilMs: Infinity,
  };
}

function filmTimeSince(playhead: Playhead, nowMs: number): number {
  return (nowMs - playhead.creditedAtMs) * playhead.speed;
}

function dropCredit(playhead: Playhead): Playhead {
  return { ...playhead, creditMs: Math.min(playhead.creditMs, 0) };
}
