import type { AudioTrack as NativeTrack } from 'expo-video';
import { Platform } from 'react-native';

import {
  type AudioTrack,
  identifyTracks,
} from '../../domain/films/audioTracks';

export interface ChoosableTrack extends AudioTrack {
  nativeTrack: NativeTrack;
}

/** Ids are given before twins are left out, so that they match the file's. */
export function choosableTracks(nativeTracks: NativeTrack[]): ChoosableTrack[] {
  const tracks = identifyTracks(
    nativeTracks.map(nativeTrack => ({
      language: nativeTrack.language,
      nativeTrack,
    })),
  );

  return Platform.OS === 'ios'
    ? tracks.filter(track => isFirstTwin(track.nativeTrack, nativeTracks))
    : tracks;
}

/** iOS finds a track by its label and language, and takes the first that fits. */
function isFirstTwin(track: NativeTrack, tracks: NativeTrack[]): boolean {
  const first = tracks.find(
    ({ label, language }) =>
      label === track.label && language === track.language,
  );
  return first === track;
}
