import { expect, type Page, test as base } from '@playwright/test';

import {
  control,
  dragAcross,
  pickFile,
  SAMPLE,
  shown,
  tap,
  textFile,
} from '../learner';

/** Every journey also fails on anything that the page throws or warns of. */
const test = base.extend({
  page: async ({ page }, provide) => {
    const complaints: string[] = [];
    page.on('pageerror', error => complaints.push(error.message));
    page.on('console', message => {
      if (['error', 'warning'].includes(message.type()))
        complaints.push(message.text());
    });
    await provide(page);
    expect(complaints).toEqual([]);
  },
});

const currentLine = (page: Page) =>
  page.locator('[aria-selected=true]').filter({ hasText: /^0:/ });

async function openSample(page: Page) {
  await page.goto('/preview.html');
  await tap(page, /^The Last Ferry/);
}

test('a new film, looped on the way, earns one lap that outlasts a reload', async ({
  page,
}) => {
  await page.goto('/preview.html?empty');
  await tap(page, 'Add film');
  await pickFile(page, 'Choose video', SAMPLE.video);
  await pickFile(page, 'Choose English subtitles', SAMPLE.english);
  await pickFile(page, 'Choose subtitles in my language', SAMPLE.spanish);
  await expect(shown(page, /^13 lines/)).toHaveCount(2);
  await tap(page, 'Save');

  await tap(page, 'Start lap');
  await tap(page, /^Speed/);
  await tap(page, '1.5×');
  await tap(page, 'Show lines');
  await tap(page, /^Not quite/);
  await expect(shown(page, 'Looping · 3')).toBeVisible();
  await tap(page, 'Back to lap');
  await expect(shown(page, '1 of 100')).toBeVisible({ timeout: 90_000 });

  await page.reload();
  await expect(shown(page, '1 / 100 laps')).toBeVisible();
});

test('a drag to the end is warned of, voids the lap and can be undone', async ({
  page,
}) => {
  await openSample(page);
  await tap(page, 'Start lap');

  await dragAcross(page.getByRole('slider'), 0.05, 0.95);
  await expect(shown(page, 'Too far: ends this lap')).toBeVisible();
  await page.mouse.up();
  await expect(shown(page, 'No lap this time')).toBeVisible();
  await tap(page, 'Undo');

  await expect(shown(page, /^Valid coverage/)).toBeVisible();
});

test('a take from the microphone is compared, outlasts a reload and plays', async ({
  page,
}) => {
  async function openLine() {
    await openSample(page);
    await tap(page, 'Sentences');
    await tap(page, /^Not quite/);
  }
  await openLine();

  await tap(page, 'Record');
  await expect(shown(page, '● Recording')).toBeVisible();
  await page.waitForTimeout(2500);
  await tap(page, 'Stop');
  await expect(page.getByRole('img', { name: /^Pace, \d of 3/ })).toBeVisible();

  await openLine();
  await expect(
    page.getByRole('img', { name: "The actor's voice" }),
  ).toBeVisible();
  await expect(page.getByRole('img', { name: 'Your voice' })).toBeVisible();
  await tap(page, 'Play mine');
  await expect(
    page.getByRole('img', { name: 'Your voice' }).getByTestId('playhead'),
  ).toBeVisible();
  await expect(control(page, 'Play mine')).toHaveAttribute(
    'aria-selected',
    'false',
  );
});

test('a desktop window frames the app as a phone, or as a tablet', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1440, height: 900 });
  await page.goto('/preview.html');
  const app = page.frameLocator('iframe');
  await app.getByRole('button', { name: 'The Last Ferry' }).click();
  await app.getByRole('button', { name: 'Start lap' }).click();
  await expect(app.getByText('Lap 13 · Line by line')).toBeVisible();

  await page.getByLabel('Tablet').check();

  await expect(app.getByText('Sentences · 13')).toBeVisible();
});

test('a double tap does not answer the question that it opens', async ({
  page,
}) => {
  // At this size, "Delete everything" appears under the finger.
  await page.setViewportSize({ width: 375, height: 667 });
  await page.goto('/preview.html');
  await tap(page, 'Settings');

  await control(page, 'Delete all data').dblclick({
    position: { x: 250, y: 15 },
  });

  await expect(shown(page, 'Delete all data?')).toBeVisible();
});

test('a double tap on "Back to lap" does not loop the line that appears beneath', async ({
  page,
}) => {
  await openSample(page);
  await tap(page, 'Start lap');
  await tap(page, /^Not quite/);

  await control(page, 'Back to lap').dblclick({ delay: 40 });

  await expect(shown(page, /^Looping/)).toBeHidden();
});

test("a tablet's list follows the film after it is turned and turned back", async ({
  page,
}) => {
  const cues = Array.from({ length: 290 }, (_, index) => {
    const at = (ms: number) =>
      new Date(index * 200 + ms).toISOString().slice(11, 23);
    return `${at(0)} --> ${at(190)}\nLine ${index} is long enough to wrap in the narrow panel.\n`;
  });
  await page.setViewportSize({ width: 1180, height: 820 });
  await page.goto('/preview.html?empty');
  await tap(page, 'Add film');
  await pickFile(page, 'Choose video', SAMPLE.video);
  await pickFile(
    page,
    'Choose English subtitles',
    textFile('many.srt', cues.join('\n')),
  );
  await expect(shown(page, /^290 lines/)).toBeVisible();
  for (const button of ['Save', /^Stage 3/, 'Start lap', 'Pause'])
    await tap(page, button);
  await dragAcross(page.getByRole('slider'), 0.1, 0.8);
  await page.mouse.up();

  await page.setViewportSize({ width: 820, height: 1180 });
  await expect(currentLine(page)).toBeInViewport();
  await page.setViewportSize({ width: 1180, height: 820 });

  await expect(currentLine(page)).toBeInViewport();
});

test('a sheet follows the finger down, and closes when it is let go', async ({
  page,
}) => {
  await openSample(page);
  await tap(page, 'Film menu');
  const title = page.getByRole('dialog').getByRole('heading');
  await title.hover();
  const { x, y } = (await title.boundingBox())!;

  await page.mouse.down();
  await page.mouse.move(x + 100, y + 150, { steps: 10 });
  await expect
    .poll(async () => (await title.boundingBox())!.y)
    .toBeGreaterThan(y + 100);
  await page.mouse.up();

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('Sentences keeps the last line practised in view', async ({ page }) => {
  const lastLine = currentLine(page);
  await page.setViewportSize({ width: 375, height: 667 });
  await openSample(page);
  await tap(page, 'Sentences');
  await tap(page, /^Not quite/);
  for (let step = 0; step < 9; step++) await tap(page, 'Next line');

  await tap(page, 'Back');
  await expect(lastLine).toBeInViewport();

  await tap(page, 'Mastered');
  await tap(page, 'All');
  await expect(lastLine).toBeInViewport();
});
