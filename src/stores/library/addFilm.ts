import { type FilmVideo, newFilm } from '../../domain/films/film';
import { newViewing } from '../../domain/laps/viewing';
import { changeTracks, subtitleIdsOf } from '../../domain/lines/changeTracks';
import type { Drafts } from '../../domain/lines/drafts';
import { NO_TRACKS, pathsOnlyIn } from '../../domain/lines/tracks';
import { insertFilm, updateFilm } from '../../services/database/films';
import { insertSession } from '../../services/database/laps';
import { insertTracks } from '../../services/database/subtitles';
import { deleteFiles } from '../files';
import type { AsyncThunk } from '../store';
import { trySaving } from '../trySaving';
import { createSession } from './changeFilm';
import { tracksFromDrafts, writeDrafts } from './draftTracks';
import { filmAdded } from './slice';

interface FilmDraft {
  id: string;
  title: string;
  video: FilmVideo;
  subtitles: Drafts;
}

export function addFilm(draft: FilmDraft): AsyncThunk<boolean> {
  return async (dispatch, _, { files, repository }) => {
    const { id, title, video, subtitles } = draft;
    const createdAt = new Date().toISOString();
    const film = newFilm({ id, title, createdAt, ...video });
    const session = createSession(film);
    const tracks = changeTracks(NO_TRACKS, tracksFromDrafts(subtitles, id));

    const isSaved = await dispatch(
      trySaving(async () => {
        await writeDrafts(files, subtitles, tracks);
        await repository.write(async db => {
          await insertFilm(db, film);
          await insertSession(db, session);
          await insertTracks(db, { before: NO_TRACKS, after: tracks });
          await updateFilm(db, id, subtitleIdsOf(tracks));
        });
      }),
    );

    if (isSaved) {
      const entry = { viewing: newViewing(session, film.durationMs), laps: [] };
      dispatch(
        filmAdded({ ...entry, film: { ...film, ...subtitleIdsOf(tracks) } }),
      );
    } else {
      await dispatch(deleteFiles(pathsOnlyIn(tracks, NO_TRACKS)));
    }
    return isSaved;
  };
}
