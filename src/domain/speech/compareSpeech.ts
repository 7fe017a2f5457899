import { align } from './align';
import { deliveryOf } from './delivery';
import { type Depth, depthDbOf } from './loudness';
import {
  type Hint,
  type Reading,
  readMelody,
  readPace,
  readRhythm,
  type Step,
} from './readings';
import type { Speech } from './speech';

export type { Hint, Step };

/** A meter is null where music, a whisper, silence or noise hides the answer. */
export interface Comparison {
  pace: Step | null;
  rhythm: Step | null;
  melody: Step | null;
  hint: Hint;
}

const COMPARED_DEPTH: Depth = { share: 0.8, minDb: 10, maxDb: 30 };
/** With less, music or noise passes for syllables. */
const CLEAR_HEADROOM_DB = 18;
/** With less, its notes pass for the voice's. */
const TUNEFUL_HEADROOM_DB = 13;

export function compareSpeech(original: Speech, take: Speech): Comparison {
  if (!original.voice) return unmeasured('noVoiceInOriginal');
  if (!take.voice) return unmeasured('noVoiceInTake');

  // Both are heard only as far down as the noisier one allows.
  const headroomDb = Math.min(original.headroomDb, take.headroomDb);
  const depthDb = depthDbOf(COMPARED_DEPTH, headroomDb);
  const actor = deliveryOf(original, original.voice, depthDb);
  const learner = deliveryOf(take, take.voice, depthDb);
  const pairs = align(actor.moments, learner.moments);

  const pace = readPace(actor, learner);
  const rhythm = readRhythm(actor, learner, pairs);
  const melody = readMelody(actor, learner, pairs);
  if (headroomDb >= CLEAR_HEADROOM_DB)
    return measured([pace, rhythm, melody], 'close');

  // Loud music can spoil a match but seldom fakes one, so a matching rhythm
  // shows that the voice was found. A middle step may still be the music's doing.
  const unclear =
    take.headroomDb < original.headroomDb
      ? 'noVoiceInTake'
      : 'noVoiceInOriginal';
  if (rhythm.step < 3) return unmeasured(unclear);
  const isPaceSure = pace.step !== 2;
  const isMelodySure =
    melody?.step === 3 ||
    (melody?.step === 1 && headroomDb >= TUNEFUL_HEADROOM_DB);
  return measured(
    [isPaceSure ? pace : null, rhythm, isMelodySure ? melody : null],
    isPaceSure && isMelodySure ? 'close' : unclear,
  );
}

/** The hint comes from the lowest meter, or is `otherwise` when none is below 3. */
function measured(
  readings: [pace: Reading | null, rhythm: Reading, melody: Reading | null],
  otherwise: Hint,
): Comparison {
  const [pace, rhythm, melody] = readings;
  const firstAt = (step: Step) =>
    readings.find(reading => reading?.step === step);
  return {
    pace: pace?.step ?? null,
    rhythm: rhythm.step,
    melody: melody?.step ?? null,
    hint: (firstAt(1) ?? firstAt(2))?.hint ?? otherwise,
  };
}

function unmeasured(hint: Hint): Comparison {
  return { pace: null, rhythm: null, melody: null, hint };
}
