import type { Page } from '@playwright/test';

import type { FakeRecorderState } from '../dev/services/recorder';
import { createProAccount, expect, openApp, signIn, test } from './support';
import { getButton, getDiagnosis, getField, getOption, openTab } from './support/session';

const TRANSCRIPT = 'Car stalls between floors 3 and 4';

function getProblemField(page: Page) {
  return getField(page, 'Describe the problem');
}

function setRecorderState(page: Page, state: Partial<FakeRecorderState>) {
  return page.evaluate((changes) => void Object.assign(fakeRecorder, changes), state);
}

async function recordSpeech(page: Page) {
  await getButton(page, 'Dictate').click();
  await expect(page.getByRole('timer')).toHaveText(/^0:0[1-9]/);
}

async function dictateText(page: Page) {
  await recordSpeech(page);
  await getButton(page, 'Stop dictation').click();
}

test.beforeEach(({ page }) => openApp(page));

test('appends the transcript to the text, including what was typed while recording', async ({
  page,
  fakeModel,
}) => {
  await recordSpeech(page);
  await getProblemField(page).fill('Fault 27.');
  await getButton(page, 'Stop dictation').click();

  await expect(getProblemField(page)).toHaveValue(`Fault 27. ${TRANSCRIPT}`);
  expect(await fakeModel.listRequests()).toMatchObject([
    { route: 'transcription', body: expect.stringContaining('.m4a') },
  ]);
  expect(await page.evaluate(() => fakeRecorder.storedRecordingCount)).toBe(0);
});

test('the question cannot be submitted until the dictation ends', async ({ page }) => {
  await getProblemField(page).fill('Fault 27.');
  await recordSpeech(page);
  await expect(getButton(page, 'GET DIAGNOSIS')).toBeDisabled();

  await getButton(page, 'Stop dictation').click();

  await expect(getButton(page, 'GET DIAGNOSIS')).toBeEnabled();
});

test('Cancel uploads nothing', async ({ page, fakeModel }) => {
  await recordSpeech(page);
  await getButton(page, 'Cancel dictation').click();

  await expect(getButton(page, 'Add site and unit')).toBeVisible();
  expect(await page.evaluate(() => fakeRecorder.isRecording)).toBe(false);
  expect(await fakeModel.listRequests()).toEqual([]);
});

test('a denied permission links to the system settings, and typing still works', async ({
  page,
}) => {
  await setRecorderState(page, { scenario: 'denied' });
  await getButton(page, 'Dictate').click();
  await getProblemField(page).fill('Brake drags');
  await expect(getButton(page, 'GET DIAGNOSIS')).toBeEnabled();

  await getButton(page, 'Open settings').click();
  expect(await page.evaluate(() => fakeRecorder.openSettingsCount)).toBe(1);
});

for (const [scenario, message] of [
  ['silence', 'We didn’t hear anything'],
  ['oversize', 'over the limit of 2 minutes or 10 MB'],
] as const) {
  test(`explains ${scenario} and uploads nothing`, async ({ page, fakeModel }) => {
    await setRecorderState(page, { scenario });
    await dictateText(page);

    await expect(page.getByText(message)).toBeVisible();
    expect(await fakeModel.listRequests()).toEqual([]);
  });
}

test('stops at two minutes and keeps what was said', async ({ page }) => {
  await recordSpeech(page);
  await setRecorderState(page, { durationOffsetMs: 119_000 });

  await expect(getProblemField(page)).toHaveValue(TRANSCRIPT);
  await expect(page.getByText('Recording stopped at the 2-minute limit')).toBeVisible();
});

test('keeps the recording when the connection drops, and Retry transcribes it', async ({
  page,
  context,
}) => {
  await recordSpeech(page);
  await context.setOffline(true);
  await getButton(page, 'Stop dictation').click();
  await expect(page.getByText('Your recording is kept')).toBeVisible();

  await context.setOffline(false);
  await getButton(page, 'Retry dictation').click();
  await expect(getProblemField(page)).toHaveValue(TRANSCRIPT);
});

test('says that dictation needs internet when offline', async ({ page, context }) => {
  await context.setOffline(true);
  await expect(page.getByText('New requests need internet').first()).toBeVisible();
  await getButton(page, 'Dictate').click();
  await expect(page.getByText('Dictation needs internet')).toBeVisible();
});

test('opens the Paywall instead of recording once the free diagnosis is used', async ({ page }) => {
  await getDiagnosis(page);
  await getButton(page, 'Add evidence').click();
  await getOption(page, 'Observation').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Dictate' }).click();

  await expect(getButton(page, 'Restore purchases')).toBeVisible();
  expect(await page.evaluate(() => fakeRecorder.isRecording)).toBe(false);
});

test('a subscriber dictates an observation', async ({ page, backend, fakeModel }) => {
  await signIn(page, backend, (await createProAccount(backend)).email);
  await openTab(page, 'Console');
  await getDiagnosis(page);
  await getButton(page, 'Add evidence').click();
  await getOption(page, 'Observation').click();
  await fakeModel.queueBehavior({ route: 'transcription', text: 'Strike marks on the roller' });
  await dictateText(page);

  await expect(getField(page, 'What did you notice?')).toHaveValue('Strike marks on the roller');
});
