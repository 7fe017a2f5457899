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
import { analyseLine, analyseLineInSteps } from '../analyseLine';
import { analyseSpeech } from '../analyseSpeech';
import { compareSpeech } from '../compareSpeech';

const FULL_MARKS = { pace: 3, rhythm: 3, melody: 3, hint: 'close' };
const CLIP_MS = 3700;
/** The actor speaks from 1,000 to 2,700 ms. */
const LOOSE_CUE = { startMs: 700, endMs: 3000 };
const WORD: Syllable = {
  ms: 800,
  gapMs: 0,
  level: 1,
  brightness: 0.7,
  semitones: [3, -3],
};

const actor = saidAt(1000, LINE);

function saidAt(startMs: number, syllables: Syllable[]): Float32Array {
  const words = say(syllables).subarray(silence(300).length);
  return mix(room(CLIP_MS), join(silence(startMs), words));
}

/** A new note every 185 ms, so that none is steady. */
function tune(level: number, lowestHz: number): Float32Array {
  const notes = Array.from({ length: 20 }, (_, i) =>
    chord(185, level, [lowestHz * 2 ** (((7 * i) % 20) / 12)]),
  );
  return join(...notes);
}

function inWideMusic(left: Float32Array, right = left): Float32Array[] {
  return [mix(left, tune(0.12, 220)), mix(right, tune(0.12, 311))];
}

function judge(channels: Float32Array[], take: Float32Array) {
  return compareSpeech(
    analyseLine(channels, LOOSE_CUE).speech,
    analyseSpeech(take),
  );
}

/** Within 50 ms. */
function about(ms: number) {
  return expect.closeTo(ms, -2);
}

describe('the actor’s voice', () => {
  const loudTune = tune(0.5, 220);

  it.each([
    ['wide music', inWideMusic(actor)],
    [
      'wide music, when panned 5 dB left',
      inWideMusic(scaled(actor, 1.6), scaled(actor, 0.9)),
    ],
    [
      'a held chord in mono',
      [mix(actor, chord(CLIP_MS, 0.04, [247, 587, 784]))],
    ],
    ['the LFE of 2.1', [actor, actor, loudTune]],
    [
      'the other channels of 5.1',
      [loudTune, loudTune, actor, loudTune, loudTune, loudTune],
    ],
  ])('is lifted out of %s', (_, channels) => {
    const { speech } = analyseLine(channels, LOOSE_CUE);

    expect(speech.voice).toEqual({ startMs: about(300), endMs: about(2000) });
    expect(Math.max(...speech.levels.slice(0, 12))).toBeLessThan(0.1);
    expect(compareSpeech(speech, analyseSpeech(say(LINE)))).toEqual(FULL_MARKS);
  });

  it('is separated in an exact span too', () => {
    const { speech } = analyseLine(inWideMusic(actor), LOOSE_CUE, true);

    expect(Math.max(...speech.levels.slice(0, 12))).toBeLessThan(0.1);
  });

  it.each([
    ['no channels', []],
    ['silence', [silence(CLIP_MS), silence(CLIP_MS)]],
    ['steady noise', [noise(CLIP_MS, 0.2)]],
    ['a hum', [chord(CLIP_MS, 0.2, [120, 240])]],
  ])('is not found in %s', (_, channels) => {
    const analysis = analyseLine(channels, LOOSE_CUE);

    expect(analysis).toMatchObject({
      span: LOOSE_CUE,
      speech: { voice: null },
    });
    expect(JSON.parse(JSON.stringify(analysis))).toEqual(analysis);
  });
});

describe('the meters', () => {
  const fading = LINE.with(5, { ...LINE[5], level: 0.2 });

  it('give Pace 1 over music to a take half as long again', () => {
    expect(judge(inWideMusic(actor), say(LINE, { stretch: 1.5 }))).toEqual({
      ...FULL_MARKS,
      pace: 1,
      hint: 'speakFaster',
    });
  });

  it('do not count a crash of 500 ms after the last word as a word', () => {
    const crash = join(silence(2750), noise(500, 0.15));

    expect(judge([mix(actor, crash)], say(LINE))).toEqual(FULL_MARKS);
  });

  it('notice that the take leaves out a soft last word', () => {
    expect(judge([saidAt(1000, fading)], say(fading.slice(0, 5))).pace).toBe(1);
  });

  it('stay empty for a mismatch when centred music cannot be removed', () => {
    expect(
      judge(
        [mix(actor, tune(0.06, 900))],
        say([{ ...WORD, gapMs: 100 }, WORD]),
      ),
    ).toEqual({
      pace: null,
      rhythm: null,
      melody: null,
      hint: 'noVoiceInOriginal',
    });
  });
});

describe('a cue’s edges', () => {
  const SHORT_CUE = { startMs: 1300, endMs: 2400 };

  it('move from inside a word to 120 ms into the pause', () => {
    expect(analyseLine([actor], SHORT_CUE).span).toEqual({
      startMs: about(880),
      endMs: about(2820),
    });
  });

  it('stay inside a word when the span is exact', () => {
    const { span, speech } = analyseLine([actor], SHORT_CUE, true);

    expect(span).toEqual(SHORT_CUE);
    expect(speech.voice).toEqual({ startMs: 0, endMs: 1100 });
  });

  it('stay when the nearest pause is 700 ms away', () => {
    const cue = { startMs: 1700, endMs: 2000 };

    expect(analyseLine([actor], cue).span).toEqual(cue);
  });

  it('stop short of a neighbour 350 ms away', () => {
    const scene = mix(actor, saidAt(3050, [WORD]));

    expect(
      analyseLine([scene], { startMs: 700, endMs: 2600 }).span.endMs,
    ).toEqual(about(2820));
  });

  it('do not take in a neighbour that reaches 150 ms into the cue', () => {
    const scene = mix(actor, saidAt(50, [{ ...WORD, ms: 600 }]));
    const { span, speech } = analyseLine([scene], {
      startMs: 500,
      endMs: 3000,
    });

    expect(span.startMs).toBe(500);
    expect(speech.voice?.startMs).toEqual(about(500));
  });

  it('take in every scrap of speech when the span is exact', () => {
    const scene = mix(actor, saidAt(50, [{ ...WORD, ms: 600 }]));
    const { speech } = analyseLine(
      [scene],
      { startMs: 500, endMs: 3000 },
      true,
    );

    expect(speech.voice?.startMs).toBe(0);
  });

  it('stop at the ends of the film', () => {
    const film = actor.subarray(silence(960).length, silence(2740).length);

    expect(analyseLine([film], { startMs: 300, endMs: 1500 }).span).toEqual({
      startMs: 0,
      endMs: 1780,
    });
  });
});

describe('for any cue', () => {
  const PARAMETERS = { numRuns: 8, seed: 1 };
  const anyCue = fc.record({
    startMs: fc.integer({ min: 900, max: 1700 }),
    endMs: fc.integer({ min: 2000, max: 2800 }),
  });

  it('an edge moves only outwards, and at most 600 ms', () => {
    fc.assert(
      fc.property(anyCue, cue => {
        const { span } = analyseLine([actor], cue);
        const movesMs = [cue.startMs - span.startMs, span.endMs - cue.endMs];

        expect(Math.min(...movesMs)).toBeGreaterThanOrEqual(0);
        expect(Math.max(...movesMs)).toBeLessThanOrEqual(600);
      }),
      { ...PARAMETERS, examples: [[{ startMs: 1560, endMs: 2140 }]] },
    );
  });

  it('an edge in a pause stays exact', () => {
    const looseCue = fc.record({
      startMs: fc.integer({ min: 0, max: 970 }),
      endMs: fc.integer({ min: 2730, max: CLIP_MS }),
    });

    fc.assert(
      fc.property(looseCue, cue => {
        expect(analyseLine([actor], cue).span).toEqual(cue);
      }),
      { ...PARAMETERS, examples: [[{ startMs: 970, endMs: 2730 }]] },
    );
  });

  it('the frames cover the span, and count from its start', () => {
    fc.assert(
      fc.property(anyCue, cue => {
        const { span, speech } = analyseLine([actor], cue);
        const levelAt = (ms: number) =>
          speech.levels[Math.round((ms - span.startMs) / 20)];

        expect(speech.levels).toHaveLength(
          Math.ceil((span.endMs - span.startMs) / 20),
        );
        // The fourth syllable starts at 1,760 ms.
        expect(levelAt(1720)).toBeLessThan(0.05);
        expect(levelAt(1800)).toBeGreaterThan(0.5);
      }),
      PARAMETERS,
    );
  });
});

it('gives the thread away during separation as well as analysis', () => {
  const steps = Array.from(analyseLineInSteps([actor, actor], LOOSE_CUE));

  // Analysis alone takes three steps for each of the 185 frames.
  expect(steps.length).toBeGreaterThan(6 * 185);
});
