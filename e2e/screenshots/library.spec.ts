import { pickFile, SAMPLE, shown, tap, textFile } from '../learner';
import { starting, test } from './camera';

const LONG_TITLE =
  'The Extraordinarily Long Voyage of the Last Ferry Across the Northern Sound 1984';
const LONG_CUE = `1
00:00:03,000 --> 00:00:09,000
If you had told me, all those years ago,
that I would still be standing on this pier,

2
00:00:09,100 --> 00:00:12,000
waiting for a boat, I would have laughed.
`;

test('adding and looking after a film', async ({ page, t, shoot }) => {
  await page.goto('/preview.html?empty');
  await page.getByText(t('library.emptyTitle')).waitFor();
  await shoot('library-empty');

  await tap(page, t('library.addFilm'));
  await shoot('add-empty');
  await pickFile(page, t('import.chooseVideo'), textFile('ferry.mkv', 'x'));
  await shoot('add-refused');
  await pickFile(page, t('import.chooseVideo'), SAMPLE.video);
  await page.getByText('H.264 ·').waitFor();
  await pickFile(page, t('subtitles.english.choose'), SAMPLE.english);
  await pickFile(
    page,
    t('subtitles.native.choose'),
    textFile('ferry.ko.srt', 'Hello'),
  );
  await shoot('add-filled');

  await tap(page, t('subtitles.english.remove'));
  await page.getByRole('textbox').fill(LONG_TITLE);
  await tap(page, t('common.save'));
  await page.getByText(t('film.stageNeeds.english')).waitFor();
  await shoot('home-long-title');

  await tap(page, t('notes.title'));
  await shoot('notes-empty');
  await tap(page, t('common.back'));
  await tap(page, t('lines.title'));
  await shoot('sentences-empty');
  await tap(page, t('lines.addSubtitles'));
  await shoot('subtitles-empty');
  await pickFile(
    page,
    t('subtitles.english.choose'),
    textFile('long.srt', LONG_CUE),
  );
  await page.getByText('long.srt').waitFor();
  await tap(page, t('common.back'));
  await tap(page, starting('If you had'));
  await page.getByTestId('original').waitFor();
  await shoot('shadowing-long-line');
  await tap(page, t('shadowing.wholeSentence'));
  await tap(page, t('shadowing.record'));
  await shown(page, t('shadowing.meters.pace')).waitFor();
  await shoot('shadowing-sentence');
  await page.evaluate(() => {
    navigator.mediaDevices.enumerateDevices = async () => [
      { kind: 'audioinput' } as MediaDeviceInfo,
    ];
  });
  await tap(page, t('shadowing.record'));
  await shown(page, t('shadowing.micDenied')).waitFor();
  await shoot('shadowing-mic-denied');
  await tap(page, t('common.back'));
  await tap(page, t('common.back'));

  await tap(page, t('film.menu'));
  await shoot('home-menu');
  await tap(page, t('film.rename'));
  await shoot('home-rename');
  await tap(page, t('common.cancel'));
  await tap(page, t('film.menu'));
  await tap(page, t('common.delete'));
  await shoot('home-delete');

  await page.evaluate(async () => {
    const storage = await navigator.storage.getDirectory();
    await storage.removeEntry('empty', { recursive: true });
  });
  await page.reload();
  await page.getByText(t('film.videoMissing')).waitFor();
  await shoot('library-missing');
  await tap(page, starting(LONG_TITLE));
  await shoot('home-missing');
});

test('notes, subtitles and settings', async ({ page, t, shoot }) => {
  await page.goto('/preview.html');
  await page.getByText('The Last Ferry').waitFor();
  await shoot('library');
  await tap(page, t('settings.title'));
  await shoot('settings');
  await tap(page, starting(t('settings.mySubtitles')));
  await shoot('settings-languages');
  await tap(page, 'Español');
  await tap(page, t('settings.deleteAll'));
  await shoot('settings-delete');
  await tap(page, t('common.cancel'));
  await tap(page, t('common.back'));

  await tap(page, starting('The Last Ferry'));
  await tap(page, t('notes.title'));
  await shoot('notes');
  await tap(page, /The short words/);
  await shoot('notes-editor');
  await tap(page, t('notes.delete'));
  await shoot('notes-delete');
  await tap(page, t('common.delete'));
  await tap(page, t('common.back'));

  await tap(page, t('subtitles.title'));
  await page.waitForTimeout(1500);
  await shoot('subtitles');
  await tap(page, t('common.later', { name: t('subtitles.english.name') }));
  await shoot('subtitles-by-hand');
  await tap(page, t('subtitles.english.remove'));
  await shoot('subtitles-remove');
});
