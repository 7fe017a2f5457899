import { quantile } from '../../utils/statistics';
import { splitIntoBands } from './bands';
import { intersect, sliceRange } from './frameRange';
import { loudnessOf } from './loudness';
import { trackPitch } from './pitch';
import { FRAME_MS, type Speech } from './speech';
import { type CueFrames, findVoice } from './voice';

export { ANALYSIS_RATE } from './speech';

/** With no voice to scale to, this keeps a room's hiss from being drawn at full height. */
const USUAL_VOICE_DB = -20;
/** One sharp "s" should not set the scale. */
const TREBLE_PEAK_QUANTILE = 0.95;

/** Analyses mono samples at ANALYSIS_RATE. */
export function analyseSpeech(samples: Float32Array): Speech {
  return runToEnd(analyseSpeechInSteps(samples));
}

/**
 * Yields after every frame, so that the caller can share the thread with a playing loop.
 * Given a cue, it looks only for the voice that speaks in those frames.
 */
export function* analyseSpeechInSteps(
  samples: Float32Array,
  cue: CueFrames = { start: 0, end: Infinity, isExact: true },
): Generator<void, Speech> {
  const { framesDb, trebleDb, pitchBand } = yield* splitIntoBands(samples);
  const loudness = loudnessOf(framesDb, cue);
  yield;
  const pitchHz = yield* trackPitch(pitchBand, loudness, cue);
  yield;
  const voice = findVoice(loudness, pitchHz, cue);
  yield;
  const scaled = intersect(voice ?? cue, cue);
  const fullDb = voice
    ? Math.max(...sliceRange(scaled, framesDb))
    : Math.max(loudness.peakDb, USUAL_VOICE_DB);
  const fullTrebleDb = Math.round(
    quantile(sliceRange(scaled, trebleDb), TREBLE_PEAK_QUANTILE),
  );
  const levels = framesDb.map(db => Math.min(1, 10 ** ((db - fullDb) / 20)));
  yield;

  // Rounded, because every line's and take's result is stored.
  return {
    frameMs: FRAME_MS,
    levels: levels.map(level => Math.round(100 * level) / 100),
    pitchHz: pitchHz.map(Math.round),
    voice: voice && {
      startMs: voice.start * FRAME_MS,
      endMs: voice.end * FRAME_MS,
    },
    trebleDb: trebleDb.map(db => Math.round(db) - fullTrebleDb),
    headroomDb: Math.round(loudness.peakDb - loudness.floorDb),
  };
}

export function runToEnd<Result>(steps: Generator<void, Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
