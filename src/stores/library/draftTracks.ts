import { nanoid } from '@reduxjs/toolkit';

import type { Drafts } from '../../domain/lines/drafts';
import { SUBTITLE_SLOTS, type SubtitleTracks } from '../../domain/lines/tracks';
import { AS_WRITTEN } from '../../domain/subtitles/timing';
import type { FileStore } from '../../services/files/FileStore';
import { filePath } from '../../services/files/paths';

/** Gives each draft its id and its place in the film's folder. */
export function tracksFromDrafts(
  drafts: Drafts,
  filmId: string,
): Partial<SubtitleTracks> {
  const tracks: Partial<SubtitleTracks> = {};
  for (const slot of SUBTITLE_SLOTS) {
    const draft = drafts[slot];
    if (!draft) continue;
    const { name, format, language, cues } = draft;
    const id = nanoid();
    const path = filePath(filmId, 'subtitles', { id, name });
    const file = { id, filmId, name, path, language, format };
    tracks[slot] = {
      ...file,
      cues,
      timing: AS_WRITTEN,
      manualTiming: AS_WRITTEN,
      syncStatus: 'pending',
    };
  }
  return tracks;
}

export async function writeDrafts(
  files: FileStore,
  drafts: Drafts,
  tracks: SubtitleTracks,
): Promise<void> {
  for (const slot of SUBTITLE_SLOTS) {
    const [draft, track] = [drafts[slot], tracks[slot]];
    if (draft && track) await files.write(track.path, draft.bytes);
  }
}
