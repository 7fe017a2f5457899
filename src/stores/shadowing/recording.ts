import type { PhoneSystem } from '../../domain/films/video';
import { masteryOf } from '../../domain/lines/mastery';
import { lengthOf } from '../../domain/span';
import { canPlay, isRecording } from '../../domain/takes/audioOwner';
import { isTakeOver, PEAK_MS, voiceInPeaks } from '../../domain/takes/peaks';
import { MAX_TAKE_MS } from '../../domain/takes/take';
import type { RecordedSound } from '../../services/audio/Audio';
import { logError } from '../../utils/logError';
import { setMastery } from '../openFilm/lineWork';
import { selectFilmId, selectMasteries } from '../openFilm/selectors';
import { selectSound } from '../sounds';
import type { AsyncThunk, RootState, Thunk } from '../store';
import { toastHidden, toastShown } from '../toast';
import { playBackToBack, playOriginal, stopPlaying } from './listening';
import {
  selectAudioOwner,
  selectPassage,
  selectPracticeSpan,
  selectShadowingOptions,
} from './selectors';
import {
  audioOwnerChanged,
  lineLeft,
  micAnswered,
  peakRecorded,
} from './slice';
import { saveTake } from './takes';

export function startRecording(): AsyncThunk {
  return async (dispatch, getState) => {
    const ownerBefore = selectAudioOwner(getState());
    if (!canPlay(ownerBefore)) return;

    try {
      await dispatch(openMic());
    } catch (error) {
      logError('Opening the microphone', error);
      dispatch(toastShown({ kind: 'micFailed' }));
    }

    const owner = selectAudioOwner(getState());
    if (owner === 'recording') return;
    dispatch(audioOwnerChanged('nobody'));
    // A microphone that is denied or fails does not stop the loop. The learner leaving does.
    if (ownerBefore === 'original' && owner !== 'closingMic')
      void dispatch(playOriginal());
  };
}

/** Stops the take, and plays the original and the take back to back. */
export function finishRecording(): AsyncThunk {
  return async (dispatch, getState) => {
    const isSaved = await dispatch(stopRecording());
    if (isSaved && !getState().shadowing.hasLeft)
      await dispatch(playBackToBack());
  };
}

/** Resolves to whether a take was saved. */
export function stopRecording(): AsyncThunk<boolean> {
  return async (dispatch, getState, { files, recorder }) => {
    const state = getState();
    const { audio, livePeaks: peaks } = state.shadowing;
    if (!isRecording(audio)) return false;
    dispatch(audioOwnerChanged('closingMic'));
    // The microphone is still opening, and openMic will close it.
    if (audio !== 'recording') return false;

    const recording = await recorder.stop();
    let isSaved = false;
    if (!voiceInPeaks(peaks)) dispatch(toastShown({ kind: 'takeSilent' }));
    else if (!recording) dispatch(toastShown({ kind: 'takeNotSaved' }));
    else isSaved = await dispatch(saveRecording(recording, state));

    if (recording) await files.discard(recording.file);
    dispatch(audioOwnerChanged('nobody'));
    return isSaved;
  };
}

/** Silences everything. A take in progress is stopped and kept. */
export function leaveLine(): Thunk {
  return dispatch => {
    dispatch(lineLeft());
    dispatch(stopPlaying());
    void dispatch(stopRecording());
  };
}

export function interruptShadowing(): Thunk {
  return (dispatch, getState) => {
    // The system's own microphone prompt also covers the app.
    if (selectAudioOwner(getState()) !== 'askingForMic') dispatch(leaveLine());
  };
}

/** `atStop` is the state when the take ended, since the learner may have moved on by now. */
function saveRecording(
  recording: RecordedSound,
  atStop: RootState,
): AsyncThunk<boolean> {
  return async (dispatch, getState) => {
    const passage = selectPassage(atStop);
    const isSaved = await dispatch(
      saveTake({
        ...recording,
        filmId: selectFilmId(atStop),
        lineId: passage.first.id,
        span: selectPracticeSpan(atStop),
        speed: selectShadowingOptions(atStop).speed,
        peaks: atStop.shadowing.livePeaks,
      }),
    );

    const masteries = selectMasteries(getState());
    const earlierTakes = atStop.shadowing.takes ?? [];
    const untried = passage.lines.filter(
      ({ id }) =>
        masteryOf(masteries, id) === 'new' &&
        !earlierTakes.some(take => take.lineId === id),
    );
    if (isSaved && untried.length > 0)
      await dispatch(setMastery(untried, 'practising'));
    return isSaved;
  };
}

/** The learner may stop or leave during each wait, which makes the owner `closingMic`. */
function openMic(): AsyncThunk {
  return async (
    dispatch,
    getState,
    { files, practicePlayer, recorder, takePlayer },
  ) => {
    const isCancelled = (): boolean =>
      selectAudioOwner(getState()) === 'closingMic';

    dispatch(audioOwnerChanged('askingForMic'));
    takePlayer.stop();
    const audioReleased = practicePlayer.releaseAudio();
    const isAllowed = await recorder.requestPermission();
    dispatch(micAnswered(isAllowed));
    if (!isAllowed || isCancelled()) return;

    dispatch(audioOwnerChanged('openingMic'));
    await audioReleased;
    if (isCancelled()) return;

    await recorder.start({
      onPeak: peak => dispatch(handlePeak(peak)),
      onInterrupted: () => void dispatch(stopRecording()),
    });
    if (isCancelled()) {
      const unwanted = await recorder.stop();
      if (unwanted) await files.discard(unwanted.file);
      return;
    }

    dispatch(audioOwnerChanged('recording'));
    dispatch(toastHidden());
  };
}

function handlePeak(peak: number): Thunk {
  return (dispatch, getState, { device }) => {
    if (selectAudioOwner(getState()) !== 'recording') return;
    dispatch(peakRecorded(peak));

    const { livePeaks, isRecordHeld } = getState().shadowing;
    const expectedMs = selectExpectedMs(getState(), device.system);
    const isAtLimit = livePeaks.length * PEAK_MS >= MAX_TAKE_MS;
    if (isAtLimit) dispatch(toastShown({ kind: 'takeAtLimit' }));
    if (isAtLimit || (!isRecordHeld && isTakeOver(livePeaks, expectedMs))) {
      void dispatch(finishRecording());
    }
  };
}

/** How long the actor takes to say it, at the speed that the learner heard. */
function selectExpectedMs(state: RootState, system: PhoneSystem): number {
  const span = selectPracticeSpan(state);
  const sound = selectSound(state, span, system);
  const voice = sound.status === 'ready' ? sound.speech.voice : null;
  return lengthOf(voice ?? span) / selectShadowingOptions(state).speed;
}
