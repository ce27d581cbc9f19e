import { logOf } from '../../support/hikes';
import { createRouteGpx } from '../../support/tracks';
import { chooseFiles, closeSheet, goBack, openRoute, openTab } from './actions';

export const TOUR_HIKES = logOf('kintoki', 'retired-route', 'tsukuba', 'daibosatsu', 'nasu-chausu');

const IMPORT_FILES = {
  'log.csv': 'date,route\n2015/8/1,富士山\n04/06/2015,高尾山\n2015/9/1,筑波山\n2015/10/1,剱岳',
  'track.gpx': createRouteGpx('odake', { startTime: '2015-05-01T22:00:00Z' }),
};

/** Visits every screen and overlay, starting and ending on Home, and awaits `onScreen(name)` on each. */
export async function runTour(page, onScreen = async (_name) => {}) {
  const clickTestId = (testId) => page.getByTestId(testId).click();

  async function visitScreen(testId, leaveScreen) {
    await clickTestId(testId);
    await onScreen(testId);
    await leaveScreen?.(page);
  }

  await visitScreen('tab-home');
  await visitScreen('home-altitude', goBack);
  await visitScreen('share-profile', goBack);

  await openTab(page, 'routes');
  await page.getByTestId('route-search').fill('');
  await onScreen('tab-routes');
  for (const testId of ['filter-region', 'filter-fit', 'filter-level', 'sort-menu']) {
    await visitScreen(testId, closeSheet);
  }

  await openRoute(page, 'sukai');
  await onScreen('route-detail');
  await visitScreen('set-goal', goBack);
  await visitScreen('log-this-route');
  await visitScreen('hike-route', closeSheet);
  await visitScreen('hike-calendar', closeSheet);
  await goBack(page);

  // The first click only adds the route. Later clicks open Compare.
  await clickTestId('add-to-compare');
  if (await page.getByTestId('add-to-compare').isVisible()) await clickTestId('add-to-compare');
  await clickTestId('compare-column-1');
  await page.getByTestId('picker-search').fill('daibosatsu');
  await visitScreen('pick-daibosatsu', goBack);
  await goBack(page);

  await visitScreen('tab-history');
  await visitScreen('tab-cards');
  await visitScreen('card-summitCount-1', goBack);
  await visitScreen('card-summitCount-10', goBack);

  await visitScreen('tab-settings');
  for (const testId of ['open-calculation', 'open-safety', 'open-privacy']) {
    await visitScreen(testId, goBack);
  }
  await visitScreen('delete-all', closeSheet);

  await chooseFiles(page, IMPORT_FILES);
  await page.getByTestId('import-confirm').waitFor();
  await onScreen('import-preview');
  await page
    .getByRole('button', { name: /^(Change|変更)$/ })
    .first()
    .click();
  await onScreen('import-edit');
  await closeSheet(page);
  await goBack(page);

  await visitScreen('replay-onboarding');
  for (const stepNumber of [2, 3, 4]) {
    await clickTestId('onboarding-next');
    await onScreen(`onboarding-${stepNumber}`);
  }
  await visitScreen('onboarding-skip');
}
