import { createServer } from 'node:http';
import { chromium, type Page } from '@playwright/test';
import sirv from 'sirv';
import { launchOptions, PHONE } from './chromium';

const PORT = 4819;
const OUTPUT_PATH = 'docs/screens.png';
const SETTLE_TIME_MS = 1000;

/** Returns base64 screenshots of the main screens, with the sample hikes. */
async function captureScreens(page: Page): Promise<string[]> {
  const images: string[] = [];

  async function clickAndCapture(testId: string) {
    await page.getByTestId(testId).click();
    await page.waitForTimeout(SETTLE_TIME_MS);
    images.push((await page.screenshot()).toString('base64'));
  }

  async function searchRoutes(query: string) {
    await page.goto(`http://127.0.0.1:${PORT}/?sample`);
    await page.getByTestId('tab-routes').click();
    await page.getByTestId('route-search').fill(query);
  }

  await searchRoutes('');
  for (const testId of ['tab-home', 'tab-history', 'tab-routes']) await clickAndCapture(testId);
  await searchRoutes('Tanigawa');
  await clickAndCapture('route-row-tanigawa-tenjin');
  await searchRoutes('Fuji');
  await page.getByTestId('route-row-fuji-yoshida').click();
  await clickAndCapture('set-goal');
  return images;
}

async function writeScreenshotStrip() {
  const server = createServer(sirv('dist/web')).listen(PORT, '127.0.0.1');
  const browser = await chromium.launch(launchOptions);
  const images = await captureScreens(await browser.newPage(PHONE));

  const page = await browser.newPage();
  const imageTags = images.map(
    (image) => `<img style="border-radius: 24px" src="data:image/png;base64,${image}">`,
  );
  await page.setContent(
    `<main style="display: inline-flex; gap: 16px">${imageTags.join('')}</main>`,
  );
  await page.locator('main').screenshot({ path: OUTPUT_PATH, omitBackground: true });

  await browser.close();
  server.close();
}

void writeScreenshotStrip();
