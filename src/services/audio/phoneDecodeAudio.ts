import { AudioManager, decodeAudioData } from 'react-native-audio-api';

import type { DecodeAudio } from './Audio';

// Otherwise the library claims the iOS audio session when media services restart.
AudioManager.disableSessionManagement();

/** The decoder's thread has only a pointer to its input, which must not be collected meanwhile. */
const inputsInUse = new Set<ArrayBuffer>();

export const phoneDecodeAudio: DecodeAudio = async (bytes, sampleRate) => {
  // A copy, since the decoder takes a whole buffer and `bytes` may be part of one.
  const input = new Uint8Array(bytes).buffer;
  inputsInUse.add(input);
  try {
    const sound = await decodeAudioData(input, sampleRate);
    return Array.from({ length: sound.numberOfChannels }, (_, channel) =>
      sound.getChannelData(channel),
    );
  } finally {
    inputsInUse.delete(input);
  }
};
