import { quantile } from '../../utils/statistics';
import { splitIntoBands } from './bands';
import { loudnessOf } from './loudness';
import { trackPitch } from './pitch';
import { sliceRange } from './frameRange';
import { FRAME_MS, type Speech } from './speech';
import { findVoice } from './voice';

export { ANALYSIS_RATE } from './speech';

/** With no voice to scale to, this keeps a room's hiss from being drawn at full height. */
const USUAL_VOICE_DB = -20;
/** One sharp "s" should not set the scale. */
const TREBLE_PEAK_QUANTILE = 0.95;

/** Analyses mono samples at ANALYSIS_RATE. */
export function analyseSpeech(samples: Float32Array): Speech {
  const steps = analyseSpeechInSteps(samples);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** Yields after every frame, so that the caller can share the thread with a playing loop. */
export function* analyseSpeechInSteps(
  samples: Float32Array,
): Generator<void, Speech> {
  const { wholeDb, speechDb, trebleDb, pitchBand } =
    yield* splitIntoBands(samples);
  const loudness = loudnessOf(wholeDb);
  yield;
  const pitchHz = yield* trackPitch(pitchBand, loudness);
  yield;
  const voice = findVoice(loudnessOf(speechDb), pitchHz);
  yield;
  const fullDb = voice
    ? Math.max(...sliceRange(voice, wholeDb))
    : Math.max(loudness.peakDb, USUAL_VOICE_DB);
  const fullTrebleDb = Math.round(
    quantile(
      voice ? sliceRange(voice, trebleDb) : trebleDb,
      TREBLE_PEAK_QUANTILE,
    ),
  );
  yield;

  // Rounded, because every line's and take's result is stored.
  return {
    frameMs: FRAME_MS,
    levels: wholeDb.map(db => levelOf(db - fullDb)),
    pitchHz: pitchHz.map(Math.round),
    voice: voice && {
      startMs: voice.start * FRAME_MS,
      endMs: voice.end * FRAME_MS,
    },
    trebleDb: trebleDb.map(db => Math.round(db) - fullTrebleDb),
    headroomDb: Math.round(loudness.peakDb - loudness.floorDb),
  };
}

function levelOf(db: number): number {
  return Math.min(1, Math.round(100 * 10 ** (db / 20)) / 100);
}
