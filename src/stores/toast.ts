import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Note } from '../domain/note';

interface Toast {
  kind:
    | 'lapCounted'
    | 'noteDeleted'
    | 'saveFailed'
    | 'playFailed'
    | 'takeSilent'
    | 'takeAtLimit'
    | 'takeNotSaved'
    | 'micFailed';
  lapNumber?: number;
  /** A deleted note, which the toast offers to bring back. */
  note?: Note;
}

export const toastSlice = createSlice({
  name: 'toast',
  initialState: null as Toast | null,
  reducers: {
    toastShown: (_, { payload }: PayloadAction<Toast>) => payload,
    toastHidden: () => null,
  },
});

export const { toastShown, toastHidden } = toastSlice.actions;
