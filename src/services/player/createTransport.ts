import type { VideoPlayer } from 'expo-video';

import { delay, withTimeout } from '../../utils/async';
import type { Player } from './Player';

/** iOS resets the audio session just after a pause, which would cut off a take. */
const SESSION_RESET_MS = 150;
const PAUSE_TIMEOUT_MS = 1000;

type Transport = Pick<Player, 'play' | 'pause' | 'releaseAudio' | 'setSpeed'>;

/** Starts and stops the film, at the chosen speed. */
export function createTransport(native: VideoPlayer): Transport {
  // On iOS, writing playbackRate starts playback, so the speed waits here
  // until the film plays.
  let speed = 1;
  let writtenSpeed = 1;
  let isPlaying = false;

  // Play on the lock screen does not pass through play().
  native.addListener('playingChange', event => {
    isPlaying = event.isPlaying;
    applyPendingSpeed();
  });

  function writeSpeed(): void {
    writtenSpeed = speed;
    native.playbackRate = speed;
  }

  function applyPendingSpeed(): void {
    // isPlaying knows first of the app's own pause, and native.playing of a call's.
    if (isPlaying && speed !== writtenSpeed && native.playing) writeSpeed();
  }

  function pause(): void {
    isPlaying = false;
    native.pause();
  }

  return {
    play() {
      writeSpeed();
      native.play();
    },
    pause,
    async releaseAudio() {
      const paused = native.playing ? waitForPause(native) : null;
      pause();
      await paused;
      await delay(SESSION_RESET_MS);
    },
    setSpeed(newSpeed) {
      speed = newSpeed;
      applyPendingSpeed();
    },
  };
}

async function waitForPause(native: VideoPlayer): Promise<void> {
  let subscription: { remove(): void } | undefined;
  const paused = new Promise<void>(resolve => {
    subscription = native.addListener('playingChange', event => {
      if (!event.isPlaying) resolve();
    });
  });
  await withTimeout(paused, PAUSE_TIMEOUT_MS);
  subscription?.remove();
}
