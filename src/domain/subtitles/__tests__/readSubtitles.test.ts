import * as fc from 'fast-check';

import { MAX_CUES, MAX_SUBTITLE_BYTES, readSubtitles } from '../readSubtitles';
import { cuesSaying, read, textsOf } from './fixtures';

const HEAD = '1\n00:00:01,000 --> 00:00:02,000\n';

describe('encodings', () => {
  it.each([
    [
      'GBK',
      '我们今天晚上要去哪里？这个世界已经变了。',
      'ced2c3c7bdf1cceccdedc9cfd2aac8a5c4c4c0efa3bfd5e2b8f6cac0bde7d2d1beadb1e4c1cba1a3',
    ],
    [
      'Big5',
      '我們今天晚上要去哪裡？這個世界已經變了。',
      'a7daadcca4b5a4d1b1dfa457ad6ea568adfeb8cca148b36fadd3a540acc9a477b867c5dca446a143',
    ],
    [
      'EUC-KR',
      '오늘 밤에 어디로 갈까요? 고맙습니다.',
      'bfc0b4c320b9e3bfa120beeeb5f0b7ce20b0a5b1eebfe43f20b0edb8bfbdc0b4cfb4d92e',
    ],
    [
      'Shift-JIS',
      '今夜はどこへ行きますか？ありがとう。',
      '8da196e982cd82c782b182d68d7382ab82dc82b782a9814882a082e882aa82c682a48142',
    ],
    [
      'Windows-1251',
      'Куда мы пойдём сегодня вечером?',
      'caf3e4e020ecfb20efeee9e4b8ec20f1e5e3eee4edff20e2e5f7e5f0eeec3f',
    ],
    [
      'Windows-1252',
      '¿Adónde irá el niño mañana? No lo sé.',
      'bf4164f36e6465206972e120656c206e69f16f206d61f1616e613f204e6f206c6f2073e92e',
    ],
  ])('reads %s', (_, text, hex) => {
    const bytes = Buffer.concat([Buffer.from(HEAD), Buffer.from(hex, 'hex')]);

    expect(textsOf(readSubtitles(bytes).cues)).toEqual([text]);
  });

  it.each([
    ['UTF-8', Buffer.from(`${HEAD}Café ♪`)],
    ['UTF-8 with a BOM', Buffer.from(`\ufeff${HEAD}Café ♪`)],
    [
      'UTF-8 after 300 kB of ASCII',
      Buffer.from(`${'A'.repeat(300_000)}\n${HEAD}Café ♪`),
    ],
    ['UTF-16LE', Buffer.from(`\ufeff${HEAD}Café ♪`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\ufeff${HEAD}Café ♪`, 'utf16le').swap16()],
    ['UTF-16 without a BOM', Buffer.from(`${HEAD}Café ♪`, 'utf16le')],
  ])('reads %s', (_, bytes) => {
    expect(textsOf(readSubtitles(bytes).cues)).toEqual(['Café ♪']);
  });
});

describe('a file that gives no cues', () => {
  it.each([
    ['empty', ''],
    ['empty', ' \r\n'],
    ['empty', HEAD],
    ['archive', `PK\x03\x04film.srt\n${HEAD}Stored as it is`],
    ['archive', 'Rar!\x1a\x07\x00'],
    ['webPage', `\n<!DOCTYPE html><pre>\n${HEAD}Hello</pre>Sign in`],
    ['otherFormat', '{25}{50}Hello|there'],
    ['otherFormat', '<SAMI><BODY><SYNC Start=1000>Hello'],
    ['otherFormat', '<?xml version="1.0"?><tt xml:lang="en"><body/></tt>'],
    ['otherFormat', '0:00:01.000,0:00:02.000\nHello'],
    ['noTimecodes', 'Thank you for downloading.'],
  ])('is %s when it holds %j', (problem, file) => {
    expect(read(file)).toMatchObject({ problem, cues: [] });
  });

  it('is too large one byte past the limit', () => {
    expect(readSubtitles(new Uint8Array(MAX_SUBTITLE_BYTES + 1)).problem).toBe(
      'tooLarge',
    );
  });

  it('has too many cues one past the limit', () => {
    expect(read(`${HEAD}Hi\n`.repeat(MAX_CUES)).problem).toBeNull();
    expect(read(`${HEAD}Hi\n`.repeat(MAX_CUES + 1)).problem).toBe(
      'tooManyCues',
    );
  });

  it('has too many cues when it runs to two million lines', () => {
    expect(read(HEAD + 'a\n'.repeat(2_000_000)).problem).toBe('tooManyCues');
  });
});

describe('any file', () => {
  it('stays SRT when a cue quotes ASS', () => {
    expect(read(`${HEAD}[Events]`, 'Dialogue: Ana, Ben').format).toBe('srt');
  });

  it('gives back the cues that were written to it, in time order', () => {
    const clock = (ms: number) => new Date(ms).toISOString().slice(11, 23);
    const words = fc.stringMatching(/^[a-z0-9é你,.:?-]+( [a-z0-9<]+)*$/);

    fc.assert(
      fc.property(fc.array(words), texts => {
        const cues = cuesSaying(...texts);
        const srt = cues.map(
          ({ startMs, endMs, text }) =>
            `1\n${clock(startMs)} --> ${clock(endMs)}\n${text}\n`,
        );
        const ass = cues.map(
          ({ startMs, endMs, text }) =>
            `Dialogue: 0,${clock(startMs)},${clock(endMs)},,,0,0,0,,${text}`,
        );

        expect(read(...srt.reverse()).cues).toEqual(cues);
        expect(read(...ass.reverse()).cues).toEqual(cues);
      }),
    );
  });

  it('gives sound cues or a problem, however it is mangled', () => {
    const piece = fc.constantFrom(
      `\n${HEAD}`,
      '\n-0:01 --> 0:05\n',
      '\nDialogue: 0,0:00:03.00,0:00:04.00,,,0,0,0,,',
      '\nFormat: Text, End, Start\n',
      ...'\n \r \0 \ufeff 7 , : --> { } {\\p1} \\N < <i> &#0; é word'.split(
        ' ',
      ),
    );
    const chunk = fc.oneof(
      { weight: 20, arbitrary: piece.map(text => Buffer.from(text)) },
      { weight: 1, arbitrary: fc.uint8Array() },
    );

    fc.assert(
      fc.property(fc.array(chunk, { size: 'medium' }), chunks => {
        const { cues, problem } = readSubtitles(Buffer.concat(chunks));

        expect(problem === null).toBe(cues.length > 0);
        cues.forEach(({ startMs, endMs, text }, at) => {
          expect(startMs).toBeGreaterThanOrEqual(cues[at - 1]?.startMs ?? 0);
          expect(endMs).toBeGreaterThan(startMs);
          expect(text).toMatch(/^\S/);
        });
      }),
      { numRuns: 300 },
    );
  });
});
