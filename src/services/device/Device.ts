import type { PhoneSystem } from '../../domain/films/video';

/** `upright` is portrait on a phone. Tablets always turn freely. */
export type Orientation = 'upright' | 'landscape' | 'free';

/** The small things that the phone itself does. */
export interface Device {
  system: PhoneSystem;
  /** The learner's languages as BCP 47 tags, the favourite first. */
  languageTags(): string[];
  /** A clock that never jumps and keeps running while the screen is off. */
  nowMs(): number;
  keepAwake(isOn: boolean): void;
  setOrientation(orientation: Orientation): void;
  hapticTick(): void;
  openSettings(): void;
  hideSplash(): void;
  /**
   * `covered` is iOS's moment under a call banner or the app switcher, and
   * `left` is the background. Returns a function that stops listening.
   */
  onLeave(listener: (how: 'covered' | 'left') => void): () => void;
}
