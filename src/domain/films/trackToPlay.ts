import { type AudioTrack, chooseTrack } from './audioTracks';
import { playsOn } from './checkVideo';
import type { Film } from './film';
import type { PhoneSystem } from './video';

/** Android lists tracks that it may have no decoder for, and plays them as silence. */
export function audibleTracks(
  film: Film,
  tracks: AudioTrack[],
  system: PhoneSystem,
): AudioTrack[] {
  return tracks.filter(track => {
    const inFile = film.soundTracks.find(({ id }) => id === track.id);
    return inFile === undefined || playsOn(inFile, system);
  });
}

export function trackToPlay(
  film: Film,
  tracks: AudioTrack[],
  system: PhoneSystem,
): AudioTrack | undefined {
  return chooseTrack(audibleTracks(film, tracks, system), film.audioTrackId);
}
