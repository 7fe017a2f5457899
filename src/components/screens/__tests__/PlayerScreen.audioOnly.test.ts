import { screen } from '@testing-library/react-native';

import { choose, drag, openPlayer, tap, wait } from '../../../../test/learner';

const status = () => screen.queryByText(/until this lap counts$/);

beforeEach(async () => {
  await openPlayer();
  await tap('Audio only');
  await wait(3000);
});

it('says how long it is until the lap counts', () => {
  expect(status()).toHaveTextContent('2 min until this lap counts');
});

it.each([
  ['the lap is void', () => drag('scrub-bar', 0, 0.5), "Skipping isn't a lap."],
  [
    'the speed is 2x',
    () => choose('Speed', '2×'),
    "Laps don't count above 1.5x.",
  ],
  [
    'a line loops',
    async () => {
      for (const button of ['Show lines', /^Then we walk/, 'Hide lines'])
        await tap(button);
    },
    'Looping · 1',
  ],
])('does not say so while %s', async (_, change, shownInstead) => {
  await change();

  expect(status()).toBeNull();
  expect(screen.getByText(shownInstead)).toBeOnTheScreen();
});

it.each([
  ['Off', []],
  ['My language', ['¿Está abierto el puente?']],
  ['English', ['Is the bridge open?']],
])('with subtitles set to "%s" shows the line as %j', async (mode, shown) => {
  await choose('Subtitles', mode);

  expect(screen.queryAllByText(/\?$/).map(text => text.props.children)).toEqual(
    shown,
  );
});
