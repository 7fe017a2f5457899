import { createYielder } from '../../utils/createYielder';
import { toMono } from '../speech/channels';
import { ANALYSIS_RATE } from '../speech/speech';

export const ACTIVITY_FRAME_MS = 20;
const FRAME_SAMPLES = (ANALYSIS_RATE * ACTIVITY_FRAME_MS) / 1000;
/** One second of sound takes a few milliseconds without a JIT. */
const BLOCK_SAMPLES = ANALYSIS_RATE;

/** Vowels are loudest here, above the rumble of effects and below their hiss. */
const VOWEL_HZ = 500;
const VOWEL_BAND_Q = 1.4;
/** -90 dB. Without it, rounding noise in a silence would count as change. */
const SILENT_POWER = 1e-9;

const VOWEL_MS = 60;
const SYLLABLE_MS = 300;
/** The cap keeps a gunshot from counting for more than a word. */
const MAX_SWING_DB = 5;
/** Subtracting the mean over this long removes drums and other steady beats. */
const BASELINE_MS = 8000;

/**
 * How much each frame sounds like speech, compared with the seconds around it.
 * Speech rises and falls with every syllable, and most music and noise does not.
 */
export async function speechActivity(
  channels: Float32Array[],
): Promise<number[]> {
  const yieldIfBusy = createYielder();
  const measure = createVowelMeter();
  const framesDb: number[] = [];
  for (let at = 0; at < (channels[0]?.length ?? 0); at += BLOCK_SAMPLES) {
    const block = channels.map(all => all.subarray(at, at + BLOCK_SAMPLES));
    framesDb.push(...measure(toMono(block)));
    await yieldIfBusy();
  }

  const syllableDb = movingMean(framesDb, SYLLABLE_MS);
  const swingsDb = movingMean(framesDb, VOWEL_MS).map((db, frame) =>
    Math.min(MAX_SWING_DB, Math.abs(db - (syllableDb[frame] ?? db))),
  );
  const baselineDb = movingMean(swingsDb, BASELINE_MS);
  return swingsDb.map((db, frame) => db - (baselineDb[frame] ?? db));
}

/** Item i is the sum of the first i values, so any run's sum is one subtraction. */
export function prefixSums(values: number[]): number[] {
  const sums = [0];
  values.forEach((value, at) => sums.push((sums[at] ?? 0) + value));
  return sums;
}

/** Gives each frame's loudness after a biquad band-pass, whose state carries from block to block. */
function createVowelMeter(): (block: Float32Array) => number[] {
  const angle = (2 * Math.PI * VOWEL_HZ) / ANALYSIS_RATE;
  const alpha = Math.sin(angle) / (2 * VOWEL_BAND_Q);
  const gain = alpha / (1 + alpha);
  const a1 = (-2 * Math.cos(angle)) / (1 + alpha);
  const a2 = (1 - alpha) / (1 + alpha);
  let z1 = 0;
  let z2 = 0;

  return block => {
    const framesDb: number[] = [];
    for (let end = FRAME_SAMPLES; end <= block.length; end += FRAME_SAMPLES) {
      let energy = 0;
      for (let at = end - FRAME_SAMPLES; at < end; at++) {
        const input = gain * (block[at] ?? 0);
        const output = input + z1;
        z1 = z2 - a1 * output;
        z2 = -input - a2 * output;
        energy += output * output;
      }
      framesDb.push(10 * Math.log10(energy / FRAME_SAMPLES + SILENT_POWER));
    }
    return framesDb;
  };
}

function movingMean(values: number[], widthMs: number): number[] {
  const sums = prefixSums(values);
  const radius = Math.floor(widthMs / ACTIVITY_FRAME_MS / 2);
  return values.map((_, frame) => {
    const start = Math.max(0, frame - radius);
    const end = Math.min(values.length, frame + radius + 1);
    return ((sums[end] ?? 0) - (sums[start] ?? 0)) / (end - start);
  });
}
