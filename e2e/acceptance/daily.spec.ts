import { getDailyItem } from '@/domain/daily/items';

import { expect, openApp, test } from '../support';

test.use({ timezoneId: 'America/Chicago' });

test('acceptance 10: the Daily arrives at the chosen time and Reveal shows the answer', async ({
  page,
}) => {
  const { body, answer = '' } = getDailyItem('2027-01-10');
  const notification = page.getByRole('button', { name: /^Notification: Daily · First check/ });
  await page.clock.install({ time: '2027-01-10T09:00:00-06:00' });
  await openApp(page);
  await page.getByRole('tab', { name: 'Settings' }).click();

  await page.clock.pauseAt('2027-01-10T09:14:00-06:00');
  await page.getByLabel('Daily time').fill('09:15');
  await expect(page.getByRole('button', { name: 'Allow notifications' })).toBeHidden();
  await page.clock.fastForward('00:58');
  await expect(notification).toBeHidden();
  await page.clock.fastForward('00:02');
  await expect(notification).toContainText(body);
  await expect(notification).not.toContainText(answer);
  await page.clock.resume();

  await notification.click();
  await expect(page.getByText('Sunday, January 10')).toBeVisible();
  await expect(page.getByText(answer)).toBeHidden();
  await page.getByRole('button', { name: 'Reveal' }).click();
  await expect(page.getByText(answer)).toBeVisible();
});
