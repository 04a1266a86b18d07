import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const MAX_ATTEMPT_COUNT = 8;
const ATTEMPT_INTERVAL_MS = 250;

async function waitForImages(page: Page): Promise<void> {
  await page.waitForFunction(() => {
    const images = Array.from(document.images);
    // A lazy image outside the viewport would never complete.
    images.forEach((image) => (image.loading = 'eager'));
    return images.every((image) => image.complete);
  });
}

/** Retries until two screenshots are equal, so that photos have faded in and sheets have opened. */
async function takeStableScreenshot(page: Page): Promise<Buffer> {
  let screenshot = await page.screenshot({ animations: 'disabled' });
  for (let attempt = 1; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    await page.waitForTimeout(ATTEMPT_INTERVAL_MS);
    const previousScreenshot = screenshot;
    screenshot = await page.screenshot({ animations: 'disabled' });
    if (screenshot.equals(previousScreenshot)) break;
  }
  return screenshot;
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // A phone scrolls by touch and screen reader; only a browser needs focusable scroll views.
    .disableRules(['scrollable-region-focusable'])
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}

/** Writes `screenshots/<project>/<name>.png`, and fails the test on a serious axe violation. */
export async function capture(page: Page, name: string): Promise<void> {
  const directory = path.join(OUTPUT_DIRECTORY, test.info().project.name);
  await mkdir(directory, { recursive: true });
  await waitForImages(page);
  await writeFile(path.join(directory, `${name}.png`), await takeStableScreenshot(page));

  expect.soft(await findSeriousViolations(page), `axe violations in ${name}`).toEqual([]);
}
