import type { Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';

/** Prints `html` with Chromium and returns the text of each page of the PDF. */
export async function printPdfPages(
  page: Page,
  html: string,
  outputPath: string,
): Promise<string[]> {
  await page.setContent(html);
  await page.pdf({ path: outputPath, preferCSSPageSize: true });
  const text = execFileSync('pdftotext', ['-layout', outputPath, '-'], { encoding: 'utf8' });
  return text.split('\f').slice(0, -1);
}
