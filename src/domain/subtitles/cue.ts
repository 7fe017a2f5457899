import type { Span } from '../span';

/** One subtitle: plain text, with `\n` between its rows. */
export interface Cue extends Span {
  text: string;
}

export type SubtitleFormat = 'srt' | 'ass';
