import * as fc from 'fast-check';

import { launchStore, storeFilm } from '../../../../test/films';
import { createPhone } from '../../../../test/phone';
import { selectLines } from '../../openFilm/selectors';
import {
  enterLine,
  playBackToBack,
  playMine,
  playOriginal,
  stopPlaying,
  trimPassage,
} from '../listening';
import {
  finishRecording,
  leaveLine,
  startRecording,
  stopRecording,
} from '../recording';
import { recordHeld } from '../slice';

async function enterFirstLine() {
  const phone = await createPhone();
  await storeFilm(phone);
  const { dispatch, getState } = await launchStore(phone);
  dispatch(enterLine(selectLines(getState())[0].id));
  return { phone, dispatch, getState };
}

const HAPPENINGS = {
  record: ({ dispatch }) => dispatch(startRecording()),
  stop: ({ dispatch }) => dispatch(finishRecording()),
  original: ({ dispatch }) => dispatch(playOriginal()),
  mine: ({ dispatch }) => dispatch(playMine()),
  backToBack: ({ dispatch }) => dispatch(playBackToBack()),
  pause: ({ dispatch }) => dispatch(stopPlaying()),
  leaveApp: ({ phone }) => phone.leaveApp(),
  call: ({ phone }) => phone.state.mic?.onInterrupted(),
  fullDisk: ({ phone }) => phone.files.failNextCopy(),
};

const happenings = fc.array(
  fc.tuple(
    fc.constantFrom('record', 'record', ...Object.keys(HAPPENINGS)),
    fc.constantFrom(null, 0, 20, 100, 800),
  ),
  { minLength: 5, maxLength: 30 },
);

function afterAnyHappenings(
  check: (
    shadowing: Awaited<ReturnType<typeof enterFirstLine>>,
  ) => Promise<void>,
) {
  return fc.assert(
    fc.asyncProperty(happenings, async chosen => {
      const shadowing = await enterFirstLine();
      for (const [name, gapMs] of chosen) {
        HAPPENINGS[name](shadowing);
        if (gapMs !== null) await shadowing.phone.advance(gapMs);
      }
      await check(shadowing);
    }),
    { numRuns: 40 },
  );
}

it('never gives the audio to two at once', () =>
  afterAnyHappenings(async ({ phone }) => {
    await phone.advance(100);

    expect(phone.state.mostAudioUsers).toBeLessThan(2);
  }));

it('leaves the microphone off, and no stray file, on leaving', () =>
  afterAnyHappenings(async ({ phone, dispatch }) => {
    dispatch(leaveLine());
    await phone.advance(400);

    expect([phone.state.mic, phone.files.temporaryCount()]).toEqual([null, 0]);
    expect(await phone.files.list('films/film/takes')).toHaveLength(
      phone.database.count('takes'),
    );
  }));

it('never leaves the film silent', () =>
  afterAnyHappenings(async ({ phone, dispatch }) => {
    dispatch(stopRecording());
    await phone.advance(400);
    dispatch(playOriginal());
    await phone.advance(3000);

    expect(phone.practicePlayer.isPlaying).toBe(true);
  }));

it('stops a take at 60 s, and keeps it', async () => {
  const { phone, dispatch, getState } = await enterFirstLine();
  dispatch(startRecording());
  dispatch(recordHeld());

  await phone.advance(70_000);

  expect(getState().shadowing.takes).toMatchObject([{ durationMs: 60_000 }]);
  expect(getState().toast).toEqual({ kind: 'takeAtLimit' });
});

it.each(['leaveApp', 'coverApp'] as const)(
  'does not open the microphone after %s, just after Record',
  async leave => {
    const { phone, dispatch } = await enterFirstLine();
    dispatch(startRecording());
    await phone.advance(50);

    phone[leave]();
    await phone.advance(1000);

    expect(phone.state.mic).toBeNull();
  },
);

it("records once the system's own prompt has been answered", async () => {
  const { phone, dispatch } = await enterFirstLine();
  phone.services.recorder.requestPermission = async () => {
    phone.leaveApp();
    return true;
  };

  dispatch(startRecording());
  await phone.advance(1000);

  expect(phone.state.mic).not.toBeNull();
});

it('stays silent when the app is left while a trim is being saved', async () => {
  const { phone, dispatch } = await enterFirstLine();
  dispatch(trimPassage('endMs', 50));

  phone.leaveApp();
  await phone.advance(1000);

  expect(phone.practicePlayer.isPlaying).toBe(false);
});

it('plays nothing back when the app is left while a take is being saved', async () => {
  const { phone, dispatch } = await enterFirstLine();
  dispatch(startRecording());
  await phone.advance(2500);

  dispatch(finishRecording());
  phone.coverApp();
  await phone.advance(500);

  expect([
    phone.database.count('takes'),
    phone.practicePlayer.isPlaying,
  ]).toEqual([1, false]);
});

it("lets no headset's Play run on through the film", async () => {
  const { phone, dispatch } = await enterFirstLine();
  await phone.advance(500);
  dispatch(stopPlaying());

  phone.practicePlayer.lockScreen.play();
  await phone.advance(100);

  expect(phone.practicePlayer.isPlaying).toBe(false);
});
