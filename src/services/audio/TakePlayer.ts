export interface TakePlayer {
  /**
   * Plays a take from its start. Resolves when it has ended, been stopped or
   * been interrupted, and rejects if it cannot be played.
   */
  play(uri: string, onStart: () => void): Promise<void>;
  stop(): void;
}
