import type { Span } from '../../domain/span';
import { insertSound, readSound } from '../../services/database/sounds';
import { selectFilmId } from '../openFilm/selectors';
import type { AsyncThunk } from '../store';
import { clipKey, selectClip } from './selectors';
import { soundLoaded } from './slice';

/** Gets a span's analysis from memory, or the database, or the film itself. */
export function loadSound(span: Span, isWanted: () => boolean): AsyncThunk {
  return async (dispatch, getState, { analyser, device, repository }) => {
    const filmId = selectFilmId(getState());
    const clip = selectClip(getState(), span, device.system);
    if (typeof clip === 'string') return;

    const key = clipKey(clip);
    const isNeeded = (): boolean =>
      isWanted() && typeof getState().shadowing.sounds[key] !== 'object';
    if (!isNeeded()) return;

    // The cache only saves time, so the line goes on without it if it fails.
    const cached = await repository
      .read(db => readSound(db, filmId, key))
      .catch(() => undefined);
    const sound =
      cached ??
      (await analyser.ofClip(clip, isNeeded).catch(() => 'failed' as const));
    if (!sound || getState().openFilm.filmId !== filmId) return;

    dispatch(soundLoaded({ key, sound }));
    if (sound === cached || sound === 'failed') return;
    await repository
      .write(db => insertSound(db, { filmId, key, speech: sound }))
      .catch(() => undefined);
  };
}

/** For a quiet moment before Shadowing, so that its first loop need not wait. */
export function prepareSound(span: Span): AsyncThunk {
  return async (_, getState, { analyser, device }) => {
    const clip = selectClip(getState(), span, device.system);
    // A film that cannot be read says so when a line is opened.
    if (typeof clip !== 'string') await analyser.prepare(clip).catch(() => {});
  };
}
