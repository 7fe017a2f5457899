import { align } from './align';
import { utteranceOf } from './utterance';
import { type DynamicRange, dynamicRangeDb } from './loudness';
import {
  type Hint,
  type MeterResult,
  scoreMelody,
  scorePace,
  scoreRhythm,
  type Score,
} from './meters';
import type { Speech } from './speech';

export type { Hint, Score };

/** A meter is null where music, a whisper, silence or noise hides the answer. */
export interface Comparison {
  pace: Score | null;
  rhythm: Score | null;
  melody: Score | null;
  hint: Hint;
}

const COMPARED_RANGE: DynamicRange = { share: 0.8, minDb: 10, maxDb: 30 };
/** With less, music or noise passes for syllables. */
const CLEAR_HEADROOM_DB = 18;
/** With less, its notes pass for the voice's. */
const TUNEFUL_HEADROOM_DB = 13;

export function compareSpeech(original: Speech, take: Speech): Comparison {
  if (!original.voice) return unmeasured('noVoiceInOriginal');
  if (!take.voice) return unmeasured('noVoiceInTake');

  // Both are heard only as far down as the noisier one allows.
  const headroomDb = Math.min(original.headroomDb, take.headroomDb);
  const rangeDb = dynamicRangeDb(COMPARED_RANGE, headroomDb);
  const actor = utteranceOf(original, original.voice, rangeDb);
  const learner = utteranceOf(take, take.voice, rangeDb);
  const pairs = align(actor.frames, learner.frames);

  const pace = scorePace(actor, learner);
  const rhythm = scoreRhythm(actor, learner, pairs);
  const melody = scoreMelody(actor, learner, pairs);
  if (headroomDb >= CLEAR_HEADROOM_DB)
    return measured([pace, rhythm, melody], 'close');

  // Loud music can spoil a match but seldom fakes one, so a matching rhythm
  // shows that the voice was found. A middle step may still be the music's doing.
  const unclear =
    take.headroomDb < original.headroomDb
      ? 'noVoiceInTake'
      : 'noVoiceInOriginal';
  if (rhythm.score < 3) return unmeasured(unclear);
  const isPaceSure = pace.score !== 2;
  const isMelodySure =
    melody?.score === 3 ||
    (melody?.score === 1 && headroomDb >= TUNEFUL_HEADROOM_DB);
  return measured(
    [isPaceSure ? pace : null, rhythm, isMelodySure ? melody : null],
    isPaceSure && isMelodySure ? 'close' : unclear,
  );
}

/** The hint comes from the lowest meter, or is `otherwise` when none is below 3. */
function measured(
  results: [
    pace: MeterResult | null,
    rhythm: MeterResult,
    melody: MeterResult | null,
  ],
  otherwise: Hint,
): Comparison {
  const [pace, rhythm, melody] = results;
  const firstAt = (score: Score) =>
    results.find(result => result?.score === score);
  return {
    pace: pace?.score ?? null,
    rhythm: rhythm.score,
    melody: melody?.score ?? null,
    hint: (firstAt(1) ?? firstAt(2))?.hint ?? otherwise,
  };
}

function unmeasured(hint: Hint): Comparison {
  return { pace: null, rhythm: null, melody: null, hint };
}
