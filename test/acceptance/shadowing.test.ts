import { screen } from '@testing-library/react-native';

import { openShadowing, phone, recordTake, tap } from '../learner';

it('10. shows both waveforms after a take, and "Play mine" plays it', async () => {
  await openShadowing();

  await recordTake();
  await tap('Play mine');

  expect(
    screen.getByRole('img', { name: /^The actor's voice/ }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: /^Your voice/ })).toBeOnTheScreen();
  expect(phone.state.playingTakeUri).toMatch(/\/takes\/.+\.raw$/);
});
