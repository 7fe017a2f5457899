/** How far the film may outrun the clock, in all, before that shows a seek. */
const SLACK_MS = 1000;
/** How long ticks from before one of the app's own seeks may keep arriving. */
const SETTLE_MS = 2000;

/**
 * Tells playing from seeking. Players report only positions, so a step counts
 * as played when the time spent playing can pay for it.
 */
export interface Playhead {
  positionMs: number;
  /** Film time per clock time: the speed while the lap plays, and otherwise 0. */
  playbackRate: number;
  /** Film that playing time has paid for and no tick has claimed. Below 0, slack is in use. */
  creditMs: number;
  creditedAtMs: number;
  /** Infinity until the first tick after a seek, since a busy thread delays stale ticks too. */
  settledAtMs: number;
}

interface PlayheadMove {
  kind: 'played' | 'jumped' | 'none';
  playhead: Playhead;
}

export function newPlayhead(positionMs: number, slackUsedMs: number): Playhead {
  return {
    positionMs,
    playbackRate: 0,
    creditMs: -slackUsedMs,
    creditedAtMs: 0,
    settledAtMs: Infinity,
  };
}

export function slackUsedMs(playhead: Playhead): number {
  return Math.max(0, -playhead.creditMs);
}

export function setPlaybackRate(
  playhead: Playhead,
  playbackRate: number,
  nowMs: number,
): Playhead {
  return { ...addCredit(playhead, nowMs), playbackRate };
}

/** Follows a seek that the app itself made. */
export function applySeek(
  playhead: Playhead,
  positionMs: number,
  nowMs: number,
): Playhead {
  return {
    ...dropCredit(playhead),
    positionMs,
    creditedAtMs: nowMs,
    settledAtMs: Infinity,
  };
}

export function applyTimeUpdate(
  before: Playhead,
  positionMs: number,
  nowMs: number,
): PlayheadMove {
  const playhead = {
    ...addCredit(before, nowMs),
    settledAtMs: Math.min(before.settledAtMs, nowMs + SETTLE_MS),
  };
  const stepMs = positionMs - playhead.positionMs;
  const creditMs = playhead.creditMs - stepMs;

  if (stepMs === 0) {
    return { kind: 'none', playhead: dropCredit(playhead) };
  }
  if (stepMs > 0 && creditMs >= -SLACK_MS) {
    return { kind: 'played', playhead: { ...playhead, positionMs, creditMs } };
  }
  // Likely stale. If it is a real jump, it is still there once the seek has settled.
  if (nowMs < playhead.settledAtMs) {
    return { kind: 'none', playhead };
  }
  return { kind: 'jumped', playhead: { ...dropCredit(playhead), positionMs } };
}

function addCredit(playhead: Playhead, nowMs: number): Playhead {
  const earnedMs = (nowMs - playhead.creditedAtMs) * playhead.playbackRate;
  return {
    ...playhead,
    creditMs: playhead.creditMs + earnedMs,
    creditedAtMs: nowMs,
  };
}

// Time in which the film stood still or jumped must not pay for a later jump.
function dropCredit(playhead: Playhead): Playhead {
  return { ...playhead, creditMs: Math.min(playhead.creditMs, 0) };
}
