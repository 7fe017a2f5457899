import type { Stage } from '../laps/stages';
import type { SoundTrack } from './video';

export const SPEEDS = [0.5, 0.75, 1, 1.25, 1.5, 1.75, 2];
/** A player may end this much sooner than the file says. */
export const END_SLACK_MS = 250;
const SAME_LENGTH_MS = 1000;

/** Which pair of buttons the iOS lock screen shows. Android shows both. */
export type LockScreenButtons = 'seconds' | 'lines';

/** A video in the app's storage. */
export interface FilmVideo {
  videoPath: string;
  durationMs: number;
  soundTracks: SoundTrack[];
}

export interface Film extends FilmVideo {
  id: string;
  title: string;
  englishSubtitleId: string | null;
  nativeSubtitleId: string | null;
  currentStage: Stage;
  lastPositionMs: number;
  /** The line last practised in Shadowing. */
  lastLineId: string | null;
  speed: number;
  audioTrackId: string | null;
  lockScreenButtons: LockScreenButtons;
  createdAt: string;
  updatedAt: string;
}

export function newFilm(
  start: FilmVideo & Pick<Film, 'id' | 'title' | 'createdAt'>,
): Film {
  return {
    ...start,
    englishSubtitleId: null,
    nativeSubtitleId: null,
    currentStage: 1,
    lastPositionMs: 0,
    lastLineId: null,
    speed: 1,
    audioTrackId: null,
    lockScreenButtons: 'seconds',
    updatedAt: start.createdAt,
  };
}

export function isSameLength(a: FilmVideo, b: FilmVideo): boolean {
  return Math.abs(a.durationMs - b.durationMs) <= SAME_LENGTH_MS;
}
