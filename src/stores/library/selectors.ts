import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { Stage } from '../../domain/laps/stages';
import { required } from '../../utils/required';
import type { RootState } from '../store';
import type { LibraryEntry } from './slice';

export interface FilmSummary {
  id: string;
  title: string;
  stage: Stage;
  laps: Stage[];
  isVideoMissing: boolean;
}

/** The film watched last comes first. A save that changes no card gives the same list. */
export const selectFilmSummaries = createSelector(
  (state: RootState) => state.library,
  (library): FilmSummary[] =>
    Object.values(library)
      .sort((a, b) => (a.film.updatedAt < b.film.updatedAt ? 1 : -1))
      .map(({ film, laps, isVideoMissing }) => ({
        id: film.id,
        title: film.title,
        stage: film.currentStage,
        laps,
        isVideoMissing,
      })),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: areEqual } },
);

export function selectEntry(state: RootState, filmId: string): LibraryEntry {
  return required(state.library[filmId], 'such film');
}

function areEqual(a: FilmSummary[], b: FilmSummary[]): boolean {
  return (
    a.length === b.length && a.every((film, at) => shallowEqual(film, b[at]))
  );
}
