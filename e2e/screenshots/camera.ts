import { test as base } from '@playwright/test';
import type { TFunction } from 'i18next';

import { i18n } from '../../src/i18n/index';

const SETTLE_MS = 500;

export interface Look {
  insets: { top?: number; bottom?: number };
  textScale: number;
}

interface Camera {
  t: TFunction;
  shoot(name: string): Promise<void>;
}

export const test = base.extend<Look & Camera>({
  insets: [{}, { option: true }],
  textScale: [1, { option: true }],

  t: ({ locale }, provide) => provide(i18n.getFixedT(locale ?? 'en')),

  shoot: async ({ page, insets, textScale }, provide, { project }) => {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });

    await provide(async name => {
      await page.evaluate(scaleText, textScale);
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({
        path: `screenshots/${project.name}/${name}.png`,
      });
    });
  },
});

/** A browser has no setting for text size alone, so this rewrites the style sheet. */
function scaleText(scale: number) {
  const rules = [...document.styleSheets].flatMap(sheet => [...sheet.cssRules]);
  for (const { style } of rules as CSSStyleRule[]) {
    for (const property of ['fontSize', 'lineHeight'] as const) {
      if (style?.[property]?.endsWith('px')) {
        style[property] = `calc(${style[property]} * ${scale})`;
      }
    }
  }
}

export const starting = (text: string) => new RegExp(`^${text}`);
