import { chooseTrack } from './audioTracks';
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

/** What can be told before anything is copied. */
export function checkHeader(
  name: string,
  header: Uint8Array,
): VideoProblem | null {
  if (!EXTENSION.test(name)) return { kind: 'format' };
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
  { picture, soundTracks }: VideoFacts,
  system: PhoneSystem,
): VideoProblem | null {
  if (!picture || !PICTURE_CODECS.includes(picture.codec)) {
    return { kind: 'format' };
  }
  if (system === 'ios' && HEVC_TAGS_BLANK_ON_IOS.includes(picture.tag)) {
    return { kind: 'hevcTag' };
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

/** The index of the chosen track if it can be decoded, or else of one in its language. */
export function trackToDraw(
  tracks: SoundTrack[],
  chosenId: string | null,
): number | null {
  const chosen = chooseTrack(tracks, chosenId);
  if (!chosen) return null;

  const drawn = [chosen, ...tracks].find(
    ({ codec, language }) =>
      DRAWABLE_CODECS.includes(codec) && language === chosen.language,
  );
  return drawn ? tracks.indexOf(drawn) : null;
}
