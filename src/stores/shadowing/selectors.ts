import { createSelector } from '@reduxjs/toolkit';

import type { ShadowingOptions } from '../../domain/films/film';
import { type Passage, passageOf } from '../../domain/lines/passages';
import { isMostlyWithin, type Span } from '../../domain/span';
import type { AudioOwner } from '../../domain/takes/audioOwner';
import type { Take } from '../../domain/takes/take';
import { required } from '../../utils/required';
import {
  selectFilm,
  selectLinesById,
  selectSentencesByLineId,
} from '../openFilm/selectors';
import { selectLoopSpan } from '../sounds';
import type { RootState } from '../store';

export const selectAudioOwner = (state: RootState): AudioOwner =>
  state.shadowing.audio;

export const selectShadowingOptions = (state: RootState): ShadowingOptions =>
  selectFilm(state).shadowingOptions;

export function selectSentence(
  state: RootState,
  lineId: string | null,
): Passage {
  return required(
    selectSentencesByLineId(state).get(lineId ?? ''),
    'line to shadow',
  );
}

/** What is practised: the line, or with "Whole sentence" its sentence. */
export function selectPassage(
  state: RootState,
  lineId = state.shadowing.lineId,
): Passage {
  return selectShadowingOptions(state).isWholeSentence
    ? selectSentence(state, lineId)
    : selectLinePassage(state, lineId);
}

const selectLinePassage = createSelector(
  (state: RootState, lineId: string | null) =>
    selectLinesById(state).get(lineId ?? ''),
  line => passageOf(required(line, 'line to shadow')),
);

/** The film that plays, and that a new take is recorded to. */
export function selectPracticeSpan(state: RootState): Span {
  return state.shadowing.phrase ?? selectLoopSpan(state, selectPassage(state));
}

/** The film that the take was recorded to, or its whole line if new timing has moved the line away from that. */
export function selectTakeSpan(state: RootState, { span, lineId }: Take): Span {
  const line = selectLoopSpan(state, selectLinePassage(state, lineId));
  if (!span) return line;

  const sentence = selectSentence(state, lineId);
  const isPartOfSentence = [sentence, selectLoopSpan(state, sentence)].some(
    whole => isMostlyWithin(span, whole),
  );
  return isPartOfSentence || isMostlyWithin(line, span) ? span : line;
}

/** The passage's takes, oldest first. Undefined while they load. */
export const selectTakes = createSelector(
  (state: RootState) => state.shadowing.takes,
  (_: RootState, passage: Passage) => passage,
  (takes, { lines }) =>
    takes?.filter(take => lines.some(({ id }) => id === take.lineId)),
);

/** The chosen take, or else the newest that is of this passage or a part of it, or else the newest. */
export function selectTake(
  state: RootState,
  passage: Passage,
): Take | undefined {
  const takes = selectTakes(state, passage) ?? [];
  const loop = selectLoopSpan(state, passage);
  return (
    takes.find(take => take.id === state.shadowing.chosenTakeId) ??
    takes.findLast(take => isMostlyWithin(selectTakeSpan(state, take), loop)) ??
    takes.at(-1)
  );
}

/** Null unless the microphone is on, or its take is still being saved. */
export function selectLivePeaks(state: RootState): number[] | null {
  const { audio, livePeaks } = state.shadowing;
  const isSaving = audio === 'closingMic' && livePeaks.length > 0;
  return audio === 'recording' || isSaving ? livePeaks : null;
}

/** The film, and its speed, that the take on screen or the one being made is compared with. */
export function selectReference(
  state: RootState,
  passage: Passage,
): Span & { speed: number } {
  const take = selectTake(state, passage);
  if (take && !selectLivePeaks(state))
    return { ...selectTakeSpan(state, take), speed: take.speed };

  const span = state.shadowing.phrase ?? selectLoopSpan(state, passage);
  return { ...span, speed: selectShadowingOptions(state).speed };
}

/** The film that is drawn: the passage, unless the take on screen was recorded to more or to something else. */
export function selectDrawnSpan(state: RootState, passage: Passage): Span {
  const loop = selectLoopSpan(state, passage);
  const reference = selectReference(state, passage);
  return isMostlyWithin(reference, loop) ? loop : reference;
}
