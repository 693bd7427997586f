import type { Page } from '@playwright/test';

import {
  expect,
  getButton,
  getField,
  getHeading,
  getVisibleText,
  openApp,
  openSignIn,
  openTab,
  submitQuestion,
  test,
  waitForReport,
} from './support';
import {
  COLOR_SCHEMES,
  expectNoSeriousViolations,
  waitForStableFrame,
} from './support/accessibility';

async function checkScreen(page: Page, heading: string): Promise<void> {
  await expect(getHeading(page, heading).last()).toBeVisible();
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await waitForStableFrame(page);
    await expectNoSeriousViolations(page, `${heading} (${colorScheme})`);
  }
}

test('the screens of a diagnosis have no serious violations', async ({ page, fakeModel }) => {
  await fakeModel.queueBehavior({ mode: 'stall_after_cause' });
  await openApp(page);
  await checkScreen(page, 'Hoistwise');

  await submitQuestion(page);
  await checkScreen(page, 'Likely cause');
  await getButton(page, 'Cancel').click();

  await submitQuestion(page);
  await waitForReport(page);
  await getButton(page, 'Save to logbook').click();
  await checkScreen(page, 'Report');

  await getButton(page, 'Add evidence').click();
  await checkScreen(page, 'Add evidence');
  await getButton(page, 'Close').click();

  await getButton(page, 'Findings and resolution').click();
  await expect(getField(page, 'Findings')).toBeVisible();
  await checkScreen(page, 'car stalls between floors 3 and 4');
  await getButton(page, 'Back').click();

  await openTab(page, 'Logbook');
  await checkScreen(page, 'Today');
});

test('the screens around a diagnosis have no serious violations', async ({ page }) => {
  await page.goto('/');
  await checkScreen(page, 'Welcome to Hoistwise');
  await getButton(page, 'Agree and continue').click();

  await getVisibleText(page, /^Daily · /).click();
  await checkScreen(page, 'Daily');
  await getButton(page, 'Back').click();

  await getButton(page, '1 free diagnosis').click();
  await checkScreen(page, 'Hoistwise Pro');
  await getButton(page, 'Close').click();

  await openTab(page, 'Settings');
  await checkScreen(page, 'Settings');

  await openSignIn(page);
  await checkScreen(page, 'Sign in');
});
