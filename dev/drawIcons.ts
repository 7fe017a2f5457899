// Draws the icons and splash pictures in assets/. From the project's root:
// npx esbuild dev/drawIcons.ts --bundle --platform=node --packages=external | node
import { chromium } from '@playwright/test';

import { findChromium } from './findChromium';

const SIDE_PX = 1024;

const COLUMN_HEIGHTS = [1, 3, 5, 2, 4];
// In steps of the logo's grid.
const SQUARE_SIDE = 0.84;
const CORNER_RADIUS = 0.23;
const LOGO_SIDE = COLUMN_HEIGHTS.length - 1 + SQUARE_SIDE;

const CREAM = '#F4EFE3';
const LIGHT = ['#35588A', '#7C5CBF', '#D0664A', '#3F8B7B', '#C58B1B'];
const DARK = ['#5B86C4', '#B59CEB', '#E07A5F', '#4CAF9A', '#FFD166'];
const WHITE = COLUMN_HEIGHTS.map(() => '#FFFFFF');

// How much of a picture's side the logo takes. Android keeps only a circle:
// 66/108 of an adaptive icon's side, and 192 dp of the splash screen.
const IOS_SHARE = 0.64;
const ADAPTIVE_SHARE = 0.42;
const SPLASH_SHARE = 1;

interface IconFile {
  name: string;
  colours: string[];
  share: number;
  ground?: string;
}

const ICON_FILES: IconFile[] = [
  { name: 'icon', colours: LIGHT, share: IOS_SHARE, ground: CREAM },
  { name: 'icon-dark', colours: DARK, share: IOS_SHARE },
  { name: 'icon-adaptive', colours: LIGHT, share: ADAPTIVE_SHARE },
  { name: 'icon-monochrome', colours: WHITE, share: ADAPTIVE_SHARE },
  { name: 'splash-light', colours: LIGHT, share: SPLASH_SHARE },
  { name: 'splash-dark', colours: DARK, share: SPLASH_SHARE },
];

function drawSvg({ colours, share, ground = 'none' }: IconFile): string {
  const squares = COLUMN_HEIGHTS.flatMap((height, column) =>
    Array.from({ length: height }, (_, row) => {
      const y = row + (COLUMN_HEIGHTS.length - height) / 2;
      return `<rect x="${column}" y="${y}" rx="${CORNER_RADIUS}"
        width="${SQUARE_SIDE}" height="${SQUARE_SIDE}" fill="${colours[column]}"/>`;
    }),
  );
  const side = LOGO_SIDE / share;
  const corner = (LOGO_SIDE - side) / 2;

  return `<svg viewBox="${corner} ${corner} ${side} ${side}"
    style="position: fixed; inset: 0; background: ${ground}">${squares.join('')}</svg>`;
}

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({
    viewport: { width: SIDE_PX, height: SIDE_PX },
  });

  for (const picture of ICON_FILES) {
    await page.setContent(drawSvg(picture));
    await page.screenshot({
      path: `assets/${picture.name}.png`,
      omitBackground: true,
    });
  }
  await browser.close();
}

void drawIcons();
