import { lengthOf, type Span } from '../span';
import { melodyOf } from '../speech/melody';
import type { Speech } from '../speech/speech';
import { PEAK_MS, voiceInPeaks } from './peaks';
import { type Take, voiceOf } from './take';

/** The quiet that is drawn and played on either side of a voice. */
export const MARGIN_MS = 100;

/** A voice as it is drawn: from just before it starts, at its own loudness. */
export interface Waveform {
  frameMs: number;
  levels: number[];
  /** In semitones around the speaker's middle. */
  melody: (number | null)[];
  /** The time in the clip at which the drawing starts. */
  startMs: number;
  voiceMs: number;
}

export function speechWaveform(speech: Speech): Waveform {
  const { frameMs, levels, voice } = speech;
  return trimToVoice(wholeClip(frameMs, levels, melodyOf(speech)), voice);
}

/** A take is drawn from its metering peaks until it has been analysed. */
export function takeWaveform(take: Take): Waveform {
  return take.speech?.voice
    ? speechWaveform(take.speech)
    : trimToVoice(peaksWaveform(take.peaks), voiceOf(take));
}

/** A take that is still growing. It starts with the first word, and so keeps under the actor's. */
export function liveWaveform(peaks: number[]): Waveform {
  const startMs = voiceInPeaks(peaks)?.startMs;
  return startMs === undefined
    ? wholeClip(PEAK_MS, [], [])
    : trimToVoice(peaksWaveform(peaks), {
        startMs,
        endMs: peaks.length * PEAK_MS,
      });
}

export function wholeClip(
  frameMs: number,
  levels: number[],
  melody: Waveform['melody'],
): Waveform {
  const voiceMs = levels.length * frameMs;
  return { frameMs, levels, melody, startMs: 0, voiceMs };
}

function peaksWaveform(peaks: number[]): Waveform {
  const loudest = Math.max(...peaks);
  return wholeClip(
    PEAK_MS,
    peaks.map(peak => peak / loudest),
    [],
  );
}

function trimToVoice(clip: Waveform, voice: Span | null): Waveform {
  if (!voice) return clip;

  const firstFrame = Math.round((voice.startMs - MARGIN_MS) / clip.frameMs);
  const frames = { length: clip.levels.length - firstFrame };
  return {
    frameMs: clip.frameMs,
    levels: Array.from(frames, (_, at) => clip.levels[firstFrame + at] ?? 0),
    melody: Array.from(frames, (_, at) => clip.melody[firstFrame + at] ?? null),
    startMs: firstFrame * clip.frameMs,
    voiceMs: lengthOf(voice),
  };
}
