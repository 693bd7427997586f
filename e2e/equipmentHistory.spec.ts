import { expect, openApp, requestJson, test } from './support';
import { openAppAsPro } from './support/proSession';
import {
  getButton,
  getDiagnosis,
  getField,
  getOption,
  getVisibleText,
  logJob,
  openTab,
  readSharedFile,
  resolveSession,
} from './support/session';

test('a second job on a unit is a repeat callback, and its request has the first resolution', async ({
  page,
  backend,
  fakeModel,
}) => {
  await openAppAsPro(page, backend);
  await getButton(page, 'Add site and unit').click();
  await getField(page, 'Site').fill('Harbor Tower');
  await getField(page, 'Unit').fill('Car 2');
  await getOption(page, 'Hydraulic').click();
  await getButton(page, 'Done').click();
  await getDiagnosis(page);
  await getButton(page, 'Findings and resolution').click();
  await resolveSession(page, 'Flat-spotted roller', 'Replaced the top guide roller');
  await getButton(page, 'Back').click();

  await getButton(page, 'Add site and unit').click();
  await getField(page, 'Site').fill('harbor  t');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Harbor Tower · Car 2/ })
    .click();
  await expect(getOption(page, 'Hydraulic')).toBeChecked();
  await getButton(page, 'Done').click();
  await expect(getVisibleText(page, 'Repeat callback')).toBeVisible();
  await getDiagnosis(page, 'Stalls again near 4');

  await expect(getVisibleText(page, 'Used 1 earlier visit to this unit')).toBeVisible();
  const [, request] = await fakeModel.listRequests();
  expect(request?.body).toContain('Replaced the top guide roller');
});

test('a how-to on a recently visited unit is not a repeat callback', async ({ page }) => {
  await openApp(page);
  await logJob(page, 'Doors reopen');
  await getButton(page, 'Add site and unit').click();
  await getField(page, 'Site').fill('Harbor Tower');
  await getButton(page, 'Done').click();
  await getButton(page, 'Back').click();
  await openTab(page, 'Console');
  await getButton(page, 'Add site and unit').click();
  await getField(page, 'Site').fill('Harbor Tower');
  await getButton(page, 'Done').click();
  await expect(getVisibleText(page, 'Repeat callback')).toBeVisible();

  await getOption(page, 'How-to').click();

  await expect(getVisibleText(page, 'Repeat callback')).toBeHidden();
});

test('a job logged offline exports, and syncs on reconnect', async ({ page, context, backend }) => {
  const { headers } = await openAppAsPro(page, backend);
  await context.setOffline(true);
  await logJob(page, 'Comb switch trips');
  await resolveSession(page, 'Screw in the comb', 'Removed the screw');

  const { content } = await readSharedFile(page, getButton(page, 'Export PDF'));
  expect(content).toContain('Removed the screw');

  await context.setOffline(false);
  await expect
    .poll(() => requestJson('GET', `${backend.apiUrl}/sync?since=0`, { headers }))
    .toMatchObject({ sessions: [{ title: 'Comb switch trips', status: 'resolved', turns: [] }] });
  await getButton(page, 'Back').click();
  await expect(getVisibleText(page, 'Synced')).toBeVisible();
});
