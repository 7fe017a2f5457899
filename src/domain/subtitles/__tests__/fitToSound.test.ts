import * as fc from 'fast-check';

import { filmSound } from '../../../../test/filmSound';
import { sum } from '../../../utils/statistics';
import { lengthOf, type Span } from '../../span';
import type { Cue } from '../cue';
import { fitToSound } from '../fitToSound';
import { AS_WRITTEN, RATES, retime } from '../timing';
import { cue, film, lecture } from './fixtures';

const SHORT = film(60);
const SHORT_MS = 420_000;
const FEATURE = film(1700);
const TWO_HOURS_MS = 7_200_000;
const SEVEN_EARLIER = { rate: 1, offsetMs: -7000 };

function soundOf(cues: Cue[]): jest.Mock<Promise<Float32Array[]>, [Span]> {
  return jest.fn(async span => [filmSound(cues, span)]);
}

function decodedMs(readSound: ReturnType<typeof soundOf>): number {
  return sum(readSound.mock.calls.map(([span]) => lengthOf(span)));
}

function late(cues: Cue[], offsetMs = 7000): Cue[] {
  return retime(cues, { rate: 1, offsetMs });
}

describe('subtitles for this film', () => {
  it('move back by 7 s when they are 7 s late', async () => {
    expect(await fitToSound(late(SHORT), SHORT_MS, soundOf(SHORT))).toEqual(
      SEVEN_EARLIER,
    );
  });

  it('come back within 400 ms from any frame rate and a shift of up to 60 s', async () => {
    const anyTiming = fc.record({
      rate: fc.constantFrom(...RATES),
      offsetMs: fc.integer({ min: -60_000, max: 60_000 }),
    });

    await fc.assert(
      fc.asyncProperty(anyTiming, async timing => {
        const moved = retime(FEATURE, timing);
        const found = await fitToSound(moved, TWO_HOURS_MS, soundOf(FEATURE));
        const errorsMs = retime(moved, found ?? AS_WRITTEN).map(
          ({ startMs }, at) => Math.abs(startMs - (FEATURE[at]?.startMs ?? 0)),
        );

        expect(Math.max(...errorsMs)).toBeLessThanOrEqual(400);
      }),
      { seed: 1, numRuns: 6 },
    );
  });

  it.each([
    [300, AS_WRITTEN],
    [600, { rate: 1, offsetMs: -600 }],
  ])('that are %d ms late are given %j', async (lateMs, timing) => {
    expect(
      await fitToSound(late(SHORT, lateMs), SHORT_MS, soundOf(SHORT)),
    ).toEqual(timing);
  });

  it('are fitted when the talk never stops', async () => {
    const cues = lecture(1600);
    const moved = retime(cues, { rate: 23.976 / 25, offsetMs: 7000 });

    expect(await fitToSound(moved, TWO_HOURS_MS, soundOf(cues))).toEqual({
      rate: 25 / 23.976,
      offsetMs: expect.closeTo(-7300, -2.5),
    });
  });

  it('are not outweighed by 5,000 cues at one time', async () => {
    const effect = Array.from({ length: 5000 }, () => cue(95_000, 96_000));

    expect(
      await fitToSound([...effect, ...late(SHORT)], SHORT_MS, soundOf(SHORT)),
    ).toEqual(SEVEN_EARLIER);
  });

  it.each([
    ['the right of stereo', 2, 1],
    ['the left of 2.1', 3, 0],
    ['the centre of 5.1', 6, 2],
  ])('are fitted to speech in %s', async (_, length, speechChannel) => {
    const readSound = async (span: Span): Promise<Float32Array[]> =>
      Array.from({ length }, (_, channel) =>
        filmSound(channel === speechChannel ? SHORT : [], span),
      );

    expect(await fitToSound(late(SHORT), SHORT_MS, readSound)).toEqual(
      SEVEN_EARLIER,
    );
  });
});

describe('fitToSound is not sure', () => {
  it("of another film's subtitles", async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.integer({ min: 12, max: 80 }),
        fc.integer({ min: 2, max: 1_000_000 }),
        async (count, seed) => {
          expect(
            await fitToSound(film(count, seed), SHORT_MS, soundOf(SHORT)),
          ).toBeNull();
        },
      ),
      { seed: 1, numRuns: 6 },
    );
  });

  it('of a film without speech', async () => {
    expect(await fitToSound(SHORT, SHORT_MS, soundOf([]))).toBeNull();
  });

  it('of a film without sound', async () => {
    expect(await fitToSound(SHORT, SHORT_MS, async () => [])).toBeNull();
  });

  it('of a file whose halves are 7 s and 30 s late', async () => {
    const recut = [
      ...late(FEATURE.slice(0, 850)),
      ...late(FEATURE.slice(850), 30_000),
    ];

    expect(await fitToSound(recut, TWO_HOURS_MS, soundOf(FEATURE))).toBeNull();
  });

  it('when only 3 of the cues fall within the film', async () => {
    const spoken = [cue(2000, 3000), cue(23_000, 24_000), cue(57_000, 58_000)];
    const cues = [...spoken, ...late(SHORT, 100_000)];

    expect(await fitToSound(late(cues), 60_000, soundOf(spoken))).toBeNull();
  });

  it('of 11 cues, and decodes nothing for them', async () => {
    const readSound = soundOf(SHORT);

    expect(await fitToSound(film(11), SHORT_MS, readSound)).toBeNull();
    expect(readSound).not.toHaveBeenCalled();
  });
});

describe('on a two-hour film, fitToSound', () => {
  it('stops after 160 s of clear speech', async () => {
    const readSound = soundOf(FEATURE);

    await fitToSound(late(FEATURE), TWO_HOURS_MS, readSound);

    expect(decodedMs(readSound)).toBe(160_000);
  });

  it('decodes under a tenth even if it never becomes sure', async () => {
    const readSound = soundOf(FEATURE);

    await fitToSound(film(1700, 2), TWO_HOURS_MS, readSound);

    expect(decodedMs(readSound)).toBeLessThan(TWO_HOURS_MS / 10);
  });

  it('finds subtitles that cover only the first 6 minutes', async () => {
    expect(await fitToSound(late(SHORT), TWO_HOURS_MS, soundOf(SHORT))).toEqual(
      SEVEN_EARLIER,
    );
  });

  it('reports its progress in 32nds', async () => {
    const shares: number[] = [];

    await fitToSound(FEATURE, TWO_HOURS_MS, soundOf(FEATURE), share =>
      shares.push(share),
    );

    expect(shares.slice(0, 3)).toEqual([1 / 32, 2 / 32, 3 / 32]);
  });

  it('rejects when the sound cannot be read', async () => {
    const cancelled = (): Promise<never> =>
      Promise.reject(new Error('Cancelled'));

    await expect(fitToSound(FEATURE, TWO_HOURS_MS, cancelled)).rejects.toThrow(
      'Cancelled',
    );
  });
});
