import { createFilter } from './filters';
import { ANALYSIS_RATE, FRAME_MS } from './speech';

export const SILENCE_DB = -90;
/** Pitch costs half as much to find at this rate, and is about as accurate. */
export const PITCH_RATE = 4000;

const FRAME_SAMPLES = (ANALYSIS_RATE * FRAME_MS) / 1000;
const DECIMATION = ANALYSIS_RATE / PITCH_RATE;
const RUMBLE_HZ = 100;
/** Drums and bass notes lie mostly below this, and syllables mostly above. */
const SPEECH_HZ = 200;
const PITCH_BAND_HZ = 500;
const TREBLE_HZ = 1800;

interface Bands {
  /** The loudness of each frame: above the rumble, above the drums, and in the treble. */
  wholeDb: number[];
  speechDb: number[];
  trebleDb: number[];
  /** The part of the sound that carries the pitch, as samples at BASS_RATE. */
  pitchBand: Float32Array;
}

export function* splitIntoBands(samples: Float32Array): Generator<void, Bands> {
  const cutRumble = createFilter('highPass', RUMBLE_HZ);
  const keepSpeech = createFilter('highPass', SPEECH_HZ);
  const keepPitchBand = createFilter('lowPass', PITCH_BAND_HZ);
  const keepTreble = createFilter('highPass', TREBLE_HZ);
  const wholeDb: number[] = [];
  const speechDb: number[] = [];
  const trebleDb: number[] = [];
  const pitchBand = new Float32Array(Math.ceil(samples.length / DECIMATION));

  for (let centre = 0; centre < samples.length; centre += FRAME_SAMPLES) {
    const start = Math.max(0, centre - FRAME_SAMPLES / 2);
    const frame = cutRumble(
      samples.subarray(start, centre + FRAME_SAMPLES / 2),
    );
    wholeDb.push(decibelsOf(frame));
    speechDb.push(decibelsOf(keepSpeech(frame)));
    trebleDb.push(decibelsOf(keepTreble(frame)));
    pitchBand.set(
      keepPitchBand(frame).filter((_, i) => i % DECIMATION === 0),
      start / DECIMATION,
    );
    yield;
  }
  return { wholeDb, speechDb, trebleDb, pitchBand };
}

function decibelsOf(frame: Float32Array): number {
  const energy = frame.reduce((total, sample) => total + sample * sample, 0);
  return Math.max(SILENCE_DB, 10 * Math.log10(energy / frame.length));
}
