import { expect, openApp, test } from './support';
import {
  getButton,
  getDiagnosis,
  getField,
  getHeading,
  getOption,
  getVisibleText,
  logJob,
  openTab,
  readSharedFile,
  resolveSession,
  swipeLeft,
} from './support/session';

test.beforeEach(({ page }) => openApp(page));

test('an unsaved session stays on the Console until it is saved', async ({ page }) => {
  await getDiagnosis(page);
  await page.goto('/logbook');
  await expect(getVisibleText(page, 'No sessions yet')).toBeVisible();

  await openTab(page, 'Console');
  await getButton(page, /car stalls/).click();
  await getButton(page, 'Save to logbook').click();
  await getButton(page, 'Back').click();

  await expect(getHeading(page, 'Not in your logbook yet')).toBeHidden();
});

test('a job needs a title', async ({ page }) => {
  await openTab(page, 'Logbook');
  await getButton(page, 'Log a job').click();
  await getButton(page, 'Start the record').click();
  await expect(getVisibleText(page, 'Give the job a title.')).toBeVisible();
});

test.describe('a logged job', () => {
  test.beforeEach(({ page }) => logJob(page, 'Handrail slows under load'));

  test('keeps half-typed findings across a restart', async ({ page }) => {
    await getField(page, 'Findings').pressSequentially('Drive wheel gla');
    await page.reload();
    await expect(getField(page, 'Findings')).toHaveValue('Drive wheel gla');
  });

  test('cannot be resolved without a resolution', async ({ page }) => {
    await getOption(page, 'Resolved').click();
    await expect(getVisibleText(page, 'Write the resolution first')).toBeVisible();
    await expect(getOption(page, 'Open')).toBeChecked();
  });

  test('keeps its resolution when it is reopened', async ({ page }) => {
    await resolveSession(page, 'Glazed wheel', 'Replaced the wheel');
    await getButton(page, 'Reopen').click();
    await getButton(page, 'Close').click();

    await expect(getOption(page, 'Open')).toBeChecked();
    await expect(getField(page, 'Resolution')).toHaveValue('Replaced the wheel');
  });

  test('can ask for a diagnosis later, with its evidence', async ({ page, fakeModel }) => {
    await getButton(page, 'Add evidence').click();
    await getField(page, 'What did you notice?').fill('Rubber dust at the newel');
    await getButton(page, 'Save evidence').click();

    await getButton(page, 'Get diagnosis').click();
    await getButton(page, 'GET DIAGNOSIS').click();

    await expect(getHeading(page, 'Report')).toBeVisible();
    const [request] = await fakeModel.listRequests();
    expect(request?.body).toContain('Rubber dust at the newel');
  });

  test('shows its new title in the Logbook', async ({ page }) => {
    await getField(page, 'Title').fill('Left handrail');
    await getButton(page, 'Back').click();
    await expect(getButton(page, /Left handrail/)).toBeVisible();
  });

  test('is shared as a callback record', async ({ page }) => {
    await resolveSession(page, 'Glazed wheel', 'Replaced the wheel');
    const { content } = await readSharedFile(page, getButton(page, /^Share as text/));
    expect(content).toContain(
      'Reported trouble: Handrail slows under load\nFindings: Glazed wheel',
    );
  });

  test('can be deleted without a swipe', async ({ page }) => {
    page.once('dialog', (dialog) => dialog.accept());
    await getButton(page, 'Delete session').click();
    await expect(getVisibleText(page, 'No sessions yet')).toBeVisible();
  });

  test('is kept when the deletion is not confirmed', async ({ page }) => {
    await getButton(page, 'Back').click();
    await swipeLeft(page, getButton(page, /Handrail slows/));
    page.once('dialog', (dialog) => dialog.dismiss());
    await getButton(page, 'Delete').click();
    await page.reload();
    await expect(getButton(page, /Handrail slows/)).toBeVisible();
  });

  test('is found by its words in any order', async ({ page }) => {
    await getButton(page, 'Back').click();
    await logJob(page, 'Doors reopen');
    await getButton(page, 'Back').click();

    await getField(page, 'Search the logbook').fill('LOAD handrail');

    await expect(getButton(page, /Doors reopen/)).toBeHidden();
    await expect(getButton(page, /Handrail slows/)).toBeVisible();
  });

  test('is hidden by another status filter', async ({ page }) => {
    await getButton(page, 'Back').click();
    await getOption(page, 'Resolved').click();
    await expect(getVisibleText(page, 'No matching sessions')).toBeVisible();
  });
});
