import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { storeFilm } from '../../../test/films';
import {
  addNote,
  control,
  openApp,
  openFilmHome,
  openPlayer,
  phone,
  recordTake,
  setUpPhone,
  slowDown,
  tap,
  wait,
} from '../../../test/learner';
import { logError } from '../../utils/logError';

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
  await wait(1600);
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

/** Stores a film, damages the database, and launches. Resolves to the files from before. */
async function launchAfter(damage: () => void) {
  await setUpPhone();
  await storeFilm(phone);
  const paths = phone.files.paths();
  damage();
  await openApp();
  return paths;
}

describe.each([
  ['empty', new Uint8Array()],
  ['garbage', new Uint8Array(4096).fill(7)],
])('with films on disk and a database that is %s', (_, bytes) => {
  const damage = () => phone.database.replaceFile(bytes);

  it('deletes nothing, even after Retry', async () => {
    const paths = await launchAfter(damage);

    await tap('Retry');

    expect(screen.getByText("Your library didn't open")).toBeOnTheScreen();
    expect(phone.files.paths()).toEqual(paths);
  });

  it('starts again after a question', async () => {
    await launchAfter(damage);
    await phone.services.preferences.save({ nativeLanguage: 'fr' });

    await tap('Start again');
    await tap('Delete everything');

    expect(screen.getByText('One film, a hundred times')).toBeOnTheScreen();
    expect(phone.files.paths()).toEqual([]);
    expect(await phone.services.preferences.load()).toEqual({});
  });
});

it('touches nothing that a newer version stored', async () => {
  const paths = await launchAfter(() => {
    phone.database.exec('delete from subtitle_files; pragma user_version = 99');
    phone.database.statements.length = 0;
  });

  expect(screen.getByText(/needs a newer Hundredfold/)).toBeOnTheScreen();
  expect(phone.database.statements).toEqual(['PRAGMA user_version']);
  expect(phone.files.paths()).toEqual(paths);
});

it.each([
  'delete from lap_sessions',
  "update lap_sessions set covered_intervals = '[[0,'",
  "update lap_sessions set forward_jumps = '[7]'",
  'update lap_sessions set stage = 9',
])('gives the film a new session after: %s', async sql => {
  await launchAfter(() => phone.database.exec(sql));

  await tap(/^Low Tide/);
  await tap('Start lap');
  await wait(10_500);

  expect(screen.getByText('Valid coverage 10%')).toBeOnTheScreen();
});

it('keeps saving after Android unmounts the app and mounts it again', async () => {
  await openFilmHome({ system: 'android' });
  screen.unmount();
  await openApp();

  await tap(/^Low Tide/);
  await tap('Notes');
  await addNote('Still saving.');

  expect(phone.database.count('notes')).toBe(1);
});

it("leaves no trace of a deleted film's notes in the database's file", async () => {
  await openFilmHome();
  await tap('Notes');
  await addNote('A private thought.');
  await tap('Back');

  for (const button of ['Film menu', 'Delete', 'Delete']) await tap(button);

  expect(phone.database.readFile().includes('private thought')).toBe(false);
});

it('logs the cause of a failure that the learner is only told of', async () => {
  await launchAfter(() => phone.database.failNext(/user_version/));

  expect(logError).toHaveBeenCalledWith(
    'Launching',
    new Error('database or disk is full'),
  );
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

it('opens the library though the settings cannot be read', async () => {
  await launchAfter(() => {
    phone.services.preferences.load = () =>
      Promise.reject(new Error('Bad JSON.'));
  });

  expect(control(/^Low Tide/)).toBeOnTheScreen();
});
