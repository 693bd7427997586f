import { expect, openApp, test } from './support';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await page.getByRole('tab', { name: 'Settings' }).click();
});

test('shows the defaults and the app version', async ({ page }) => {
  await expect(page.getByRole('switch', { name: 'Daily reminder' })).toBeChecked();
  await expect(page.getByLabel('Daily time')).toHaveValue('07:00');
  await expect(page.getByText('1.0×')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'System' })).toBeChecked();
  await expect(page.getByText(/^Hoistwise \d+\.\d+\.\d+$/)).toBeVisible();
});

test('changes survive a restart', async ({ page }) => {
  await page.getByLabel('Daily time').fill('05:45');
  await page.getByRole('button', { name: 'Faster voice' }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();

  await page.reload();

  await expect(page.getByLabel('Daily time')).toHaveValue('05:45');
  await expect(page.getByText('1.1×')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('the Dark appearance overrides a light system theme', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'light' });

  await page.getByRole('radio', { name: 'Dark' }).click();

  await expect(page.getByText('Voice speed')).toHaveCSS('color', 'rgb(241, 245, 249)');
});

test('turning the Daily off cancels its notifications', async ({ page }) => {
  const getScheduledCount = () => page.evaluate(() => fakeNotifications.scheduled.length);
  await page.getByRole('button', { name: 'Allow notifications' }).click();
  await expect.poll(getScheduledCount).toBe(30);

  await page.getByRole('switch', { name: 'Daily reminder' }).click();

  await expect.poll(getScheduledCount).toBe(0);
});

test('a denied permission shows a hint, and the Daily stays on the Console', async ({ page }) => {
  await page.evaluate(() => (fakeNotifications.shouldGrantPermission = false));

  await page.getByRole('button', { name: 'Allow notifications' }).click();

  await expect(page.getByText('Notifications are off for Hoistwise.')).toBeVisible();
  await page.getByRole('tab', { name: 'Console' }).click();
  await expect(page.getByRole('button', { name: /^Daily · / })).toBeVisible();
});

test('after consent is withdrawn, a request asks for it before sending', async ({
  page,
  fakeModel,
}) => {
  page.once('dialog', (dialog) => dialog.accept());
  await page.getByRole('button', { name: 'Withdraw AI consent' }).click();

  await page.getByRole('tab', { name: 'Console' }).click();
  await page.getByLabel('Describe the problem').fill('Doors reopen at the lobby');
  await page.getByRole('button', { name: 'GET DIAGNOSIS' }).click();

  await expect(page.getByRole('button', { name: 'Agree and continue' })).toBeVisible();
  expect(await fakeModel.listRequests()).toEqual([]);
});
