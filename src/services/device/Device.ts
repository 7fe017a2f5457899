import type { PhoneSystem } from '../../domain/films/video';

const TABLET_SHORT_SIDE_PT = 600;

export function isTabletSize(size: { width: number; height: number }): boolean {
  return Math.min(size.width, size.height) >= TABLET_SHORT_SIDE_PT;
}

/** `upright` is portrait on a phone. Tablets always turn freely. */
export type Orientation = 'upright' | 'landscape' | 'free';

/** `inactive` is iOS's state under a call banner, Control Centre or the app switcher. */
export type AppStatus = 'active' | 'inactive' | 'background';

/** The phone's own small services. */
export interface Device {
  system: PhoneSystem;
  /** The learner's languages as BCP 47 tags, the favourite first. */
  languageTags(): string[];
  /** A clock that never jumps and keeps running while the screen is off. */
  nowMs(): number;
  keepAwake(isOn: boolean): void;
  setOrientation(orientation: Orientation): void;
  /** Tells when the phone itself is upright, whatever the screen shows. Returns a function that stops listening. */
  onHeldUpright(listener: () => void): () => void;
  hapticTick(): void;
  /** Has the screen reader say this, if one is on. */
  announce(message: string): void;
  openSettings(): void;
  hideSplash(): void;
  /** Returns a function that stops listening. */
  onAppStateChange(listener: (appState: AppStatus) => void): () => void;
}
