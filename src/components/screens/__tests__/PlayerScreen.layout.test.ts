import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { FILM_MS, numberedLines } from '../../../../test/films';
import {
  choose,
  control,
  layOut,
  openPlayer,
  phone,
  resize,
  restartApp,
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

describe('after "Leave full screen", rotation', () => {
  beforeEach(async () => {
    await openPlayer();
    resize(844, 390);
    await tap('Leave full screen');
    resize(390, 844);
    await wait(10_000);
  });

  it('stays locked while the phone is still on its side', () => {
    expect(phone.state.orientation).toBe('upright');
  });

  it('is free again once the phone is held upright', () => {
    act(phone.holdUpright);

    expect(phone.state.orientation).toBe('free');
  });
});

it('keeps the full-screen controls through a drag of 6 s', async () => {
  await openPlayer();
  resize(844, 390);
  await layOut('scrub-bar');

  fireEvent(screen.getByTestId('scrub-bar'), 'touchStart');
  fireEvent(screen.getByTestId('scrub-bar'), 'touchCancel');
  act(() => getByGestureTestId('scrub-bar-drag').handlers.onUpdate({ x: 50 }));
  await wait(6000);

  expect(control('Pause')).toBeOnTheScreen();
});

it('follows the film on a tablet after it is turned and turned back', async () => {
  await openPlayer({ english: numberedLines(30), native: null });
  await choose('Subtitles', 'English');
  resize(1180, 820);
  await wait(80_000);

  resize(820, 1180);
  resize(1180, 820);
  await wait(1500);
  fireEvent.scroll(screen.getByTestId('lines'), {
    nativeEvent: { contentOffset: { x: 0, y: 0 } },
  });
  await wait(100);

  expect(screen.queryByText('Current line')).toBeNull();
});

describe('the second half of a double tap hits nothing', () => {
  it('after "Back to lap"', async () => {
    await openPlayer();
    await tap('Show lines');
    await tap(/^Then we walk/);
    await wait(1000);
    expect(screen.queryByTestId('tap-blocker')).toBeNull();

    await tap('Back to lap');

    expect(screen.getByTestId('tap-blocker')).toBeOnTheScreen();
  });

  it('after "Start next lap"', async () => {
    await openPlayer();
    await wait(FILM_MS + 1000);

    await tap('Start next lap');

    expect(screen.getByTestId('tap-blocker')).toBeOnTheScreen();
  });
});

describe('Both and Audio only', () => {
  beforeEach(async () => {
    await openPlayer();
    await choose('Subtitles', 'Both');
    await tap('Audio only');
    await tap('Back');
  });

  it('are kept with the film, even after a restart', async () => {
    await restartApp();
    await tap(/^Low Tide/);

    await tap(/^Continue lap/);

    expect(control('Subtitles, Both')).toBeOnTheScreen();
    expect(control('Audio only')).toBeChecked();
  });

  it('last until the stage changes', async () => {
    await tap(/^Stage 3/);

    await tap('Start lap');

    expect(control('Subtitles, EN')).toBeOnTheScreen();
    expect(control('Audio only')).not.toBeChecked();
  });
});
