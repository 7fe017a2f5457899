import type { Speech } from './speech';
import { median } from './statistics';

/** Each frame in semitones around the speaker's own middle, or null where unvoiced. */
export function melodyOf({ pitchHz }: Speech): (number | null)[] {
  const middleHz = median(pitchHz.filter(hz => hz > 0));
  return pitchHz.map(hz => (hz > 0 ? 12 * Math.log2(hz / middleHz) : null));
}
