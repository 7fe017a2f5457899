import { fireEvent, screen } from '@testing-library/react-native';

import { numberedLines, srt } from '../../../../test/films';
import {
  addNote,
  choose,
  control,
  openFilmHome,
  openShadowing,
  phone,
  pick,
  recordTake,
  restartApp,
  tap,
  wait,
} from '../../../../test/learner';

async function openSentencesAfresh() {
  await restartApp();
  await tap(/^Low Tide/);
  await tap('Sentences');
}

describe('timing', () => {
  async function openSubtitles(options?: Parameters<typeof openFilmHome>[0]) {
    await openFilmHome(options);
    await tap('Manage subtitles');
  }

  it('moves in tenths of a second, and the preview follows', async () => {
    await openSubtitles();

    await tap('English: later');

    expect(screen.getByText('+0.1 s')).toBeOnTheScreen();
    expect(phone.practicePlayer.seeks.at(-1).toMs).toBe(1100);
  });

  it('speeds up while the button is held', async () => {
    await openSubtitles();

    fireEvent(control('English: later'), 'longPress');
    for (let repeat = 0; repeat < 20; repeat++) await wait(100);
    fireEvent(control('English: later'), 'pressOut');
    await wait(1000);

    expect(screen.getByText('+6.0 s')).toBeOnTheScreen();
  });

  it('takes a frame rate, which carries the native track along', async () => {
    await openSubtitles();
    await choose('Frame rate', '25 → 23.976 fps');

    await openSentencesAfresh();

    expect(
      control('Mind the tide. Cuidado con la marea. New'),
    ).toHaveTextContent(/^0:52/);
  });

  it('found by the app can be undone, and the poor fit is then called out', async () => {
    await openSubtitles({ english: numberedLines(200), native: null });
    await pick(
      'Choose subtitles in my language',
      'es.srt',
      srt(numberedLines(200, { lateBy: 7 })),
    );
    expect(screen.getByText('−7.0 s')).toBeOnTheScreen();

    await tap('Undo');
    await wait(500);

    expect(screen.getByText(/^Few of these lines fit/)).toBeOnTheScreen();
  });
});

it('keeps a trim when the English file is replaced by a corrected copy', async () => {
  await openShadowing();
  await tap('Trim');
  await tap('Start: earlier');
  for (const button of ['Done', 'Back', 'Back', 'Manage subtitles'])
    await tap(button);
  await pick(
    'Replace English subtitles',
    'new.srt',
    srt([[2, 4, 'Is the Bridge open?!']]),
  );
  await openSentencesAfresh();

  await tap(/^Is the Bridge open/);

  expect(phone.practicePlayer.seeks.at(-1).toMs).toBe(1950);
});

describe('after work on the first line', () => {
  const SAME_WORDS = srt([
    [1, 2, 'A new opening.'],
    [20, 22, 'Is the bridge... OPEN?'],
  ]);
  const OTHER_WORDS = srt([[70, 72, 'Nothing like it.']]);

  beforeEach(async () => {
    await openShadowing();
    await recordTake();
    await tap('Almost');
    await tap('Notes on this line');
    await addNote('Rises at the end.');
    for (let depth = 3; depth > 0; depth--) await tap('Back');
    await tap(/^Stage 4/);
    await tap('Manage subtitles');
  });

  it('a new file gets the mastery, take and note on the line with the same words', async () => {
    await pick('Replace English subtitles', 'new.srt', SAME_WORDS);
    await openSentencesAfresh();

    await tap('Is the bridge... OPEN? Almost');
    expect(screen.getByText('Mine · Take 1')).toBeOnTheScreen();
    await tap('Notes on this line');
    expect(screen.getByText('Rises at the end.')).toBeOnTheScreen();
  });

  it('a file without that line says how much would be dropped, and asks', async () => {
    await pick('Replace English subtitles', 'new.srt', OTHER_WORDS);

    expect(
      screen.getByText('The mastery of 1 line will be lost.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('1 take will be deleted.')).toBeOnTheScreen();
    expect(phone.database.count('takes')).toBe(1);
  });

  it('a file that matches only by time is asked about', async () => {
    await pick(
      'Replace English subtitles',
      'new.srt',
      srt([[2, 4, 'Nothing like it.']]),
    );

    expect(screen.getByText(/it may be for another film/)).toBeOnTheScreen();
  });

  it('a replacement that fails at its last step changes nothing', async () => {
    const paths = phone.files.paths();
    phone.database.failNext(/^commit/);

    await pick('Replace English subtitles', 'new.srt', SAME_WORDS);

    expect(phone.files.paths()).toEqual(paths);
    await openSentencesAfresh();
    expect(control(/^Is the bridge open.*Almost$/)).toBeOnTheScreen();
  });

  it('removing the native file leaves the work alone', async () => {
    await tap('Remove subtitles in my language');
    await tap('Remove');
    await openSentencesAfresh();

    await tap('Is the bridge open? Almost');

    expect(screen.getByText('Mine · Take 1')).toBeOnTheScreen();
  });

  describe('removing the English file', () => {
    beforeEach(async () => {
      await tap('Remove English subtitles');
      await tap('Remove');
      await tap('Back');
    });

    it('makes the note a film note that quotes its line', async () => {
      await tap('Notes');

      expect(screen.getByText('This film')).toBeOnTheScreen();
      expect(control('Edit note: Rises at the end.')).toHaveTextContent(
        /^Is the bridge open\?/,
      );
    });

    it('returns the film to stage 1', () => {
      expect(control(/^Stage 1/)).toBeChecked();
    });

    it("removes the take's file", async () => {
      expect(await phone.files.list('films/film/takes')).toEqual([]);
    });
  });
});
