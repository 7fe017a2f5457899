import * as fc from 'fast-check';

import { FILM_MS } from '../../../../test/films';
import { SPEEDS } from '../../../domain/films/film';
import { totalMs } from '../../../domain/laps/intervals';
import { isAtEnd } from '../../../domain/laps/viewing';
import { backToLap, setSpeed, togglePlay, undoSkip } from '../controls';
import { runCommand } from '../lapPlayer';
import { playRequested } from '../slice';
import { startViewing, type Viewer } from './viewer';

/** The second of slack for late ticks, and the film that plays while a last seek lands. */
const TOLERANCE_MS = 1200;

const ms = (min: number, max: number) => fc.integer({ min, max });
const system = fc.constantFrom('ios' as const, 'android' as const);

/** An arbitrary thing that a viewer does, which prints readably when a property fails. */
function move<T>(
  name: string,
  value: fc.Arbitrary<T>,
  act: (viewer: Viewer, value: T) => unknown,
) {
  return value.map(chosen => ({
    run: (viewer: Viewer) => act(viewer, chosen),
    toString: () => `${name}(${chosen})`,
  }));
}

function playerFault(flag: 'delaysEvents' | 'skipsTimeUpdates' | 'isStalled') {
  return move(flag, ms(100, 4000), async ({ phone, watch }, lastsMs) => {
    phone.player[flag] = true;
    await watch(lastsMs);
    phone.player[flag] = false;
    await watch(200);
  });
}

const HONEST_MOVES = [
  move('watch', ms(10, 15_000), ({ watch }, forMs) => watch(forMs)),
  move('speed', fc.constantFrom(0.5, 1, 1.25, 1.5), (viewer, to) =>
    viewer.do(setSpeed(to)),
  ),
  move('rewind', ms(1, 20_000), (viewer, byMs) => viewer.seekBy(-byMs)),
  move('pause', ms(0, 5000), async (viewer, forMs) => {
    viewer.do(togglePlay());
    await viewer.watch(forMs);
    viewer.do(togglePlay());
  }),
  move('call', ms(0, 5000), async ({ phone, watch }, forMs) => {
    phone.player.lockScreen.pause();
    await watch(forMs);
    phone.player.play();
    // A skip in the very instant of Play cannot be told from a late Play.
    await watch(10);
  }),
  move(
    'loop',
    fc.tuple(fc.nat(3), ms(0, 5000)),
    async (viewer, [index, forMs]) => {
      viewer.loop(index);
      await viewer.watch(forMs);
      viewer.do(backToLap());
    },
  ),
  move('lockScreenRewind', ms(100, 3000), async ({ phone, watch }, afterMs) => {
    await watch(afterMs);
    phone.player.lockScreen.skip(-10_000);
  }),
  move('latePause', ms(100, 15_000), async ({ phone, watch }, lateMs) => {
    phone.player.delaysEvents = true;
    phone.player.lockScreen.pause();
    await watch(lateMs);
    phone.player.delaysEvents = false;
    await watch(200);
    phone.player.play();
    await watch(10);
  }),
  move('latePlay', ms(100, 8000), async ({ phone, watch }, lateMs) => {
    phone.player.lockScreen.pause();
    await watch(500);
    phone.player.delaysEvents = true;
    phone.player.play();
    await watch(lateMs);
    phone.player.delaysEvents = false;
    await watch(200);
  }),
  move('restart', fc.constant(''), viewer => viewer.restart()),
  playerFault('delaysEvents'),
  playerFault('skipsTimeUpdates'),
];

const nudges = fc.tuple(ms(20, 900), ms(1, 30), ms(10, 400));

const CHEATING_MOVES = [
  move('speed', fc.constantFrom(...SPEEDS), (viewer, to) =>
    viewer.do(setSpeed(to)),
  ),
  move('seek', ms(1, 12_000), (viewer, byMs) => viewer.seekBy(byMs)),
  move('undo', fc.constant(''), viewer => viewer.do(undoSkip())),
  move('lockScreenSkip', ms(1, 10_000), ({ phone }, byMs) =>
    phone.player.lockScreen.skip(byMs),
  ),
  move('nudges', nudges, async (viewer, [byMs, times, everyMs]) => {
    for (let left = times; left > 0; left--) {
      viewer.seekBy(byMs);
      await viewer.watch(everyMs);
    }
  }),
  move(
    'lockScreenNudges',
    nudges,
    async ({ phone, watch }, [byMs, times, everyMs]) => {
      for (let left = times; left > 0; left--) {
        phone.player.lockScreen.skip(byMs);
        await watch(everyMs);
      }
    },
  ),
];

/** Makes the moves, stopping at a lap, and then lets the film run out. */
async function viewThrough(
  viewer: Viewer,
  moves: { run(viewer: Viewer): unknown }[],
) {
  for (const { run } of moves) {
    if (viewer.lapCount() === 0) await run(viewer);
  }
  while (!isAtEnd(viewer.viewing())) {
    viewer.do(runCommand(() => playRequested()));
    await viewer.watch(5000);
  }
}

it('never credits more film than really played at 1.5x or less', async () => {
  const moves = fc.array(fc.oneof(...HONEST_MOVES, ...CHEATING_MOVES), {
    minLength: 5,
    maxLength: 25,
  });
  const lapCounts = new Set();

  await fc.assert(
    fc.asyncProperty(system, moves, async (phoneSystem, chosenMoves) => {
      const viewer = await startViewing(phoneSystem);
      await viewThrough(viewer, chosenMoves);
      lapCounts.add(viewer.lapCount());

      const deservedMs = viewer.reallyPlayedMs() + TOLERANCE_MS;
      expect(totalMs(viewer.session().coveredIntervals)).toBeLessThanOrEqual(
        deservedMs,
      );
      expect(viewer.lapCount() * 0.9 * FILM_MS).toBeLessThanOrEqual(deservedMs);
    }),
  );
  expect(lapCounts).toEqual(new Set([0, 1]));
});

it('gives an honest viewing exactly one lap, whatever interrupts it', async () => {
  const moves = fc.array(fc.oneof(...HONEST_MOVES, playerFault('isStalled')), {
    minLength: 5,
    maxLength: 25,
  });

  await fc.assert(
    fc.asyncProperty(system, moves, async (phoneSystem, chosenMoves) => {
      const viewer = await startViewing(phoneSystem);
      await viewThrough(viewer, chosenMoves);
      await viewer.restart();
      await viewer.watch(1000);

      expect(viewer.lapCount()).toBe(1);
    }),
  );
});

it('does not credit film that played at 2x with no ticks, once the speed drops', async () => {
  const viewer = await startViewing();
  viewer.do(setSpeed(2));
  viewer.phone.player.skipsTimeUpdates = true;
  await viewer.watch(20_000);

  viewer.do(setSpeed(1));
  viewer.phone.player.skipsTimeUpdates = false;
  await viewer.watch(1000);

  expect(viewer.session().coveredIntervals).toEqual([[40_000, 41_000]]);
});

it('does not take a jump made during a pause for a late Play', async () => {
  const viewer = await startViewing('ios');
  await viewer.watch(5000);
  viewer.do(togglePlay());
  viewer.seekBy(-1000);
  await viewer.watch(500);

  viewer.phone.player.lockScreen.skip(30_000);
  await viewer.watch(40_000);
  viewer.phone.player.play();
  await viewer.watch(1000);

  expect(viewer.session().status).toBe('void');
});
