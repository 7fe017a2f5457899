import { ANALYSIS_RATE, FRAME_MS } from './speech';

export const SILENCE_DB = -90;
/** Pitch costs half as much to find at this rate, and is about as accurate. */
export const PITCH_RATE = 4000;

const FRAME_SAMPLES = (ANALYSIS_RATE * FRAME_MS) / 1000;
const DECIMATION = ANALYSIS_RATE / PITCH_RATE;
const RUMBLE_HZ = 100;
const PITCH_BAND_HZ = 500;
const TREBLE_HZ = 1800;

interface Bands {
  /** The loudness of each frame, without rumble. */
  framesDb: number[];
  trebleDb: number[];
  /** The low frequencies, as samples at PITCH_RATE. */
  pitchBand: Float32Array;
}

export function* splitIntoBands(samples: Float32Array): Generator<void, Bands> {
  const cutRumble = createFilter('highPass', RUMBLE_HZ);
  const keepPitchBand = createFilter('lowPass', PITCH_BAND_HZ);
  const keepTreble = createFilter('highPass', TREBLE_HZ);
  const framesDb: number[] = [];
  const trebleDb: number[] = [];
  const pitchBand = new Float32Array(Math.ceil(samples.length / DECIMATION));

  for (let centre = 0; centre < samples.length; centre += FRAME_SAMPLES) {
    const start = Math.max(0, centre - FRAME_SAMPLES / 2);
    const end = centre + FRAME_SAMPLES / 2;
    const frame = cutRumble(samples.subarray(start, end));
    const low = keepPitchBand(frame).filter((_, i) => i % DECIMATION === 0);
    framesDb.push(decibelsOf(frame));
    trebleDb.push(decibelsOf(keepTreble(frame)));
    pitchBand.set(low, start / DECIMATION);
    yield;
  }
  return { framesDb, trebleDb, pitchBand };
}

function decibelsOf(frame: Float32Array): number {
  const energy = frame.reduce((total, sample) => total + sample * sample, 0);
  return Math.max(SILENCE_DB, 10 * Math.log10(energy / frame.length));
}

/** A second-order Butterworth filter, which keeps its state from block to block. */
function createFilter(
  kind: 'lowPass' | 'highPass',
  cornerHz: number,
): (block: Float32Array) => Float32Array {
  const k = Math.tan((Math.PI * cornerHz) / ANALYSIS_RATE);
  const a0 = 1 + Math.SQRT2 * k + k * k;
  const a1 = (2 * (k * k - 1)) / a0;
  const a2 = (1 - Math.SQRT2 * k + k * k) / a0;
  const b0 = (kind === 'lowPass' ? k * k : 1) / a0;
  const b1 = (kind === 'lowPass' ? 2 : -2) * b0;
  let z1 = 0;
  let z2 = 0;

  return block =>
    block.map(input => {
      const output = b0 * input + z1;
      z1 = b1 * input - a1 * output + z2;
      z2 = b0 * input - a2 * output;
      return output;
    });
}
