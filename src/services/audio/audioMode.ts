import { setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

/** Sets up the one audio session that iOS shares between the film, the microphone and takes. */
export async function setAudioMode(
  mode: 'recording' | 'playback',
): Promise<void> {
  // Android needs no mode, and setting one turns its speakerphone on.
  if (Platform.OS !== 'ios') return;

  // iOS resets any field that is left out.
  await setAudioModeAsync({
    allowsRecording: mode === 'recording',
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
}
