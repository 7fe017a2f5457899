import type { Settings } from '../../domain/settings';

/** The settings that the learner has chosen. The rest follow the phone. */
export interface Preferences {
  load(): Promise<Partial<Settings>>;
  save(changes: Partial<Settings>): Promise<void>;
  clear(): Promise<void>;
}
