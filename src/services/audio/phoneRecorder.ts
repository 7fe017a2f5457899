import { AudioModule, type NativeAudioModule } from 'expo-audio';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { logError } from '../../utils/logError';
import type { Recorder } from './Audio';
import { createExpoRecorder, type RecordingFiles } from './expoRecorder';

const nativeAudio: NativeAudioModule = AudioModule;

const cacheFiles: RecordingFiles = {
  async describe(uri) {
    const { name, size } = new File(uri);
    return { uri, name, sizeBytes: size, isTemporary: true };
  },
  remove: uri => deleteQuietly(new File(uri)),
};

/** Create it once: it starts by clearing any take that a killed app left behind. */
export function createPhoneRecorder(): Recorder {
  const recordingsFolder = Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio';
  deleteQuietly(new Directory(Paths.cache, recordingsFolder));

  return createExpoRecorder(nativeAudio.AudioRecorder, cacheFiles);
}

function deleteQuietly(entry: File | Directory): void {
  try {
    if (entry.exists) entry.delete();
  } catch (error) {
    logError('Deleting a recording', error);
  }
}
