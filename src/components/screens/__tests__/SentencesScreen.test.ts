import { fireEvent, screen, within } from '@testing-library/react-native';

import {
  control,
  openFilmHome,
  openShadowing,
  restartApp,
  tap,
  type,
  wait,
} from '../../../../test/learner';

const listed = () =>
  screen
    .queryAllByText(/^(Is|Not until|Then|Mind) /)
    .map(text => text.props.children.props.text);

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

describe('a search result', () => {
  beforeEach(async () => {
    await openShadowing();
    await tap('Back');
    await tap('Search lines');
    await type('Search lines', 'walk');
    await tap(/^Then we walk/);
  });

  it("leads on to the film's next line", async () => {
    await tap('Next line');

    expect(screen.getByText('Line 4 of 4')).toBeOnTheScreen();
  });

  it('does not move the line that Film home goes to at stage 4', async () => {
    for (const button of ['Back', 'Back', /^Stage 4/]) await tap(button);

    await tap('Line 1');

    expect(screen.getByText('Line 1 of 4')).toBeOnTheScreen();
  });
});

it.each([
  ['Sentences', ['Sentences']],
  ["the Player's list", ['Start lap', 'Show lines']],
])("sets a line's mastery from its ring in %s", async (_, buttons) => {
  await openFilmHome();
  for (const button of buttons) await tap(button);

  fireEvent.press(screen.getAllByLabelText('Mastery, New')[2]);
  fireEvent.press(within(screen.getByLabelText('Mastery')).getByText('Almost'));
  await wait(100);

  expect(control(/^Then we walk.*Almost$/)).toBeOnTheScreen();
});
