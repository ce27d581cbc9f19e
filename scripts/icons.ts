import { chromium } from '@playwright/test';
import { brand, dark } from '../src/theme/palettes';
import { sceneries } from '../src/theme/scenery';
import { launchOptions } from './chromium';

const SIDE = 1024;

const peak = (x: number, top: number, halfWidth: number, fill: string) =>
  `<path d="M${x} ${top}L${x + halfWidth} 70H${x - halfWidth}Z" fill="${fill}" stroke="${fill}" stroke-width="4" stroke-linejoin="round"/>`;

/** Three peaks, one for each axis. */
const mark = [
  `<circle cx="72" cy="29" r="6.5" fill="${sceneries.day.sun}"/>`,
  peak(29, 44, 16, '#2FA393'),
  peak(71, 48, 16, '#2FA393'),
  peak(50, 27, 25, brand.mint),
  `<path d="M50 27L58 40.8L53.5 38.5L50 42L46.5 38.5L42 40.8Z" fill="${dark.text}" stroke="${dark.text}" stroke-width="4" stroke-linejoin="round"/>`,
].join('');

const icons = [
  { path: 'assets/icon.png', background: brand.deep, viewBox: '0 0 100 100' },
  // Android shows only the middle two thirds. The splash screen uses this one too.
  { path: 'assets/adaptive-icon.png', background: 'none', viewBox: '-26 -24 152 152' },
];

async function draw() {
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage({ viewport: { width: SIDE, height: SIDE } });
  for (const { path, background, viewBox } of icons) {
    await page.setContent(
      `<svg viewBox="${viewBox}" style="position:fixed;inset:0;background:${background}">${mark}</svg>`,
    );
    await page.screenshot({ path, omitBackground: background === 'none' });
  }
  await browser.close();
}

void draw();
