import type { RawCue } from './cue';

/** Where each field stands in a Dialogue event. */
interface Columns {
  start: number;
  end: number;
  text: number;
  /** -1 in a file that has no such field. */
  effect: number;
  count: number;
}

const STANDARD_COLUMNS: Columns = {
  start: 1,
  end: 2,
  effect: 8,
  text: 9,
  count: 10,
};
/** Aegisub marks with this effect the syllables that it generates to animate karaoke. */
const KARAOKE_EFFECT = 'fx';
const FORMAT = /^format ?:/i;
// Embedded fonts and images are encoded without commas, so they never match.
const DIALOGUE = /^dialogue ?:[^,]*,/i;

/** Reads ASS and its forerunner SSA. */
export function parseAss(fileLines: string[]): RawCue[] {
  const cues: RawCue[] = [];
  let columns = STANDARD_COLUMNS;
  for (const text of fileLines) {
    if (DIALOGUE.test(text)) cues.push(toRawCue(fieldsOf(text), columns));
    else if (FORMAT.test(text)) columns = toColumns(fieldsOf(text)) ?? columns;
  }
  return cues;
}

function fieldsOf(fileLine: string): string[] {
  return fileLine.slice(fileLine.indexOf(':') + 1).split(',');
}

/** Null for the Format of another section, such as the styles. */
function toColumns(fields: string[]): Columns | null {
  const names = fields.map(field => field.trim().toLowerCase());
  const columns = {
    start: names.indexOf('start'),
    end: names.indexOf('end'),
    text: names.indexOf('text'),
    count: names.length,
  };
  return Object.values(columns).includes(-1)
    ? null
    : { ...columns, effect: names.indexOf('effect') };
}

function toRawCue(fields: string[], columns: Columns): RawCue {
  // Only the text can hold commas, so every field too many is part of it.
  const commaCount = fields.length - columns.count;
  if (commaCount < 0) return { start: '', end: '', markup: '' };

  const field = (column: number): string =>
    fields[column > columns.text ? column + commaCount : column] ?? '';
  const text = fields.slice(columns.text, columns.text + commaCount + 1);
  const isKaraoke = field(columns.effect).trim() === KARAOKE_EFFECT;
  return {
    start: field(columns.start),
    end: field(columns.end),
    markup: isKaraoke ? '' : text.join(','),
  };
}
