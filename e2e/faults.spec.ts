import type { Page } from '@playwright/test';

import { expect, openApp, test } from './support';
import {
  getButton,
  getDiagnosis,
  getField,
  getHeading,
  getVisibleText,
  logJob,
  STALL_QUESTION,
  submitQuestion,
  waitForReport,
} from './support/session';

const MODEL_FAULTS = [
  { mode: 'rate_limited', count: 2, message: 'The assistant is busy' },
  { mode: 'server_error', count: 2, message: 'The assistant isn’t available' },
  { mode: 'invalid_json', count: 1, message: 'answer couldn’t be read' },
  { mode: 'cut_off', count: 1, message: 'stopped before the answer finished' },
  {
    mode: 'endless',
    count: 1,
    message: /stopped before the answer finished|answer couldn’t be read/,
  },
] as const;

function setStorageFull(page: Page, isFull: boolean) {
  return page.evaluate((shouldFill) => {
    localStorage.removeItem('filler');
    let filler = '';
    for (let size = 2 ** 23; shouldFill && size >= 1; size /= 2) {
      try {
        localStorage.setItem('filler', filler + 'x'.repeat(size));
        filler += 'x'.repeat(size);
      } catch {
        // Over the quota: the next iteration tries half the size.
      }
    }
  }, isFull);
}

for (const { mode, count, message } of MODEL_FAULTS) {
  test(`the model fault ${mode} is explained, and Retry uses the free diagnosis`, async ({
    page,
    fakeModel,
  }) => {
    await fakeModel.queueBehavior({ mode, count, tokensPerSecond: 0 });
    await openApp(page);
    await submitQuestion(page);

    await expect(getVisibleText(page, message)).toBeVisible();
    await getButton(page, 'Retry').click();

    await waitForReport(page);
    await expect(getHeading(page, 'Likely cause')).toBeVisible();
  });
}

test('60 seconds without tokens shows the slow-response message with Retry', async ({
  page,
  fakeModel,
}) => {
  await fakeModel.queueBehavior({ mode: 'stall' });
  await page.clock.install();
  await openApp(page);
  const response = page.waitForResponse('**/ai/turn');
  await submitQuestion(page);
  await response;
  await expect(getButton(page, 'Cancel')).toBeEnabled();

  await page.clock.fastForward('01:00');

  await expect(getVisibleText(page, 'The assistant is slow to respond')).toBeVisible();
  await expect(getButton(page, 'Retry')).toBeEnabled();
});

test('an app killed mid-turn keeps the partial text and can retry', async ({ page, fakeModel }) => {
  await fakeModel.queueBehavior({ mode: 'stall_after_cause' });
  await openApp(page);
  await submitQuestion(page);
  await expect(getVisibleText(page, 'The door clutch')).toBeVisible();

  await page.goto('/');

  await expect(getField(page, 'Describe the problem')).toHaveValue(STALL_QUESTION);
  await getButton(page, /car stalls/).click();
  await expect(getVisibleText(page, 'The door clutch')).toBeVisible();
  await getButton(page, 'Retry').click();
  await expect(page.getByRole('checkbox').first()).toBeVisible();
});

test('a full storage is reported, and the change is saved once there is room', async ({ page }) => {
  await openApp(page);
  await logJob(page, 'Comb switch trips');
  await setStorageFull(page, true);

  await getField(page, 'Findings').fill('Screw in the comb');
  await expect(getVisibleText(page, 'aren’t saved on this phone yet')).toBeVisible();
  await setStorageFull(page, false);
  await getButton(page, 'Save again').click();

  await expect(getVisibleText(page, 'aren’t saved on this phone yet')).toBeHidden();
  await page.reload();
  await expect(getField(page, 'Findings')).toHaveValue('Screw in the comb');
});

test('a corrupt entry is reported and the other sessions open', async ({ page }) => {
  await openApp(page);
  await logJob(page, 'Comb switch trips');
  await page.evaluate(() =>
    localStorage.setItem('logbook/guest/sessions/corrupt', '{"version":1,"da'),
  );

  await page.goto('/logbook');

  await expect(getVisibleText(page, '1 session can’t be read')).toBeVisible();
  await expect(getButton(page, /Comb switch trips/)).toBeVisible();
});

test('a question past the limit is kept, and says how much to cut', async ({ page }) => {
  await openApp(page);
  await getField(page, 'Describe the problem').fill('🛗'.repeat(2001));
  await expect(getVisibleText(page, 'Too long by 1 character.')).toBeVisible();
  await expect(getButton(page, 'GET DIAGNOSIS')).toBeDisabled();
});

test('the server accepts the longest emoji question that the app does', async ({ page }) => {
  await openApp(page);
  await getDiagnosis(page, '🛗'.repeat(2000));
  await expect(getHeading(page, 'Likely cause')).toBeVisible();
});
