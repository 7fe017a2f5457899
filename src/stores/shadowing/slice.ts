import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { Span } from '../../domain/span';
import type { Speech } from '../../domain/speech/speech';
import type { AudioOwner } from '../../domain/takes/audioOwner';
import type { Take } from '../../domain/takes/take';
import { videoChecked } from '../library/slice';
import { filmOpened } from '../openFilm/slice';

export interface ListeningOptions {
  isLooping: boolean;
  pausesAfterPass: boolean;
  speed: number;
  /** Played in place of the whole line, in film time. */
  phrase: Span | null;
}

interface Shadowing extends ListeningOptions {
  lineId: string | null;
  audio: AudioOwner;
  /** Goes up at each hand-over, so that work which was overtaken can tell. */
  requestId: number;
  /** The line's takes, oldest first. Null while they load. */
  takes: Take[] | null;
  /** Null for the newest. */
  chosenTakeId: string | null;
  unreadableTakeIds: string[];
  /** True once a playing take can be heard, which is when its playhead starts. */
  isTakePlaying: boolean;
  livePeaks: number[];
  isRecordHeld: boolean;
  isMicDenied: boolean;
  /** The open film's analysed clips, by `clipKey`. */
  sounds: Record<string, Speech | 'failed'>;
}

const INITIAL: Shadowing = {
  isLooping: true,
  pausesAfterPass: false,
  speed: 1,
  phrase: null,
  lineId: null,
  audio: 'nobody',
  requestId: 0,
  takes: null,
  chosenTakeId: null,
  unreadableTakeIds: [],
  isTakePlaying: false,
  livePeaks: [],
  isRecordHeld: false,
  isMicDenied: false,
  sounds: {},
};

export const shadowingSlice = createSlice({
  name: 'shadowing',
  initialState: INITIAL,
  reducers: {
    lineEntered(shadowing, { payload: lineId }: PayloadAction<string>) {
      if (lineId === shadowing.lineId) return;
      shadowing.lineId = lineId;
      shadowing.phrase = null;
      shadowing.takes = null;
      shadowing.chosenTakeId = null;
      shadowing.livePeaks = [];
      shadowing.isMicDenied = false;
    },
    optionsChanged(
      shadowing,
      { payload }: PayloadAction<Partial<ListeningOptions>>,
    ) {
      Object.assign(shadowing, payload);
    },
    audioOwnerChanged(
      shadowing,
      { payload: owner }: PayloadAction<AudioOwner>,
    ) {
      shadowing.audio = owner;
      shadowing.requestId += 1;
      shadowing.isTakePlaying = false;
      if (owner !== 'askingForMic') return;
      shadowing.livePeaks = [];
      shadowing.isRecordHeld = false;
    },
    takePlaybackStarted(shadowing) {
      shadowing.isTakePlaying = shadowing.audio === 'mine';
    },
    micAnswered(shadowing, { payload: isAllowed }: PayloadAction<boolean>) {
      shadowing.isMicDenied = !isAllowed;
    },
    recordHeld(shadowing) {
      shadowing.isRecordHeld = true;
    },
    peakRecorded(shadowing, { payload: peak }: PayloadAction<number>) {
      shadowing.livePeaks.push(peak);
    },
    takesLoaded(
      shadowing,
      { payload }: PayloadAction<{ lineId: string; takes: Take[] }>,
    ) {
      if (payload.lineId === shadowing.lineId) shadowing.takes = payload.takes;
    },
    takeAdded(shadowing, { payload: take }: PayloadAction<Take>) {
      if (take.lineId !== shadowing.lineId) return;
      shadowing.takes?.push(take);
      shadowing.chosenTakeId = null;
    },
    takeAnalysed(
      shadowing,
      { payload }: PayloadAction<{ id: string; speech: Speech }>,
    ) {
      const take = shadowing.takes?.find(({ id }) => id === payload.id);
      if (take) take.speech = payload.speech;
    },
    takeNotAnalysed(shadowing, { payload: id }: PayloadAction<string>) {
      shadowing.unreadableTakeIds.push(id);
    },
    takeChosen(shadowing, { payload: id }: PayloadAction<string>) {
      shadowing.chosenTakeId = id;
    },
    takeDeleted(shadowing, { payload: id }: PayloadAction<string>) {
      shadowing.takes &&= shadowing.takes.filter(take => take.id !== id);
    },
    soundLoaded(
      shadowing,
      { payload }: PayloadAction<{ key: string; sound: Speech | 'failed' }>,
    ) {
      shadowing.sounds[payload.key] = payload.sound;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(filmOpened, videoChecked), shadowing => {
      shadowing.sounds = {};
    }),
});

export const {
  lineEntered,
  optionsChanged,
  audioOwnerChanged,
  takePlaybackStarted,
  micAnswered,
  recordHeld,
  peakRecorded,
  takesLoaded,
  takeAdded,
  takeAnalysed,
  takeNotAnalysed,
  takeChosen,
  takeDeleted,
  soundLoaded,
} = shadowingSlice.actions;
