import type { RawCue } from './cue';

type Times = Pick<RawCue, 'start' | 'end'>;

/** A line of the file that is not blank. */
interface Token {
  text: string;
  followsBlank: boolean;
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

/** Indexes and blank lines are often wrong, so a cue runs from one pair of times to the next. */
export function parseSrt(fileLines: string[]): RawCue[] {
  const tokens = tokenize(fileLines);
  const isNumbered = hasIndexes(tokens);
  const isWebVtt = tokens[0]?.text.startsWith('WEBVTT');
  const cues: RawCue[] = [];
  let cue: RawCue | undefined;

  tokens.forEach((token, at) => {
    const next = tokens[at + 1];
    const opensCue =
      token.isNumber && isIndex(tokens[at - 1], token, next, isNumbered);
    if (opensCue && next?.times) return;

    // Above the first cue, any number but 1 belongs to a title.
    const hasLostTimes = opensCue && (cues.length > 0 || token.text === '1');
    if (token.times || hasLostTimes) {
      const { start, end } = token.times ?? NO_TIMES;
      cue = { start, end, markup: '' };
      cues.push(cue);
    } else if (isWebVtt && token.followsBlank && cue?.markup) {
      // WebVTT is read as SRT, but has notes and names between its cues.
      cue = undefined;
    } else if (cue) {
      cue.markup += cue.markup === '' ? token.text : `\n${token.text}`;
    }
  });
  return cues;
}

function tokenize(fileLines: string[]): Token[] {
  const tokens: Token[] = [];
  let followsBlank = true;
  for (const text of fileLines) {
    if (text !== '') {
      const isNumber = NUMBER.test(text);
      tokens.push({ text, followsBlank, times: parseTimes(text), isNumber });
    }
    followsBlank = text === '';
  }
  return tokens;
}

function parseTimes(text: string): Times | null {
  const match = TIMES.exec(text);
  if (match) return { start: match[1] ?? '', end: match[2] ?? '' };
  return DAMAGED_TIMES.test(text) ? NO_TIMES : null;
}

function hasIndexes(tokens: Token[]): boolean {
  const timed = tokens.filter(token => token.times);
  const indexed = tokens.filter(
    (token, at) => token.times && tokens[at - 1]?.isNumber,
  );
  return indexed.length > timed.length / 2;
}

/** Tells the number that opens a cue from a number that someone says. */
function isIndex(
  previous: Token | undefined,
  number: Token,
  next: Token | undefined,
  isFileNumbered: boolean,
): boolean {
  if (!next?.times) {
    // It may still open a cue whose times were lost or cut off.
    return number.followsBlank && !previous?.times && !next?.followsBlank;
  }
  const endsCueAbove = !number.followsBlank && next.followsBlank;
  return !endsCueAbove && (isFileNumbered || !previous?.times);
}
