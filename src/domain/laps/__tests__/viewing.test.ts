import * as fc from 'fast-check';

import {
  afterEnd,
  afterJump,
  afterTimeUpdate,
  isAtEnd,
  newViewing,
  sessionToSave,
  type Viewing,
} from '../viewing';
import { FILM_MS, FRESH, minutes, watch } from './sessions';

const pausedAt = (lastPositionMs: number, session = FRESH) =>
  newViewing(session, FILM_MS, { lastPositionMs });

const update = (viewing: Viewing, positionMs: number, nowMs: number) =>
  afterTimeUpdate(viewing, { positionMs, nowMs }).viewing;

it('saves the slack that has been used', () => {
  expect(sessionToSave(update(pausedAt(0), 700, 0)).slackUsedMs).toBe(700);
});

it('stays at the end while a resting player reports a little less', () => {
  const once = update(pausedAt(FILM_MS), FILM_MS - 40, 0);

  expect(isAtEnd(update(once, FILM_MS - 40, 5000))).toBe(true);
});

it.each([
  [99.9, true],
  [0, false],
])('believes an end event at minute %d: %s', (minute, expected) => {
  expect(isAtEnd(afterEnd(pausedAt(minutes(minute))))).toBe(expected);
});

it.each([
  [1, 'nextLap'],
  [2, 'moved'],
])('takes a counted lap going back to minute %d as "%s"', (minute, outcome) => {
  const counted = pausedAt(FILM_MS, { ...FRESH, status: 'counted' });

  expect(afterJump(counted, minutes(minute)).outcome).toBe(outcome);
});

it('gives jumps the same meaning from the app and from the lock screen', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(97)), jumpsMin => {
      const start = pausedAt(minutes(70), watch(FRESH, 0, 70));
      let byApp = start;
      let byLockScreen = {
        ...start,
        playhead: { ...start.playhead, staleUntilMs: 0 },
      };
      for (const toMin of jumpsMin) {
        byApp = afterJump(byApp, minutes(toMin)).viewing;
        byLockScreen = update(byLockScreen, minutes(toMin), 0);
      }

      expect(byLockScreen.session).toEqual(byApp.session);
    }),
  );
});
