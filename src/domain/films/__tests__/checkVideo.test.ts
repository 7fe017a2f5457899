import * as fc from 'fast-check';

import { identifyTracks } from '../audioTracks';
import {
  checkHeader,
  checkPlayable,
  playsOn,
  trackToDraw,
} from '../checkVideo';
import type { VideoFacts } from '../video';

const bytesOf = (text: string) => new Uint8Array(Buffer.from(text, 'latin1'));
const MP4_HEADER = bytesOf('\0\0\0\x20ftyp');

function tracksOf(...tracks: [language: string | null, codec: string][]) {
  return identifyTracks(
    tracks.map(([language, codec]) => ({ language, codec })),
  );
}

function filmWith(facts: Partial<VideoFacts>): VideoFacts {
  return {
    durationMs: 100_000,
    picture: { codec: 'H.264', tag: 'avc1' },
    soundTracks: tracksOf(['en', 'AAC']),
    ...facts,
  };
}

describe('checkHeader', () => {
  it.each(['a.mp4', 'a.b.M4V', 'IMG_1.MOV'])('accepts %s', name => {
    expect(checkHeader(name, MP4_HEADER)).toBeNull();
  });

  it.each(['a.mkv', 'a.mp4.part', 'mp4'])('refuses %s by its name', name => {
    expect(checkHeader(name, MP4_HEADER)).toEqual({ kind: 'format' });
  });

  it('accepts a QuickTime file that does not open with ftyp', () => {
    expect(checkHeader('a.mov', bytesOf('\0\0\0\x08wide'))).toBeNull();
  });

  it.each([
    ['a renamed MKV', 'format', '\x1aE\xdf\xa3\xa3B\x86\x81'],
    ['a saved error page', 'format', '<!doctyp'],
    ['no bytes', 'empty', ''],
    ['five bytes', 'incomplete', '\0\0\0\x20f'],
    ['zeros', 'incomplete', '\0\0\0\0\0\0\0\0'],
  ])('refuses %s as %s', (_, kind, header) => {
    expect(checkHeader('a.mp4', bytesOf(header))).toEqual({ kind });
  });
});

describe('checkPlayable', () => {
  describe.each(['ios', 'android'] as const)('on %s', system => {
    it.each([
      { codec: 'H.264', tag: 'avc1' },
      { codec: 'HEVC', tag: 'hvc1' },
    ])('accepts $codec', picture => {
      expect(checkPlayable(filmWith({ picture }), system)).toBeNull();
    });

    it.each([
      ['no picture', null],
      ['VP9', { codec: 'VP9', tag: 'vp09' }],
    ])('refuses %s', (_, picture) => {
      expect(checkPlayable(filmWith({ picture }), system)).toEqual({
        kind: 'format',
      });
    });

    it('accepts a film with no sound', () => {
      expect(checkPlayable(filmWith({ soundTracks: [] }), system)).toBeNull();
    });

    it('accepts a film if any of its tracks plays', () => {
      const soundTracks = tracksOf(['en', 'DTS'], ['en', 'AAC']);

      expect(checkPlayable(filmWith({ soundTracks }), system)).toBeNull();
    });

    it("names the English track's codec when none plays", () => {
      const soundTracks = tracksOf(['fr', 'TrueHD'], ['en', 'DTS']);

      expect(checkPlayable(filmWith({ soundTracks }), system)).toEqual({
        kind: 'sound',
        codec: 'DTS',
      });
    });
  });

  it.each(['hev1', 'dvhe'])('refuses HEVC tagged %s on iOS alone', tag => {
    const film = filmWith({ picture: { codec: 'HEVC', tag } });

    expect(checkPlayable(film, 'ios')).toEqual({ kind: 'hevcTag' });
    expect(checkPlayable(film, 'android')).toBeNull();
  });
});

describe('playsOn', () => {
  it.each([
    ['AC-3', 'ios', 'android'],
    ['E-AC-3', 'ios', 'android'],
    ['MP3', 'android', 'ios'],
  ] as const)('trusts %s on %s but not on %s', (codec, good, bad) => {
    const track = { id: 'en:1', language: 'en', codec };

    expect(playsOn(track, good)).toBe(true);
    expect(playsOn(track, bad)).toBe(false);
  });
});

describe('trackToDraw', () => {
  const tracks = tracksOf(
    ['es', 'AAC'],
    ['en', 'AC-3'],
    ['en', 'AAC'],
    ['en', 'MP3'],
    ['fr', 'DTS'],
  );

  it('draws the chosen track', () => {
    expect(trackToDraw(tracks, 'en:3')).toBe(3);
  });

  it('draws another in the same language if the chosen one cannot be decoded', () => {
    expect(trackToDraw(tracks, 'en:1')).toBe(2);
  });

  it('draws English when nothing is chosen', () => {
    expect(trackToDraw(tracks, null)).toBe(2);
  });

  it('draws nothing for a film with no sound', () => {
    expect(trackToDraw([], null)).toBeNull();
  });

  it('never draws another language', () => {
    const others = fc.array(
      fc.tuple(
        fc.constantFrom('en', 'es', null),
        fc.constantFrom('AAC', 'DTS'),
      ),
    );

    fc.assert(
      fc.property(others, others, (before, after) => {
        const all = tracksOf(...before, ['fr', 'DTS'], ...after);

        expect(trackToDraw(all, 'fr:1')).toBeNull();
      }),
    );
  });
});
