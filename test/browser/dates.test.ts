import { expect, test } from '@playwright/test';
import {
  clickControl,
  openApp,
  openHikeForm,
  openTab,
  readStoredValue,
  saveHikeForm,
} from './support/actions';

for (const timezoneId of ['Asia/Tokyo', 'America/Los_Angeles', 'Pacific/Kiritimati']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('a calendar date is unchanged by saving, editing and restarting', async ({ page }) => {
      await page.clock.install({ time: '2026-10-11T12:00:00Z' });
      await openApp(page);
      await openHikeForm(page, 'kobo');
      await page.getByTestId('hike-calendar').click();
      await clickControl(page, 'radio', '2018');
      await clickControl(page, 'radio', 'Apr');
      await clickControl(page, 'radio', '1');
      await saveHikeForm(page);

      await page.getByTestId(/^hike-row-/).click();
      await page.getByTestId('hike-note').fill('Edited');
      await saveHikeForm(page);
      await page.reload();
      await openTab(page, 'history');

      await expect(page.getByTestId('chart-values')).toContainText('1 Apr 2018');
      expect(await readStoredValue(page, 'hikes')).toMatchObject([{ date: '2018-04-01' }]);
    });
  });
}

for (const time of ['00:01', '08:59']) {
  test(`at ${time} in Japan, a hike is saved with today's date`, async ({ page }) => {
    await page.clock.setFixedTime(`2026-10-11T${time}:00+09:00`);
    await openApp(page);
    await openHikeForm(page, 'kobo');
    await saveHikeForm(page);
    expect(await readStoredValue(page, 'hikes')).toMatchObject([{ date: '2026-10-11' }]);
  });
}
