import type { VideoPlayer } from 'expo-video';

import type { Player } from './Player';

/** iOS resets the audio session just after a pause, which would cut off a take. */
const SESSION_RESET_MS = 150;
const HALT_LIMIT_MS = 1000;

type Transport = Pick<Player, 'play' | 'pause' | 'giveUpAudio' | 'setSpeed'>;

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
    catchUpSpeed();
  });

  function writeSpeed(): void {
    writtenSpeed = speed;
    native.playbackRate = speed;
  }

  function catchUpSpeed(): void {
    // Our flag is the first to know of the app's pause, the player's of a call.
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
    async giveUpAudio() {
      const halt = native.playing ? nextHalt(native) : null;
      pause();
      await halt;
      await new Promise(resolve => setTimeout(resolve, SESSION_RESET_MS));
    },
    setSpeed(newSpeed) {
      speed = newSpeed;
      catchUpSpeed();
    },
  };
}

function nextHalt(native: VideoPlayer): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(finish, HALT_LIMIT_MS);
    const subscription = native.addListener('playingChange', event => {
      if (!event.isPlaying) finish();
    });

    function finish(): void {
      clearTimeout(timer);
      subscription.remove();
      resolve();
    }
  });
}
