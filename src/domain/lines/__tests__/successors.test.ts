import { carryLineWork, findSuccessors } from '../successors';
import { trackOf } from './trackOf';

const FILM_MS = 60_000;

function successorsOf(oldCues, newCues) {
  return findSuccessors(
    { english: trackOf('old', oldCues), native: null },
    { english: trackOf('new', newCues), native: null },
    FILM_MS,
  );
}

it('gives two lines that became one the lower mastery', () => {
  const successors = successorsOf(
    [
      [1, 2, 'Wait'],
      [2, 3, 'for me.'],
    ],
    [[1, 3, 'Wait for me.']],
  );
  const masteries = { 'old:0': 'almost', 'old:1': 'practising' } as const;

  expect(carryLineWork({ masteries, trims: {} }, successors).masteries).toEqual(
    { 'new:0': 'practising' },
  );
});

it('gives both halves of a split line its mastery', () => {
  const successors = successorsOf(
    [[1, 3, 'Wait for me.']],
    [
      [1, 2, 'Wait'],
      [2, 3, 'for me.'],
    ],
  );

  const { masteries } = carryLineWork(
    { masteries: { 'old:0': 'mastered' }, trims: {} },
    successors,
  );

  expect(masteries).toEqual({ 'new:0': 'mastered', 'new:1': 'mastered' });
});

it('does not pass a trim to a line with other edges', () => {
  const successors = successorsOf([[1, 2, 'Wait.']], [[1, 2.5, 'Wait.']]);
  const trims = { 'old:0': { startMs: 0, endMs: 500 } };

  expect(carryLineWork({ masteries: {}, trims }, successors).trims).toEqual({});
});

it.each([
  ['a sound caption', [1, 2, '[wind howls]']],
  ["a cue after the film's end", [70, 71, 'Wait.']],
])('does not take %s as a successor', (_, cue) => {
  expect(successorsOf([[1, 2, 'Wait.']], [cue]).size).toBe(0);
});
