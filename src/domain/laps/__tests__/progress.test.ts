import {
  coveragePercent,
  hasProgressToLose,
  minutesUntilLap,
  missedPositionMs,
  outcomeOf,
  skippedPercent,
} from '../progress';
import { newViewing } from '../viewing';
import { FILM_MS, FRESH, jump, minutes, watch } from './sessions';

it.each([
  [89.9, 89],
  [57, 57],
])('shows %d% coverage as %d%', (watchedMin, percent) => {
  expect(coveragePercent(watch(FRESH, 0, watchedMin), FILM_MS)).toBe(percent);
});

it('shows 10.1% skipped as 11%', () => {
  expect(skippedPercent(jump(FRESH, 0, 10.1), FILM_MS)).toBe(11);
});

it.each([
  [1, false],
  [1.1, true],
])('has progress to lose at %d% coverage: %s', (watchedMin, expected) => {
  expect(hasProgressToLose(watch(FRESH, 0, watchedMin), FILM_MS)).toBe(
    expected,
  );
});

it.each([
  ['to the 98% mark, at the playing speed', watch(FRESH, 0, 92), 92, 1.5, 4],
  [
    'to 90% coverage, once the ending is played',
    watch(FRESH, 30, 100),
    0,
    1,
    20,
  ],
  ['as none when too much is missing behind', FRESH, 20, 1, null],
  ['as none at 2x', watch(FRESH, 0, 50), 50, 2, null],
  [
    'as none from beyond a mark that was jumped',
    watch(FRESH, 0, 95),
    99,
    1,
    null,
  ],
])('counts the minutes left %s', (_, session, atMin, speed, left) => {
  const viewing = newViewing(session, FILM_MS, {
    lastPositionMs: minutes(atMin),
    speed,
  });

  expect(minutesUntilLap(viewing)).toBe(left);
});

describe('what was missed', () => {
  it('is the ending, if that was jumped over', () => {
    expect(missedPositionMs(watch(FRESH, 20, 95), FILM_MS)).toBe(
      minutes(98) - 3000,
    );
  });

  it('is otherwise the longest gap', () => {
    const session = watch(watch(FRESH, 4, 40), 48, 100);

    expect(missedPositionMs(session, FILM_MS)).toBe(minutes(40));
  });
});

it.each([
  ['earned', watch(FRESH, 0, 100)],
  ['skipped', jump(FRESH, 0, 50)],
  ['endingJumped', watch(FRESH, 0, 95)],
  ['tooFast', watch(FRESH, 0, 100, 2)],
  ['tooLittle', watch(FRESH, 50, 100)],
])('explains an ending as "%s"', (outcome, session) => {
  expect(outcomeOf(session, FILM_MS)).toBe(outcome);
});
