import type { Span } from '../span';
import type { Cue, RawCue, SubtitleFormat } from './cue';
import { decodeText } from './decodeText';
import { mergeRepeats } from './mergeRepeats';
import { parseAss } from './parseAss';
import { parseSrt } from './parseSrt';
import { plainText } from './plainText';
import {
  sniffBinaryType,
  sniffTextType,
  type UnsupportedType,
} from './sniffFileType';

export const MAX_SUBTITLE_BYTES = 20_000_000;
export const MAX_CUES = 100_000;
/** Even a double-spaced cue takes only ten. Millions would exhaust a phone's memory. */
const MAX_FILE_LINES = MAX_CUES * 12;

// CR CR LF is a Windows newline that was converted twice.
const NEWLINE = /\r\r\n|\r\n|[\r\n\u0085\u2028\u2029]/;
// NUL padding, the DOS end-of-file mark, and the BOMs of files that were joined.
const STRAY_CHARACTERS = /[\0\x1a\ufeff]+/g;
const TIME = /^(-?)(?:(\d{1,3}):)?(\d{1,3}):(\d{1,3})(?:[,.:](\d*))?$/;
const TIME_WITHOUT_COLONS = /^(-?)(\d\d?)[,.](\d\d)[,.](\d\d)[,.](\d+)$/;

export type SubtitleProblem =
  'empty' | 'tooLarge' | 'tooManyCues' | 'noTimecodes' | UnsupportedType;

export interface ParsedSubtitles {
  format: SubtitleFormat;
  /** In time order, and empty when there is a problem. */
  cues: Cue[];
  /** How many cues were left out because their times are missing or unusable. */
  brokenCount: number;
  problem: SubtitleProblem | null;
}

/** Reads an SRT, ASS or SSA file in any common encoding. Never throws. */
export function readSubtitles(bytes: Uint8Array): ParsedSubtitles {
  if (bytes.length > MAX_SUBTITLE_BYTES) return failure('tooLarge');
  const binaryType = sniffBinaryType(bytes);
  if (binaryType) return failure(binaryType);

  const text = decodeText(bytes);
  const textType = sniffTextType(text);
  // A web page can contain cues, but its menus would be read as their text.
  if (textType === 'webPage') return failure(textType);

  const fileLines = text
    .replace(STRAY_CHARACTERS, '')
    .split(NEWLINE, MAX_FILE_LINES)
    .map(fileLine => fileLine.trim());
  if (fileLines.length === MAX_FILE_LINES) return failure('tooManyCues');
  if (fileLines.every(fileLine => fileLine === '')) return failure('empty');

  // Headers are often missing or wrong, so the format is the one that finds more cues.
  const rawCues = { srt: parseSrt(fileLines), ass: parseAss(fileLines) };
  const format = rawCues.ass.length > rawCues.srt.length ? 'ass' : 'srt';
  if (rawCues[format].length > MAX_CUES) return failure('tooManyCues', format);

  const { cues, brokenCount } = toCues(rawCues[format], format);
  if (cues.length > 0) return { format, cues, brokenCount, problem: null };

  const hasTimes = rawCues[format].length > brokenCount;
  return failure(textType ?? (hasTimes ? 'empty' : 'noTimecodes'), format);
}

function failure(
  problem: SubtitleProblem,
  format: SubtitleFormat = 'srt',
): ParsedSubtitles {
  return { format, cues: [], brokenCount: 0, problem };
}

function toCues(
  rawCues: RawCue[],
  format: SubtitleFormat,
): Pick<ParsedSubtitles, 'cues' | 'brokenCount'> {
  // Outlines and shadows are drawn by repeating a cue on several layers.
  const distinct = new Map<string, Cue>();
  let brokenCount = 0;
  for (const rawCue of rawCues) {
    const span = parseSpan(rawCue);
    if (!span) {
      brokenCount += 1;
      continue;
    }
    const { startMs, endMs } = span;
    const text = plainText(rawCue.markup, format);
    if (text)
      distinct.set(`${startMs} ${endMs} ${text}`, { startMs, endMs, text });
  }
  const cues = [...distinct.values()].sort((a, b) => a.startMs - b.startMs);
  return { cues: mergeRepeats(cues), brokenCount };
}

/** Null when a time is unreadable, or the cue would never be on screen. */
function parseSpan({ start, end }: RawCue): Span | null {
  const writtenStartMs = parseTime(start);
  const endMs = parseTime(end);
  if (writtenStartMs === null || endMs === null) return null;

  const startMs = Math.max(0, writtenStartMs);
  return endMs > startMs ? { startMs, endMs } : null;
}

function parseTime(written: string): number | null {
  const time = written.replace(/\s/g, '');
  const match = TIME.exec(time) ?? TIME_WITHOUT_COLONS.exec(time);
  if (!match) return null;

  const [, minus, hours = 0, minutes, seconds, fraction = 0] = match;
  const totalSeconds =
    (Number(hours) * 60 + Number(minutes)) * 60 +
    Number(`${seconds}.${fraction}`);
  return Math.round(totalSeconds * 1000) * (minus ? -1 : 1);
}
