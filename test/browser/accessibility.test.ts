import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { openApp, openTab } from './support/actions';
import {
  applyFontScale,
  findBrokenText,
  findSmallTargets,
  waitUntilSettled,
} from './support/layoutChecks';
import { runTour, TOUR_HIKES } from './support/tour';

test.describe.configure({ timeout: 300_000 });

/** Expects `findProblems` to return an empty array on every screen, including empty and error states. */
async function expectNoProblems(page, findProblems) {
  async function checkScreen(screenName) {
    await page.evaluate(waitUntilSettled);
    expect.soft(await findProblems(), screenName).toEqual([]);
  }

  await openApp(page, { hikes: 'not an array' });
  await page.getByTestId('retry-loading').waitFor();
  await checkScreen('unreadable');

  await openApp(page, { hikes: [] });
  for (const tabName of ['home', 'history', 'cards']) {
    await openTab(page, tabName);
    await checkScreen(`empty-${tabName}`);
  }

  await openApp(page, { hikes: TOUR_HIKES });
  await runTour(page, checkScreen);
}

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

for (const [colorScheme, locale] of [
  ['light', 'en-US'],
  ['dark', 'ja-JP'],
]) {
  test.describe(`${colorScheme}, ${locale}`, () => {
    test.use({ colorScheme, locale, viewport: { width: 320, height: 640 } });

    test('axe finds no serious or critical violation', async ({ page }) => {
      await expectNoProblems(page, () => findSeriousViolations(page));
    });

    test('no text is clipped or overlapping at 320 points with 200% text', async ({ page }) => {
      await page.addInitScript(applyFontScale, 2);
      await expectNoProblems(page, () => page.evaluate(findBrokenText));
    });
  });
}

test('every touch target is at least 44 points', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await expectNoProblems(page, () => page.evaluate(findSmallTargets));
});
