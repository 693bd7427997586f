import { expect, openApp, test } from '../support';
import { printPdfPages } from '../support/pdf';
import {
  getButton,
  getDiagnosis,
  getVisibleText,
  openTab,
  readSharedFile,
  resolveSession,
  swipeLeft,
} from '../support/session';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await getDiagnosis(page);
  await getButton(page, 'Save to logbook').click();
  await getButton(page, 'Back').click();
  await openTab(page, 'Logbook');
});

test('acceptance 7: swiping and confirming deletes the session', async ({ page }) => {
  await swipeLeft(page, getButton(page, /car stalls/));
  page.once('dialog', (dialog) => dialog.accept());
  await getButton(page, 'Delete').click();

  await expect(getVisibleText(page, 'No sessions yet. Start from the Console.')).toBeVisible();
});

test('acceptance 8: a resolved session exports as a PDF with its findings and the disclaimer', async ({
  page,
  createDevicePage,
}, testInfo) => {
  await getButton(page, /car stalls/).click();
  await resolveSession(page, 'Strike marks on the pickup roller.', 'Replaced the guide roller.');

  const { fileName, content } = await readSharedFile(page, getButton(page, 'Export PDF'));

  const pages = await printPdfPages(
    await createDevicePage(),
    content,
    testInfo.outputPath('report.pdf'),
  );
  expect(fileName).toMatch(/^Hoistwise-[\d-]{10}-car-stalls-between-floors-3-and-4\.pdf/);
  for (const text of [
    'Resolved',
    'Strike marks on the pickup roller.',
    'Replaced the guide roller.',
    'AI-generated and may be wrong',
  ]) {
    expect(pages.join('')).toContain(text);
  }
});
