import type { PlaywrightTestConfig } from '@playwright/test';

import { findChromium } from '../dev/findChromium';

const PORT = process.env.PORT ?? '8099';
const ORIGIN = `http://localhost:${PORT}`;

/** Drives Chromium against the preview, starting its server unless one is on that port. */
export function previewConfig(flags: string[] = []): PlaywrightTestConfig {
  return {
    reporter: 'list',
    timeout: 180_000,
    expect: { timeout: 15_000 },
    use: {
      baseURL: ORIGIN,
      viewport: { width: 390, height: 844 },
      actionTimeout: 30_000,
      launchOptions: {
        executablePath: findChromium(),
        args: ['--autoplay-policy=no-user-gesture-required', ...flags],
      },
    },
    webServer: {
      command: 'npm run dev',
      // Asking for the bundle builds it before the first test's clock starts.
      url: `${ORIGIN}/dev/index.bundle?platform=web&dev=true&lazy=true`,
      env: { PORT, CI: '1' },
      reuseExistingServer: true,
      timeout: 600_000,
    },
  };
}
