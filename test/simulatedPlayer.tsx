import { View } from 'react-native';

import type { AudioTrack } from '../src/domain/films/audioTracks';
import type { LockScreenButtons } from '../src/domain/films/film';
import type { PhoneSystem } from '../src/domain/films/video';
import type {
  Player,
  PlayerEvent,
  PlayerSource,
  PlayerState,
} from '../src/services/player/Player';

const SEEK_DELAY_MS = 60;
const HAND_OVER_MS = 150;

interface Media {
  durationMs: number;
  soundTracks: AudioTrack[];
}

/**
 * Misbehaves as phones' players do. It sends no event for a seek, and plays on
 * with stale ticks until the seek happens. Android's ticks by the clock, even
 * while paused, halts for each seek, and reports a seek to the end as the end.
 */
export class SimulatedPlayer implements Player {
  source: PlayerSource | null = null;
  positionMs = 0;
  isPlaying = false;
  speed = 1;
  updateIntervalMs = 250;
  audioTrackId: string | null = null;
  backgroundButtons: LockScreenButtons | null = null;
  /** Each seek that the app asked for, with where the film was then. */
  seeks: { fromMs: number; toMs: number }[] = [];
  /** Told of each stretch that really plays. */
  onPlayed = (_fromMs: number, _toMs: number) => {};

  /** Events pile up, as they do behind a busy JS thread. */
  delaysEvents = false;
  /** The film plays on with no ticks. */
  skipsTimeUpdates = false;
  /** The film stands still, and the player does not say so. */
  isStalled = false;

  private media: Media | null = null;
  private listener = (_event: PlayerEvent) => {};
  private events: PlayerEvent[] = [];
  private seek: { toMs: number; leftMs: number } | null = null;
  private sinceTickMs = 0;

  constructor(
    private system: PhoneSystem,
    private readMedia: (uri: string) => Promise<Media>,
  ) {}

  VideoView = () => <View testID="picture" />;

  load(source: PlayerSource, listener: (event: PlayerEvent) => void) {
    this.unload();
    this.source = source;
    this.listener = listener;
    this.readMedia(source.uri).then(
      media => {
        if (this.source !== source) return;
        this.media = media;
        this.audioTrackId = media.soundTracks[0]?.id ?? null;
        listener({
          type: 'loaded',
          audioTracks: this.listed(media.soundTracks),
        });
      },
      () => this.source === source && this.fail(),
    );
  }

  unload = () => {
    Object.assign(this, { source: null, media: null, seek: null, events: [] });
    Object.assign(this, { positionMs: 0, isPlaying: false });
  };

  release = this.unload;

  play() {
    if (!this.media || (this.isAtEnd() && !this.seek)) return;
    if (!this.isPlaying) this.send('buffering', 'playing');
    this.isPlaying = true;
  }

  pause() {
    if (this.isPlaying) this.send('paused');
    this.isPlaying = false;
  }

  async releaseAudio() {
    this.pause();
    await new Promise(resolve => setTimeout(resolve, HAND_OVER_MS));
  }

  seekTo(toMs: number) {
    this.seeks.push({ fromMs: this.positionMs, toMs });
    this.seek = { toMs, leftMs: this.isPlaying ? SEEK_DELAY_MS : 0 };
  }

  /** expo-video answers a new interval with an update at once. */
  setUpdateInterval(ms: number) {
    this.updateIntervalMs = ms;
    this.listener({ type: 'timeUpdate', positionMs: this.readPositionMs() });
  }

  readPositionMs = () => Math.round(this.positionMs);
  setSpeed = (speed: number) => void (this.speed = speed);
  selectAudioTrack = (id: string) => void (this.audioTrackId = id);
  setBackgroundPlay = (buttons: LockScreenButtons | null) =>
    void (this.backgroundButtons = buttons);

  /** The system handles these itself, and the app sees only what follows. */
  lockScreen = {
    pause: () => this.pause(),
    play: () => {
      if (this.isAtEnd()) this.land(0);
      this.play();
    },
    skip: (byMs: number) => this.land(this.positionMs + byMs),
    line: (direction: 1 | -1) =>
      this.events.push({ type: 'lineButton', direction }),
  };

  fail() {
    this.unload();
    this.listener({ type: 'failed' });
  }

  step(clockMs: number) {
    if (!this.media) return;
    if (this.seek && this.seek.leftMs <= 0) this.land(this.seek.toMs);
    if (this.seek) this.seek.leftMs -= clockMs;

    const filmMs = this.isPlaying && !this.isStalled ? clockMs * this.speed : 0;
    const wasAtEnd = this.isAtEnd();

    const fromMs = this.positionMs;
    this.positionMs = Math.min(fromMs + filmMs, this.media.durationMs);
    if (filmMs > 0) this.onPlayed(fromMs, this.positionMs);

    this.sinceTickMs += this.system === 'ios' ? filmMs : clockMs;
    if (this.sinceTickMs >= this.updateIntervalMs) this.tick();
    if (this.isAtEnd() && !wasAtEnd) this.end();

    while (!this.delaysEvents && this.events.length > 0) {
      this.listener(this.events.shift()!);
    }
  }

  private land(toMs: number) {
    this.seek = null;
    this.positionMs = Math.max(0, Math.min(toMs, this.media?.durationMs ?? 0));
    if (this.system === 'ios') return this.tick();
    if (this.isAtEnd()) return this.end();
    if (this.isPlaying) this.send('buffering', 'playing');
  }

  private end() {
    this.pause();
    this.events.push({ type: 'ended' });
  }

  private tick() {
    this.sinceTickMs = 0;
    if (this.skipsTimeUpdates) return;
    this.events.push({ type: 'timeUpdate', positionMs: this.readPositionMs() });
  }

  private send(...states: PlayerState[]) {
    states.forEach(state => this.events.push({ type: 'stateChange', state }));
  }

  private isAtEnd() {
    return this.positionMs === this.media?.durationMs;
  }

  private listed(tracks: AudioTrack[]) {
    return tracks.filter(track => track.language || this.system !== 'ios');
  }
}
