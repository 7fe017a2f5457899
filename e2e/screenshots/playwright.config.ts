import { defineConfig } from '@playwright/test';

import { previewConfig } from '../browser';
import type { Look } from './camera';

const SMALL = { viewport: { width: 375, height: 667 }, insets: { top: 20 } };
const TALL = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 28 },
};
const ANDROID = {
  viewport: { width: 360, height: 800 },
  insets: { top: 28, bottom: 48 },
};
const NOTCHED = {
  viewport: { width: 375, height: 812 },
  insets: { top: 50, bottom: 34 },
};
const TABLET = {
  viewport: { width: 1180, height: 820 },
  insets: { top: 24, bottom: 20 },
};
const UPRIGHT_TABLET = { ...TABLET, viewport: { width: 820, height: 1180 } };
const DARK = { colorScheme: 'dark' } as const;

export default defineConfig<Look>(previewConfig(), {
  fullyParallel: true,
  outputDir: '../../test-results',
  use: { deviceScaleFactor: 1.5 },
  projects: [
    { name: 'tall-light', use: TALL },
    { name: 'tall-dark', use: { ...TALL, ...DARK } },
    { name: 'android-light', use: ANDROID },
    { name: 'android-german', use: { ...ANDROID, ...DARK, locale: 'de' } },
    { name: 'notched-dark', use: { ...NOTCHED, ...DARK } },
    { name: 'notched-japanese', use: { ...NOTCHED, locale: 'ja' } },
    { name: 'small-light', use: SMALL },
    { name: 'small-german', use: { ...SMALL, ...DARK, locale: 'de' } },
    { name: 'small-japanese', use: { ...SMALL, locale: 'ja' } },
    { name: 'small-large-text', use: { ...SMALL, textScale: 1.3 } },
    { name: 'tablet-light', use: TABLET },
    { name: 'tablet-upright', use: { ...UPRIGHT_TABLET, ...DARK } },
  ],
});
