import { lengthOf, type Span } from '../../domain/span';
import {
  analyseSpeechInSteps,
  ANALYSIS_RATE,
} from '../../domain/speech/analyseSpeech';
import type { Speech } from '../../domain/speech/speech';
import { createQueue } from '../../utils/async';
import { createYielder } from '../../utils/createYielder';
import { type FilmSound, openFilmSound } from '../media/filmSound';
import type { Services } from '../Services';

export interface FilmClip extends Span {
  videoPath: string;
  trackIndex: number;
}

/** Decodes and analyses sound a little at a time, so that loops keep their timing. */
export interface Analyser {
  /** Opens the index of the clip's track: the one step that holds the thread throughout. */
  prepare(clip: FilmClip): Promise<void>;
  /** Null if, by its turn, the clip is no longer wanted. */
  ofClip(clip: FilmClip, isWanted: () => boolean): Promise<Speech | null>;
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

  async function soundOf({ videoPath }: FilmClip): Promise<FilmSound> {
    if (film?.videoPath !== videoPath) {
      closeFilm();
      film = { videoPath, sound: openFilmSound(await files.open(videoPath)) };
    }
    return film.sound;
  }

  async function samplesOf(clip: FilmClip): Promise<Float32Array> {
    const cut = await (await soundOf(clip)).cut(clip.trackIndex, clip);
    const samples = new Float32Array(sampleCount(lengthOf(clip)));
    if (!cut) return samples;

    const decoded = await decodeAudio(cut.bytes, ANALYSIS_RATE);
    const offset = sampleCount(clip.startMs - cut.startMs);
    return samples.map((_, at) => decoded[at + offset] ?? 0);
  }

  return {
    prepare: clip =>
      enqueue(async () => (await soundOf(clip)).prepare(clip.trackIndex)),
    ofClip: (clip, isWanted) =>
      enqueue(async () => (isWanted() ? analyse(await samplesOf(clip)) : null)),
    ofTake: async path =>
      analyse(await decodeAudio(await files.read(path), ANALYSIS_RATE)),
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
