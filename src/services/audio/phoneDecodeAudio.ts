import {
  AudioManager,
  decodeAudioData,
  type AudioBuffer,
} from 'react-native-audio-api';

import type { DecodeAudio } from './DecodeAudio';

const LEFT = 0;
const RIGHT = 1;
const CENTRE = 2;
/** The decoder turns three channels into left, right and bass. */
const FEWEST_CHANNELS_WITH_CENTRE = 4;

// Otherwise the library claims the iOS audio session when media services restart.
AudioManager.disableSessionManagement();

/** The decoder's thread has only a pointer to its input, which must not be collected meanwhile. */
const inputsInUse = new Set<ArrayBuffer>();

export const phoneDecodeAudio: DecodeAudio = async (bytes, sampleRate) => {
  // A copy, since the decoder takes a whole buffer and `bytes` may be part of one.
  const input = new Uint8Array(bytes).buffer;
  inputsInUse.add(input);
  try {
    return voiceChannel(await decodeAudioData(input, sampleRate));
  } finally {
    inputsInUse.delete(input);
  }
};

function voiceChannel(sound: AudioBuffer): Float32Array {
  if (sound.numberOfChannels >= FEWEST_CHANNELS_WITH_CENTRE) {
    return sound.getChannelData(CENTRE);
  }
  const left = sound.getChannelData(LEFT);
  if (sound.numberOfChannels === 1) return left;

  const right = sound.getChannelData(RIGHT);
  return left.map((sample, i) => (sample + (right[i] ?? 0)) / 2);
}
