import type { Span } from '../span';
import { alignCues } from '../subtitles/alignCues';
import type { Cue } from '../subtitles/cue';
import { isSentence } from '../subtitles/isSentence';
import { cueId, cuesInFilmTime, type Tracks } from './tracks';

/** Nothing can be said in less. Such cues carry a subtitler's credit. */
const MIN_LINE_MS = 100;

/** A row of the film's script, in film time. */
export interface Line extends Span {
  id: string;
  /** Empty for a native cue that matches no English one. */
  english: string;
  native: string;
}

/** Pairs the two tracks by time, leaving out sound captions and cues outside the film. */
export function buildLines(tracks: Tracks, durationMs: number): Line[] {
  const englishCues = cuesInFilmTime(tracks, 'english');
  const nativeCues = cuesInFilmTime(tracks, 'native');
  const nativeTexts = nativeCues.map(onOneRow);
  const partners = alignCues(englishCues, nativeCues);
  const paired = new Set(partners.flat());
  const lines: Line[] = [];

  function add(id: string, cue: Cue, english: string, native: string): void {
    const startMs = Math.max(cue.startMs, 0);
    const endMs = Math.min(cue.endMs, durationMs);
    if (endMs - startMs >= MIN_LINE_MS && isSentence(cue.text)) {
      lines.push({ id, startMs, endMs, english, native });
    }
  }

  const { english, native } = tracks;
  if (english) {
    englishCues.forEach((cue, index) => {
      const translation = (partners[index] ?? []).map(at => nativeTexts[at]);
      add(cueId(english, index), cue, onOneRow(cue), translation.join(' '));
    });
  }
  if (native) {
    nativeCues.forEach((cue, index) => {
      if (!paired.has(index)) add(cueId(native, index), cue, '', onOneRow(cue));
    });
  }
  return lines.sort((a, b) => a.startMs - b.startMs);
}

/** Only a line in English can be shadowed and mastered. */
export function hasEnglish(line: Line): boolean {
  return line.english !== '';
}

export function onOneRow(cue: Cue): string {
  return cue.text.replaceAll('\n', ' ');
}
