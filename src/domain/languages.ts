interface Language {
  /** BCP 47. */
  tag: string;
  ownName: string;
  /** ISO 639-2, as video files label their audio tracks. */
  trackCodes: string[];
}

export const LANGUAGES: Language[] = [
  { tag: 'en', ownName: 'English', trackCodes: ['eng'] },
  { tag: 'zh-Hans', ownName: '简体中文', trackCodes: [] },
  { tag: 'zh-Hant', ownName: '繁體中文', trackCodes: [] },
  { tag: 'zh', ownName: '中文', trackCodes: ['zho', 'chi'] },
  { tag: 'ja', ownName: '日本語', trackCodes: ['jpn'] },
  { tag: 'ko', ownName: '한국어', trackCodes: ['kor'] },
  { tag: 'es', ownName: 'Español', trackCodes: ['spa'] },
  { tag: 'fr', ownName: 'Français', trackCodes: ['fra', 'fre'] },
  { tag: 'de', ownName: 'Deutsch', trackCodes: ['deu', 'ger'] },
  { tag: 'pt', ownName: 'Português', trackCodes: ['por'] },
  { tag: 'it', ownName: 'Italiano', trackCodes: ['ita'] },
  { tag: 'nl', ownName: 'Nederlands', trackCodes: ['nld', 'dut'] },
  { tag: 'sv', ownName: 'Svenska', trackCodes: ['swe'] },
  { tag: 'pl', ownName: 'Polski', trackCodes: ['pol'] },
  { tag: 'cs', ownName: 'Čeština', trackCodes: ['ces', 'cze'] },
  { tag: 'hu', ownName: 'Magyar', trackCodes: ['hun'] },
  { tag: 'ro', ownName: 'Română', trackCodes: ['ron', 'rum'] },
  { tag: 'tr', ownName: 'Türkçe', trackCodes: ['tur'] },
  { tag: 'vi', ownName: 'Tiếng Việt', trackCodes: ['vie'] },
  { tag: 'id', ownName: 'Bahasa Indonesia', trackCodes: ['ind'] },
  { tag: 'el', ownName: 'Ελληνικά', trackCodes: ['ell', 'gre'] },
  { tag: 'ru', ownName: 'Русский', trackCodes: ['rus'] },
  { tag: 'uk', ownName: 'Українська', trackCodes: ['ukr'] },
  { tag: 'ar', ownName: 'العربية', trackCodes: ['ara'] },
  { tag: 'fa', ownName: 'فارسی', trackCodes: ['fas', 'per'] },
  { tag: 'he', ownName: 'עברית', trackCodes: ['heb'] },
  { tag: 'hi', ownName: 'हिन्दी', trackCodes: ['hin'] },
  { tag: 'th', ownName: 'ไทย', trackCodes: ['tha'] },
];

/** Written Chinese is always one of the two scripts, so plain `zh` is for sound. */
export const NATIVE_LANGUAGES = LANGUAGES.map(({ tag }) => tag).filter(
  tag => tag !== 'en' && tag !== 'zh',
);

export function languageName(tag: string): string {
  const language = LANGUAGES.find(candidate => candidate.tag === tag);
  return language?.ownName ?? tag.toUpperCase();
}

const TRADITIONAL_CHINESE = /^zh[-_](Hant|TW|HK|MO)/i;

/** The written language of a locale: `pt-BR` gives `pt`, and `zh-TW` gives `zh-Hant`. */
export function languageOfLocale(locale: string): string {
  const language = locale.replace(/[-_].*/, '').toLowerCase();
  if (language !== 'zh') return language;
  return TRADITIONAL_CHINESE.test(locale) ? 'zh-Hant' : 'zh-Hans';
}

const LOCALE_SUFFIX = /\.([a-z]{2,3}(?:[-_][a-z\d]{2,4}){0,2})\.[^.]+$/;
/** What Chinese subtitle sites call the two scripts. */
const CHINESE_SUFFIXES: Record<string, string> = {
  chs: 'zh-Hans',
  cht: 'zh-Hant',
};

/** The language in a name such as `ferry.ko.srt`, `ferry.pt-BR.srt` or `ferry.spa.ass`. */
export function languageOfFileName(name: string): string | undefined {
  const suffix = LOCALE_SUFFIX.exec(name.toLowerCase())?.[1];
  // Plain `zh` does not say which script the file is in.
  if (!suffix || suffix === 'zh') return undefined;

  const code = CHINESE_SUFFIXES[suffix] ?? languageOfLocale(suffix);
  return LANGUAGES.find(
    ({ tag, trackCodes }) =>
      NATIVE_LANGUAGES.includes(tag) &&
      (tag === code || trackCodes.includes(code)),
  )?.tag;
}
