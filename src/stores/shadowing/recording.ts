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
import { handAudioTo } from './listening';
import { micAnswered, peakHeard } from './slice';
import { keepTake } from './takes';

export function startRecording(): AsyncThunk {
  return async (dispatch, _, { files, recorder }) => {
    if (!dispatch(handAudioTo('askingForMic'))) return;

    try {
      const isOpen = await dispatch(openMic());
      if (isOpen && dispatch(handAudioTo('recording'))) return;
      // The learner stopped or left while the microphone was opening.
      const unwanted = isOpen && (await recorder.stop());
      if (unwanted) await files.discard(unwanted.file);
    } catch {
      dispatch(toastShown({ kind: 'micFailed' }));
    }
    dispatch(handAudioTo('closingMic'));
    dispatch(handAudioTo('nobody'));
  };
}

export function stopRecording(): AsyncThunk {
  return async (dispatch, getState, { files, recorder }) => {
    const { audio, livePeaks: peaks, lineId } = getState().shadowing;
    // Before the microphone is open, this hand-over is all it takes: startRecording backs out.
    if (!dispatch(handAudioTo('closingMic')) || audio !== 'recording') return;

    const filmId = selectFilmId(getState());
    const sound = await recorder.stop();
    if (!voiceInPeaks(peaks)) dispatch(toastShown({ kind: 'takeSilent' }));
    else if (!sound) dispatch(toastShown({ kind: 'takeNotSaved' }));
    else {
      const place = { filmId, lineId: required(lineId, 'line') };
      await dispatch(keepTake({ ...sound, ...place, peaks }));
    }
    if (sound) await files.discard(sound.file);
    dispatch(handAudioTo('nobody'));
  };
}

function openMic(): AsyncThunk<boolean> {
  return async (
    dispatch,
    getState,
    { practicePlayer, recorder, takePlayer },
  ) => {
    takePlayer.stop();
    const audioFreed = practicePlayer.giveUpAudio();
    const isAllowed = await recorder.requestPermission();
    dispatch(micAnswered(isAllowed));
    if (!isAllowed || !dispatch(handAudioTo('openingMic'))) return false;

    await audioFreed;
    if (getState().shadowing.audio !== 'openingMic') return false;
    await recorder.start({
      onPeak: peak => dispatch(followPeak(peak)),
      onInterrupted: () => void dispatch(stopRecording()),
    });
    return true;
  };
}

function followPeak(peak: number): Thunk {
  return (dispatch, getState) => {
    if (getState().shadowing.audio !== 'recording') return;
    dispatch(peakHeard(peak));

    const { livePeaks, isRecordHeld } = getState().shadowing;
    const isAtLimit = livePeaks.length * PEAK_MS >= MAX_TAKE_MS;
    if (isAtLimit) dispatch(toastShown({ kind: 'takeAtLimit' }));
    if (isAtLimit || (!isRecordHeld && hasFallenSilent(livePeaks))) {
      void dispatch(stopRecording());
    }
  };
}
