/** A line of a file that is not blank, trimmed. */
export interface Row {
  text: string;
  followsBlank: boolean;
}

// CR CR LF is a Windows line end that was converted twice.
const LINE_END = /\r\r\n|\r\n|[\r\u0085\u2028\u2029]/g;
// NUL padding, the DOS end-of-file mark, and the BOMs of files that were joined.
const STRAY_MARKS = /[\0\x1a\ufeff]+/g;

export function toRows(fileText: string): Row[] {
  const lines = fileText
    .replace(STRAY_MARKS, '')
    .replace(LINE_END, '\n')
    .split('\n');

  const rows: Row[] = [];
  let followsBlank = true;
  for (const line of lines) {
    const text = line.trim();
    if (text !== '') rows.push({ text, followsBlank });
    followsBlank = text === '';
  }
  return rows;
}
