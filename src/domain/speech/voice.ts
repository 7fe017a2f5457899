import type { Loudness } from './loudness';
import { durationMs, gapMs, type Run, runsOf, within } from './runs';
import { median } from '../../utils/statistics';

/** Steady noise wavers by less than this. */
const MIN_HEADROOM_DB = 7;

// How far below the peak a sound, and a word's loudest part, may lie. Over
// music they lie closer, at a share of the way down to the floor.
const SOUND_DEPTH_DB = 25;
const SOUND_DEPTH_SHARE = 0.6;
const WORD_DEPTH_DB = 16;
const WORD_DEPTH_SHARE = 0.42;

const CLICK_FRAMES = 3;
const CLICK_DECAY_DB = 12;
const MIN_DRONE_MS = 1500;
const DRONE_WAVER_DB = 1;
const MIN_WHISPER_MS = 120;
const MAX_GAP_MS = 300;
const MAX_FRAGMENT_MS = 300;

/** The frames from the first word to the last, without the clicks and breaths around them. */
export function findVoice(loudness: Loudness, pitchHz: number[]): Run | null {
  const { framesDb, heldDb, peakDb, floorDb, recorded } = loudness;
  const headroomDb = peakDb - floorDb;
  if (headroomDb < MIN_HEADROOM_DB) return null;

  const soundDb =
    peakDb - Math.min(SOUND_DEPTH_DB, SOUND_DEPTH_SHARE * headroomDb);
  const wordDb =
    peakDb - Math.min(WORD_DEPTH_DB, WORD_DEPTH_SHARE * headroomDb);
  const isLoud = (run: Run) => within(run, heldDb).some(db => db > wordDb);
  const isSpoken = (run: Run) => within(run, pitchHz).some(hz => hz > 0);
  const isWhispered = (run: Run) =>
    durationMs(run) >= MIN_WHISPER_MS && isLoud(run);

  const syllables = runsOf(framesDb, db => db > soundDb)
    .filter(sound => !isClick(sound, framesDb) && !isDrone(sound, framesDb))
    .filter(sound => isSpoken(sound) || isWhispered(sound));
  const phrases = joinIntoPhrases(syllables).filter(isLoud);
  return (
    extentOf(phrases.filter(phrase => !isFragment(phrase, recorded))) ??
    extentOf(phrases)
  );
}

/** A tap on the screen is loudest at once and dies away faster than any vowel. */
function isClick(sound: Run, framesDb: number[]): boolean {
  const soundDb = within(sound, framesDb);
  const attackDb = Math.max(...soundDb.slice(0, CLICK_FRAMES));
  return soundDb
    .slice(CLICK_FRAMES)
    .every(db => db < attackDb - CLICK_DECAY_DB);
}

/** A fan or a hum that sets in after a quiet start keeps its level as no voice does. */
function isDrone(sound: Run, framesDb: number[]): boolean {
  if (durationMs(sound) < MIN_DRONE_MS) return false;
  const soundDb = within(sound, framesDb);
  const usualDb = median(soundDb);
  return median(soundDb.map(db => Math.abs(db - usualDb))) < DRONE_WAVER_DB;
}

function joinIntoPhrases(syllables: Run[]): Run[] {
  const phrases: Run[] = [];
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
function isFragment(phrase: Run, recorded: Run): boolean {
  const isCut = phrase.start < recorded.start || phrase.end > recorded.end;
  return isCut && durationMs(phrase) <= MAX_FRAGMENT_MS;
}

function extentOf(runs: Run[]): Run | null {
  const [first, last] = [runs[0], runs.at(-1)];
  return first && last ? { start: first.start, end: last.end } : null;
}
