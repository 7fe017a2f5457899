import type { AudioRecorder } from 'expo-audio';

import { PEAK_MS } from '../../domain/takes/peaks';
import { withTimeout } from '../../utils/async';
import type { RecorderListener } from './Audio';
import { createPeakMeter } from './peakMeter';

/** iOS may never report the end of a take that was interrupted. */
const END_REPORT_WAIT_MS = 500;

export interface Recording {
  /** Resolves to the milliseconds recorded, and rejects if the file is broken. */
  finish(): Promise<number>;
}

/** Reports the peaks and the interruption of a recorder that has just started. */
export function monitorRecording(
  native: AudioRecorder,
  listener: RecorderListener,
): Recording {
  const meter = createPeakMeter(peak => listener.onPeak(peak));
  let isMonitoring = true;
  let isFinishing = false;
  let isBroken = false;

  // Android measures from one reading to the next, so its first is always zero.
  native.getStatus();

  const poller = setInterval(() => {
    meter.add(native.getStatus());
    // A call sends no event, and on iOS the status can still say "recording".
    if (!native.isRecording) interrupt();
  }, PEAK_MS);

  const endReported = new Promise<void>(resolve => {
    native.addListener('recordingStatusUpdate', ({ hasError }) => {
      // iOS reports no error when it gives up by itself, as on a full disk.
      if (hasError || !isFinishing) isBroken = true;
      resolve();
      interrupt();
    });
  });

  function stopMonitoring(): void {
    isMonitoring = false;
    clearInterval(poller);
  }

  function interrupt(): void {
    if (!isMonitoring) return;
    stopMonitoring();
    listener.onInterrupted();
  }

  return {
    async finish() {
      isFinishing = true;
      stopMonitoring();
      // Stopping zeroes the duration, so the last reading comes first.
      meter.add(native.getStatus());
      await native.stop();
      // On Android a failed stop resolves too, and only the report tells.
      await withTimeout(endReported, END_REPORT_WAIT_MS);
      if (isBroken) throw new Error('The recording could not be written.');
      return meter.recordedMs();
    },
  };
}
