import { MAX_CUES } from './limits';

/** A line of a file that is not blank, trimmed. */
export interface Row {
  text: string;
  followsBlank: boolean;
}

/** Even a double-spaced cue takes only ten lines. */
const MAX_LINES = MAX_CUES * 12;
// CR CR LF is a Windows line end that was converted twice.
const LINE_END = /\r\r\n|\r\n|[\r\n\u0085\u2028\u2029]/;
// NUL padding, the DOS end-of-file mark, and the BOMs of files that were joined.
const STRAY_MARKS = /[\0\x1a\ufeff]+/g;

/** Null for millions of lines, which would exhaust a phone's memory. */
export function toRows(fileText: string): Row[] | null {
  const lines = fileText.replace(STRAY_MARKS, '').split(LINE_END, MAX_LINES);
  if (lines.length === MAX_LINES) return null;

  const rows: Row[] = [];
  let followsBlank = true;
  for (const line of lines) {
    const text = line.trim();
    if (text !== '') rows.push({ text, followsBlank });
    followsBlank = text === '';
  }
  return rows;
}
