import type { Page } from '@playwright/test';

import { createProAccount, type Account } from '../../dev/stack/accounts';
import type { Backend } from '../../dev/stack/backend';
import { openApp } from './app';
import { openTab } from './session';
import { signIn } from './signIn';

/** Launches a fresh install, signs in to a new Pro account and leaves the Console open. */
export async function openAppAsPro(page: Page, backend: Backend): Promise<Account> {
  const account = await createProAccount(backend);
  await openApp(page);
  await signIn(page, backend, account.email);
  await openTab(page, 'Console');
  return account;
}
