import FFT from 'fft.js';

import { clamp } from '../../utils/clamp';
import { quantile } from '../../utils/statistics';
import type { Span } from '../span';
import { dialogueChannels } from './channels';
import { ANALYSIS_RATE } from './speech';

/** 64 ms, which resolves the harmonics of a deep voice. */
const FFT_SAMPLES = 512;
const HOP_SAMPLES = FFT_SAMPLES / 2;
/** Speech usually leaves each frequency to the background at least this often. */
const BACKGROUND_QUANTILE = 0.25;
/** Continuous speech does not, so this quantile caps the estimate of steady sound. */
const QUIETEST_QUANTILE = 0.05;
/** The background's peaks have about this many times the power of its quantile. */
const OVERSUBTRACTION = 4;
/** Without a limit, a trace of the voice in the side signal would remove the voice. */
const MAX_MID_TO_SIDE = 16;
/** Removing a frequency entirely would leave chirps that have a pitch. */
const MIN_GAIN = 0.1;
/** A window that keeps less of its power holds no voice, and is turned down further. */
const MIN_VOICE_SHARE = 0.35;
const MIN_WINDOW_GAIN = 0.4;
const RUMBLE_BINS = 6;

const fft = new FFT(FFT_SAMPLES);
const sineWindow = Float32Array.from({ length: FFT_SAMPLES }, (_, i) =>
  Math.sin((Math.PI * (i + 0.5)) / FFT_SAMPLES),
);

/**
 * Mono samples with the background turned down by spectral subtraction. Dialogue
 * is centred and always changing, so whatever is wide or steady is background.
 */
export function* separateVoice(
  channels: Float32Array[],
  cue: Span,
): Generator<void, Float32Array> {
  const [left = new Float32Array(), right] = dialogueChannels(channels);
  const mid = yield* spectraOf(left, right ?? left, 1);
  const side: Float32Array[] = [];
  if (right) {
    // The channels are matched first, so that a panned voice still cancels.
    const balance = (yield* levelOf(left, cue)) / (yield* levelOf(right, cue));
    side.push(...(yield* spectraOf(left, right, -balance)));
  }
  const powersBefore: number[] = [];
  for (const spectrum of mid) {
    powersBefore.push(powerOf(spectrum));
    yield;
  }

  // A spectrum holds the real part of each frequency, then its imaginary part.
  for (let real = 0; real <= FFT_SAMPLES; real += 2) {
    const gains = gainsOf(powersAt(real, mid), powersAt(real, side));
    mid.forEach((spectrum, i) => {
      const gain = gains[i] ?? 1;
      spectrum[real] = gain * (spectrum[real] ?? 0);
      spectrum[real + 1] = gain * (spectrum[real + 1] ?? 0);
    });
    yield;
  }

  const samples = new Float32Array((mid.length + 1) * HOP_SAMPLES);
  for (const [i, spectrum] of mid.entries()) {
    const keptShare = powerOf(spectrum) / (powersBefore[i] ?? 1);
    const gain = clamp(keptShare / MIN_VOICE_SHARE, MIN_WINDOW_GAIN, 1);
    overlapAdd(samples.subarray(i * HOP_SAMPLES), spectrum, gain);
    yield;
  }
  return samples.subarray(HOP_SAMPLES, HOP_SAMPLES + left.length);
}

/** How much to keep of one frequency, window by window. */
function gainsOf(mid: number[], side: number[]): number[] {
  const steady = Math.min(
    quantile(mid, BACKGROUND_QUANTILE),
    OVERSUBTRACTION * quantile(mid, QUIETEST_QUANTILE),
  );
  const ratios = side.map((power, i) => (mid[i] ?? 0) / power);
  const ratio = Math.min(
    MAX_MID_TO_SIDE,
    quantile(ratios, BACKGROUND_QUANTILE),
  );
  return mid.map((power, i) => {
    const background = Math.max(steady, ratio * (side[i] ?? 0));
    return Math.max(MIN_GAIN, 1 - (OVERSUBTRACTION * background) / power);
  });
}

/** One frequency's power over time, smoothed over three windows and never 0. */
function powersAt(real: number, spectra: Float32Array[]): number[] {
  const powers = spectra.map(spectrum => {
    const x = spectrum[real] ?? 0;
    const y = spectrum[real + 1] ?? 0;
    return x * x + y * y + Number.EPSILON;
  });
  return powers.map(
    (own, i) => (powers[i - 1] ?? own) + own + (powers[i + 1] ?? own),
  );
}

/** The short-time spectra of (left + rightGain × right) / 2. */
function* spectraOf(
  left: Float32Array,
  right: Float32Array,
  rightGain: number,
): Generator<void, Float32Array[]> {
  const spectra: Float32Array[] = [];
  for (let at = -HOP_SAMPLES; at < left.length; at += HOP_SAMPLES) {
    const windowed = sineWindow.map(
      (weight, i) =>
        (weight * ((left[at + i] ?? 0) + rightGain * (right[at + i] ?? 0))) / 2,
    );
    const spectrum = new Float32Array(2 * FFT_SAMPLES);
    fft.realTransform(spectrum, windowed);
    spectra.push(spectrum);
    yield;
  }
  return spectra;
}

/**
 * How strong the voice is in one channel, as an amplitude. Differences between samples
 * leave out the bass, and differences between blocks leave out whatever is steady.
 */
function* levelOf(samples: Float32Array, cue: Span): Generator<void, number> {
  const perMs = ANALYSIS_RATE / 1000;
  const powers: number[] = [];
  for (
    let at = cue.startMs * perMs;
    at < cue.endMs * perMs;
    at += FFT_SAMPLES
  ) {
    const block = samples.subarray(at, at + FFT_SAMPLES);
    powers.push(sumOfSquaredChanges(block));
    yield;
  }
  return (sumOfSquaredChanges(Float32Array.from(powers)) || 1) ** (1 / 4);
}

function sumOfSquaredChanges(values: Float32Array): number {
  return values.reduce((total, value, i) => {
    const change = (values[i + 1] ?? value) - value;
    return total + change * change;
  }, 0);
}

function powerOf(spectrum: Float32Array): number {
  const parts = spectrum.subarray(2 * RUMBLE_BINS, FFT_SAMPLES);
  return parts.reduce((total, part) => total + part * part, Number.EPSILON);
}

/** The inverse goes through the Hartley transform: a real FFT is a third faster than a complex one. */
function overlapAdd(
  to: Float32Array,
  spectrum: Float32Array,
  gain: number,
): void {
  const transformed = new Float32Array(spectrum.length);
  fft.realTransform(transformed, toHartley(spectrum));
  const samples = toHartley(transformed);
  const scale = gain / FFT_SAMPLES;
  for (let i = 0; i < FFT_SAMPLES; i++) {
    to[i] = (to[i] ?? 0) + scale * (sineWindow[i] ?? 0) * (samples[i] ?? 0);
  }
}

function toHartley(spectrum: Float32Array): Float32Array {
  const hartley = new Float32Array(FFT_SAMPLES);
  for (let bin = 0; bin <= FFT_SAMPLES / 2; bin++) {
    const real = spectrum[2 * bin] ?? 0;
    const imaginary = spectrum[2 * bin + 1] ?? 0;
    hartley[(FFT_SAMPLES - bin) % FFT_SAMPLES] = real + imaginary;
    hartley[bin] = real - imaginary;
  }
  return hartley;
}
