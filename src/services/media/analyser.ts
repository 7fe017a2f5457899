import { lengthOf, type Span } from '../../domain/span';
import {
  analyseSpeechInSteps,
  ANALYSIS_RATE,
} from '../../domain/speech/analyseSpeech';
import type { Speech } from '../../domain/speech/speech';
import { toMono } from '../../domain/subtitles/speechActivity';
import { createQueue } from '../../utils/async';
import { createYielder } from '../../utils/createYielder';
import type { Services } from '../Services';
import { type FilmSound, openFilmSound } from './filmSound';

/** One audio track of a film. */
export interface AudioSource {
  videoPath: string;
  trackIndex: number;
  durationMs: number;
}

export type FilmClip = AudioSource & Span;

/** Decodes and analyses sound a little at a time, so that loops keep their timing. */
export interface Analyser {
  /** Opens the index of the clip's track: the one step that holds the thread throughout. */
  prepare(clip: FilmClip): Promise<void>;
  /** Null if, by its turn, the clip is no longer wanted. */
  ofClip(clip: FilmClip, isWanted: () => boolean): Promise<Speech | null>;
  readSound(source: AudioSource, span: Span): Promise<Float32Array[]>;
  ofTake(path: string): Promise<Speech>;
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

  return {
    prepare: clip =>
      enqueue(async () => (await soundOf(clip)).prepare(clip.trackIndex)),
    ofClip: (clip, isWanted) =>
      enqueue(async () =>
        isWanted() ? analyse(toMono(await readSound(clip, clip))) : null,
      ),
    readSound: (source, span) => enqueue(() => readSound(source, span)),
    ofTake: async path =>
      analyse(toMono(await decodeAudio(await files.read(path), ANALYSIS_RATE))),
    closeFilm: () => enqueue(async () => closeFilm()),
  };
}

async function analyse(samples: Float32Array): Promise<Speech> {
  const yieldIfBusy = createYielder();
  const steps = analyseSpeechInSteps(samples);
  for (let step = steps.next(); ; step = steps.next()) {
    if (step.done) return step.value;
    await yieldIfBusy();
  }
}

function sampleCount(ms: number): number {
  return Math.round((ms * ANALYSIS_RATE) / 1000);
}
