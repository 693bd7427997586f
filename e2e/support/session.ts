import { expect, type Locator, type Page } from '@playwright/test';
import fs from 'node:fs/promises';

export const STALL_QUESTION = 'car stalls between floors 3 and 4';

/** Finds text on the screen in front. Screens lower in the stack stay in the document, hidden. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true }).last();
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export function getOption(page: Page, name: string): Locator {
  return page.getByRole('radio', { name, exact: true }).last();
}

export function getHeading(page: Page, name: string): Locator {
  return page.getByRole('heading', { name, exact: true });
}

export async function openTab(page: Page, name: 'Console' | 'Logbook' | 'Settings'): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function submitQuestion(page: Page, question = STALL_QUESTION): Promise<void> {
  await getField(page, 'Describe the problem').fill(question);
  await getButton(page, 'GET DIAGNOSIS').click();
}

export async function waitForReport(page: Page): Promise<void> {
  await expect(getHeading(page, 'Report')).toBeVisible({ timeout: 30_000 });
}

export async function getDiagnosis(page: Page, question = STALL_QUESTION): Promise<void> {
  await submitQuestion(page, question);
  await waitForReport(page);
}

/** Fills in the measurement tab of the open Add evidence sheet. */
export async function fillMeasurement(
  page: Page,
  name: string,
  value: string,
  unit: string,
): Promise<void> {
  await getOption(page, 'Measurement').click();
  await getField(page, 'What did you measure?').fill(name);
  await getField(page, 'Value').fill(value);
  await getOption(page, unit).click();
}

/** Logs a job from the Logbook tab and leaves its Session detail open. */
export async function logJob(page: Page, title: string): Promise<void> {
  await openTab(page, 'Logbook');
  await getButton(page, 'Log a job').click();
  await getField(page, 'Title').fill(title);
  await getButton(page, 'Start the record').click();
  await expect(getField(page, 'Findings')).toBeVisible();
}

export async function resolveSession(
  page: Page,
  findings: string,
  resolution: string,
): Promise<void> {
  await getField(page, 'Findings').fill(findings);
  await getField(page, 'Resolution').fill(resolution);
  await getOption(page, 'Resolved').click();
}

/** Taps `button` and returns what the browser's stand-in for the share sheet received. */
export async function readSharedFile(
  page: Page,
  button: Locator,
): Promise<{ fileName: string; content: string }> {
  const [download] = await Promise.all([page.waitForEvent('download'), button.click()]);
  return {
    fileName: download.suggestedFilename(),
    content: await fs.readFile(await download.path(), 'utf8'),
  };
}

/** Drags `row` to the left, far enough to reveal its action. */
export async function swipeLeft(page: Page, row: Locator): Promise<void> {
  await row.hover();
  const box = await row.boundingBox();
  if (!box) throw new Error('row has no bounding box');
  const y = box.y + box.height / 2;
  await page.mouse.down();
  await page.mouse.move(box.x, y, { steps: 15 });
  await page.mouse.up();
}
