import * as fc from 'fast-check';

import {
  adjacentSpan,
  currentIndex,
  lastStartedIndex,
  nearestSpan,
  textAt,
} from '../timeline';
import { trackOf } from './trackOf';

const { cues } = trackOf('en', [
  [1, 3, 'One'],
  [5, 9, 'Two'],
  [6, 7, 'Three'],
  [12, 14, 'Four'],
]);

it('finds the same cue as a search from the start', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(50)), fc.nat(60), (starts, positionMs) => {
      const spans = starts
        .sort((a, b) => a - b)
        .map(startMs => ({ startMs, endMs: 99 }));

      expect(lastStartedIndex(spans, positionMs)).toBe(
        spans.findLastIndex(span => span.startMs <= positionMs),
      );
    }),
  );
});

it.each([
  [1000, 'One'],
  [3000, ''],
  [6500, 'Two\nThree'],
  [8000, 'Two'],
])('shows at %d ms: %j', (positionMs, text) => {
  expect(textAt(cues, positionMs)).toBe(text);
});

it.each([
  ['next before any line', 0, 1, 'One'],
  ['next within a line', 2000, 1, 'Two'],
  ['next after the last line', 13_000, 1, undefined],
  ['previous within a line', 5500, -1, 'One'],
  ['previous in the gap after a line', 4000, -1, 'One'],
  ['previous within the first line', 2000, -1, undefined],
] as const)('finds %s', (_, positionMs, direction, text) => {
  expect(adjacentSpan(cues, positionMs, direction)?.text).toBe(text);
});

it('goes back past two lines that start together', () => {
  const duet = trackOf('en', [
    [1, 2, 'One'],
    [3, 5, 'Two'],
    [3, 5, 'Three'],
  ]);

  expect(adjacentSpan(duet.cues, 3700, -1).text).toBe('One');
});

it.each([
  [3500, 'One'],
  [4500, 'Two'],
  [6500, 'Three'],
  [7500, 'Two'],
])('takes the nearest line to %d ms to be %s', (positionMs, text) => {
  expect(nearestSpan(cues, positionMs).text).toBe(text);
});

it('does not take a film-long credit for the current line', () => {
  const credited = trackOf('es', [
    [0, 600, 'Credit'],
    [5, 7, 'One'],
  ]);

  expect(currentIndex(credited.cues, 8000)).toBe(1);
});
