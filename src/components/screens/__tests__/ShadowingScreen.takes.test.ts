import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  control,
  openShadowing,
  phone,
  recordTake,
  tap,
  wait,
} from '../../../../test/learner';

const storedTakes = () => phone.files.list('films/film/takes');

beforeEach(() => openShadowing());

it('gives a take that matches the original three full meters', async () => {
  await recordTake();

  for (const meter of ['Pace', 'Rhythm', 'Melody']) {
    expect(screen.getByLabelText(`${meter}, 3 of 3`)).toBeOnTheScreen();
  }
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

it('stops a tapped take after 4 s of silence', async () => {
  await tap('Record');

  await wait(5500);
  expect(control('Stop')).toBeOnTheScreen();
  await wait(1000);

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
  await wait(5500);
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
    await tap('Play original');

    expect(phone.practicePlayer.isPlaying).toBe(true);
  });
});

it('plays the original and then mine, back to back', async () => {
  const whoPlays = () => [
    phone.practicePlayer.isPlaying,
    phone.state.playingTakeUri !== null,
  ];
  await recordTake();

  await tap('Back to back');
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
