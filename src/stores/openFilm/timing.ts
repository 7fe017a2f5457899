import { adjustTracks } from '../../domain/lines/changeTracks';
import {
  leadingSlot,
  type SubtitleFile,
  type SubtitleSlot,
} from '../../domain/lines/tracks';
import type { Span } from '../../domain/span';
import { fitToSound } from '../../domain/subtitles/fitToSound';
import { isAsWritten, type Timing } from '../../domain/subtitles/timing';
import { canPlay } from '../../domain/takes/audioOwner';
import { updateTracks } from '../../services/database/subtitles';
import { delay } from '../../utils/async';
import { logError } from '../../utils/logError';
import type { AsyncThunk, RootState } from '../store';
import { tryWriting } from '../trySaving';
import { selectAudioSource, selectDurationMs, selectTracks } from './selectors';
import { fitEnded, fitProgressed, tracksAdjusted } from './slice';

/** While anything plays or records, the fit rests this long before each excerpt. */
const REST_MS = 150;

export function adjustSubtitles(
  slot: SubtitleSlot,
  changes: Partial<SubtitleFile>,
): AsyncThunk {
  return async (dispatch, getState) => {
    const before = selectTracks(getState());
    const after = adjustTracks(before, slot, changes);

    // Shown before it is saved, since a quick second tap steps on from here.
    dispatch(tracksAdjusted(after));
    const isSaved = await dispatch(tryWriting(db => updateTracks(db, after)));
    if (!isSaved && selectTracks(getState()) === after)
      dispatch(tracksAdjusted(before));
  };
}

export function requestFit(slot: SubtitleSlot): AsyncThunk {
  return async dispatch => {
    await dispatch(adjustSubtitles(slot, { syncStatus: 'pending' }));
    await dispatch(fitPendingSubtitles());
  };
}

/** Fits the open film's subtitles to its sound. They stay pending until it ends, so a restart takes it up again. */
export function fitPendingSubtitles(): AsyncThunk {
  return async (dispatch, getState, { analyser, device }) => {
    const slot = leadingSlot(selectTracks(getState()));
    const track = selectTracks(getState())[slot];
    if (
      track?.syncStatus !== 'pending' ||
      track.id in getState().openFilm.fitProgress
    )
      return;
    const { id, cues } = track;

    // The learner may set the timing, replace the file or open another film meanwhile.
    function isWanted(): boolean {
      const current = selectTracks(getState())[slot];
      return current?.id === id && current.syncStatus === 'pending';
    }

    async function readSound(span: Span): Promise<Float32Array[]> {
      if (selectIsAudioInUse(getState())) await delay(REST_MS);
      if (!isWanted()) throw new Error('The fit was cancelled.');
      const source = selectAudioSource(getState(), device.system);
      if (source.status !== 'ready')
        throw new Error(`No sound to fit to: ${source.reason}.`);
      return analyser.readSound(source, span);
    }

    const showProgress = (share: number): void =>
      void dispatch(fitProgressed({ id, share }));
    let timing: Timing | null = null;
    showProgress(0);
    try {
      timing = await fitToSound(
        cues,
        selectDurationMs(getState()),
        readSound,
        showProgress,
      );
    } catch (error) {
      if (isWanted()) logError('Fitting subtitles', error);
    }

    // A line must not move in the middle of its take.
    while (!canPlay(getState().shadowing.audio)) await delay(REST_MS);
    dispatch(fitEnded(id));
    if (isWanted()) await dispatch(adjustSubtitles(slot, fitResult(timing)));
  };
}

function fitResult(timing: Timing | null): Partial<SubtitleFile> {
  if (!timing) return { syncStatus: 'unsure' };
  return { timing, syncStatus: isAsWritten(timing) ? 'inStep' : 'fitted' };
}

function selectIsAudioInUse(state: RootState): boolean {
  return state.playback.player.isPlaying || state.shadowing.audio !== 'nobody';
}
