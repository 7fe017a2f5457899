import type { ShadowingOptions } from '../../domain/films/film';
import type { Passage } from '../../domain/lines/passages';
import type { Edge } from '../../domain/lines/trim';
import { padSpan, type Span } from '../../domain/span';
import { canPlay } from '../../domain/takes/audioOwner';
import { voiceOf } from '../../domain/takes/take';
import { MARGIN_MS } from '../../domain/takes/waveform';
import type { PracticeLoop } from '../../services/player/practicePlayer';
import { logError } from '../../utils/logError';
import { setFilmOptions } from '../library/changeFilm';
import { changeTrim } from '../openFilm/lineWork';
import { selectFilm, selectIsVideoMissing } from '../openFilm/selectors';
import { loadPassageSound, loadSound } from '../sounds';
import type { AsyncThunk, Thunk } from '../store';
import { failureResolved, toastShown } from '../toast';
import {
  selectAudioOwner,
  selectPassage,
  selectPracticeSpan,
  selectReference,
  selectShadowingOptions,
  selectTake,
} from './selectors';
import {
  audioOwnerChanged,
  lineEntered,
  phraseChanged,
  takePlaybackStarted,
} from './slice';
import { loadTakes } from './takes';

export function enterLine(
  lineId: string,
  { keepsBookmark = false } = {},
): Thunk {
  return dispatch => {
    dispatch(lineEntered(lineId));
    void dispatch(playOriginal());
    void dispatch(loadTakes(lineId));
    if (!keepsBookmark) {
      void dispatch(
        setFilmOptions({
          lastLineId: lineId,
          updatedAt: new Date().toISOString(),
        }),
      );
    }
  };
}

/** Analyses the passage, then what its take is compared with, and then the next passage in advance. */
export function loadSounds(
  passage: Passage,
  next: Passage | undefined,
  isWanted: () => boolean,
): AsyncThunk {
  return async (dispatch, getState) => {
    await dispatch(loadPassageSound(passage, isWanted));
    if (!isWanted()) return;
    await dispatch(loadSound(selectReference(getState(), passage), isWanted));
    if (next) await dispatch(loadPassageSound(next, isWanted));
  };
}

export function playOriginal(): AsyncThunk<boolean> {
  return (dispatch, getState) => {
    const { isLooping, hasGap, speed } = selectShadowingOptions(getState());
    const looping = hasGap ? 'loopWithGap' : 'loop';
    return dispatch(
      playFilm({
        getSpan: () => selectPracticeSpan(getState()),
        speed,
        repeat: isLooping ? looping : 'once',
      }),
    );
  };
}

export function playMine(): AsyncThunk {
  return async (dispatch, getState, { files, practicePlayer, takePlayer }) => {
    const take = selectTake(getState(), selectPassage(getState()));
    if (!take) return;

    const span = padSpan(voiceOf(take), MARGIN_MS, take.durationMs);
    await dispatch(
      playExclusively('mine', () => {
        practicePlayer.stop();
        return takePlayer.play(files.uriOf(take.path), span, () =>
          dispatch(takePlaybackStarted()),
        );
      }),
    );
  };
}

/** Plays what the take was recorded to, at that speed, and then the take. */
export function playBackToBack(): AsyncThunk {
  return async (dispatch, getState) => {
    const { speed, ...span } = selectReference(
      getState(),
      selectPassage(getState()),
    );
    const hasFinished = await dispatch(
      playFilm({ getSpan: () => span, speed, repeat: 'once' }),
    );
    if (hasFinished) await dispatch(playMine());
  };
}

export function stopPlaying(): Thunk {
  return (dispatch, getState, { practicePlayer, takePlayer }) => {
    const owner = selectAudioOwner(getState());
    if (owner !== 'original' && owner !== 'mine') return;

    dispatch(audioOwnerChanged('nobody'));
    practicePlayer.stop();
    takePlayer.stop();
  };
}

/** A playing original starts again with the new options. */
export function changeOptions(changes: Partial<ShadowingOptions>): Thunk {
  return (dispatch, getState) => {
    const shadowingOptions = {
      ...selectShadowingOptions(getState()),
      ...changes,
    };
    void dispatch(setFilmOptions({ shadowingOptions }));
    if (selectAudioOwner(getState()) === 'original')
      void dispatch(playOriginal());
  };
}

/** Plays the phrase, or with null the whole passage again. */
export function playPhrase(phrase: Span | null): Thunk {
  return (dispatch, getState) => {
    if (!canPlay(selectAudioOwner(getState()))) return;
    dispatch(phraseChanged(phrase));
    void dispatch(playOriginal());
  };
}

/** Sets how far one edge of the passage is moved, or with undefined resets it, and plays the result. */
export function trimPassage(edge: Edge, byMs: number | undefined): Thunk {
  return (dispatch, getState) => {
    const { first, last } = selectPassage(getState());
    void dispatch(
      changeTrim(edge === 'startMs' ? first : last, { [edge]: byMs }),
    );
    dispatch(playPhrase(null));
  };
}

function playFilm(loop: PracticeLoop): AsyncThunk<boolean> {
  return async (dispatch, getState, { practicePlayer, takePlayer }) => {
    if (selectIsVideoMissing(getState())) return false;
    return dispatch(
      playExclusively('original', () => {
        takePlayer.stop();
        return practicePlayer.play(selectFilm(getState()), loop);
      }),
    );
  };
}

/** Resolves to whether the sound played to its end. */
function playExclusively(
  owner: 'original' | 'mine',
  play: () => Promise<boolean | void>,
): AsyncThunk<boolean> {
  return async (dispatch, getState) => {
    if (!canPlay(selectAudioOwner(getState()))) return false;
    dispatch(audioOwnerChanged(owner));
    dispatch(failureResolved('playFailed'));
    const { requestId } = getState().shadowing;
    const isCurrent = (): boolean =>
      getState().shadowing.requestId === requestId;

    try {
      return (await play()) === true && isCurrent();
    } catch (error) {
      logError('Playing in Shadowing', error);
      dispatch(toastShown({ kind: 'playFailed' }));
      return false;
    } finally {
      if (isCurrent()) dispatch(audioOwnerChanged('nobody'));
    }
  };
}
