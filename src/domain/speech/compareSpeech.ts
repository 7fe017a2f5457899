import { lengthOf, type Span } from '../span';
import { melodyOf } from './melody';
import type { Speech } from './speech';
import { correlation } from './statistics';

export type Step = 1 | 2 | 3;

export type Hint =
  | 'speakFaster'
  | 'speakSlower'
  | 'fewerPauses'
  | 'followBeats'
  | 'flatMelody'
  | 'fallAtEnd'
  | 'riseAtEnd'
  | 'followMelody'
  | 'close'
  | 'noVoiceInTake'
  | 'noVoiceInOriginal';

export interface Comparison {
  pace: Step | null;
  rhythm: Step | null;
  melody: Step | null;
  hint: Hint;
}

const NO_METERS = { pace: null, rhythm: null, melody: null };
const POINTS = 50;

export function compareSpeech(original: Speech, take: Speech): Comparison {
  if (!original.voice) return { ...NO_METERS, hint: 'noVoiceInOriginal' };
  if (!take.voice) return { ...NO_METERS, hint: 'noVoiceInTake' };
  const theirs = shapeOf(original, original.voice);
  const mine = shapeOf(take, take.voice);
  const ratio = lengthOf(take.voice) / lengthOf(original.voice);
  const pace = stepOf(Math.min(ratio, 1 / ratio));
  const rhythm = stepOf(correlation(theirs.levels, mine.levels));
  const melody = stepOf(correlation(theirs.melody, mine.melody));
  const meters = { pace, rhythm, melody };
  if (pace < 3)
    return { ...meters, hint: ratio > 1 ? 'speakFaster' : 'speakSlower' };
  if (rhythm < 3) return { ...meters, hint: 'followBeats' };
  return { ...meters, hint: melody < 3 ? 'followMelody' : 'close' };
}

function shapeOf(speech: Speech, voice: Span) {
  const melody = melodyOf(speech);
  const frames = Array.from({ length: POINTS }, (_, i) =>
    Math.round(
      (voice.startMs + (lengthOf(voice) * i) / POINTS) / speech.frameMs,
    ),
  );
  return {
    levels: frames.map(frame => speech.levels[frame] ?? 0),
    melody: frames.map(frame => melody[frame] ?? 0),
  };
}

function stepOf(likeness: number): Step {
  if (likeness >= 0.85) return 3;
  return likeness >= 0.7 ? 2 : 1;
}
