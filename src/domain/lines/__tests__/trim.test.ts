import * as fc from 'fast-check';

import { applyTrim, moveEdge, NO_TRIM, phraseBetween } from '../trim';

const FILM_MS = 60_000;
const LINE = { startMs: 10_000, endMs: 13_000 };

it('moves an edge in steps of 50 ms', () => {
  expect(
    moveEdge(LINE, NO_TRIM, { edge: 'endMs', toMs: 234 }, FILM_MS),
  ).toEqual({ startMs: 0, endMs: 250 });
});

it('moves an edge by 2 s at most', () => {
  expect(
    moveEdge(LINE, NO_TRIM, { edge: 'startMs', toMs: -5000 }, FILM_MS).startMs,
  ).toBe(-2000);
});

it('always plays exactly what its steps say, inside the film', () => {
  const move = fc.record({
    edge: fc.constantFrom('startMs' as const, 'endMs' as const),
    toMs: fc.integer({ min: -4000, max: 4000 }),
  });

  fc.assert(
    fc.property(
      fc.nat(1500),
      fc.integer({ min: 200, max: 3000 }),
      fc.array(move),
      (startMs, lengthMs, moves) => {
        const line = { startMs, endMs: startMs + lengthMs };
        const trim = moves.reduce(
          (before, next) => moveEdge(line, before, next, 5000),
          NO_TRIM,
        );

        expect(applyTrim(line, trim, 5000)).toEqual({
          startMs: line.startMs + trim.startMs,
          endMs: line.endMs + trim.endMs,
        });
      },
    ),
  );
});

it('takes a phrase from a drag in either direction, within the line', () => {
  expect(phraseBetween(14_000, 12_000, LINE)).toEqual({
    startMs: 12_000,
    endMs: 13_000,
  });
});

it('takes no phrase from a drag of under 200 ms', () => {
  expect(phraseBetween(11_000, 11_150, LINE)).toBeNull();
});
