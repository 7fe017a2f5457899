import {
  createSlice,
  isAnyOf,
  original,
  type PayloadAction,
} from '@reduxjs/toolkit';

import type { AudioTrack } from '../../domain/films/audioTracks';
import {
  expectSeek,
  type Playhead,
  type PositionReport,
  setMoving,
} from '../../domain/laps/playhead';
import {
  afterEnd,
  afterJump,
  afterTimeUpdate,
  afterUndo,
  isAtEnd,
  type Move,
  type Viewing,
} from '../../domain/laps/viewing';
import type { Line } from '../../domain/lines/lines';
import type { AppStatus } from '../../services/device/Device';
import type { PlayerState } from '../../services/player/Player';
import { required } from '../../utils/required';
import {
  filmAdded,
  filmDeleted,
  filmRestarted,
  lapCounted,
  libraryLoaded,
} from '../library/slice';
import { filmOpened } from '../openFilm/slice';

export interface LapPlayerState {
  /** `restarting` is the wait for the next lap's session to be written. */
  status: 'closed' | 'loading' | 'ready' | 'restarting' | 'failed';
  /** What the learner wants. It stays true through a seek's brief halt. */
  isPlaying: boolean;
  /** What the native player was last told, or last reported. */
  isNativePlaying: boolean;
  /** The native player has yet to be sent to the loop, or to the lap's position. */
  needsSeek: boolean;
  /** While a line loops, the lap's playhead stands still. */
  loop: { line: Line; speed: number; pass: number } | null;
  audioTracks: AudioTrack[];
  /** Another screen, such as Shadowing, is on top of the Player. */
  isCovered: boolean;
  savedAtMs: number;
  saveStatus: 'saved' | 'progressFailed' | 'countingLap' | 'lapFailed';
}

interface Playback {
  /** By film id. This is the store's only copy of each session. */
  viewings: Record<string, Viewing>;
  openFilmId: string;
  appState: AppStatus;
  player: LapPlayerState;
}

const CLOSED: LapPlayerState = {
  status: 'closed',
  isPlaying: false,
  isNativePlaying: false,
  needsSeek: false,
  loop: null,
  audioTracks: [],
  isCovered: false,
  savedAtMs: 0,
  saveStatus: 'saved',
};

const INITIAL: Playback = {
  viewings: {},
  openFilmId: '',
  appState: 'active',
  player: CLOSED,
};

export const playbackSlice = createSlice({
  name: 'playback',
  initialState: INITIAL,
  reducers: {
    playerOpened(state, { payload: nowMs }: PayloadAction<number>) {
      const viewing = viewingBeforeAction(state);
      const isPlaying =
        viewing.session.status === 'active' && !isAtEnd(viewing);
      state.player = {
        ...CLOSED,
        status: 'loading',
        isPlaying,
        savedAtMs: nowMs,
      };
    },
    playerClosed(state) {
      state.player = CLOSED;
    },
    loadStarted(
      { player },
      { payload }: PayloadAction<{ isPlaying: boolean }>,
    ) {
      player.status = 'loading';
      player.isPlaying = payload.isPlaying;
    },
    filmLoaded(state, { payload: audioTracks }: PayloadAction<AudioTrack[]>) {
      setPlayhead(state, { isMoving: false });
      state.player.status = 'ready';
      state.player.audioTracks = audioTracks;
      state.player.isNativePlaying = false;
      state.player.needsSeek = true;
    },
    playerFailed({ player }) {
      player.status = 'failed';
      player.isPlaying = false;
    },

    timeUpdated(state, { payload: report }: PayloadAction<PositionReport>) {
      applyMove(state, afterTimeUpdate(viewingBeforeAction(state), report));
    },
    playerStateChanged(
      state,
      { payload }: PayloadAction<PositionReport & { state: PlayerState }>,
    ) {
      const { player } = state;
      const isPlaying = payload.state !== 'paused';
      const isMoving = payload.state === 'playing';
      const playhead = setMoving(
        viewingBeforeAction(state).playhead,
        isMoving,
        payload,
      );
      // Once the lock screen has pressed Play, the app's last seek is long over.
      if (isPlaying && !player.isNativePlaying) playhead.staleUntilMs = 0;
      setPlayhead(state, playhead);
      player.isPlaying = isPlaying;
      player.isNativePlaying = isPlaying;
    },
    filmEnded(state) {
      state.viewings[state.openFilmId] = afterEnd(viewingBeforeAction(state));
      state.player.isPlaying = false;
    },

    playRequested({ player }) {
      player.isPlaying = true;
    },
    pauseRequested({ player }) {
      player.isPlaying = false;
    },
    seeked(state, { payload: positionMs }: PayloadAction<number>) {
      const move = afterJump(viewingBeforeAction(state), positionMs);
      returnToLap(state.player, move.viewing);
      applyMove(state, move);
    },
    skipUndone(state) {
      applyMove(state, {
        viewing: afterUndo(viewingBeforeAction(state)),
        outcome: 'undone',
      });
    },
    nextLapRequested(state) {
      applyMove(state, {
        viewing: viewingBeforeAction(state),
        outcome: 'nextLap',
      });
    },
    speedChanged(state, { payload: speed }: PayloadAction<number>) {
      const { player } = state;
      if (!player.loop) return setPlayhead(state, { speed });
      player.loop.speed = speed;
      player.needsSeek = true;
    },
    loopStarted(state, { payload: line }: PayloadAction<Line>) {
      const { player } = state;
      const { speed } = player.loop ?? viewingBeforeAction(state).playhead;
      player.loop = { line, speed, pass: 1 };
      player.isPlaying = true;
      player.needsSeek = true;
    },
    loopRepeated({ player }) {
      if (player.loop) player.loop.pass += 1;
    },
    loopStopped(state) {
      if (state.player.loop)
        returnToLap(state.player, viewingBeforeAction(state));
    },
    appStateChanged(state, { payload }: PayloadAction<AppStatus>) {
      state.appState = payload;
    },
    focusChanged({ player }, { payload: isFocused }: PayloadAction<boolean>) {
      player.isCovered = !isFocused;
    },

    commandsSent(state, { payload: nowMs }: PayloadAction<number>) {
      const { player } = state;
      if (player.needsSeek) {
        setPlayhead(
          state,
          expectSeek(viewingBeforeAction(state).playhead, nowMs),
        );
      }
      player.needsSeek = false;
      player.isNativePlaying = player.isPlaying;
    },
    saveStarted({ player }, { payload: nowMs }: PayloadAction<number>) {
      player.savedAtMs = nowMs;
    },
    saveStatusChanged(
      { player },
      { payload }: PayloadAction<LapPlayerState['saveStatus']>,
    ) {
      player.saveStatus = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(libraryLoaded, ({ viewings }, { payload: films }) => {
        for (const { film, viewing } of films) viewings[film.id] = viewing;
      })
      .addCase(filmOpened, (state, { payload: filmId }) => {
        state.openFilmId = filmId;
      })
      .addCase(filmDeleted, ({ viewings }, { payload: filmId }) => {
        delete viewings[filmId];
      })
      .addCase(lapCounted, ({ viewings, player }, { payload }) => {
        const session = viewings[payload.session.filmId]?.session;
        if (session?.id === payload.session.id) session.status = 'counted';
        player.saveStatus = 'saved';
      })
      .addMatcher(
        isAnyOf(filmAdded, filmRestarted),
        ({ viewings }, { payload }) => {
          viewings[payload.viewing.session.filmId] = payload.viewing;
        },
      ),
});

export const {
  playerOpened,
  playerClosed,
  loadStarted,
  filmLoaded,
  playerFailed,
  timeUpdated,
  playerStateChanged,
  filmEnded,
  playRequested,
  pauseRequested,
  seeked,
  skipUndone,
  nextLapRequested,
  speedChanged,
  loopStarted,
  loopRepeated,
  loopStopped,
  appStateChanged,
  focusChanged,
  commandsSent,
  saveStarted,
  saveStatusChanged,
} = playbackSlice.actions;

/** The viewing from before this action. Immer's draft of it would slow the rules down. */
function viewingBeforeAction(state: Playback): Viewing {
  return required(original(state)?.viewings[state.openFilmId], 'open film');
}

function setPlayhead(state: Playback, changes: Partial<Playhead>): void {
  const viewing = viewingBeforeAction(state);
  const playhead = { ...viewing.playhead, ...changes };
  state.viewings[state.openFilmId] = { ...viewing, playhead };
}

function applyMove(state: Playback, { viewing, outcome }: Move): void {
  const { player } = state;
  state.viewings[state.openFilmId] = viewing;
  if (outcome === 'undone') returnToLap(player, viewing);
  if (outcome === 'nextLap') {
    player.status = 'restarting';
    player.isPlaying = true;
    player.loop = null;
  }
}

function returnToLap(player: LapPlayerState, viewing: Viewing): void {
  player.loop = null;
  player.needsSeek = true;
  if (isAtEnd(viewing)) player.isPlaying = false;
}
