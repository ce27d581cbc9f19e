import { expect, test } from '@playwright/test';
import { logOf } from '../support/hikes';
import { clickControl, openApp, openRoute } from './support/actions';

const measureLineHeight = (page) =>
  page.getByTestId('sketch-line').evaluate((path) => path.getBBox().height);

test.beforeEach(async ({ page }) => {
  await openApp(page, { hikes: logOf('kumotori') });
});

test('the zoom button doubles the size of the sketch', async ({ page }) => {
  await openRoute(page, 'kumotori');
  await page.getByText('Map unavailable offline').waitFor();
  const initialHeight = await measureLineHeight(page);
  await clickControl(page, 'button', 'Zoom in');
  await expect.poll(() => measureLineHeight(page)).toBeCloseTo(initialHeight * 2, 0);
});

test('a pinch enlarges the sketch', async ({ page, context }) => {
  await openRoute(page, 'kumotori');
  await page.getByText('Map unavailable offline').scrollIntoViewIfNeeded();
  const initialHeight = await measureLineHeight(page);
  const { y } = await page.getByTestId('sketch').boundingBox();

  const session = await context.newCDPSession(page);
  for (let radius = 20; radius <= 120; radius += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: radius === 20 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { x: 195 - radius, y: y + 150 },
        { x: 195 + radius, y: y + 150 },
      ],
    });
  }
  await expect.poll(() => measureLineHeight(page)).toBeGreaterThan(initialHeight * 1.5);
});

test('an approximate line has a note', async ({ page }) => {
  await openRoute(page, 'sukai');
  await expect(page.getByText(/This line is approximate/)).toBeVisible();
});

test('a fit based on one hike has a caveat', async ({ page }) => {
  await openRoute(page, 'odake');
  await expect(page.getByTestId('fit-caveat-odake')).toHaveText(
    'This rests on fewer than 3 hikes.',
  );
});

test('the values after a summit are predicted', async ({ page }) => {
  await openRoute(page, 'takao-omotesando');
  await expect(page.getByTestId('what-if')).toContainText(/Lv 5 →Lv 3.*40 →27\.5/);
});

test('past hikes of the route are listed', async ({ page }) => {
  await openRoute(page, 'kumotori');
  await expect(page.getByTestId('past-hikes')).toContainText('5 Jan 2025');
});
