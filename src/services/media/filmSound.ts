import {
  BufferTarget,
  EncodedAudioPacketSource,
  type EncodedPacket,
  EncodedPacketSink,
  type InputAudioTrack,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';

import { overlapOf, type Span } from '../../domain/span';
import { createYielder } from '../../utils/createYielder';
import type { OpenFile } from '../files/FileStore';
import { openInput } from './openInput';

/** Decoding a packet needs the ones before it. */
const PRE_ROLL_MS = 150;

export interface EncodedClip {
  /** A whole M4A file. */
  bytes: Uint8Array;
  /** The film time of its first decoded sample. An encoder's priming lies before 0. */
  startMs: number;
}

/** A `trackIndex` is a place in the film's `soundTracks`. */
export interface FilmSound {
  /** Opens the track's index, which would otherwise hold up the first cut. */
  prepare(trackIndex: number): Promise<void>;
  /** Covers as much of the span as the track does; null if that is none of it. */
  cut(trackIndex: number, span: Span): Promise<EncodedClip | null>;
  /** Closes the file too. Work that is still under way rejects. */
  close(): void;
}

/** Copies stretches of sound out of a film, without decoding any of it. */
export function openFilmSound(file: OpenFile): FilmSound {
  const input = openInput(file);

  async function trackAt(index: number): Promise<InputAudioTrack> {
    const track = (await input.getAudioTracks())[index];
    if (!track) throw new Error(`The film has no sound track ${index}.`);
    return track;
  }

  return {
    async prepare(trackIndex) {
      const track = await trackAt(trackIndex);
      // Finding the last packet takes the whole index.
      await track.computeDuration();
    },

    async cut(trackIndex, span) {
      const yieldIfBusy = createYielder();
      const track = await trackAt(trackIndex);
      const packets = await readPackets(track, span, yieldIfBusy);
      const [first] = packets;
      const hasSound = packets.some(
        packet => overlapOf(spanOf(packet), span) > 0,
      );
      if (!first || !hasSound) return null;

      return {
        bytes: await writeM4a(track, packets, first.timestamp, yieldIfBusy),
        startMs: spanOf(first).startMs,
      };
    },

    close() {
      input.dispose();
      file.close();
    },
  };
}

async function readPackets(
  track: InputAudioTrack,
  span: Span,
  yieldIfBusy: () => Promise<void>,
): Promise<EncodedPacket[]> {
  const sink = new EncodedPacketSink(track);
  const packets: EncodedPacket[] = [];
  let packet =
    (await sink.getPacket((span.startMs - PRE_ROLL_MS) / 1000)) ??
    (await sink.getFirstPacket());

  while (packet && spanOf(packet).startMs < span.endMs) {
    packets.push(packet);
    await yieldIfBusy();
    packet = await sink.getNextPacket(packet);
  }

  // Some files delay a track by stretching a packet, a gap that decoding closes.
  const [first, second] = packets;
  const opensWithGap = first && second && first.duration > 2 * second.duration;
  return opensWithGap ? packets.slice(1) : packets;
}

async function writeM4a(
  track: InputAudioTrack,
  packets: EncodedPacket[],
  startSeconds: number,
  yieldIfBusy: () => Promise<void>,
): Promise<Uint8Array> {
  const codec = await track.getCodec();
  const decoderConfig = await track.getDecoderConfig();
  if (!codec || !decoderConfig) throw new Error('Unknown sound codec.');

  const source = new EncodedAudioPacketSource(codec);
  const target = new BufferTarget();
  // MP4 even when the film is a MOV, which the phone's decoder turns away.
  const format = new Mp4OutputFormat({ fastStart: 'in-memory' });
  const output = new Output({ format, target });
  output.addAudioTrack(source);

  await output.start();
  for (const packet of packets) {
    // A clip that starts at 0 has no edit list, so no decoder trims or pads it.
    const timestamp = packet.timestamp - startSeconds;
    await source.add(packet.clone({ timestamp }), { decoderConfig });
    await yieldIfBusy();
  }
  await output.finalize();

  if (!target.buffer) throw new Error('The clip was not written.');
  return new Uint8Array(target.buffer);
}

function spanOf({ timestamp, duration }: EncodedPacket): Span {
  return { startMs: timestamp * 1000, endMs: (timestamp + duration) * 1000 };
}
