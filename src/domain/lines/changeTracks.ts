import { required } from '../../utils/required';
import type { Film } from '../films/film';
import type { Cue } from '../subtitles/cue';
import { findSync } from '../subtitles/findSync';
import {
  compose,
  ignoreSmallShift,
  isAsWritten,
  type Timing,
} from '../subtitles/timing';
import type {
  SubtitleFile,
  SubtitleSlot,
  SubtitleTrack,
  SubtitleTracks,
  SyncStatus,
} from './tracks';

/** A file that starts this share of its cues when the old one did is a corrected copy of it. */
const MIN_SAME_STARTS_SHARE = 0.5;

/** Timings that the English file must not override. */
const SETTLED: SyncStatus[] = ['manual', 'fitted', 'inStep'];

/** Puts new tracks, or null, in their slots. */
export function changeTracks(
  before: SubtitleTracks,
  change: Partial<SubtitleTracks>,
): SubtitleTracks {
  const { english, native } = { ...before, ...change };
  return matchNative({
    english: english && inheritTiming(english, before.english),
    native: native && inheritTiming(native, before.native),
  });
}

/** Changes one file's settings. A change to the English timing may move the native file too. */
export function adjustTracks(
  before: SubtitleTracks,
  slot: SubtitleSlot,
  changes: Partial<SubtitleFile>,
): SubtitleTracks {
  const after = {
    ...before,
    [slot]: { ...required(before[slot], 'such track'), ...changes },
  };
  return slot === 'english' ? matchNative(after) : after;
}

export function manualTimingChange(timing: Timing): Partial<SubtitleFile> {
  return { timing, manualTiming: timing, syncStatus: 'manual' };
}

export function subtitleIdsOf(
  tracks: SubtitleTracks,
): Pick<Film, 'englishSubtitleId' | 'nativeSubtitleId'> {
  return {
    englishSubtitleId: tracks.english?.id ?? null,
    nativeSubtitleId: tracks.native?.id ?? null,
  };
}

function inheritTiming(
  track: SubtitleTrack,
  old: SubtitleTrack | null,
): SubtitleTrack {
  if (!old || old === track) return track;

  const oldStarts = new Set(old.cues.map(cue => cue.startMs));
  const same = track.cues.filter(cue => oldStarts.has(cue.startMs));
  if (same.length <= track.cues.length * MIN_SAME_STARTS_SHARE) return track;

  const { timing, manualTiming, syncStatus } = old;
  return { ...track, timing, manualTiming, syncStatus };
}

function matchNative(tracks: SubtitleTracks): SubtitleTracks {
  const { english, native } = tracks;
  if (!english || !native || SETTLED.includes(native.syncStatus)) return tracks;

  const toEnglish = findSyncOnce(native.cues, english.cues);
  if (!toEnglish) return tracks;

  // Files with the same times move together. Any other may have been right all along.
  const timing = isAsWritten(toEnglish)
    ? english.timing
    : ignoreSmallShift(compose(toEnglish, english.timing), native.cues);
  return { english, native: { ...native, timing, syncStatus: 'matched' } };
}

const lastSyncs = new WeakMap<
  Cue[],
  { reference: Cue[]; timing: Timing | null }
>();

// Searching again at each tap of the timing stepper would fall behind the taps.
function findSyncOnce(cues: Cue[], reference: Cue[]): Timing | null {
  const last = lastSyncs.get(cues);
  if (last?.reference === reference) return last.timing;

  const timing = findSync(cues, reference);
  lastSyncs.set(cues, { reference, timing });
  return timing;
}
