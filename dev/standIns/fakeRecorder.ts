import { PEAK_MS } from '../../src/domain/takes/peaks';
import type { Recorder } from '../../src/services/audio/Audio';
import type { ExternalFile } from '../../src/services/files/FileStore';
import { FAKE_CLIP_PEAKS } from './fakeClip';

/** A quiet room, at −54 dB. No real microphone reads zero. */
const ROOM_PEAK = 0.002;

/** Hears the same short sentence on every take, and then a quiet room. */
export function createFakeRecorder(
  makeClip: () => ExternalFile | Promise<ExternalFile>,
  readPeaks = (): readonly number[] => FAKE_CLIP_PEAKS,
): Recorder {
  let timer: ReturnType<typeof setInterval> | undefined;
  let peakCount = 0;

  return {
    requestPermission: async () => true,

    async start(listener) {
      const peaks = readPeaks();
      timer = setInterval(() => {
        const voice = peaks[peakCount] ?? 0;
        peakCount += 1;
        listener.onPeak(Math.max(voice, ROOM_PEAK));
      }, PEAK_MS);
    },

    async stop() {
      clearInterval(timer);
      const durationMs = peakCount * PEAK_MS;
      peakCount = 0;
      if (durationMs === 0) return null;
      try {
        return { file: await makeClip(), durationMs };
      } catch {
        return null;
      }
    },
  };
}
