import type { ComponentType } from 'react';

import type { AudioTrack } from '../../domain/films/audioTracks';
import type { LockScreenButtons } from '../../domain/films/film';
import type { ExternalFile } from '../files/FileStore';

export interface PlayerSource {
  uri: string;
  /** The lock screen's two rows. */
  title: string;
  caption: string;
}

/** `buffering` is a halt that ends by itself, as after a seek on Android. */
export type PlayerState = 'playing' | 'buffering' | 'paused';

/** There is no event for a seek, whoever made it. */
export type PlayerEvent =
  | { type: 'loaded'; audioTracks: AudioTrack[] }
  | { type: 'timeUpdate'; positionMs: number }
  | { type: 'stateChange'; state: PlayerState }
  | { type: 'ended' }
  | { type: 'failed' }
  | { type: 'lineButton'; direction: 1 | -1 };

/** Plays one film at a time. It lives outside React and outlasts its screens. */
export interface Player {
  /** Draws the picture, filling its parent. Mount one at a time. */
  VideoView: ComponentType;
  /** Answers with one `loaded` (paused at 0) or with `failed`. */
  load(source: PlayerSource, onEvent: (event: PlayerEvent) => void): void;
  /** Stops, lets go of the file and sends no more events. */
  unload(): void;
  play(): void;
  pause(): void;
  /** Pauses, and resolves once the microphone can safely take over. */
  releaseAudio(): Promise<void>;
  /** Returns before the seek happens, so stale time updates may follow. */
  seekTo(positionMs: number): void;
  /** Where the film is now, without waiting for the next time update. */
  readPositionMs(): number;
  /** Keeps the pitch, and never starts playback. */
  setSpeed(speed: number): void;
  setUpdateInterval(intervalMs: number): void;
  selectAudioTrack(id: string): void;
  /** Plays on behind the lock screen, with these buttons. `null` turns that off. */
  setBackgroundPlay(buttons: LockScreenButtons | null): void;
  release(): void;
}

export interface VideoService {
  createPlayer(): Player;
  /** Whether this very phone has a decoder for the file's picture. */
  canShowPicture(uri: string): Promise<boolean>;
  /** A frame from near this position, as a temporary JPEG file. */
  captureStill(uri: string, positionMs: number): Promise<ExternalFile>;
}
