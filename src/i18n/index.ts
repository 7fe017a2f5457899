import { createInstance } from 'i18next';

import { RESOURCES, type Strings } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Strings };
  }
}

export const i18n = createInstance();

void i18n.init({
  resources: RESOURCES,
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // The strings go to Text components, never into markup.
  interpolation: { escapeValue: false },
});
