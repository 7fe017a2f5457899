import { screen } from '@testing-library/react-native';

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
  await choose('Speed', /^Pause after each pass/);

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
    expect(phone.practicePlayer.isPlaying).toBe(true);
  });
});
