import type { Span } from '../span';
import type { Line } from './lines';

const MAX_SENTENCE_MS = 10_000;
/** After a longer silence, the next cue starts afresh whatever the punctuation says. */
const MAX_PAUSE_MS = 2000;
/** A file that ends fewer of its lines than this has no punctuation to go by. */
const MIN_PUNCTUATED_SHARE = 0.2;

const FULL_STOP = /[.!?…♪]["'”’»)\]\s]*$/;
const TRAILS_OFF = /(\.\.\.|…|[-–—])\s*$/;
const CARRIES_ON = /^(\.\.\.|…|\p{Ll})/u;
const NEW_SPEAKER = /^[-–—]\s*\p{Lu}/u;

/** The lines that are practised together: one line, or the lines of one sentence. */
export interface Passage extends Span {
  lines: Line[];
  first: Line;
  last: Line;
}

export function passageOf(line: Line): Passage {
  const { startMs, endMs } = line;
  return { startMs, endMs, lines: [line], first: line, last: line };
}

/** Groups English lines into sentences of up to 10 s. Every line is in exactly one. */
export function findSentences(lines: Line[]): Passage[] {
  const punctuated = lines.filter(line => FULL_STOP.test(line.english));
  if (punctuated.length < lines.length * MIN_PUNCTUATED_SHARE)
    return lines.map(passageOf);

  const sentences: Passage[] = [];
  for (const line of lines) {
    const open = sentences.at(-1);
    if (open && continues(open, line)) {
      open.lines.push(line);
      open.last = line;
      open.endMs = Math.max(open.endMs, line.endMs);
    } else {
      sentences.push(passageOf(line));
    }
  }
  return sentences;
}

function continues(sentence: Passage, next: Line): boolean {
  if (next.startMs - sentence.endMs > MAX_PAUSE_MS) return false;
  if (next.endMs - sentence.startMs > MAX_SENTENCE_MS) return false;

  const text = sentence.last.english;
  if (TRAILS_OFF.test(text)) return CARRIES_ON.test(next.english);
  return !FULL_STOP.test(text) && !NEW_SPEAKER.test(next.english);
}
