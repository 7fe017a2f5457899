import {
  isPassOver,
  isSeeking,
  jumpDirection,
  type Pass,
} from '../../domain/lines/loop';
import { lengthOf, type Span } from '../../domain/span';
import type { Player, PlayerEvent } from './Player';

/** A gap lasts as long as the line, and this much more to draw breath. */
const EXTRA_GAP_MS = 1000;

export interface LoopOptions {
  /** Asked at each pass, so that new edges apply from the next one. */
  getSpan(): Span;
  speed: number;
  repeat: 'once' | 'loop' | 'loopWithGap';
  onRepeat?(): void;
  onPosition?(positionMs: number): void;
  /** The one pass of `once` has ended. */
  onFinish?(): void;
  /** The film paused in the middle of a pass. */
  onPause?(): void;
  /** Something other than the app moved the playhead out of the loop. */
  onJump?(direction: 1 | -1): void;
}

/** Repeats a span on a loaded player. The lap player and the practice player each have one. */
export interface LoopEngine {
  /** Seeks to the span's start. The caller plays and pauses. */
  start(options: LoopOptions): void;
  /** Leaves the player as it is. */
  stop(): void;
  handleEvent(event: PlayerEvent): void;
}

export function createLoopEngine(
  player: Player,
  nowMs: () => number,
): LoopEngine {
  /** Null during a gap, and while nothing loops. */
  let current: { loop: LoopOptions; pass: Pass; hasMoved: boolean } | null =
    null;
  let gapTimer: ReturnType<typeof setTimeout> | undefined;

  function startPass(loop: LoopOptions): void {
    const { startMs, endMs } = loop.getSpan();
    const pass = { startMs, endMs, speed: loop.speed, startedAtMs: nowMs() };
    current = { loop, pass, hasMoved: false };
    player.seekTo(startMs);
  }

  function endPass(loop: LoopOptions, pass: Pass): void {
    current = null;
    if (loop.repeat === 'loop') {
      startPass(loop);
      loop.onRepeat?.();
    } else if (loop.repeat === 'loopWithGap') {
      const gapMs = lengthOf(pass) / pass.speed + EXTRA_GAP_MS;
      player.pause();
      gapTimer = setTimeout(() => {
        startPass(loop);
        player.play();
      }, gapMs);
    } else {
      loop.onFinish?.();
    }
  }

  function handleTimeUpdate(positionMs: number): void {
    if (!current) return;
    const { loop, pass } = current;

    // A second reading of the position rules out a stale update.
    const direction =
      jumpDirection(pass, positionMs, nowMs()) &&
      jumpDirection(pass, player.readPositionMs(), nowMs());
    if (direction) loop.onJump?.(direction);
    if (current?.pass !== pass) return;

    if (isPassOver(pass, positionMs, nowMs())) {
      endPass(loop, pass);
    } else if (positionMs > pass.startMs && positionMs < pass.endMs) {
      current.hasMoved = true;
      loop.onPosition?.(positionMs);
    }
  }

  function handleFilmEnd(): void {
    if (!current) return;
    const { loop, pass, hasMoved } = current;

    // The film can end while the seek back to the loop's start is under way.
    if (!hasMoved && isSeeking(pass, nowMs())) startPass(loop);
    else endPass(loop, pass);
    if (current) player.play();
  }

  // A pause that is reported before this pass has moved belongs to an earlier one.
  function handlePause(): void {
    if (current?.hasMoved) current.loop.onPause?.();
  }

  function stop(): void {
    clearTimeout(gapTimer);
    current = null;
  }

  return {
    start(loop) {
      stop();
      player.setSpeed(loop.speed);
      startPass(loop);
    },
    stop,
    handleEvent(event) {
      if (event.type === 'timeUpdate') handleTimeUpdate(event.positionMs);
      if (event.type === 'ended') handleFilmEnd();
      if (event.type === 'stateChange' && event.state === 'paused')
        handlePause();
    },
  };
}
