import { canHandOver, type AudioOwner } from '../../domain/takes/audioOwner';
import type { Practice } from '../../services/practice/startRun';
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
  audioHandedOver,
  optionsChanged,
  takeSounded,
  type ListeningOptions,
} from './slice';

/** Returns false, and changes nothing, where the state machine forbids it. */
export function handAudioTo(owner: AudioOwner): Thunk<boolean> {
  return (dispatch, getState) => {
    const isAllowed = canHandOver(getState().shadowing.audio, owner);
    if (isAllowed) dispatch(audioHandedOver(owner));
    return isAllowed;
  };
}

export function playOriginal(repeat?: Practice['repeat']): AsyncThunk<boolean> {
  return (dispatch, getState, { practicePlayer, takePlayer }) => {
    const state = getState();
    const { lineId, phrase, speed } = state.shadowing;
    const line = required(selectLinesById(state).get(lineId ?? ''), 'line');

    return dispatch(
      takeTurn('original', () => {
        takePlayer.stop();
        return practicePlayer.play(selectFilm(state), {
          span: phrase ?? selectLineSpan(state, line),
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
      takeTurn('mine', async isMyTurn => {
        practicePlayer.stop();
        const uri = await files.uriOf(take.path);
        if (!isMyTurn()) return;
        await takePlayer.play(uri, () => dispatch(takeSounded()));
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
    dispatch(handAudioTo('nobody'));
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
function takeTurn(
  owner: 'original' | 'mine',
  play: (isMyTurn: () => boolean) => Promise<void>,
): AsyncThunk<boolean> {
  return async (dispatch, getState) => {
    if (!dispatch(handAudioTo(owner))) return false;
    const { turn } = getState().shadowing;
    const isMyTurn = (): boolean => getState().shadowing.turn === turn;

    try {
      await play(isMyTurn);
      return isMyTurn();
    } catch {
      dispatch(toastShown({ kind: 'playFailed' }));
      return false;
    } finally {
      if (isMyTurn()) dispatch(handAudioTo('nobody'));
    }
  };
}

function chosenRepeat(options: ListeningOptions): Practice['repeat'] {
  if (!options.isLooping) return 'once';
  return options.pausesAfterPass ? 'loopWithPause' : 'loop';
}
