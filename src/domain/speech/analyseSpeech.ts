import { PitchDetector } from 'pitchy';

import type { Speech } from './speech';
import { quantile } from './statistics';

export const ANALYSIS_RATE = 8000;
const FRAME_MS = 20;
const HOP = (ANALYSIS_RATE * FRAME_MS) / 1000;
const MIN_CLARITY = 0.8;
const GATE_OVER_FLOOR = 3;

export function* analyseSpeechInSteps(
  samples: Float32Array,
): Generator<void, Speech> {
  const detector = PitchDetector.forFloat32Array(2 * HOP);
  const padded = new Float32Array(samples.length + 2 * HOP);
  padded.set(samples, HOP);
  const amplitudes: number[] = [];
  const heardHz: number[] = [];
  for (let start = 0; start < samples.length; start += HOP) {
    const frame = padded.subarray(start, start + 2 * HOP);
    const [hz, clarity] = detector.findPitch(frame, ANALYSIS_RATE);
    amplitudes.push(Math.hypot(...frame));
    heardHz.push(clarity >= MIN_CLARITY ? Math.round(hz) : 0);
    yield;
  }
  const peak = quantile(amplitudes, 1) || 1;
  const gate = quantile(amplitudes, 0.1) * GATE_OVER_FLOOR;
  const pitchHz = heardHz.map((hz, i) =>
    (amplitudes[i] ?? 0) > gate ? hz : 0,
  );
  const voiced = pitchHz.map(hz => hz > 0);
  return {
    frameMs: FRAME_MS,
    levels: amplitudes.map(level => Math.round((100 * level) / peak) / 100),
    pitchHz,
    voice: voiced.includes(true)
      ? {
          startMs: voiced.indexOf(true) * FRAME_MS,
          endMs: (voiced.lastIndexOf(true) + 1) * FRAME_MS,
        }
      : null,
  };
}

export function analyseSpeech(samples: Float32Array): Speech {
  const steps = analyseSpeechInSteps(samples);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
