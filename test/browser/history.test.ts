import { expect, test } from '@playwright/test';
import { dayAfter, hikeOf, logOf } from '../support/hikes';
import {
  clickControl,
  openApp,
  openHikeForm,
  openTab,
  readStoredValue,
  saveHikeForm,
} from './support/actions';
import { readChartPoints } from './support/assertions';
import { findBrokenText } from './support/layoutChecks';

async function openHistory(page, hikes) {
  await openApp(page, { hikes });
  await openTab(page, 'history');
}

test('the x axis is proportional to time', async ({ page }) => {
  await openHistory(
    page,
    [0, 10, 100].map((dayCount) => hikeOf('kobo', dayAfter('2025-01-01', dayCount))),
  );
  const [first, second, third] = await readChartPoints(page);
  expect((second - first) / (third - first)).toBeCloseTo(0.1, 2);
});

test('tapping the chart shows the values of the nearest date', async ({ page }) => {
  await openHistory(page, logOf('kumotori', 'kobo'));
  await page.getByTestId('chart').tap({ position: { x: 30, y: 50 } });
  await expect(page.getByTestId('chart-values')).toContainText(/^5 Jan 2025.*Lv 5/);
});

test('a button steps to the earlier date', async ({ page }) => {
  await openHistory(page, logOf('kumotori', 'kobo'));
  await clickControl(page, 'button', 'Earlier date');
  await expect(page.getByTestId('chart-values')).toContainText(/^5 Jan 2025.*Lv 5/);
});

test('editing a date moves its chart point and its card date', async ({ page }) => {
  await openHistory(page, logOf('kumotori'));
  await page.getByTestId(/^hike-row-/).click();
  await page.getByTestId('hike-date').fill('2019/3/2');
  await saveHikeForm(page);

  await expect(page.getByTestId('chart-values')).toContainText('2 Mar 2019');
  await openTab(page, 'cards');
  await expect(page.getByTestId('card-firstSummit-kumotori')).toContainText('2 Mar 2019');
});

test('500 dates at 320 points have no clipped or overlapping labels', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openHistory(
    page,
    Array.from({ length: 500 }, (_, index) => hikeOf('kobo', dayAfter('2016-01-01', index * 7))),
  );
  await expect(page.getByTestId('chart-dates')).toContainText('Jan 2016');
  expect(await page.evaluate(findBrokenText)).toEqual([]);
});

test('a double tap on Save stores one hike', async ({ page }) => {
  await openApp(page);
  await openHikeForm(page, 'kobo');
  await page.getByTestId('hike-save').dblclick();
  await page.getByTestId('hike-save').waitFor({ state: 'detached' });
  expect(await readStoredValue(page, 'hikes')).toHaveLength(1);
});

test('a decrease after a save is shown with its cause', async ({ page }) => {
  await openApp(page, { hikes: logOf('kumotori') });
  await openHikeForm(page, 'takao-omotesando');
  await saveHikeForm(page);
  await expect(page.getByTestId('what-changed')).toContainText(
    /Lv 5 →Lv 3.*first 3 hikes are averaged/,
  );
});
