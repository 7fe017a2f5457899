import { type DynamicRange, dynamicRangeDb, type Loudness } from './loudness';
import { isClick, isSteadyNoise } from './noises';
import {
  durationMs,
  gapMs,
  type FrameRange,
  findRanges,
  sliceRange,
} from './frameRange';
import { FRAME_MS } from './speech';

/** Steady noise wavers by less than this. */
const MIN_HEADROOM_DB = 7;
const SOUND_RANGE: DynamicRange = { share: 0.6, minDb: 8, maxDb: 25 };
/** Every phrase gets at least this near to the peak. */
const STRESS_RANGE: DynamicRange = { share: 0.42, minDb: 6, maxDb: 16 };

const MAX_CONSONANT_MS = 300;
const MIN_UNVOICED_MS = 120;
const MAX_GAP_MS = 300;
const MAX_FRAGMENT_MS = 300;

/** The frames from the first word to the last, without the clicks, breaths and music around them. */
export function findVoice(
  loudness: Loudness,
  pitchHz: number[],
): FrameRange | null {
  const { framesDb, sustainedDb, peakDb, floorDb, recorded } = loudness;
  const headroomDb = peakDb - floorDb;
  if (headroomDb < MIN_HEADROOM_DB) return null;

  const soundDb = peakDb - dynamicRangeDb(SOUND_RANGE, headroomDb);
  const stressDb = peakDb - dynamicRangeDb(STRESS_RANGE, headroomDb);
  const isStressed = (range: FrameRange) =>
    sliceRange(range, sustainedDb).some(db => db > stressDb);
  const isSyllable = (sound: FrameRange) =>
    sliceRange(sound, pitchHz).some(isVoiced) ||
    (durationMs(sound) >= MIN_UNVOICED_MS && isStressed(sound));

  const syllables = findRanges(framesDb, db => db > soundDb)
    .filter(
      sound => !isClick(sound, framesDb) && !isSteadyNoise(sound, framesDb),
    )
    .filter(isSyllable)
    .map(syllable => aroundVowels(syllable, pitchHz));
  const phrases = joinIntoPhrases(syllables).filter(isStressed);
  return (
    extentOf(phrases.filter(phrase => !isFragment(phrase, recorded))) ??
    extentOf(phrases)
  );
}

function isVoiced(hz: number): boolean {
  return hz > 0;
}

/** Consonants keep close to a vowel, so whatever runs on further is music. */
function aroundVowels(sound: FrameRange, pitchHz: number[]): FrameRange {
  const vowels = extentOf(findRanges(sliceRange(sound, pitchHz), isVoiced));
  if (!vowels) return sound;
  const reach = MAX_CONSONANT_MS / FRAME_MS;
  return {
    start: Math.max(sound.start, sound.start + vowels.start - reach),
    end: Math.min(sound.end, sound.start + vowels.end + reach),
  };
}

function joinIntoPhrases(syllables: FrameRange[]): FrameRange[] {
  const phrases: FrameRange[] = [];
  for (const syllable of syllables) {
    const phrase = phrases.at(-1);
    if (phrase && gapMs(phrase, syllable) <= MAX_GAP_MS) {
      phrase.end = syllable.end;
    } else {
      phrases.push({ ...syllable });
    }
  }
  return phrases;
}

/** A scrap that the clip's edge cuts through belongs to the neighbouring line. */
function isFragment(phrase: FrameRange, recorded: FrameRange): boolean {
  const isCut = phrase.start < recorded.start || phrase.end > recorded.end;
  return isCut && durationMs(phrase) <= MAX_FRAGMENT_MS;
}

function extentOf(ranges: FrameRange[]): FrameRange | null {
  const [first, last] = [ranges[0], ranges.at(-1)];
  return first && last ? { start: first.start, end: last.end } : null;
}
