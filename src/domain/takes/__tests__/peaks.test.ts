import { isTakeOver, PEAK_MS, voiceInPeaks } from '../peaks';

const held = (level: number, ms: number) => Array(ms / PEAK_MS).fill(level);
const room = (ms: number) => held(0.002, ms);
const voice = (ms: number) => held(0.2, ms);

it('finds the voice between two silences', () => {
  expect(voiceInPeaks([...room(500), ...voice(1000), ...room(500)])).toEqual({
    startMs: 500,
    endMs: 1500,
  });
});

it('finds a voice that fills a held take from end to end', () => {
  expect(voiceInPeaks([0.2, 0.3, 0.4, 0.3, 0.2, 0.2])).toEqual({
    startMs: 0,
    endMs: 300,
  });
});

it.each([
  ['a quiet room', room(2000)],
  ['a steady fan', held(0.03, 2000)],
  ['a knock', [...room(500), ...voice(100), ...room(500)]],
  ['a fan after the microphone wakes', [...held(0, 500), ...held(0.03, 2000)]],
])('hears no voice in %s', (_, peaks) => {
  expect(voiceInPeaks(peaks)).toBeNull();
});

it.each([
  ['no word yet', 0, 10_000],
  ["half of the actor's 2 s", 1000, 4000],
  ["most of the actor's 2 s", 1600, 1200],
])(
  'with %s, ends a take after its silence and not before',
  (_, voiceMs, silenceMs) => {
    const after = (ms: number) =>
      isTakeOver([...voice(voiceMs), ...room(ms)], 2000);

    expect([after(silenceMs - PEAK_MS), after(silenceMs)]).toEqual([
      false,
      true,
    ]);
  },
);
