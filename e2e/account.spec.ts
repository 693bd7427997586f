import type { Page } from '@playwright/test';

import type { Backend } from '../dev/stack/backend';
import {
  completeSignIn,
  createUniqueEmail,
  expect,
  getDiagnosis,
  openApp,
  openTab,
  queryDatabase,
  signIn,
  STALL_QUESTION,
  submitQuestion,
  test,
} from './support';

let email: string;

async function runDiagnosis(page: Page): Promise<void> {
  await openTab(page, 'Console');
  await getDiagnosis(page);
  await page.getByRole('button', { name: 'Back' }).click();
}

/** Presses an action on the Account screen, accepts its confirmation, and returns that text. */
async function confirmAccountAction(page: Page, name: string): Promise<string> {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: email }).click();
  let message = '';
  page.once('dialog', async (dialog) => {
    message = dialog.message();
    await dialog.accept();
  });
  await page.getByRole('button', { name }).click();
  await expect(page.getByRole('button', { name: /^Sign in/ })).toBeVisible();
  return message;
}

async function countServerRows(backend: Backend, table: string): Promise<number> {
  const sql = `SELECT 1 FROM ${table} JOIN users ON users.id = user_id WHERE email = $1`;
  return (await queryDatabase(backend.databaseUrl, sql, [email])).length;
}

test.beforeEach(async ({ page }) => {
  email = createUniqueEmail();
  await openApp(page);
});

test('a second phone gets the guest session and the used free diagnosis', async ({
  page,
  backend,
  createDevicePage,
}) => {
  await runDiagnosis(page);
  await signIn(page, backend, email);
  const secondPage = await createDevicePage();
  await openApp(secondPage);

  await signIn(secondPage, backend, email);

  await openTab(secondPage, 'Logbook');
  await expect(secondPage.getByText(STALL_QUESTION)).toBeVisible();
  await openTab(secondPage, 'Console');
  await submitQuestion(secondPage);
  await expect(secondPage.getByRole('button', { name: 'Subscribe' })).toBeVisible();
});

test('sign-out syncs, revokes the token and hides the logbook', async ({ page, backend }) => {
  await signIn(page, backend, email);
  await runDiagnosis(page);

  const warning = await confirmAccountAction(page, 'Sign out');

  expect(warning).toBe('');
  expect(await countServerRows(backend, 'sessions')).toBe(1);
  await expect.poll(() => countServerRows(backend, 'auth_tokens')).toBe(0);
  await openTab(page, 'Logbook');
  await expect(page.getByText(/No sessions yet/)).toBeVisible();
});

test('changes pending at sign-out are announced, and sync at the next sign-in', async ({
  page,
  backend,
}) => {
  await signIn(page, backend, email);
  await page.route('**/sessions/*', (route) => route.abort());
  await runDiagnosis(page);

  const warning = await confirmAccountAction(page, 'Sign out');

  expect(warning).toContain('Changes to 1 session haven’t synced');
  await page.unrouteAll();
  await signIn(page, backend, email);
  await expect.poll(() => countServerRows(backend, 'sessions')).toBe(1);
});

test('a refused token opens Sign-in and loses no pending change', async ({ page, backend }) => {
  await signIn(page, backend, email);
  await page.route('**/sessions/*', (route) => route.abort());
  await runDiagnosis(page);
  const sql = 'DELETE FROM auth_tokens USING users WHERE users.id = user_id AND email = $1';
  await queryDatabase(backend.databaseUrl, sql, [email]);
  await page.unrouteAll();

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Sign in again' })).toBeVisible();
  await completeSignIn(page, backend, email);
  await expect.poll(() => countServerRows(backend, 'sessions')).toBe(1);
});

test('account deletion mentions the subscription and erases the account', async ({
  page,
  backend,
}) => {
  await signIn(page, backend, email);
  await runDiagnosis(page);

  const confirmation = await confirmAccountAction(page, 'Delete account');

  expect(confirmation).toContain('cancel that separately');
  const sql = 'SELECT 1 FROM users WHERE email = $1';
  expect(await queryDatabase(backend.databaseUrl, sql, [email])).toEqual([]);
  await openTab(page, 'Logbook');
  await expect(page.getByText(/No sessions yet/)).toBeVisible();
});
