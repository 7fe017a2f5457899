import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import {
  choose,
  control,
  openPlayer,
  phone,
  resize,
  tap,
  wait,
} from '../../../../test/learner';

it('goes full screen when the phone turns, with the same picture playing on', async () => {
  await openPlayer();
  const picture = screen.getByTestId('picture');
  phone.player.seeks = [];

  resize(844, 390);

  expect(control('Leave full screen')).toBeOnTheScreen();
  expect(screen.getByTestId('picture')).toBe(picture);
  expect(phone.player).toMatchObject({ isPlaying: true, seeks: [] });
});

it('fades the full-screen controls, and leaves the subtitles to be tapped', async () => {
  await openPlayer();
  await choose('Subtitles', 'English');
  resize(844, 390);

  await wait(6500);

  expect(screen.queryByRole('button', { name: 'Pause' })).toBeNull();
  expect(control('Loop this line')).toBeOnTheScreen();
});

it('stands the phone upright again on leaving', async () => {
  await openPlayer();
  await tap('Full screen');
  expect(phone.state.orientation).toBe('landscape');

  await tap('Back');

  expect(phone.state.orientation).toBe('upright');
});

it.each([
  [1180, 820, true],
  [820, 1180, true],
  [507, 820, false],
])(
  'in a %d × %d window has a sentence panel: %s',
  async (width, height, hasPanel) => {
    await openPlayer();

    resize(width, height);
    await wait(100);

    expect(screen.queryByText('Sentences · 4') !== null).toBe(hasPanel);
  },
);

it('lights up the line that is being said', async () => {
  await openPlayer();
  await tap('Show lines');

  await wait(13_000);

  expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName(
    /^Then we walk/,
  );
});

describe('once the learner scrolls, the list', () => {
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

  beforeEach(async () => {
    await openPlayer();
    await tap('Show lines');
    await wait(1000);
    fireEvent(screen.getByTestId('lines'), 'scrollBeginDrag');
    scrollTo.mockClear();
    await wait(13_000);
  });

  it('stops following the film', () => {
    expect(scrollTo).not.toHaveBeenCalled();
  });

  it('offers a way back to the current line', async () => {
    await tap('Current line');

    expect(scrollTo).toHaveBeenCalled();
  });
});
