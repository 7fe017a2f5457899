import { languageOfLocale, NATIVE_LANGUAGES } from './languages';

export const UI_LANGUAGES = [
  'en',
  'zh-Hans',
  'zh-Hant',
  'ja',
  'ko',
  'es',
  'fr',
  'de',
] as const;
export type UiLanguage = (typeof UI_LANGUAGES)[number];

export interface Settings {
  uiLanguage: UiLanguage;
  /** The language offered first for a film's second subtitle file. */
  nativeLanguage: string;
}

/** The settings of a first launch, from the phone's languages in order of preference. */
export function defaultSettings(deviceTags: string[]): Settings {
  const wanted = deviceTags.map(languageOfLocale);
  return {
    uiLanguage: firstOffered(wanted, UI_LANGUAGES) ?? 'en',
    nativeLanguage: firstOffered(wanted, NATIVE_LANGUAGES) ?? 'es',
  };
}

function firstOffered<Tag extends string>(
  wanted: string[],
  offered: readonly Tag[],
): Tag | undefined {
  return wanted.flatMap(want => offered.filter(tag => tag === want))[0];
}
