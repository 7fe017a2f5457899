import { align, type Pair } from './align';
import { type Delivery, deliveryOf } from './delivery';
import { isFlatter, melodyLikeness, missedEnding } from './intonation';
import { hesitates, rhythmLikeness } from './rhythm';
import type { Speech } from './speech';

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

/** A meter is null where music, a whisper, silence or noise hides the answer. */
export interface Comparison {
  pace: Step | null;
  rhythm: Step | null;
  melody: Step | null;
  hint: Hint;
}

/** A meter's step, and what would raise it. */
interface Reading {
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

/** Words that take less than this share of the actor's time are audibly quicker. */
const RUSHED_SHARE = 0.92;
/** With less, music or noise passes for syllables. */
const CLEAR_HEADROOM_DB = 15;
const MAX_DEPTH_DB = 30;
const DEPTH_SHARE = 0.8;

export function compareSpeech(original: Speech, take: Speech): Comparison {
  if (!original.voice) return unmeasured('noVoiceInOriginal');
  if (!take.voice) return unmeasured('noVoiceInTake');

  // Both are heard only as far down as the noisier one allows.
  const headroomDb = Math.min(original.headroomDb, take.headroomDb);
  const depthDb = Math.min(MAX_DEPTH_DB, DEPTH_SHARE * headroomDb);
  const actor = deliveryOf(original, original.voice, depthDb);
  const learner = deliveryOf(take, take.voice, depthDb);
  const pairs = align(actor.moments, learner.moments);

  // Loud music can spoil a match but seldom fakes one, so there only a match is believed.
  const beatLikeness = rhythmLikeness(pairs);
  if (headroomDb < CLEAR_HEADROOM_DB && beatLikeness < RHYTHM_SCALE.three) {
    return unmeasured(
      take.headroomDb < original.headroomDb
        ? 'noVoiceInTake'
        : 'noVoiceInOriginal',
    );
  }

  const pace = readPace(actor, learner);
  const rhythm = readRhythm(actor, learner, beatLikeness);
  const melody = readMelody(actor, learner, pairs);
  const firstAt = (step: Step) =>
    [pace, rhythm, melody].find(reading => reading?.step === step);
  return {
    pace: pace.step,
    rhythm: rhythm.step,
    melody: melody?.step ?? null,
    hint: (firstAt(1) ?? firstAt(2))?.hint ?? 'close',
  };
}

function readPace(actor: Delivery, learner: Delivery): Reading {
  const ratio = learner.totalMs / actor.totalMs;
  const step = stepOn(PACE_SCALE, Math.min(ratio, 1 / ratio));
  if (ratio > 1) {
    const pausesAreWhy =
      hesitates(actor, learner) || learner.spokenMs <= actor.spokenMs;
    return { step, hint: pausesAreWhy ? 'fewerPauses' : 'speakFaster' };
  }
  // A take is also short when it skips the actor's pauses.
  const isRushed = learner.spokenMs < RUSHED_SHARE * actor.spokenMs;
  return { step, hint: isRushed ? 'speakSlower' : 'followBeats' };
}

function readRhythm(
  actor: Delivery,
  learner: Delivery,
  likeness: number,
): Reading {
  const step = stepOn(RHYTHM_SCALE, likeness);
  return hesitates(actor, learner)
    ? { step: belowTop(step), hint: 'fewerPauses' }
    : { step, hint: 'followBeats' };
}

function readMelody(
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

function unmeasured(hint: Hint): Comparison {
  return { pace: null, rhythm: null, melody: null, hint };
}
