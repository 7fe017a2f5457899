import { clamp } from '../../utils/clamp';
import { END_SLACK_MS, type Film } from '../films/film';
import type { Interval } from './intervals';
import {
  applySeek,
  applyTimeUpdate,
  newPlayhead,
  slackUsedMs,
  type Playhead,
} from './playhead';
import { isAtStart } from './progress';
import {
  earnsLap,
  ENDING_MARK,
  recordJump,
  recordPlay,
  type LapSession,
} from './session';

/** A session in the Player: the record so far, and where the film is. */
export interface Viewing {
  session: LapSession;
  playhead: Playhead;
  speed: number;
  durationMs: number;
}

export function resumeViewing(
  film: Pick<Film, 'lastPositionMs' | 'speed' | 'durationMs'>,
  session: LapSession,
): Viewing {
  return {
    session,
    playhead: newPlayhead(film.lastPositionMs, session.slackUsedMs),
    speed: film.speed,
    durationMs: film.durationMs,
  };
}

export function afterTick(
  viewing: Viewing,
  positionMs: number,
  nowMs: number,
): Viewing {
  // A player that rests at its end may report a little less than the film's length.
  const isResting = isAtEnd(viewing) && viewing.playhead.playbackRate === 0;
  if (isResting && isInEnding(viewing, positionMs)) return viewing;

  const { session, speed, durationMs } = viewing;
  const step = stepTo(viewing, positionMs);
  const { kind, playhead } = applyTimeUpdate(viewing.playhead, step[1], nowMs);
  if (kind === 'none') return { ...viewing, playhead };

  return {
    ...viewing,
    playhead,
    session:
      kind === 'played'
        ? recordPlay(session, step, speed, durationMs)
        : recordJump(session, step, durationMs),
  };
}

/** For a seek that the app itself makes. */
export function afterSeek(
  viewing: Viewing,
  positionMs: number,
  nowMs: number,
): Viewing {
  const jump = stepTo(viewing, positionMs);
  return {
    ...viewing,
    playhead: applySeek(viewing.playhead, jump[1], nowMs),
    session: recordJump(viewing.session, jump, viewing.durationMs),
  };
}

/** Takes back the jump that voided the session. */
export function afterUndo(viewing: Viewing): Viewing {
  const { session, playhead } = viewing;
  if (!session.voidingJump) return viewing;

  return {
    ...viewing,
    session: { ...session, status: 'active', voidingJump: null },
    playhead: { ...playhead, positionMs: session.voidingJump[0] },
  };
}

/** The player's end event earns nothing, and is stale unless the playhead agrees. */
export function afterEnd(viewing: Viewing): Viewing {
  const { playhead, durationMs } = viewing;
  return isInEnding(viewing, playhead.positionMs)
    ? { ...viewing, playhead: { ...playhead, positionMs: durationMs } }
    : viewing;
}

export function isAtEnd(viewing: Viewing): boolean {
  return viewing.playhead.positionMs >= viewing.durationMs;
}

/** Going back to the start of a session that has nothing left to earn opens the next lap. */
export function opensNextLap(before: Viewing, after: Viewing): boolean {
  const { session, playhead, durationMs } = after;
  return (
    (session.status !== 'active' || earnsLap(session, durationMs)) &&
    playhead.positionMs < before.playhead.positionMs &&
    isAtStart(playhead.positionMs, durationMs)
  );
}

/** Whether the playhead is back on the near side of the jump that voided the session. */
export function isBackFromSkip({ session, playhead }: Viewing): boolean {
  if (!session.voidingJump) return false;
  const [fromMs, toMs] = session.voidingJump;
  return playhead.positionMs < (fromMs + toMs) / 2;
}

export function sessionToSave({ session, playhead }: Viewing): LapSession {
  return { ...session, slackUsedMs: slackUsedMs(playhead) };
}

function stepTo(viewing: Viewing, positionMs: number): Interval {
  return [
    viewing.playhead.positionMs,
    clamp(Math.round(positionMs), 0, viewing.durationMs),
  ];
}

function isInEnding(viewing: Viewing, positionMs: number): boolean {
  return positionMs >= viewing.durationMs * ENDING_MARK - END_SLACK_MS;
}
