import { control, dragAcross, shown, tap } from '../learner';
import { starting, test } from './camera';

test('a lap', async ({ page, viewport, t, shoot }) => {
  async function setSpeed(speed: number) {
    await tap(page, starting(t('player.speed')));
    await tap(page, t('player.times', { speed }));
  }

  await page.goto('/preview.html?ios');
  await tap(page, starting('The Last Ferry'));
  await tap(page, t('film.startLap'));
  await tap(page, starting(`${t('player.subtitles')},`));
  await shoot('player-sheet');
  await tap(page, t('player.modes.both.name'));
  await setSpeed(1.5);
  await page.waitForTimeout(7000);
  await tap(page, t('player.loopThisLine'));
  await page.waitForTimeout(2500);
  await shoot('player-looping');

  const { width, height } = viewport!;
  await tap(page, t('player.fullScreen'));
  if (width < 600) await page.setViewportSize({ width: height, height: width });
  await shoot('player-full-screen');
  await control(page, t('player.showControls')).waitFor();
  await shoot('player-full-screen-faded');
  await tap(page, t('player.showControls'));
  await tap(page, t('player.leaveFullScreen'));
  await page.setViewportSize({ width, height });
  await tap(page, t('player.backToLap'));

  await tap(page, t('player.audioOnly'));
  await shoot('player-listening');
  await tap(page, t('player.audioOnly'));
  await tap(page, t('player.pause'));
  await setSpeed(1.75);
  await shoot('player-too-fast');
  await setSpeed(1.5);

  await dragAcross(page.getByRole('slider'), 0.4, 0.97);
  await shoot('player-drag-warning');
  await page.mouse.up();
  await shoot('player-skipped');
  await tap(page, t('player.play'));
  await shown(page, t('player.end.void')).waitFor();
  await shoot('player-no-lap');
  await tap(page, t('common.undo'));

  await tap(page, t('common.back'));
  await shoot('home');
  await page.getByRole('radio').first().click();
  await shoot('home-change-stage');
  await tap(page, t('common.cancel'));
  await tap(page, /\d\s?%/);
  await tap(page, starting(`${t('player.subtitles')},`));
  await tap(page, t('player.modes.none.name'));
  await shoot('player-folded');
  await shown(page, t('player.end.counted')).waitFor({ timeout: 90_000 });
  await page.waitForTimeout(4000);
  await shoot('player-counted');
});
