import {
  coverage,
  earnsLap,
  recordJump,
  recordPlay,
  skipped,
  wouldVoid,
} from '../session';
import { FILM_MS, FRESH, jump, minutes, watch } from './sessions';

describe('coverage', () => {
  it('includes film played at exactly 1.5x', () => {
    expect(coverage(watch(FRESH, 0, 30, 1.5), FILM_MS)).toBe(0.3);
  });

  it('ignores film played at 1.75x', () => {
    expect(coverage(watch(FRESH, 0, 30, 1.75), FILM_MS)).toBe(0);
  });

  it('counts a scene watched twice once', () => {
    expect(coverage(watch(watch(FRESH, 0, 30), 20, 40), FILM_MS)).toBe(0.4);
  });

  it('gains nothing from a jump', () => {
    expect(coverage(jump(FRESH, 0, 5), FILM_MS)).toBe(0);
  });
});

describe('a lap', () => {
  it('is earned at 90% coverage with the ending played', () => {
    expect(earnsLap(watch(FRESH, 10, 100), FILM_MS)).toBe(true);
  });

  it('is not earned at 89.9%', () => {
    expect(earnsLap(watch(FRESH, 10.1, 100), FILM_MS)).toBe(false);
  });

  it('is not earned short of the 98% mark', () => {
    expect(earnsLap(watch(FRESH, 0, 97.9), FILM_MS)).toBe(false);
  });

  it('is earned just past the 98% mark', () => {
    expect(earnsLap(watch(FRESH, 0, 98.1), FILM_MS)).toBe(true);
  });

  it('is not earned by landing past the mark', () => {
    const session = watch(jump(watch(FRESH, 0, 95), 95, 99), 99, 100);

    expect(earnsLap(session, FILM_MS)).toBe(false);
  });

  it('is earned by crossing the mark at any speed', () => {
    expect(earnsLap(watch(watch(FRESH, 0, 92), 92, 100, 2), FILM_MS)).toBe(
      true,
    );
  });

  it('is not earned a second time', () => {
    const counted = { ...watch(FRESH, 0, 100), status: 'counted' as const };

    expect(earnsLap(counted, FILM_MS)).toBe(false);
  });
});

describe('skipping', () => {
  it('is allowed up to exactly 10%', () => {
    expect(jump(FRESH, 0, 10).status).toBe('active');
  });

  it('voids the session at 10.1%', () => {
    expect(jump(FRESH, 0, 10.1).status).toBe('void');
  });

  it('adds up over several jumps', () => {
    expect(jump(jump(FRESH, 0, 6), 20, 26).status).toBe('void');
  });

  it('leaves out film that was already watched', () => {
    expect(skipped(jump(watch(FRESH, 0, 50), 5, 52), FILM_MS)).toBe(0.02);
  });

  it('is paid back by watching what was jumped over', () => {
    expect(skipped(watch(jump(FRESH, 0, 8), 0, 6), FILM_MS)).toBe(0.02);
  });

  it('does not include going back', () => {
    expect(jump(FRESH, 90, 0)).toBe(FRESH);
  });

  it.each([
    [10, false],
    [11, true],
  ])('is foreseen for a drag to minute %d: %s', (toMin, expected) => {
    expect(wouldVoid(FRESH, [0, minutes(toMin)], FILM_MS)).toBe(expected);
  });
});

describe('a slip from minute 50 to 85, with 70 watched,', () => {
  const slipped = jump(watch(FRESH, 0, 70), 50, 85);

  it.each([
    [0, 'active'],
    [65, 'active'],
    [80, 'active'],
    [81, 'void'],
  ])('after going back to minute %d is %s', (toMin, status) => {
    expect(jump(slipped, 85, toMin).status).toBe(status);
  });

  it('still counts as skipped the part that was not taken back', () => {
    expect(skipped(jump(slipped, 85, 76), FILM_MS)).toBe(0.06);
  });

  it('adds a later jump to what was skipped, but not the film played in between', () => {
    expect(skipped(jump(slipped, 90, 95), FILM_MS)).toBe(0.2);
  });
});

it('judges a drag after 1,600 jumps in a few passes over the coverage', () => {
  let session = FRESH;
  for (let line = 0; line < 1600; line++) {
    session = recordPlay(
      session,
      [line * 3000, line * 3000 + 2900],
      1,
      FILM_MS,
    );
    session = recordJump(
      session,
      [line * 3000 + 2900, (line + 1) * 3000],
      FILM_MS,
    );
  }
  const get = jest.fn(Reflect.get);
  const coveredIntervals = new Proxy(session.coveredIntervals, { get });

  wouldVoid(
    { ...session, coveredIntervals },
    [minutes(80), minutes(81)],
    FILM_MS,
  );

  expect(get.mock.calls.length).toBeLessThan(3 * 1600);
});

it.each(['counted', 'void'] as const)(
  'leaves a %s session as it is',
  status => {
    const closed = { ...FRESH, status };

    expect(jump(watch(closed, 0, 50), 50, 90)).toBe(closed);
  },
);
