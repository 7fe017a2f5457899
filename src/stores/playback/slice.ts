import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AudioTrack } from '../../domain/films/audioTracks';
import type { SubtitleMode } from '../../domain/laps/stages';
import type { Viewing } from '../../domain/laps/viewing';
import type { Line } from '../../domain/lines/lines';
import type { Loop } from '../../domain/lines/loop';

export interface Playback {
  status: 'loading' | 'ready' | 'failed';
  /** What the learner asked for. It stays true through a seek's brief halt. */
  isPlaying: boolean;
  /** What the player is really doing. */
  isMoving: boolean;
  viewing: Viewing;
  /** The viewing as the meters show it, refreshed once a second and after each seek. */
  shown: Viewing;
  /** While a line loops, the lap's viewing stands still. */
  loop: (Loop & { line: Line }) | null;
  audioTracks: AudioTrack[];
  subtitleMode: SubtitleMode;
  isAudioOnly: boolean;
  savedAtMs: number;
  /** How the last write went. */
  saving: 'fine' | 'progressFailed' | 'countingLap' | 'lapFailed';
}

export const playbackSlice = createSlice({
  name: 'playback',
  initialState: null as Playback | null,
  reducers: {
    playerOpened: (
      _,
      {
        payload,
      }: PayloadAction<
        Pick<Playback, 'viewing' | 'subtitleMode' | 'savedAtMs'>
      >,
    ): Playback => ({
      ...payload,
      status: 'loading',
      isPlaying: false,
      isMoving: false,
      shown: payload.viewing,
      loop: null,
      audioTracks: [],
      isAudioOnly: false,
      saving: 'fine',
    }),
    playbackChanged: (
      playback,
      { payload }: PayloadAction<Partial<Playback>>,
    ) => {
      if (playback) Object.assign(playback, payload);
    },
    playerClosed: () => null,
  },
});

export const { playerOpened, playbackChanged, playerClosed } =
  playbackSlice.actions;
