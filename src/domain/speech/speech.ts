import type { Span } from '../span';

export const ANALYSIS_RATE = 8000;
export const FRAME_MS = 20;

/** A clip, frame by frame. Frame i is centred on i × frameMs. */
export interface Speech {
  frameMs: number;
  /** Amplitude from 0 to 1, scaled to the clip's own loudness. */
  levels: number[];
  /** 0 where the frame is unvoiced. */
  pitchHz: number[];
  /** Where the voice starts and ends, or null for silence or steady noise. */
  voice: Span | null;
  /** The treble's loudness against its own peak. It tells one syllable from another. */
  trebleDb: number[];
  /** How far the voice stands above the noise, or what separation leaves of the music. */
  headroomDb: number;
}
