import { chromium } from '@playwright/test';
import fs from 'node:fs';
import path from 'node:path';

import { HERO_GRADIENT } from '../../src/config/palettes';
import { getLaunchOptions } from './chromium';
import { ROOT_DIRECTORY } from './environment';
import { runMain } from './runMain';

interface IconVariant {
  file: string;
  sizePx: number;
  /** The logo's width as a percentage of the icon's. Masked icons need a wider margin. */
  logoPercent: number;
  background: 'none' | 'square' | 'rounded';
}

const VARIANTS: IconVariant[] = [
  { file: 'assets/icon.png', sizePx: 1024, logoPercent: 66, background: 'square' },
  { file: 'assets/adaptive-icon.png', sizePx: 1024, logoPercent: 46, background: 'none' },
  { file: 'assets/splash-icon.png', sizePx: 512, logoPercent: 66, background: 'rounded' },
  { file: 'assets/favicon.png', sizePx: 48, logoPercent: 80, background: 'rounded' },
  { file: 'public/icon-192.png', sizePx: 192, logoPercent: 66, background: 'rounded' },
  { file: 'public/icon-512.png', sizePx: 512, logoPercent: 66, background: 'rounded' },
  { file: 'public/icon-maskable.png', sizePx: 512, logoPercent: 60, background: 'square' },
];

const GRADIENT = `linear-gradient(135deg, ${HERO_GRADIENT.join(', ')})`;

runMain(async () => {
  const logo = fs.readFileSync(path.join(ROOT_DIRECTORY, 'assets/logo.svg'), 'utf8');
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage();
  for (const { file, sizePx, logoPercent, background } of VARIANTS) {
    await page.setViewportSize({ width: sizePx, height: sizePx });
    await page.setContent(`
      <style>
        body { margin: 0 }
        svg { width: ${logoPercent}vw }
        div {
          display: grid; place-items: center; height: 100vh;
          background: ${background === 'none' ? 'none' : GRADIENT};
          border-radius: ${background === 'rounded' ? 22 : 0}%;
        }
      </style>
      <div>${logo}</div>`);
    await page.screenshot({
      path: path.join(ROOT_DIRECTORY, file),
      omitBackground: background !== 'square',
    });
  }
  await browser.close();
});
