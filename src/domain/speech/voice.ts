import { clamp } from '../../utils/clamp';
import { median } from '../../utils/statistics';
import {
  durationMs,
  findRanges,
  type FrameRange,
  gapMs,
  intersect,
  sliceRange,
} from './frameRange';
import type { Loudness } from './loudness';

/** Steady noise varies by less than this. */
const MIN_HEADROOM_DB = 7;
/** A sound counts down to this share of the way from the peak to the floor. */
const SOUND_RANGE_SHARE = 0.6;
const MAX_SOUND_RANGE_DB = 25;
/** Every phrase has a syllable in this upper share of that range. */
const STRESS_RANGE_SHARE = 0.65;

const CLICK = { frames: 3, decayDb: 12 };
const STEADY_NOISE = { minFrames: 75, maxDeviationDb: 1 };
const MAX_FRAGMENT = { ms: 300, share: 0.3 };
const MIN_UNVOICED_MS = 120;
const MIN_PAUSE_MS = 240;

export interface CueFrames extends FrameRange {
  /** The learner chose the edges, so all that lies between them is wanted. */
  isExact: boolean;
}

/**
 * The frames from the cue's first word to its last, without clicks, breaths and noise.
 * They reach beyond the cue where it cuts through a phrase.
 */
export function findVoice(
  { framesDb, sustainedDb, peakDb, floorDb }: Loudness,
  pitchHz: number[],
  cue: CueFrames,
): FrameRange | null {
  const headroomDb = peakDb - floorDb;
  if (headroomDb < MIN_HEADROOM_DB) return null;

  const rangeDb = clamp(
    SOUND_RANGE_SHARE * headroomDb,
    MIN_HEADROOM_DB,
    MAX_SOUND_RANGE_DB,
  );
  const stressDb = peakDb - STRESS_RANGE_SHARE * rangeDb;
  const isStressed = (range: FrameRange) =>
    sliceRange(range, sustainedDb).some(db => db > stressDb);
  const sounds = findRanges(framesDb, db => db > peakDb - rangeDb);
  const syllables = sounds.filter((sound, i) => {
    const soundDb = sliceRange(sound, framesDb);
    const voicedFrames = sliceRange(sound, pitchHz).filter(hz => hz > 0).length;
    if (isClick(soundDb)) {
      // A word as short as "the" has a pitch, and leads into another word.
      const next = sounds[i + 1];
      const isFollowed = !!next && gapMs(sound, next) < MIN_PAUSE_MS;
      return voicedFrames >= CLICK.frames && isFollowed;
    }
    const isWhisper = durationMs(sound) >= MIN_UNVOICED_MS && isStressed(sound);
    return (voicedFrames > 0 || isWhisper) && !isSteady(soundDb);
  });
  const phrases = joinIntoPhrases(syllables)
    .filter(phrase => belongsToCue(phrase, cue))
    .filter(isStressed);
  const [first, last] = [phrases[0], phrases.at(-1)];
  return first && last ? { start: first.start, end: last.end } : null;
}

/** A tap on the screen is loudest at once and dies away faster than a vowel. */
function isClick(soundDb: number[]): boolean {
  const attackDb = Math.max(...soundDb.slice(0, CLICK.frames));
  return Math.max(...soundDb.slice(CLICK.frames)) < attackDb - CLICK.decayDb;
}

/** A fan or a hum that starts during the clip varies less in level than any voice. */
function isSteady(soundDb: number[]): boolean {
  if (soundDb.length < STEADY_NOISE.minFrames) return false;
  const medianDb = median(soundDb);
  const deviationDb = median(soundDb.map(db => Math.abs(db - medianDb)));
  return deviationDb < STEADY_NOISE.maxDeviationDb;
}

function joinIntoPhrases(syllables: FrameRange[]): FrameRange[] {
  const phrases: FrameRange[] = [];
  for (const syllable of syllables) {
    const last = phrases.at(-1);
    if (last && gapMs(last, syllable) < MIN_PAUSE_MS) last.end = syllable.end;
    else phrases.push({ ...syllable });
  }
  return phrases;
}

/** A phrase that only reaches a little way into the cue is the neighbouring line's. */
function belongsToCue(phrase: FrameRange, cue: CueFrames): boolean {
  const insideMs = durationMs(intersect(phrase, cue));
  if (cue.isExact) return insideMs > 0;
  const shorterMs = Math.min(durationMs(phrase), durationMs(cue));
  return insideMs > Math.min(MAX_FRAGMENT.ms, MAX_FRAGMENT.share * shorterMs);
}
