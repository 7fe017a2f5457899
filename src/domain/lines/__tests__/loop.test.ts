import { isPassOver } from '../loop';

const loop = { startMs: 10_000, endMs: 12_000, speed: 1, startedAtMs: 0 };

it('plays on 51 ms before the end', () => {
  expect(isPassOver(loop, 11_949, 1949)).toBe(false);
});

it('returns 50 ms before the end', () => {
  expect(isPassOver(loop, 11_950, 1950)).toBe(true);
});

it('returns on a tick that is seconds late', () => {
  expect(isPassOver(loop, 15_000, 5000)).toBe(true);
});

it('does not return again for a tick left over from the last pass', () => {
  expect(isPassOver({ ...loop, startedAtMs: 1960 }, 11_980, 1980)).toBe(false);
});

it('returns from far beyond the line, once the pass has had its time', () => {
  expect(isPassOver(loop, 60_000, 2500)).toBe(true);
});
