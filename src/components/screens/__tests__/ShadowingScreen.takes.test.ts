import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  control,
  openShadowing,
  phone,
  recordTake,
  tap,
  wait,
} from '../../../../test/learner';
import { join, LINE, room, say } from '../../../../test/speech';
import { FIRST_LINE } from '../../../../test/voices';

const storedTakes = () => phone.files.list('films/film/takes');

beforeEach(() => openShadowing());

it.each([
  ['a close take', LINE, false],
  [
    'a flat take',
    LINE.map(syllable => ({ ...syllable, semitones: [0, 0] })),
    true,
  ],
])(
  "dots in the actor's melody under %s: only for a hint about melody",
  async (_, syllables, isDotted) => {
    await recordTake(say(syllables));

    expect(screen.queryByTestId('reference-melody') !== null).toBe(isDotted);
  },
);

it('announces nothing while the microphone is on', async () => {
  await tap('Record');
  phone.database.failNext(/^update "lines"/);

  await tap('Almost');
  expect(phone.state.announcements).toEqual([]);

  await wait(3400);
  expect(phone.state.announcements).toContainEqual(
    expect.stringMatching(/^Pace/),
  );
});

it('shows a take from its peaks while it is still being decoded', async () => {
  phone.services.decodeAudio.mockReturnValue(new Promise(() => {}));

  await recordTake();

  expect(screen.getByRole('img', { name: /^Your voice/ })).toBeOnTheScreen();
});

it('moves a new line to Practising with its first take', async () => {
  await recordTake();

  expect(control('Practising')).toBeChecked();
});

it('leaves a mastery that the learner has set', async () => {
  await tap('Almost');

  await recordTake();

  expect(control('Almost')).toBeChecked();
});

describe('after 8 s of hesitation, a take', () => {
  beforeEach(() => recordTake(join(room(8000), FIRST_LINE)));

  it('plays without its silence', async () => {
    await tap('Play mine');

    expect(phone.state.playedTakeSpan).toEqual({
      startMs: expect.closeTo(8200, -2),
      endMs: expect.closeTo(10_100, -2),
    });
  });

  it('has one length in its lane and in the sheet, where its time of day shows', async () => {
    expect(
      screen.getByRole('img', { name: 'Your voice, 1.7 s long' }),
    ).toBeOnTheScreen();

    await tap('Takes of this line');

    expect(control(/^Take 1, 1\.7 s · \d+:\d\d/)).toBeOnTheScreen();
  });
});

it('stops a take that is playing in the sheet', async () => {
  await recordTake();
  await tap('Takes of this line');
  await tap('Play take 1');

  await tap('Stop take 1');

  expect(phone.state.playingTakeUri).toBeNull();
});

it('starts no new take on a double tap of Stop', async () => {
  await tap('Record');
  await wait(2500);

  await tap('Stop');
  await tap('Record');
  await wait(500);

  expect(phone.state.mic).toBeNull();
});

it('stops a tapped take 1.2 s after the whole line has been said', async () => {
  await tap('Record');

  await wait(3100);
  expect(control('Stop')).toBeOnTheScreen();

  await wait(300);

  expect(screen.getByText('Mine · Take 1')).toBeOnTheScreen();
});

it('keeps a held take going through silence, until the finger lifts', async () => {
  const button = control('Record');
  fireEvent(button, 'pressIn');
  await wait(500);
  fireEvent(button, 'longPress');

  await wait(10_000);
  expect(phone.state.mic).not.toBeNull();
  fireEvent(button, 'pressOut');
  await wait(100);

  expect(screen.getByText('Mine · Take 1')).toBeOnTheScreen();
});

it('does not start again when a take stops itself under a finger on Stop', async () => {
  await tap('Record');
  await wait(3000);
  const button = control('Stop');
  fireEvent(button, 'pressIn');
  await wait(1000);

  fireEvent.press(button);
  await wait(500);

  expect(phone.state.mic).toBeNull();
});

it('does not keep a stray tap', async () => {
  await tap('Record');
  await wait(250);
  await tap('Stop');

  expect(screen.getByText(/^No voice was heard/)).toBeOnTheScreen();
  expect(await storedTakes()).toEqual([]);
});

it('keeps what was said before a call', async () => {
  await tap('Record');
  await wait(1500);

  act(() => phone.state.mic.onInterrupted());
  await wait(100);

  expect(screen.getByText('Mine · Take 1')).toBeOnTheScreen();
});

it('says so when the disk is too full for the take', async () => {
  phone.database.failNext(/^insert into "takes"/);

  await recordTake();

  expect(screen.getByText(/^That take couldn't be saved/)).toBeOnTheScreen();
  expect(await storedTakes()).toEqual([]);
});

describe('with the microphone denied', () => {
  beforeEach(async () => {
    phone.state.allowsMic = false;
    await tap('Record');
  });

  it('links to the settings', async () => {
    await tap('Open settings');

    expect(phone.services.device.openSettings).toHaveBeenCalled();
  });

  it('still loops', async () => {
    await wait(5000);

    expect(phone.practicePlayer.isPlaying).toBe(true);
  });
});

it('plays the original and then mine by themselves, after a take', async () => {
  const whoPlays = () => [
    phone.practicePlayer.isPlaying,
    phone.state.playingTakeUri !== null,
  ];
  await tap('Record');

  await wait(3500);
  expect(whoPlays()).toEqual([true, false]);
  await wait(2200);

  expect(whoPlays()).toEqual([false, true]);
});

it('compares an earlier take when it is chosen', async () => {
  await recordTake();
  await recordTake();
  await tap('Takes of this line');

  await tap(/^Take 1, /);

  expect(screen.getByText('Mine · Take 1')).toBeOnTheScreen();
});

it('deletes a take with its file', async () => {
  await recordTake();
  await tap('Takes of this line');
  await tap('Delete take 1');

  await tap('Delete');

  expect(control('Play mine')).toBeDisabled();
  expect(await storedTakes()).toEqual([]);
});

it('does not go on to my take when unplugged earphones pause the original', async () => {
  await recordTake();
  await tap('Back to back');
  await wait(500);

  phone.practicePlayer.lockScreen.pause();
  await wait(200);

  expect(phone.state.playingTakeUri).toBeNull();
});
