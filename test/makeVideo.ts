import {
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  EncodedVideoPacketSource,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';

import { LANGUAGES } from '../src/domain/languages';

/** Packets stretch to fit, so that a long film is as quick to make as a short one. */
const PACKETS_PER_TRACK = 500;

// Just enough of each codec's set-up (in hex) for a muxer. Nothing here decodes.
const HEVC = {
  id: 'hevc',
  codec: 'hvc1.1.6.L93.90',
  setup: '0101600000009000000000005df000fcfdf8f800000f00',
} as const;
const PICTURES = {
  'H.264': { id: 'avc', codec: 'avc1.42001e', setup: '0142001effe000' },
  HEVC,
  'HEVC (hev1)': HEVC,
  VP9: { id: 'vp9', codec: 'vp09.00.10.08', setup: '' },
} as const;
const AAC_SETUP = '1190';
const SOUNDS = {
  AAC: { id: 'aac', codec: 'mp4a.40.2', packet: '211004608c1c' },
  'AC-3': { id: 'ac3', codec: 'ac-3', packet: '0b775052144043e1' },
  'E-AC-3': { id: 'eac3', codec: 'ec-3', packet: '0b7700033487c000' },
  DTS: {
    id: 'dts',
    codec: 'dtsc',
    packet: '7ffe8001fc3c75b0b6c001380003ef7fe006db01',
  },
} as const;

/** Each sound packet ends in its track and its times, for the test phone's decoder. */
const PACKET_LABEL = /<(\d+) (\d+) (\d+)>/g;

interface SoundOptions {
  /** Either the app's tag (`es`) or a file's code (`spa`). */
  language: string | null;
  codec?: keyof typeof SOUNDS;
  isDefault?: boolean;
  /** Moves the whole track, through an edit list. */
  startMs?: number;
  /** Moves all but the first packet. */
  gapMs?: number;
}

interface VideoOptions {
  durationMs?: number;
  /** The first timestamp of every track. */
  startMs?: number;
  pictureCodec?: keyof typeof PICTURES;
  soundTracks?: SoundOptions[];
  index?: 'first' | 'last' | 'fragmented';
}

const FAST_START = {
  first: 'in-memory',
  last: false,
  fragmented: 'fragmented',
} as const;

/** A real MP4 container around dummy packets. */
export async function makeVideo({
  durationMs = 100_000,
  startMs = 0,
  pictureCodec = 'H.264',
  soundTracks = [{ language: 'eng' }],
  index = 'first',
}: VideoOptions = {}): Promise<Uint8Array> {
  const target = new BufferTarget();
  const format = new Mp4OutputFormat({ fastStart: FAST_START[index] });
  const output = new Output({ format, target });
  const writers = [
    addPicture(output, pictureCodec),
    ...soundTracks.map((track, index) => addSound(output, index, track)),
  ];

  await output.start();
  const seconds = durationMs / 1000 / PACKETS_PER_TRACK;
  for (let packet = 0; packet < PACKETS_PER_TRACK; packet++) {
    for (const write of writers)
      await write(startMs / 1000 + packet * seconds, seconds);
  }
  await output.finalize();

  if (!target.buffer) throw new Error('The video was not written.');
  if (pictureCodec === 'HEVC (hev1)') {
    // The muxer writes only the other tag.
    const file = Buffer.from(target.buffer);
    file.write('hev1', file.indexOf('hvc1', file.indexOf('stsd')));
  }
  return new Uint8Array(target.buffer);
}

function addPicture(output: Output, name: keyof typeof PICTURES) {
  const { id, codec, setup } = PICTURES[name];
  const source = new EncodedVideoPacketSource(id);
  const frame = new Uint8Array(100).fill(1);
  const decoderConfig = {
    codec,
    description: fromHex(setup),
    codedWidth: 640,
    codedHeight: 360,
  };
  output.addVideoTrack(source);

  return (atSeconds: number, seconds: number) =>
    source.add(new EncodedPacket(frame, 'key', atSeconds, seconds), {
      decoderConfig,
    });
}

/** Which track, and which span of the film, a clip was cut from. Null for any other file. */
export function sourceOfClip(clip: Uint8Array) {
  const labels = [
    ...Buffer.from(clip).toString('latin1').matchAll(PACKET_LABEL),
  ];
  if (labels.length === 0) return null;
  const [, trackIndex, startMs] = labels[0].map(Number);
  return { trackIndex, span: { startMs, endMs: Number(labels.at(-1)[3]) } };
}

function addSound(
  output: Output,
  trackIndex: number,
  {
    language,
    codec: name = 'AAC',
    isDefault = true,
    startMs = 0,
    gapMs = 0,
  }: SoundOptions,
) {
  const { id, codec, packet } = SOUNDS[name];
  const source = new EncodedAudioPacketSource(id);
  const decoderConfig = {
    codec,
    description: name === 'AAC' ? fromHex(AAC_SETUP) : undefined,
    numberOfChannels: 2,
    sampleRate: 48_000,
  };
  const known = LANGUAGES.find(({ tag }) => tag === language);
  output.addAudioTrack(source, {
    languageCode: known?.trackCodes[0] ?? language ?? undefined,
    disposition: { default: isDefault },
  });

  return (atSeconds: number, seconds: number) => {
    const delayMs = atSeconds === 0 ? startMs : startMs + gapMs;
    const timestamp = atSeconds + delayMs / 1000;
    const [fromMs, toMs] = [timestamp, timestamp + seconds].map(time =>
      Math.round(time * 1000),
    );
    const data = Buffer.concat([
      fromHex(packet),
      Buffer.from(`<${trackIndex} ${fromMs} ${toMs}>`),
    ]);
    return source.add(new EncodedPacket(data, 'key', timestamp, seconds), {
      decoderConfig,
    });
  };
}

function fromHex(hex: string): Uint8Array {
  return new Uint8Array(Buffer.from(hex, 'hex'));
}
