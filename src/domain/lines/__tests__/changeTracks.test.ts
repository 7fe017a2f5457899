import { changeTracks } from '../changeTracks';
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
