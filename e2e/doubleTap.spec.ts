import type { Locator } from '@playwright/test';

import { createUniqueEmail, expect, openApp, openSignIn, test } from './support';
import { openAppAsPro } from './support/proSession';
import {
  getButton,
  getDiagnosis,
  getField,
  getVisibleText,
  openTab,
  STALL_QUESTION,
  submitQuestion,
  waitForReport,
} from './support/session';

/** Taps the same point twice, whatever the first tap puts there, and counts requests to `path`. */
async function doubleTap(button: Locator, path = ''): Promise<() => number> {
  let requestCount = 0;
  button.page().on('request', (request) => {
    if (request.method() === 'POST' && request.url().endsWith(path)) requestCount += 1;
  });
  await button.dblclick({ delay: 20 });
  return () => requestCount;
}

test('GET DIAGNOSIS sends one request', async ({ page }) => {
  await openApp(page);
  await getField(page, 'Describe the problem').fill(STALL_QUESTION);
  const getRequestCount = await doubleTap(getButton(page, 'GET DIAGNOSIS'), '/ai/turn');
  await waitForReport(page);
  expect(getRequestCount()).toBe(1);
});

test('Retry sends one request and does not cancel it', async ({ page, fakeModel }) => {
  await fakeModel.queueBehavior({ mode: 'cut_off' });
  await openApp(page);
  await submitQuestion(page);
  const getRequestCount = await doubleTap(getButton(page, 'Retry'), '/ai/turn');
  await waitForReport(page);
  expect(getRequestCount()).toBe(1);
});

test('Narrow the answer adds one turn', async ({ page, backend }) => {
  await openAppAsPro(page, backend);
  await getDiagnosis(page);
  await getButton(page, 'Add evidence').click();
  await getField(page, 'What did you notice?').fill('Strike marks');
  const getRequestCount = await doubleTap(getButton(page, 'Narrow the answer'), '/ai/turn');
  await expect(getVisibleText(page, 'Answer 2 of 2')).toBeVisible();
  expect(getRequestCount()).toBe(1);
});

test('Send report sends one report', async ({ page }) => {
  await openApp(page);
  await getDiagnosis(page);
  await getButton(page, 'Report this answer').click();
  const response = page.waitForResponse('**/ai/feedback');
  const getRequestCount = await doubleTap(getButton(page, 'Send report'), '/ai/feedback');
  await response;
  expect(getRequestCount()).toBe(1);
});

test('Start the record creates one session', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Logbook');
  await getButton(page, 'Log a job').click();
  await getField(page, 'Title').fill('Comb switch trips');
  await doubleTap(getButton(page, 'Start the record'));
  await page.goto('/logbook');
  await expect(page.getByRole('button', { name: /Comb switch trips/ })).toHaveCount(1);
});

test('Email me a code sends one code', async ({ page }) => {
  await openApp(page);
  await openSignIn(page);
  await page.getByLabel('Email address').fill(createUniqueEmail());
  const getRequestCount = await doubleTap(getButton(page, 'Email me a code'), '/auth/code');
  await expect(page.getByLabel('Sign-in code')).toBeVisible();
  expect(getRequestCount()).toBe(1);
});

test('a new question in a session adds one turn', async ({ page, backend }) => {
  await openAppAsPro(page, backend);
  await getDiagnosis(page);
  await getButton(page, 'Ask another question').click();
  await getField(page, 'Your question').fill('Now the doors reopen at the lobby');
  const getRequestCount = await doubleTap(getButton(page, 'GET DIAGNOSIS'), '/ai/turn');
  await expect(getVisibleText(page, 'Answer 2 of 2')).toBeVisible();
  expect(getRequestCount()).toBe(1);
});
