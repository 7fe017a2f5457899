import { END_SLACK_MS } from '../../domain/films/film';
import { isPassOver, newLoop, type Loop } from '../../domain/lines/loop';
import { lengthOf, type Span } from '../../domain/span';
import type { Player, PlayerEvent } from '../player/Player';

/** Time to draw breath, on top of the time that the line takes to say. */
const EXTRA_GAP_MS = 1000;

export interface Practice {
  span: Span;
  speed: number;
  repeat: 'once' | 'loop' | 'loopWithPause';
}

export interface Run {
  handleEvent(event: PlayerEvent): void;
  /** Ends the run without touching the player, which the next run may want playing. */
  abandon(): void;
}

interface RunOptions {
  player: Player;
  filmEndMs: number;
  nowMs(): number;
  onPosition(positionMs: number): void;
  onFinish(): void;
}

/** Plays a span on a loaded player, pass after pass. */
export function startRun(
  { span, speed, repeat }: Practice,
  { player, filmEndMs, nowMs, onPosition, onFinish }: RunOptions,
): Run {
  let pass: Loop | null = null;
  let pauseTimer: ReturnType<typeof setTimeout> | undefined;
  let hasMoved = false;

  function startPass(): void {
    pass = newLoop(span, speed, nowMs());
    hasMoved = false;
    player.seekTo(span.startMs);
    player.play();
  }

  function onTick(positionMs: number): void {
    if (!pass) return;
    if (isPassOver(pass, positionMs, nowMs())) return endPass();
    if (positionMs > span.startMs && positionMs < span.endMs) {
      hasMoved = true;
      onPosition(positionMs);
    }
  }

  function endPass(): void {
    if (repeat === 'loop') return startPass();
    if (repeat === 'once') return onFinish();
    pass = null;
    player.pause();
    pauseTimer = setTimeout(startPass, lengthOf(span) / speed + EXTRA_GAP_MS);
  }

  // A pause reported before this pass has moved is the echo of an earlier one.
  function onPause(): void {
    const isAtFilmEnd = player.readPositionMs() > filmEndMs - END_SLACK_MS;
    if (pass && hasMoved && !isAtFilmEnd) onFinish();
  }

  player.setSpeed(speed);
  startPass();

  return {
    handleEvent(event) {
      if (event.type === 'timeUpdate') onTick(event.positionMs);
      if (event.type === 'ended' && pass) endPass();
      if (event.type === 'stateChange' && event.state === 'paused') onPause();
    },
    abandon: () => clearTimeout(pauseTimer),
  };
}
