import { createSelector } from '@reduxjs/toolkit';

import { required } from '../../utils/required';
import type { RootState } from '../store';
import type { LibraryEntry } from './slice';

/** The film that was used last comes first. */
export const selectEntries = createSelector(
  (state: RootState) => state.library,
  library =>
    Object.values(library).sort((a, b) =>
      a.film.updatedAt < b.film.updatedAt ? 1 : -1,
    ),
);

export function selectEntry(state: RootState, filmId: string): LibraryEntry {
  return required(state.library[filmId], 'such film');
}
