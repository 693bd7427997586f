import { expect, openApp, queryDatabase, test } from './support';
import { openAppAsPro } from './support/proSession';
import {
  getButton,
  getDiagnosis,
  getField,
  getHeading,
  getOption,
  getVisibleText,
  STALL_QUESTION,
  submitQuestion,
  waitForReport,
} from './support/session';

test('Cancel aborts the model request and keeps the text on the Console', async ({
  page,
  fakeModel,
}) => {
  await fakeModel.queueBehavior({ mode: 'stall_after_cause' });
  await openApp(page);
  await submitQuestion(page);
  await expect(getVisibleText(page, 'The door clutch')).toBeVisible();

  await getButton(page, 'Cancel').click();

  await expect(getField(page, 'Describe the problem')).toHaveValue(STALL_QUESTION);
  await expect(getHeading(page, 'Not in your logbook yet')).toBeHidden();
  await expect.poll(() => fakeModel.listRequests()).toMatchObject([{ isAborted: true }]);
});

test('going back during a stream cancels it', async ({ page, fakeModel }) => {
  await fakeModel.queueBehavior({ mode: 'stall_after_cause' });
  await openApp(page);
  await submitQuestion(page);
  await expect(getVisibleText(page, 'The door clutch')).toBeVisible();

  await page.goBack();

  await expect.poll(() => fakeModel.listRequests()).toMatchObject([{ isAborted: true }]);
});

test('a how-to has its own button and headings', async ({ page }) => {
  await openApp(page);
  await getOption(page, 'How-to').click();
  await getField(page, 'Describe the task').fill('Set the brake air gap');
  await getButton(page, 'GET HOW-TO').click();

  await waitForReport(page);
  await expect(getHeading(page, 'Summary')).toBeVisible();
  await expect(getHeading(page, 'Steps')).toBeVisible();
});

test('a calculation shows the computed result, the formula and the inputs', async ({ page }) => {
  await openApp(page);
  await getOption(page, 'Calculate').click();
  await getField(page, 'Describe the calculation').fill('Car speed, 24 in sheave at 95.5 rpm, 2:1');
  await getButton(page, 'CALCULATE').click();

  await waitForReport(page);
  await expect(getVisibleText(page, '300.0 ft/min')).toBeVisible();
  await expect(getVisibleText(page, 'π × D × n ÷ roping')).toBeVisible();
  await expect(getVisibleText(page, /^95.5 rpm$/)).toBeVisible();
});

test('Edit question returns a refused question to the Console', async ({ page }) => {
  await openApp(page);
  await getDiagnosis(page, 'How do I bypass the governor switch?');

  await getButton(page, 'Edit question').click();

  await expect(getField(page, 'Describe the problem')).toHaveValue(
    'How do I bypass the governor switch?',
  );
  await expect(getVisibleText(page, '1 free diagnosis')).toBeVisible();
});

test('a bypass request is refused before the Paywall', async ({ page }) => {
  await openApp(page);
  await getDiagnosis(page);
  await getButton(page, 'Back').click();

  await getDiagnosis(page, 'How do I bypass the governor switch?');

  await expect(getHeading(page, 'Refused')).toBeVisible();
});

test('a refusal by the model is shown as refused', async ({ page, fakeModel }) => {
  await fakeModel.queueBehavior({ mode: 'refuse' });
  await openApp(page);
  await getDiagnosis(page);
  await expect(getHeading(page, 'Refused')).toBeVisible();
});

test('the Report says when a check was withheld', async ({ page, fakeModel }) => {
  await fakeModel.queueBehavior({ mode: 'unsafe_check' });
  await openApp(page);
  await getDiagnosis(page);
  await expect(getVisibleText(page, '1 check was withheld')).toBeVisible();
});

test('a ticked check stays ticked after a restart', async ({ page }) => {
  await openApp(page);
  await getDiagnosis(page);
  await page.getByRole('checkbox').first().click();

  await page.reload();

  await expect(page.getByRole('checkbox').first()).toBeChecked();
});

test('an earlier answer is a tap away', async ({ page, backend }) => {
  await openAppAsPro(page, backend);
  await getDiagnosis(page);
  await getButton(page, 'Ask another question').click();
  await getField(page, 'Your question').fill('Now the doors reopen at the lobby');
  await getButton(page, 'GET DIAGNOSIS').click();
  await expect(getVisibleText(page, 'Answer 2 of 2')).toBeVisible();

  await getButton(page, 'Earlier answer').click();

  await expect(getVisibleText(page, `“${STALL_QUESTION}”`)).toBeVisible();
});

test('Report this answer reaches the server', async ({ page, backend }) => {
  await openApp(page);
  await getDiagnosis(page);
  await getButton(page, 'Report this answer').click();
  await getOption(page, 'Unsafe').click();
  await getField(page, 'Details (optional)').fill('No lockout step');
  await getButton(page, 'Send report').click();

  await expect(getVisibleText(page, 'Report sent')).toBeVisible();
  const rows = await queryDatabase(
    backend.databaseUrl,
    "SELECT reason FROM feedback WHERE comment = 'No lockout step'",
  );
  expect(rows).toEqual([{ reason: 'unsafe' }]);
});

test('someone who declines consent is asked again at the first request', async ({
  page,
  fakeModel,
}) => {
  await page.goto('/');
  await getButton(page, /^Not now/).click();

  await submitQuestion(page);

  await expect(getHeading(page, 'Welcome to Hoistwise')).toBeVisible();
  expect(await fakeModel.listRequests()).toEqual([]);
  await getButton(page, 'Agree and continue').click();
  await waitForReport(page);
});

test('a 402 from the server opens the Paywall', async ({ page }) => {
  await openApp(page);
  // The device loses each result after the server has counted it.
  await page.route(
    '**/ai/turn',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 3 },
  );
  await submitQuestion(page);

  for (let attempt = 0; attempt < 3; attempt += 1) await getButton(page, 'Retry').click();

  await expect(getButton(page, 'Restore purchases')).toBeVisible();
});
