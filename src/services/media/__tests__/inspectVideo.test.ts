import * as fc from 'fast-check';

import { makeVideo } from '../../../../test/makeVideo';
import { openBytes } from '../../../../test/memoryFiles';
import { inspectVideo } from '../inspectVideo';

const LAYOUTS = ['first', 'last', 'fragmented'] as const;

const inspect = (bytes: Uint8Array) => inspectVideo(openBytes(bytes));
const bytesOf = (text: string) => new Uint8Array(Buffer.from(text, 'latin1'));

/** A writable view from where the text last appears in the file. */
function from(text: string, video: Uint8Array): Buffer {
  const buffer = Buffer.from(video.buffer);
  return buffer.subarray(buffer.lastIndexOf(text));
}

describe('a whole film', () => {
  it.each(LAYOUTS)('is described when its index is %s', async index => {
    expect(
      await inspect(await makeVideo({ durationMs: 61_234, index })),
    ).toEqual({
      durationMs: 61_234,
      picture: { codec: 'H.264', tag: 'avc1', aspectRatio: 16 / 9 },
      soundTracks: [
        {
          id: 'en:1',
          language: 'en',
          codec: 'AAC',
          isDefault: true,
          isEdited: false,
        },
      ],
      hasSeekIndex: index !== 'fragmented',
    });
  });

  it.each([
    ['HEVC', { codec: 'HEVC', tag: 'hvc1' }],
    ['HEVC (hev1)', { codec: 'HEVC', tag: 'hev1' }],
    ['VP9', { codec: 'VP9', tag: 'vp09' }],
  ] as const)('has its %s picture named', async (pictureCodec, picture) => {
    expect(await inspect(await makeVideo({ pictureCodec }))).toMatchObject({
      picture,
    });
  });

  it('has its sound tracks named in order', async () => {
    const video = await makeVideo({
      soundTracks: [
        { language: 'spa', codec: 'AC-3' },
        { language: 'eng', codec: 'DTS' },
        { language: 'eng', codec: 'E-AC-3' },
        { language: null },
      ],
    });

    expect(await inspect(video)).toMatchObject({
      soundTracks: [
        { id: 'es:1', codec: 'AC-3' },
        { id: 'en:1', codec: 'DTS' },
        { id: 'en:2', codec: 'E-AC-3' },
        { id: 'und:1', codec: 'AAC' },
      ],
    });
  });

  it('lasts until its sound ends, if that is after the picture', async () => {
    const soundTracks = [{ language: 'en', startMs: 5000 }];
    const video = await makeVideo({ durationMs: 60_000, soundTracks });

    expect(await inspect(video)).toMatchObject({ durationMs: 65_000 });
  });

  it('is not stretched by a subtitle track', async () => {
    const soundTracks = [{ language: 'en', startMs: 600_000 }];
    const video = await makeVideo({ durationMs: 60_000, soundTracks });
    from('soun', video).write('sbtl');

    expect(await inspect(video)).toMatchObject({ durationMs: 60_000 });
  });

  it('ends where an editor trimmed it, though its packets go on', async () => {
    const video = await makeVideo({ durationMs: 60_000 });
    const header = from('mvhd', video);
    const ticksPerSecond = header.readUInt32BE(16);
    header.writeUInt32BE(45 * ticksPerSecond, 20);

    expect(await inspect(video)).toMatchObject({ durationMs: 45_000 });
  });

  it.each([
    ['only delays it', -1, false],
    ['joins two pieces of it', 0, true],
  ])(
    "tells when a sound track's edit list %s",
    async (_, mediaTime, isEdited) => {
      const video = await makeVideo({
        soundTracks: [{ language: 'en', startMs: 5000 }],
      });
      // mediabunny warns that it reads only the first piece.
      jest.spyOn(console, 'warn').mockImplementation(() => {});
      from('elst', video).writeInt32BE(mediaTime, 16);

      expect(await inspect(video)).toMatchObject({
        soundTracks: [{ isEdited }],
      });
    },
  );

  it('may give sizes in 64 bits, as files over 4 GB do', async () => {
    const longBox = bytesOf('\0\0\0\x01mdat\0\0\0\0\0\0\0\x14four');
    const video = Uint8Array.from([...(await makeVideo()), ...longBox]);

    expect(await inspect(video)).toMatchObject({ durationMs: 100_000 });
    expect(await inspect(video.slice(0, -1))).toEqual({ kind: 'incomplete' });
  });

  it('may have junk after its end', async () => {
    const junk = bytesOf('Made with some tool');
    const video = Uint8Array.from([...(await makeVideo()), ...junk]);

    expect(await inspect(video)).toMatchObject({ durationMs: 100_000 });
  });
});

describe('a half-downloaded film', () => {
  it.each(['first', 'last'] as const)(
    'is incomplete wherever it stops, when its index is %s',
    async index => {
      const video = await makeVideo({ index });
      const lengths = fc.integer({ min: 12, max: video.length - 1 });

      await fc.assert(
        fc.asyncProperty(lengths, async length => {
          expect(await inspect(video.slice(0, length))).toEqual({
            kind: 'incomplete',
          });
        }),
      );
    },
  );

  it('is incomplete when it stops inside a fragment', async () => {
    const video = await makeVideo({ index: 'fragmented' });
    const length = from('mdat', video).byteOffset + 20;

    expect(await inspect(video.slice(0, length))).toEqual({
      kind: 'incomplete',
    });
  });

  it.each([
    ['second half', 0.5, 1],
    ['middle', 0.5, 0.6],
  ])('is incomplete when its %s is still zeros', async (_, start, end) => {
    const video = await makeVideo();
    video.fill(0, video.length * start, video.length * end);

    expect(await inspect(video)).toEqual({ kind: 'incomplete' });
  });
});

describe('anything else', () => {
  it('is empty when it has no bytes', async () => {
    expect(await inspect(new Uint8Array())).toEqual({ kind: 'empty' });
  });

  it('has a broken timeline when its fragments start at 10:00', async () => {
    const video = await makeVideo({ index: 'fragmented', startMs: 600_000 });

    expect(await inspect(video)).toEqual({ kind: 'timeline' });
  });

  it('is the wrong format when it is an AVI', async () => {
    const avi = bytesOf('RIFF\x10\0\0\0AVI LIST\0\0\0\0hdrl');

    expect(await inspect(avi)).toEqual({ kind: 'format' });
  });

  it('is the wrong format when its index is damaged', async () => {
    const video = await makeVideo();
    from('mvhd', video).write('????');

    expect(await inspect(video)).toEqual({ kind: 'format' });
  });
});
