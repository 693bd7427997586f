import type { Page } from '@playwright/test';

import type { BillingScenario } from '../dev/services/billing';
import type { Backend } from '../dev/stack/backend';
import {
  type Account,
  completeSignIn,
  createProAccount,
  createUniqueEmail,
  expect,
  openApp,
  requestJson,
  signIn,
  signInThroughApi,
  test,
} from './support';
import { consumeFreeDiagnosis, PAID_QUESTION, selectBillingScenario } from './support/paywall';
import {
  fillMeasurement,
  getButton,
  getDiagnosis,
  getVisibleText,
  openTab,
  submitQuestion,
  waitForReport,
} from './support/session';

async function openPaywall(page: Page, scenario: BillingScenario = 'success'): Promise<void> {
  await consumeFreeDiagnosis(page);
  await selectBillingScenario(page, scenario);
  await submitQuestion(page, PAID_QUESTION);
}

/** Presses `buttonName` on the Paywall and signs in to a new account when asked. */
async function pressAndSignIn(page: Page, backend: Backend, buttonName: string): Promise<Account> {
  const account = await signInThroughApi(backend);
  await getButton(page, buttonName).click();
  await completeSignIn(page, backend, account.email);
  return account;
}

async function fetchProActive(backend: Backend, { headers }: Account): Promise<boolean> {
  return (await requestJson<Account['user']>('GET', `${backend.apiUrl}/me`, { headers })).proActive;
}

function readStorePurchase(page: Page): Promise<{ purchaseToken: string; isFinished: boolean }> {
  return page.evaluate(() => JSON.parse(localStorage.getItem('dev.billing.purchase') ?? 'null'));
}

async function expectReportForPaidQuestion(page: Page): Promise<void> {
  await waitForReport(page);
  await expect(getVisibleText(page, `“${PAID_QUESTION}”`)).toBeVisible();
}

test('subscribing signs the user in and continues the request', async ({ page, backend }) => {
  await openPaywall(page);

  const account = await pressAndSignIn(page, backend, 'Subscribe');

  await expectReportForPaidQuestion(page);
  expect(await fetchProActive(backend, account)).toBe(true);
  expect(await readStorePurchase(page)).toMatchObject({ isFinished: true });
});

test('subscribing continues a request that adds evidence', async ({ page, backend, fakeModel }) => {
  await openApp(page);
  await getDiagnosis(page);
  await getButton(page, 'Add evidence').click();
  await fillMeasurement(page, 'brake coil voltage', '0', 'V');
  await getButton(page, 'Narrow the answer').click();

  await pressAndSignIn(page, backend, 'Subscribe');

  await waitForReport(page);
  expect((await fakeModel.listRequests()).at(-1)?.body).toContain('brake coil voltage');
});

test('restoring moves the purchase to the signed-in account', async ({ page, backend }) => {
  const previousOwner = await createProAccount(backend);
  const purchase = {
    store: 'apple',
    purchaseToken: `fake:${previousOwner.user.id}`,
    isFinished: true,
  };
  await page.addInitScript(
    (value) => localStorage.setItem('dev.billing.purchase', value),
    JSON.stringify(purchase),
  );
  await openPaywall(page);

  await pressAndSignIn(page, backend, 'Restore purchases');

  await expectReportForPaidQuestion(page);
  expect(await fetchProActive(backend, previousOwner)).toBe(false);
});

test('restoring without a purchase says so', async ({ page, backend }) => {
  await openPaywall(page);

  await pressAndSignIn(page, backend, 'Restore purchases');

  await expect(page.getByText('Nothing to restore')).toBeVisible();
});

test('a cancelled purchase keeps the question on the Console', async ({ page, backend }) => {
  await openPaywall(page, 'cancelled');

  await pressAndSignIn(page, backend, 'Subscribe');

  await expect(page.getByText('Purchase cancelled')).toBeVisible();
  await getButton(page, 'Close').click();
  await expect(page.getByLabel('Describe the problem')).toHaveValue(PAID_QUESTION);
});

test('a failed purchase grants nothing and can be retried', async ({ page, backend }) => {
  await openPaywall(page, 'failure');

  const account = await pressAndSignIn(page, backend, 'Subscribe');

  await expect(page.getByRole('alert')).toContainText('The purchase didn’t go through');
  expect(await fetchProActive(backend, account)).toBe(false);
  await selectBillingScenario(page, 'success');
  await getButton(page, 'Subscribe').click();
  await expectReportForPaidQuestion(page);
});

test('a user who is not eligible subscribes without a trial', async ({ page, backend }) => {
  await openPaywall(page, 'not_eligible');

  await expect(page.getByText(/No free trial/)).toBeVisible();
  await expect(page.getByText(/day free trial|trial ends/)).toBeHidden();
  await pressAndSignIn(page, backend, 'Subscribe');
  await expectReportForPaidQuestion(page);
});

test('a pending purchase continues the request once approved', async ({ page, backend }) => {
  await openPaywall(page, 'pending');
  await pressAndSignIn(page, backend, 'Subscribe');
  await expect(page.getByText('Waiting for approval')).toBeVisible();

  await selectBillingScenario(page, 'success');

  await expectReportForPaidQuestion(page);
});

test('a subscriber who signs in through Subscribe is not charged', async ({ page, backend }) => {
  const { email } = await createProAccount(backend);
  await openPaywall(page);

  await getButton(page, 'Subscribe').click();
  await completeSignIn(page, backend, email);

  await expectReportForPaidQuestion(page);
  expect(await readStorePurchase(page)).toBeNull();
});

test('leaving Sign-in buys nothing', async ({ page }) => {
  await openPaywall(page);
  await getButton(page, 'Subscribe').click();
  await expect(page.getByLabel('Email address')).toBeVisible();

  await page.goBack();

  await expect(page.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
  expect(await readStorePurchase(page)).toBeNull();
});

test('an interrupted purchase completes at the next launch', async ({ page, backend }) => {
  await openPaywall(page);
  const account = await pressAndSignIn(page, backend, 'Sign in');
  await backend.api.kill();
  await getButton(page, 'Subscribe').click();
  await expect(page.getByText('Activating')).toBeVisible();
  expect(await readStorePurchase(page)).toMatchObject({ isFinished: false });
  await page.goto('about:blank');
  await backend.api.start();
  expect(await fetchProActive(backend, account)).toBe(false);

  await page.goto('/');

  await expect.poll(() => readStorePurchase(page)).toMatchObject({ isFinished: true });
  await getButton(page, 'GET DIAGNOSIS').click();
  await expectReportForPaidQuestion(page);
});

test('an expired subscription stops new requests only', async ({ page, backend }) => {
  await openPaywall(page);
  const { headers } = await pressAndSignIn(page, backend, 'Subscribe');
  await expectReportForPaidQuestion(page);
  const { purchaseToken } = await readStorePurchase(page);

  await requestJson('POST', `${backend.apiUrl}/billing/purchases`, {
    headers,
    body: { store: 'apple', purchaseToken: `${purchaseToken}:expired` },
  });

  await getButton(page, 'Back').click();
  await openTab(page, 'Settings');
  await expect(page.getByText(/^Ended /)).toBeVisible();
  await openTab(page, 'Logbook');
  await expect(page.getByRole('button', { name: PAID_QUESTION }).first()).toBeVisible();
  await openTab(page, 'Console');
  await submitQuestion(page, 'Brake chatters on release');
  await expect(page.getByRole('button', { name: 'Subscribe' })).toBeVisible();
});

test('subscribing from Settings returns there with Pro', async ({ page, backend }) => {
  await openApp(page);
  await signIn(page, backend, createUniqueEmail());
  await page.getByRole('button', { name: 'Get Hoistwise Pro' }).click();

  await getButton(page, 'Subscribe').click();

  await expect(page.getByText(/^Active through /)).toBeVisible();
});
