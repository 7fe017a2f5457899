import {
  type AudioRecorder,
  getRecordingPermissionsAsync,
  type RecordingOptions,
  RecordingPresets,
  requestRecordingPermissionsAsync,
} from 'expo-audio';
import { Platform } from 'react-native';

import { logError } from '../../utils/logError';
import type { ExternalFile } from '../files/FileStore';
import type { RecordedSound, Recorder, RecorderListener } from './Audio';
import { setAudioMode } from './audioMode';
import { monitorRecording, type Recording } from './monitorRecording';

const AAC = RecordingPresets.HIGH_QUALITY;
const OPTIONS: RecordingOptions = {
  ...AAC,
  // The constructor looks for the platform's format at the top level.
  ...(Platform.OS === 'ios' ? AAC.ios : AAC.android),
  isMeteringEnabled: true,
};

/** The files that expo-audio records into. */
export interface RecordingFiles {
  describe(uri: string): Promise<ExternalFile>;
  /** Never throws. */
  remove(uri: string): void;
}

/** What one take holds, filled in as far as its start has got. */
interface Attempt {
  native?: AudioRecorder;
  preparedUri?: string | null;
  recording?: Recording;
}

/**
 * Each take has a native recorder of its own. Releasing it frees the microphone
 * whatever went wrong, and leaves the system nothing to resume unasked.
 */
export function createExpoRecorder(
  NativeRecorder: typeof AudioRecorder,
  files: RecordingFiles,
): Recorder {
  let attempt: Attempt = {};

  async function begin(listener: RecorderListener): Promise<void> {
    // Preparing takes its route, speaker or earpiece, from the mode.
    await setAudioMode('recording');
    // Android reads the metering flag here, and iOS when preparing.
    const native = new NativeRecorder(OPTIONS);
    attempt.native = native;
    await native.prepareToRecordAsync(OPTIONS);
    attempt.preparedUri = native.uri;
    native.record();
    // iOS does not throw when it is refused the microphone.
    if (!native.isRecording) throw new Error('The microphone is in use.');
    attempt.recording = monitorRecording(native, listener);
  }

  async function finish(): Promise<RecordedSound | null> {
    const { native, recording } = attempt;
    const durationMs = await recording?.finish();
    if (!durationMs || !native?.uri) return null;
    const file = await files.describe(native.uri);
    return file.sizeBytes ? { file, durationMs } : null;
  }

  async function cleanUp(keptUri?: string): Promise<void> {
    const { native, preparedUri } = attempt;
    attempt = {};
    // When its media services restart, iOS moves on to a second file.
    const uris = new Set([preparedUri, native?.uri]);
    native?.release();
    for (const uri of uris) {
      if (uri && uri !== keptUri) files.remove(uri);
    }
    // iOS may refuse during a call. Both players set the mode again to play.
    await setAudioMode('playback').catch(error =>
      logError('Restoring playback', error),
    );
  }

  return {
    async requestPermission() {
      // On Android even a needless request sends the app to the background.
      if ((await getRecordingPermissionsAsync()).granted) return true;
      return (await requestRecordingPermissionsAsync()).granted;
    },

    async start(listener) {
      try {
        await begin(listener);
      } catch (error) {
        await cleanUp();
        throw error;
      }
    },

    async stop() {
      const sound = await finish().catch(error =>
        logError('Finishing a take', error),
      );
      await cleanUp(sound?.file.uri);
      return sound ?? null;
    },
  };
}
