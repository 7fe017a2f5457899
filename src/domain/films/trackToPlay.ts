import { chooseTrack, type AudioTrack } from './audioTracks';
import { playsOn } from './checkVideo';
import type { Film } from './film';
import type { PhoneSystem } from './video';

/** Android lists tracks that it may have no decoder for, and plays them as silence. */
export function isAudible(
  film: Film,
  track: AudioTrack,
  system: PhoneSystem,
): boolean {
  const inFile = film.soundTracks.find(({ id }) => id === track.id);
  return inFile === undefined || playsOn(inFile, system);
}

export function trackToPlay(
  film: Film,
  tracks: AudioTrack[],
  system: PhoneSystem,
): AudioTrack | undefined {
  const audible = tracks.filter(track => isAudible(film, track, system));
  return chooseTrack(audible, film.audioTrackId);
}
