import { identifyTracks } from '../audioTracks';
import {
  checkHeader,
  checkPlayable,
  hasVideoExtension,
  heardTrack,
  playsOn,
} from '../checkVideo';
import type { VideoFacts } from '../video';

const bytesOf = (text: string) => new Uint8Array(Buffer.from(text, 'latin1'));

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
    hasSeekIndex: true,
    ...facts,
  };
}

describe("a file's name and header", () => {
  it.each(['a.mp4', 'a.b.M4V', 'IMG_1.MOV'])('accepts %s', name => {
    expect(hasVideoExtension(name)).toBe(true);
  });

  it.each(['a.mkv', 'a.mp4.part', 'mp4'])('refuses %s by its name', name => {
    expect(hasVideoExtension(name)).toBe(false);
  });

  it('accepts a QuickTime file that does not open with ftyp', () => {
    expect(checkHeader(bytesOf('\0\0\0\x08wide'))).toBeNull();
  });

  it.each([
    ['a renamed MKV', 'format', '\x1aE\xdf\xa3\xa3B\x86\x81'],
    ['a saved error page', 'format', '<!doctyp'],
    ['no bytes', 'empty', ''],
    ['five bytes', 'incomplete', '\0\0\0\x20f'],
    ['zeros', 'incomplete', '\0\0\0\0\0\0\0\0'],
  ])('refuses %s as %s', (_, kind, header) => {
    expect(checkHeader(bytesOf(header))).toEqual({ kind });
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

  it('refuses a film whose header gives it no length', () => {
    expect(checkPlayable(filmWith({ durationMs: 0 }), 'ios')).toEqual({
      kind: 'timeline',
    });
  });

  it('refuses a fragmented film with no index on Android alone', () => {
    const film = filmWith({ hasSeekIndex: false });

    expect(checkPlayable(film, 'android')).toEqual({ kind: 'timeline' });
    expect(checkPlayable(film, 'ios')).toBeNull();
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

describe('the track that is heard', () => {
  const tracks = identifyTracks([
    { language: 'es', codec: 'AAC', isDefault: true },
    { language: 'en', codec: 'AAC' },
    { language: 'en', codec: 'AC-3', isDefault: true },
  ]);

  it("is the learner's choice", () => {
    expect(heardTrack(tracks, 'es:1', 'ios').id).toBe('es:1');
  });

  it('is otherwise the default English one, though another comes first', () => {
    expect(heardTrack(tracks, null, 'ios').id).toBe('en:2');
  });

  it('is never one that the phone plays as silence', () => {
    expect(heardTrack(tracks, null, 'android').id).toBe('en:1');
  });
});
