import { and, eq, inArray, sql } from 'drizzle-orm';

import type { Film } from '../../domain/films/film';
import {
  cueId,
  NO_TRACKS,
  type SubtitleFile,
  type SubtitleTrack,
  type SubtitleTracks,
  tracksOnlyIn,
} from '../../domain/lines/tracks';
import { required } from '../../utils/required';
import type { Db } from './repository';
import { cues, lines, subtitleFiles } from './schema';

export async function readTracks(db: Db, film: Film): Promise<SubtitleTracks> {
  const { englishSubtitleId: englishId, nativeSubtitleId: nativeId } = film;
  return {
    english: englishId === null ? null : await readTrack(db, englishId),
    native: nativeId === null ? null : await readTrack(db, nativeId),
  };
}

/** Stores the tracks that the film did not have before. */
export async function insertTracks(
  db: Db,
  { before, after }: { before: SubtitleTracks; after: SubtitleTracks },
): Promise<void> {
  for (const track of tracksOnlyIn(after, before)) {
    await insertTrack(db, track);
    if (track === after.english) await insertLines(db, track);
  }
}

export async function updateTracks(
  db: Db,
  tracks: SubtitleTracks,
): Promise<void> {
  for (const track of tracksOnlyIn(tracks, NO_TRACKS)) {
    const { language, timing, syncStatus, manualTiming } = track;
    await db
      .update(subtitleFiles)
      .set({ language, timing, syncStatus, manualTiming })
      .where(eq(subtitleFiles.id, track.id));
  }
}

/** Has the files that were checked against the film's old video checked again. */
export async function requestRefit(db: Db, filmId: string): Promise<void> {
  const wasChecked = inArray(subtitleFiles.syncStatus, [
    'fitted',
    'inStep',
    'unsure',
  ]);
  await db
    .update(subtitleFiles)
    .set({ syncStatus: 'pending' })
    .where(and(eq(subtitleFiles.filmId, filmId), wasChecked));
}

/** Its cues, lines and takes go too. Its lines' notes become film notes. */
export async function deleteSubtitleFile(db: Db, id: string): Promise<void> {
  await db.delete(subtitleFiles).where(eq(subtitleFiles.id, id));
}

async function readTrack(db: Db, id: string): Promise<SubtitleTrack> {
  const [file] = await db
    .select()
    .from(subtitleFiles)
    .where(eq(subtitleFiles.id, id));
  const inOrder = await db
    .select({ startMs: cues.startMs, endMs: cues.endMs, text: cues.text })
    .from(cues)
    .where(eq(cues.subtitleFileId, id))
    .orderBy(cues.index);
  return { ...required(file, 'subtitle file'), cues: inOrder };
}

async function insertTrack(db: Db, track: SubtitleTrack): Promise<void> {
  const { cues: fileCues, ...file } = track;
  const rows = fileCues.map((cue, index) => ({
    ...cue,
    id: cueId(file, index),
  }));

  await db.insert(subtitleFiles).values(file);
  // As one JSON parameter, any number of cues is one statement, unpacked off the JS thread.
  await db.run(sql`
    insert into ${cues} (id, subtitle_file_id, "index", start_ms, end_ms, text)
    select value ->> 'id', ${file.id}, key, value ->> 'startMs', value ->> 'endMs', value ->> 'text'
    from json_each(${JSON.stringify(rows)})`);
}

async function insertLines(db: Db, english: SubtitleFile): Promise<void> {
  await db.run(sql`
    insert into ${lines} (id, film_id)
    select id, ${english.filmId} from ${cues} where subtitle_file_id = ${english.id}`);
}
