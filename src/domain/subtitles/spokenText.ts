export interface TextSegment {
  text: string;
  isSpoken: boolean;
}

/** Invisible direction marks and a speaker's dash can come before a row's first word. */
const ROW_START = /^[\u200e\u200f\u202a-\u202e]*[-–—]? ?/.source;
const BRACKETED_SOUND = /\[[^[\]]*\]|\([^()]*\)|（[^（）]*）|【[^【】]*】/
  .source;
/** Only as a whole row, since asterisks also stress or censor a word. */
const STARRED_SOUND = /\*[^*]+\*$/.source;
const CAPITALS_LABEL = /\p{Lu}[\p{Lu}\d .'#-]{0,30}(?:\([^()]*\))?:(?!\d)/u
  .source;
const NAME_LABEL = /\p{Lu}[\p{L}.']*(?: [\p{Lu}\d][\p{L}']*)?:/u.source;

/** `Mara:` looks just like `Listen:`, so it counts only when a sound follows it. */
const UNSPOKEN = new RegExp(
  `(${[
    BRACKETED_SOUND,
    `${ROW_START}${STARRED_SOUND}`,
    `${ROW_START}${CAPITALS_LABEL}`,
    `${ROW_START}${NAME_LABEL}(?=\\s*[[(])`,
  ].join('|')})`,
  'gmu',
);
const NEW_SPEAKER = new RegExp(
  `${ROW_START}(?:[-–—]|${CAPITALS_LABEL}|${NAME_LABEL})`,
  'u',
);
/** People do say "example.org" in a sentence, so a bare domain counts only on its own. */
const WEB_ADDRESS = /\bwww\.\w|https?:\/\/|^[\w.-]+\.(?:com|org|net)$/i;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

/** False for a cue with nothing to say, such as `[door slams]`, `♪ ♪` or an advert. */
export function hasSpokenWords(text: string): boolean {
  return LETTER_OR_DIGIT.test(spokenText(text));
}

/** The text without its speakers' labels and sounds. Empty for an advert. */
export function spokenText(text: string): string {
  return WEB_ADDRESS.test(text) ? '' : text.replace(UNSPOKEN, '');
}

/** Separates labels and sounds from the words. Joined again, the segments are the text. */
export function splitSpoken(text: string): TextSegment[] {
  return text
    .split(UNSPOKEN)
    .map((part, at) => ({ text: part, isSpoken: at % 2 === 0 }))
    .filter(segment => segment.text !== '');
}

/** Joins rows that were wrapped to fit the picture, and keeps a row for each speaker. */
export function unwrapRows(text: string): string {
  return text
    .split('\n')
    .reduce(
      (joined, row) => joined + (NEW_SPEAKER.test(row) ? '\n' : ' ') + row,
    );
}
