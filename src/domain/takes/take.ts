import type { Speech } from '../speech/speech';

export const MAX_TAKE_MS = 60_000;

/** One recording of the learner saying a line. */
export interface Take {
  id: string;
  lineId: string;
  path: string;
  durationMs: number;
  /** From the microphone's meter, one for every `PEAK_MS`. */
  peaks: number[];
  /** Null until the recording has been decoded and analysed. */
  speech: Speech | null;
  createdAt: string;
}
