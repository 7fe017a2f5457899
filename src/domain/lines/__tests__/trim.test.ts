import * as fc from 'fast-check';

import { applyTrim, phraseBetween, trimEdgeTo } from '../trim';

const FILM_MS = 60_000;
const LINE = { startMs: 10_000, endMs: 13_000 };

it.each([
  ['in steps of 50 ms', 'endMs', 13_234, 250],
  ['outwards by 2 s at most', 'startMs', 5000, -2000],
  ['inwards until 200 ms are left', 'startMs', 20_000, 2800],
] as const)('moves an edge %s', (_, edge, toMs, byMs) => {
  expect(trimEdgeTo(LINE, LINE, { edge, toMs }, FILM_MS)).toBe(byMs);
});

it("takes a trimmed edge from the learner, and the other from the line's words", () => {
  const words = { startMs: 9700, endMs: 13_400 };

  expect(applyTrim(LINE, words, { startMs: 0 }, FILM_MS)).toEqual({
    startMs: 10_000,
    endMs: 13_400,
  });
});

it('always plays exactly what its steps say, inside the film', () => {
  const move = fc.record({
    edge: fc.constantFrom('startMs' as const, 'endMs' as const),
    toMs: fc.integer({ min: -4000, max: 9000 }),
  });

  fc.assert(
    fc.property(
      fc.nat(1500),
      fc.integer({ min: 200, max: 3000 }),
      fc.array(move),
      (startMs, lengthMs, moves) => {
        const line = { startMs, endMs: startMs + lengthMs };
        const trim = { startMs: 0, endMs: 0 };
        const loop = () => applyTrim(line, line, trim, 5000);
        for (const next of moves)
          trim[next.edge] = trimEdgeTo(line, loop(), next, 5000);

        expect(loop()).toEqual({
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
