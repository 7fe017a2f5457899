import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Settings } from '../domain/settings';

/** The settings that the learner has chosen. The rest follow the phone. */
export interface Preferences {
  load(): Promise<Partial<Settings>>;
  save(changes: Partial<Settings>): Promise<void>;
  clear(): Promise<void>;
}

export function createPhonePreferences(key: string): Preferences {
  return {
    async load() {
      const saved = await AsyncStorage.getItem(key);
      return JSON.parse(saved ?? '{}') as Partial<Settings>;
    },
    save: changes => AsyncStorage.mergeItem(key, JSON.stringify(changes)),
    clear: () => AsyncStorage.removeItem(key),
  };
}
