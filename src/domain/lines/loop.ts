import type { Span } from '../span';

/** At 2x this is 40 ms of film, so a tick always falls in the return window. */
export const LOOP_UPDATE_MS = 20;
const RETURN_WINDOW_MS = 50;
/** Covers the film's clock running a little ahead of ours. */
const CLOCK_SLACK_MS = 30;
/** How long a seek may take to land. After that, a tick is believed wherever it is. */
const SEEK_TIMEOUT_MS = 500;
const JUMP_THRESHOLD_MS = 1000;

export interface Loop extends Span {
  speed: number;
  pass: number;
  passStartedAtMs: number;
}

export function newLoop(span: Span, speed: number, nowMs: number): Loop {
  const { startMs, endMs } = span;
  return { startMs, endMs, speed, pass: 1, passStartedAtMs: nowMs };
}

export function nextPass<T extends Loop>(loop: T, nowMs: number): T {
  return { ...loop, pass: loop.pass + 1, passStartedAtMs: nowMs };
}

/** A tick that this pass has had no time to reach is left over from the last one. */
export function isPassOver(
  loop: Loop,
  positionMs: number,
  nowMs: number,
): boolean {
  return (
    positionMs >= loop.endMs - RETURN_WINDOW_MS &&
    reachableMs(loop, nowMs) >=
      Math.min(positionMs, loop.endMs + SEEK_TIMEOUT_MS)
  );
}

/** Which way the film has been thrown far from the loop, once the pass's own seek has landed. */
export function jumpOutOf(
  loop: Loop,
  positionMs: number,
  nowMs: number,
): 1 | -1 | null {
  if (nowMs - loop.passStartedAtMs < SEEK_TIMEOUT_MS) return null;
  if (positionMs < loop.startMs - JUMP_THRESHOLD_MS) return -1;
  const furthestMs = Math.max(loop.endMs, reachableMs(loop, nowMs));
  return positionMs > furthestMs + JUMP_THRESHOLD_MS ? 1 : null;
}

function reachableMs(loop: Loop, nowMs: number): number {
  const playedMs = (nowMs - loop.passStartedAtMs) * loop.speed;
  return loop.startMs + playedMs + CLOCK_SLACK_MS;
}
