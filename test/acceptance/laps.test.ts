import { act, screen, within } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { squaresPath } from '../../src/components/film/gridGeometry';
import { LIGHT } from '../../src/theme/tokens';
import { FILM_MS } from '../films';
import {
  choose,
  control,
  drag,
  openPlayer,
  phone,
  restartApp,
  tap,
  wait,
} from '../learner';

it("4. counts a lap at 1.0x, and shades square 1 in stage 1's colour", async () => {
  await openPlayer();

  await wait(FILM_MS + 1000);
  expect(screen.getByText('Lap counted')).toBeOnTheScreen();
  await tap('Back');

  expect(screen.getByText('1 / 100 laps')).toBeOnTheScreen();
  const grid = within(screen.getByRole('img', { name: '1 lap of 100 done' }));
  const blue = grid
    .UNSAFE_getAllByType(Path)
    .find(path => path.props.fill === LIGHT.blue);
  expect(blue.props.d).toBe(squaresPath([0], 10));
});

it('5. warns at 2.0x, and adds no lap', async () => {
  await openPlayer();

  await choose('Speed', '2×');
  expect(screen.getByText("Laps don't count above 1.5x.")).toBeOnTheScreen();
  await wait(FILM_MS / 2 + 1000);

  expect(screen.getByText('Not a lap yet')).toBeOnTheScreen();
  expect(screen.getByText('0 of 100')).toBeOnTheScreen();
});

it('6. adds no lap after a drag from 10% to 95%, and shows the skip message', async () => {
  await openPlayer();
  await wait(10_000);

  await drag('scrub-bar', 0.1, 0.95);
  expect(screen.getByText('1:35')).toBeOnTheScreen();
  await wait(6000);

  expect(screen.getByText("Skipping isn't a lap.")).toBeOnTheScreen();
  expect(screen.getByText('0 of 100')).toBeOnTheScreen();
});

it('7. keeps the count after a force-quit, and offers "Start next lap"', async () => {
  await openPlayer();
  await wait(FILM_MS + 1000);

  await restartApp();
  await tap(/^Low Tide/);

  expect(screen.getByText('1 / 100 laps')).toBeOnTheScreen();
  expect(control('Start next lap')).toBeOnTheScreen();
});

it.each(['ios', 'android'] as const)(
  '8. starts the next lap at 1.25x on track 2, on %s',
  async system => {
    const soundTracks = [{ language: 'en' }, { language: 'es' }];
    await openPlayer({ system, video: { soundTracks } });
    await choose('Speed', '1.25×');
    await choose('Audio track', 'Español, Track 2');
    await wait(FILM_MS / 1.25 + 1000);

    await tap('Start next lap');
    await wait(8000);

    expect(screen.getByText('Lap 2 · No subtitles')).toBeOnTheScreen();
    expect(screen.getByText('0:10')).toBeOnTheScreen();
    expect(phone.player).toMatchObject({ speed: 1.25, audioTrackId: 'es:1' });
  },
);

it.each(['ios', 'android'] as const)(
  '11. plays on behind the lock screen, whose controls pause and resume it, on %s',
  async system => {
    const inPocket = (ms: number) =>
      act(() => phone.advance(ms, { runsTimers: false }));
    await openPlayer({ system });
    await tap('Audio only');

    act(phone.leaveApp);
    await inPocket(10_000);
    expect(phone.player).toMatchObject({
      isPlaying: true,
      backgroundButtons: 'seconds',
    });

    phone.player.lockScreen.pause();
    await inPocket(30_000);
    expect(control('Play')).toBeOnTheScreen();

    phone.player.lockScreen.play();
    await inPocket(10_500);
    expect(screen.getByText('Valid coverage 20%')).toBeOnTheScreen();
  },
);
