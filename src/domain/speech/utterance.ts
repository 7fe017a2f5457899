import { correlation } from '../../utils/statistics';
import type { Span } from '../span';
import { type FrameRange, framesOf, sliceRange } from './frameRange';
import { decibels } from './loudness';
import { melodyOf } from './melody';
import { FRAME_MS, type Speech } from './speech';

/** The silence of a stop consonant lasts up to this long. A longer one is a pause. */
const MAX_CLOSURE_MS = 120;
const AUDIBLE_RANGE_SHARE = 0.65;

/** Music can hide this much of the first or last word. */
const MAX_HIDDEN_FRAMES = 10;
/** A voiced frame is surely the actor's if it is this near the peak, or this far above the floor. */
const SURE_VOWEL_DB = { belowPeak: 8, aboveFloor: 28 };
const MIN_FIT_CORRELATION = 0.7;
const FIT_CANDIDATES = 16;
const ENVELOPE_POINTS = 60;

export interface Frame {
  atMs: number;
  loudnessDb: number;
  trebleDb: number;
  semitones: number | null;
}

/** How a line was said, from its first word to its last. */
export interface Utterance {
  /** Every frame but those of the pauses. */
  frames: Frame[];
  spokenMs: number;
  totalMs: number;
}

/** The voice without its faint edges, which noise may hide in the other clip. */
export function audibleFrames(
  { levels }: Speech,
  voice: Span,
  rangeDb: number,
): FrameRange {
  const { start, end } = framesOf(voice);
  const isWord = (level: number, i: number) =>
    i >= start && i < end && isAudible(decibels(level), rangeDb);
  return {
    start: levels.findIndex(isWord),
    end: levels.findLastIndex(isWord) + 1,
  };
}

/**
 * Music hides faint syllables and adds false ones, so beyond its sure vowels the
 * original's edges are in doubt. This takes those that fit the take best, if any fit well.
 */
export function fitEdges(
  original: Speech,
  found: FrameRange,
  takeLevels: number[],
): FrameRange {
  const { levels, pitchHz, headroomDb } = original;
  const { belowPeak, aboveFloor } = SURE_VOWEL_DB;
  const sureDb = Math.min(-belowPeak, aboveFloor - headroomDb);
  const isSure = (level: number, i: number) =>
    i >= found.start &&
    i < found.end &&
    !!pitchHz[i] &&
    decibels(level) > sureDb;
  if (!levels.some(isSure)) return found;

  const earliest = Math.max(0, found.start - MAX_HIDDEN_FRAMES);
  const latest = Math.min(levels.length, found.end + MAX_HIDDEN_FRAMES);
  const starts = spread(earliest, levels.findIndex(isSure), FIT_CANDIDATES);
  const ends = spread(levels.findLastIndex(isSure) + 1, latest, FIT_CANDIDATES);
  const takeEnvelope = envelopeOf(takeLevels);
  const fitOf = (range: FrameRange) =>
    correlation(envelopeOf(sliceRange(range, levels)), takeEnvelope);

  let best = { range: found, fit: Math.max(MIN_FIT_CORRELATION, fitOf(found)) };
  for (const start of new Set(starts)) {
    for (const end of new Set(ends)) {
      const fit = fitOf({ start, end });
      if (fit > best.fit) best = { range: { start, end }, fit };
    }
  }
  return best.range;
}

/** Whatever lies more than `rangeDb` below the voice's peak counts as equally quiet. */
export function utteranceOf(
  speech: Speech,
  words: FrameRange,
  rangeDb: number,
): Utterance {
  const all = sliceRange(
    words,
    melodyOf(speech).map((semitones, i) => ({
      atMs: i * FRAME_MS,
      loudnessDb: Math.max(-rangeDb, decibels(speech.levels[i] ?? 0)),
      trebleDb: Math.max(-rangeDb, speech.trebleDb[i] ?? 0),
      semitones,
    })),
  );
  const frames = all.filter((_, i) =>
    all
      .slice(Math.max(0, i - MAX_CLOSURE_MS / FRAME_MS), i + 1)
      .some(frame => isAudible(frame.loudnessDb, rangeDb)),
  );
  return {
    frames,
    spokenMs: frames.length * FRAME_MS,
    totalMs: all.length * FRAME_MS,
  };
}

function envelopeOf(levels: number[]): number[] {
  return spread(0, levels.length - 1, ENVELOPE_POINTS).map(i => levels[i] ?? 0);
}

/** Evenly spaced whole numbers. */
function spread(first: number, last: number, length: number): number[] {
  const stride = (last - first) / (length - 1);
  return Array.from({ length }, (_, i) => Math.round(first + i * stride));
}

function isAudible(loudnessDb: number, rangeDb: number): boolean {
  return loudnessDb > -AUDIBLE_RANGE_SHARE * rangeDb;
}
