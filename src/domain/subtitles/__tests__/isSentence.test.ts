import { isSentence } from '../isSentence';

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
  ])('finds nothing to say in %j', text => {
    expect(isSentence(text)).toBe(false);
  });

  it.each([
    'No.',
    '42',
    '(sighs) Fine. (leaves)',
    '♪ Row your boat ♪',
    'ANA: RUN!',
    '你好',
  ])('finds something to say in %j', text => {
    expect(isSentence(text)).toBe(true);
  });
});
