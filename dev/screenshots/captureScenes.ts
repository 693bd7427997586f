import type { Page } from '@playwright/test';
import path from 'node:path';

import { expect, getVisibleText } from '../../e2e/support';
import {
  COLOR_SCHEMES,
  expectNoSeriousViolations,
  waitForStableFrame,
} from '../../e2e/support/accessibility';
import { PHONE_VIEWPORT } from '../stack/browser';
import { ROOT_DIRECTORY } from '../stack/paths';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'output/screenshots');

// The default viewport comes last, so that the next scene starts in it.
const PHONES = [
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  { viewport: PHONE_VIEWPORT, insets: { top: 47, bottom: 34 } },
];

type Step = () => Promise<unknown>;

/**
 * The file name, text that is on screen once the state is reached, and the steps that reach it from
 * the previous scene. A scene whose name ends in `-end` is captured scrolled to its end.
 */
export type Scene = [name: string, expectedText: string | RegExp, ...steps: Step[]];

function scrollScreen(page: Page, position: 'start' | 'end'): Promise<void> {
  return page.evaluate((isEnd) => {
    for (const element of document.querySelectorAll('div')) {
      if (getComputedStyle(element).overflowY !== 'auto') continue;
      element.scrollTop = isEnd ? element.scrollHeight : 0;
    }
  }, position === 'end');
}

/** Saves each scene in both color schemes on both phones, and checks it with axe-core. */
export async function captureScenes(page: Page, scenes: Scene[]): Promise<void> {
  const devTools = await page.context().newCDPSession(page);

  for (const [name, expectedText, ...steps] of scenes) {
    for (const runStep of steps) await runStep();
    await expect(getVisibleText(page, expectedText).last(), name).toBeVisible({ timeout: 30_000 });

    for (const { viewport, insets } of PHONES) {
      await page.setViewportSize(viewport);
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await waitForStableFrame(page);
      for (const colorScheme of COLOR_SCHEMES) {
        await page.emulateMedia({ colorScheme });
        await waitForStableFrame(page);
        await scrollScreen(page, name.endsWith('-end') ? 'end' : 'start');
        const variant = `${viewport.width}x${viewport.height}-${colorScheme}`;
        await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variant, `${name}.png`) });
        if (viewport === PHONE_VIEWPORT) {
          await expectNoSeriousViolations(page, `${name} (${colorScheme})`);
        }
      }
    }
  }
}
