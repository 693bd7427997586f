import type { Page } from '@playwright/test';

import { expect, openApp, test } from '../support';
import { submitQuestion } from '../support/session';

const FRAME_COUNT = 20;

const DRAWINGS = [
  { equipment: 'Elevator', name: 'traction elevator' },
  { equipment: 'Elevator', drive: 'Hydraulic', name: 'hydraulic elevator' },
  { equipment: 'Freight', name: 'freight elevator' },
  { equipment: 'Escalator', name: 'escalator' },
  { equipment: 'Moving walk', name: 'moving walk' },
  { equipment: 'LULA', name: 'LULA elevator' },
  { equipment: 'Dumbwaiter', name: 'dumbwaiter' },
];

async function startDiagnosis(page: Page, { equipment, drive, name }: (typeof DRAWINGS)[number]) {
  await page.getByRole('radio', { name: equipment }).click();
  if (drive) {
    await page.getByRole('button', { name: 'Add site and unit' }).click();
    await page.getByText(drive, { exact: true }).click();
    await page.getByRole('button', { name: 'Done' }).click();
  }
  await submitQuestion(page, 'Stops without warning');
  await expect(page.getByTestId('streamed-lines')).toBeVisible();
  return page.getByRole('img', { name });
}

/** Runs in the page. Counts the distinct geometries of `drawing` over `frameCount` frames. */
async function countDistinctFrames(drawing: Element, frameCount: number) {
  const frames = new Set<string>();
  for (let index = 0; index < frameCount; index += 1) {
    await new Promise(requestAnimationFrame);
    const paths = [...drawing.querySelectorAll('path')];
    frames.add(
      JSON.stringify(paths.map((path) => [path.getAttribute('d'), path.getBoundingClientRect()])),
    );
  }
  return frames.size;
}

/** Collects the CSS properties that any animation in the page changes from now on. */
function recordAnimatedProperties(page: Page) {
  return page.evaluateHandle(() => {
    const properties: string[] = [];
    document.addEventListener('animationstart', ({ target }) => {
      for (const { effect } of (target as Element).getAnimations()) {
        properties.push(...(effect as KeyframeEffect).getKeyframes().flatMap(Object.keys));
      }
    });
    return properties;
  });
}

test.beforeEach(({ fakeModel }) => fakeModel.queueBehavior({ mode: 'stall_after_cause' }));

for (const drawingCase of DRAWINGS) {
  test(`acceptance 9: the ${drawingCase.name} has fades only under reduce motion`, async ({
    page,
  }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await openApp(page);
    const animatedProperties = await recordAnimatedProperties(page);

    const drawing = await startDiagnosis(page, drawingCase);

    expect(await drawing.evaluate(countDistinctFrames, FRAME_COUNT)).toBe(1);
    expect(await animatedProperties.jsonValue()).toContain('opacity');
    expect(await animatedProperties.jsonValue()).not.toContain('transform');
  });

  test(`the ${drawingCase.name} moves without reduce motion`, async ({ page }) => {
    await openApp(page);
    const drawing = await startDiagnosis(page, drawingCase);
    await expect
      .poll(() => drawing.evaluate(countDistinctFrames, FRAME_COUNT))
      .toBeGreaterThan(FRAME_COUNT / 2);
  });
}

test('the drawing stops when reduce motion is turned on during a diagnosis', async ({ page }) => {
  await openApp(page);
  const drawing = await startDiagnosis(page, { equipment: 'Escalator', name: 'escalator' });
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await expect.poll(() => drawing.evaluate(countDistinctFrames, FRAME_COUNT)).toBe(1);
});
