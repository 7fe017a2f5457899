import { cue, read, textsOf } from './fixtures';

const FIRST = '00:00:01,000 --> 00:00:02,000';
const SECOND = '00:00:03,000 --> 00:00:04,000';
const TIDY = ['1', FIRST, 'Wait', 'here.', '', '2', SECOND, 'Why?', ''];
const CUES = [cue(1000, 2000, 'Wait\nhere.'), cue(3000, 4000, 'Why?')];

describe('the layout of an SRT file', () => {
  it.each(['\n', '\r\n', '\r', '\r\r\n'])('may end its lines with %j', end => {
    expect(read(TIDY.join(end)).cues).toEqual(CUES);
  });

  it.each([
    ['no indexes', `${FIRST}\nWait\nhere.\n\n${SECOND}\nWhy?`],
    ['one index missing', `${FIRST}\nWait\nhere.\n\n2\n${SECOND}\nWhy?`],
    ['a repeated index', `7\n${FIRST}\nWait\nhere.\n\n7\n${SECOND}\nWhy?`],
    ['indexes beside the times', `1 ${FIRST}\nWait\nhere.\n2 ${SECOND}\nWhy?`],
    ['no blank lines', TIDY.filter(Boolean).join('\n')],
    ['a blank line after every line', TIDY.join('\n \n')],
    ['a title', `The Ferry\n\n2019\nBy Ana\n\n${TIDY.join('\n')}`],
    ['stray BOMs', TIDY.join('\n\ufeff')],
    ['stray NULs', TIDY.join('\0\n')],
  ])('may have %s', (_, file) => {
    expect(read(file)).toEqual({
      format: 'srt',
      cues: CUES,
      brokenCount: 0,
      problem: null,
    });
  });

  it('may be WebVTT, whose notes and names are not dialogue', () => {
    const file = `WEBVTT\n\n${FIRST}\n<v Ana>Wait\nhere.\n\nNOTE check\n\nreply\n${SECOND}\nWhy?`;

    expect(read(file).cues).toEqual(CUES);
  });
});

describe('SRT times', () => {
  it.each([
    ['01:02:03,004 --> 01:02:04,005', 3_723_004, 3_724_005],
    ['00:00:01.250 --> 00:00:02:500', 1250, 2500],
    ['00.00.01,250 --> 00.00.02,500', 1250, 2500],
    ['0:0:1,5 --> 0:0:2,25', 1500, 2250],
    ['00:00:01 --> 00:00:02', 1000, 2000],
    ['01:01,000 --> 01:02,000', 61_000, 62_000],
    ['00:00:01,000-->00:00:02,000', 1000, 2000],
    ['00:00:01,000 - > 00:00:02,000', 1000, 2000],
    ['00: 00: 01,000 -> 00: 00: 02,000', 1000, 2000],
    ['00:00:01,000 --> 00:00:02,000 X1:10 X2:90 Y1:5 Y2:30', 1000, 2000],
    ['-00:00:01,000 --> 00:00:02,000', 0, 2000],
  ])('reads %s as %d to %d ms', (times, startMs, endMs) => {
    expect(read('1', times, 'Hello.').cues).toEqual([cue(startMs, endMs)]);
  });
});

describe('dialogue that is only a number', () => {
  it.each([
    ['a tidy file', `1\n${FIRST}\n42\n\n2\n${SECOND}\n3\n`],
    ['a file without indexes', `${FIRST}\n42\n\n${SECOND}\n3`],
    ['a file without blank lines', `1\n${FIRST}\n42\n2\n${SECOND}\n3`],
    ['a file without either', `${FIRST}\n42\n${SECOND}\n3`],
    ['a double-spaced file', `1\n\n${FIRST}\n\n42\n\n2\n\n${SECOND}\n\n3`],
  ])('survives in %s', (_, file) => {
    expect(textsOf(read(file).cues)).toEqual(['42', '3']);
  });
});

describe('a broken SRT cue', () => {
  it.each([
    ['no times', ''],
    ['no start', '--> 00:00:02,900\n'],
    ['no end', '00:00:02,100 -->\n'],
    ['a letter in a time', '00:00:0l,100 --> 00:00:02,900\n'],
    ['its end before its start', '00:00:02,900 --> 00:00:02,100\n'],
  ])('with %s is left out and counted', (_, times) => {
    const file = `1\n${FIRST}\nWait\nhere.\n\n2\n${times}Lost.\n\n3\n${SECOND}\nWhy?`;

    expect(read(file)).toMatchObject({ cues: CUES, brokenCount: 1 });
  });

  it('is counted when the file stops after its index', () => {
    expect(read(...TIDY, '3')).toMatchObject({ cues: CUES, brokenCount: 1 });
  });

  it('is not the same as an empty cue, which goes quietly', () => {
    expect(read('1', FIRST, '', '2', SECOND, 'Why?')).toMatchObject({
      cues: [cue(3000, 4000, 'Why?')],
      brokenCount: 0,
    });
  });
});
