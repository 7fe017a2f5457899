import { clamp } from '../../utils/clamp';
import { quantile } from '../../utils/statistics';
import { lengthOf, type Span } from '../span';
import { analyseSpeechInSteps, runToEnd } from './analyseSpeech';
import { framesOf, sliceRange } from './frameRange';
import { decibels } from './loudness';
import { separateVoice } from './separateVoice';
import { ANALYSIS_RATE, FRAME_MS, type Speech } from './speech';

const MAX_EXTENSION_MS = 600;
/** A word can begin or end with a consonant this long and this faint. */
const CONSONANT = { ms: 120, level: 0.02 };
/** Above this, the unvoiced frames are mostly the actor's own consonants. */
const RESIDUE_QUANTILE = 0.65;

export interface LineAnalysis {
  /** The cue, widened to whole words, in the clip's time. */
  span: Span;
  /** Describes `span`. Its frames and its voice count from the span's start. */
  speech: Speech;
}

/**
 * Analyses the actor's voice in a decoded clip at ANALYSIS_RATE, which has up to 1 s
 * on either side of the cue. With `isExact`, the cue's edges stay where they are.
 */
export function analyseLine(
  channels: Float32Array[],
  cue: Span,
  isExact = false,
): LineAnalysis {
  return runToEnd(analyseLineInSteps(channels, cue, isExact));
}

/** Yields often, so that the caller can share the thread with a playing loop. */
export function* analyseLineInSteps(
  channels: Float32Array[],
  cue: Span,
  isExact = false,
): Generator<void, LineAnalysis> {
  const samples = yield* separateVoice(channels, cue);
  const cueFrames = { ...framesOf(cue), isExact };
  const clip = yield* analyseSpeechInSteps(samples, cueFrames);
  const clipMs = Math.floor((1000 * samples.length) / ANALYSIS_RATE);
  const span = isExact ? cue : wholeWords(cue, clip, clipMs);

  const frames = framesOf(span);
  const toSpanTime = (ms: number) =>
    clamp(ms - frames.start * FRAME_MS, 0, lengthOf(span));
  const speech = {
    frameMs: FRAME_MS,
    levels: sliceRange(frames, clip.levels),
    pitchHz: sliceRange(frames, clip.pitchHz),
    voice: clip.voice && {
      startMs: toSpanTime(clip.voice.startMs),
      endMs: toSpanTime(clip.voice.endMs),
    },
    trebleDb: sliceRange(frames, clip.trebleDb),
    headroomDb: Math.min(clip.headroomDb, dbAboveResidue(clip)),
  };
  return { span, speech };
}

/** Separation leaves bursts of music far above the floor. They show between the vowels. */
function dbAboveResidue({ levels, pitchHz }: Speech): number {
  const unvoiced = levels.filter(
    (_, i) => !pitchHz[i - 1] && !pitchHz[i] && !pitchHz[i + 1],
  );
  return Math.round(decibels(1 / quantile(unvoiced, RESIDUE_QUANTILE)));
}

/** An edge moves out only if the words run past it and reach a pause soon enough. */
function wholeWords(cue: Span, clip: Speech, clipMs: number): Span {
  const { voice, levels } = clip;
  if (!voice) return cue;

  const isSpoken = (level: number, i: number) =>
    level >= CONSONANT.level &&
    i * FRAME_MS >= voice.startMs - CONSONANT.ms &&
    i * FRAME_MS < voice.endMs + CONSONANT.ms;
  const firstMs = levels.findIndex(isSpoken) * FRAME_MS;
  const lastMs = levels.findLastIndex(isSpoken) * FRAME_MS;
  const earliestMs = Math.max(0, cue.startMs - MAX_EXTENSION_MS);
  const latestMs = cue.endMs + MAX_EXTENSION_MS;

  // A moved edge leaves room for a consonant too high for ANALYSIS_RATE to hold.
  let { startMs, endMs } = cue;
  if (firstMs < startMs && voice.startMs >= earliestMs) {
    startMs = Math.max(firstMs - CONSONANT.ms, earliestMs);
  }
  if (lastMs > endMs && voice.endMs <= latestMs) {
    endMs = Math.min(lastMs + CONSONANT.ms, latestMs, clipMs);
  }
  return { startMs, endMs };
}
