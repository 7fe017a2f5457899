import {
  type Action,
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
} from '@reduxjs/toolkit';

import type { Analyser } from '../services/media/analyser';
import type { LoopEngine } from '../services/player/loopEngine';
import type { Player } from '../services/player/Player';
import type { PracticePlayer } from '../services/player/practicePlayer';
import type { Services } from '../services/Services';
import { librarySlice } from './library/slice';
import { openFilmSlice } from './openFilm/slice';
import { playbackSlice } from './playback/slice';
import { settingsSlice } from './settings';
import { shadowingSlice } from './shadowing/slice';
import { soundsSlice } from './sounds';
import { toastSlice } from './toast';

/** What thunks work with: the services, and what launch builds on them. */
export interface Dependencies extends Services {
  lapPlayer: Player;
  lapLoop: LoopEngine;
  practicePlayer: PracticePlayer;
  analyser: Analyser;
  /** Launch deletes files that no row names. A new file waits for that, or would be deleted too. */
  orphanCleanup: Promise<void>;
}

const reducer = combineSlices(
  librarySlice,
  openFilmSlice,
  playbackSlice,
  settingsSlice,
  shadowingSlice,
  soundsSlice,
  toastSlice,
);

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, Dependencies, Action>;
export type Thunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Dependencies,
  Action
>;
export type AsyncThunk<Result = void> = Thunk<Promise<Result>>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createStore(dependencies: Dependencies): AppStore {
  return configureStore({
    reducer,
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: dependencies },
        // Both checks would walk every cue of the film at every time update.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
