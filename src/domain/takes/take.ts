import type { Span } from '../span';
import type { Speech } from '../speech/speech';
import { voiceInPeaks } from './peaks';

export const MAX_TAKE_MS = 60_000;

/** One recording of the learner saying a phrase, a line or a sentence. */
export interface Take {
  id: string;
  lineId: string;
  /** The film that it was recorded to, in film time. Null stands for the whole line. */
  span: Span | null;
  /** The speed at which that was heard. */
  speed: number;
  path: string;
  durationMs: number;
  /** From the microphone's meter, one for every `PEAK_MS`. */
  peaks: number[];
  /** Null until the recording has been decoded and analysed. */
  speech: Speech | null;
  createdAt: string;
}

/** The take without its silence at either end. Its length is the one that is shown. */
export function voiceOf({ speech, peaks, durationMs }: Take): Span {
  return (
    speech?.voice ?? voiceInPeaks(peaks) ?? { startMs: 0, endMs: durationMs }
  );
}
