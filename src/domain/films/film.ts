import { LISTENING_STAGE, type Stage, type SubtitleMode } from '../laps/stages';
import type { SoundTrack } from './video';

export const SPEEDS = [0.5, 0.75, 1, 1.25, 1.5, 1.75, 2];
/** A player may end this much sooner than the file says. */
export const END_SLACK_MS = 250;
const SAME_LENGTH_MS = 1000;

/** Which pair of buttons the iOS lock screen shows. Android shows both. */
export type LockScreenButtons = 'seconds' | 'lines';

export interface ShadowingOptions {
  isLooping: boolean;
  /** A pause after each pass, in which to say the line. */
  hasGap: boolean;
  speed: number;
  isWholeSentence: boolean;
}

export const DEFAULT_SHADOWING_OPTIONS: ShadowingOptions = {
  isLooping: true,
  hasGap: false,
  speed: 1,
  isWholeSentence: false,
};

/** A video in the app's storage. */
export interface FilmVideo {
  videoPath: string;
  durationMs: number;
  soundTracks: SoundTrack[];
  /** Width over height. Null for a film that release 1.0.0 stored, until it is next opened. */
  aspectRatio: number | null;
}

export interface Film extends FilmVideo {
  id: string;
  title: string;
  stillPath: string | null;
  englishSubtitleId: string | null;
  nativeSubtitleId: string | null;
  currentStage: Stage;
  /** The line last practised in Shadowing. */
  lastLineId: string | null;
  audioTrackId: string | null;
  /** Null for the stage's own subtitles. */
  subtitleMode: SubtitleMode | null;
  isAudioOnly: boolean;
  lockScreenButtons: LockScreenButtons;
  shadowingOptions: ShadowingOptions;
  createdAt: string;
  /** When the film was last played or practised. */
  updatedAt: string;
}

export function newFilm(
  start: FilmVideo & Pick<Film, 'id' | 'title' | 'createdAt'>,
): Film {
  return {
    ...start,
    stillPath: null,
    englishSubtitleId: null,
    nativeSubtitleId: null,
    currentStage: 1,
    lastLineId: null,
    audioTrackId: null,
    subtitleMode: null,
    isAudioOnly: false,
    lockScreenButtons: 'seconds',
    shadowingOptions: DEFAULT_SHADOWING_OPTIONS,
    updatedAt: start.createdAt,
  };
}

/** The learner's choices in the Player last until the stage changes. */
export function stageChange(currentStage: Stage): Partial<Film> {
  return { currentStage, subtitleMode: null, isAudioOnly: false };
}

export function playsInBackground(film: Film): boolean {
  return film.isAudioOnly || film.currentStage === LISTENING_STAGE;
}

export function isSameLength(a: FilmVideo, b: FilmVideo): boolean {
  return Math.abs(a.durationMs - b.durationMs) <= SAME_LENGTH_MS;
}
