import type { Span } from '../span';

/** At 2x this is 40 ms of film, so a tick always falls in the return window. */
export const LOOP_TICK_MS = 20;
const RETURN_WINDOW_MS = 50;
/** Covers the film's clock running a little ahead of ours. */
const CLOCK_SLACK_MS = 30;
/** This long after a pass should have ended, any tick past its end is believed. */
const PATIENCE_MS = 500;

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
  const playedMs = (nowMs - loop.passStartedAtMs) * loop.speed;
  const reachableMs = loop.startMs + playedMs + CLOCK_SLACK_MS;
  return (
    positionMs >= loop.endMs - RETURN_WINDOW_MS &&
    reachableMs >= Math.min(positionMs, loop.endMs + PATIENCE_MS)
  );
}
