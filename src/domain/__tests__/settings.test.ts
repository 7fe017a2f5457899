import { languageOfFileName } from '../languages';
import { defaultSettings } from '../settings';

it.each([
  [['de-AT'], 'de'],
  [['zh-CN'], 'zh-Hans'],
  [['zh-TW'], 'zh-Hant'],
  [['zh-HK'], 'zh-Hant'],
  [['zh-Hant-US'], 'zh-Hant'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['pt-BR', 'es-MX'], 'es'],
  [['pt-BR'], 'en'],
])('opens on a phone set to %j in %s', (deviceTags, uiLanguage) => {
  expect(defaultSettings(deviceTags).uiLanguage).toBe(uiLanguage);
});

it("offers subtitles in the phone's first language that is not English", () => {
  expect(defaultSettings(['en-GB', 'pt-BR']).nativeLanguage).toBe('pt');
});

it.each([
  ['ferry.ko.srt', 'ko'],
  ['Ferry.SPA.ass', 'es'],
  ['ferry.zh-Hant.srt', 'zh-Hant'],
  ['ferry.zh-CN.srt', 'zh-Hans'],
  ['ferry.zh_TW.srt', 'zh-Hant'],
  ['ferry.cht.ass', 'zh-Hant'],
  ['ferry.pt-BR.srt', 'pt'],
  ['ferry.es-419.srt', 'es'],
  ['ferry.zh.srt', undefined],
  ['ferry.en.srt', undefined],
  ['It.srt', undefined],
])('reads the language of %s as %s', (name, language) => {
  expect(languageOfFileName(name)).toBe(language);
});
