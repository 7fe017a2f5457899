import { type AudioOwner, canTransition } from '../../domain/takes/audioOwner';
import type { PracticeLoop } from '../../services/player/practicePlayer';
import { required } from '../../utils/required';
import {
  selectFilm,
  selectLinesById,
  selectLineSpan,
} from '../openFilm/selectors';
import type { AsyncThunk, Thunk } from '../store';
import { toastShown } from '../toast';
import { selectTake } from './selectors';
import {
  audioOwnerChanged,
  type ListeningOptions,
  optionsChanged,
  takePlaybackStarted,
} from './slice';

/** Returns false, and changes nothing, where the state machine forbids it. */
export function setAudioOwner(owner: AudioOwner): Thunk<boolean> {
  return (dispatch, getState) => {
    const isAllowed = canTransition(getState().shadowing.audio, owner);
    if (isAllowed) dispatch(audioOwnerChanged(owner));
    return isAllowed;
  };
}

export function playOriginal(
  repeat?: PracticeLoop['repeat'],
): AsyncThunk<boolean> {
  return (dispatch, getState, { practicePlayer, takePlayer }) => {
    const state = getState();
    const { lineId, phrase, speed } = state.shadowing;
    const line = required(selectLinesById(state).get(lineId ?? ''), 'line');

    return dispatch(
      playExclusively('original', () => {
        takePlayer.stop();
        return practicePlayer.play(selectFilm(state), {
          getSpan: () => phrase ?? selectLineSpan(state, line),
          speed,
          repeat: repeat ?? chosenRepeat(state.shadowing),
        });
      }),
    );
  };
}

export function playMine(): AsyncThunk<boolean> {
  return async (dispatch, getState, { files, practicePlayer, takePlayer }) => {
    const take = selectTake(getState());
    if (!take) return false;

    return dispatch(
      playExclusively('mine', async () => {
        practicePlayer.stop();
        const uri = files.uriOf(take.path);
        await takePlayer.play(uri, () => dispatch(takePlaybackStarted()));
      }),
    );
  };
}

export function playBackToBack(): AsyncThunk {
  return async dispatch => {
    if (await dispatch(playOriginal('once'))) await dispatch(playMine());
  };
}

export function stopPlaying(): Thunk {
  return (dispatch, getState, { practicePlayer, takePlayer }) => {
    const { audio } = getState().shadowing;
    if (audio !== 'original' && audio !== 'mine') return;
    dispatch(setAudioOwner('nobody'));
    practicePlayer.stop();
    takePlayer.stop();
  };
}

/** A playing original starts again with the new options. */
export function changeOptions(changes: Partial<ListeningOptions>): Thunk {
  return (dispatch, getState) => {
    dispatch(optionsChanged(changes));
    if (getState().shadowing.audio === 'original') {
      void dispatch(playOriginal());
    }
  };
}

/** Resolves to whether the sound ended with nobody having taken the audio from it. */
function playExclusively(
  owner: 'original' | 'mine',
  play: (isCurrent: () => boolean) => Promise<void>,
): AsyncThunk<boolean> {
  return async (dispatch, getState) => {
    if (!dispatch(setAudioOwner(owner))) return false;
    const { requestId } = getState().shadowing;
    const isCurrent = (): boolean =>
      getState().shadowing.requestId === requestId;

    try {
      await play(isCurrent);
      return isCurrent();
    } catch {
      dispatch(toastShown({ kind: 'playFailed' }));
      return false;
    } finally {
      if (isCurrent()) dispatch(setAudioOwner('nobody'));
    }
  };
}

function chosenRepeat(options: ListeningOptions): PracticeLoop['repeat'] {
  if (!options.isLooping) return 'once';
  return options.pausesAfterPass ? 'loopWithGap' : 'loop';
}
