import { expect, openApp, test } from './support';
import { openAppAsPro } from './support/proSession';
import {
  fillMeasurement,
  getButton,
  getDiagnosis,
  getField,
  getHeading,
  getOption,
  getVisibleText,
} from './support/session';

test.describe('with Pro', () => {
  test.beforeEach(async ({ page, backend }) => {
    await openAppAsPro(page, backend);
    await getDiagnosis(page);
  });

  test('several items go in one request', async ({ page, fakeModel }) => {
    await getButton(page, 'Add evidence').click();
    await getField(page, 'What did you notice?').fill('Strike marks at 4');
    await getButton(page, 'Save and add another').click();
    await fillMeasurement(page, 'Roller clearance', ' 3/8 ', 'in');
    await getButton(page, 'Narrow the answer').click();

    await expect(getVisibleText(page, 'Answer 2 of 2')).toBeVisible();
    const [, request] = await fakeModel.listRequests();
    expect(request?.body).toMatch(/Strike marks at 4.*0\.375 in/);
  });

  test('a follow-up chip sends its question with the answer', async ({ page, fakeModel }) => {
    await getButton(page, 'Both directions?').click();
    await getField(page, 'Your answer').fill('Only going up');
    await getButton(page, 'Narrow the answer').click();

    await expect(getVisibleText(page, 'Answer 2 of 2')).toBeVisible();
    const [, request] = await fakeModel.listRequests();
    expect(request?.body).toMatch(
      /Both directions\?.{1,30}Only going up|Only going up.{1,40}Both directions\?/,
    );
  });

  test('check results alone can narrow the answer', async ({ page, fakeModel }) => {
    await page.getByRole('checkbox').first().click();
    await getOption(page, 'Abnormal').click();
    await getButton(page, 'Add evidence').click();
    await getButton(page, 'Narrow the answer').click();

    await expect(getVisibleText(page, 'Answer 2 of 2')).toBeVisible();
    const [, request] = await fakeModel.listRequests();
    expect(JSON.parse(request?.body ?? '').messages.at(-1).content).toContain('abnormal');
  });

  test('evidence saved offline goes with the next request', async ({
    page,
    context,
    fakeModel,
  }) => {
    await context.setOffline(true);
    await getButton(page, 'Add evidence').click();
    await fillMeasurement(page, 'Supply', '12,5', 'V');
    await getButton(page, 'Save evidence').click();
    await context.setOffline(false);

    await getButton(page, 'Add evidence').click();
    await getButton(page, 'Narrow the answer').click();

    await expect(getVisibleText(page, 'Answer 2 of 2')).toBeVisible();
    const [, request] = await fakeModel.listRequests();
    expect(request?.body).toContain('12.5 V');
  });

  test('refused evidence is never sent, and can be edited', async ({ page, fakeModel }) => {
    await getButton(page, 'Add evidence').click();
    await getField(page, 'What did you notice?').fill('How do I jumper the door lock circuit?');
    await getButton(page, 'Narrow the answer').click();
    await expect(getHeading(page, 'Refused')).toBeVisible();

    await getButton(page, 'Edit evidence').click();
    await expect(getField(page, 'What did you notice?')).toHaveValue(/jumper/);
    await getField(page, 'What did you notice?').fill('The lock circuit opens at 4');
    await getButton(page, 'Narrow the answer').click();

    await expect(getVisibleText(page, 'Answer 3 of 3')).toBeVisible();
    expect(JSON.stringify(await fakeModel.listRequests())).not.toContain('How do I jumper');
  });
});

test.describe('after the free diagnosis', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page);
    await getDiagnosis(page);
    await getButton(page, 'Add evidence').click();
  });

  test('an ambiguous value gets a message and stays in the field', async ({ page }) => {
    await fillMeasurement(page, 'Load', '1,200', 'lb');
    await getButton(page, 'Narrow the answer').click();

    await expect(getVisibleText(page, 'could mean 1200 or 1.2. Type')).toBeVisible();
    await expect(getField(page, 'Value')).toHaveValue('1,200');
  });

  test('half-typed evidence survives closing the sheet', async ({ page }) => {
    await getField(page, 'What did you notice?').fill('Strike ma');
    await getButton(page, 'Close').click();
    await getButton(page, 'Add evidence').click();
    await expect(getField(page, 'What did you notice?')).toHaveValue('Strike ma');
  });

  test('the evidence is saved and the Paywall opens', async ({ page }) => {
    await fillMeasurement(page, 'Supply', '-48', 'V');
    await getButton(page, 'Narrow the answer').click();
    await expect(getButton(page, 'Restore purchases')).toBeVisible();

    await getButton(page, 'Close').click();

    await expect(page.getByRole('dialog').getByText('-48 V')).toBeVisible();
  });
});
