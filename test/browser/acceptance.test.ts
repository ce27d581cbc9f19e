import { expect, test } from '@playwright/test';
import { PNG } from 'pngjs';
import { ROUTES } from '../../src/services/catalogue';
import { logOf } from '../support/hikes';
import {
  clickControl,
  closeSheet,
  deleteAllData,
  downloadFile,
  openApp,
  openHikeForm,
  openRoute,
  openTab,
  saveHikeForm,
} from './support/actions';
import { expectHome, measureLightFraction, readChartPoints } from './support/assertions';

const GREEN = 'rgb(20, 108, 58)';
const RED = 'rgb(179, 38, 30)';
const EMPTY_HOME = {
  level: 'Lv 1',
  title: 'Beginner',
  stamina: '0',
  technique: '0',
  altitude: '0',
  hint: 'Log a hike to see your level grow.',
};

const getRouteRows = (page) => page.getByTestId(/^route-row-/);

test('acceptance 1: skipping onboarding shows the empty Home', async ({ page }) => {
  await page.goto('/');
  await page.getByTestId('onboarding-skip').click();
  await expectHome(page, EMPTY_HOME);
});

test('acceptance 2: a summit of Kumotori gives 40/30/50, Lv 5 and its card', async ({ page }) => {
  await page.goto('/');
  for (let panelIndex = 0; panelIndex < 3; panelIndex++)
    await page.getByTestId('onboarding-next').click();
  await page.getByTestId('hike-route').click();
  await page.getByTestId('picker-search').fill('くもとり');
  await page.getByTestId('pick-kumotori').click();
  await saveHikeForm(page);
  await page.reload();

  await expectHome(page, { stamina: '40', technique: '30', altitude: '50', level: 'Lv 5' });
  await expect(page.getByTestId(/^suggestion-/)).toHaveCount(3);
  await openTab(page, 'cards');
  await page.getByTestId('card-firstSummit-kumotori').click();
  await expect(page.getByTestId('share-card')).toContainText('Mt. Kumotori');
});

test('acceptance 3: a retreat on Kumotori gives 20/15/25', async ({ page }) => {
  await openApp(page);
  await openHikeForm(page, 'kumotori');
  await clickControl(page, 'radio', 'Turned back');
  await saveHikeForm(page);
  await openTab(page, 'home');
  await expectHome(page, { stamina: '20', technique: '15', altitude: '25' });
});

test('acceptance 4: snow on Akadake gives technique 69', async ({ page }) => {
  await openApp(page);
  await openHikeForm(page, 'akadake');
  await clickControl(page, 'checkbox', 'Snow on the trail');
  await saveHikeForm(page);
  await openTab(page, 'home');
  await expectHome(page, { technique: '69' });
});

test('acceptance 5: region and fit filters apply, and clearing them restores 50 routes', async ({
  page,
}) => {
  await openApp(page, { hikes: logOf('kumotori') });
  await openTab(page, 'routes');
  for (const [testId, option] of [
    ['filter-region', 'Tanzawa & Hakone'],
    ['filter-fit', 'Suitable'],
  ]) {
    await page.getByTestId(testId).click();
    await clickControl(page, 'checkbox', option);
    await closeSheet(page);
  }

  await expect(getRouteRows(page)).toHaveCount(4);
  for (const row of await getRouteRows(page).all()) {
    await expect(row).toContainText('Tanzawa & Hakone');
    await expect(row.getByText('Suitable')).toHaveCSS('color', GREEN);
  }
  await clickControl(page, 'button', 'Clear filters');
  await expect(page.getByText('50 routes')).toBeVisible();
});

test('acceptance 6: descending ascent puts the largest ascent first', async ({ page }) => {
  const [expectedRoute] = ROUTES.toSorted((a, b) => b.ascentM - a.ascentM);
  await openApp(page);
  await openTab(page, 'routes');
  await page.getByTestId('sort-menu').click();
  await clickControl(page, 'radio', 'Ascent');
  await clickControl(page, 'radio', 'Descending');
  await closeSheet(page);
  await expect(getRouteRows(page).first()).toHaveAttribute(
    'data-testid',
    `route-row-${expectedRoute.id}`,
  );
});

test('acceptance 7: a favourite survives a restart', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'routes');
  await clickControl(page, 'button', /^Add Mt. Kobo/);
  await page.getByRole('button', { name: /^Remove Mt. Kobo/ }).waitFor();
  await page.reload();
  await openTab(page, 'routes');
  await clickControl(page, 'checkbox', 'Favourites');
  await expect(getRouteRows(page)).toHaveText([/Mt. Kobo/]);
});

test('acceptance 8: Compare shows each gap in its colour', async ({ page }) => {
  await openApp(page, { hikes: logOf('kumotori') });
  await openTab(page, 'routes');
  await page.getByTestId('route-search').fill('tanigawa');
  await page.getByTestId('route-row-tanigawa-tenjin').click({ delay: 900 });
  await page.getByTestId('route-row-tanigawa-nishiguro').click({ delay: 900 });
  await page.getByTestId('compare-open').click();

  for (const [testId, text, color] of [
    ['gap-stamina-tanigawa-tenjin', '+20', GREEN],
    ['gap-technique-tanigawa-tenjin', '−5', RED],
    ['gap-altitude-tanigawa-tenjin', '+0', GREEN],
    ['gap-stamina-tanigawa-nishiguro', '+10', GREEN],
    ['gap-technique-tanigawa-nishiguro', '−25', RED],
    ['gap-altitude-tanigawa-nishiguro', '+0', GREEN],
  ]) {
    await expect(page.getByTestId(testId)).toHaveText(text);
    await expect(page.getByTestId(testId)).toHaveCSS('color', color);
  }
});

test('acceptance 9: deleting the earlier of two hikes recomputes the chart', async ({ page }) => {
  const hikes = logOf('kumotori', 'takao-omotesando');
  await openApp(page, { hikes });
  await openTab(page, 'history');
  expect(await readChartPoints(page)).toHaveLength(2);
  await expect(page.getByTestId('chart-values')).toContainText(/Lv 3.*27\.5.*17\.5.*30/);

  await page.getByTestId(`hike-row-${hikes[0].id}`).click();
  await page.getByTestId('hike-delete').click();
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('chart-values')).toContainText(/Lv 2.*15.*5.*10/);
  expect(await readChartPoints(page)).toHaveLength(1);
});

test('acceptance 10: a shared card is a PNG with values, title and search pointer', async ({
  page,
}) => {
  await openApp(page, { hikes: logOf('kumotori') });
  await page.getByTestId('share-profile').click();
  const card = page.getByTestId('share-card');
  const cardBox = await card.boundingBox();
  const image = PNG.sync.read(await downloadFile(page, 'share-confirm'));
  expect(image).toMatchObject({ width: 1080, height: 1350 });

  // Text is light on a dark background, so its region of the PNG must contain both.
  for (const text of [
    '40',
    '30',
    '50',
    'High-Altitude Hiker',
    'Search “Mitsumine” in your app store',
  ]) {
    const textBox = await card.getByText(text, { exact: true }).boundingBox();
    const lightFraction = measureLightFraction(image, cardBox, textBox);
    expect(lightFraction, text).toBeGreaterThan(0.04);
    expect(lightFraction, text).toBeLessThan(0.5);
  }
});

test('acceptance 11: offline, the route line is drawn with a notice', async ({ page, context }) => {
  await page.goto('/?sample&tiles');
  await page.getByTestId('home-level').waitFor();
  await context.setOffline(true);
  await openRoute(page, 'kumotori');
  await expect(page.getByText('Map unavailable offline')).toBeVisible();
  await expect(page.getByTestId('sketch-line')).toHaveAttribute('d', /^M[\d. ]+(L[\d. ]+){20,}$/);
});

test('acceptance 12: deleting all data returns to the empty state', async ({ page }) => {
  await openApp(page, {
    hikes: logOf('kumotori'),
    favorites: [{ routeId: 'kobo', addedAt: '2025-01-01T00:00:00.000Z' }],
  });
  await deleteAllData(page);
  await expectHome(page, EMPTY_HOME);
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});
