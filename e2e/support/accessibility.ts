import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

export const COLOR_SCHEMES = ['light', 'dark'] as const;

type AxePage = ConstructorParameters<typeof AxeBuilder>[0]['page'];

/** Waits for the app to render the last change, and for its transitions to end. */
export async function waitForStableFrame(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    const transitions = document
      .getAnimations()
      .filter((animation) => animation.effect?.getTiming().iterations !== Infinity);
    await Promise.allSettled(transitions.map((animation) => animation.finished));
  });
}

/** Runs axe-core on the current screen. A serious or critical violation fails the test at its end. */
export async function expectNoSeriousViolations(page: Page, screenName: string): Promise<void> {
  // @axe-core/playwright declares `page` with the types of its own copy of playwright-core.
  const { violations } = await new AxeBuilder({ page: page as unknown as AxePage })
    // The app has no frames, and the default mode opens a second page to merge their results.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const descriptions = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
  expect.soft(descriptions, `axe-core violations on ${screenName}`).toEqual([]);
}
