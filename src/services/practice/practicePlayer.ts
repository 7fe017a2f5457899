import type { Film } from '../../domain/films/film';
import { trackToPlay } from '../../domain/films/trackToPlay';
import { LOOP_UPDATE_MS } from '../../domain/lines/loop';
import type { Player, PlayerEvent } from '../player/Player';
import type { Services } from '../Services';
import { startRun, type Practice, type Run } from './startRun';

/** Plays short stretches on a playhead of its own, which no lap ever hears of. */
export interface PracticePlayer extends Pick<
  Player,
  'VideoView' | 'releaseAudio' | 'unload' | 'release'
> {
  /** Resolves when it has finished or been stopped, and rejects if the film cannot be played. */
  play(film: Film, practice: Practice): Promise<void>;
  stop(): void;
  /** Returns a function that stops listening. */
  onPosition(listener: (positionMs: number) => void): () => void;
}

interface Request {
  film: Film;
  practice: Practice;
  run: Run | null;
  resolve(): void;
  reject(error: Error): void;
}

export function createPracticePlayer(services: Services): PracticePlayer {
  const { video, files, device } = services;
  const player = video.createPlayer();
  const listeners = new Set<(positionMs: number) => void>();
  let status: 'unloaded' | 'loading' | 'ready' = 'unloaded';
  let request: Request | null = null;

  async function load(film: Film): Promise<void> {
    status = 'loading';
    const uri = await files.uriOf(film.videoPath);
    if (status !== 'loading') return;
    const source = { uri, title: film.title, caption: '' };
    player.load(source, event => handleEvent(event, film));
  }

  function handleEvent(event: PlayerEvent, film: Film): void {
    if (event.type === 'failed') return fail();
    if (event.type !== 'loaded') return request?.run?.handleEvent(event);

    const track = trackToPlay(film, event.audioTracks, device.system);
    if (track) player.selectAudioTrack(track.id);
    player.setUpdateInterval(LOOP_UPDATE_MS);
    status = 'ready';
    runRequest();
  }

  function runRequest(): void {
    if (!request) return;
    request.run = startRun(request.practice, {
      player,
      filmEndMs: request.film.durationMs,
      nowMs: device.nowMs,
      onPosition: positionMs => listeners.forEach(tell => tell(positionMs)),
      onFinish: stop,
    });
  }

  function endRequest(): void {
    request?.run?.abandon();
    request?.resolve();
    request = null;
  }

  function stop(): void {
    if (request) player.pause();
    endRequest();
  }

  function unload(): void {
    endRequest();
    status = 'unloaded';
    player.unload();
  }

  function fail(): void {
    request?.reject(new Error('The film could not be played.'));
    unload();
  }

  return {
    VideoView: player.VideoView,
    play: (film, practice) =>
      new Promise((resolve, reject) => {
        endRequest();
        request = { film, practice, run: null, resolve, reject };
        if (status === 'ready') runRequest();
        if (status === 'unloaded') load(film).catch(fail);
      }),
    stop,
    unload,
    releaseAudio() {
      endRequest();
      return player.releaseAudio();
    },
    onPosition(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    release: player.release,
  };
}
