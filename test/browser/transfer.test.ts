import { expect, test } from '@playwright/test';
import { hikeOf } from '../support/hikes';
import { createBackup } from '../support/importing';
import { createRouteGpx } from '../support/tracks';
import {
  chooseFiles,
  clickControl,
  deleteAllData,
  downloadFile,
  openApp,
  openHikeForm,
  openTab,
  readStoredValue,
  saveHikeForm,
} from './support/actions';

const hikes = [
  hikeOf('kumotori', '2024-11-03', { snow: true, note: '=雲海, "最高"\nsecond line' }),
  hikeOf('retired-route', '2025-04-06', { weather: 'fog' }),
];

async function openSettings(page, storedValues) {
  await openApp(page, storedValues);
  await openTab(page, 'settings');
}

async function confirmImport(page) {
  await page.getByTestId('import-confirm').click();
  await page.getByTestId('import-confirm').waitFor({ state: 'detached' });
}

async function runRoundTrip(page, exportTestId) {
  const content = await downloadFile(page, exportTestId);
  await deleteAllData(page);
  await openTab(page, 'settings');
  await chooseFiles(page, { exported: content });
  await confirmImport(page);
}

for (const exportTestId of ['export-backup', 'export-csv']) {
  test(`${exportTestId}, delete all and import restores the hikes`, async ({ page }) => {
    await openSettings(page, { hikes });
    await runRoundTrip(page, exportTestId);
    expect(await readStoredValue(page, 'hikes')).toEqual(hikes);
  });
}

test('a backup restores favourites and the goal', async ({ page }) => {
  const favorites = [{ routeId: 'yari', addedAt: '2025-01-01T00:00:00.000Z' }];
  await openSettings(page, { favorites, settings: { goalRouteId: 'yari' } });
  await runRoundTrip(page, 'export-backup');
  expect(await readStoredValue(page, 'favorites')).toEqual(favorites);
  expect(await readStoredValue(page, 'settings')).toMatchObject({ goalRouteId: 'yari' });
});

test('Settings counts the hikes that are newer than the last backup', async ({ page }) => {
  await openSettings(page, { hikes });
  await downloadFile(page, 'export-backup');
  await openHikeForm(page, 'kobo');
  await saveHikeForm(page);
  await openTab(page, 'settings');
  await expect(page.getByTestId('export-backup')).toContainText(/Last made .* 1 hike is newer/);
});

test.describe('a mixed batch', () => {
  const batch = {
    'backup.json': createBackup(hikes),
    'log.csv': '日付;山名\n2023/8/1;富士山\n04/06/2023;高尾山\n2023/9/1;筑波山\n2023/10/1;剱岳',
    'odake.gpx': createRouteGpx('odake'),
    'plan.gpx': createRouteGpx('kobo', { startTime: null }),
    'truncated.gpx': createRouteGpx('hodo').slice(0, 900),
  };
  const readRouteIds = async (page) =>
    (await readStoredValue(page, 'hikes')).map((hike) => hike.routeId);

  test.beforeEach(async ({ page }) => {
    await openSettings(page, { hikes: hikes.slice(0, 1) });
    await chooseFiles(page, batch);
  });

  test('is sorted into the five groups', async ({ page }) => {
    await expect(page.getByTestId('import-summary').getByRole('group')).toHaveText([
      '2Needs a choice',
      '2Unreadable',
      '3To add',
      '1Already logged',
      '1No matching route',
    ]);
  });

  test('names the file, row and cause of each error', async ({ page }) => {
    await expect(page.getByTestId('import-error')).toHaveText([
      /log.csv · row 3.*04\/06\/2023.*more than one way/,
      /truncated.gpx.*damaged/,
    ]);
  });

  test('adds only the unambiguous hikes by default', async ({ page }) => {
    await confirmImport(page);
    expect(await readRouteIds(page)).toEqual(['kumotori', 'retired-route', 'tsukuba', 'odake']);
  });

  test('adds an ambiguous row once its route is chosen', async ({ page }) => {
    await clickControl(page, 'radio', 'Mt. Fuji – Fujinomiya Trail');
    await confirmImport(page);
    expect(await readRouteIds(page)).toContain('fuji-fujinomiya');
  });

  test('adds an untimed track with the details entered for it', async ({ page }) => {
    await clickControl(page, 'checkbox', /plan.gpx/);
    await page.getByTestId('hike-date').fill('2022/2/2');
    await clickControl(page, 'radio', 'Turned back');
    await page.getByTestId('import-apply').click();
    await confirmImport(page);
    expect(await readStoredValue(page, 'hikes')).toContainEqual(
      expect.objectContaining({ routeId: 'kobo', date: '2022-02-02', outcome: 'retreat' }),
    );
  });

  test('adds nothing the second time', async ({ page }) => {
    await confirmImport(page);
    await openTab(page, 'settings');
    await chooseFiles(page, batch);
    await expect(page.getByTestId('import-confirm')).toHaveText('Nothing to add');
  });
});
