import { createYielder } from '../../utils/createYielder';
import { firstIndexWhere } from '../../utils/firstIndexWhere';
import { mean } from '../../utils/statistics';
import { lengthOf, type Span } from '../span';
import type { Cue } from './cue';
import {
  ACTIVITY_FRAME_MS,
  prefixSums,
  speechActivity,
} from './speechActivity';
import { spokenText } from './spokenText';
import { ignoreSmallShift, RATES, type Timing } from './timing';
import {
  bestTiming,
  emptyScores,
  findPeak,
  MAX_OFFSET_MS,
  MIN_CUES,
  OFFSET_STEP_MS,
  type Peak,
  withoutEffects,
} from './timingSearch';
import { wordsOf } from './wordsOf';

/** Resolves to the decoder's channels at ANALYSIS_RATE. */
export type ReadSound = (span: Span) => Promise<Float32Array[]>;

const EXCERPT_MS = 20_000;
/** Together they are under a tenth of a two-hour film. */
const MAX_EXCERPTS = 32;
/** In fewer excerpts than this, one chance match can decide the result. */
const MIN_EXCERPTS = 8;
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

// A cue stays on screen after its words end, so their length is estimated from the text.
const UTTERANCE_BASE_MS = 300;
const MS_PER_LETTER = 75;
/** Kana, Han and Hangul. Each is a syllable, so it counts as two letters. */
const SYLLABIC_LETTERS = /[\u3041-\u9fff\uac00-\ud7a3]/g;

/** The peak must stand this many standard deviations above chance. */
const MIN_Z_SCORE = 6.5;
/** It must also stand this many times further above chance than the runner-up. */
const MIN_LEAD_RATIO = 1.8;
const NEARBY_STEPS = 15_000 / OFFSET_STEP_MS;
const MIN_RATE_GAIN = 1.03;
/** Close rates score alike, so reading goes on until one leads by this many times. */
const SETTLED_RATE_RATIO = 1.3;
/** A file for another cut has a second peak, which a few excerpts can miss. */
const SETTLED_LEAD_RATIO = 2.5;

/** The usual time by which a cue starts before its words. Subtitlers differ by 300 ms either way. */
const CUE_LEAD_MS = 100;

/**
 * The timing that puts `cues`, which are in time order, on the film's speech,
 * or null when it is not sure. `onProgress` gets the share of the planned
 * excerpts that are read, which stays under 1 if it is sure early.
 */
export async function fitToSound(
  cues: Cue[],
  durationMs: number,
  readSound: ReadSound,
  onProgress?: (share: number) => void,
): Promise<Timing | null> {
  const utterances = await estimateUtterances(cues);
  if (utterances.length < MIN_CUES) return null;

  const yieldIfBusy = createYielder();
  const excerpts = chooseExcerpts(utterances, durationMs);
  const scoresByRate = new Map(RATES.map(rate => [rate, emptyScores()]));
  let timing: Timing | null = null;

  for (const [index, excerpt] of excerpts.entries()) {
    const activitySums = prefixSums(
      await speechActivity(await readSound(excerpt)),
    );
    const peaks: Peak[] = [];
    for (const [rate, scores] of scoresByRate) {
      await yieldIfBusy();
      for (const utterance of inExcerptTime(excerpt, utterances, rate)) {
        addScores(scores, utterance, activitySums);
      }
      peaks.push(findPeak(rate, scores));
    }

    const read = excerpts.slice(0, index + 1);
    onProgress?.(read.length / excerpts.length);
    const best = bestTiming(peaks, MIN_RATE_GAIN);
    const isSure =
      best && isClear(best) && countHeard(utterances, read, best) >= MIN_CUES;
    timing = isSure ? toTiming(best, utterances) : null;
    if (isSure && read.length >= MIN_EXCERPTS && isSettled(best, peaks)) break;
  }
  return timing;
}

/** When each cue's words are said, in the file's own time. */
async function estimateUtterances(cues: Cue[]): Promise<Span[]> {
  const yieldIfBusy = createYielder();
  const utterances: Span[] = [];
  for (const { startMs, endMs, text } of cues) {
    await yieldIfBusy();
    const words = wordsOf(spokenText(text));
    if (words === '') continue;

    const letters = words.replace(SYLLABIC_LETTERS, '$&$&');
    const spokenMs = UTTERANCE_BASE_MS + MS_PER_LETTER * letters.length;
    utterances.push({ startMs, endMs: Math.min(endMs, startMs + spokenMs) });
  }
  return withoutEffects(utterances);
}

/** Parts of the film that are rich in cues, ordered so that the first few already span it. */
function chooseExcerpts(utterances: Span[], durationMs: number): Span[] {
  const parts: Span[] = [];
  for (let startMs = 0; startMs < durationMs; startMs += EXCERPT_MS) {
    parts.push({ startMs, endMs: Math.min(startMs + EXCERPT_MS, durationMs) });
  }
  const weights = parts.map(part => withinReach(part, utterances, 1).length);

  const excerpts: Span[] = [];
  while (excerpts.length < MAX_EXCERPTS) {
    // Multiples of the golden ratio fall evenly between 0 and 1, however many are taken.
    const share = ((excerpts.length + 1) * GOLDEN_RATIO) % 1;
    const sums = prefixSums(weights);
    const target = share * (sums.at(-1) ?? 0);
    const index = firstIndexWhere(sums, sum => sum > target) - 1;
    const part = parts[index];
    if (!part) break;
    excerpts.push(part);
    weights[index] = 0;
  }
  return excerpts;
}

/** The utterances that some offset could put in the excerpt. */
function withinReach(excerpt: Span, utterances: Span[], rate: number): Span[] {
  const indexAt = (filmMs: number): number =>
    firstIndexWhere(utterances, ({ startMs }) => startMs * rate >= filmMs);
  return utterances.slice(
    indexAt(excerpt.startMs - MAX_OFFSET_MS),
    indexAt(excerpt.endMs + MAX_OFFSET_MS),
  );
}

/** The utterances within reach, timed from the excerpt's start. */
function inExcerptTime(
  excerpt: Span,
  utterances: Span[],
  rate: number,
): Span[] {
  return withinReach(excerpt, utterances, rate).map(({ startMs, endMs }) => ({
    startMs: startMs * rate - excerpt.startMs,
    endMs: endMs * rate - excerpt.startMs,
  }));
}

/** Adds to each offset's score the speech activity that the utterance would cover there. */
function addScores(
  scores: number[],
  utterance: Span,
  activitySums: number[],
): void {
  const frameCount = activitySums.length - 1;
  const length = Math.round(lengthOf(utterance) / ACTIVITY_FRAME_MS);
  const earliest = Math.round(
    (utterance.startMs - MAX_OFFSET_MS) / ACTIVITY_FRAME_MS,
  );
  const framesPerStep = OFFSET_STEP_MS / ACTIVITY_FRAME_MS;
  const firstStep = Math.max(
    0,
    Math.ceil(-(earliest + length) / framesPerStep),
  );

  for (let step = firstStep; step < scores.length; step++) {
    const start = earliest + step * framesPerStep;
    if (start >= frameCount) break;
    const before = activitySums[Math.max(start, 0)] ?? 0;
    const through = activitySums[Math.min(start + length, frameCount)] ?? 0;
    scores[step] = (scores[step] ?? 0) + through - before;
  }
}

function isClear({ score, runnerUpScore, before, after }: Peak): boolean {
  // Scores vary most where a scene's cues pass over a scene of talk, so the peak
  // must also stand out among the rises near it. The troughs there are its own.
  const nearbyRises = [
    ...before.slice(-NEARBY_STEPS),
    ...after.slice(0, NEARBY_STEPS),
  ].filter(other => other > 0);
  const spread = Math.max(
    rootMeanSquare(nearbyRises),
    rootMeanSquare([...before, ...after]),
  );
  return score > MIN_Z_SCORE * spread && score > MIN_LEAD_RATIO * runnerUpScore;
}

/** Speech activity averages zero, so this is the deviation of scores that chance gives. */
function rootMeanSquare(scores: number[]): number {
  return Math.sqrt(mean(scores.map(score => score * score)));
}

/** How many utterances the timing puts in the excerpts. */
function countHeard(
  utterances: Span[],
  excerpts: Span[],
  { rate, offsetMs }: Timing,
): number {
  return excerpts.flatMap(excerpt =>
    inExcerptTime(excerpt, utterances, rate)
      .map(({ startMs }) => startMs + offsetMs)
      .filter(startMs => startMs >= 0 && startMs < lengthOf(excerpt)),
  ).length;
}

/** Whether more of the sound is unlikely to change the result. */
function isSettled(best: Peak, peaks: Peak[]): boolean {
  const otherRates = peaks.filter(peak => peak !== best);
  return (
    best.score > SETTLED_LEAD_RATIO * best.runnerUpScore &&
    otherRates.every(({ score }) => best.score > SETTLED_RATE_RATIO * score)
  );
}

function toTiming({ rate, offsetMs }: Peak, utterances: Span[]): Timing {
  return ignoreSmallShift(
    { rate, offsetMs: offsetMs - CUE_LEAD_MS },
    utterances,
  );
}
