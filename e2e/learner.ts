import type { FileChooser, Locator, Page } from '@playwright/test';

export const SAMPLE = {
  video: 'dev/sample/The.Last.Ferry.mp4',
  english: 'dev/sample/The.Last.Ferry.en.srt',
  spanish: 'dev/sample/The.Last.Ferry.es.srt',
};

type Name = string | RegExp;

/** Whatever can be tapped and has this name, on the screen that is showing. */
export function control(page: Page, name: Name): Locator {
  const options = { name, exact: true };
  return page
    .getByRole('button', options)
    .or(page.getByRole('radio', options))
    .or(page.getByRole('switch', options));
}

export function tap(page: Page, name: Name): Promise<void> {
  return control(page, name).click();
}

export function shown(page: Page, text: Name): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function pickFile(
  page: Page,
  name: Name,
  file: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tap(page, name),
  ]);
  await chooser.setFiles(file);
}

/** Drags between two shares of an area's width, and keeps the finger down. */
export async function dragAcross(
  area: Locator,
  from: number,
  to: number,
): Promise<void> {
  const { mouse } = area.page();
  const { x, y, width, height } = (await area.boundingBox())!;
  await area.hover({ position: { x: width * from, y: height / 2 } });
  await mouse.down();
  await mouse.move(x + width * to, y + height / 2, { steps: 12 });
}

export function textFile(name: string, text: string) {
  return { name, mimeType: 'text/plain', buffer: Buffer.from(text) };
}
