import { AS_WRITTEN, FRAME_RATE_CHANGES, retime } from '../timing';
import { cue } from './fixtures';

describe('retime', () => {
  it('stretches, then shifts, to whole milliseconds', () => {
    expect(retime([cue(1000, 2000)], { rate: 25 / 24, offsetMs: 500 })).toEqual(
      [cue(1542, 2583)],
    );
  });

  it('keeps a cue that is moved to before the film, at 0', () => {
    const cues = [cue(0, 1000), cue(1000, 3000)];

    expect(retime(cues, { rate: 1, offsetMs: -2000 })).toEqual([
      cue(0, 0),
      cue(0, 1000),
    ]);
  });

  it('gives back the same list when nothing moves', () => {
    const cues = [cue(1000, 2000)];

    expect(retime(cues, { ...AS_WRITTEN })).toBe(cues);
  });
});

it('shortens a 24 fps file by 4% for a film at 25 fps', () => {
  expect(FRAME_RATE_CHANGES).toContainEqual({
    fromFps: 24,
    toFps: 25,
    rate: 0.96,
  });
});
