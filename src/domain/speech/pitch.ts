import { PitchDetector } from 'pitchy';

import { clamp } from '../../utils/clamp';
import { median } from '../../utils/statistics';
import { PITCH_RATE } from './bands';
import { findRanges, type FrameRange, gapMs, sliceRange } from './frameRange';
import type { Loudness } from './loudness';
import { semitonesBetween } from './melody';
import { FRAME_MS } from './speech';

/** 32 ms: two periods of a deep voice. One sample more would double pitchy's FFT. */
const WINDOW_SAMPLES = 128;

// pitchy takes the shortest period that fits at least this well beside the best.
const STRICT_THRESHOLD = 0.9;
const LENIENT_THRESHOLD = 0.7;
const DOUBTFUL_SEMITONES = -6;

/** A frame gets a pitch if it is this far above the floor, within bounds below the peak. */
const GATE_DB = { aboveFloor: 4, lowest: -27, highest: -10 };

const MIN_CLARITY = 0.6;
const CONFIDENT_CLARITY = 0.8;
const MAX_CHANGE_SEMITONES = 3;
const VOICE_HZ = { min: 55, max: 800 };
/** A speaker stays within this range around their median pitch. */
const SPEAKER_SEMITONES = { min: -10, max: 13 };
/** No voice moves this far in this time. */
const LEAP = { semitones: 8, ms: 40 };

interface PitchEstimate {
  hz: number;
  /** How periodic the frame is, from 0 to 1. */
  clarity: number;
}

/** Frames whose pitch moves without a break. */
interface Segment extends FrameRange {
  hz: number[];
}

/** The pitch of each frame, or 0 where it is unvoiced. The speaker is the one in the cue. */
export function* trackPitch(
  pitchBand: Float32Array,
  { framesDb, peakDb, floorDb }: Loudness,
  cue: FrameRange,
): Generator<void, number[]> {
  const detector = PitchDetector.forFloat32Array(WINDOW_SAMPLES);
  const padded = new Float32Array(pitchBand.length + WINDOW_SAMPLES);
  padded.set(pitchBand, WINDOW_SAMPLES / 2);

  function estimateAt(frame: number, threshold: number): PitchEstimate {
    const start = (frame * FRAME_MS * PITCH_RATE) / 1000;
    const samples = padded.subarray(start, start + WINDOW_SAMPLES);
    detector.clarityThreshold = threshold;
    const [hz, clarity] = detector.findPitch(samples, PITCH_RATE);
    return { hz, clarity };
  }

  const { aboveFloor, lowest, highest } = GATE_DB;
  const gateDb = peakDb + clamp(floorDb + aboveFloor - peakDb, lowest, highest);
  const estimates = framesDb.map(() => ({ hz: 0, clarity: 0 }));
  for (const [i, db] of framesDb.entries()) {
    if (db > gateDb) estimates[i] = estimateAt(i, STRICT_THRESHOLD);
    yield;
  }

  // Noise often pulls an estimate an octave down, so low ones are made again.
  // The lenient threshold would read thin voices an octave high if used everywhere.
  const inCue = findSegments(sliceRange(cue, estimates));
  const medianHz = median(inCue.flatMap(segment => segment.hz));
  for (const [i, { hz }] of estimates.entries()) {
    if (hz > 0 && semitonesBetween(medianHz, hz) < DOUBTFUL_SEMITONES) {
      estimates[i] = estimateAt(i, LENIENT_THRESHOLD);
    }
    yield;
  }

  const pitchHz = estimates.map(() => 0);
  for (const segment of withoutOutliers(findSegments(estimates), medianHz)) {
    pitchHz.splice(segment.start, segment.hz.length, ...segment.hz);
  }
  return pitchHz;
}

/** Keeps only continuous pitch, because tracking errors jump from frame to frame. */
function findSegments(estimates: PitchEstimate[]): Segment[] {
  const isPossible = ({ hz, clarity }: PitchEstimate) =>
    clarity >= MIN_CLARITY && hz >= VOICE_HZ.min && hz <= VOICE_HZ.max;
  const isContinuous = (from: PitchEstimate, to: PitchEstimate) =>
    Math.abs(semitonesBetween(from.hz, to.hz)) <= MAX_CHANGE_SEMITONES;

  return findRanges(estimates, isPossible, isContinuous).flatMap(range => {
    const own = sliceRange(range, estimates);
    const isConfident = own.some(({ clarity }) => clarity >= CONFIDENT_CLARITY);
    const hz = own.map(estimate => estimate.hz);
    return isConfident && hz.length > 1 ? { ...range, hz } : [];
  });
}

/** Drops the segments that are an octave error or an instrument, not the speaker. */
function withoutOutliers(segments: Segment[], medianHz: number): Segment[] {
  const heightOf = ({ hz }: Segment) => semitonesBetween(medianHz, median(hz));
  const octaveErrors = segments.flatMap((from, i) => {
    const to = segments[i + 1];
    if (!to || gapMs(from, to) > LEAP.ms) return [];
    const leap = semitonesBetween(from.hz.at(-1) ?? 0, to.hz[0] ?? 0);
    if (Math.abs(leap) < LEAP.semitones) return [];
    return Math.abs(heightOf(from)) > Math.abs(heightOf(to)) ? from : to;
  });

  const { min, max } = SPEAKER_SEMITONES;
  return segments.filter(segment => {
    const height = heightOf(segment);
    return height >= min && height <= max && !octaveErrors.includes(segment);
  });
}
