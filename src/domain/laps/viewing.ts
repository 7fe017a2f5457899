import { clamp } from '../../utils/clamp';
import { END_SLACK_MS } from '../films/film';
import type { Interval } from './intervals';
import {
  classifyStep,
  newPlayhead,
  type Playhead,
  type PositionReport,
  slackUsedMs,
} from './playhead';
import {
  addCoverage,
  earnsLap,
  ENDING_MARK,
  type LapSession,
  recordJump,
  recordPlay,
  skipStartMs,
  withoutSkip,
} from './session';

/** The start is wide enough for a thumb on the scrub bar, and for a replay's first update. */
const START_SHARE = 0.01;
const MIN_START_MS = 1500;

/** A film's current session, with its playhead. */
export interface Viewing {
  session: LapSession;
  playhead: Playhead;
  durationMs: number;
  /** A counted session is frozen, so the film that plays after it is kept here. */
  coveredSinceCounted: Interval[];
}

/** A viewing after its playhead has moved, and what the Player must do about it. */
export interface Move {
  viewing: Viewing;
  outcome: 'moved' | 'undone' | 'nextLap';
}

export function newViewing(
  session: LapSession,
  durationMs: number,
  { lastPositionMs = 0, speed = 1 } = {},
): Viewing {
  const playhead = newPlayhead(lastPositionMs, speed, session.slackUsedMs);
  return { session, playhead, durationMs, coveredSinceCounted: [] };
}

export function afterTimeUpdate(before: Viewing, report: PositionReport): Move {
  // A player that rests at its end may report a little less than the film's length.
  const isResting = isAtEnd(before) && !before.playhead.isMoving;
  const positionMs =
    isResting && isInEnding(before, report.positionMs)
      ? before.durationMs
      : withinFilm(before, report.positionMs);

  const { kind, playhead } = classifyStep(before.playhead, {
    ...report,
    positionMs,
  });
  const viewing = { ...before, playhead };
  if (kind === 'jumped') return afterJump(viewing, positionMs);
  return {
    viewing: kind === 'played' ? afterPlaying(viewing, positionMs) : viewing,
    outcome: 'moved',
  };
}

/** Decides what a jump of the playhead means, whether the app or the lock screen made it. */
export function afterJump(before: Viewing, positionMs: number): Move {
  const { session, durationMs } = before;
  const fromMs = before.playhead.positionMs;
  const toMs = withinFilm(before, positionMs);

  const isBackAtStart =
    toMs < fromMs && toMs <= Math.max(durationMs * START_SHARE, MIN_START_MS);
  const isComplete =
    session.status === 'counted' || earnsLap(session, durationMs);
  if (isBackAtStart && isComplete)
    return { viewing: before, outcome: 'nextLap' };

  // The lock screen has no Undo, and its Play rewinds a film that has ended.
  if (isBackAtStart && isAtEnd(before) && session.status === 'void') {
    return { viewing: afterUndo(before), outcome: 'undone' };
  }

  const jumped = recordJump(session, [fromMs, toMs], durationMs);
  return {
    viewing: { ...moveTo(before, toMs), session: jumped },
    outcome: 'moved',
  };
}

/** Restores the session and the playhead from before the jump that voided it. */
export function afterUndo(viewing: Viewing): Viewing {
  const startMs = skipStartMs(viewing.session);
  if (startMs === undefined) return viewing;
  return { ...moveTo(viewing, startMs), session: withoutSkip(viewing.session) };
}

/** The player's end event adds no coverage, and is stale unless the playhead agrees. */
export function afterEnd(viewing: Viewing): Viewing {
  return isInEnding(viewing, viewing.playhead.positionMs)
    ? moveTo(viewing, viewing.durationMs)
    : viewing;
}

export function isAtEnd(viewing: Viewing): boolean {
  return viewing.playhead.positionMs >= viewing.durationMs;
}

export function sessionToSave({ session, playhead }: Viewing): LapSession {
  return { ...session, slackUsedMs: slackUsedMs(playhead) };
}

function afterPlaying(before: Viewing, toMs: number): Viewing {
  const { session, playhead, durationMs } = before;
  const played: Interval = [playhead.positionMs, toMs];
  const viewing = moveTo(before, toMs);
  if (session.status !== 'counted') {
    return {
      ...viewing,
      session: recordPlay(session, played, playhead.speed, durationMs),
    };
  }
  const covered = addCoverage(
    before.coveredSinceCounted,
    played,
    playhead.speed,
  );
  return { ...viewing, coveredSinceCounted: covered };
}

function moveTo(viewing: Viewing, positionMs: number): Viewing {
  return { ...viewing, playhead: { ...viewing.playhead, positionMs } };
}

function withinFilm(viewing: Viewing, positionMs: number): number {
  return clamp(Math.round(positionMs), 0, viewing.durationMs);
}

function isInEnding(viewing: Viewing, positionMs: number): boolean {
  return positionMs >= viewing.durationMs * ENDING_MARK - END_SLACK_MS;
}
