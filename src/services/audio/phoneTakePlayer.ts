import { type AudioPlayer, createAudioPlayer } from 'expo-audio';

import type { TakePlayer } from './Audio';
import { setAudioMode } from './audioMode';

/** iOS has no event for the start of playback: it shows in the next status. */
const STATUS_INTERVAL_MS = 50;
const START_TIMEOUT_MS = 5000;

export function createPhoneTakePlayer(): TakePlayer {
  let playback: AbortController | undefined;

  return {
    play(uri, onStart) {
      playback?.abort();
      playback = new AbortController();
      return playTake(uri, onStart, playback.signal);
    },
    stop: () => playback?.abort(),
  };
}

/** Each play has a native player of its own, so the system has none to resume unasked. */
async function playTake(
  uri: string,
  onStart: () => void,
  stopped: AbortSignal,
): Promise<void> {
  await setAudioMode('playback');
  if (stopped.aborted) return;

  const player = createAudioPlayer(uri, {
    updateInterval: STATUS_INTERVAL_MS,
    // Otherwise iOS ends the audio session after the take, which stops the film.
    keepAudioSessionActive: true,
  });
  try {
    await playUntilOver(player, onStart, stopped);
  } finally {
    // Android gives audio focus back only on pause, and forgets a player only on remove.
    player.pause();
    player.remove();
    player.release();
  }
}

function playUntilOver(
  player: AudioPlayer,
  onStart: () => void,
  stopped: AbortSignal,
): Promise<void> {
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
      if (status.error) {
        reject(new Error(status.error));
      } else if (status.didJustFinish || isInterrupted) {
        resolve();
      } else if (status.playing && !hasStarted) {
        hasStarted = true;
        onStart();
      }
    });
    player.play();
  }).finally(() => {
    clearTimeout(startTimer);
    player.removeAllListeners('playbackStatusUpdate');
  });
}
