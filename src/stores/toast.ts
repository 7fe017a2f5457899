import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface Toast {
  kind:
    | 'lapCounted'
    | 'noWaveforms'
    | 'saveFailed'
    | 'playFailed'
    | 'takeSilent'
    | 'takeAtLimit'
    | 'takeNotSaved'
    | 'micFailed';
  lapNumber?: number;
}

export const toastSlice = createSlice({
  name: 'toast',
  initialState: null as Toast | null,
  reducers: {
    toastShown: (_, { payload }: PayloadAction<Toast>) => payload,
    toastHidden: () => null,
    /** What this kind of toast reports as failed has now worked. */
    failureResolved: (
      toast,
      { payload: kind }: PayloadAction<Toast['kind']>,
    ) => (toast?.kind === kind ? null : toast),
  },
});

export const { toastShown, toastHidden, failureResolved } = toastSlice.actions;
