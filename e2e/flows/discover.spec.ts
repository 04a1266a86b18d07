import type { Page } from '@playwright/test';

import { waitForCachedText } from '../support/cache';
import { expect, test } from '../support/fixtures';
import { disconnectApi, goOffline } from '../support/network';

type Point = { x: number; y: number };

async function dragPointer(page: Page, start: Point, end: Point): Promise<void> {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 10 });
  await page.mouse.up();
}

test('search finds a Turkish title as the user types plain letters', async ({ api, openApp }) => {
  const owner = await api.createUser();
  await Promise.all([
    owner.createListing({ title: 'Deri çanta' }),
    owner.createListing({ title: 'Paperback novel' }),
  ]);
  const page = await openApp(await api.createUser());
  await expect(page.getByText('Paperback novel')).toBeVisible();

  await page.getByRole('searchbox').pressSequentially('CANTA');

  await expect(page.getByText('Paperback novel')).toHaveCount(0);
  await expect(page.getByText('Deri çanta')).toBeVisible();
});

test('filters survive a restart', async ({ api, openApp }) => {
  const page = await openApp(await api.createUser());
  await page.getByRole('button', { name: 'Widen to 25 km' }).click();
  await page.getByRole('checkbox', { name: 'Free' }).click();

  await page.reload();

  await expect(page.getByText('Within 25 km of')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Free' })).toBeChecked();
});

test('a listing seen before opens after a restart in airplane mode', async ({ api, openApp }) => {
  const owner = await api.createUser();
  const { title, description } = await owner.createListing();
  const page = await openApp(await api.createUser());
  await page.getByRole('button', { name: title }).click();
  await waitForCachedText(page, description);

  await goOffline(page);
  await page.goto('/');
  await page.getByRole('button', { name: title }).click();

  await expect(page.getByText(description)).toBeVisible();
});

test("a card's photo is still shown after a restart in airplane mode", async ({
  api,
  openApp,
  t,
}) => {
  const owner = await api.createUser();
  const { title } = await owner.createListing();
  const page = await openApp(await api.createUser());
  const photo = page.getByRole('button', { name: title }).locator('img');
  await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
  await waitForCachedText(page, title);

  await disconnectApi(page, api.apiUrl);
  await page.goto('/');

  await expect(page.getByText(t('discover.offlineBanner'))).toBeVisible();
  await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
});

test("a swipe pages through a listing's photos", async ({ api, openApp }) => {
  const owner = await api.createUser();
  const photoUrls = await Promise.all([owner.uploadPhoto('book'), owner.uploadPhoto('book')]);
  const { id } = await owner.createListing({ photoUrls });
  const page = await openApp(owner, { path: `/listings/${id}` });
  await expect(page.getByText('1 / 2')).toBeVisible();

  await dragPointer(page, { x: 340, y: 240 }, { x: 40, y: 240 });

  await expect(page.getByText('2 / 2')).toBeVisible();
});

test('dragging the filters sheet down closes it', async ({ api, openApp }) => {
  const page = await openApp(await api.createUser(), {
    beforeLoad: (newPage) => newPage.emulateMedia({ reducedMotion: 'no-preference' }),
  });
  await page.getByRole('button', { name: 'Filters' }).click();
  const heading = page.getByRole('heading', { name: 'Filters' });
  await page.getByRole('button', { name: 'Show items' }).click({ trial: true });
  const { x, y } = (await heading.boundingBox()) ?? { x: 0, y: 0 };

  await dragPointer(page, { x, y }, { x, y: y + 300 });

  await expect(page.getByRole('dialog')).toHaveCount(0);
});
