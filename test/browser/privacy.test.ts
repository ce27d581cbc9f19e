import { expect, test } from '@playwright/test';
import { downloadFile, openApp } from './support/actions';
import { runTour, TOUR_HIKES } from './support/tour';

test('a tour of the whole app makes no request to another host', async ({ page, baseURL }) => {
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));

  await openApp(page, { hikes: TOUR_HIKES });
  await runTour(page);
  await page.getByTestId('share-profile').click();
  await downloadFile(page, 'share-confirm');
  expect([...origins]).toEqual([baseURL]);
});
