import { median } from '../../utils/statistics';
import { semitonesBetween } from './melody';
import {
  gapMs,
  durationMs,
  type FrameRange,
  findRanges,
  sliceRange,
} from './frameRange';

const MIN_CLARITY = 0.6;
const CONFIDENT_CLARITY = 0.8;
const LOWEST_HZ = 55;
const HIGHEST_HZ = 800;
const MAX_CHANGE_SEMITONES = 3;
const MIN_SEGMENT_MS = 40;

const LOWEST_SEMITONES = -10;
const HIGHEST_SEMITONES = 13;
/** No voice moves this far in this time. */
const LEAP_SEMITONES = 8;
const LEAP_MS = 40;

/** One frame's pitch, and from 0 to 1 how clearly it was heard. */
export interface PitchEstimate {
  hz: number;
  clarity: number;
}

/** Frames whose pitch moves without a break. */
interface VoicedSegment extends FrameRange {
  hz: number[];
}

/** Keeps only continuous pitch, because tracking errors jump from frame to frame. */
export function findVoicedSegments(
  estimates: PitchEstimate[],
): VoicedSegment[] {
  return findRanges(estimates, isPossible, isContinuous)
    .filter(range => durationMs(range) >= MIN_SEGMENT_MS)
    .filter(range => sliceRange(range, estimates).some(isConfident))
    .map(range => ({
      ...range,
      hz: sliceRange(range, estimates).map(({ hz }) => hz),
    }));
}

/** Drops the segments that are an octave error or an instrument, not the speaker. */
export function withoutOutliers(
  segments: VoicedSegment[],
  medianHz: number,
): VoicedSegment[] {
  const heightOf = (segment: VoicedSegment) =>
    semitonesBetween(medianHz, median(segment.hz));
  const octaveErrors = segments.flatMap((segment, i) => {
    const next = segments[i + 1];
    if (!next || !isLeap(segment, next)) return [];
    return Math.abs(heightOf(segment)) > Math.abs(heightOf(next))
      ? segment
      : next;
  });

  return segments.filter(segment => {
    const height = heightOf(segment);
    const isInRange = height >= LOWEST_SEMITONES && height <= HIGHEST_SEMITONES;
    return isInRange && !octaveErrors.includes(segment);
  });
}

function isPossible({ hz, clarity }: PitchEstimate): boolean {
  return clarity >= MIN_CLARITY && hz >= LOWEST_HZ && hz <= HIGHEST_HZ;
}

function isConfident({ clarity }: PitchEstimate): boolean {
  return clarity >= CONFIDENT_CLARITY;
}

function isContinuous(from: PitchEstimate, to: PitchEstimate): boolean {
  return Math.abs(semitonesBetween(from.hz, to.hz)) <= MAX_CHANGE_SEMITONES;
}

function isLeap(from: VoicedSegment, to: VoicedSegment): boolean {
  const semitones = semitonesBetween(from.hz.at(-1) ?? 0, to.hz[0] ?? 0);
  return gapMs(from, to) <= LEAP_MS && Math.abs(semitones) >= LEAP_SEMITONES;
}
