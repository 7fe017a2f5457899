import { cue, read } from './fixtures';

const FORMAT =
  'Format: Layer, Start, End, Style, Name, MarginL, MarginR, MarginV, Effect, Text';
const DIALOGUE = 'Dialogue: 0,0:00:01.50,0:00:02.25,Main,,0,0,0,,Well, well.';
const PARSED = {
  format: 'ass',
  cues: [cue(1500, 2250, 'Well, well.')],
  brokenCount: 0,
  problem: null,
};

describe('an ASS file', () => {
  it('keeps the commas in its text', () => {
    expect(read('[Events]', FORMAT, DIALOGUE)).toEqual(PARSED);
  });

  it.each([
    ['End, Start, Text', '0:00:02.25,0:00:01.50,Well, well.'],
    ['Start, Text, End', '0:00:01.50,Well, well.,0:00:02.25'],
    ['Marked, Start, End, Text', 'Marked=0,0:00:01.50,0:00:02.25,Well, well.'],
  ])('may order its fields as %s', (names, fields) => {
    expect(read('[Events]', `Format: ${names}`, `Dialogue: ${fields}`)).toEqual(
      PARSED,
    );
  });

  it('has the standard fields when only its styles have a Format', () => {
    expect(
      read('[V4+ Styles]', 'Format: Name, Fontname', '[Events]', DIALOGUE),
    ).toEqual(PARSED);
  });

  it('shows no comments', () => {
    const comment = 'Comment: 0,0:00:05.00,0:00:06.00,Main,,0,0,0,,Check this';

    expect(read(FORMAT, comment, '; a remark', DIALOGUE)).toEqual(PARSED);
  });

  it('leaves out the syllables of a karaoke effect', () => {
    const syllable = 'Dialogue: 0,0:00:05.00,0:00:05.40,Song,,0,0,0,fx,la';

    expect(read(FORMAT, syllable, DIALOGUE)).toEqual(PARSED);
  });

  it('passes over fonts and images', () => {
    const attachments =
      '[Fonts]\nfontname: a.ttf\nDIALOGUE:!3%\n[Graphics]\n47*5';

    expect(read(attachments, '[Events]', FORMAT, DIALOGUE)).toEqual(PARSED);
  });

  it('shows a cue once however many layers repeat it', () => {
    const shadow =
      'Dialogue: 1,0:00:01.50,0:00:02.25,Shade,,0,0,0,,{\\blur3}Well, well.';

    expect(read(FORMAT, DIALOGUE, shadow)).toEqual(PARSED);
  });

  it.each([
    'Dialogue: 0,soon,0:00:04.00,Main,,0,0,0,,Unreadable',
    'Dialogue: 0,0:00:04.00,0:00:04.00,Main,,0,0,0,,No length',
    'Dialogue: 0,0:00:04.00,0:00:05.00,Ma',
  ])('leaves out and counts "%s"', broken => {
    expect(read(FORMAT, DIALOGUE, broken)).toEqual({
      ...PARSED,
      brokenCount: 1,
    });
  });
});
