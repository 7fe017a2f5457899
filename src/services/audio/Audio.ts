import type { Span } from '../../domain/span';
import type { ExternalFile } from '../files/FileStore';

export interface RecorderListener {
  /** The loudness from 0 to 1 (amplitude, not dB), once for every `PEAK_MS` recorded. */
  onPeak(peak: number): void;
  /** The system took the microphone, as for a call. The caller still calls `stop`. */
  onInterrupted(): void;
}

export interface RecordedSound {
  /** Temporary, and named with the right extension. */
  file: ExternalFile;
  durationMs: number;
}

export interface Recorder {
  /** Asks the first time, and resolves to whether the microphone may be used. */
  requestPermission(): Promise<boolean>;
  /** If it rejects, the microphone is off and playback works. */
  start(listener: RecorderListener): Promise<void>;
  /** Always frees the microphone, and never rejects. Null means that nothing usable was recorded, and no file is left. */
  stop(): Promise<RecordedSound | null>;
}

export interface TakePlayer {
  /**
   * Plays a span of a take. Resolves when it has ended, been stopped or
   * been interrupted, and rejects if it cannot be played.
   */
  play(uri: string, span: Span, onStart: () => void): Promise<void>;
  stop(): void;
}

/** Decodes a short sound file into its channels. */
export type DecodeAudio = (
  bytes: Uint8Array,
  sampleRate: number,
) => Promise<Float32Array[]>;
