import type { Page } from '@playwright/test';

import { moveNorth, type TestApi } from '../support/api';
import { expect, test } from '../support/fixtures';

const MAP_POINT = { x: 80, y: 600 };

async function createNeighborhood(api: TestApi) {
  const owner = await api.createUser({ home: moveNorth(api.home, 2) });
  await owner.createListing({ title: 'Pinned novel' });
  return api.createUser();
}

async function openMap(page: Page): Promise<void> {
  await page.getByRole('radio', { name: 'Map' }).click();
  await page.mouse.move(MAP_POINT.x, MAP_POINT.y);
}

async function getPinX(page: Page): Promise<number> {
  const pin = page.getByLabel('Map of nearby items').getByRole('button', { name: 'Pinned novel' });
  return (await pin.boundingBox())?.x ?? NaN;
}

test("dragging the preview's map moves its pins", async ({ api, openApp }) => {
  const page = await openApp(await createNeighborhood(api));
  await openMap(page);
  const initialX = await getPinX(page);

  await page.mouse.down();
  await page.mouse.move(MAP_POINT.x + 60, MAP_POINT.y, { steps: 3 });
  await page.mouse.up();

  await expect.poll(() => getPinX(page)).toBeCloseTo(initialX + 60, 0);
});

test("the wheel zooms the preview's map around the pointer", async ({ api, openApp }) => {
  const page = await openApp(await createNeighborhood(api));
  await openMap(page);
  const initialX = await getPinX(page);

  await page.mouse.wheel(0, -150);

  await expect.poll(() => getPinX(page)).toBeGreaterThan(initialX + 20);
});
