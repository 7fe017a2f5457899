import { createFakeRecorder } from '../fakeRecorder';

const CLIP = {
  uri: 'memory:take',
  name: 'take.wav',
  sizeBytes: 9,
  isTemporary: true,
};

async function record(ms: number, recorder = createFakeRecorder(() => CLIP)) {
  const peaks: number[] = [];
  await recorder.start({
    onPeak: peak => peaks.push(peak),
    onInterrupted() {},
  });
  jest.advanceTimersByTime(ms);
  return { peaks, sound: await recorder.stop() };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('hears about 2 s of speech, and then a quiet room', async () => {
  const { peaks } = await record(5000);

  expect(peaks).toHaveLength(100);
  expect(Math.max(...peaks.slice(30, 40))).toBeGreaterThan(0.3);
  expect(new Set(peaks.slice(41))).toEqual(new Set([0.002]));
});

it('hands over the clip, and stops its timer', async () => {
  expect((await record(2500)).sound).toEqual({ file: CLIP, durationMs: 2500 });
  expect(jest.getTimerCount()).toBe(0);
});

it('hears the same on every take', async () => {
  const recorder = createFakeRecorder(() => CLIP);

  expect(await record(1000, recorder)).toEqual(await record(1000, recorder));
});

it('gives no take when stopped at once', async () => {
  expect((await record(0)).sound).toBeNull();
});

it('gives no take when the clip cannot be made', async () => {
  const recorder = createFakeRecorder(() => Promise.reject(new Error('Full')));

  expect((await record(1000, recorder)).sound).toBeNull();
});
