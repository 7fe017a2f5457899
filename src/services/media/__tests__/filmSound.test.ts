import * as fc from 'fast-check';

import { makeVideo } from '../../../../test/makeVideo';
import { openBytes } from '../../../../test/memoryFiles';
import { type EncodedClip, openFilmSound } from '../filmSound';
import { inspectVideo } from '../inspectVideo';

// The films here last 100 s, in packets of 200 ms.
const LINE = { startMs: 10_000, endMs: 12_500 };

async function soundOf(options?: Parameters<typeof makeVideo>[0]) {
  return openFilmSound(openBytes(await makeVideo(options)));
}

async function describeClip(clip: EncodedClip | null) {
  if (!clip) throw new Error('There is no clip.');
  const facts = await inspectVideo(openBytes(clip.bytes));
  if ('kind' in facts) throw new Error(`The clip is refused: ${facts.kind}.`);

  const startMs = Math.round(clip.startMs);
  return { ...facts, startMs, endMs: startMs + facts.durationMs };
}

afterEach(() => jest.restoreAllMocks());

it('cuts a line, with a run-up, into a file of sound alone', async () => {
  const sound = await soundOf();

  expect(await describeClip(await sound.cut(0, LINE))).toMatchObject({
    startMs: 9800,
    endMs: 12_600,
    picture: null,
  });
});

it.each(['first', 'last', 'fragmented'] as const)(
  'covers any span and little more, when the index is %s',
  async index => {
    const sound = await soundOf({ index });
    const lengths = fc.integer({ min: 1, max: 5000 });

    await fc.assert(
      fc.asyncProperty(fc.nat(95_000), lengths, async (startMs, lengthMs) => {
        const endMs = startMs + lengthMs;
        const clip = await describeClip(await sound.cut(0, { startMs, endMs }));

        expect(clip.startMs).toBeLessThanOrEqual(startMs);
        expect(clip.endMs).toBeGreaterThanOrEqual(endMs);
        expect(clip.durationMs).toBeLessThan(lengthMs + 600);
      }),
      { numRuns: 30 },
    );
  },
);

it('cuts from the track that is asked for', async () => {
  const sound = await soundOf({
    soundTracks: [{ language: 'en', codec: 'AC-3' }, { language: 'en' }],
  });

  const clip = await describeClip(await sound.cut(1, LINE));

  expect(clip.soundTracks).toMatchObject([{ codec: 'AAC' }]);
});

it("places an encoder's priming before the film's start", async () => {
  const sound = await soundOf({
    soundTracks: [{ language: 'en', startMs: -44 }],
  });

  const clip = await sound.cut(0, { startMs: 0, endMs: 1000 });

  expect(await describeClip(clip)).toMatchObject({ startMs: -44, endMs: 1156 });
});

it('starts where the track does, if that is inside the line', async () => {
  const sound = await soundOf({
    soundTracks: [{ language: 'en', startMs: 11_000 }],
  });

  expect(await sound.cut(0, LINE)).toMatchObject({ startMs: 11_000 });
});

it('starts after a gap that the track opens with', async () => {
  const sound = await soundOf({
    soundTracks: [{ language: 'en', gapMs: 500 }],
  });

  const clip = await sound.cut(0, { startMs: 0, endMs: 2000 });

  expect(await describeClip(clip)).toMatchObject({ startMs: 700, endMs: 2100 });
});

it('gives nothing before the track starts', async () => {
  const sound = await soundOf({
    soundTracks: [{ language: 'en', startMs: 13_000 }],
  });

  expect(await sound.cut(0, LINE)).toBeNull();
});

it('gives nothing after the track ends', async () => {
  const sound = await soundOf();

  expect(await sound.cut(0, { startMs: 100_050, endMs: 102_000 })).toBeNull();
});

it('reads a small part of the film for a line', async () => {
  const file = openBytes(await makeVideo());
  const sound = openFilmSound(file);
  await sound.prepare(0);
  const read = jest.spyOn(file, 'read');

  await sound.cut(0, LINE);

  const bytesRead = read.mock.calls.reduce(
    (sum, [start, end]) => sum + end - start,
    0,
  );
  expect(bytesRead / file.sizeBytes).toBeLessThan(0.15);
});

it('cuts two lines at once', async () => {
  const sound = await soundOf();

  const clips = await Promise.all([
    sound.cut(0, LINE).then(describeClip),
    sound.cut(0, { startMs: 50_000, endMs: 50_900 }).then(describeClip),
  ]);

  expect(clips).toMatchObject([
    { startMs: 9800, endMs: 12_600 },
    { startMs: 49_800, endMs: 51_000 },
  ]);
});

it('lets a time update through during a slow cut', async () => {
  const sound = await soundOf();
  let nowMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (nowMs += 4));
  const onTimeUpdate = jest.fn();
  setTimeout(onTimeUpdate, 0);

  await sound.cut(0, LINE);

  expect(onTimeUpdate).toHaveBeenCalled();
});

it('closes the file when it is closed', async () => {
  const file = openBytes(await makeVideo());

  openFilmSound(file).close();

  await expect(file.read(0, 8)).rejects.toThrow('closed');
});
