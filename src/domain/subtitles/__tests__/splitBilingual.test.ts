import { splitBilingual } from '../splitBilingual';
import { cue, cuesSaying, textsOf } from './fixtures';

describe('splitBilingual', () => {
  it.each([
    ['zh', '早上好'],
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
