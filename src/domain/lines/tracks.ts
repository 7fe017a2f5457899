import type { Cue, SubtitleFormat } from '../subtitles/cue';
import { AS_WRITTEN, retime, type Timing } from '../subtitles/timing';

export const SUBTITLE_SLOTS = ['english', 'native'] as const;
export type SubtitleSlot = (typeof SUBTITLE_SLOTS)[number];

export interface SubtitleFile {
  id: string;
  filmId: string;
  name: string;
  path: string;
  language: string;
  format: SubtitleFormat;
  /**
   * The English timing fits its file to the film. The native timing fits its
   * file to the English file, so that moving the English carries it along.
   */
  timing: Timing;
  /** Whether the app found the timing by itself. */
  isMatched: boolean;
}

export interface SubtitleTrack extends SubtitleFile {
  /** With their times as the file had them. */
  cues: Cue[];
}

export type Tracks = Record<SubtitleSlot, SubtitleTrack | null>;

export const NO_TRACKS: Tracks = { english: null, native: null };

/** Takes a track from its file's times to the film's. */
export function filmTiming(tracks: Tracks, slot: SubtitleSlot): Timing {
  const english = tracks.english?.timing ?? AS_WRITTEN;
  if (slot === 'english') return english;

  const native = tracks.native?.timing ?? AS_WRITTEN;
  return {
    rate: native.rate * english.rate,
    offsetMs: native.offsetMs * english.rate + english.offsetMs,
  };
}

export function cuesInFilmTime(tracks: Tracks, slot: SubtitleSlot): Cue[] {
  return retime(tracks[slot]?.cues ?? [], filmTiming(tracks, slot));
}

/** A cue's id. An English cue shares it with its line. */
export function cueId(file: Pick<SubtitleFile, 'id'>, index: number): string {
  return `${file.id}:${index}`;
}

/** The tracks of `these` that `those` do not have. */
export function tracksOnlyIn(these: Tracks, those: Tracks): SubtitleTrack[] {
  return SUBTITLE_SLOTS.flatMap(slot => {
    const track = these[slot];
    return track && track.id !== those[slot]?.id ? [track] : [];
  });
}

export function pathsOnlyIn(these: Tracks, those: Tracks): string[] {
  return tracksOnlyIn(these, those).map(track => track.path);
}
