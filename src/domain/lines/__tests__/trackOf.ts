import { AS_WRITTEN } from '../../subtitles/timing';
import type { SubtitleTrack } from '../tracks';

/** A track from cues given as start and end in seconds, and text. */
export function trackOf(
  id: string,
  cues: [number, number, string][],
  timing = AS_WRITTEN,
) {
  return {
    id,
    timing,
    syncStatus: 'pending',
    cues: cues.map(([start, end, text]) => ({
      startMs: start * 1000,
      endMs: end * 1000,
      text,
    })),
  } as SubtitleTrack;
}
