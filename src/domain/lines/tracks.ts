import type { Cue, SubtitleFormat } from '../subtitles/cue';
import { retime, type Timing } from '../subtitles/timing';

export const SUBTITLE_SLOTS = ['english', 'native'] as const;
export type SubtitleSlot = (typeof SUBTITLE_SLOTS)[number];

/** Where a file's timing came from. */
export type SyncStatus =
  /** It waits to be fitted to the film's sound. */
  | 'pending'
  | 'fitted'
  /** The sound showed that it needs no change. */
  | 'inStep'
  /** The sound gave no clear answer, and nothing was changed. */
  | 'unsure'
  /** A native file that follows the English one. */
  | 'matched'
  | 'manual'
  /** Release 1.0.0 stored it, and it is fitted only on request. */
  | 'unchecked';

export interface SubtitleFile {
  id: string;
  filmId: string;
  name: string;
  path: string;
  language: string;
  format: SubtitleFormat;
  /** Takes the file's times to the film's. */
  timing: Timing;
  syncStatus: SyncStatus;
  /** What Undo goes back to: the last timing that the learner set. */
  manualTiming: Timing;
}

export interface SubtitleTrack extends SubtitleFile {
  /** With their times as the file had them. */
  cues: Cue[];
}

export type SubtitleTracks = Record<SubtitleSlot, SubtitleTrack | null>;

export const NO_TRACKS: SubtitleTracks = { english: null, native: null };

export function cuesInFilmTime(track: SubtitleTrack | null): Cue[] {
  return track ? retime(track.cues, track.timing) : [];
}

/** The file that is fitted to the sound: the English one, or the native one if that is alone. */
export function leadingSlot(tracks: SubtitleTracks): SubtitleSlot {
  return tracks.english ? 'english' : 'native';
}

/** A cue's id. An English cue shares it with its line. */
export function cueId(file: Pick<SubtitleFile, 'id'>, index: number): string {
  return `${file.id}:${index}`;
}

/** The tracks of `these` that `those` do not have. */
export function tracksOnlyIn(
  these: SubtitleTracks,
  those: SubtitleTracks,
): SubtitleTrack[] {
  return SUBTITLE_SLOTS.flatMap(slot => {
    const track = these[slot];
    return track && track.id !== those[slot]?.id ? [track] : [];
  });
}

export function pathsOnlyIn(
  these: SubtitleTracks,
  those: SubtitleTracks,
): string[] {
  return tracksOnlyIn(these, those).map(track => track.path);
}
