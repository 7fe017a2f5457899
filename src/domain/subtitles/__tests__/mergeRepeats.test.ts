import * as fc from 'fast-check';

import { mergeRepeats } from '../mergeRepeats';
import { cue, read, textsOf } from './fixtures';

describe('a row repeated in the cue that directly follows', () => {
  it('is one cue in rolling captions', () => {
    const rolling = [
      cue(0, 1990, 'put the kettle on'),
      cue(1990, 2000, 'put the kettle on'),
      cue(2000, 3990, 'put the kettle on\nand sit down'),
      cue(3990, 4000, 'and sit down'),
    ];

    expect(mergeRepeats(rolling)).toEqual([
      cue(0, 2000, 'put the kettle on'),
      cue(2000, 4000, 'and sit down'),
    ]);
  });

  it('is one cue in a file that highlights each word', () => {
    const { cues } = read(
      '00:00:01,000 --> 00:00:01,300',
      '<u>Sit</u> down.',
      '00:00:01,300 --> 00:00:02,000',
      'Sit <u>down.</u>',
    );

    expect(cues).toEqual([cue(1000, 2000, 'Sit down.')]);
  });

  it('is one cue for a sign that moves for 100 frames behind dialogue', () => {
    const sign = Array.from({ length: 100 }, (_, frame) =>
      cue(frame * 40, frame * 40 + 40, 'BAKERY'),
    );
    const dialogue = cue(1000, 3000, 'Are they open?');

    expect(
      mergeRepeats([...sign.slice(0, 25), dialogue, ...sign.slice(25)]),
    ).toEqual([cue(0, 4000, 'BAKERY'), dialogue]);
  });

  it('appears once however many rows roll on screen', () => {
    const anyRows = fc.uniqueArray(fc.stringMatching(/^[a-z]+$/), {
      minLength: 3,
    });

    fc.assert(
      fc.property(anyRows, fc.nat(3), (rows, keptCount) => {
        const rolling = rows.map((_, at) =>
          cue(
            at * 2000,
            at * 2000 + 2000,
            rows.slice(Math.max(0, at - keptCount), at + 1).join('\n'),
          ),
        );

        expect(textsOf(mergeRepeats(rolling))).toEqual(rows);
      }),
      { seed: 1 },
    );
  });
});

describe('repeated dialogue', () => {
  it.each([
    ['twice without a pause', [cue(0, 900, 'Pull!'), cue(900, 1800, 'Pull!')]],
    [
      'three times, two frames apart',
      [cue(0, 500, 'Pull!'), cue(583, 1000, 'Pull!'), cue(1083, 1500, 'Pull!')],
    ],
    [
      'by the next speaker',
      [
        cue(0, 1500, '- Ana.\n- Hello.'),
        cue(1500, 3000, '- Hello.\n- Come in.'),
      ],
    ],
  ])('is kept when it is said %s', (_, cues) => {
    expect(mergeRepeats(cues)).toEqual(cues);
  });
});
