import type { Cue } from './cue';

const COMMON_WORDS = /\b(the|you|and|it|that|what|have|this|with|I'm)\b/i;
const SAMPLE_CUES = 200;
const FEWEST_TO_JUDGE = 5;
const LEAST_SHARE = 0.1;

/** Gives a very short file the benefit of the doubt. */
export function seemsEnglish(cues: Cue[]): boolean {
  const sample = cues.slice(0, SAMPLE_CUES);
  const english = sample.filter(cue => COMMON_WORDS.test(cue.text));
  return (
    sample.length < FEWEST_TO_JUDGE ||
    english.length / sample.length >= LEAST_SHARE
  );
}
