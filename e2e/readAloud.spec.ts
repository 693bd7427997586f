import type { Page } from '@playwright/test';

import { expect, openApp, test } from './support';

async function readReportAloud(page: Page) {
  await page.getByRole('radio', { name: 'Calculate' }).click();
  await page
    .getByRole('textbox', { name: 'Describe the calculation' })
    .fill('Car speed, 24 in sheave at 95.5 rpm, 2:1');
  await page.getByRole('button', { name: 'CALCULATE' }).click();
  await page.getByRole('button', { name: 'Read aloud' }).click();
  await expect(page.getByRole('button', { name: 'Stop reading' })).toBeVisible();
}

function getSpeechState(page: Page) {
  return page.evaluate(() => fakeSpeech);
}

test.beforeEach(({ page }) => openApp(page));

test('speaks units and the formula as words', async ({ page }) => {
  await readReportAloud(page);

  const text = (await getSpeechState(page)).utterances[0]?.text;
  expect(text).toMatch(/300(\.0)? feet per minute/);
  expect(text).toContain('pi times D times n divided by roping');
  expect(text).toContain('95.5 revolutions per minute');
});

test('uses the voice speed from Settings after a restart', async ({ page }) => {
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Faster voice' }).click();
  await page.goto('/');
  await readReportAloud(page);

  expect((await getSpeechState(page)).utterances[0]?.rate).toBeGreaterThan(1);
});

test('Stop ends the speech', async ({ page }) => {
  await readReportAloud(page);
  await page.getByRole('button', { name: 'Stop reading' }).click();

  await expect(page.getByRole('button', { name: 'Read aloud' })).toBeVisible();
  expect((await getSpeechState(page)).isSpeaking).toBe(false);
});

test('closing the Report ends the speech', async ({ page }) => {
  await readReportAloud(page);
  await page.getByRole('button', { name: 'Back' }).click();

  await expect.poll(() => getSpeechState(page)).toMatchObject({ isSpeaking: false });
});
