import * as fc from 'fast-check';

import type { Cue } from '../cue';
import { matchLines } from '../matchLines';
import { retime } from '../timing';
import { cue, cuesSaying } from './fixtures';

const LATE = { rate: 1, offsetMs: 30_000 };

/** Each old cue's best match, or null. */
const bestMatches = (oldCues: Cue[], newCues: Cue[]) =>
  matchLines(oldCues, newCues).map(([best = null]) => best);

describe('matchLines', () => {
  it.each([
    ['is said twice', 'Hold on.'],
    ['is said once', 'Hang on.'],
  ])(
    'does not move a dropped line that %s to the same words in another scene',
    (_, opening) => {
      const scene = cuesSaying('Ready?', 'Sure?', 'Go.');
      const dropped = cue(299_000, 301_000, 'Hold on.');

      const matches = bestMatches(
        [...scene, cue(23_000, 25_000, opening), dropped],
        [...scene, cue(23_000, 25_000, 'Hold on.')],
      );

      expect(matches).toEqual([0, 1, 2, 3, null]);
    },
  );
  it('finds the same words whatever their case, punctuation, rows and time', () => {
    const newCues = [
      cue(0, 2000, 'Hello.'),
      cue(60_000, 62_000, '- DON’T GO\nthere!'),
    ];

    expect(bestMatches([cue(0, 2000, "Don't go there.")], newCues)).toEqual([
      1,
    ]);
  });

  it('takes the longest overlap when the words have changed', () => {
    const newCues = [cue(0, 1000, 'We are'), cue(1000, 3000, 'going to go.')];

    expect(bestMatches([cue(0, 3000, "We're gonna go.")], newCues)).toEqual([
      1,
    ]);
  });

  it('gives two old lines the one that joins them', () => {
    expect(
      bestMatches(cuesSaying('Wait', 'for me.'), [
        cue(0, 5000, 'Wait for me.'),
      ]),
    ).toEqual([0, 0]);
  });

  it('gives null for a line with neither its words nor its time', () => {
    expect(
      bestMatches(cuesSaying('Hello.', 'Bye.'), cuesSaying('Hello.')),
    ).toEqual([0, null]);
  });

  it('does not take two cues without words for the same words', () => {
    expect(bestMatches([cue(0, 1000, '♪')], [cue(9000, 9900, '...')])).toEqual([
      null,
    ]);
  });

  it('finds a reworded line in a file that is 30 s late', () => {
    const newCues = retime(cuesSaying('Ready?', 'Going to try.', 'Go.'), LATE);

    expect(
      bestMatches(cuesSaying('Ready?', 'Gonna try.', 'Go.'), newCues),
    ).toEqual([0, 1, 2]);
  });

  it('keeps a reworded "Yes." in its place, away from another "Yes."', () => {
    const oldCues = cuesSaying('Ready?', 'Yes.', 'Sure?', 'Yes.');
    const newCues = retime(
      cuesSaying('Ready?', 'Yeah.', 'Sure?', 'Yes.'),
      LATE,
    );

    expect(bestMatches(oldCues, newCues)).toEqual([0, 1, 2, 3]);
  });

  it('follows a repeated line past an added scene that also says it', () => {
    const before = ['A', 'Yes.', 'B', 'C', 'D'];
    const after = ['E', 'Yes.', 'F', 'G', 'H'];
    const matches = bestMatches(
      cuesSaying(...before, ...after),
      cuesSaying(...before, 'New?', 'Yes.', ...after),
    );

    expect(matches).toEqual([0, 1, 2, 3, 4, 7, 8, 9, 10, 11]);
  });

  it('gives each repeated line its own counterpart at any shift and rate', () => {
    const anyTexts = fc.array(fc.constantFrom('Yes.', 'No.', 'Why?'), {
      size: 'medium',
    });
    const anyTiming = fc.record({
      rate: fc.constantFrom(0.96, 1, 25 / 24),
      offsetMs: fc.nat(300_000),
    });

    fc.assert(
      fc.property(anyTexts, anyTiming, (texts, timing) => {
        const cues = cuesSaying(...texts);

        expect(bestMatches(cues, retime(cues, timing))).toEqual([
          ...cues.keys(),
        ]);
      }),
    );
  });
});
