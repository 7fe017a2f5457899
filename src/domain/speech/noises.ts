import { median } from '../../utils/statistics';
import { durationMs, type FrameRange, sliceRange } from './frameRange';

const CLICK_FRAMES = 3;
const CLICK_DECAY_DB = 12;
const MIN_STEADY_MS = 1500;
const MAX_STEADY_DEVIATION_DB = 1;

/** A tap on the screen is loudest at once and dies away faster than any vowel. */
export function isClick(sound: FrameRange, framesDb: number[]): boolean {
  const soundDb = sliceRange(sound, framesDb);
  const attackDb = Math.max(...soundDb.slice(0, CLICK_FRAMES));
  return soundDb
    .slice(CLICK_FRAMES)
    .every(db => db < attackDb - CLICK_DECAY_DB);
}

/** A fan or a hum that sets in after a quiet start varies less in level than any voice. */
export function isSteadyNoise(sound: FrameRange, framesDb: number[]): boolean {
  if (durationMs(sound) < MIN_STEADY_MS) return false;
  const soundDb = sliceRange(sound, framesDb);
  const usualDb = median(soundDb);
  return (
    median(soundDb.map(db => Math.abs(db - usualDb))) < MAX_STEADY_DEVIATION_DB
  );
}
