import type { Pair } from './align';
import type { Delivery } from './delivery';
import { isFlatter, melodyLikeness, missedEnding } from './intonation';
import { hesitates, rhythmLikeness } from './rhythm';

export type Step = 1 | 2 | 3;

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

/** A meter's step, and what would raise it. */
export interface Reading {
  step: Step;
  hint: Hint;
}

/** The least likeness that earns each step. */
interface Scale {
  two: number;
  three: number;
}

const PACE_SCALE: Scale = { two: 0.73, three: 0.84 };
const RHYTHM_SCALE: Scale = { two: 0.54, three: 0.7 };
const MELODY_SCALE: Scale = { two: 0.55, three: 0.78 };

/** The words get the blame for a wrong pace if they explain this much of it. Otherwise the pauses do. */
const MIN_WORDS_SHARE = 0.4;

export function readPace(actor: Delivery, learner: Delivery): Reading {
  const ratio = learner.totalMs / actor.totalMs;
  const step = stepOn(PACE_SCALE, Math.min(ratio, 1 / ratio));
  const wordsRatio = learner.spokenMs / actor.spokenMs;
  const wordsAreWhy = Math.log(wordsRatio) / Math.log(ratio) > MIN_WORDS_SHARE;
  return ratio > 1
    ? { step, hint: wordsAreWhy ? 'speakFaster' : 'fewerPauses' }
    : { step, hint: wordsAreWhy ? 'speakSlower' : 'followBeats' };
}

export function readRhythm(
  actor: Delivery,
  learner: Delivery,
  pairs: Pair[],
): Reading {
  const step = stepOn(RHYTHM_SCALE, rhythmLikeness(pairs));
  return hesitates(actor, learner)
    ? { step: belowTop(step), hint: 'fewerPauses' }
    : { step, hint: 'followBeats' };
}

export function readMelody(
  actor: Delivery,
  learner: Delivery,
  pairs: Pair[],
): Reading | null {
  const likeness = melodyLikeness(pairs);
  if (likeness === null) return null;
  const step = stepOn(MELODY_SCALE, likeness);
  const ending = missedEnding(actor, learner, pairs);
  if (ending) return { step: belowTop(step), hint: ending };
  return {
    step,
    hint: isFlatter(actor, learner) ? 'flatMelody' : 'followMelody',
  };
}

function stepOn(scale: Scale, likeness: number): Step {
  if (likeness >= scale.three) return 3;
  return likeness >= scale.two ? 2 : 1;
}

function belowTop(step: Step): Step {
  return step === 3 ? 2 : step;
}
