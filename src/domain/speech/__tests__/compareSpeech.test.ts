import * as fc from 'fast-check';

import {
  chord,
  join,
  LINE,
  mix,
  noise,
  room,
  say,
  scaled,
  silence,
  type Syllable,
} from '../../../../test/speech';
import { analyseSpeech } from '../analyseSpeech';
import { compareSpeech } from '../compareSpeech';

const FULL_MARKS = { pace: 3, rhythm: 3, melody: 3, hint: 'close' };
const NO_METERS = { pace: null, rhythm: null, melody: null };

/** As long as LINE. */
const OTHER_WORDS: Syllable[] = [
  { ms: 460, gapMs: 120, level: 1, brightness: 0.6, semitones: [0, 4] },
  { ms: 120, gapMs: 100, level: 0.9, brightness: 0.85, semitones: [2, 1] },
  { ms: 520, gapMs: 140, level: 0.7, brightness: 0.7, semitones: [0, -2] },
  { ms: 240, gapMs: 0, level: 0.4, brightness: 0.6, semitones: [0, -5] },
];

const line = say(LINE);

function compare(original: Float32Array, take: Float32Array) {
  return compareSpeech(analyseSpeech(original), analyseSpeech(take));
}

function changed(index: number, change: Partial<Syllable>): Syllable[] {
  return LINE.with(index, { ...LINE[index], ...change });
}

function withMelodyTimes(factor: number): Syllable[] {
  return LINE.map(({ semitones: [from, to], ...syllable }) => ({
    ...syllable,
    semitones: [from * factor, to * factor],
  }));
}

it('gives full marks to the same line, however late, quiet, high or low', () => {
  const anyTake = fc.record({
    lateMs: fc.integer({ min: 0, max: 1000 }),
    quieterDb: fc.integer({ min: 0, max: 30 }),
    middleHz: fc.integer({ min: 90, max: 320 }),
  });

  fc.assert(
    fc.property(anyTake, ({ lateMs, quieterDb, middleHz }) => {
      const take = join(room(lateMs), say(LINE, { middleHz }));

      expect(compare(line, scaled(take, 10 ** (-quieterDb / 20)))).toEqual(
        FULL_MARKS,
      );
    }),
    { numRuns: 15 },
  );
});

describe('pace', () => {
  it.each([
    [0.65, 1, 'speakSlower'],
    [0.8, 2, 'speakSlower'],
    [1.1, 3, 'close'],
    [1.25, 2, 'speakFaster'],
    [1.5, 1, 'speakFaster'],
    [3, 1, 'speakFaster'],
  ])(
    'at %f times the length is %i, and moves no other meter',
    (stretch, pace, hint) => {
      expect(compare(line, say(LINE, { stretch }))).toEqual({
        ...FULL_MARKS,
        pace,
        hint,
      });
    },
  );

  it('blames a pause of 2 s, not the speed of the words', () => {
    expect(compare(line, say(changed(2, { gapMs: 2000 })))).toEqual({
      pace: 1,
      rhythm: 1,
      melody: 3,
      hint: 'fewerPauses',
    });
  });

  it('blames slow words when they cost more than an added pause', () => {
    const take = say(changed(2, { gapMs: 500 }), { stretch: 1.8 });

    expect(compare(line, take).hint).toBe('speakFaster');
  });

  it('does not ask for slower words when the actor’s pause was skipped', () => {
    expect(compare(say(changed(2, { gapMs: 1000 })), line)).toMatchObject({
      pace: 1,
      hint: 'followBeats',
    });
  });
});

describe('a line heard at a lower speed', () => {
  const original = analyseSpeech(line);

  it.each([0.5, 0.75])('gives full marks to a copy at %fx', speed => {
    const take = analyseSpeech(say(LINE, { stretch: 1 / speed }));

    expect(compareSpeech(original, take, speed)).toEqual(FULL_MARKS);
  });

  it('asks a learner who heard 0.5x and speaks at 1x to slow down', () => {
    expect(compareSpeech(original, original, 0.5)).toMatchObject({
      pace: 1,
      hint: 'speakSlower',
    });
  });
});

describe('rhythm', () => {
  it('is 1 for other words of the same length', () => {
    expect(compare(line, say(OTHER_WORDS))).toMatchObject({
      pace: 3,
      rhythm: 1,
      hint: 'followBeats',
    });
  });

  it('notices a pause that quick words make up for', () => {
    const take = say(changed(2, { gapMs: 700 }), { stretch: 0.8 });

    expect(compare(line, take)).toMatchObject({
      pace: 3,
      rhythm: 2,
      hint: 'fewerPauses',
    });
  });
});

describe('melody', () => {
  const question = say(changed(5, { semitones: [-3, 3] }));

  it('is 1 for a flat voice', () => {
    expect(compare(line, say(withMelodyTimes(0)))).toEqual({
      ...FULL_MARKS,
      melody: 1,
      hint: 'flatMelody',
    });
  });

  it('is 3 for a flat voice when the actor’s is flat too', () => {
    const flat = withMelodyTimes(0);

    expect(compare(say(flat), say(flat, { middleHz: 220 }))).toEqual(
      FULL_MARKS,
    );
  });

  it('is 1 upside down', () => {
    expect(compare(line, say(withMelodyTimes(-1)))).toMatchObject({
      pace: 3,
      melody: 1,
    });
  });

  it('asks for a fall when the actor falls and the learner rises', () => {
    expect(compare(line, question).hint).toBe('fallAtEnd');
  });

  it('asks for a rise when the actor rises and the learner falls', () => {
    expect(compare(question, line).hint).toBe('riseAtEnd');
  });

  it('says nothing of the ending when the middle is what differs', () => {
    expect(compare(line, say(changed(1, { semitones: [-3, -5] }))).hint).toBe(
      'followMelody',
    );
  });

  it('gets the hint when it is lower than pace', () => {
    const take = say(withMelodyTimes(0), { stretch: 1.25 });

    expect(compare(line, take)).toMatchObject({
      pace: 2,
      melody: 1,
      hint: 'flatMelody',
    });
  });
});

describe('what cannot be heard', () => {
  const overMusic = (level: number) =>
    mix(line, chord(2300, level, [196, 247, 587]));

  it('leaves only melody empty for a whisper', () => {
    expect(compare(line, say(LINE, { whispered: true }))).toEqual({
      ...FULL_MARKS,
      melody: null,
    });
  });

  it('still measures a line over quiet music', () => {
    expect(compare(overMusic(0.015), line)).toEqual(FULL_MARKS);
    expect(compare(overMusic(0.015), say(OTHER_WORDS)).rhythm).toBe(1);
  });

  it('does not blame the learner for a mismatch under loud music', () => {
    expect(compare(overMusic(0.04), say(OTHER_WORDS))).toEqual({
      ...NO_METERS,
      hint: 'noVoiceInOriginal',
    });
  });

  it('believes a match under loud music', () => {
    expect(compare(overMusic(0.04), line)).toMatchObject({
      pace: 3,
      rhythm: 3,
    });
  });

  it('blames the noise of the take when that hides a mismatch', () => {
    const take = mix(say(OTHER_WORDS), noise(2300, 0.05));

    expect(compare(line, take)).toEqual({
      ...NO_METERS,
      hint: 'noVoiceInTake',
    });
  });

  it.each([
    ['silence', silence(2000)],
    ['steady noise', noise(2000, 0.2)],
  ])('gives no meters for %s, and says on which side it is', (_, sound) => {
    expect(compare(line, sound)).toEqual({
      ...NO_METERS,
      hint: 'noVoiceInTake',
    });
    expect(compare(sound, line)).toEqual({
      ...NO_METERS,
      hint: 'noVoiceInOriginal',
    });
  });
});

it('compares one short word with a whole line, either way round', () => {
  const word = say(LINE.slice(0, 1));

  expect(compare(line, word).pace).toBe(1);
  expect(compare(word, line).pace).toBe(1);
});
