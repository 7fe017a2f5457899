import { median } from '../../utils/statistics';
import type { Speech } from './speech';

const SEMITONES_PER_OCTAVE = 12;

export function semitonesBetween(fromHz: number, toHz: number): number {
  return SEMITONES_PER_OCTAVE * Math.log2(toHz / fromHz);
}

/** Each frame in semitones around the speaker's median pitch, or null where unvoiced. */
export function melodyOf({
  pitchHz,
  voice,
  frameMs,
}: Speech): (number | null)[] {
  // Before and after the voice, a pitch is the music's or the next speaker's.
  const spokenHz = pitchHz.map((hz, i) =>
    voice && i * frameMs >= voice.startMs && i * frameMs < voice.endMs ? hz : 0,
  );
  const medianHz = median(spokenHz.filter(hz => hz > 0));
  return spokenHz.map(hz => (hz > 0 ? semitonesBetween(medianHz, hz) : null));
}
