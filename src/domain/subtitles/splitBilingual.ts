import { pairedShares } from './alignCues';
import type { Cue } from './cue';
import { wordsOf } from './wordsOf';

interface BilingualTracks {
  english: Cue[];
  native: Cue[];
  language: 'zh' | 'ja' | 'ko';
}

const HAN = /[\u3400-\u9fff]/;
// Without the middle dot and the long dash, which Chinese subtitles borrow.
const KANA = /[\u3041-\u3096\u30a1-\u30fa\uff66-\uff9d]/;
const HANGUL = /[\u3131-\u318e\uac00-\ud7a3]/;
const NATIVE_LETTERS = new RegExp(
  `${HAN.source}|${KANA.source}|${HANGUL.source}`,
  'g',
);
/** Names start with a capital, so they do not count. */
const ENGLISH_WORDS = / [a-z]/g;
const WIDE_PUNCTUATION = /[\u3001-\u301f\uff01-\uff65]/;

/** In a bilingual file, most of each language is on screen with the other. */
const MIN_TRANSLATED_SHARE = 0.5;
/** Japanese and Korean use Chinese characters too, but seldom a whole line of them. */
const MIN_SCRIPT_SHARE = 0.3;

/** Parts English from Chinese, Japanese or Korean. Null when the file is not bilingual. */
export function splitBilingual(cues: Cue[]): BilingualTracks | null {
  const english: Cue[] = [];
  const native: Cue[] = [];
  for (const { startMs, endMs, text } of cues) {
    const rows = splitRows(text.split('\n'));
    if (rows.english) english.push({ startMs, endMs, text: rows.english });
    if (rows.native) native.push({ startMs, endMs, text: rows.native });
  }

  const language = languageOf(native);
  if (!language) return null;
  const shares = pairedShares(english, native);
  const isBilingual =
    Math.min(shares.english, shares.native) >= MIN_TRANSLATED_SHARE;
  return isBilingual ? { english, native, language } : null;
}

function splitRows(rows: string[]): { english: string; native: string } {
  const [first = '', second = ''] = rows;
  // A name or a number that needs no translating is written once for each language.
  if (
    rows.length === 2 &&
    !isNative(first) &&
    wordsOf(first) === wordsOf(second)
  ) {
    return WIDE_PUNCTUATION.test(second)
      ? { english: first, native: second }
      : { english: second, native: first };
  }
  return {
    english: rows.filter(row => !isNative(row)).join('\n'),
    native: rows.filter(isNative).join('\n'),
  };
}

function isNative(row: string): boolean {
  const letters = row.match(NATIVE_LETTERS);
  return (
    letters !== null &&
    letters.length >= (row.match(ENGLISH_WORDS)?.length ?? 0)
  );
}

function languageOf(cues: Cue[]): BilingualTracks['language'] | null {
  const uses = (script: RegExp): boolean =>
    cues.filter(cue => script.test(cue.text)).length >
    cues.length * MIN_SCRIPT_SHARE;
  if (uses(HANGUL)) return 'ko';
  if (uses(KANA)) return 'ja';
  return uses(HAN) ? 'zh' : null;
}
