import { clamp } from '../../utils/clamp';
import { quantile } from '../../utils/statistics';
import { lengthOf, type Span } from '../span';

/** How much of a recording each metering peak stands for. */
export const PEAK_MS = 50;

const FIRST_WORD_TIMEOUT_MS = 10_000;
/** Beginners pause mid-line, so only a long silence ends a take that is still short. */
const MID_LINE_SILENCE_MS = 4000;
const FINAL_SILENCE_MS = 1200;
/** A take that is this share of the actor's length may be complete. */
const COMPLETE_SHARE = 0.8;
/** About -42 dB: under a soft voice at arm's length, over a quiet room. */
const MIN_VOICE_LEVEL = 0.008;
/** This loud is a voice even in a held take with no quiet moment to compare it to. */
const CERTAIN_VOICE_LEVEL = 0.08;
const VOICE_TO_NOISE_RATIO = 3;
const NOISE_QUANTILE = 0.1;
/** Longer than the knock of a finger on the glass. */
const MIN_VOICE_PEAKS = 3;

/** Where the voice starts and ends, or null for silence or a stray tap. */
export function voiceInPeaks(peaks: number[]): Span | null {
  const threshold = clamp(
    noiseFloor(peaks) * VOICE_TO_NOISE_RATIO,
    MIN_VOICE_LEVEL,
    CERTAIN_VOICE_LEVEL,
  );
  let startMs: number | null = null;
  let endMs = 0;
  let loudCount = 0;

  for (const [index, peak] of peaks.entries()) {
    loudCount = peak >= threshold ? loudCount + 1 : 0;
    if (loudCount < MIN_VOICE_PEAKS) continue;
    endMs = (index + 1) * PEAK_MS;
    startMs ??= endMs - loudCount * PEAK_MS;
  }
  return startMs === null ? null : { startMs, endMs };
}

/** Whether a tapped take should stop. `expectedMs` is how long the actor takes to say it. */
export function isTakeOver(peaks: number[], expectedMs: number): boolean {
  const recordedMs = peaks.length * PEAK_MS;
  const voice = voiceInPeaks(peaks);
  if (!voice) return recordedMs >= FIRST_WORD_TIMEOUT_MS;

  const isComplete = lengthOf(voice) >= expectedMs * COMPLETE_SHARE;
  return (
    recordedMs - voice.endMs >=
    (isComplete ? FINAL_SILENCE_MS : MID_LINE_SILENCE_MS)
  );
}

// A microphone that is still waking up reports zeros, which are not the room.
function noiseFloor(peaks: number[]): number {
  return quantile(
    peaks.filter(peak => peak > 0),
    NOISE_QUANTILE,
  );
}
