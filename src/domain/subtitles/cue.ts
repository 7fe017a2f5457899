import type { Span } from '../span';

/** One subtitle: plain text, with `\n` between its rows. */
export interface Cue extends Span {
  text: string;
}

/** A cue that stays longer than this is a credit or a watermark, not something being said. */
export const MAX_SPOKEN_MS = 20_000;

export type SubtitleFormat = 'srt' | 'ass';

/** A cue as its file has it, before its times are parsed and its tags removed. */
export interface RawCue {
  start: string;
  end: string;
  markup: string;
}
