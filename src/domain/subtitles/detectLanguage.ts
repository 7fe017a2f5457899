import { francAll } from 'franc-min';

import { spreadSample } from '../../utils/statistics';
import { LANGUAGES } from '../languages';
import type { Cue } from './cue';

/** franc's codes are ISO 639-3, which differs from the track codes for three languages. */
const TAG_BY_CODE = new Map([
  ...LANGUAGES.flatMap(({ tag, trackCodes }) =>
    trackCodes.map(code => [code, tag] as const),
  ),
  ['cmn', 'zh'],
  ['arb', 'ar'],
  ['pes', 'fa'],
]);
const CODES = [...TAG_BY_CODE.keys()];

const SAMPLE_CUES = 50;
/** franc reads no further than this. */
const SAMPLE_CHARACTERS = 2048;
/** A few words can resemble any language, so a smaller lead than this is a tie. */
const MIN_LEAD_TRIGRAMS = 13;

/** franc-min has no Hebrew. */
const HEBREW_LETTERS = /[\u05d0-\u05ea]/g;
// The same common characters, in each of the two scripts.
const SIMPLIFIED =
  /[这们个说来时为会对过还没吗么样见开关问让给点车东门话谁请现边听觉爱]/g;
const TRADITIONAL =
  /[這們個說來時為會對過還沒嗎麼樣見開關問讓給點車東門話誰請現邊聽覺愛]/g;

/** The cues' language as a tag of NATIVE_LANGUAGES. Undefined for English, and when unsure. */
export function detectNativeLanguage(
  cues: Pick<Cue, 'text'>[],
): string | undefined {
  const text = spreadSample(cues, SAMPLE_CUES)
    .map(cue => cue.text)
    .join(' ');
  const count = (letters: RegExp): number => text.match(letters)?.length ?? 0;
  if (count(HEBREW_LETTERS) > text.length / 2) return 'he';

  const scores = scoreLanguages(text);
  const [tag] = scores.keys();
  const lead = (scores.get(tag) ?? 0) - (scores.get('en') ?? -Infinity);
  if (lead < MIN_LEAD_TRIGRAMS) return undefined;
  if (tag !== 'zh') return tag;
  return count(TRADITIONAL) > count(SIMPLIFIED) ? 'zh-Hant' : 'zh-Hans';
}

/** Whether the text is clearly more like English than like the given language. */
export function isEnglishRatherThan(tag: string, text: string): boolean {
  const scores = scoreLanguages(text);
  return (scores.get('en') ?? 0) - (scores.get(tag) ?? 0) >= MIN_LEAD_TRIGRAMS;
}

/** The languages of the text's script, best first. A point is about one matching trigram. */
function scoreLanguages(text: string): Map<string | undefined, number> {
  const sample = text.slice(0, SAMPLE_CHARACTERS);
  return new Map(
    francAll(sample, { only: CODES, minLength: 1 }).map(([code, share]) => [
      TAG_BY_CODE.get(code),
      share * sample.length,
    ]),
  );
}
