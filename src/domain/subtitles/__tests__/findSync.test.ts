import * as fc from 'fast-check';

import { findSync } from '../findSync';
import { AS_WRITTEN, RATES, retime } from '../timing';
import { cue, film, timedBySomeoneElse } from './fixtures';

const anySeed = fc.integer({ min: 1, max: 1_000_000 });

describe('findSync', () => {
  it('moves a file that is 7 s late back by 7 s', () => {
    const late = retime(film(30), { rate: 1, offsetMs: 7000 });

    expect(findSync(late, film(30))).toEqual({ rate: 1, offsetMs: -7000 });
  });

  it('undoes a shift of 0.4 to 60 s at any frame rate, to within 100 ms', () => {
    const anyTiming = fc.record({
      rate: fc.constantFrom(...RATES),
      offsetMs: fc
        .integer({ min: -60_000, max: 60_000 })
        .filter(ms => Math.abs(ms) >= 400),
    });

    fc.assert(
      fc.property(anySeed, anyTiming, (seed, timing) => {
        const english = film(400, seed);
        const native = timedBySomeoneElse(english);
        const moved = retime(native, timing);
        const errors = retime(
          moved,
          findSync(moved, english) ?? AS_WRITTEN,
        ).map(({ startMs }, at) =>
          Math.abs(startMs - (native[at]?.startMs ?? 0)),
        );

        expect(Math.max(...errors)).toBeLessThanOrEqual(100);
      }),
    );
  });

  it('leaves alone a file that is only 200 ms early', () => {
    const early = retime(film(400), { rate: 1, offsetMs: -200 });

    expect(findSync(early, film(400))).toEqual(AS_WRITTEN);
  });

  it('leaves alone a file in step that someone else timed', () => {
    expect(findSync(timedBySomeoneElse(film(80)), film(80))).toEqual(
      AS_WRITTEN,
    );
  });

  it('matches a file that covers only half the film', () => {
    const half = retime(film(400).slice(200), { rate: 1, offsetMs: -30_000 });

    expect(findSync(half, film(400))).toEqual({ rate: 1, offsetMs: 30_000 });
  });

  it.each([0, 1, 11])('does not judge by %d cues', count => {
    const late = retime(film(count), { rate: 1, offsetMs: 7000 });

    expect(findSync(late, film(400))).toBeNull();
  });

  it('finds no fit for another film, short or long', () => {
    fc.assert(
      fc.property(anySeed, fc.integer({ min: 12, max: 300 }), (seed, count) => {
        expect(findSync(film(count, seed + 1), film(count, seed))).toBeNull();
      }),
    );
  });

  it('is not outvoted by 5,000 cues at one time', () => {
    const effect = Array.from({ length: 5000 }, () => cue(95_000, 96_000));
    const late = retime(film(100), { rate: 1, offsetMs: 7000 });

    expect(findSync([...effect, ...late], film(100))).toEqual({
      rate: 1,
      offsetMs: -7000,
    });
  });
});
