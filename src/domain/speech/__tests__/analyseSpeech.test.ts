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
import { analyseSpeech, analyseSpeechInSteps } from '../analyseSpeech';

/** Said from 300 to 700 ms. */
const AH: Syllable = {
  ms: 400,
  gapMs: 0,
  level: 1,
  brightness: 0.7,
  semitones: [0, 0],
};
const line = say(LINE);

function pitchAt(atMs: number, sound: Float32Array): number {
  const { pitchHz, frameMs } = analyseSpeech(sound);
  return pitchHz[atMs / frameMs];
}

/** Within 50 ms at either end. */
function about(startMs: number, endMs: number) {
  return {
    startMs: expect.closeTo(startMs, -2),
    endMs: expect.closeTo(endMs, -2),
  };
}

describe('pitch', () => {
  it('is within 2% for any voice from 70 to 500 Hz', () => {
    fc.assert(
      fc.property(fc.integer({ min: 70, max: 500 }), middleHz => {
        const heardHz = pitchAt(500, say([AH], { middleHz }));

        expect(Math.abs(heardHz / middleHz - 1)).toBeLessThan(0.02);
      }),
      { numRuns: 30, seed: 1 },
    );
  });

  it('is read at the centre of each frame', () => {
    const octaveUp = say([{ ...AH, semitones: [-6, 6] }], { middleHz: 200 });

    // Half a frame early or late would be 3.5 Hz off.
    expect(Math.abs(pitchAt(500, octaveUp) - 200)).toBeLessThanOrEqual(1);
  });

  it('follows the voice and not the music 10 dB below it', () => {
    const scene = mix(say([AH]), chord(1000, 0.06, [440]));

    expect(pitchAt(100, scene)).toBe(0);
    expect(pitchAt(500, scene)).toBeCloseTo(150, -1);
  });

  it('stays on a word that music doubles an octave below', () => {
    const words = say(
      [
        { ...AH, gapMs: 100 },
        { ...AH, ms: 600, semitones: [2, 3] },
      ],
      { middleHz: 220 },
    );
    const music = join(silence(300), chord(400, 0.045, [110, 330]));

    expect(pitchAt(500, mix(words, music))).toBeCloseTo(220, -1);
  });

  it('leaves out a sudden leap of an octave', () => {
    const cracked = say([AH, { ...AH, ms: 120, semitones: [12, 12] }, AH]);

    expect([500, 760, 1000].map(atMs => pitchAt(atMs, cracked))).toEqual([
      150, 0, 150,
    ]);
  });

  it('keeps a high word but not a note far outside the speaker’s range', () => {
    const endingOn = (semitones: number) =>
      say([
        { ...AH, gapMs: 200 },
        { ...AH, ms: 200, semitones: [semitones, semitones] },
      ]);

    expect(pitchAt(1000, endingOn(12))).toBeCloseTo(300, -1);
    expect(pitchAt(1000, endingOn(19))).toBe(0);
  });

  it('is absent from a whisper', () => {
    const { pitchHz } = analyseSpeech(say(LINE, { whispered: true }));

    expect(Math.max(...pitchHz)).toBe(0);
  });
});

describe('the voice', () => {
  const tap = noise(30, 0.9);

  it('runs from the first word to the last', () => {
    expect(analyseSpeech(line).voice).toEqual(about(300, 2000));
  });

  it('leaves out taps, a breath and 4 s of quiet', () => {
    const breath = noise(470, 0.02);
    const take = join(tap, breath, line, room(4000), tap);

    expect(analyseSpeech(take).voice).toEqual(about(800, 2500));
  });

  it('leaves out a thump that rings just after the last word', () => {
    const thump = join(silence(2200), chord(45, 0.5, [150]));

    expect(analyseSpeech(mix(line, thump)).voice).toEqual(about(300, 2000));
  });

  it('keeps a first word of only 80 ms', () => {
    const take = say([{ ...AH, ms: 80, gapMs: 120 }, AH]);

    expect(analyseSpeech(take).voice).toEqual(about(300, 900));
  });

  it('carries on through a beginner’s pause of 3 s', () => {
    const take = say([{ ...AH, gapMs: 3000 }, AH]);

    expect(analyseSpeech(take).voice).toEqual(about(300, 4100));
  });

  it('keeps a lone word that the clip cuts into', () => {
    const word = join(chord(200, 0.2, [170]), room(500));

    expect(analyseSpeech(word).voice).toEqual(about(0, 200));
  });

  it.each([
    ['an empty clip', silence(0)],
    ['silence', silence(2000)],
    ['steady noise', noise(2000, 0.2)],
    ['a hum', chord(2000, 0.2, [120, 240])],
    ['a fan that starts late', join(room(1000), noise(3000, 0.2))],
    ['a tap in a quiet room', join(room(500), tap, room(500))],
  ])('is not found in %s', (_, sound) => {
    expect(analyseSpeech(sound).voice).toBeNull();
  });
});

describe('levels', () => {
  it('reach 1 in a quiet voice, even after a loud tap', () => {
    const { levels } = analyseSpeech(join(noise(30, 0.9), scaled(line, 0.1)));

    expect(Math.max(...levels.slice(10))).toBe(1);
  });

  it('stay low in an empty room', () => {
    expect(Math.max(...analyseSpeech(room(1000)).levels)).toBeLessThan(0.05);
  });
});

it('turns any samples into a result that JSON keeps unchanged', () => {
  const anySamples = fc.float32Array({
    min: -1,
    max: 1,
    noNaN: true,
    maxLength: 2000,
    size: 'max',
  });

  fc.assert(
    fc.property(anySamples, samples => {
      const speech = analyseSpeech(samples);

      expect(JSON.parse(JSON.stringify(speech))).toEqual(speech);
      expect(speech.pitchHz).toHaveLength(speech.levels.length);
    }),
  );
});

it('gives the thread away at least once a frame', () => {
  const steps = Array.from(analyseSpeechInSteps(line));

  expect(steps.length).toBeGreaterThanOrEqual(
    analyseSpeech(line).levels.length,
  );
});
