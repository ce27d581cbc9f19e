import { expect, test } from '@playwright/test';
import { openApp, openRoute, openTab, saveHikeForm } from './support/actions';

async function setGoal(page, routeId) {
  await openApp(page);
  await openRoute(page, routeId);
  await page.getByTestId('set-goal').click();
}

test('logging the first step shortens the plan', async ({ page }) => {
  const steps = page.getByTestId(/^goal-step-/);
  await setGoal(page, 'kumotori');
  await expect(steps).toHaveCount(9);

  await steps.first().click();
  await page.getByTestId('log-this-route').last().click();
  await saveHikeForm(page);
  await openTab(page, 'home');
  await page.getByTestId('home-goal').click();
  await expect(page.getByTestId('goal-status')).toHaveText('8 steps bring it within reach');
  await expect(steps).toHaveCount(8);
});

test('a goal within reach says so', async ({ page }) => {
  await setGoal(page, 'kobo');
  await expect(page.getByTestId('goal-status')).toHaveText('It is already within reach');
});

test('an unreachable goal names the axis that stays short', async ({ page }) => {
  await setGoal(page, 'daikiretto');
  await expect(
    page.getByText('Your technique can reach 80, short of the 90 that a stretch needs.'),
  ).toBeVisible();
});

test('a removed goal leaves Home', async ({ page }) => {
  await openApp(page, { settings: { goalRouteId: 'kobo' } });
  await page.getByTestId('home-goal').click();
  await page.getByTestId('remove-goal').click();
  await expect(page.getByTestId('home-goal')).toHaveCount(0);
});
