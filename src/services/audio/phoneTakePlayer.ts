import { type AudioPlayer, createAudioPlayer } from 'expo-audio';

import type { Span } from '../../domain/span';
import type { TakePlayer } from './Audio';
import { setAudioMode } from './audioMode';

/** iOS has no event for the start of playback: it shows in the next status. */
const STATUS_INTERVAL_MS = 50;
const START_TIMEOUT_MS = 5000;

interface PlayOptions {
  span: Span;
  onStart(): void;
  stopped: AbortSignal;
}

export function createPhoneTakePlayer(): TakePlayer {
  let playback: AbortController | undefined;

  return {
    play(uri, span, onStart) {
      playback?.abort();
      playback = new AbortController();
      return playTake(uri, { span, onStart, stopped: playback.signal });
    },
    stop: () => playback?.abort(),
  };
}

/** Each play has a native player of its own, so the system has none to resume unasked. */
async function playTake(uri: string, options: PlayOptions): Promise<void> {
  await setAudioMode('playback');
  if (options.stopped.aborted) return;

  const player = createAudioPlayer(uri, {
    updateInterval: STATUS_INTERVAL_MS,
    // Otherwise iOS ends the audio session after the take, which stops the film.
    keepAudioSessionActive: true,
  });
  try {
    await playUntilOver(player, options);
  } finally {
    // Android gives audio focus back only on pause, and forgets a player only on remove.
    player.pause();
    player.remove();
    player.release();
  }
}

function playUntilOver(
  player: AudioPlayer,
  { span, onStart, stopped }: PlayOptions,
): Promise<void> {
  let isOver = false;
  let hasStarted = false;
  let startTimer: ReturnType<typeof setTimeout>;

  return new Promise<void>((resolve, reject) => {
    stopped.addEventListener('abort', () => resolve());
    startTimer = setTimeout(() => {
      if (!hasStarted) reject(new Error('The take did not start.'));
    }, START_TIMEOUT_MS);

    player.addListener('playbackStatusUpdate', status => {
      // iOS also says "not playing" while it waits for data.
      const isInterrupted = hasStarted && !status.playing && player.paused;
      const isFinished =
        status.didJustFinish || status.currentTime * 1000 >= span.endMs;
      if (status.error) {
        reject(new Error(status.error));
      } else if (isFinished || isInterrupted) {
        resolve();
      } else if (status.playing && !hasStarted) {
        hasStarted = true;
        onStart();
      }
    });
    // Without the two tolerances of 0, iOS may land anywhere near.
    player
      .seekTo(span.startMs / 1000, 0, 0)
      .then(() => {
        if (!isOver) player.play();
      })
      .catch(reject);
  }).finally(() => {
    isOver = true;
    clearTimeout(startTimer);
    player.removeAllListeners('playbackStatusUpdate');
  });
}
