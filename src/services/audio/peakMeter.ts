import type { RecorderState } from 'expo-audio';

import { PEAK_MS } from '../../domain/takes/peaks';

type MeterSample = Pick<RecorderState, 'durationMillis' | 'metering'>;

interface PeakMeter {
  add(sample: MeterSample): void;
  recordedMs(): number;
}

function amplitudeOf(decibels: number | undefined): number {
  return decibels === undefined ? 0 : Math.min(10 ** (decibels / 20), 1);
}

/**
 * Turns unevenly timed readings into one peak for every `PEAK_MS` on the
 * recorder's own clock. A late reading stands for all the peaks that it missed.
 */
export function createPeakMeter(onPeak: (peak: number) => void): PeakMeter {
  let recordedMs = 0;
  let reportedMs = 0;
  let loudestUnreported = 0;

  return {
    add({ durationMillis, metering }) {
      // A recorder that the system has stopped may report no duration.
      recordedMs = Math.max(recordedMs, durationMillis);
      // Android forgets a level once it is read, so an early one is carried over.
      const peak = Math.max(loudestUnreported, amplitudeOf(metering));
      loudestUnreported = peak;

      // A reading looks back, so a peak is due once its middle has passed.
      while (reportedMs + PEAK_MS / 2 <= recordedMs) {
        reportedMs += PEAK_MS;
        loudestUnreported = 0;
        onPeak(peak);
      }
    },
    recordedMs: () => recordedMs,
  };
}
