import type { Entry } from './entry';
import type { Row } from './rows';

type Times = Pick<Entry, 'start' | 'end'>;

interface SrtRow extends Row {
  times: Times | null;
  isNumber: boolean;
}

const TIME = /-?\d{1,3}(?: ?[:,.] ?\d{1,9}){1,3}[,.]?/.source;
const ARROW = /(?:[-–—] ?){1,3}(?:>|&gt;)|→/.source;
/** An index may stand before the times, and coordinates after them. */
const TIMES = new RegExp(
  `^(?:\\d+\\s+)?(${TIME})\\s*(?:${ARROW})\\s*(${TIME})(?![:,.\\d])`,
);
const DAMAGED_TIMES = /^\d+:\d\S{0,20} ?-->|^\S{0,20} ?--> ?\d+:\d/;
const NUMBER = /^-?\d+$/;
const NO_TIMES: Times = { start: '', end: '' };

/** Indexes and blank lines are often wrong, so a cue runs from one row of times to the next. */
export function parseSrt(fileRows: Row[]): Entry[] {
  const rows = fileRows.map(toSrtRow);
  const isNumbered = hasIndexes(rows);
  const isWebVtt = rows[0]?.text.startsWith('WEBVTT');
  const entries: Entry[] = [];
  let entry: Entry | undefined;

  rows.forEach((row, at) => {
    const next = rows[at + 1];
    const opensCue =
      row.isNumber && isIndex(rows[at - 1], row, next, isNumbered);
    if (opensCue && next?.times) return;

    // Above the first cue, any number but 1 belongs to a title.
    const hasLostTimes = opensCue && (entries.length > 0 || row.text === '1');
    if (row.times || hasLostTimes) {
      const { start, end } = row.times ?? NO_TIMES;
      entry = { start, end, markup: '' };
      entries.push(entry);
    } else if (isWebVtt && row.followsBlank && entry?.markup) {
      // WebVTT passes for SRT, but has notes and names between its cues.
      entry = undefined;
    } else if (entry) {
      entry.markup += entry.markup === '' ? row.text : `\n${row.text}`;
    }
  });
  return entries;
}

function toSrtRow({ text, followsBlank }: Row): SrtRow {
  return {
    text,
    followsBlank,
    times: timesIn(text),
    isNumber: NUMBER.test(text),
  };
}

function timesIn(text: string): Times | null {
  const match = TIMES.exec(text);
  if (match) return { start: match[1] ?? '', end: match[2] ?? '' };
  return DAMAGED_TIMES.test(text) ? NO_TIMES : null;
}

function hasIndexes(rows: SrtRow[]): boolean {
  const timed = rows.filter(row => row.times);
  const indexed = rows.filter((row, at) => row.times && rows[at - 1]?.isNumber);
  return indexed.length > timed.length / 2;
}

/** Tells the number that opens a cue from a number that someone says. */
function isIndex(
  previous: SrtRow | undefined,
  number: SrtRow,
  next: SrtRow | undefined,
  isFileNumbered: boolean,
): boolean {
  if (!next?.times) {
    // It may still open a cue whose times were lost or cut off.
    return number.followsBlank && !previous?.times && !next?.followsBlank;
  }
  const endsCueAbove = !number.followsBlank && next.followsBlank;
  return !endsCueAbove && (isFileNumbered || !previous?.times);
}
