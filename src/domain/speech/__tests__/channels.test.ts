import { toMono } from '../channels';

it.each([
  ['mono as it is', [1], 1],
  ['the mean of left and right', [1, 2], 1.5],
  ['left and right of 2.1, without its LFE', [1, 2, 9], 1.5],
  ['the centre of four channels', [1, 2, 3, 4], 3],
  ['the centre of 5.1', [1, 2, 3, 4, 5, 6], 3],
])('takes %s', (_, samples, expected) => {
  const channels = samples.map(sample => Float32Array.of(sample));

  expect(toMono(channels)).toEqual(Float32Array.of(expected));
});
