import { PitchDetector } from 'pitchy';

import { clamp } from '../../utils/clamp';
import { median } from '../../utils/statistics';
import { PITCH_RATE } from './bands';
import {
  findVoicedSegments,
  type PitchEstimate,
  withoutOutliers,
} from './voicedSegments';
import type { Loudness } from './loudness';
import { semitonesBetween } from './melody';
import { FRAME_MS } from './speech';

/** 32 ms: two periods of a deep voice. One sample more would double pitchy's FFT. */
const WINDOW_SAMPLES = 128;
const HOP_SAMPLES = (PITCH_RATE * FRAME_MS) / 1000;

// pitchy takes the shortest period that fits at least this well beside the best.
const STRICT_THRESHOLD = 0.9;
const LENIENT_THRESHOLD = 0.7;
const DOUBTFUL_SEMITONES = -6;

// A frame is listened to if it clears the floor, within these bounds below the peak.
const GATE_OVER_FLOOR_DB = 4;
const LOWEST_GATE_DB = -27;
const HIGHEST_GATE_DB = -10;

const UNVOICED: PitchEstimate = { hz: 0, clarity: 0 };

/** The pitch of each frame, or 0 where it is unvoiced. */
export function* trackPitch(
  pitchBand: Float32Array,
  { framesDb, peakDb, floorDb }: Loudness,
): Generator<void, number[]> {
  const estimateAt = createEstimator(pitchBand);
  const gateDb = clamp(
    floorDb + GATE_OVER_FLOOR_DB,
    peakDb + LOWEST_GATE_DB,
    peakDb + HIGHEST_GATE_DB,
  );
  const estimates: PitchEstimate[] = [];
  for (const [i, db] of framesDb.entries()) {
    estimates.push(db > gateDb ? estimateAt(i, STRICT_THRESHOLD) : UNVOICED);
    yield;
  }

  // Music often pulls an estimate an octave down, so low ones are made again.
  // The lenient threshold would read thin voices an octave high if used everywhere.
  const medianHz = median(
    findVoicedSegments(estimates).flatMap(segment => segment.hz),
  );
  for (const [i, { hz }] of estimates.entries()) {
    if (hz > 0 && semitonesBetween(medianHz, hz) < DOUBTFUL_SEMITONES) {
      estimates[i] = estimateAt(i, LENIENT_THRESHOLD);
    }
    yield;
  }

  const pitchHz = estimates.map(() => 0);
  for (const segment of withoutOutliers(
    findVoicedSegments(estimates),
    medianHz,
  )) {
    pitchHz.splice(segment.start, segment.hz.length, ...segment.hz);
  }
  return pitchHz;
}

function createEstimator(
  pitchBand: Float32Array,
): (frame: number, threshold: number) => PitchEstimate {
  const detector = PitchDetector.forFloat32Array(WINDOW_SAMPLES);
  const padded = new Float32Array(pitchBand.length + WINDOW_SAMPLES);
  padded.set(pitchBand, WINDOW_SAMPLES / 2);

  return (frame, threshold) => {
    const start = frame * HOP_SAMPLES;
    detector.clarityThreshold = threshold;
    const [hz, clarity] = detector.findPitch(
      padded.subarray(start, start + WINDOW_SAMPLES),
      PITCH_RATE,
    );
    return { hz, clarity };
  };
}
