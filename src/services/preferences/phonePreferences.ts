import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Settings } from '../../domain/settings';
import type { Preferences } from './Preferences';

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
