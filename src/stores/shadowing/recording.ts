import {
  hasFallenSilent,
  PEAK_MS,
  voiceInPeaks,
} from '../../domain/takes/peaks';
import { MAX_TAKE_MS } from '../../domain/takes/take';
import { required } from '../../utils/required';
import { selectFilmId } from '../openFilm/selectors';
import type { AsyncThunk, Thunk } from '../store';
import { toastShown } from '../toast';
import { setAudioOwner } from './listening';
import { micAnswered, peakRecorded } from './slice';
import { saveTake } from './takes';

export function startRecording(): AsyncThunk {
  return async (dispatch, _, { files, recorder }) => {
    if (!dispatch(setAudioOwner('askingForMic'))) return;

    try {
      const isOpen = await dispatch(openMic());
      if (isOpen && dispatch(setAudioOwner('recording'))) return;
      // The learner stopped or left while the microphone was opening.
      const unwanted = isOpen && (await recorder.stop());
      if (unwanted) await files.discard(unwanted.file);
    } catch {
      dispatch(toastShown({ kind: 'micFailed' }));
    }
    dispatch(setAudioOwner('closingMic'));
    dispatch(setAudioOwner('nobody'));
  };
}

export function stopRecording(): AsyncThunk {
  return async (dispatch, getState, { files, recorder }) => {
    const { audio, livePeaks: peaks, lineId } = getState().shadowing;
    // Before the microphone is open, this hand-over is all it takes: startRecording backs out.
    if (!dispatch(setAudioOwner('closingMic')) || audio !== 'recording') return;

    const filmId = selectFilmId(getState());
    const sound = await recorder.stop();
    if (!voiceInPeaks(peaks)) dispatch(toastShown({ kind: 'takeSilent' }));
    else if (!sound) dispatch(toastShown({ kind: 'takeNotSaved' }));
    else {
      const place = { filmId, lineId: required(lineId, 'line') };
      await dispatch(saveTake({ ...sound, ...place, peaks }));
    }
    if (sound) await files.discard(sound.file);
    dispatch(setAudioOwner('nobody'));
  };
}

function openMic(): AsyncThunk<boolean> {
  return async (
    dispatch,
    getState,
    { practicePlayer, recorder, takePlayer },
  ) => {
    takePlayer.stop();
    const audioFreed = practicePlayer.releaseAudio();
    const isAllowed = await recorder.requestPermission();
    dispatch(micAnswered(isAllowed));
    if (!isAllowed || !dispatch(setAudioOwner('openingMic'))) return false;

    await audioFreed;
    if (getState().shadowing.audio !== 'openingMic') return false;
    await recorder.start({
      onPeak: peak => dispatch(handlePeak(peak)),
      onInterrupted: () => void dispatch(stopRecording()),
    });
    return true;
  };
}

function handlePeak(peak: number): Thunk {
  return (dispatch, getState) => {
    if (getState().shadowing.audio !== 'recording') return;
    dispatch(peakRecorded(peak));

    const { livePeaks, isRecordHeld } = getState().shadowing;
    const isAtLimit = livePeaks.length * PEAK_MS >= MAX_TAKE_MS;
    if (isAtLimit) dispatch(toastShown({ kind: 'takeAtLimit' }));
    if (isAtLimit || (!isRecordHeld && hasFallenSilent(livePeaks))) {
      void dispatch(stopRecording());
    }
  };
}
