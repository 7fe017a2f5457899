import { Platform } from 'react-native';

import { createPhoneRecorder } from '../phoneRecorder';
import { phone, resetPhone } from './simulatedRecording';

jest.mock(
  'expo-audio',
  () => jest.requireActual('./simulatedRecording').expoAudio,
);
jest.mock(
  'expo-file-system',
  () => jest.requireActual('./simulatedRecording').expoFileSystem,
);

function setUp(os: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', os);
  const recorder = createPhoneRecorder();
  const peaks: number[] = [];
  const onInterrupted = jest.fn();

  async function recordFor(ms: number) {
    await recorder.start({ onPeak: peak => peaks.push(peak), onInterrupted });
    jest.advanceTimersByTime(ms);
  }

  async function stop() {
    const stopped = recorder.stop();
    await jest.advanceTimersByTimeAsync(1000);
    return stopped;
  }

  return { recorder, peaks, onInterrupted, recordFor, stop };
}

function expectNothingLeft() {
  expect(phone.recorder).toBeNull();
  expect(phone.files.size).toBe(0);
  expect(phone.mode.allowsRecording).toBeFalsy();
  expect(jest.getTimerCount()).toBe(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  resetPhone();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe.each(['ios', 'android'] as const)('on %s', os => {
  it.each([
    ['granted', true],
    ['denied', false],
  ] as const)(
    'asks for the microphone, and hears "%s"',
    async (answer, allowed) => {
      Object.assign(phone, { permission: 'undetermined', answer });

      expect(await setUp(os).recorder.requestPermission()).toBe(allowed);
    },
  );

  it('does not ask again once the microphone is allowed', async () => {
    expect(await setUp(os).recorder.requestPermission()).toBe(true);
    expect(phone.permissionRequests).toBe(0);
  });

  it('hands over a temporary file with its duration, and frees the microphone', async () => {
    const { recordFor, stop, onInterrupted } = setUp(os);
    await recordFor(1230);

    expect(await stop()).toEqual({
      file: {
        uri: [...phone.files.keys()][0],
        name: 'recording-1.m4a',
        sizeBytes: 9000,
        isTemporary: true,
      },
      durationMs: 1230,
    });
    expect(phone.recorder).toBeNull();
    expect(onInterrupted).not.toHaveBeenCalled();
  });

  it('leaves the last take alone while recording the next', async () => {
    const { recordFor, stop } = setUp(os);
    await recordFor(500);
    await stop();
    await recordFor(500);
    await stop();

    expect([...phone.files.values()]).toEqual([9000, 9000]);
  });

  it('reports −20 dB as 0.1, every 50 ms from the first', async () => {
    const { recordFor, peaks } = setUp(os);
    await recordFor(160);

    expect(peaks).toEqual([0.1, 0.1, 0.1]);
  });

  it('makes up the peaks that a late timer missed', async () => {
    const { recordFor, peaks } = setUp(os);
    await recordFor(100);
    jest.setSystemTime(Date.now() + 350);
    jest.advanceTimersByTime(50);

    expect(peaks).toHaveLength(10);
  });

  it('reports the peaks still due when it stops, and none after', async () => {
    const { recordFor, stop, peaks } = setUp(os);
    await recordFor(100);
    jest.setSystemTime(Date.now() + 200);
    await stop();

    expect(peaks).toHaveLength(6);
  });

  it('reports a pause by the system once, and keeps what came before', async () => {
    const { recordFor, stop, onInterrupted } = setUp(os);
    await recordFor(800);
    phone.recorder?.pauseBySystem();
    jest.advanceTimersByTime(500);

    expect(onInterrupted).toHaveBeenCalledTimes(1);
    expect(await stop()).toMatchObject({ durationMs: 800 });
    expect(phone.recorder).toBeNull();
  });

  it.each([true, false])(
    'drops a take that the system ended (hasError: %s)',
    async hasError => {
      const { recordFor, stop, onInterrupted } = setUp(os);
      await recordFor(800);
      phone.recorder?.endBySystem({ hasError });

      expect(onInterrupted).toHaveBeenCalledTimes(1);
      expect(await stop()).toBeNull();
      expectNothingLeft();
    },
  );

  it.each(['prepare', 'record'] as const)(
    'rejects and leaves nothing when it cannot %s',
    async step => {
      phone.failing = step;

      await expect(setUp(os).recordFor(0)).rejects.toThrow();
      expectNothingLeft();
    },
  );

  it.each(['stop', 'write'] as const)(
    'gives no take and leaves nothing when it cannot %s',
    async step => {
      const { recordFor, stop } = setUp(os);
      await recordFor(100);
      phone.failing = step;

      expect(await stop()).toBeNull();
      expectNothingLeft();
    },
  );

  it('records again after a failed start', async () => {
    const { recordFor, stop } = setUp(os);
    phone.failing = 'record';
    await expect(recordFor(0)).rejects.toThrow();
    phone.failing = null;
    await recordFor(500);

    expect(await stop()).toMatchObject({ durationMs: 500 });
  });

  it('gives no take when stopped at once', async () => {
    const { recordFor, stop } = setUp(os);
    await recordFor(0);

    expect(await stop()).toBeNull();
    expectNothingLeft();
  });

  it('gives no take when it was not recording', async () => {
    expect(await setUp(os).stop()).toBeNull();
  });

  it('clears a take left by a killed app, and nothing else in the cache', async () => {
    await setUp(os).recordFor(500);
    phone.files.set('file:///cache/DocumentPicker/film.mp4', 1);
    createPhoneRecorder();

    expect([...phone.files.keys()]).toEqual([
      'file:///cache/DocumentPicker/film.mp4',
    ]);
  });
});

describe('the audio mode', () => {
  const ALWAYS = { playsInSilentMode: true, interruptionMode: 'doNotMix' };

  it('allows recording on iOS only during the take', async () => {
    const { recordFor, stop } = setUp('ios');
    await recordFor(500);
    expect(phone.mode).toEqual({ ...ALWAYS, allowsRecording: true });

    await stop();
    expect(phone.mode).toEqual({ ...ALWAYS, allowsRecording: false });
  });

  it('does not cost the take when iOS refuses to restore it', async () => {
    const { recordFor, stop } = setUp('ios');
    await recordFor(500);
    phone.failing = 'mode';

    expect(await stop()).toMatchObject({ durationMs: 500 });
    expect(phone.recorder).toBeNull();
  });

  it("leaves Android's speakerphone off", async () => {
    const { recordFor, stop } = setUp('android');
    await recordFor(500);
    await stop();

    expect(phone.isSpeakerphoneOn).toBe(false);
  });
});

it('deletes both files when iOS restarts its media services mid-take', async () => {
  const { recordFor, stop } = setUp('ios');
  await recordFor(500);
  phone.recorder?.openNewFile();
  phone.recorder?.endBySystem({ hasError: false });

  expect(await stop()).toBeNull();
  expectNothingLeft();
});
