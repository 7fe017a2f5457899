import { SPEEDS } from '../../../domain/films/film';
import { adjustSubtitles } from '../../openFilm/timing';
import { backToLap, setSpeed } from '../controls';
import { seekTenSeconds, stepLine } from '../lapPlayer';
import { startViewing } from './viewer';

describe.each(['ios', 'android'] as const)('on %s', system => {
  it.each(SPEEDS)(
    'at %dx, 200 passes return from the last 50 ms to the same start',
    async speed => {
      const viewer = await startViewing(system, {
        english: [[2, 2.53, 'Go.']],
      });
      viewer.loop(0);
      viewer.do(setSpeed(speed));
      viewer.phone.player.seeks = [];

      while (viewer.phone.player.seeks.length < 200) await viewer.watch(1000);

      const strays = viewer.phone.player.seeks.filter(
        ({ fromMs, toMs }) => fromMs < 2480 || fromMs > 2530 || toMs !== 2000,
      );
      expect(strays).toEqual([]);
    },
  );

  it('returns once for a bunch of late ticks', async () => {
    const { phone, loop, watch } = await startViewing(system);
    loop(0);
    await watch(1500);
    phone.player.seeks = [];

    phone.player.delaysEvents = true;
    await watch(3000);
    phone.player.delaysEvents = false;
    await watch(1000);

    expect(phone.player.seeks).toMatchObject([{ toMs: 2000 }]);
  });

  it("returns from a line that runs past the film's end, even with no last tick", async () => {
    const { phone, loop, watch, player } = await startViewing(system, {
      english: [[99, 103, 'Goodbye.']],
      native: null,
    });
    phone.player.skipsTimeUpdates = true;

    loop(0);
    await watch(2500);

    expect(player()).toMatchObject({ isPlaying: true, loop: { pass: 3 } });
  });
});

it('leaves the lap exactly as it was', async () => {
  const viewer = await startViewing();
  await viewer.watch(5000);
  viewer.loop(3);
  const before = viewer.session();

  await viewer.watch(30_000);
  viewer.do(backToLap());

  expect(viewer.session()).toEqual(before);
  expect(viewer.phone.player.seeks.at(-1).toMs).toBe(5000);
});

it("gives the lap its own speed back after a loop's", async () => {
  const viewer = await startViewing();
  viewer.do(setSpeed(1.25));
  viewer.loop(0);
  viewer.do(setSpeed(0.5));

  viewer.do(backToLap());

  expect(viewer.phone.player.speed).toBe(1.25);
});

it('moves the loop with Next, passing over a sound caption', async () => {
  const viewer = await startViewing();
  viewer.loop(1);

  viewer.do(stepLine(1));

  expect(viewer.player().loop.line.english).toBe('Then we walk.');
});

it("skips 10 s from the lap's place, not the loop's", async () => {
  const viewer = await startViewing();
  await viewer.watch(30_000);
  viewer.loop(3);
  await viewer.watch(1000);

  viewer.do(seekTenSeconds(-1));

  expect(viewer.player().loop).toBeNull();
  expect(viewer.phone.player.seeks.at(-1).toMs).toBe(20_000);
});

it('wins no slack back for the lap', async () => {
  const viewer = await startViewing();
  const creditMs = () => viewer.viewing().playhead.creditMs;
  await viewer.watch(5000);
  viewer.phone.player.lockScreen.skip(900);
  viewer.loop(0);

  await viewer.watch(5000);
  viewer.do(backToLap());

  expect(creditMs()).toBeLessThanOrEqual(-900);
});

it('follows its line, from the next pass, when the subtitles are retimed', async () => {
  const viewer = await startViewing();
  viewer.loop(0);

  viewer.do(
    adjustSubtitles('english', { timing: { rate: 1, offsetMs: 20_000 } }),
  );
  await viewer.watch(2500);

  expect(viewer.phone.player.seeks.at(-1).toMs).toBe(22_000);
});
