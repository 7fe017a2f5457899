import { screen } from '@testing-library/react-native';

import type { Script } from '../../../../test/films';
import {
  choose,
  control,
  drag,
  openPlayer,
  openShadowing,
  phone,
  restartApp,
  tap,
  wait,
} from '../../../../test/learner';

const lastReturn = () => phone.practicePlayer.seeks.at(-1);

it('loops the line at once', async () => {
  await openShadowing();

  await wait(4500);

  expect(phone.practicePlayer.seeks.map(seek => seek.toMs)).toEqual([
    2000, 2000, 2000,
  ]);
});

it('plays the line once with Loop off', async () => {
  await openShadowing();
  await tap('Loop');

  await wait(2500);

  expect(phone.practicePlayer.isPlaying).toBe(false);
});

it('pauses after each pass for longer than the line takes to say', async () => {
  await openShadowing();
  await tap('Gap');

  await wait(4500);
  expect(phone.practicePlayer.isPlaying).toBe(false);
  await wait(1000);

  expect(phone.practicePlayer.isPlaying).toBe(true);
});

it('shows Play again when a call pauses the line', async () => {
  await openShadowing();
  await wait(500);

  phone.practicePlayer.lockScreen.pause();
  await wait(100);

  expect(control('Play original')).not.toBeSelected();
});

it('loops the phrase that is dragged across', async () => {
  await openShadowing();

  await drag('original', 0.2, 0.5);
  await wait(1000);

  expect(lastReturn().toMs).toBeGreaterThan(2200);
  expect(lastReturn().fromMs).toBeLessThan(3500);
});

it.each([
  ['"tap to clear"', ['Phrase · tap to clear']],
  ['leaving the line', ['Back', /^Is the bridge open/]],
])('clears the phrase on %s', async (_, buttons) => {
  await openShadowing();
  await drag('original', 0.2, 0.5);

  for (const button of buttons) await tap(button);

  expect(lastReturn().toMs).toBe(2000);
});

it('keeps its options across a restart', async () => {
  await openShadowing();
  await tap('Gap');
  await choose('Speed', '0.75×');

  await restartApp();
  for (const button of [/^Low Tide/, 'Sentences', /^Then we walk/])
    await tap(button);

  expect(control('Gap')).toBeChecked();
  expect(phone.practicePlayer.speed).toBe(0.75);
});

describe('a cue that ends 250 ms before its last word does, at 3,850 ms,', () => {
  const english: Script = [[2, 3.6, 'Is the bridge open?']];

  it('is looped to the end of that word', async () => {
    await openShadowing({ english });

    await wait(5000);

    expect(lastReturn()).toEqual({
      fromMs: expect.closeTo(3850, -2.4),
      toMs: 2000,
    });
  });

  it('is looped so in the Player too, from the second pass', async () => {
    await openPlayer({ english });
    await tap('Show lines');

    await tap(/^Is the bridge open/);
    await wait(4000);

    expect(phone.player.seeks.slice(-2).map(seek => seek.fromMs)).toEqual([
      expect.closeTo(3575, -1.7),
      expect.closeTo(3850, -2.4),
    ]);
  });
});

it('loses no tap on Trim while a write is pending', async () => {
  await openShadowing();
  await tap('Trim');
  phone.database.kill();

  for (let taps = 0; taps < 3; taps++) await tap('End: later');

  expect(screen.getByText('+0.15 s')).toBeOnTheScreen();
});

describe('a line that is part of a sentence', () => {
  beforeEach(() =>
    openShadowing({
      english: [
        [2, 4, 'Is the bridge open'],
        [6, 8, "before it's light?"],
        [12, 14, 'Then we walk.'],
      ],
    }),
  );

  it('shows the rest of it', () => {
    expect(
      screen.getByText("Is the bridge open before it's light?"),
    ).toBeOnTheScreen();
  });

  describe('with "Whole sentence" on', () => {
    beforeEach(() => tap('Whole sentence'));

    it('loops all of it', async () => {
      await wait(6500);

      expect(lastReturn()).toEqual({
        fromMs: expect.closeTo(7975, -1.7),
        toMs: 2000,
      });
    });

    it('goes to the next sentence, which has no switch', async () => {
      await tap('Next line');

      expect(screen.getByText('Line 3 of 3')).toBeOnTheScreen();
      expect(screen.queryByText('Whole sentence')).toBeNull();
    });

    it('sets the mastery of each of its lines', async () => {
      await tap('Mastered');
      await tap('Back');

      expect(screen.getByText('2 of 3 mastered')).toBeOnTheScreen();
    });
  });
});

it('hides the words for practising by ear', async () => {
  await openShadowing();

  await tap(/Tap to hide the words$/);

  expect(screen.queryByText('Is the bridge open?')).toBeNull();
});

it("keeps a trim, and the Player's loop uses it too", async () => {
  await openShadowing();
  await tap('Trim');
  await tap('Start: earlier');
  await tap('Start: earlier');
  await restartApp();
  await tap(/^Low Tide/);
  await tap('Start lap');
  await tap('Show lines');

  await tap(/^Is the bridge open/);

  expect(phone.player.seeks.at(-1).toMs).toBe(1900);
});

it('finds the lap as it was after "Shadow"', async () => {
  await openPlayer();
  await wait(30_000);
  await tap('Show lines');
  await tap(/^Mind the tide/);
  await tap('Shadow');
  await wait(10_000);

  await tap('Back');

  expect(screen.getByText('0:30')).toBeOnTheScreen();
  expect(screen.getByText('Valid coverage 30%')).toBeOnTheScreen();
});

describe('the waveform', () => {
  const waveform = () =>
    screen.queryByRole('img', { name: /^The actor's voice/ });
  const stallDecoder = () =>
    phone.services.decodeAudio.mockReturnValue(new Promise(() => {}));

  it.each([
    ['the first line', [], '1.7'],
    ['the next line', ['Next line'], '1.0'],
  ])("of %s is that line's own", async (_, buttons, seconds) => {
    await openShadowing();

    for (const button of buttons) await tap(button);

    expect(waveform()).toHaveAccessibleName(
      `The actor's voice, ${seconds} s long`,
    );
  });

  it('comes from the track that plays, though it is not the first', async () => {
    await openShadowing({
      video: { soundTracks: [{ language: 'es' }, { language: 'en' }] },
    });

    expect(waveform()).toHaveAccessibleName("The actor's voice, 1.0 s long");
  });

  it('of the next line is ready before it is opened', async () => {
    await openShadowing();
    await wait(100);
    stallDecoder();

    await tap('Next line');

    expect(waveform()).toBeOnTheScreen();
  });

  it('of a line seen before a restart needs no decoding', async () => {
    await openShadowing();
    await restartApp();
    stallDecoder();
    await tap(/^Low Tide/);
    await tap('Sentences');

    await tap(/^Is the bridge open/);

    expect(waveform()).toBeOnTheScreen();
  });

  it('is not waited for by the loop', async () => {
    await openShadowing();
    await tap('Back');
    stallDecoder();

    await tap(/^Mind the tide/);

    expect([waveform(), phone.practicePlayer.isPlaying]).toEqual([null, true]);
  });

  it('gives way to the reason, and never to a commentary, when the track that plays is AC-3', async () => {
    const soundTracks = [
      { language: 'en', codec: 'AC-3' as const },
      { language: 'en', isDefault: false },
    ];

    await openShadowing({ video: { soundTracks } });

    expect(
      screen.getByText(/^No waveform for this file's sound/),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/curve|bars/)).toBeNull();
    expect(phone.practicePlayer.isPlaying).toBe(true);
  });
});
