import type { Page } from '@playwright/test';

/** Waits until the persisted query cache, which is written after a delay, contains `text`. */
export async function waitForCachedText(page: Page, text: string): Promise<void> {
  await page.waitForFunction(
    (expectedText) => localStorage.getItem('komshu.queryCache')?.includes(expectedText),
    text,
  );
}
