import { pairedShares } from './alignCues';
import type { Cue } from './cue';
import { detectNativeLanguage, isEnglishRatherThan } from './detectLanguage';
import { wordsOf } from './wordsOf';

interface BilingualCues {
  english: Cue[];
  native: Cue[];
  /** A tag of NATIVE_LANGUAGES, or undefined when unsure. */
  language: string | undefined;
}

/** Han, kana and Hangul, without the dot and dash that Chinese borrows from kana. */
const CJK_LETTER =
  /[\u3400-\u9fff\u3041-\u3096\u30a1-\u30fa\uff66-\uff9d\u3131-\u318e\uac00-\ud7a3]/;
/** Greek, Cyrillic, Hebrew, Arabic, and the scripts of South and South-East Asia. */
const NON_LATIN_WORD = /[\u0370-\u17ff]+/;
const NATIVE_WORDS = new RegExp(
  `${CJK_LETTER.source}|${NON_LATIN_WORD.source}`,
  'g',
);
/** Names start with a capital, so they do not count. */
const ENGLISH_WORDS = / [a-z]/g;
const WIDE_PUNCTUATION = /[\u3001-\u301f\uff01-\uff65]/;

/** In a bilingual file, most of each language is on screen with the other. */
const MIN_TRANSLATED_SHARE = 0.5;
/** A file in one language seldom has a second row in this many of its cues. */
const MIN_TWO_ROW_SHARE = 0.75;

/** Separates English from a file's other language. Null when the file is not bilingual. */
export function splitBilingual(cues: Cue[]): BilingualCues | null {
  return splitByScript(cues) ?? splitByPosition(stackSimultaneous(cues));
}

function splitByScript(cues: Cue[]): BilingualCues | null {
  if (!cues.some(({ text }) => text.match(NATIVE_WORDS))) return null;

  const [english, native] = splitCues(cues, separateScripts);
  const shares = pairedShares(english, native);
  return Math.min(shares.english, shares.native) >= MIN_TRANSLATED_SHARE
    ? { english, native, language: detectNativeLanguage(native) }
    : null;
}

/** One row is too short to show its language, so all the upper rows are judged together, and all the lower. */
function splitByPosition(cues: Cue[]): BilingualCues | null {
  const stacked = cues.filter(({ text }) => text.includes('\n'));
  if (stacked.length < cues.length * MIN_TWO_ROW_SHARE) return null;

  const [upper, lower] = splitCues(stacked, halve);
  const lowerLanguage = detectNativeLanguage(lower);
  const isEnglishAbove = lowerLanguage !== undefined;
  const language = lowerLanguage ?? detectNativeLanguage(upper);
  const otherText = (isEnglishAbove ? upper : lower)
    .map(({ text }) => text)
    .join(' ');
  if (!language || !isEnglishRatherThan(language, otherText)) return null;

  const [english, native] = splitCues(cues, rows => {
    if (rows.length === 1) {
      const isNativeRow =
        detectNativeLanguage([{ text: rows.join() }]) === language;
      return isNativeRow ? [[], rows] : [rows, []];
    }
    const [above, below] = halve(rows);
    return isEnglishAbove ? [above, below] : [below, above];
  });
  return { english, native, language };
}

function splitCues(
  cues: Cue[],
  splitRows: (rows: string[]) => [string[], string[]],
): [Cue[], Cue[]] {
  const first: Cue[] = [];
  const second: Cue[] = [];
  for (const { startMs, endMs, text } of cues) {
    const [a, b] = splitRows(text.split('\n'));
    if (a.length > 0) first.push({ startMs, endMs, text: a.join('\n') });
    if (b.length > 0) second.push({ startMs, endMs, text: b.join('\n') });
  }
  return [first, second];
}

function separateScripts(
  rows: string[],
): [english: string[], native: string[]] {
  const [first = '', second = ''] = rows;
  // A name or a number that needs no translating is written once for each language.
  if (
    rows.length === 2 &&
    !isNative(first) &&
    wordsOf(first) === wordsOf(second)
  ) {
    return WIDE_PUNCTUATION.test(second)
      ? [[first], [second]]
      : [[second], [first]];
  }
  return [rows.filter(row => !isNative(row)), rows.filter(isNative)];
}

function isNative(row: string): boolean {
  const words = row.match(NATIVE_WORDS);
  return (
    words !== null && words.length >= (row.match(ENGLISH_WORDS)?.length ?? 0)
  );
}

/** Splits at the row break nearest the middle, since a translation is about as long as its original. */
function halve(rows: string[]): [above: string[], below: string[]] {
  const middle = rows.join('').length / 2;
  let count = 1;
  let length = rows[0]?.length ?? 0;
  for (const row of rows.slice(1, -1)) {
    if (length + row.length / 2 > middle) break;
    length += row.length;
    count += 1;
  }
  return [rows.slice(0, count), rows.slice(count)];
}

/** ASS files give each language a cue of its own, with the same times. */
function stackSimultaneous(cues: Cue[]): Cue[] {
  const stacked: Cue[] = [];
  for (const { startMs, endMs, text } of cues) {
    const last = stacked.at(-1);
    if (last?.startMs === startMs && last.endMs === endMs)
      last.text += `\n${text}`;
    else stacked.push({ startMs, endMs, text });
  }
  return stacked;
}
