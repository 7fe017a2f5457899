import { PitchDetector } from 'pitchy';

import { clamp } from '../../utils/clamp';
import { median } from '../../utils/statistics';
import { BASS_RATE } from './bands';
import { findGlides, type Guess, withoutStrays } from './glides';
import type { Loudness } from './loudness';
import { semitonesBetween } from './melody';
import { FRAME_MS } from './speech';

/** 32 ms: two periods of a deep voice. One sample more would double pitchy's FFT. */
const WINDOW_SAMPLES = 128;
const HOP_SAMPLES = (BASS_RATE * FRAME_MS) / 1000;

// pitchy takes the shortest period that fits at least this well beside the best.
const STRICT_THRESHOLD = 0.9;
const LENIENT_THRESHOLD = 0.7;
const DOUBTFUL_SEMITONES = -6;

// A frame is listened to if it clears the floor, within these bounds below the peak.
const GATE_OVER_FLOOR_DB = 4;
const LOWEST_GATE_DB = -27;
const HIGHEST_GATE_DB = -10;

const UNHEARD: Guess = { hz: 0, clarity: 0 };

/** The pitch of each frame, or 0 where it is unvoiced. */
export function* trackPitch(
  bass: Float32Array,
  { framesDb, peakDb, floorDb }: Loudness,
): Generator<void, number[]> {
  const guessAt = createGuesser(bass);
  const gateDb = clamp(
    floorDb + GATE_OVER_FLOOR_DB,
    peakDb + LOWEST_GATE_DB,
    peakDb + HIGHEST_GATE_DB,
  );
  const guesses: Guess[] = [];
  for (const [i, db] of framesDb.entries()) {
    guesses.push(db > gateDb ? guessAt(i, STRICT_THRESHOLD) : UNHEARD);
    yield;
  }

  // Music often drags a guess an octave down, so low guesses get a second
  // hearing. Being that lenient everywhere would lift thin voices an octave.
  const middleHz = median(findGlides(guesses).flatMap(glide => glide.hz));
  for (const [i, { hz }] of guesses.entries()) {
    if (hz > 0 && semitonesBetween(middleHz, hz) < DOUBTFUL_SEMITONES) {
      guesses[i] = guessAt(i, LENIENT_THRESHOLD);
    }
    yield;
  }

  const pitchHz = guesses.map(() => 0);
  for (const glide of withoutStrays(findGlides(guesses), middleHz)) {
    pitchHz.splice(glide.start, glide.hz.length, ...glide.hz);
  }
  return pitchHz;
}

function createGuesser(
  bass: Float32Array,
): (frame: number, threshold: number) => Guess {
  const detector = PitchDetector.forFloat32Array(WINDOW_SAMPLES);
  const padded = new Float32Array(bass.length + WINDOW_SAMPLES);
  padded.set(bass, WINDOW_SAMPLES / 2);

  return (frame, threshold) => {
    const start = frame * HOP_SAMPLES;
    detector.clarityThreshold = threshold;
    const [hz, clarity] = detector.findPitch(
      padded.subarray(start, start + WINDOW_SAMPLES),
      BASS_RATE,
    );
    return { hz, clarity };
  };
}
