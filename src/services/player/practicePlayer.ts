import { type AudioTrack, chooseTrack } from '../../domain/films/audioTracks';
import { audibleTracks } from '../../domain/films/checkVideo';
import { END_SLACK_MS, type Film } from '../../domain/films/film';
import { LOOP_UPDATE_MS } from '../../domain/lines/loop';
import type { Services } from '../Services';
import { createLoopEngine, type LoopOptions } from './loopEngine';
import type { Player } from './Player';

export type PracticeLoop = Pick<LoopOptions, 'getSpan' | 'speed' | 'repeat'>;

/** Plays short spans on a second native player, so that the lap's playhead never moves. */
export interface PracticePlayer extends Pick<
  Player,
  'VideoView' | 'releaseAudio' | 'unload' | 'release'
> {
  /** Resolves to whether it played to its end, and rejects if the film cannot be played. */
  play(film: Film, loop: PracticeLoop): Promise<boolean>;
  stop(): void;
  /** Returns a function that stops listening. */
  onPosition(listener: (positionMs: number) => void): () => void;
}

interface PlayRequest {
  film: Film;
  loop: PracticeLoop;
  resolve(hasFinished: boolean): void;
  reject(error: Error): void;
}

export function createPracticePlayer(services: Services): PracticePlayer {
  const { video, files, device } = services;
  const player = video.createPlayer();
  const loopEngine = createLoopEngine(player, device.nowMs);
  const listeners = new Set<(positionMs: number) => void>();
  let status: 'unloaded' | 'loading' | 'ready' = 'unloaded';
  let request: PlayRequest | null = null;

  function load(film: Film): void {
    status = 'loading';
    const uri = files.uriOf(film.videoPath);
    player.load({ uri, title: film.title, caption: '' }, event => {
      if (event.type === 'loaded') handleLoad(film, event.audioTracks);
      else if (event.type === 'failed') handleFailure();
      else if (request) loopEngine.handleEvent(event);
      // A headset's Play would otherwise run on through the film.
      else if (event.type === 'stateChange' && event.state === 'playing')
        player.pause();
    });
  }

  function handleLoad(film: Film, audioTracks: AudioTrack[]): void {
    const audible = audibleTracks(audioTracks, film.soundTracks, device.system);
    const track = chooseTrack(audible, film.audioTrackId);
    if (track) player.selectAudioTrack(track.id);
    player.setUpdateInterval(LOOP_UPDATE_MS);
    status = 'ready';
    if (request) start(request);
  }

  function handleFailure(): void {
    request?.reject(new Error('The film could not be played.'));
    unload();
  }

  function start({ film, loop, resolve }: PlayRequest): void {
    loopEngine.start({
      ...loop,
      onPosition: positionMs =>
        listeners.forEach(listener => listener(positionMs)),
      onFinish() {
        resolve(true);
        stop();
      },
      // A call ends the loop. The player's own pause at the film's end does not.
      onPause() {
        if (player.readPositionMs() < film.durationMs - END_SLACK_MS) stop();
      },
    });
    player.play();
  }

  function endRequest(): void {
    loopEngine.stop();
    request?.resolve(false);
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

  return {
    VideoView: player.VideoView,
    play: (film, loop) =>
      new Promise((resolve, reject) => {
        endRequest();
        request = { film, loop, resolve, reject };
        if (status === 'ready') start(request);
        if (status === 'unloaded') load(film);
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
