import { detectNativeLanguage } from '../detectLanguage';
import { cuesSaying } from './fixtures';

const ENGLISH =
  'Where did you put the keys? I thought that they were in the kitchen.';

describe('detectNativeLanguage', () => {
  it.each([
    [
      'es',
      '¿Dónde has puesto las llaves de la casa? Creía que estaban en la cocina.',
    ],
    [
      'pt',
      'Onde você pôs as chaves? Não estão na cozinha, e os meus irmãos não as têm.',
    ],
    [
      'de',
      'Wo hast du die Schlüssel hingelegt? Ich dachte, sie sind in der Küche.',
    ],
    ['ru', 'Куда ты положил ключи? Я думала, что они были на кухне.'],
    ['zh-Hans', '你把钥匙放在哪里了？我们没时间了。'],
    ['zh-Hant', '你把鑰匙放在哪裡了？我們沒時間了。'],
    ['ja', '鍵はどこに置いたの？'],
    ['ko', '열쇠 어디에 뒀어요?'],
    ['ar', 'أين وضعت المفاتيح؟ ظننت أنها في المطبخ.'],
    ['fa', 'کلیدها را کجا گذاشتی؟ فکر کردم که در آشپزخانه است.'],
    ['he', 'איפה שמת את המפתחות?'],
    ['hi', 'तुमने चाबियाँ कहाँ रखीं?'],
  ])('recognises %s', (tag, text) => {
    expect(detectNativeLanguage(cuesSaying(text))).toBe(tag);
  });

  it.each([
    ['English', [ENGLISH]],
    ['two words', ['No, Ana.']],
    ['signs and numbers', ['♪ ♪', '42']],
    ['no cues', []],
  ])('names no language for %s', (_, texts) => {
    expect(detectNativeLanguage(cuesSaying(...texts))).toBeUndefined();
  });

  it('looks past an opening song of 60 cues in English', () => {
    const texts = Array.from({ length: 600 }, (_, at) =>
      at < 60 ? ENGLISH : '열쇠를 어디에 두었는지 기억이 나지 않아요.',
    );

    expect(detectNativeLanguage(cuesSaying(...texts))).toBe('ko');
  });
});
