import type { Span } from '../span';

/** One subtitle: plain text, with `\n` between its rows. */
export interface Cue extends Span {
  text: string;
}

export type SubtitleFormat = 'srt' | 'ass';

/** A cue as its file has it, before its times are parsed and its tags removed. */
export interface RawCue {
  start: string;
  end: string;
  markup: string;
}
