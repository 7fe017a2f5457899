import { screen } from '@testing-library/react-native';

import { ENGLISH, type Script, SPANISH, srt } from '../../../../test/films';
import {
  addLineNote,
  control,
  openFilmHome,
  openShadowing,
  phone,
  pick,
  recordTake,
  restartApp,
  slowDown,
  tap,
  wait,
} from '../../../../test/learner';

async function openSentencesAfresh() {
  await restartApp();
  await tap(/^Low Tide/);
  await tap('Sentences');
}

describe('a replacement that is refused', () => {
  beforeEach(async () => {
    await openFilmHome();
    await tap('Manage subtitles');
    await pick('Replace English subtitles', 'bad.srt', new Uint8Array());
  });

  it('offers no Remove, which would remove the good file', () => {
    expect(screen.queryByLabelText('Remove English subtitles')).toBeNull();
  });

  it('can be skipped', async () => {
    await tap('Skip');

    expect(screen.queryByText('bad.srt')).toBeNull();
    expect(screen.getByText('english.srt')).toBeOnTheScreen();
  });
});

it('counts the same 4 lines as Sentences does, leaving out a sound caption', async () => {
  await openFilmHome({ native: null });

  await tap('Manage subtitles');

  expect(screen.getByText(/^4 lines/)).toBeOnTheScreen();
});

it('asks before a note comes loose, though its line has no other work', async () => {
  await openShadowing();
  await addLineNote('Rises at the end.');
  for (const button of ['Back', 'Back', 'Manage subtitles']) await tap(button);

  await pick('Replace English subtitles', 'new.srt', srt(ENGLISH.slice(1)));

  expect(screen.getByText(/^1 note becomes a film note/)).toBeOnTheScreen();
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
    await addLineNote('Rises at the end.');
    for (let depth = 2; depth > 0; depth--) await tap('Back');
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

  describe('a file that splits the line', () => {
    beforeEach(async () => {
      const halves: Script = [
        [2, 3.2, 'Is the bridge'],
        [3.2, 4, 'open?'],
      ];
      await pick(
        'Replace English subtitles',
        'new.srt',
        srt([...halves, ...ENGLISH.slice(1)]),
      );
      await tap('Back');
    });

    it('gives both halves its mastery', async () => {
      await tap('Sentences');

      expect(
        screen.getAllByRole('button', { name: /puente\? Almost$/ }),
      ).toHaveLength(2);
    });

    it("keeps the note's quote", async () => {
      await tap('Notes');

      expect(screen.getByText('Is the bridge open?')).toBeOnTheScreen();
    });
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

it('drops a file that arrives after the learner has left the screen', async () => {
  await openFilmHome({ native: null });
  await tap('Manage subtitles');
  slowDown('importFile', 5000);
  await pick('Choose subtitles in my language', 'es.srt', srt(SPANISH));

  await tap('Back');
  await wait(6000);

  expect(phone.database.count('subtitle_files')).toBe(1);
});
