import { screen } from '@testing-library/react-native';

import {
  choose,
  control,
  openEmptyLibrary,
  openFilmHome,
  phone,
  restartApp,
  tap,
} from '../../../../test/learner';

async function openSettings() {
  await openFilmHome();
  await tap('Back');
  await tap('Settings');
}

it("starts in the phone's language", async () => {
  await openEmptyLibrary({ languageTags: ['zh-HK'] });

  expect(control('設定')).toBeOnTheScreen();
});

it('changes language at once', async () => {
  await openSettings();

  await choose('Interface', 'Deutsch');

  expect(screen.getByText('Einstellungen')).toBeOnTheScreen();
});

it('keeps the chosen language across a restart', async () => {
  await openSettings();
  await choose('Interface', 'Deutsch');

  await restartApp();

  expect(control('Einstellungen')).toBeOnTheScreen();
});

it('offers the chosen subtitle language for the next film', async () => {
  await openSettings();
  await choose('My subtitles', 'Türkçe');
  await tap('Back');

  await tap('Add film');

  expect(control('Subtitle language, Türkçe')).toBeOnTheScreen();
});

it('shows the storage used', async () => {
  await openFilmHome();
  await phone.files.write(
    'films/film/takes/one.m4a',
    new Uint8Array(2_500_000),
  );
  await tap('Back');

  await tap('Settings');

  expect(screen.getByLabelText('Recordings, 2.5 MB')).toBeOnTheScreen();
});

it('returns to a first launch after "Delete all data"', async () => {
  await openSettings();
  await choose('My subtitles', 'Türkçe');
  await tap('Delete all data');

  await tap('Delete everything');

  expect(screen.getByText('One film, a hundred times')).toBeOnTheScreen();
  expect(phone.files.paths()).toEqual([]);
  expect(await phone.services.preferences.load()).toEqual({});
});
