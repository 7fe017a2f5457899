import { i18n } from '../index';

it.each(['{{x}}', '{{title}}', '$t(common.back)', '<b>&', '$&'])(
  'leaves a title that contains %s as typed',
  typed => {
    expect(i18n.t('film.delete.title', { title: `The ${typed} Ferry` })).toBe(
      `Delete “The ${typed} Ferry”?`,
    );
  },
);

it.each([
  ['en', '12,345.6'],
  ['zh-Hans', '12,345.6'],
  ['zh-Hant', '12,345.6'],
  ['ja', '12,345.6'],
  ['ko', '12,345.6'],
  ['es', '12.345,6'],
  ['fr', '12\u202f345,6'],
  ['de', '12.345,6'],
])('writes a number in %s as %s', (lng, written) => {
  expect(i18n.t('common.number', { lng, amount: 12_345.6 })).toBe(written);
});

it.each([
  ['en', 0, '0 laps'],
  ['en', 1, '1 lap'],
  ['fr', 0, '0 tour'],
  ['fr', 2, '2 tours'],
  ['es', 1_000_000, '1.000.000 de vueltas'],
  ['de', 2, '2 Runden'],
  ['ja', 1, '1周'],
])('picks the plural form that %s has for %d', (lng, count, written) => {
  expect(i18n.t('film.lapCount', { lng, count })).toBe(written);
});

it('keeps Simplified and Traditional Chinese apart', () => {
  expect(i18n.t('import.video', { lng: 'zh-Hans' })).toBe('视频');
  expect(i18n.t('import.video', { lng: 'zh-Hant' })).toBe('影片');
});
