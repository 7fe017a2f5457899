import { plainText } from '../plainText';

describe.each(['srt', 'ass'] as const)('the text of an %s cue', format => {
  it.each([
    ['HTML tags', '<I>Go</i> <font color="#f00"><b>now', 'Go now'],
    ['ASS tags', '{\\an8}Go {\\i1} now{\\i0}', 'Go now'],
    [
      'entities',
      'Caf&eacute;&nbsp;&amp; &#39;t&#x27; &lt;b&gt;',
      "Café & 't' <b>",
    ],
    ['row breaks', 'One\\NTwo \\nThree<br/>Four', 'One\nTwo\nThree\nFour'],
    [
      'ruby text',
      '<ruby>鍵<rp>(</rp><rt>かぎ</rt><rp>)</rp></ruby>です',
      '鍵です',
    ],
    ['hard spaces', '\\h\\hGo\\hnow', 'Go now'],
    ['a drawing', '{\\p1}m 0 0 l 9 9{\\p0}Exit{\\pos(1,2)}!', 'Exit!'],
    ['a drawing without its tag', 'm 0 0 l 10.5 0 10 -10 b 1 2 3 4 5 6', ''],
    ['invisible rows', '\u200b\nGo\n&nbsp;', 'Go'],
  ])('is cleared of %s', (_, markup, text) => {
    expect(plainText(markup, format)).toBe(text);
  });

  it.each([
    'If a < b and b > c',
    'I <3 you',
    '<sighs> Fine.',
    'R&D; cut&copy',
    'm 16',
  ])('keeps "%s"', text => {
    expect(plainText(text, format)).toBe(text);
  });
});

it('hides words in braces only in ASS, where they are comments', () => {
  expect(plainText('Go {softly}', 'ass')).toBe('Go');
  expect(plainText('Go {softly}', 'srt')).toBe('Go {softly}');
});
