import {
  expect,
  getButton,
  getDiagnosis,
  getField,
  getHeading,
  getOption,
  getVisibleText,
  openApp,
  test,
} from './support';

test.use({ viewport: { width: 320, height: 568 } });

test.beforeEach(({ page }) => openApp(page));

test('the question field is on screen without scrolling', async ({ page }) => {
  await expect(getField(page, 'Describe the problem')).toBeInViewport({ ratio: 1 });
});

test('a field error scrolls into view', async ({ page }) => {
  await getDiagnosis(page);
  await getButton(page, 'Add evidence').click();
  await getOption(page, 'Measurement').click();
  await getField(page, 'Value').fill('12');
  await getOption(page, 'V').click();
  await getButton(page, 'More units').click();

  await getButton(page, 'Save and add another').click();

  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 0.9 });
});

test('dragging a sheet down closes it and keeps the text', async ({ page }) => {
  await getButton(page, 'Add site and unit').click();
  await getField(page, 'Site').fill('Harbor Tower');

  await getHeading(page, 'Site and unit').hover();
  await page.mouse.down();
  await page.mouse.move(160, 500, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getVisibleText(page, 'Harbor Tower')).toBeVisible();
});

test('a long question is collapsed on the Report until it is tapped', async ({ page }) => {
  await getDiagnosis(page, 'The car stalls between floors. '.repeat(10));
  await expect(getHeading(page, 'Likely cause')).toBeInViewport();

  await getVisibleText(page, 'Show all').click();

  await expect(getButton(page, /^“The car stalls/)).toHaveAttribute('aria-expanded', 'true');
});
