import type { FramePair } from './align';
import type { Utterance } from './utterance';
import { isFlatter, melodySimilarity, missedEnding } from './intonation';
import { hesitates, rhythmSimilarity } from './rhythm';

export type Score = 1 | 2 | 3;

/** The one thing most worth changing. */
export type Hint =
  | 'speakFaster'
  | 'speakSlower'
  | 'fewerPauses'
  | 'followBeats'
  | 'flatMelody'
  | 'fallAtEnd'
  | 'riseAtEnd'
  | 'followMelody'
  | 'close'
  | 'noVoiceInTake'
  | 'noVoiceInOriginal';

/** A meter's score, and what would raise it. */
export interface MeterResult {
  score: Score;
  hint: Hint;
}

/** The least similarity that earns each score. */
interface Thresholds {
  two: number;
  three: number;
}

const PACE_THRESHOLDS: Thresholds = { two: 0.73, three: 0.84 };
const RHYTHM_THRESHOLDS: Thresholds = { two: 0.54, three: 0.7 };
const MELODY_THRESHOLDS: Thresholds = { two: 0.55, three: 0.78 };

/** The hint is about the words if they explain this share of the difference in length, else about pauses. */
const MIN_WORDS_SHARE = 0.4;

export function scorePace(original: Utterance, take: Utterance): MeterResult {
  const ratio = take.totalMs / original.totalMs;
  const score = scoreOf(PACE_THRESHOLDS, Math.min(ratio, 1 / ratio));
  const wordsRatio = take.spokenMs / original.spokenMs;
  const wordsAreWhy = Math.log(wordsRatio) / Math.log(ratio) > MIN_WORDS_SHARE;
  return ratio > 1
    ? { score, hint: wordsAreWhy ? 'speakFaster' : 'fewerPauses' }
    : { score, hint: wordsAreWhy ? 'speakSlower' : 'followBeats' };
}

export function scoreRhythm(
  original: Utterance,
  take: Utterance,
  pairs: FramePair[],
): MeterResult {
  const score = scoreOf(RHYTHM_THRESHOLDS, rhythmSimilarity(pairs));
  return hesitates(original, take)
    ? { score: atMostTwo(score), hint: 'fewerPauses' }
    : { score, hint: 'followBeats' };
}

export function scoreMelody(
  original: Utterance,
  take: Utterance,
  pairs: FramePair[],
): MeterResult | null {
  const similarity = melodySimilarity(pairs);
  if (similarity === null) return null;
  const score = scoreOf(MELODY_THRESHOLDS, similarity);
  const ending = missedEnding(original, take, pairs);
  if (ending) return { score: atMostTwo(score), hint: ending };
  return {
    score,
    hint: isFlatter(original, take) ? 'flatMelody' : 'followMelody',
  };
}

function scoreOf(thresholds: Thresholds, similarity: number): Score {
  if (similarity >= thresholds.three) return 3;
  return similarity >= thresholds.two ? 2 : 1;
}

function atMostTwo(score: Score): Score {
  return score === 3 ? 2 : score;
}
