import type { Page } from '@playwright/test';

import {
  createUniqueEmail,
  expect,
  openApp,
  openSignIn,
  queryDatabase,
  readSignInCode,
  requestSignInCode,
  test,
} from './support';

let email: string;

async function enterWrongCode(page: Page, validCode: string): Promise<void> {
  const response = page.waitForResponse('**/auth/verify');
  await page.getByLabel('Sign-in code').fill(validCode === '000000' ? '111111' : '000000');
  await response;
  await expect(page.getByRole('alert')).toBeVisible();
}

function expectSignedIn(page: Page): Promise<void> {
  return expect(page.getByRole('button', { name: email })).toBeVisible();
}

test.beforeEach(async ({ page }) => {
  email = createUniqueEmail();
  await openApp(page);
  await openSignIn(page);
});

test('a pasted code signs in, and the sign-in survives a restart', async ({ page, backend }) => {
  const code = await requestSignInCode(page, backend, email);

  await page.keyboard.insertText(`${code} is your Hoistwise sign-in code`);

  await expect(page).toHaveURL(/settings$/);
  await page.reload();
  await expectSignedIn(page);
});

test('the right code can be typed straight after a wrong one', async ({ page, backend }) => {
  const code = await requestSignInCode(page, backend, email);
  await enterWrongCode(page, code);
  await expect(page.getByText(/That code isn’t right/)).toBeVisible();

  await page.keyboard.type(code);

  await expectSignedIn(page);
});

test('five wrong codes lock the code, and a new one signs in', async ({ page, backend }) => {
  const code = await requestSignInCode(page, backend, email);
  for (let attempt = 0; attempt < 5; attempt += 1) await enterWrongCode(page, code);
  await expect(page.getByText(/Too many wrong tries/)).toBeVisible();

  await page.getByRole('button', { name: 'Send a new code' }).click();
  await expect(page.getByText(/We sent a new code/)).toBeVisible();
  await page.getByLabel('Sign-in code').fill(await readSignInCode(backend, email));

  await expectSignedIn(page);
});

test('an expired code offers a new one', async ({ page, backend }) => {
  const code = await requestSignInCode(page, backend, email);
  const sql = 'UPDATE sign_in_codes SET expires_at = now() WHERE email = $1';
  await queryDatabase(backend.databaseUrl, sql, [email]);

  await page.getByLabel('Sign-in code').fill(code);

  await expect(page.getByText(/That code has expired/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
});

test('offline, the form explains itself and waits for a connection', async ({ page, context }) => {
  const button = page.getByRole('button', { name: 'Email me a code' });
  await page.getByLabel('Email address').fill(email);

  await context.setOffline(true);

  await expect(page.getByText(/Signing in needs internet/)).toBeVisible();
  await expect(button).toBeDisabled();
  await context.setOffline(false);
  await expect(button).toBeEnabled();
});

test('an SMTP outage is explained, and a retry works after it', async ({ page, backend }) => {
  const button = page.getByRole('button', { name: 'Email me a code' });
  await backend.smtpSink.kill();
  await page.getByLabel('Email address').fill(email);

  await button.click();

  await expect(page.getByText(/We couldn’t send the email/)).toBeVisible();
  await backend.smtpSink.start();
  await button.click();
  await expect(page.getByLabel('Sign-in code')).toBeVisible();
});
