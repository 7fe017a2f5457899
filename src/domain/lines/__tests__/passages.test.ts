import * as fc from 'fast-check';

import type { Line } from '../lines';
import { findSentences } from '../passages';

/** Lines of 3 s, one straight after another. */
const linesSaying = (...texts: string[]) =>
  texts.map((english, at) => ({
    id: String(at),
    startMs: at * 3000,
    endMs: (at + 1) * 3000,
    english,
    native: '',
  }));

const sizesOf = (lines: Line[]) =>
  findSentences(lines).map(sentence => sentence.lines.length);

it.each([
  ['If the tide turns', 'we wait.', [2]],
  ['If the tide turns,', 'I wait.', [2]],
  ['If the tide turns...', '...we wait.', [2]],
  ['If the tide turns...', 'Never mind.', [1, 1]],
  ['The tide turns.', 'We wait.', [1, 1]],
  ['He said, "Wait!"', 'We waited.', [1, 1]],
  ['If the tide turns', '- Stop it.', [1, 1]],
])('groups "%s" and "%s" as %j', (first, second, sizes) => {
  expect(sizesOf(linesSaying(first, second))).toEqual(sizes);
});

it('ends a sentence before it passes 10 s', () => {
  expect(sizesOf(linesSaying('If', 'the', 'tide', 'turns.'))).toEqual([3, 1]);
});

it('does not join lines across a silence of 3 s', () => {
  const [first, , third] = linesSaying('If the tide turns', '', 'we wait.');

  expect(sizesOf([first, third])).toEqual([1, 1]);
});

it('joins nothing in a file with no punctuation', () => {
  expect(sizesOf(linesSaying('if the tide', 'turns we', 'wait here'))).toEqual([
    1, 1, 1,
  ]);
});

it('puts every line in one sentence, in order', () => {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom('and so', 'Yes.', 'but...', '- No')),
      texts => {
        const lines = linesSaying(...texts);

        expect(
          findSentences(lines).flatMap(sentence => sentence.lines),
        ).toEqual(lines);
      },
    ),
  );
});
