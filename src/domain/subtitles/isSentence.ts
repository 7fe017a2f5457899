const CAPTION = /\[[^[\]]*\]|\([^()]*\)|（[^（）]*）|【[^【】]*】/g;
const SPEAKER = /^-? ?[A-Z][A-Z\d .'#]{0,30}:/gm;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

/** False for a cue with nothing to say, such as `[door slams]` or `♪ ♪`. */
export function isSentence(text: string): boolean {
  return LETTER_OR_DIGIT.test(text.replace(CAPTION, '').replace(SPEAKER, ''));
}
