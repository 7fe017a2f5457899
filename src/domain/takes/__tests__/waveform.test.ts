import type { Take } from '../take';
import { liveWaveform, takeWaveform } from '../waveform';

const takeOf = (peaks: number[]) => ({ peaks, speech: null }) as Take;
const ROOM = Array(20).fill(0.001);

it('starts 100 ms before the voice', () => {
  expect(takeWaveform(takeOf([...ROOM, 0.1, 0.1, 0.1]))).toMatchObject({
    startMs: 900,
    voiceMs: 150,
  });
});

it('pads a voice that starts at once, so that it lines up with any other', () => {
  expect(
    takeWaveform(takeOf([0.1, 0.1, 0.1, ...ROOM])).levels.slice(0, 3),
  ).toEqual([0, 0, 1]);
});

it('scales a quiet voice to full height', () => {
  expect(liveWaveform([...ROOM, 0.02, 0.04, 0.02]).levels.slice(-3)).toEqual([
    0.5, 1, 0.5,
  ]);
});

it('draws nothing until there is a voice', () => {
  expect(liveWaveform(ROOM).levels).toEqual([]);
});
