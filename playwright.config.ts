import { defineConfig } from '@playwright/test';

import { previewConfig } from './e2e/browser';
import { MICROPHONE_FILE } from './e2e/journeys/makeMicrophoneFile';

export default defineConfig(
  previewConfig([
    '--use-fake-ui-for-media-stream',
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-audio-capture=${MICROPHONE_FILE}`,
  ]),
  {
    testDir: 'e2e/journeys',
    globalSetup: './e2e/journeys/makeMicrophoneFile.ts',
  },
);
