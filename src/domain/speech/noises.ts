import { median } from '../../utils/statistics';
import { durationMs, type Run, within } from './runs';

const CLICK_FRAMES = 3;
const CLICK_DECAY_DB = 12;
const MIN_DRONE_MS = 1500;
const DRONE_WAVER_DB = 1;

/** A tap on the screen is loudest at once and dies away faster than any vowel. */
export function isClick(sound: Run, framesDb: number[]): boolean {
  const soundDb = within(sound, framesDb);
  const attackDb = Math.max(...soundDb.slice(0, CLICK_FRAMES));
  return soundDb
    .slice(CLICK_FRAMES)
    .every(db => db < attackDb - CLICK_DECAY_DB);
}

/** A fan or a hum that sets in after a quiet start keeps its level as no voice does. */
export function isDrone(sound: Run, framesDb: number[]): boolean {
  if (durationMs(sound) < MIN_DRONE_MS) return false;
  const soundDb = within(sound, framesDb);
  const usualDb = median(soundDb);
  return median(soundDb.map(db => Math.abs(db - usualDb))) < DRONE_WAVER_DB;
}
