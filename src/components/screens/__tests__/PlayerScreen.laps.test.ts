import { act, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { FILM_MS } from '../../../../test/films';
import {
  choose,
  control,
  drag,
  layOut,
  openPlayer,
  phone,
  restartApp,
  tap,
  wait,
} from '../../../../test/learner';

describe('skipping', () => {
  it('is warned of before the finger lifts', async () => {
    await openPlayer();
    await layOut('scrub-bar');

    act(() =>
      getByGestureTestId('scrub-bar-drag').handlers.onUpdate({
        x: 500,
      }),
    );

    expect(screen.getByText('Too far: ends this lap')).toBeOnTheScreen();
  });

  it('is announced to a screen reader once it voids the lap', async () => {
    await openPlayer();

    await drag('scrub-bar', 0, 0.8);

    expect(phone.state.announcements).toEqual(["Skipping isn't a lap."]);
  });

  it('is undone, with the place and the coverage from before', async () => {
    await openPlayer();
    await wait(20_000);
    await drag('scrub-bar', 0.2, 0.8);

    await tap('Undo');

    expect(screen.getByText('0:20')).toBeOnTheScreen();
    expect(screen.getByText('Valid coverage 20%')).toBeOnTheScreen();
  });

  it('is undone by dragging back, to wherever the drag ends', async () => {
    await openPlayer();
    await wait(40_000);
    await drag('scrub-bar', 0.4, 0.9);

    await drag('scrub-bar', 0.9, 0.2);

    expect(screen.getByText('0:20')).toBeOnTheScreen();
    expect(screen.getByText('Valid coverage 40%')).toBeOnTheScreen();
  });

  it('costs no lap when it follows a rewind and is dragged back', async () => {
    await openPlayer();
    await wait(70_000);
    await drag('scrub-bar', 0.7, 0.2);
    await drag('scrub-bar', 0.2, 0.85);

    await drag('scrub-bar', 0.85, 0.65);
    await wait(36_000);

    expect(screen.getByText('1 of 100')).toBeOnTheScreen();
  });

  it('is undone by dragging to 0:00, which starts no new lap', async () => {
    await openPlayer();
    await wait(70_000);
    await drag('scrub-bar', 0.7, 0.9);

    await drag('scrub-bar', 0.9, 0);

    expect(screen.getByText('Valid coverage 70%')).toBeOnTheScreen();
  });

  it('adds up four taps of +10 in a 52 s film to 77%', async () => {
    await openPlayer({ video: { durationMs: 52_000 } });

    for (let taps = 0; taps < 4; taps++) await tap('Forward 10 seconds');
    await wait(13_000);

    expect(screen.getByText(/^You skipped 77%/)).toBeOnTheScreen();
  });

  it('still has coverage that the next lap asks about', async () => {
    await openPlayer();
    await wait(20_000);
    await drag('scrub-bar', 0.2, 0.8);

    await tap('Start next lap');

    expect(screen.getByText('Give up this lap?')).toBeOnTheScreen();
  });

  it('still has coverage that a change of stage asks about', async () => {
    await openPlayer();
    await wait(20_000);
    await drag('scrub-bar', 0.2, 0.8);
    await tap('Back');

    await tap(/^Stage 3/);

    expect(screen.getByText(/its 20% coverage is lost/)).toBeOnTheScreen();
  });

  it('can be undone from Film home after a restart', async () => {
    await openPlayer();
    await wait(20_000);
    await drag('scrub-bar', 0.2, 0.8);
    await restartApp();
    await tap(/^Low Tide/);

    await tap('Undo');

    expect(screen.getByText('Valid coverage 20%')).toBeOnTheScreen();
  });
});

describe('the ending', () => {
  it('counts the lap while the credits run, and plays on', async () => {
    await openPlayer();

    await wait(98_500);

    expect(screen.getByText('Lap 1 counted')).toBeOnTheScreen();
    expect(control('Start next lap')).toBeOnTheScreen();
    expect(phone.player.isPlaying).toBe(true);
  });

  it('opens the next lap when a counted one is dragged back to the start', async () => {
    await openPlayer();
    await wait(98_500);

    await drag('scrub-bar', 0.98, 0);

    expect(screen.getByText('Lap 2 · No subtitles')).toBeOnTheScreen();
  });

  it('when jumped over, is where "Watch what you missed" leads', async () => {
    await openPlayer();
    await wait(93_000);
    await drag('scrub-bar', 0.93, 1);
    expect(
      screen.getByText(/^You covered 93%, but jumped over the ending/),
    ).toBeOnTheScreen();

    await tap('Watch what you missed');
    await wait(6000);

    expect(screen.getByText('1 of 100')).toBeOnTheScreen();
  });

  describe('reached at 2x, with 85% covered', () => {
    beforeEach(async () => {
      await openPlayer();
      await wait(85_000);
      await choose('Speed', '2×');
      await wait(8000);
    });

    it('asks before the next lap throws that away', async () => {
      await tap('Start next lap');

      expect(screen.getByText(/its 85% coverage is lost/)).toBeOnTheScreen();
    });

    it('plays what was missed at a speed that counts', async () => {
      await tap('Watch what you missed');
      await wait(4000);

      expect(screen.getByText('Lap 1 counted')).toBeOnTheScreen();
    });
  });

  it('says 100% for a film that was watched in full', async () => {
    await openPlayer();

    await wait(FILM_MS + 1000);

    expect(screen.getByText('Valid coverage 100% · Stage 1')).toBeOnTheScreen();
  });

  it('does not say "Not a lap yet" while the lap is being written', async () => {
    await openPlayer();
    phone.database.before(/^insert into "laps"/, phone.database.kill);

    await wait(FILM_MS + 1000);

    expect(
      screen.getByRole('heading', { name: 'Lap complete' }),
    ).toBeOnTheScreen();
  });

  it.each([
    ['1×', []],
    ['1.25×', ['Next lap keeps 1.25×.']],
  ])('at %s says what the next lap keeps: %j', async (speed, said) => {
    await openPlayer();
    await choose('Speed', speed);

    await wait(FILM_MS + 1000);

    expect(
      screen.queryAllByText(/^Next lap keeps/).map(text => text.props.children),
    ).toEqual(said);
  });

  it('offers Retry when the lap could not be written', async () => {
    await openPlayer();
    phone.database.failNext(/^insert into "laps"/);
    await wait(FILM_MS);

    await tap('Retry');

    expect(screen.getByText('1 of 100')).toBeOnTheScreen();
  });
});
