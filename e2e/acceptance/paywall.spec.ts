import { expect, test } from '../support';
import { consumeFreeDiagnosis, PAID_QUESTION } from '../support/paywall';
import { submitQuestion } from '../support/session';

test('acceptance 2: the Paywall opens after the free diagnosis', async ({ page, fakeModel }) => {
  await consumeFreeDiagnosis(page);

  await submitQuestion(page, PAID_QUESTION);

  await expect(page.getByRole('heading', { name: 'Hoistwise Pro' })).toBeVisible();
  await expect(page.getByText('$19.99 a month')).toBeVisible();
  await expect(page.getByText('After a 7-day free trial')).toBeVisible();
  for (const name of ['Subscribe', 'Restore purchases', 'Sign in']) {
    await expect(page.getByRole('button', { name, exact: true })).toBeEnabled();
  }
  expect(await fakeModel.listRequests()).toHaveLength(1);
});
