import {
  type AudioPlayer,
  type AudioStatus,
  createAudioPlayer,
  setAudioModeAsync,
} from 'expo-audio';
import { Platform } from 'react-native';

import { createPhoneTakePlayer } from '../phoneTakePlayer';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));

const PLAYED_AND_FREED = ['play', 'pause', 'remove', 'release'];

class SimulatedPlayer {
  paused = true;
  calls: string[] = [];
  private listener?: (status: Partial<AudioStatus>) => void;

  play() {
    this.calls.push('play');
    this.paused = false;
  }
  seekTo = jest.fn(async () => {});
  pause = () => this.calls.push('pause');
  remove = () => this.calls.push('remove');
  release = () => this.calls.push('release');

  addListener(
    _event: string,
    listener: (status: Partial<AudioStatus>) => void,
  ) {
    this.listener = listener;
  }
  removeAllListeners() {
    this.listener = undefined;
  }

  async report(status: Partial<AudioStatus>) {
    this.listener?.({
      playing: false,
      didJustFinish: false,
      error: null,
      ...status,
    });
    await settle();
  }
}

const settle = () => jest.advanceTimersByTimeAsync(0);

function play(takePlayer = createPhoneTakePlayer()) {
  const native = new SimulatedPlayer();
  jest
    .mocked(createAudioPlayer)
    .mockReturnValue(native as unknown as AudioPlayer);
  const take = { takePlayer, native, onStart: jest.fn(), outcome: 'pending' };
  takePlayer
    .play('file:///take.m4a', { startMs: 1500, endMs: 60_000 }, take.onStart)
    .then(
      () => (take.outcome = 'resolved'),
      () => (take.outcome = 'rejected'),
    );
  return take;
}

async function startPlaying() {
  const take = play();
  await settle();
  await take.native.report({ playing: true });
  return take;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe.each(['ios', 'android'] as const)('on %s', os => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', os);
  });

  it('reports the start once, when the sound begins', async () => {
    const { native, onStart } = play();
    await settle();
    await native.report({ playing: false });
    expect(onStart).not.toHaveBeenCalled();

    await native.report({ playing: true });
    await native.report({ playing: true });
    expect(onStart).toHaveBeenCalledTimes(1);
  });

  it('resolves at the end of a 60 s take, and frees the player', async () => {
    const take = await startPlaying();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(take.outcome).toBe('pending');

    await take.native.report({ didJustFinish: true });
    expect(take.outcome).toBe('resolved');
    expect(take.native.calls).toEqual(PLAYED_AND_FREED);
  });

  it("starts exactly at the span's start", async () => {
    const take = await startPlaying();

    expect(take.native.seekTo).toHaveBeenCalledWith(1.5, 0, 0);
  });

  it("resolves at the span's end, though the file goes on", async () => {
    const take = await startPlaying();

    await take.native.report({ playing: true, currentTime: 60 });

    expect(take.outcome).toBe('resolved');
  });

  it('resolves when stopped', async () => {
    const take = await startPlaying();
    take.takePlayer.stop();
    await settle();

    expect(take.outcome).toBe('resolved');
    expect(take.native.calls).toEqual(PLAYED_AND_FREED);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('makes no sound when stopped at once', async () => {
    const take = play();
    take.takePlayer.stop();
    await settle();

    expect(take.outcome).toBe('resolved');
    expect(take.native.calls).toEqual([]);
  });

  it('resolves when the system pauses it, leaving nothing to resume', async () => {
    const take = await startPlaying();
    take.native.paused = true;
    await take.native.report({ playing: false });

    expect(take.outcome).toBe('resolved');
    expect(take.native.calls).toEqual(PLAYED_AND_FREED);
  });

  it('plays on after waiting for data', async () => {
    const take = await startPlaying();
    await take.native.report({ playing: false });

    expect(take.outcome).toBe('pending');
  });

  it('ends one take to play the next on a fresh player', async () => {
    const first = await startPlaying();
    const second = play(first.takePlayer);
    await settle();

    expect(first.native.calls).toEqual(PLAYED_AND_FREED);
    expect(second.native.calls).toEqual(['play']);
    expect([first.outcome, second.outcome]).toEqual(['resolved', 'pending']);
  });

  it('rejects a file that cannot be played', async () => {
    const take = play();
    await settle();
    await take.native.report({ error: 'Source error' });

    expect(take.outcome).toBe('rejected');
    expect(take.native.calls).toEqual(PLAYED_AND_FREED);
  });

  it('rejects a take that has not started after 5 s', async () => {
    const take = play();
    await settle();
    await jest.advanceTimersByTimeAsync(5000);

    expect(take.outcome).toBe('rejected');
  });
});

describe('the iOS audio session', () => {
  it('stays active after a take, so that the film is not stopped', async () => {
    await startPlaying();

    expect(createAudioPlayer).toHaveBeenCalledWith(
      'file:///take.m4a',
      expect.objectContaining({ keepAudioSessionActive: true }),
    );
  });

  it('lets a take be heard with the silent switch on', async () => {
    await startPlaying();

    expect(setAudioModeAsync).toHaveBeenCalledWith(
      expect.objectContaining({
        playsInSilentMode: true,
        allowsRecording: false,
      }),
    );
  });

  it('can be refused during a call, which rejects and frees the player', async () => {
    const take = play();
    take.native.play = () => {
      throw new Error('Session activation failed');
    };
    await settle();

    expect(take.outcome).toBe('rejected');
    expect(take.native.calls).toEqual(['pause', 'remove', 'release']);
  });
});
