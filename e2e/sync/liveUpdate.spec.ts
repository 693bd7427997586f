import type { Page } from '@playwright/test';

import type { Backend } from '../../dev/stack/backend';
import { createUniqueEmail, expect, openApp, signIn, test } from '../support';
import { getButton, getField, getVisibleText, logJob, openTab } from '../support/session';

const TITLE = 'Doors reopen at the lobby';

async function openSyncedLogbook(page: Page, backend: Backend, email: string): Promise<void> {
  await openApp(page);
  await signIn(page, backend, email);
  await openTab(page, 'Logbook');
  await expect(getButton(page, 'Synced')).toBeVisible();
}

/** Signs two browsers in to one account, and opens the same new job on both. */
async function openSharedJob(first: Page, second: Page, backend: Backend): Promise<void> {
  const email = createUniqueEmail();
  await openSyncedLogbook(first, backend, email);
  await openSyncedLogbook(second, backend, email);
  await logJob(first, TITLE);
  await getVisibleText(second, TITLE).click();
  await expect(getField(second, 'Findings')).toBeVisible();
}

test('an edit appears in a second browser by itself', async ({
  page,
  backend,
  createDevicePage,
}) => {
  const secondPage = await createDevicePage();
  await openSharedJob(page, secondPage, backend);

  await getField(page, 'Findings').fill('Dust on the light curtain');

  await expect(getField(secondPage, 'Findings')).toHaveValue('Dust on the light curtain');
});

test('edits on two browsers are both kept', async ({ page, backend, createDevicePage }) => {
  const offlinePage = await createDevicePage();
  await openSharedJob(page, offlinePage, backend);
  await offlinePage.context().setOffline(true);
  await getField(offlinePage, 'Findings').fill('Written in the pit');
  await getButton(offlinePage, 'Back').click();
  await expect(getButton(offlinePage, 'Offline, 1 pending')).toBeVisible();
  await getField(page, 'Findings').fill('Written in the van');
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Synced')).toBeVisible();

  await offlinePage.context().setOffline(false);

  await getVisibleText(page, 'Copy from another phone').click();
  await expect(getField(page, 'Findings')).toHaveValue('Written in the pit');
  await expect(getVisibleText(offlinePage, TITLE)).toHaveCount(2);
});

test('the Logbook explains an outage and syncs after it', async ({ page, backend }) => {
  await openSyncedLogbook(page, backend, createUniqueEmail());
  await backend.api.kill();

  await logJob(page, TITLE);
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Sync failed, 1 pending')).toBeVisible();
  await expect(getVisibleText(page, /can’t be reached.*kept on this phone/)).toBeVisible();
  await backend.api.start();
  await expect(getButton(page, 'Synced')).toBeVisible({ timeout: 60_000 });
});
