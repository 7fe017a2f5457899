import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Span } from '../../domain/span';
import type { Speech } from '../../domain/speech/speech';
import type { AudioOwner } from '../../domain/takes/audioOwner';
import type { Take } from '../../domain/takes/take';
import { tracksAdjusted } from '../openFilm/slice';

interface Shadowing {
  lineId: string | null;
  /** A part of the line that plays in place of the whole, in film time. */
  phrase: Span | null;
  audio: AudioOwner;
  /** Goes up at each change of owner, so that playback which was overtaken can tell. */
  requestId: number;
  /** The takes of the line's whole sentence, oldest first. Null while they load. */
  takes: Take[] | null;
  /** Null for the newest. */
  chosenTakeId: string | null;
  unreadableTakeIds: string[];
  /** True once a playing take can be heard, which is when its playhead starts. */
  isTakePlaying: boolean;
  livePeaks: number[];
  isRecordHeld: boolean;
  isMicDenied: boolean;
  /** The line or the app was left since the last take began, so that take is not played back. */
  hasLeft: boolean;
}

const INITIAL: Shadowing = {
  lineId: null,
  phrase: null,
  audio: 'nobody',
  requestId: 0,
  takes: null,
  chosenTakeId: null,
  unreadableTakeIds: [],
  isTakePlaying: false,
  livePeaks: [],
  isRecordHeld: false,
  isMicDenied: false,
  hasLeft: false,
};

export const shadowingSlice = createSlice({
  name: 'shadowing',
  initialState: INITIAL,
  reducers: {
    lineEntered(shadowing, { payload: lineId }: PayloadAction<string>) {
      shadowing.phrase = null;
      if (lineId === shadowing.lineId) return;
      shadowing.lineId = lineId;
      shadowing.takes = null;
      shadowing.chosenTakeId = null;
      shadowing.isMicDenied = false;
    },
    lineLeft(shadowing) {
      shadowing.hasLeft = true;
    },
    phraseChanged(shadowing, { payload: phrase }: PayloadAction<Span | null>) {
      shadowing.phrase = phrase;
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
      shadowing.hasLeft = false;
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
    takeAnalysisFailed(shadowing, { payload: id }: PayloadAction<string>) {
      shadowing.unreadableTakeIds.push(id);
    },
    takeChosen(shadowing, { payload: id }: PayloadAction<string>) {
      shadowing.chosenTakeId = id;
    },
    takeDeleted(shadowing, { payload: id }: PayloadAction<string>) {
      shadowing.takes &&= shadowing.takes.filter(take => take.id !== id);
    },
  },
  extraReducers: builder =>
    // With new timing, the phrase's place in the film is no longer within the line.
    builder.addCase(tracksAdjusted, shadowing => {
      shadowing.phrase = null;
    }),
});

export const {
  lineEntered,
  lineLeft,
  phraseChanged,
  audioOwnerChanged,
  takePlaybackStarted,
  micAnswered,
  recordHeld,
  peakRecorded,
  takesLoaded,
  takeAdded,
  takeAnalysed,
  takeAnalysisFailed,
  takeChosen,
  takeDeleted,
} = shadowingSlice.actions;
