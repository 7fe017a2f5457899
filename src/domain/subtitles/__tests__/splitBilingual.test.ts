import { splitBilingual } from '../splitBilingual';
import { cue, cuesSaying, textsOf } from './fixtures';

describe('splitBilingual', () => {
  it.each([
    ['zh-Hans', '早上好'],
    ['el', 'Καλημέρα'],
    ['ja', '今日は晴れです'],
    ['ko', '좋은 아침'],
  ])('parts English from %s in one cue', (language, text) => {
    expect(splitBilingual(cuesSaying(`${text}\nGood\nmorning.`))).toEqual({
      english: cuesSaying('Good\nmorning.'),
      native: cuesSaying(text),
      language,
    });
  });

  it('parts languages that are in separate events', () => {
    const english = cue(0, 2000, 'Good morning.');
    const native = cue(50, 2100, '早上好');

    expect(splitBilingual([english, native])).toMatchObject({
      english: [english],
      native: [native],
    });
  });

  it('leaves a name in Latin letters in its Chinese row', () => {
    const tracks = splitBilingual(cuesSaying('Mary Ann Lee 呢\nAnd Mary?'));

    expect(textsOf(tracks?.native)).toEqual(['Mary Ann Lee 呢']);
  });

  it('leaves a Chinese word in its English row', () => {
    const tracks = splitBilingual(cuesSaying('牌子上写着茶\nThe sign says 茶'));

    expect(textsOf(tracks?.english)).toEqual(['The sign says 茶']);
  });

  it('gives each language its own copy of a name that stands alone', () => {
    const tracks = splitBilingual(cuesSaying('快跑\nRun!', 'Ana！\nAna!'));

    expect(textsOf(tracks?.english)).toEqual(['Run!', 'Ana!']);
    expect(textsOf(tracks?.native)).toEqual(['快跑', 'Ana！']);
  });

  it.each([
    ['English', ['Hello.', 'Goodbye.']],
    ['Chinese', ['你好', '再见']],
    ['Chinese with a song', ['你好', '划船\nRow your boat', '再见', '走吧']],
    ['Chinese with credits', ['Timed by Ana', '你好', '再见', 'The End']],
    ['English with a sign', ['Hello.', '出口\nThis way.', 'Run.', 'Bye.']],
    ['empty', []],
  ])('does not split a file that is %s', (_, texts) => {
    expect(splitBilingual(cuesSaying(...texts))).toBeNull();
  });
});

describe('splitBilingual, with both languages in Latin letters,', () => {
  const ENGLISH = [
    'Where did you put the keys?',
    'They are on the kitchen table.',
    'I looked there this morning.',
    'Then ask your brother.',
    'He has gone out with the dog.',
  ];
  const SPANISH = [
    '¿Dónde has puesto las llaves?',
    'Están en la mesa de la cocina.',
    'Ya miré allí esta mañana.',
    'Entonces pregunta a tu hermano.',
    'Ha salido con el perro.',
  ];

  function stack(upper: string[], lower: string[]): string[] {
    return upper.map((row, at) => `${row}\n${lower[at]}`);
  }

  it.each([
    ['above', cuesSaying(...stack(ENGLISH, SPANISH))],
    ['below', cuesSaying(...stack(SPANISH, ENGLISH))],
    [
      'in cues of its own',
      [...cuesSaying(...ENGLISH), ...cuesSaying(...SPANISH)].sort(
        (a, b) => a.startMs - b.startMs,
      ),
    ],
  ])('separates English that is %s', (_, cues) => {
    expect(splitBilingual(cues)).toEqual({
      english: cuesSaying(...ENGLISH),
      native: cuesSaying(...SPANISH),
      language: 'es',
    });
  });

  it('splits three rows at the break nearest the middle', () => {
    const cues = cuesSaying(
      'We will wait\nuntil noon.\nEsperaremos al mediodía.',
      ...stack(ENGLISH, SPANISH),
    );

    expect(splitBilingual(cues)?.english[0]?.text).toBe(
      'We will wait\nuntil noon.',
    );
  });

  it('gives the English a name that stands alone', () => {
    const cues = cuesSaying(...stack(SPANISH, ENGLISH), 'Ana!');

    expect(textsOf(splitBilingual(cues)?.english)).toEqual([
      ...ENGLISH,
      'Ana!',
    ]);
  });

  it.each([
    ['English', ENGLISH],
    ['Spanish', SPANISH],
  ])('does not split a file with two rows of %s', (_, rows) => {
    expect(
      splitBilingual(cuesSaying(...stack(rows, [...rows].reverse()))),
    ).toBeNull();
  });
});
