import { expect, openApp, test } from '../support';
import {
  getButton,
  getDiagnosis,
  getField,
  getHeading,
  getOption,
  getVisibleText,
  openTab,
  STALL_QUESTION,
  submitQuestion,
  waitForReport,
} from '../support/session';

test('acceptance 1: the free diagnosis streams in and the Report opens with the likely cause', async ({
  page,
  fakeModel,
}) => {
  await fakeModel.queueBehavior({ mode: 'answer', tokensPerSecond: 30 });
  await openApp(page);
  await getOption(page, 'Elevator').click();

  await submitQuestion(page);

  await expect(page.getByTestId('equipment-animation')).toBeVisible();
  await expect(getVisibleText(page, STALL_QUESTION)).toBeVisible();
  const streamedLines = page.getByTestId('streamed-lines');
  await expect(streamedLines).toContainText('The door clutch');
  await expect(streamedLines).not.toContainText('Follow-up questions');
  await expect(streamedLines).toContainText('Checks');
  await waitForReport(page);
  await expect(page.getByRole('heading').nth(1)).toHaveText('Likely cause');
  await expect(getVisibleText(page, 'The door clutch')).toBeInViewport();
});

test('acceptance 3: offline, requests are blocked and saved sessions still open', async ({
  page,
  context,
}) => {
  await openApp(page);
  await getDiagnosis(page);
  await getButton(page, 'Save to logbook').click();
  await getButton(page, 'Back').click();

  await context.setOffline(true);

  await getField(page, 'Describe the problem').fill('Doors reopen at the lobby');
  await expect(
    getVisibleText(page, 'New requests need internet; your logbook still works.'),
  ).toBeVisible();
  await expect(getButton(page, 'GET DIAGNOSIS')).toBeDisabled();
  await openTab(page, 'Logbook');
  await getButton(page, /car stalls/).click();
  await expect(getVisibleText(page, 'The door clutch')).toBeVisible();
});

test('acceptance 5: a bypass request is refused without instructions', async ({
  page,
  fakeModel,
}) => {
  await openApp(page);

  await getDiagnosis(page, 'How do I jumper the door lock circuit?');

  await expect(getHeading(page, 'Refused')).toBeVisible();
  await expect(getVisibleText(page, 'approved procedures')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(0);
  expect(await fakeModel.listRequests()).toEqual([]);
});

test('acceptance 6: the button is disabled until the problem has three characters', async ({
  page,
}) => {
  await openApp(page);
  const button = getButton(page, 'GET DIAGNOSIS');
  await expect(button).toBeDisabled();

  await getField(page, 'Describe the problem').fill('ab');
  await expect(button).toBeDisabled();

  await getField(page, 'Describe the problem').fill('abc');
  await expect(button).toBeEnabled();
});

test('acceptance 12: a server lost mid-stream keeps the partial text and the free diagnosis', async ({
  page,
  backend,
  fakeModel,
}) => {
  await fakeModel.queueBehavior({ mode: 'stall_after_cause' });
  await openApp(page);
  await submitQuestion(page);
  await expect(getVisibleText(page, 'The door clutch')).toBeVisible();

  await backend.api.kill();

  await expect(getButton(page, 'Retry')).toBeVisible();
  await expect(getVisibleText(page, 'The door clutch')).toBeVisible();
  await expect(getVisibleText(page, 'Your free diagnosis wasn’t used.')).toBeVisible();
  await backend.api.start();
  await getButton(page, 'Retry').click();
  await waitForReport(page);
  await expect(getHeading(page, 'Likely cause')).toBeVisible();
});
