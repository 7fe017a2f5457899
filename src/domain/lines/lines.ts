import { isMostlyWithin, type Span } from '../span';
import { alignCues } from '../subtitles/alignCues';
import { type Cue, MAX_SPOKEN_MS } from '../subtitles/cue';
import { hasSpokenWords, unwrapRows } from '../subtitles/spokenText';
import {
  cueId,
  cuesInFilmTime,
  type SubtitleTrack,
  type SubtitleTracks,
} from './tracks';

/** Nothing can be said in less. Such cues carry a subtitler's credit. */
const MIN_LINE_MS = 100;

/** A row of the film's script, in film time. */
export interface Line extends Span {
  id: string;
  /** Empty for a native cue that matches no English one. */
  english: string;
  native: string;
}

/** Pairs the two tracks by time. */
export function buildLines(
  { english, native }: SubtitleTracks,
  durationMs: number,
): Line[] {
  const englishCues = spokenCues(english, durationMs);
  const nativeCues = spokenCues(native, durationMs);
  const partners = alignCues(englishCues, nativeCues);
  const paired = new Set(partners.flat());

  const englishLines = englishCues.map(({ text, ...cue }, index) => ({
    ...cue,
    english: text,
    native: (partners[index] ?? []).map(at => nativeCues[at]?.text).join(' '),
  }));
  const nativeLines = nativeCues
    .filter((_, index) => !paired.has(index))
    .map(({ text, ...cue }) => ({ ...cue, english: '', native: text }));
  return [...englishLines, ...nativeLines].sort(
    (a, b) => a.startMs - b.startMs,
  );
}

/** Whether a cue, in film time, is within the film and has something to say. */
export function makesLine(cue: Cue, durationMs: number): boolean {
  const shownMs = Math.min(cue.endMs, durationMs) - cue.startMs;
  const isWatermark =
    shownMs > MAX_SPOKEN_MS &&
    isMostlyWithin({ startMs: 0, endMs: durationMs }, cue);
  return shownMs >= MIN_LINE_MS && !isWatermark && hasSpokenWords(cue.text);
}

/** Only a line in English can be shadowed and mastered. */
export function hasEnglish(line: Line): boolean {
  return line.english !== '';
}

function spokenCues(
  track: SubtitleTrack | null,
  durationMs: number,
): (Cue & { id: string })[] {
  if (!track) return [];
  return cuesInFilmTime(track).flatMap((cue, index) =>
    makesLine(cue, durationMs)
      ? {
          id: cueId(track, index),
          startMs: Math.max(cue.startMs, 0),
          endMs: Math.min(cue.endMs, durationMs),
          text: unwrapRows(cue.text),
        }
      : [],
  );
}
