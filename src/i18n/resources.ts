import type { ResourceLanguage } from 'i18next';

import type { UiLanguage } from '../domain/settings';
import * as de from './locales/de';
import * as en from './locales/en';
import * as es from './locales/es';
import * as fr from './locales/fr';
import * as ja from './locales/ja';
import * as ko from './locales/ko';
import * as zhHans from './locales/zh-Hans';
import * as zhHant from './locales/zh-Hant';

export type Strings = typeof en;

export const RESOURCES = {
  en: { translation: { ...en } },
  'zh-Hans': { translation: { ...zhHans } },
  'zh-Hant': { translation: { ...zhHant } },
  ja: { translation: { ...ja } },
  ko: { translation: { ...ko } },
  es: { translation: { ...es } },
  fr: { translation: { ...fr } },
  de: { translation: { ...de } },
} satisfies Record<UiLanguage, ResourceLanguage>;
