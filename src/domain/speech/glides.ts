import { median } from '../../utils/statistics';
import { semitonesBetween } from './melody';
import { gapMs, durationMs, type Run, runsOf, within } from './runs';

const FAINT_CLARITY = 0.6;
const SURE_CLARITY = 0.8;
const LOWEST_HZ = 55;
const HIGHEST_HZ = 800;
const MAX_STEP_SEMITONES = 3;
const MIN_GLIDE_MS = 40;

const LOWEST_SEMITONES = -10;
const HIGHEST_SEMITONES = 13;
/** No voice moves this far in this time. */
const LEAP_SEMITONES = 8;
const LEAP_MS = 40;

/** One frame's pitch, and from 0 to 1 how clearly it was heard. */
export interface Guess {
  hz: number;
  clarity: number;
}

/** Frames whose pitch moves without a break. */
interface Glide extends Run {
  hz: number[];
}

/** A voice glides from frame to frame, and is clear somewhere on the way. Errors jump about. */
export function findGlides(guesses: Guess[]): Glide[] {
  return runsOf(guesses, isPossible, isSmallStep)
    .filter(run => durationMs(run) >= MIN_GLIDE_MS)
    .filter(run => within(run, guesses).some(isSure))
    .map(run => ({ ...run, hz: within(run, guesses).map(({ hz }) => hz) }));
}

/** Drops the glides that are an octave error or an instrument, not the speaker. */
export function withoutStrays(glides: Glide[], middleHz: number): Glide[] {
  const heightOf = (glide: Glide) =>
    semitonesBetween(middleHz, median(glide.hz));
  const leapers = glides.flatMap((glide, i) => {
    const next = glides[i + 1];
    if (!next || !isLeap(glide, next)) return [];
    return Math.abs(heightOf(glide)) > Math.abs(heightOf(next)) ? glide : next;
  });

  return glides.filter(glide => {
    const height = heightOf(glide);
    const isInRange = height >= LOWEST_SEMITONES && height <= HIGHEST_SEMITONES;
    return isInRange && !leapers.includes(glide);
  });
}

function isPossible({ hz, clarity }: Guess): boolean {
  return clarity >= FAINT_CLARITY && hz >= LOWEST_HZ && hz <= HIGHEST_HZ;
}

function isSure({ clarity }: Guess): boolean {
  return clarity >= SURE_CLARITY;
}

function isSmallStep(from: Guess, to: Guess): boolean {
  return Math.abs(semitonesBetween(from.hz, to.hz)) <= MAX_STEP_SEMITONES;
}

function isLeap(from: Glide, to: Glide): boolean {
  const semitones = semitonesBetween(from.hz.at(-1) ?? 0, to.hz[0] ?? 0);
  return gapMs(from, to) <= LEAP_MS && Math.abs(semitones) >= LEAP_SEMITONES;
}
