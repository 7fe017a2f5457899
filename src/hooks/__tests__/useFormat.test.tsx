import { renderHook } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { i18n } from '../../i18n/index';
import { useFormat } from '../useFormat';

function formatIn(lng: string) {
  const instance = i18n.cloneInstance({ lng });
  const wrapper = props => <I18nextProvider i18n={instance} {...props} />;
  return renderHook(useFormat, { wrapper }).result.current;
}

it.each([
  [0, '0\u00a0MB'],
  [2000, '0.1\u00a0MB'],
  [37_400_000, '38\u00a0MB'],
  [4_300_000_000, '4.3\u00a0GB'],
])('writes %d bytes as %s', (bytes, text) => {
  expect(formatIn('en').size(bytes)).toBe(text);
});

it.each([
  [20_000, '20\u00a0s'],
  [6_180_000, '1\u00a0h 43\u00a0min'],
  [7_190_000, '2\u00a0h 0\u00a0min'],
])('writes a length of %d ms as %s', (ms, text) => {
  expect(formatIn('en').length(ms)).toBe(text);
});

it("uses the language's decimal mark", () => {
  expect(formatIn('de').shift(-250, 2)).toMatch(/^−0,25\ss$/);
});

it.each([
  ['en', '2027-03-09T23:00', 'Yesterday'],
  ['de', '2027-01-03T12:00', '3. Januar'],
  ['ja', '2026-12-28T12:00', '2026年12月28日'],
])('in %s writes %s as %s', (language, time, text) => {
  jest.useFakeTimers({ now: new Date('2027-03-10T01:00') });

  expect(formatIn(language).day(time)).toBe(text);
});
