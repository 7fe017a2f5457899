import { fireEvent, screen } from '@testing-library/react-native';

import { FILM_MS, storeLaps } from '../../../../test/films';
import {
  control,
  openFilmHome,
  openPlayer,
  phone,
  pick,
  restartApp,
  slowDown,
  tap,
  type,
  wait,
} from '../../../../test/learner';
import { makeVideo } from '../../../../test/makeVideo';

async function leaveLapAt(ms: number) {
  await openPlayer();
  await wait(ms);
  await tap('Back');
}

it('changes the stage at once when there is nothing to lose', async () => {
  await openFilmHome();

  await tap(/^Stage 3/);

  expect(control(/^Stage 3/)).toBeChecked();
});

it('starts the lap at a stage that was chosen only an instant before', async () => {
  await openFilmHome();

  fireEvent.press(control(/^Stage 3/));
  await tap('Start lap');

  expect(screen.getByText('Lap 1 · English')).toBeOnTheScreen();
});

it('continues a lap from where it was left', async () => {
  await leaveLapAt(30_000);

  await tap('Continue lap · 30%');

  expect(screen.getByText('0:30')).toBeOnTheScreen();
});

it('names what a change of stage would lose', async () => {
  await leaveLapAt(30_000);

  await tap(/^Stage 3/);

  expect(screen.getByText(/its 30% coverage is lost/)).toBeOnTheScreen();
});

it('keeps the lap when the change of stage is cancelled', async () => {
  await leaveLapAt(30_000);
  await tap(/^Stage 3/);

  await tap('Cancel');

  expect(control('Continue lap · 30%')).toBeOnTheScreen();
});

it('counts the lap after a change of stage for the new stage', async () => {
  await leaveLapAt(30_000);
  await tap(/^Stage 3/);
  await tap('Change stage');

  await tap('Start lap');
  await wait(FILM_MS);

  expect(screen.getByText('Valid coverage 100% · Stage 3')).toBeOnTheScreen();
});

it('says how many minutes are left once 90% is covered', async () => {
  await leaveLapAt(91_000);

  expect(
    screen.getByText('Play 1 more minute and this lap counts.'),
  ).toBeOnTheScreen();
});

it('shows laps past a hundred as "+n"', async () => {
  await openFilmHome();
  await storeLaps(phone, 103);
  await restartApp();

  await tap(/^Low Tide/);

  expect(screen.getByText('100 / 100 laps +3')).toBeOnTheScreen();
});

it('renames the film for good', async () => {
  await openFilmHome();
  await tap('Film menu');
  await tap('Rename');
  await type('Title', ' High {{count}} "Tide" ');
  await tap('Save');

  await restartApp();

  expect(screen.getByText('High {{count}} "Tide"')).toBeOnTheScreen();
});

it('returns to the Library when the film is deleted', async () => {
  await openFilmHome();
  await tap('Film menu');
  await tap('Delete');

  await tap('Delete');

  expect(screen.getByText('One film, a hundred times')).toBeOnTheScreen();
});

it("swaps in a better copy from the film's menu, and keeps the lap", async () => {
  await leaveLapAt(30_000);
  const [oldCopy] = await phone.files.list('films/film/video');
  await tap('Film menu');

  await pick('Re-import video', 'better.mp4', await makeVideo());

  expect(control('Continue lap · 30%')).toBeOnTheScreen();
  expect(await phone.files.list('films/film/video')).toEqual([
    expect.not.stringContaining(oldCopy),
  ]);
});

describe('with the video missing', () => {
  beforeEach(async () => {
    await leaveLapAt(30_000);
    await phone.files.remove('films/film/video');
    await restartApp();
    await tap(/^Low Tide.*File missing — re-import video\.$/);
  });

  it('keeps the lines readable', async () => {
    await tap('Sentences');

    await tap(/^Then we walk/);

    expect(screen.getByText('Entonces caminamos.')).toBeOnTheScreen();
  });

  it('carries on with the lap once the same video is back', async () => {
    await pick('Re-import video', 'again.mp4', await makeVideo());

    await tap('Continue lap · 30%');

    expect(phone.player.isPlaying).toBe(true);
  });

  it('asks about a video of another length', async () => {
    await pick(
      'Re-import video',
      'cut.mp4',
      await makeVideo({ durationMs: 80_000 }),
    );
    expect(
      screen.getByText(/It runs 1:20, and the old one ran 1:40/),
    ).toBeOnTheScreen();
  });

  it('is still missing it after leaving in the middle of the copy', async () => {
    slowDown('importFile', 5000);
    await pick('Re-import video', 'again.mp4', await makeVideo());

    await tap('Back');
    await wait(6000);

    expect(
      screen.getByText('File missing — re-import video.'),
    ).toBeOnTheScreen();
  });

  it('leaves no copy of a video that the learner turns down', async () => {
    await pick(
      'Re-import video',
      'cut.mp4',
      await makeVideo({ durationMs: 80_000 }),
    );

    await tap('Cancel');

    expect(await phone.files.list('films/film/video')).toEqual([]);
  });

  it('starts the lap again in a video of another length', async () => {
    await pick(
      'Re-import video',
      'cut.mp4',
      await makeVideo({ durationMs: 80_000 }),
    );

    await tap('Use this video');

    expect(control('Start lap')).toBeOnTheScreen();
  });
});

it('finishes a re-import though the learner taps beside its sheet', async () => {
  await openFilmHome();
  await tap('Film menu');
  slowDown('importFile', 5000);
  await pick(
    'Re-import video',
    'cut.mp4',
    await makeVideo({ durationMs: 80_000 }),
  );

  fireEvent.press(
    screen.getByLabelText('Close', { includeHiddenElements: true }),
  );
  await wait(6000);

  expect(control('Use this video')).toBeOnTheScreen();
});
