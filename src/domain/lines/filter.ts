import { hasEnglish, type Line } from './lines';
import { MASTERIES, type Masteries, masteryOf } from './mastery';

export const MASTERY_FILTERS = ['all', 'notLearned', ...MASTERIES] as const;
export type MasteryFilter = (typeof MASTERY_FILTERS)[number];

export interface LineFilter {
  mastery: MasteryFilter;
  query: string;
}

export const NO_FILTER: LineFilter = { mastery: 'all', query: '' };

/** Accents, and Hebrew and Arabic vowel points. Japanese voicing marks make another letter, so they stay. */
const ACCENTS = /[\u0300-\u036f\u05b0-\u05bc\u064b-\u0652]/g;
/** Unicode does not decompose these into a letter and an accent. */
const PLAIN_SPELLINGS: Record<string, string> = {
  ß: 'ss',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
};
const SPECIAL_LETTERS = new RegExp(Object.keys(PLAIN_SPELLINGS).join('|'), 'g');
const WORD_SEPARATORS = /[-–—/]|\.{2,}/g;
const PUNCTUATION = /\p{P}/gu;

// Folding every line again at each keystroke would fall behind the typing.
const searchTexts = new WeakMap<Line, string>();

export function matcherOf(
  filter: LineFilter,
  masteries: Masteries,
): (line: Line) => boolean {
  const query = fold(filter.query);

  function hasMastery(line: Line): boolean {
    if (filter.mastery === 'all') return true;
    if (!hasEnglish(line)) return false;
    const mastery = masteryOf(masteries, line.id);
    return filter.mastery === 'notLearned'
      ? mastery !== 'mastered'
      : mastery === filter.mastery;
  }

  return line =>
    hasMastery(line) && (query === '' || searchTextOf(line).includes(query));
}

function searchTextOf(line: Line): string {
  let text = searchTexts.get(line);
  if (text === undefined) {
    text = `${fold(line.english)}\n${fold(line.native)}`;
    searchTexts.set(line, text);
  }
  return text;
}

/** Removes case, accents and punctuation. NFC puts kana and Hangul back together. */
function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .normalize('NFC')
    .replace(SPECIAL_LETTERS, letter => PLAIN_SPELLINGS[letter] ?? letter)
    .replace(WORD_SEPARATORS, ' ')
    .replace(PUNCTUATION, '')
    .replace(/\s+/g, ' ')
    .trim();
}
