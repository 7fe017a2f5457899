import { FILM_MS } from '../../../../test/films';
import { totalMs } from '../../../domain/laps/intervals';
import { restartFilm } from '../../library/changeFilm';
import {
  seekTo,
  setSpeed,
  startNextLap,
  togglePlay,
  undoSkip,
} from '../controls';
import { countLap } from '../saving';
import { startViewing } from './viewer';

const WRITES_OF_A_LAP = [
  /^begin/,
  /^insert into "laps"/,
  /^update "lap_sessions"/,
  /^update "films"/,
  /^commit/,
];

async function watchToJustBeforeTheMark() {
  const viewer = await startViewing();
  await viewer.watch(97_000);
  return viewer;
}

describe.each(WRITES_OF_A_LAP)('at %s', statement => {
  it('a failure leaves the lap uncounted, and Retry counts it once', async () => {
    const viewer = await watchToJustBeforeTheMark();
    viewer.phone.database.failNext(statement);

    await viewer.watch(4000);
    expect([viewer.lapCount(), viewer.player().saveStatus]).toEqual([
      0,
      'lapFailed',
    ]);

    await Promise.all([viewer.do(countLap()), viewer.do(countLap())]);
    expect([viewer.lapCount(), viewer.session().status]).toEqual([
      1,
      'counted',
    ]);
  });

  it('a failure and then a restart count the lap once', async () => {
    const viewer = await watchToJustBeforeTheMark();
    viewer.phone.database.failNext(statement);
    await viewer.watch(4000);

    await viewer.restart();

    expect([viewer.lapCount(), viewer.session().status]).toEqual([
      1,
      'counted',
    ]);
  });

  it('a kill neither loses the lap nor doubles it', async () => {
    const viewer = await watchToJustBeforeTheMark();
    viewer.phone.database.before(statement, viewer.phone.database.kill);
    await viewer.watch(2000);

    await viewer.restart();
    await viewer.watch(6000);

    expect([viewer.lapCount(), viewer.session().status]).toEqual([
      1,
      'counted',
    ]);
  });
});

it.each([
  ['the next lap', startNextLap()],
  ['a change of stage', restartFilm('film', { currentStage: 3 })],
])('counts a lap that is earned and unwritten before %s', async (_, moveOn) => {
  const viewer = await watchToJustBeforeTheMark();
  viewer.phone.database.failNext(/^insert into "laps"/);
  await viewer.watch(4000);

  viewer.do(moveOn);
  await viewer.watch(0);

  expect(viewer.lapCount()).toBe(1);
});

describe('leaving the app just after "Start next lap"', () => {
  async function startAndLeave() {
    const viewer = await startViewing();
    await viewer.watch(98_500);
    viewer.do(startNextLap());
    viewer.phone.leaveApp();
    await viewer.watch(1000);
    return viewer;
  }

  it('does not start the film', async () => {
    const { phone } = await startAndLeave();

    expect(phone.player.isPlaying).toBe(false);
  });

  it("does not give the new lap the old one's place", async () => {
    const viewer = await startAndLeave();

    await viewer.restart();

    expect(viewer.phone.player.seeks).toMatchObject([{ toMs: 0 }]);
  });
});

it('reopens at most 5 s short after a kill', async () => {
  const viewer = await startViewing();
  await viewer.watch(34_900);

  await viewer.restart();

  expect(totalMs(viewer.session().coveredIntervals)).toBe(30_000);
  expect(viewer.phone.player.seeks).toMatchObject([{ toMs: 30_000 }]);
});

it('loses nothing to a kill after a call has paused the film', async () => {
  const viewer = await startViewing();
  await viewer.watch(34_000);
  viewer.phone.player.lockScreen.pause();
  await viewer.watch(100);

  await viewer.restart();

  expect(totalMs(viewer.session().coveredIntervals)).toBe(34_000);
});

it('writes once in 5 s while playing', async () => {
  const { phone, watch } = await startViewing();
  phone.database.statements.length = 0;

  await watch(60_000);

  expect(
    phone.database.statements.filter(sql => sql === 'commit'),
  ).toHaveLength(12);
});

it('writes nothing while paused, though Android goes on ticking', async () => {
  const viewer = await startViewing('android');
  viewer.do(togglePlay());
  await viewer.watch(1000);
  viewer.phone.database.statements.length = 0;

  await viewer.watch(60_000);

  expect(viewer.phone.database.statements).toEqual([]);
});

it('adds jumps from before a restart to those after it', async () => {
  const viewer = await startViewing();
  viewer.seekBy(6000);
  await viewer.watch(1000);
  await viewer.restart();

  viewer.seekBy(6000);

  expect(viewer.session().status).toBe('void');
});

it('remembers across a restart that the ending was played', async () => {
  const viewer = await startViewing();
  await viewer.watch(85_000);
  viewer.do(setSpeed(2));
  await viewer.watch(10_000);
  await viewer.restart();

  viewer.do(setSpeed(1));
  viewer.do(seekTo(85_000));
  viewer.do(togglePlay());
  await viewer.watch(6000);

  expect(viewer.lapCount()).toBe(1);
});

it('undoes a skip after a restart, and the lap can still be earned', async () => {
  const viewer = await startViewing();
  await viewer.watch(40_000);
  viewer.do(seekTo(90_000));
  await viewer.watch(3000);
  await viewer.restart();

  viewer.do(undoSkip());
  viewer.do(togglePlay());
  await viewer.watch(FILM_MS - 40_000);

  expect(viewer.lapCount()).toBe(1);
});

it('opens one session when two restarts overlap', async () => {
  const viewer = await startViewing();

  await Promise.all([
    viewer.do(restartFilm('film')),
    viewer.do(restartFilm('film')),
  ]);

  expect(viewer.phone.database.count('lap_sessions')).toBe(2);
});
