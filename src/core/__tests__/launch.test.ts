import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { storeFilm } from '../../../test/films';
import {
  control,
  openApp,
  openFilmHome,
  openPlayer,
  phone,
  recordTake,
  slowDown,
  setUpPhone,
  tap,
  wait,
} from '../../../test/learner';

afterEach(() => jest.restoreAllMocks());

it('sweeps up after an import or a delete that was cut off', async () => {
  await setUpPhone();
  await storeFilm(phone);
  const paths = phone.files.paths();
  for (const stray of [
    'half/video/a.mp4',
    'film/video/b.mp4',
    'film/takes/c.m4a',
  ]) {
    await phone.files.write(`films/${stray}`, new Uint8Array(1));
  }

  await openApp();

  expect(phone.files.paths()).toEqual(paths);
});

it('does not sweep up a take that is made while it is still looking', async () => {
  await setUpPhone();
  await storeFilm(phone);
  slowDown('list', 1500);
  await openApp();
  for (const button of [/^Low Tide/, 'Sentences', /^Is the bridge/])
    await tap(button);

  await recordTake();
  await wait(6000);

  expect(phone.files.paths()).toContainEqual(
    expect.stringContaining('/takes/'),
  );
});

it('offers Retry, and erases nothing, when the database does not open', async () => {
  await setUpPhone();
  await storeFilm(phone);
  phone.database.failNext(/user_version/);
  await openApp();
  expect(screen.getByText("Your library didn't open")).toBeOnTheScreen();

  await tap('Retry');

  expect(control(/^Low Tide.*Stage 1/)).toBeOnTheScreen();
});

it('offers Retry when a screen throws', async () => {
  // React reports each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await openFilmHome();
  const keepAwake = jest
    .spyOn(phone.services.device, 'keepAwake')
    .mockImplementation(() => {
      throw new Error('Unforeseen.');
    });
  await tap('Start lap');
  expect(screen.getByText("This screen didn't open")).toBeOnTheScreen();
  keepAwake.mockRestore();

  await tap('Retry');

  expect(control('Pause')).toBeOnTheScreen();
});

it('stops the film when Android unmounts the app', async () => {
  await openPlayer({ system: 'android' });
  await tap('Audio only');

  screen.unmount();

  expect(phone.player.isPlaying).toBe(false);
});

it("closes only the sheet with Android's back button", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await openFilmHome({ system: 'android' });
  await tap('Film menu');
  const [, newestListener] = listen.mock.calls.at(-1);

  const isHandled = await act(async () => newestListener());

  expect(isHandled).toBe(true);
  expect(screen.queryByText('Rename')).toBeNull();
});
