import { FILM_MS, type FilmOptions } from '../../../../test/films';
import { stageChange } from '../../../domain/films/film';
import { restartFilm } from '../../library/changeFilm';
import {
  closePlayer,
  openPlayer,
  setPlayerOptions,
  setSpeed,
} from '../controls';
import { startViewing } from './viewer';

describe.each(['ios', 'android'] as const)('in a pocket, on %s', system => {
  async function startListening(film?: FilmOptions) {
    const viewer = await startViewing(system, film);
    viewer.do(setPlayerOptions({ isAudioOnly: true }));
    viewer.phone.leaveApp();
    await viewer.watch(3000);
    return { ...viewer, lockScreen: viewer.phone.player.lockScreen };
  }

  it('counts a lap once', async () => {
    const { watch, lapCount } = await startListening();

    await watch(2 * FILM_MS);

    expect(lapCount()).toBe(1);
  });

  it('starts the next lap on Play, and names it on the lock screen', async () => {
    const { watch, lockScreen, lapCount, phone } = await startListening();
    await watch(FILM_MS);

    lockScreen.play();
    await watch(FILM_MS + 1000);

    expect(lapCount()).toBe(2);
    expect(phone.player.source).toMatchObject({
      title: 'Low Tide',
      caption: 'Lap 2',
    });
  });

  it('keeps a session that is still open when Play restarts the film', async () => {
    const viewer = await startListening();
    const { id } = viewer.session();
    viewer.do(setSpeed(2));
    await viewer.watch(FILM_MS);

    viewer.lockScreen.play();
    await viewer.watch(3000);

    expect(viewer.session()).toMatchObject({ id, status: 'active' });
  });

  it('pauses when +10 s once too often voids the lap', async () => {
    const { watch, lockScreen, session, phone } = await startListening();

    lockScreen.skip(10_000);
    lockScreen.skip(10_000);
    await watch(1000);

    expect([session().status, phone.player.isPlaying]).toEqual(['void', false]);
  });

  it("pauses when a headset's Next voids the lap", async () => {
    const { watch, lockScreen, session, phone } = await startListening();
    await watch(12_000);

    lockScreen.line(1);
    await watch(1000);

    expect([session().status, phone.player.isPlaying]).toEqual(['void', false]);
  });

  it('pauses again when the scrub that voided the lap resumes the film', async () => {
    const { watch, lockScreen, phone } = await startListening();
    lockScreen.pause();
    await watch(1000);

    lockScreen.skip(50_000);
    lockScreen.play();
    await watch(1000);

    expect(phone.player.isPlaying).toBe(false);
  });

  it('takes Play after a slip to the end as Undo', async () => {
    const { watch, lockScreen, lapCount } = await startListening();
    await watch(77_000);
    lockScreen.skip(FILM_MS);
    await watch(1000);

    lockScreen.play();
    await watch(21_000);

    expect(lapCount()).toBe(1);
  });

  it('brings the lap back when most of a voiding jump is taken back', async () => {
    const { watch, lockScreen, session } = await startListening();
    lockScreen.skip(50_000);
    await watch(1000);

    lockScreen.skip(-45_000);
    await watch(1000);

    expect(session()).toMatchObject({
      status: 'active',
      forwardJumps: [[expect.closeTo(3000, -3), expect.closeTo(8000, -3)]],
    });
  });

  it('voids a scrub to 97% though a pause was reported two hours late', async () => {
    const { watch, lockScreen, session, phone } = await startListening({
      video: { durationMs: 6_000_000 },
    });
    Object.assign(phone.player, { delaysEvents: true, skipsTimeUpdates: true });
    lockScreen.pause();
    phone.suspend(7_200_000);
    Object.assign(phone.player, {
      delaysEvents: false,
      skipsTimeUpdates: false,
    });
    lockScreen.play();
    await watch(60_000);

    lockScreen.skip(5_757_000);
    await watch(1000);

    expect(session().status).toBe('void');
  });

  it('counts the lap when Play, 1.5 s before the 98% mark, is reported 2.5 s late', async () => {
    const { watch, lockScreen, lapCount, phone } = await startListening();
    await watch(93_500);
    lockScreen.pause();
    await watch(5000);

    phone.player.delaysEvents = true;
    lockScreen.play();
    await watch(2500);
    phone.player.delaysEvents = false;
    await watch(2000);

    expect(lapCount()).toBe(1);
  });

  it('counts a minute that played with no time updates before a pause', async () => {
    const { watch, lockScreen, session, phone } = await startListening();
    phone.player.skipsTimeUpdates = true;
    await watch(60_000);

    lockScreen.pause();
    await watch(100);

    expect(session().coveredIntervals).toEqual([[0, 63_000]]);
  });

  it('starts lap 2 on Play, in a counted 3-minute film that was reopened at its end', async () => {
    const { watch, restart, lapCount, phone } = await startListening({
      video: { durationMs: 180_000 },
    });
    await watch(180_000);
    await restart();
    await watch(100);

    phone.player.lockScreen.play();
    await watch(181_000);

    expect(lapCount()).toBe(2);
  });

  it('does not let one failed write cost that lap or the next', async () => {
    const { watch, lockScreen, lapCount, phone } = await startListening();
    phone.database.failNext(/^insert into "laps"/);
    await watch(FILM_MS);

    lockScreen.play();
    await watch(FILM_MS + 1000);

    expect(lapCount()).toBe(2);
  });

  it.each([-10_000, 10_000])(
    'leaves a loop to skip %d ms in the lap',
    async byMs => {
      const { watch, loop, lockScreen, player, phone } = await startListening();
      await watch(17_000);
      loop(3);
      await watch(1000);

      lockScreen.skip(byMs);
      await watch(100);

      expect(player().loop).toBeNull();
      expect(phone.player.seeks.at(-1).toMs).toBe(20_000 + byMs);
    },
  );

  it('does not take a held-up tick from before a loop for a skip', async () => {
    const { watch, loop, player, phone } = await startListening();
    phone.player.delaysEvents = true;
    await watch(500);
    loop(3);
    await watch(1000);

    phone.player.delaysEvents = false;
    await watch(100);

    expect(player().loop).not.toBeNull();
  });

  it('records a jump to the next line like any other', async () => {
    const { watch, lockScreen, session } = await startListening();

    lockScreen.line(1);
    await watch(10);

    expect(session().forwardJumps).toEqual([[expect.closeTo(3000, -3), 6000]]);
  });
});

it('plays on at stage 5 when the phone is locked', async () => {
  const viewer = await startViewing();
  await viewer.do(restartFilm('film', stageChange(5)));
  await viewer.restart();

  viewer.phone.leaveApp();
  await viewer.watch(1000);

  expect(viewer.phone.player).toMatchObject({
    isPlaying: true,
    backgroundButtons: 'seconds',
  });
});

it('does not play if the app was left before the Player opened', async () => {
  const viewer = await startViewing();
  viewer.do(closePlayer());
  viewer.phone.leaveApp();

  viewer.do(openPlayer());
  await viewer.watch(1000);

  expect(viewer.phone.player.isPlaying).toBe(false);
});

it('lets no headset restart a film that paused on leaving the app', async () => {
  const { phone, watch } = await startViewing();
  phone.leaveApp();
  await watch(1000);

  phone.player.lockScreen.play();
  await watch(100);

  expect(phone.player.isPlaying).toBe(false);
});

it('pauses on leaving the app without Audio only', async () => {
  const { phone, watch } = await startViewing();
  await watch(1000);

  phone.leaveApp();

  expect(phone.player.isPlaying).toBe(false);
});
