import { expect, type Page } from '@playwright/test';

import { readSignInCode } from '../../dev/stack/accounts';
import type { Backend } from '../../dev/stack/backend';
import { openTab } from './session';

/** On the open Sign-in screen, submits `email` and returns the code from the SMTP sink. */
export async function requestSignInCode(
  page: Page,
  backend: Backend,
  email: string,
): Promise<string> {
  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await expect(page.getByLabel('Sign-in code')).toBeVisible();
  return readSignInCode(backend, email);
}

/** Completes the open Sign-in screen, which returns to the screen that opened it. */
export async function completeSignIn(page: Page, backend: Backend, email: string): Promise<void> {
  const code = await requestSignInCode(page, backend, email);
  await page.getByLabel('Sign-in code').fill(code);
  await expect(page.getByLabel('Sign-in code')).toBeHidden();
}

export async function openSignIn(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Sign in/ }).click();
}

/** Signs in from any tab, and leaves the Settings tab open. */
export async function signIn(page: Page, backend: Backend, email: string): Promise<void> {
  await openSignIn(page);
  await completeSignIn(page, backend, email);
}
