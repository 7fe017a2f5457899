const ALL_BUT_LETTERS_AND_DIGITS = /[^\p{L}\p{N}]/gu;

/** Equal for two texts that differ only in case, punctuation and spacing. */
export function wordsOf(text: string): string {
  return text.toLowerCase().replace(ALL_BUT_LETTERS_AND_DIGITS, '');
}
