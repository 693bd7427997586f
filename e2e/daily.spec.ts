import { getDailyItem } from '@/domain/daily/items';

import { expect, openApp, test } from './support';

const FIRST_CHECK = getDailyItem('2027-01-10');

test.use({ timezoneId: 'America/Chicago' });

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: '2027-01-10T09:00:00-06:00' });
  await openApp(page);
});

test('the Daily and the past week open offline', async ({ page, context }) => {
  const earlierItem = getDailyItem('2027-01-08');
  await context.setOffline(true);

  await page.getByRole('button', { name: FIRST_CHECK.body }).click();
  await page.getByRole('button', { name: earlierItem.title }).click();

  await expect(page.getByText(earlierItem.body)).toBeVisible();
});

test('a revealed answer stays revealed after a restart', async ({ page }) => {
  await page.getByRole('button', { name: FIRST_CHECK.body }).click();
  await page.getByRole('button', { name: 'Reveal' }).click();

  await page.reload();

  await expect(page.getByText(FIRST_CHECK.answer!)).toBeVisible();
});

test('the permission is first requested from the Daily screen', async ({ page }) => {
  await page.getByRole('button', { name: FIRST_CHECK.body }).click();
  expect(await page.evaluate(() => fakeNotifications.permissionRequestCount)).toBe(0);

  await page.getByRole('button', { name: 'Allow notifications' }).click();

  await expect.poll(() => page.evaluate(() => fakeNotifications.scheduled.length)).toBe(30);
});

test('a notification that launches the app opens its item above the Console', async ({ page }) => {
  await page.goto('/?notification=2027-01-09');
  await expect(page.getByText(getDailyItem('2027-01-09').body)).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByLabel('Describe the problem')).toBeVisible();
});

for (const path of ['/daily/2027-02-30', '/unknown']) {
  test(`${path} leads back to the Console`, async ({ page }) => {
    await page.goto(path);

    await page.getByRole('button', { name: 'Go to the Console' }).click();

    await expect(page.getByLabel('Describe the problem')).toBeVisible();
  });
}

test('a screen that fails to render leads back to the Console, with the draft', async ({
  page,
}) => {
  await page.getByLabel('Describe the problem').fill('Doors reopen at the lobby');
  // The Daily screen formats the reminder time while it renders.
  await page.evaluate(() => {
    // eslint-disable-next-line no-extend-native
    Date.prototype.toLocaleTimeString = () => {
      throw new RangeError('Injected render failure');
    };
  });

  await page.getByRole('button', { name: FIRST_CHECK.body }).click();
  await page.getByRole('button', { name: 'Back to the Console' }).click();

  await expect(page.getByLabel('Describe the problem')).toHaveValue('Doors reopen at the lobby');
});
