import * as fc from 'fast-check';

import { createPeakMeter } from '../peakMeter';

function peaksOf(readings: [atMs: number, decibels?: number][]): number[] {
  const peaks: number[] = [];
  const meter = createPeakMeter(peak => peaks.push(peak));
  readings.forEach(([durationMillis, metering]) =>
    meter.add({ durationMillis, metering }),
  );
  return peaks;
}

it('keeps a loud reading that came just before its peak was due', () => {
  expect(
    peaksOf([
      [24, -20],
      [73, -40],
      [124, -40],
    ]),
  ).toEqual([0.1, 0.01]);
});

it('caps a level above full scale at 1', () => {
  expect(peaksOf([[50, 3]])).toEqual([1]);
});

it('takes a missing level as silence', () => {
  expect(peaksOf([[50]])).toEqual([0]);
});

it('gives one peak for every 50 ms, however the readings are timed', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(5000), { minLength: 1 }), timesMs => {
      const peaks = peaksOf(timesMs.map(atMs => [atMs, -20]));

      expect(peaks).toHaveLength(Math.round(Math.max(...timesMs) / 50));
    }),
  );
});
