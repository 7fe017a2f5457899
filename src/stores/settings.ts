import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { defaultSettings, type Settings } from '../domain/settings';
import { i18n } from '../i18n/index';
import type { Services } from '../services/Services';
import { logError } from '../utils/logError';
import type { AsyncThunk } from './store';
import { trySaving } from './trySaving';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: defaultSettings([]),
  reducers: {
    settingsLoaded: (_, { payload }: PayloadAction<Settings>) => payload,
  },
});

export const { settingsLoaded } = settingsSlice.actions;

/** Reads the settings, and switches the interface to their language. */
export async function loadSettings({
  device,
  preferences,
}: Services): Promise<Settings> {
  const chosen = await preferences
    .load()
    .catch(error => logError('Reading the settings', error));
  const settings = { ...defaultSettings(device.languageTags()), ...chosen };
  await i18n.changeLanguage(settings.uiLanguage);
  return settings;
}

export function changeSettings(changes: Partial<Settings>): AsyncThunk {
  return async (dispatch, _, dependencies) => {
    await dispatch(trySaving(() => dependencies.preferences.save(changes)));
    dispatch(settingsLoaded(await loadSettings(dependencies)));
  };
}
