import type { Page } from '@playwright/test';

import type { BillingScenario, FakeBilling } from '../../dev/services/billing';
import { openApp } from './app';
import { getButton, getDiagnosis } from './session';

export const PAID_QUESTION = 'Doors reopen at the lobby with nobody in the way';

export async function selectBillingScenario(page: Page, scenario: BillingScenario): Promise<void> {
  await page.evaluate(
    (name) =>
      (globalThis as unknown as { fakeBilling: FakeBilling }).fakeBilling.selectScenario(name),
    scenario,
  );
}

/** Launches a fresh install, completes the free diagnosis and returns to the Console. */
export async function consumeFreeDiagnosis(page: Page): Promise<void> {
  await openApp(page);
  await getDiagnosis(page);
  await getButton(page, 'Back').click();
}
