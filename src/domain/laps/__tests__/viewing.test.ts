import {
  afterEnd,
  afterTick,
  isAtEnd,
  opensNextLap,
  resumeViewing,
  sessionToSave,
} from '../viewing';
import { FILM_MS, FRESH, minutes } from './sessions';

const pausedAt = (lastPositionMs: number, session = FRESH) =>
  resumeViewing({ lastPositionMs, speed: 1, durationMs: FILM_MS }, session);

it('saves the slack that has been used', () => {
  expect(sessionToSave(afterTick(pausedAt(0), 700, 0)).slackUsedMs).toBe(700);
});

it('stays at the end while a resting player reports a little less', () => {
  const once = afterTick(pausedAt(FILM_MS), FILM_MS - 40, 0);

  expect(isAtEnd(afterTick(once, FILM_MS - 40, 5000))).toBe(true);
});

it.each([
  [99.9, true],
  [0, false],
])('believes an end event at minute %d: %s', (minute, expected) => {
  expect(isAtEnd(afterEnd(pausedAt(minutes(minute))))).toBe(expected);
});

it.each([
  [1, true],
  [2, false],
])(
  'opens the next lap when a counted one goes back to minute %d: %s',
  (minute, expected) => {
    const counted = { ...FRESH, status: 'counted' as const };

    expect(
      opensNextLap(
        pausedAt(FILM_MS, counted),
        pausedAt(minutes(minute), counted),
      ),
    ).toBe(expected);
  },
);
