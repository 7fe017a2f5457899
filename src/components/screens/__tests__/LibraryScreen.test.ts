import { screen } from '@testing-library/react-native';

import { storeFilm } from '../../../../test/films';
import {
  openApp,
  openFilmHome,
  phone,
  restartApp,
  setUpPhone,
  tap,
  wait,
} from '../../../../test/learner';

describe('with two films', () => {
  const titles = () =>
    screen.getAllByText(/^(Low|High) Tide$/).map(title => title.props.children);

  beforeEach(async () => {
    await setUpPhone();
    await storeFilm(phone);
    await wait(1000);
    await storeFilm(phone, { id: 'other', title: 'High Tide' });
    await openApp();
    await tap(/^Low Tide/);
    await tap('Start lap');
    await wait(30_000);
    await tap('Pause');
    await restartApp();
  });

  it('leads with the one that was used last', () => {
    expect(titles()).toEqual(['Low Tide', 'High Tide']);
  });

  it('plays on in that one with one tap', async () => {
    await tap('Continue lap · 30%');
    await wait(100);

    expect(phone.player).toMatchObject({
      isPlaying: true,
      source: { title: 'Low Tide' },
      positionMs: expect.closeTo(30_000, -3),
    });
  });
});

describe("a film's still", () => {
  const still = () =>
    screen.queryByTestId('still', { includeHiddenElements: true });

  it('is taken once, in the middle of a line well inside the film', async () => {
    await openFilmHome();

    await restartApp();
    await tap(/^Low Tide/);

    expect(phone.services.video.captureStill.mock.calls).toEqual([
      [expect.any(String), 51_000],
    ]);
    expect(await phone.files.list('films/film/still')).toHaveLength(1);
  });

  it('is tried again after a failure, which stops nothing', async () => {
    await setUpPhone();
    await storeFilm(phone);
    phone.services.video.captureStill.mockRejectedValueOnce(
      new Error('No frame.'),
    );
    await openApp();
    await tap(/^Low Tide/);
    expect([still(), phone.state.announcements]).toEqual([null, []]);

    await restartApp();
    await tap(/^Low Tide/);

    expect(still()).not.toBeNull();
  });
});

it('says what makes a lap count, until the first one is under way', async () => {
  await openFilmHome();
  expect(screen.getByText(/^A lap counts when/)).toBeOnTheScreen();

  await tap('Start lap');
  await wait(1000);
  await tap('Back');

  expect(screen.queryByText(/^A lap counts when/)).toBeNull();
});
