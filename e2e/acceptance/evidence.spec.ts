import { expect, test } from '../support';
import { openAppAsPro } from '../support/proSession';
import { fillMeasurement, getButton, getDiagnosis, getVisibleText } from '../support/session';

test('acceptance 4: a measurement reaches the model and narrows the answer', async ({
  page,
  backend,
  fakeModel,
}) => {
  await openAppAsPro(page, backend);
  await getDiagnosis(page);

  await getButton(page, 'Add evidence').click();
  await fillMeasurement(page, 'brake coil voltage', '0', 'V');
  await getButton(page, 'Narrow the answer').click();

  await expect(getVisibleText(page, 'Answer 2 of 2')).toBeVisible();
  await expect(getVisibleText(page, 'brake coil voltage at 0 V')).toBeVisible();
  const [, request] = await fakeModel.listRequests();
  expect(request?.body).toMatch(/brake coil voltage.{1,20}0 V/);
});
