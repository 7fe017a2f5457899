import { screen } from '@testing-library/react-native';

import { ENGLISH, numberedLines, SPANISH, srt } from '../../../../test/films';
import {
  control,
  openEmptyLibrary,
  phone,
  pick,
  slowDown,
  tap,
  type,
  wait,
} from '../../../../test/learner';
import { makeVideo } from '../../../../test/makeVideo';

const bytesOf = (text: string) => new TextEncoder().encode(text);
const pickVideo = async () =>
  pick('Choose video', 'Low.Tide.2019.1080p.mp4', await makeVideo());

async function openAddFilm(options?: Parameters<typeof openEmptyLibrary>[0]) {
  await openEmptyLibrary(options);
  await tap('Add film');
}

describe('the video', () => {
  it('is described', async () => {
    await openAddFilm();

    await pickVideo();

    expect(
      screen.getByText('2 min · H.264 · 1 audio track · 0.1 MB'),
    ).toBeOnTheScreen();
  });

  it('gives the film a tidy title', async () => {
    await openAddFilm();

    await pickVideo();

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Low Tide');
  });

  it.each([
    ['ios', /^This file is empty/, async () => new Uint8Array()],
    [
      'ios',
      /^Part of this file is missing/,
      async () => (await makeVideo()).slice(0, -2000),
    ],
    [
      'ios',
      /^This format can't be played/,
      () => makeVideo({ pictureCodec: 'VP9' }),
    ],
    [
      'ios',
      /no picture on iPhone/,
      () => makeVideo({ pictureCodec: 'HEVC (hev1)' }),
    ],
    [
      'android',
      /sound is AC-3/,
      () => makeVideo({ soundTracks: [{ language: 'en', codec: 'AC-3' }] }),
    ],
  ] as const)(
    'is refused on %s with %s, leaving nothing behind',
    async (system, message, make) => {
      await openAddFilm({ system });
      phone.files.offer('film.mp4', await make(), {
        isTemporary: system === 'ios',
      });

      await tap('Choose video');

      expect(screen.getByText(message)).toBeOnTheScreen();
      expect([phone.files.paths(), phone.files.temporaryCount()]).toEqual([
        [],
        0,
      ]);
    },
  );

  it('is refused if this phone has no decoder for it', async () => {
    await openAddFilm();
    phone.state.showsEveryPicture = false;

    await pick(
      'Choose video',
      'film.mp4',
      await makeVideo({ pictureCodec: 'HEVC' }),
    );

    expect(
      screen.getByText("This device can't show this file's HEVC picture."),
    ).toBeOnTheScreen();
  });

  it('is refused aloud, for a screen reader', async () => {
    await openAddFilm();

    await pick('Choose video', 'film.mp4', new Uint8Array());

    expect(phone.state.announcements).toEqual([
      'This file is empty. Download or copy it again.',
    ]);
  });

  it.each([
    ['ios', /^Shadowing will have no waveforms/],
    ['android', /main AC-3 track, so another track plays/],
  ] as const)(
    'with AC-3 sound and an AAC commentary is warned of on %s',
    async (system, warning) => {
      const soundTracks = [
        { language: 'en', codec: 'AC-3' as const },
        { language: 'en', isDefault: false },
      ];
      await openAddFilm({ system });

      await pick('Choose video', 'film.mp4', await makeVideo({ soundTracks }));

      expect(screen.getByText(warning)).toBeOnTheScreen();
    },
  );

  it('says how much space to free', async () => {
    await openAddFilm();
    phone.files.setFreeBytes(850e6);
    phone.files.offer('film.mp4', await makeVideo(), { sizeBytes: 2e9 });

    await tap('Choose video');

    expect(
      screen.getByText('Free up 1.2 GB, then choose it again.'),
    ).toBeOnTheScreen();
  });

  it('says so when the copy fails', async () => {
    await openAddFilm();
    phone.files.failNextCopy();

    await pickVideo();

    expect(screen.getByText("This file couldn't be copied.")).toBeOnTheScreen();
  });

  it('is stored once, however often it is chosen again', async () => {
    await openAddFilm();
    await pickVideo();
    await pickVideo();

    await tap('Save');

    expect(
      phone.files.paths().filter(path => path.includes('/video/')),
    ).toHaveLength(1);
  });

  it('is removed when the learner leaves in the middle of its copy', async () => {
    await openAddFilm();
    slowDown('importFile', 5000);
    await pickVideo();
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();

    await tap('Back');
    await tap('Discard');
    await wait(5000);

    expect(phone.files.paths()).toEqual([]);
  });
});

describe('subtitles', () => {
  beforeEach(() => openAddFilm());

  it('that fail show their cause', async () => {
    await pick(
      'Choose English subtitles',
      'film.srt',
      bytesOf('<!DOCTYPE html><html></html>'),
    );

    expect(screen.getByText(/This is a web page/)).toBeOnTheScreen();
  });

  it('that fail can be skipped', async () => {
    await pick('Choose English subtitles', 'film.srt', bytesOf('Hello'));

    await tap('Skip');

    expect(screen.queryByText('film.srt')).toBeNull();
  });

  it.each([
    ['Spanish', true, SPANISH],
    ['English', false, ENGLISH],
  ])(
    'in %s in the English slot are called out: %s',
    async (_, isCalledOut, script) => {
      await pick('Choose English subtitles', 'film.srt', srt(script));

      expect(screen.queryByText(/doesn't seem to be in English/) !== null).toBe(
        isCalledOut,
      );
    },
  );

  it('over the size limit are refused with that limit', async () => {
    phone.files.offer('film.srt', srt(ENGLISH), { sizeBytes: 30e6 });

    await tap('Choose English subtitles');

    expect(
      screen.getByText('This file is over the limit of 20 MB for subtitles.'),
    ).toBeOnTheScreen();
  });

  it('say how many broken cues were left out', async () => {
    const text =
      '1\n00:00:01,000 --> 00:00:02,000\nOne.\n\n2\n00:00:03,000 --> soon\nTwo.\n';

    await pick('Choose English subtitles', 'film.srt', bytesOf(text));

    expect(
      screen.getByText('1 unreadable line was left out.'),
    ).toBeOnTheScreen();
  });

  it('in two languages fill both slots', async () => {
    const bilingual = numberedLines(30).map(([start, end, text]) => [
      start,
      end,
      `다리가 열려 있나요?\n${text}`,
    ]);

    await pick(
      'Choose English subtitles',
      'film.srt',
      srt(bilingual as typeof ENGLISH),
    );

    expect(
      screen.getAllByText(
        'This file has both languages, and was split in two.',
      ),
    ).toHaveLength(2);
    expect(control('Subtitle language, 한국어')).toBeOnTheScreen();
  });

  it('get their language from their text when their name does not say', async () => {
    await pick(
      'Choose subtitles in my language',
      'film.srt',
      srt([[1, 3, '这座桥现在开着吗？我们什么时候可以过去？']]),
    );

    expect(control('Subtitle language, 简体中文')).toBeOnTheScreen();
  });

  it('that are 7 s late are matched to the English ones', async () => {
    await pickVideo();
    await pick('Choose English subtitles', 'en.srt', srt(numberedLines(30)));
    await pick(
      'Choose subtitles in my language',
      'es.srt',
      srt(numberedLines(30, { word: 'Frase', lateBy: 7 })),
    );
    await tap('Save');

    await tap('Sentences');

    expect(control('Line number 3. Frase number 3. New')).toBeOnTheScreen();
  });
});

it('does not save a blank title', async () => {
  await openAddFilm();
  await pickVideo();

  await type('Title', '  ');

  expect(screen.getByText('Give the film a title.')).toBeOnTheScreen();
  expect(control('Save')).toBeDisabled();
});

it('keeps the form after a failed save, so that Save works next time', async () => {
  await openAddFilm();
  await pickVideo();
  await pick('Choose subtitles in my language', 'es.srt', srt(SPANISH));
  phone.database.failNext(/insert into "cues"/);
  await tap('Save');
  expect(screen.getByText(/^That couldn't be saved/)).toBeOnTheScreen();

  await tap('Save');

  expect(control('Start lap')).toBeOnTheScreen();
  expect(phone.files.paths().map(path => path.split('/')[2])).toEqual([
    'still',
    'subtitles',
    'video',
  ]);
});

it('does not save while a subtitle file is still arriving', async () => {
  await openAddFilm();
  await pickVideo();
  slowDown('importFile', 5000);

  await pick('Choose English subtitles', 'en.srt', srt(ENGLISH));

  expect(control('Save')).toBeDisabled();
});
