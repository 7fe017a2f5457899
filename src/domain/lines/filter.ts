import { hasEnglish, type Line } from './lines';
import { MASTERIES, masteryOf, type Masteries } from './mastery';

export const MASTERY_FILTERS = ['all', 'notLearned', ...MASTERIES] as const;
type MasteryFilter = (typeof MASTERY_FILTERS)[number];

export interface LineFilter {
  mastery: MasteryFilter;
  query: string;
}

export const NO_FILTER: LineFilter = { mastery: 'all', query: '' };

// Folding every line again at each keystroke would fall behind the typing.
const searchTexts = new WeakMap<Line, string>();

export function matcherOf(
  filter: LineFilter,
  masteries: Masteries,
): (line: Line) => boolean {
  const query = fold(filter.query.trim());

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
    text = fold(`${line.english}\n${line.native}`);
    searchTexts.set(line, text);
  }
  return text;
}

// Phone keyboards type curly apostrophes, and most subtitles have straight ones.
function fold(text: string): string {
  return text.toLowerCase().replace(/[‘’]/g, "'");
}
