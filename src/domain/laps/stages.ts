import type { SubtitleSlot } from '../lines/tracks';

export const STAGES = [1, 2, 3, 4, 5] as const;
export type Stage = (typeof STAGES)[number];

export const SHADOWING_STAGE: Stage = 4;
export const LISTENING_STAGE: Stage = 5;

export const SUBTITLE_MODES = ['none', 'native', 'english', 'both'] as const;
export type SubtitleMode = (typeof SUBTITLE_MODES)[number];

export type AvailableSubtitles = Record<SubtitleSlot, boolean>;

export const MODE_OF_STAGE: Record<Stage, SubtitleMode> = {
  1: 'none',
  2: 'native',
  3: 'english',
  4: 'english',
  5: 'none',
};

export const SLOTS_OF_MODE: Record<SubtitleMode, SubtitleSlot[]> = {
  none: [],
  native: ['native'],
  english: ['english'],
  both: ['english', 'native'],
};

export function isModeAvailable(
  mode: SubtitleMode,
  available: AvailableSubtitles,
): boolean {
  return SLOTS_OF_MODE[mode].every(slot => available[slot]);
}

export function isStageAvailable(
  stage: Stage,
  available: AvailableSubtitles,
): boolean {
  return isModeAvailable(MODE_OF_STAGE[stage], available);
}
