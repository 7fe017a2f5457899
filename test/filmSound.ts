import { lengthOf, overlapOf, type Span } from '../src/domain/span';
import { ANALYSIS_RATE } from '../src/domain/speech/speech';
import type { Cue } from '../src/domain/subtitles/cue';

const SAMPLES_PER_MS = ANALYSIS_RATE / 1000;
const CUE_LEAD_MS = 100;
const SYLLABLE_MS = 200;
const VOICE_HZ = 400;
const VOICE_LEVEL = 0.2;
const HUM_HZ = 330;
const HUM_LEVEL = 0.01;
const BREATH_MS = 300;
const MS_PER_CHARACTER = 60;

const HUM = tone(1000, HUM_HZ, () => HUM_LEVEL);
const SYLLABLE = tone(
  SYLLABLE_MS,
  VOICE_HZ,
  share => VOICE_LEVEL * Math.sin(Math.PI * share) ** 2,
);

/**
 * A span of a film in which a voice says each cue over a steady hum, as mono
 * samples at ANALYSIS_RATE. The voice starts just after its cue and often ends before it.
 */
export function filmSound(cues: Cue[], span: Span): Float32Array {
  const samples = new Float32Array(Math.round(lengthOf(span) * SAMPLES_PER_MS));

  function repeat(sound: Float32Array, { startMs, endMs }: Span): void {
    const start = Math.round((startMs - span.startMs) * SAMPLES_PER_MS);
    const end = Math.min(
      samples.length,
      Math.round((endMs - span.startMs) * SAMPLES_PER_MS),
    );
    for (let at = start; at < end; at += sound.length) {
      samples.set(sound.subarray(Math.max(0, -at), end - at), Math.max(0, at));
    }
  }

  repeat(HUM, span);
  for (const cue of cues) {
    const startMs = cue.startMs + CUE_LEAD_MS;
    const spokenMs = BREATH_MS + MS_PER_CHARACTER * cue.text.length;
    const speech = {
      startMs,
      endMs: startMs + Math.min(lengthOf(cue), spokenMs),
    };
    if (overlapOf(speech, span) > 0) repeat(SYLLABLE, speech);
  }
  return samples;
}

function tone(
  ms: number,
  hz: number,
  levelAt: (share: number) => number,
): Float32Array {
  return new Float32Array(ms * SAMPLES_PER_MS).map(
    (_, at, { length }) =>
      levelAt(at / length) * Math.sin((2 * Math.PI * hz * at) / ANALYSIS_RATE),
  );
}
