import { wholeClip } from '../../../domain/takes/waveform';
import { axisTicksMs } from '../TimeAxis';
import { barsPath, melodyPath } from '../waveformPaths';

const CANVAS = { width: 440, height: 60, axisMs: 2000 };
const frames = (value: number | null, ms: number) => Array(ms / 20).fill(value);
const strokesOf = (path: string) => path.split('M').length - 1;

it('draws a 1 s voice over half of a 2 s axis', () => {
  const waveform = wholeClip(20, frames(1, 1000), []);

  expect(strokesOf(barsPath(waveform, CANVAS))).toBe(50);
});

it.each([
  [120, 1],
  [480, 2],
])('draws a melody with a %d ms gap in %d strokes', (gapMs, strokes) => {
  const melody = [
    ...frames(2, 300),
    ...frames(null, gapMs),
    ...frames(-2, 300),
  ];

  expect(strokesOf(melodyPath(wholeClip(20, [], melody), CANVAS))).toBe(
    strokes,
  );
});

it.each([
  [2100, [0, 500, 1000, 1500, 2000, 2500]],
  [9000, [0, 2000, 4000, 6000, 8000, 10_000]],
])('gives a %d ms voice a round axis', (voiceMs, ticksMs) => {
  expect(axisTicksMs(voiceMs)).toEqual(ticksMs);
});
