import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { PhoneSystem } from '../domain/films/video';
import type { Passage } from '../domain/lines/passages';
import { applyTrim } from '../domain/lines/trim';
import { lengthOf, type Span } from '../domain/span';
import type { LineAnalysis } from '../domain/speech/analyseLine';
import type { Speech } from '../domain/speech/speech';
import { MAX_TAKE_MS } from '../domain/takes/take';
import { insertAnalysis, readAnalysis } from '../services/database/sounds';
import type { ClipRequest } from '../services/media/analyser';
import { logError } from '../utils/logError';
import { filmChanged, videoChecked } from './library/slice';
import {
  type NoAudioReason,
  selectAudioSource,
  selectDurationMs,
  selectFilmId,
} from './openFilm/selectors';
import { filmOpened } from './openFilm/slice';
import type { AsyncThunk, RootState } from './store';

/** A span of the film's sound, as analysed. */
export type Sound =
  | { status: 'ready'; speech: Speech }
  | { status: 'loading' }
  | { status: 'unavailable'; reason: NoAudioReason | 'tooLong' | 'failed' };

/** The open film's analysed clips. Both are keyed by `spanKey`. */
interface Sounds {
  bySpan: Record<string, Sound>;
  /** For each cue, the span that holds its words whole. */
  wordSpans: Record<string, Span>;
}

const EMPTY: Sounds = { bySpan: {}, wordSpans: {} };

export const soundsSlice = createSlice({
  name: 'sounds',
  initialState: EMPTY,
  reducers: {
    clipAnalysed(
      sounds,
      { payload }: PayloadAction<{ clip: ClipRequest; analysis: LineAnalysis }>,
    ) {
      const { span, speech } = payload.analysis;
      sounds.bySpan[spanKey(span)] = { status: 'ready', speech };
      if (!payload.clip.isExact)
        sounds.wordSpans[spanKey(payload.clip.span)] = span;
    },
    clipFailed(sounds, { payload: clip }: PayloadAction<ClipRequest>) {
      sounds.bySpan[spanKey(clip.span)] ??= {
        status: 'unavailable',
        reason: 'failed',
      };
    },
  },
  extraReducers: builder =>
    builder
      .addCase(filmChanged, (sounds, { payload: { changes } }) =>
        changes.audioTrackId || changes.soundTracks ? EMPTY : sounds,
      )
      .addMatcher(isAnyOf(filmOpened, videoChecked), () => EMPTY),
});

const { clipAnalysed, clipFailed } = soundsSlice.actions;

export function selectSound(
  state: RootState,
  span: Span,
  system: PhoneSystem,
): Sound {
  const source = selectAudioSource(state, system);
  if (source.status === 'unavailable') return source;
  if (lengthOf(span) > MAX_TAKE_MS)
    return { status: 'unavailable', reason: 'tooLong' };
  return state.sounds.bySpan[spanKey(span)] ?? { status: 'loading' };
}

/** The film that a loop plays. It is the cue's own span until its sound has been analysed. */
export function selectLoopSpan(state: RootState, passage: Passage): Span {
  const { trims } = state.openFilm;
  const words = state.sounds.wordSpans[spanKey(passage)] ?? passage;
  const trim = {
    startMs: trims[passage.first.id]?.startMs,
    endMs: trims[passage.last.id]?.endMs,
  };
  return applyTrim(passage, words, trim, selectDurationMs(state));
}

/** Finds where the passage's words begin and end, and analyses what its loop then plays. */
export function loadPassageSound(
  passage: Passage,
  isWanted: () => boolean,
): AsyncThunk {
  return async (dispatch, getState) => {
    const { startMs, endMs } = passage;
    await dispatch(
      loadClip({ span: { startMs, endMs }, isExact: false }, isWanted),
    );
    if (isWanted())
      await dispatch(loadSound(selectLoopSpan(getState(), passage), isWanted));
  };
}

export function loadSound(span: Span, isWanted: () => boolean): AsyncThunk {
  return loadClip({ span, isExact: true }, isWanted);
}

/** For a quiet moment before Shadowing, so that its first loop need not wait. */
export function prepareSound(): AsyncThunk {
  return async (_, getState, { analyser, device }) => {
    const source = selectAudioSource(getState(), device.system);
    if (source.status !== 'ready') return;
    await analyser
      .prepare(source)
      .catch(error => logError("Opening the film's sound", error));
  };
}

/** Gets a clip's analysis from memory, or the database, or the film itself. */
function loadClip(clip: ClipRequest, isWanted: () => boolean): AsyncThunk {
  return async (dispatch, getState, { analyser, device, repository }) => {
    const isNeeded = (): boolean =>
      isWanted() && !selectIsLoaded(getState(), clip);
    if (!isNeeded() || lengthOf(clip.span) > MAX_TAKE_MS) return;

    const filmId = selectFilmId(getState());
    const source = selectAudioSource(getState(), device.system);
    if (source.status !== 'ready') return;
    const key = `${source.trackIndex}:${spanKey(clip.span)}:${clip.isExact}`;
    const isSameFilm = (): boolean => getState().openFilm.filmId === filmId;

    try {
      const cached = await repository.read(db => readAnalysis(db, filmId, key));
      const analysis =
        cached ?? (await analyser.analyseClip(source, clip, isNeeded));
      if (!analysis || !isSameFilm()) return;

      dispatch(clipAnalysed({ clip, analysis }));
      if (!cached)
        await repository.write(db =>
          insertAnalysis(db, { filmId, key, analysis }),
        );
    } catch (error) {
      logError("Loading a line's sound", error);
      if (isSameFilm()) dispatch(clipFailed(clip));
    }
  };
}

function selectIsLoaded(
  { sounds }: RootState,
  { span, isExact }: ClipRequest,
): boolean {
  const key = spanKey(span);
  return isExact
    ? sounds.bySpan[key]?.status === 'ready'
    : key in sounds.wordSpans;
}

function spanKey({ startMs, endMs }: Span): string {
  return `${startMs}-${endMs}`;
}
