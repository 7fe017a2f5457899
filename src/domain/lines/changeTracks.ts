import type { Film } from '../films/film';
import { matchToEnglish, UNMATCHED } from './drafts';
import { filmTiming, type Tracks } from './tracks';

/** Puts new tracks, or null, in their slots, and fits the native one to the English again. */
export function changeTracks(before: Tracks, change: Partial<Tracks>): Tracks {
  const { english, native } = { ...before, ...change };
  if (!native) return { english, native };

  // A native track that stays must not move because the English timing has gone.
  const unmatched =
    native === before.native
      ? { timing: filmTiming(before, 'native'), isMatched: false }
      : UNMATCHED;
  const match = english && matchToEnglish(native.cues, english.cues);
  return { english, native: { ...native, ...(match ?? unmatched) } };
}

export function subtitleIdsOf(
  tracks: Tracks,
): Pick<Film, 'englishSubtitleId' | 'nativeSubtitleId'> {
  return {
    englishSubtitleId: tracks.english?.id ?? null,
    nativeSubtitleId: tracks.native?.id ?? null,
  };
}
