import type { Cue, SubtitleFormat } from './cue';
import { decodeText } from './decodeText';
import { type Entry, spanOf } from './entry';
import {
  type ForeignKind,
  kindByOpening,
  kindBySignature,
} from './foreignFiles';
import { MAX_CUES, MAX_SUBTITLE_BYTES } from './limits';
import { mergeRepeats } from './mergeRepeats';
import { parseAss } from './parseAss';
import { parseSrt } from './parseSrt';
import { plainText } from './plainText';
import { toRows } from './rows';

export type SubtitleProblem =
  'empty' | 'tooLarge' | 'tooManyCues' | 'noTimecodes' | ForeignKind;

export interface SubtitleReading {
  format: SubtitleFormat;
  /** In time order, and empty when there is a problem. */
  cues: Cue[];
  /** How many cues were left out because their times are missing or unusable. */
  brokenCount: number;
  problem: SubtitleProblem | null;
}

/** Reads an SRT, ASS or SSA file in any common encoding. Never throws. */
export function readSubtitles(bytes: Uint8Array): SubtitleReading {
  if (bytes.length > MAX_SUBTITLE_BYTES) return refusal('tooLarge');
  const binaryKind = kindBySignature(bytes);
  if (binaryKind) return refusal(binaryKind);

  const text = decodeText(bytes);
  const textKind = kindByOpening(text);
  // Cues that a page quotes would come with its menus mixed in.
  if (textKind === 'webPage') return refusal(textKind);

  const rows = toRows(text);
  if (!rows) return refusal('tooManyCues');
  if (rows.length === 0) return refusal('empty');

  // Headers go missing and converters leave stray rows, so the cues decide.
  const entries = { srt: parseSrt(rows), ass: parseAss(rows) };
  const format = entries.ass.length > entries.srt.length ? 'ass' : 'srt';
  if (entries[format].length > MAX_CUES) return refusal('tooManyCues', format);

  const { cues, brokenCount } = toCues(entries[format], format);
  if (cues.length > 0) return { format, cues, brokenCount, problem: null };

  const hasTimes = entries[format].length > brokenCount;
  return refusal(textKind ?? (hasTimes ? 'empty' : 'noTimecodes'), format);
}

function refusal(
  problem: SubtitleProblem,
  format: SubtitleFormat = 'srt',
): SubtitleReading {
  return { format, cues: [], brokenCount: 0, problem };
}

function toCues(
  entries: Entry[],
  format: SubtitleFormat,
): Pick<SubtitleReading, 'cues' | 'brokenCount'> {
  // Outlines and shadows are drawn by repeating a cue on several layers.
  const distinct = new Map<string, Cue>();
  let brokenCount = 0;
  for (const entry of entries) {
    const span = spanOf(entry);
    if (!span) {
      brokenCount += 1;
      continue;
    }
    const { startMs, endMs } = span;
    const text = plainText(entry.markup, format);
    if (text)
      distinct.set(`${startMs} ${endMs} ${text}`, { startMs, endMs, text });
  }
  const cues = [...distinct.values()].sort((a, b) => a.startMs - b.startMs);
  return { cues: mergeRepeats(cues), brokenCount };
}
