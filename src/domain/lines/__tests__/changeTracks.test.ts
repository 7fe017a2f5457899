import { carryMasteries, changeTracks, findSuccessors } from '../changeTracks';
import { cuesInFilmTime } from '../tracks';
import { trackOf } from './trackOf';

it('leaves the native track where it was when the English one is removed', () => {
  const before = {
    english: trackOf('en', [[10, 12, 'Now.']], { rate: 1, offsetMs: 3000 }),
    native: trackOf('es', [[10, 12, 'Ahora.']], { rate: 1, offsetMs: 500 }),
  };

  const after = changeTracks(before, { english: null });

  expect(cuesInFilmTime(after, 'native')).toMatchObject([{ startMs: 13_500 }]);
});

it('gives two lines that became one the further mastery', () => {
  const successors = findSuccessors(
    {
      english: trackOf('old', [
        [1, 2, 'Wait'],
        [2, 3, 'for me.'],
      ]),
      native: null,
    },
    { english: trackOf('new', [[1, 3, 'Wait for me.']]), native: null },
  );

  expect(
    carryMasteries({ 'old:0': 'almost', 'old:1': 'practising' }, successors),
  ).toEqual({ 'new:0': 'almost' });
});
