import * as fc from 'fast-check';

import {
  addInterval,
  type Interval,
  subtractIntervals,
  totalMs,
} from '../intervals';

const interval = fc
  .tuple(fc.nat(80), fc.integer({ min: 1, max: 20 }))
  .map(([start, length]): Interval => [start, start + length]);

const merge = (intervals: Interval[]) => intervals.reduce(addInterval, []);
const momentsOf = (intervals: Interval[]) =>
  new Set(
    intervals.flatMap(([start, end]) =>
      Array.from({ length: end - start }, (_, at) => start + at),
    ),
  );

it('joins intervals that touch', () => {
  expect(
    merge([
      [0, 5],
      [9, 12],
      [5, 9],
    ]),
  ).toEqual([[0, 12]]);
});

it('counts each moment once, however often it is added', () => {
  fc.assert(
    fc.property(fc.array(interval), intervals => {
      expect(totalMs(merge(intervals))).toBe(momentsOf(intervals).size);
    }),
  );
});

it('subtracts exactly the moments that are removed', () => {
  fc.assert(
    fc.property(fc.array(interval), fc.array(interval), (kept, removed) => {
      const taken = momentsOf(removed);
      const left = [...momentsOf(merge(kept))].filter(at => !taken.has(at));

      expect([
        ...momentsOf(subtractIntervals(merge(kept), merge(removed))),
      ]).toEqual(left);
    }),
  );
});
