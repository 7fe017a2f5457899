import { AS_WRITTEN, correctDrift, retime } from '../timing';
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

describe('correctDrift', () => {
  it.each([
    ['early', 25 / 23.976],
    ['late', 23.976 / 25],
  ] as const)(
    'first takes a file that drifts %s between 23.976 and 25 fps',
    (drift, rate) => {
      expect(correctDrift(AS_WRITTEN, drift, 0)).toEqual({ rate, offsetMs: 0 });
    },
  );

  it('then goes to the next rate', () => {
    expect(
      correctDrift({ rate: 25 / 23.976, offsetMs: 0 }, 'late', 0).rate,
    ).toBe(25 / 24);
  });

  it('leaves the line that is in step where it is', () => {
    const timing = correctDrift({ rate: 1, offsetMs: 7000 }, 'early', 607_000);

    expect(retime([cue(600_000, 601_000)], timing)[0].startMs).toBe(607_000);
  });
});
