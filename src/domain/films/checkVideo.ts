import { type AudioTrack, chooseTrack } from './audioTracks';
import type {
  PhoneSystem,
  SoundTrack,
  VideoFacts,
  VideoProblem,
} from './video';

/** An MP4 or MOV file opens with its first box's size, then its type. */
export const HEADER_BYTES = 8;
const BOX_TYPE_OFFSET = 4;

const EXTENSION = /\.(mp4|m4v|mov)$/i;
/** Some QuickTime files, from iPhones too, have no `ftyp`. */
const OPENING_BOXES = ['ftyp', 'moov', 'mdat', 'wide', 'free', 'skip'];

const PICTURE_CODECS = ['H.264', 'HEVC'];
/** iOS plays these with sound but no picture. */
const HEVC_TAGS_BLANK_ON_IOS = ['hev1', 'dvhe'];

/** iOS is silent on MP3 inside an MP4, and many Android phones on Dolby. */
const SOUND_CODECS: Record<PhoneSystem, string[]> = {
  ios: ['AAC', 'FLAC', 'PCM', '24-bit PCM', 'ALAC', 'AC-3', 'E-AC-3'],
  android: ['AAC', 'FLAC', 'PCM', 'MP3', 'Opus'],
};
/** What the app can both cut from a film and decode. */
const DRAWABLE_CODECS = ['AAC', 'MP3', 'FLAC'];

/** A shorter length comes from a broken header. */
const MIN_DURATION_MS = 100;

export function hasVideoExtension(name: string): boolean {
  return EXTENSION.test(name);
}

export function checkHeader(header: Uint8Array): VideoProblem | null {
  if (header.length === 0) return { kind: 'empty' };
  // Some downloaders fill the whole file with zeros before they start.
  if (header.length < HEADER_BYTES || header.every(byte => byte === 0)) {
    return { kind: 'incomplete' };
  }

  const firstBox = String.fromCharCode(
    ...header.subarray(BOX_TYPE_OFFSET, HEADER_BYTES),
  );
  return OPENING_BOXES.includes(firstBox) ? null : { kind: 'format' };
}

export function checkPlayable(
  { durationMs, picture, soundTracks, hasSeekIndex }: VideoFacts,
  system: PhoneSystem,
): VideoProblem | null {
  if (!picture || !PICTURE_CODECS.includes(picture.codec)) {
    return { kind: 'format' };
  }
  if (system === 'ios' && HEVC_TAGS_BLANK_ON_IOS.includes(picture.tag)) {
    return { kind: 'hevcTag' };
  }

  // With no index, Android turns every seek into one to 0:00.
  if (durationMs < MIN_DURATION_MS || (system === 'android' && !hasSeekIndex)) {
    return { kind: 'timeline' };
  }

  const wanted = chooseTrack(soundTracks, null);
  if (wanted && !soundTracks.some(track => playsOn(track, system))) {
    return { kind: 'sound', codec: wanted.codec };
  }
  return null;
}

export function playsOn(track: SoundTrack, system: PhoneSystem): boolean {
  return SOUND_CODECS[system].includes(track.codec);
}

export function hasWaveforms(track: SoundTrack): boolean {
  return DRAWABLE_CODECS.includes(track.codec) && !track.isEdited;
}

/** The track that the learner hears, and so the only one whose waveform may be drawn. */
export function heardTrack(
  tracks: SoundTrack[],
  chosenId: string | null,
  system: PhoneSystem,
): SoundTrack | undefined {
  return chooseTrack(
    tracks.filter(track => playsOn(track, system)),
    chosenId,
  );
}

/** A player's tracks, as the file describes them. Android also lists some that it plays as silence. */
export function audibleTracks(
  listed: AudioTrack[],
  inFile: SoundTrack[],
  system: PhoneSystem,
): AudioTrack[] {
  return listed.flatMap(track => {
    const described = inFile.find(({ id }) => id === track.id);
    if (!described) return track;
    return playsOn(described, system) ? described : [];
  });
}
