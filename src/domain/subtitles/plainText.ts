import { decodeHTMLStrict } from 'entities/decode';

import type { SubtitleFormat } from './cue';

/** ASS hides all that is in braces. SRT hides only tags such as `{\an8}` and `{y:i}`. */
const HIDDEN_BLOCK: Record<SubtitleFormat, RegExp> = {
  ass: /(\{[^{}]*\})/,
  srt: /(\{(?:[ *]?\\|[a-z]:|=\d)[^{}]*\})/i,
};
/** `\p1` and above start a vector drawing, and `\p0` ends it. */
const DRAWING_MODE = /\\p\d/g;
/** A drawing whose tag a converter dropped: `m 0 0 l 100 0 100 50`. */
const BARE_DRAWING = /^m -?[\d.]+ -?[\d.]+ [mnlbs] [mnlbspc\d .-]+$/;

/** The pronunciation that is printed above a Japanese word, and its fallback brackets. */
const RUBY_TEXT = /<r[tp](?: [^<>]*)?>[^<]*/gi;
// Only what is surely a tag, so that `a < b` and `<sighs>` survive.
const BARE_TAG =
  /<(?:[ibuspc]|em|strong|font|span|div|center|small|big|su[bp]|ruby|rb) ?\/?>/gi;
const CLOSING_TAG = /<\/ ?[a-z][\w.]* ?>/gi;
const TAG_WITH_ATTRIBUTES = /<[a-z]+\s+[\w-]+ ?=[^<>]*>/gi;
const WEBVTT_TAG = /<(?:v[ .]|c\.|\d\d:\d\d)[^<>]*>/g;
const ROW_BREAK = /\n|\\n|<br ?\/?>/i;
const SPACES = /[ \t\u00a0]{2,}|[\t\u00a0]/g;
const VISIBLE = /[^\s\u200b-\u200f\u202a-\u202e]/;

/** The words that a viewer would see, with `\n` between rows. */
export function plainText(markup: string, format: SubtitleFormat): string {
  const untagged = withoutAssTags(markup, format)
    .replace(RUBY_TEXT, '')
    .replace(BARE_TAG, '')
    .replace(CLOSING_TAG, '')
    .replace(TAG_WITH_ATTRIBUTES, '')
    .replace(WEBVTT_TAG, '');
  return decodeHTMLStrict(untagged)
    .replace(SPACES, ' ')
    .split(ROW_BREAK)
    .map(row => row.trim())
    .filter(row => VISIBLE.test(row) && !BARE_DRAWING.test(row))
    .join('\n');
}

function withoutAssTags(markup: string, format: SubtitleFormat): string {
  let text = '';
  let isDrawing = false;
  markup.split(HIDDEN_BLOCK[format]).forEach((part, at) => {
    const isBlock = at % 2 === 1;
    if (isBlock) {
      const mode = part.match(DRAWING_MODE)?.pop();
      if (mode) isDrawing = mode !== '\\p0';
    } else if (!isDrawing) {
      text += part;
    }
  });
  return text.replaceAll('\\h', ' ');
}
