import { AudioModule, type AudioRecorder } from 'expo-audio';

import type { Recorder } from '../../src/services/audio/Audio';
import { createExpoRecorder } from '../../src/services/audio/expoRecorder';
import type { ExternalFile } from '../../src/services/files/FileStore';

// expo-audio's web build names its recorder differently, and ships only the phone's types.
const { AudioRecorderWeb } = AudioModule as unknown as {
  AudioRecorderWeb: typeof AudioRecorder;
};

class BrowserAudioRecorder extends AudioRecorderWeb {
  override async stop(): Promise<void> {
    // The web build would wait for ever for the sound of an unplugged microphone.
    if (!this.isRecording) throw new Error('The microphone has gone.');
    await super.stop();
  }
}

/** A take behind a blob address, named after its type, such as `audio/webm;codecs=opus`. */
export async function describeTakeBlob(uri: string): Promise<ExternalFile> {
  const { type, size } = await (await fetch(uri)).blob();
  const [, extension] = type.split(/[/;]/);
  return { uri, name: `take.${extension}`, sizeBytes: size, isTemporary: true };
}

/** The phone's recorder on the browser's microphone, with blobs in place of files. */
export function createBrowserRecorder(): Recorder {
  return createExpoRecorder(BrowserAudioRecorder, {
    describe: describeTakeBlob,
    remove: uri => URL.revokeObjectURL(uri),
  });
}
