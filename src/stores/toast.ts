import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Note } from '../domain/note';

export type Toast =
  | { kind: 'lapCounted'; number: number }
  | { kind: 'noteDeleted'; note: Note }
  | {
      kind:
        | 'saveFailed'
        | 'playFailed'
        | 'takeSilent'
        | 'takeAtLimit'
        | 'takeNotSaved'
        | 'micFailed';
    };

export const toastSlice = createSlice({
  name: 'toast',
  initialState: null as Toast | null,
  reducers: {
    toastShown: (_, { payload }: PayloadAction<Toast>) => payload,
    toastHidden: () => null,
  },
});

export const { toastShown, toastHidden } = toastSlice.actions;
