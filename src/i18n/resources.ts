import * as en from './locales/en';

export type Strings = typeof en;

export const RESOURCES = { en: { translation: { ...en } } };
