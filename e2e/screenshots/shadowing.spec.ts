import { control, dragAcross, shown, tap } from '../learner';
import { starting, test } from './camera';

test('shadowing a line', async ({ page, t, shoot }) => {
  await page.goto('/preview.html');
  await tap(page, starting('The Last Ferry'));
  await tap(page, t('lines.title'));
  await page
    .getByRole('button')
    .filter({ hasText: /^0:\d\d/ })
    .first()
    .click();
  await shown(page, t('shadowing.meters.pace')).waitFor();
  await shoot('shadowing-sample');
  await tap(page, t('lines.next'));
  await page.getByTestId('original').waitFor();
  await shoot('shadowing-first');

  await tap(page, t('shadowing.record'));
  await page.waitForTimeout(1000);
  await shoot('shadowing-recording');
  await page.waitForTimeout(800);
  await tap(page, t('shadowing.stop'));
  await shown(page, t('shadowing.meters.pace')).waitFor();
  await shoot('shadowing-compared');

  await tap(page, t('shadowing.takes'));
  await shoot('shadowing-takes');
  await page.getByRole('radio').first().click();
  await dragAcross(page.getByTestId('original'), 0.1, 0.45);
  await page.mouse.up();
  await tap(page, new RegExp(t('shadowing.hideText')));
  await shoot('shadowing-phrase');
  await tap(page, t('shadowing.showText'));
  await tap(page, t('shadowing.trim.open'));
  await tap(page, t('common.later', { name: t('shadowing.trim.end') }));
  await shoot('shadowing-trim');
  await tap(page, t('common.done'));

  await tap(page, t('common.back'));
  await shoot('sentences');
  await control(page, starting(t('shadowing.mastery')))
    .first()
    .click();
  await shoot('sentences-mastery');
  await tap(page, t('lines.mastery.almost'));
  await tap(page, t('lines.search'));
  await page.getByRole('textbox').fill('zebra');
  await shoot('sentences-no-match');
});
