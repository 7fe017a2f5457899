import * as fc from 'fast-check';

import { hasSpokenWords, splitSpoken, unwrapRows } from '../spokenText';

describe('isSentence', () => {
  it.each([
    '[door slams]',
    '(sighs)',
    '♪ ♪',
    '...',
    '- [gasps]\n- (laughs)',
    '(radio playing\nsoft jazz)',
    'MAN 2: (coughs)',
    '（笑）',
    '\u200eWOMAN: [hums]',
    'Ana: (yawns)',
    '* kettle whistles *',
    'More subtitles at www.example.com',
    'Example.com',
  ])('finds nothing to say in %j', text => {
    expect(hasSpokenWords(text)).toBe(false);
  });

  it.each([
    'No.',
    '42',
    '(sighs) Fine. (leaves)',
    '♪ Row your boat ♪',
    'ANA: RUN!',
    '你好',
    'We called it example.com at first.',
    'Listen:',
    'AT 10:30',
    '*You* did *what*',
  ])('finds something to say in %j', text => {
    expect(hasSpokenWords(text)).toBe(true);
  });
});

describe('splitSpoken', () => {
  it.each([
    ['ANA: Come in.', ['ANA:']],
    ['JOSÉ (on radio): Over.\nANA: Out.', ['JOSÉ (on radio):', 'ANA:']],
    ['- [Ben] Why?\n- (yawns) Later.', ['[Ben]', '(yawns)']],
    ['Ana: (yawns) Later.', ['Ana:', '(yawns)']],
    ['Listen: we leave now.', []],
    ['I SAID 10:30!', []],
  ])('finds in %j that %j is not spoken', (text, unspoken) => {
    const segments = splitSpoken(text).filter(({ isSpoken }) => !isSpoken);

    expect(segments.map(segment => segment.text)).toEqual(unspoken);
  });

  it('keeps every character, in order', () => {
    const unit = fc.constantFrom(...'[]()*:- \n', 'ANA', 'Ben', 'go');

    fc.assert(
      fc.property(fc.string({ unit }), text => {
        expect(
          splitSpoken(text)
            .map(segment => segment.text)
            .join(''),
        ).toBe(text);
      }),
      { seed: 1 },
    );
  });
});

describe('unwrapRows', () => {
  it.each([
    ['Put the\nkettle on.', 'Put the kettle on.'],
    ['- Put the\nkettle on.\n- Why?', '- Put the kettle on.\n- Why?'],
    ['Tea?\n–Please.', 'Tea?\n–Please.'],
    ['Tea?\nMAN 2: Please.', 'Tea?\nMAN 2: Please.'],
    ['Ana: Tea?\nBen: Please.', 'Ana: Tea?\nBen: Please.'],
  ])('turns %j into %j', (text, unwrapped) => {
    expect(unwrapRows(text)).toBe(unwrapped);
  });
});
