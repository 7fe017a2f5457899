import { clamp } from '../../utils/clamp';
import { align, type FramePair } from './align';
import { sliceRange } from './frameRange';
import { isFlatter, melodySimilarity, missedEnding } from './intonation';
import { hesitates, rhythmSimilarity } from './rhythm';
import type { Speech } from './speech';
import {
  audibleFrames,
  fitEdges,
  type Utterance,
  utteranceOf,
} from './utterance';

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

/** A meter is null where music, a whisper, silence or noise hides the answer. */
export interface Comparison {
  pace: Score | null;
  rhythm: Score | null;
  melody: Score | null;
  hint: Hint;
}

/** A meter's score, and what would raise it. */
interface MeterResult {
  score: Score;
  hint: Hint;
}

// The least similarity that earns each score.
const PACE_THRESHOLDS = { two: 0.73, three: 0.84 };
const RHYTHM_THRESHOLDS = { two: 0.54, three: 0.7 };
const MELODY_THRESHOLDS = { two: 0.55, three: 0.78 };

/** Both clips are compared down to this share of the noisier one's headroom. */
const COMPARED_RANGE = { share: 0.8, minDb: 10, maxDb: 30 };
/** With less, music or noise passes for syllables. */
const CLEAR_HEADROOM_DB = 18;
/** The hint is about the words if they explain this share of the difference in length. */
const MIN_WORDS_SHARE = 0.4;

/** `speed` is the playback speed at which the learner heard the original. */
export function compareSpeech(
  original: Speech,
  recorded: Speech,
  speed = 1,
): Comparison {
  const take = spedUp(recorded, 1 / speed);
  if (!original.voice) return unmeasured('noVoiceInOriginal');
  if (!take.voice) return unmeasured('noVoiceInTake');

  const headroomDb = Math.min(original.headroomDb, take.headroomDb);
  const { share, minDb, maxDb } = COMPARED_RANGE;
  const rangeDb = clamp(share * headroomDb, minDb, maxDb);
  const said = audibleFrames(take, take.voice, rangeDb);
  const found = audibleFrames(original, original.voice, rangeDb);
  const fitted = fitEdges(original, found, sliceRange(said, take.levels));
  const actor = utteranceOf(original, fitted, rangeDb);
  const learner = utteranceOf(take, said, rangeDb);
  const pairs = align(actor.frames, learner.frames);
  const pace = scorePace(actor, learner);
  const rhythm = scoreRhythm(actor, learner, pairs);
  const melody = scoreMelody(actor, learner, pairs);
  const results = [pace, rhythm, melody];
  const lowest =
    results.find(result => result?.score === 1) ??
    results.find(result => result?.score === 2);

  // Noise can spoil a match but seldom fakes one, so only a match is trusted in it.
  if (headroomDb < CLEAR_HEADROOM_DB && rhythm.score < 3) {
    const isTakeNoisier = take.headroomDb < original.headroomDb;
    return unmeasured(isTakeNoisier ? 'noVoiceInTake' : 'noVoiceInOriginal');
  }
  return {
    pace: pace.score,
    rhythm: rhythm.score,
    melody: melody?.score ?? null,
    hint: lowest?.hint ?? 'close',
  };
}

/** Drops frames evenly, so that pauses and endings are judged at the actor's speed too. */
function spedUp(speech: Speech, factor: number): Speech {
  const { levels, pitchHz, trebleDb, voice } = speech;
  const isKept = (_: number, i: number) =>
    Math.floor(i / factor) > Math.floor((i - 1) / factor);
  return {
    ...speech,
    levels: levels.filter(isKept),
    pitchHz: pitchHz.filter(isKept),
    trebleDb: trebleDb.filter(isKept),
    voice: voice && {
      startMs: voice.startMs / factor,
      endMs: voice.endMs / factor,
    },
  };
}

function unmeasured(hint: Hint): Comparison {
  return { pace: null, rhythm: null, melody: null, hint };
}

function scorePace(original: Utterance, take: Utterance): MeterResult {
  const ratio = take.totalMs / original.totalMs;
  const score = scoreOf(PACE_THRESHOLDS, Math.min(ratio, 1 / ratio));
  const wordsRatio = take.spokenMs / original.spokenMs;
  const wordsAreWhy = Math.log(wordsRatio) / Math.log(ratio) > MIN_WORDS_SHARE;
  return ratio > 1
    ? { score, hint: wordsAreWhy ? 'speakFaster' : 'fewerPauses' }
    : { score, hint: wordsAreWhy ? 'speakSlower' : 'followBeats' };
}

function scoreRhythm(
  original: Utterance,
  take: Utterance,
  pairs: FramePair[],
): MeterResult {
  const score = scoreOf(RHYTHM_THRESHOLDS, rhythmSimilarity(pairs));
  return hesitates(original, take)
    ? { score: atMostTwo(score), hint: 'fewerPauses' }
    : { score, hint: 'followBeats' };
}

function scoreMelody(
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

function scoreOf(least: { two: number; three: number }, value: number): Score {
  if (value >= least.three) return 3;
  return value >= least.two ? 2 : 1;
}

function atMostTwo(score: Score): Score {
  return score === 3 ? 2 : score;
}
