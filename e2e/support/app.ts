import { expect, type Page } from '@playwright/test';

/** Launches a fresh install and accepts the welcome screen, which leaves the Console open. */
export async function openApp(page: Page): Promise<void> {
  await page.goto('/');
  const acceptButton = page.getByRole('button', { name: 'Agree and continue' });
  await acceptButton.click();
  await expect(acceptButton).toBeHidden();
}
