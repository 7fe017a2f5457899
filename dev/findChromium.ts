import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const PROGRAM_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome',
  'chrome.exe',
];

/** The CHROMIUM_PATH setting, or else Chromium or Chrome on PATH. */
export function findChromium(): string {
  const setting: string | undefined = process.env.CHROMIUM_PATH;
  const searchPath: string = process.env.PATH ?? '';

  if (setting) {
    if (existsSync(setting)) return setting;
    throw new Error(`CHROMIUM_PATH is ${setting}, which does not exist.`);
  }

  const found = PROGRAM_NAMES.flatMap(name =>
    searchPath.split(delimiter).map(folder => join(folder, name)),
  ).find(path => existsSync(path));
  if (found) return found;

  throw new Error(
    'Found no Chromium or Chrome on PATH. Install one, or set CHROMIUM_PATH to its program file.',
  );
}
