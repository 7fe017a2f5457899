import { lengthOf, padSpan, shiftSpan, type Span } from '../../domain/span';
import {
  analyseLineInSteps,
  type LineAnalysis,
} from '../../domain/speech/analyseLine';
import {
  analyseSpeechInSteps,
  ANALYSIS_RATE,
} from '../../domain/speech/analyseSpeech';
import { toMono } from '../../domain/speech/channels';
import type { Speech } from '../../domain/speech/speech';
import { createQueue } from '../../utils/async';
import { createYielder } from '../../utils/createYielder';
import type { Services } from '../Services';
import { type FilmSound, openFilmSound } from './filmSound';

/** The film on either side of a line shows its music, and where its words begin and end. */
const CONTEXT_MS = 1000;

/** One audio track of a film. */
export interface AudioSource {
  videoPath: string;
  trackIndex: number;
  durationMs: number;
}

export interface ClipRequest {
  span: Span;
  /** Otherwise an edge that cuts through a word moves to the nearest pause. */
  isExact: boolean;
}

/** Decodes and analyses sound a little at a time, so that loops keep their timing. */
export interface Analyser {
  /** Opens the track's index, which is the one step that cannot be done in slices. */
  prepare(source: AudioSource): Promise<void>;
  readSound(source: AudioSource, span: Span): Promise<Float32Array[]>;
  /** Its span is in film time. Null if, by its turn, the clip is no longer wanted. */
  analyseClip(
    source: AudioSource,
    clip: ClipRequest,
    isWanted: () => boolean,
  ): Promise<LineAnalysis | null>;
  analyseTake(path: string): Promise<Speech>;
  /** Lets go of the film, whose index takes tens of megabytes. */
  closeFilm(): Promise<void>;
}

export function createAnalyser({
  files,
  decodeAudio,
}: Pick<Services, 'files' | 'decodeAudio'>): Analyser {
  const enqueue = createQueue();
  let film: { videoPath: string; sound: FilmSound } | null = null;

  function closeFilm(): void {
    film?.sound.close();
    film = null;
  }

  async function soundOf({ videoPath }: AudioSource): Promise<FilmSound> {
    if (film?.videoPath !== videoPath) {
      closeFilm();
      film = { videoPath, sound: openFilmSound(await files.open(videoPath)) };
    }
    return film.sound;
  }

  /** Silent wherever the track has no sound. */
  async function readSound(
    source: AudioSource,
    span: Span,
  ): Promise<Float32Array[]> {
    const length = sampleCount(lengthOf(span));
    const cut = await (await soundOf(source)).cut(source.trackIndex, span);
    if (!cut) return [new Float32Array(length)];

    const offset = sampleCount(span.startMs - cut.startMs);
    return (await decodeAudio(cut.bytes, ANALYSIS_RATE)).map(decoded => {
      const channel = new Float32Array(length);
      channel.set(
        decoded.subarray(Math.max(0, offset), offset + length),
        Math.max(0, -offset),
      );
      return channel;
    });
  }

  async function analyseClip(
    source: AudioSource,
    clip: ClipRequest,
  ): Promise<LineAnalysis> {
    const context = padSpan(clip.span, CONTEXT_MS, source.durationMs);
    const channels = await readSound(source, context);
    const cue = shiftSpan(clip.span, -context.startMs);
    const { span, speech } = await runInSlices(
      analyseLineInSteps(channels, cue, clip.isExact),
    );
    return { span: shiftSpan(span, context.startMs), speech };
  }

  return {
    prepare: source =>
      enqueue(async () => (await soundOf(source)).prepare(source.trackIndex)),
    readSound: (source, span) => enqueue(() => readSound(source, span)),
    analyseClip: (source, clip, isWanted) =>
      enqueue(async () => (isWanted() ? analyseClip(source, clip) : null)),
    async analyseTake(path) {
      const channels = await decodeAudio(await files.read(path), ANALYSIS_RATE);
      return runInSlices(analyseSpeechInSteps(toMono(channels)));
    },
    closeFilm: () => enqueue(async () => closeFilm()),
  };
}

async function runInSlices<Result>(
  steps: Generator<void, Result>,
): Promise<Result> {
  const yieldIfBusy = createYielder();
  for (let step = steps.next(); ; step = steps.next()) {
    if (step.done) return step.value;
    await yieldIfBusy();
  }
}

function sampleCount(ms: number): number {
  return Math.round((ms * ANALYSIS_RATE) / 1000);
}
