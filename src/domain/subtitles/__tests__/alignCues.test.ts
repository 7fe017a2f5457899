import * as fc from 'fast-check';

import { lengthOf, overlapOf } from '../../span';
import { alignCues, pairsPoorly } from '../alignCues';
import { retime } from '../timing';
import { cue, film, timedBySomeoneElse } from './fixtures';

describe('alignCues', () => {
  it('pairs by time when the native file has an extra first cue', () => {
    const english = [cue(5000, 7000), cue(8000, 9000)];

    expect(alignCues(english, [cue(0, 2000), ...english])).toEqual([[1], [2]]);
  });

  it('needs an overlap of 40% of the shorter cue', () => {
    expect(alignCues([cue(0, 1000)], [cue(600, 9000), cue(601, 9000)])).toEqual(
      [[0]],
    );
  });

  it('pairs a credit that spans the film with none of its 200 cues', () => {
    expect(alignCues(film(200), [cue(0, 7_200_000)]).flat()).toEqual([]);
  });

  it('pairs a 30 s title with its 30 s translation', () => {
    expect(alignCues([cue(0, 30_000)], [cue(500, 30_500)])).toEqual([[0]]);
  });

  it('pairs only the first 50 of the cues that are on screen together', () => {
    const crowd = Array.from({ length: 5000 }, () => cue(0, 1000));

    expect(alignCues(crowd, crowd).flat()).toHaveLength(50 * 50);
  });

  it('agrees with comparing every cue with every other', () => {
    const anyTrack = fc.array(
      fc
        .tuple(fc.nat(60), fc.integer({ min: 1, max: 30 }))
        .map(([startMs, lengthMs]) => cue(startMs, startMs + lengthMs)),
    );

    fc.assert(
      fc.property(anyTrack, anyTrack, (english, native) => {
        const expected = english.map(a =>
          native.flatMap((b, at) =>
            overlapOf(a, b) * 100 >= 40 * Math.min(lengthOf(a), lengthOf(b))
              ? [at]
              : [],
          ),
        );

        expect(alignCues(english, native)).toEqual(expected);
      }),
    );
  });
});

describe('pairsPoorly', () => {
  it.each([3, 25, 500])('passes a good pair of %d cues', count => {
    expect(pairsPoorly(film(count), timedBySomeoneElse(film(count)))).toBe(
      false,
    );
  });

  it('passes a file that translates only 30 lines of 500', () => {
    expect(pairsPoorly(film(500), film(30))).toBe(false);
  });

  it('calls out a file that overlaps nothing', () => {
    expect(pairsPoorly([cue(0, 1000)], [cue(5000, 6000)])).toBe(true);
  });

  it('calls out another film, whose cues overlap by chance', () => {
    expect(pairsPoorly(film(500, 1), film(500, 2))).toBe(true);
  });

  it('calls out a file that is 6 s out of step', () => {
    expect(
      pairsPoorly(film(500), retime(film(500), { rate: 1, offsetMs: 6000 })),
    ).toBe(true);
  });
});
