import { expect, openApp, openTab, signIn, test } from '../support';

test('acceptance 11: signing in on a fresh install recovers the logbook and Pro', async ({
  page,
  backend,
}) => {
  await openApp(page);

  await signIn(page, backend, 'pro@example.com');

  await expect(page.getByRole('button', { name: /pro@example\.com/ })).toContainText('Pro');
  await expect(page.getByText(/^Active through /)).toBeVisible();
  await openTab(page, 'Logbook');
  await expect(page.getByText('Car stalls between floors 3 and 4')).toBeVisible();
  await expect(page.getByText('Left handrail slows under load')).toBeVisible();
});
