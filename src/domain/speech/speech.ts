import type { Span } from '../span';

/** A clip, frame by frame. Frame i is centred on i × frameMs. */
export interface Speech {
  frameMs: number;
  /** Amplitude from 0 to 1, scaled to the clip's own loudness. */
  levels: number[];
  /** 0 where the frame is unvoiced. */
  pitchHz: number[];
  /** Where the voice starts and ends, or null for silence or steady noise. */
  voice: Span | null;
}
