import { FILM_MS } from '../../../../test/films';
import { setAudioOnly, setSpeed } from '../options';
import { startViewing } from './viewer';

describe.each(['ios', 'android'] as const)('in a pocket, on %s', system => {
  async function startListening() {
    const viewer = await startViewing(system);
    viewer.do(setAudioOnly(true));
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

  it('takes Play after a slip to the end as Undo', async () => {
    const { watch, lockScreen, lapCount } = await startListening();
    await watch(77_000);
    lockScreen.skip(FILM_MS);
    await watch(1000);

    lockScreen.play();
    await watch(21_000);

    expect(lapCount()).toBe(1);
  });

  it('takes going back over a voiding jump as Undo', async () => {
    const { watch, lockScreen, session } = await startListening();
    lockScreen.skip(50_000);
    await watch(1000);

    lockScreen.skip(-45_000);
    await watch(1000);

    expect(session()).toMatchObject({ status: 'active', forwardJumps: [] });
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
      const { watch, loop, lockScreen, playback, phone } =
        await startListening();
      await watch(17_000);
      loop(3);
      await watch(1000);

      lockScreen.skip(byMs);
      await watch(100);

      expect(playback().loop).toBeNull();
      expect(phone.player.seeks.at(-1).toMs).toBe(20_000 + byMs);
    },
  );

  it('does not take a held-up tick from before a loop for a skip', async () => {
    const { watch, loop, playback, phone } = await startListening();
    phone.player.delaysEvents = true;
    await watch(500);
    loop(3);
    await watch(1000);

    phone.player.delaysEvents = false;
    await watch(100);

    expect(playback().loop).not.toBeNull();
  });

  it('records a jump to the next line like any other', async () => {
    const { watch, lockScreen, session } = await startListening();

    lockScreen.line(1);
    await watch(10);

    expect(session().forwardJumps).toEqual([[expect.closeTo(3000, -3), 6000]]);
  });
});

it('pauses on leaving the app without Audio only', async () => {
  const { phone, watch } = await startViewing();
  await watch(1000);

  phone.leaveApp();

  expect(phone.player.isPlaying).toBe(false);
});
