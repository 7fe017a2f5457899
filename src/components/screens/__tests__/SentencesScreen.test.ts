import { screen } from '@testing-library/react-native';

import {
  control,
  openFilmHome,
  openShadowing,
  restartApp,
  tap,
  type,
} from '../../../../test/learner';

const listed = () =>
  screen
    .queryAllByText(/^(Is|Not until|Then|Mind) /)
    .map(text => text.props.children);

async function masterSecondLine() {
  await openShadowing();
  await tap('Next line');
  await tap('Mastered');
  await tap('Back');
}

it('leads to adding subtitles when there are none', async () => {
  await openFilmHome({ english: null });
  await tap('Sentences');

  await tap('Add subtitles');

  expect(control('Choose English subtitles')).toBeOnTheScreen();
});

it('counts what is mastered, passing over sound captions', async () => {
  await masterSecondLine();

  expect(screen.getByText('1 of 4 mastered')).toBeOnTheScreen();
});

it.each([
  ['Mastered', ["Not until it's light."]],
  ['Not learned', ['Is the bridge open?', 'Then we walk.', 'Mind the tide.']],
  ['Almost', []],
])('filters by "%s"', async (filter, lines) => {
  await masterSecondLine();

  await tap(filter);

  expect(listed().sort()).toEqual(lines.sort());
});

it('has Next in Shadowing follow the filter', async () => {
  await masterSecondLine();
  await tap('Not learned');
  await tap(/^Is the bridge open/);

  await tap('Next line');

  expect(screen.getByText('Line 3 of 4 · Not learned')).toBeOnTheScreen();
});

it.each([
  ['IT’S', "Not until it's light."],
  ['marea', 'Mind the tide.'],
])('finds "%s"', async (query, line) => {
  await openFilmHome();
  await tap('Sentences');
  await tap('Search lines');

  await type('Search lines', query);

  expect(listed()).toEqual([line]);
});

it('marks the last line practised, after a restart too', async () => {
  await masterSecondLine();
  await restartApp();
  await tap(/^Low Tide/);

  await tap('Sentences');

  expect(control(/^Not until it's light.*Mastered$/)).toBeSelected();
});
