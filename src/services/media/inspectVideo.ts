import {
  EncodedPacketSink,
  type Input,
  type InputTrack,
  type MediaCodec,
} from 'mediabunny';

import { identifyTracks } from '../../domain/films/audioTracks';
import { checkHeader, HEADER_BYTES } from '../../domain/films/checkVideo';
import type { VideoFacts, VideoProblem } from '../../domain/films/video';
import { logError } from '../../utils/logError';
import type { FileStore, OpenFile } from '../files/FileStore';
import {
  type Box,
  hasBox,
  hasCuts,
  isCutOff,
  listBoxes,
  readEditedSeconds,
} from './boxes';
import { openInput } from './openInput';

const FRAMES_TO_PROBE = 32;
/** Players disagree on the length of a fragmented file whose clock starts later than this. */
const MAX_START_SECONDS = 2;

const CODEC_NAMES: Partial<Record<MediaCodec, string>> = {
  avc: 'H.264',
  prores: 'ProRes',
  ac3: 'AC-3',
  eac3: 'E-AC-3',
  truehd: 'TrueHD',
  opus: 'Opus',
  vorbis: 'Vorbis',
  'pcm-s16': 'PCM',
  'pcm-s16be': 'PCM',
  'pcm-s24': '24-bit PCM',
  'pcm-s24be': '24-bit PCM',
};

export async function inspectStoredVideo(
  files: FileStore,
  path: string,
): Promise<VideoFacts | VideoProblem> {
  const file = await files.open(path);
  return inspectVideo(file).finally(() => file.close());
}

/** Says what an MP4 or MOV file holds, or what is wrong with it. Leaves the file open. */
export async function inspectVideo(
  file: OpenFile,
): Promise<VideoFacts | VideoProblem> {
  const problem = checkHeader(
    await file.read(0, Math.min(HEADER_BYTES, file.sizeBytes)),
  );
  if (problem) return problem;

  const boxes = await listBoxes(file);
  const input = openInput(file);
  try {
    if (!(await input.canRead())) return { kind: 'format' };
    if (isCutOff(file, boxes) || (await hasUnwrittenFrames(input))) {
      return { kind: 'incomplete' };
    }
    if (
      hasBox(boxes, 'moof') &&
      (await input.getFirstTimestamp()) > MAX_START_SECONDS
    ) {
      return { kind: 'timeline' };
    }
    return await readFacts(input, file, boxes);
  } catch (error) {
    logError('Reading the video', error);
    // mediabunny throws plain errors at a damaged index or an encrypted frame.
    return { kind: 'format' };
  } finally {
    input.dispose();
  }
}

async function readFacts(
  input: Input,
  file: OpenFile,
  boxes: Box[],
): Promise<VideoFacts> {
  const editedSeconds = await readEditedSeconds(file, boxes);
  const isEdited = await hasCuts(file, boxes);
  const picture = await input.getPrimaryVideoTrack();
  const sounds = await input.getAudioTracks();
  const seconds = await input.computeDuration(
    picture ? [picture, ...sounds] : sounds,
  );
  const soundTracks = await Promise.all(
    sounds.map(async track => ({
      codec: await codecOf(track),
      language: await track.getLanguageCode(),
      isDefault: (await track.getDisposition()).default,
      isEdited,
    })),
  );

  return {
    durationMs: Math.round(Math.min(seconds, editedSeconds ?? seconds) * 1000),
    picture: picture && {
      codec: await codecOf(picture),
      tag: await tagOf(picture),
      aspectRatio:
        (await picture.getDisplayWidth()) / (await picture.getDisplayHeight()),
    },
    soundTracks: identifyTracks(soundTracks),
    hasSeekIndex: !hasBox(boxes, 'moof') || hasBox(boxes, 'sidx'),
  };
}

/** Some downloaders make the whole file first, as zeros, and fill it in any order. */
async function hasUnwrittenFrames(input: Input): Promise<boolean> {
  const picture = await input.getPrimaryVideoTrack();
  if (!picture) return false;

  const frames = new EncodedPacketSink(picture);
  const seconds = await picture.computeDuration();
  for (let probe = 1; probe <= FRAMES_TO_PROBE; probe++) {
    const frame = await frames.getPacket((seconds * probe) / FRAMES_TO_PROBE);
    if (frame?.byteLength && frame.data.every(byte => byte === 0)) return true;
  }
  return seconds === 0;
}

async function codecOf(track: InputTrack): Promise<string> {
  const codec = await track.getCodec();
  if (!codec) return (await tagOf(track)).toUpperCase();
  return CODEC_NAMES[codec] ?? codec.toUpperCase();
}

async function tagOf(track: InputTrack): Promise<string> {
  return String(await track.getInternalCodecId());
}
