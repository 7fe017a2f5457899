import type { Span } from '../span';

/** At 2x this is 40 ms of film, so an update always falls in the return window. */
export const LOOP_UPDATE_MS = 20;
const RETURN_WINDOW_MS = 50;
/** Covers the film's clock running a little ahead of ours. */
const CLOCK_SLACK_MS = 30;
/** How long a seek may take to land. After that, any position is believed. */
const SEEK_TIMEOUT_MS = 500;
const JUMP_THRESHOLD_MS = 1000;

/** One play-through of a loop. */
export interface Pass extends Span {
  speed: number;
  startedAtMs: number;
}

/** A position that this pass has had no time to reach is left over from the last one. */
export function isPassOver(
  pass: Pass,
  positionMs: number,
  nowMs: number,
): boolean {
  return (
    positionMs >= pass.endMs - RETURN_WINDOW_MS &&
    reachableMs(pass, nowMs) >=
      Math.min(positionMs, pass.endMs + SEEK_TIMEOUT_MS)
  );
}

export function isSeeking(pass: Pass, nowMs: number): boolean {
  return nowMs - pass.startedAtMs < SEEK_TIMEOUT_MS;
}

/** Which way the playhead has jumped out of the loop, if it has. */
export function jumpDirection(
  pass: Pass,
  positionMs: number,
  nowMs: number,
): 1 | -1 | null {
  if (isSeeking(pass, nowMs)) return null;
  if (positionMs < pass.startMs - JUMP_THRESHOLD_MS) return -1;
  const furthestMs = Math.max(pass.endMs, reachableMs(pass, nowMs));
  return positionMs > furthestMs + JUMP_THRESHOLD_MS ? 1 : null;
}

function reachableMs(pass: Pass, nowMs: number): number {
  const playedMs = (nowMs - pass.startedAtMs) * pass.speed;
  return pass.startMs + playedMs + CLOCK_SLACK_MS;
}
