import type { Page } from '@playwright/test';

import { KADIKOY } from '../support/api';
import { capture } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { failRequests, goOffline, stallRequests, stubResponse } from '../support/network';

const LISTING_CARD_NAME = /, [\d.,]+ k?m/;
const LONGEST_TITLE =
  'Hand-knitted merino wool cardigan with wooden buttons and matching winter scarf';

async function waitForCards(page: Page): Promise<void> {
  await expect(page.getByRole('button', { name: LISTING_CARD_NAME }).first()).toBeVisible();
}

test('list of a newcomer', async ({ api, openApp, t }) => {
  const page = await openApp(await api.createUser({ home: KADIKOY }));
  await waitForCards(page);
  await capture(page, 'discover-list');

  await page.getByRole('searchbox').fill('bike');
  await page.getByText(t('discover.endOfList', { radius: 10 })).scrollIntoViewIfNeeded();
  await capture(page, 'discover-list-end');
});

test('own listings, filters and offline', async ({ api, openApp, t }) => {
  const page = await openApp(await api.signIn('deniz'));
  await waitForCards(page);
  await capture(page, 'discover-own-listings');

  await page.getByRole('button', { name: t('discover.filters.title') }).click();
  await page.getByRole('checkbox', { name: t('listing.categories.books') }).click();
  await page.getByRole('checkbox', { name: t('listing.categories.sports') }).click();
  await capture(page, 'discover-filters');

  await page.getByRole('button', { name: t('discover.filters.apply') }).click();
  await waitForCards(page);
  await capture(page, 'discover-filtered');

  await goOffline(page);
  await expect(page.getByText(t('discover.offlineBanner'))).toBeVisible();
  await capture(page, 'discover-offline');

  await page.getByRole('searchbox').fill('piano');
  await expect(page.getByText(t('common.offlineMessage'))).toBeVisible();
  await capture(page, 'discover-offline-uncached');
});

test('map', async ({ api, openApp, t }) => {
  const page = await openApp(await api.signIn('deniz'));
  await page.getByRole('radio', { name: t('discover.viewModes.map') }).click();
  const clusters = page.getByRole('button', { name: /^\d+ \S+$/ });
  await expect(clusters.first()).toBeVisible();
  await capture(page, 'discover-map');

  const miniCard = page.getByRole('button', { name: / · / }).first();
  await expect(async () => {
    await clusters.first().click({ timeout: 2000 });
    await expect(miniCard).toBeVisible({ timeout: 2000 });
  }).toPass();
  await capture(page, 'discover-map-cards');

  const goOnline = await goOffline(page);
  await expect(page.getByText(t('discover.offlineBanner'))).toBeVisible();
  await capture(page, 'discover-map-offline');
  await goOnline();

  const restore = await stubResponse(page, '/listings/map', {
    pins: [],
    clusters: [
      { lat: 40.99, lng: 29.07, count: 1840 },
      { lat: 41.04, lng: 29.05, count: 312 },
      { lat: 40.96, lng: 29.11, count: 47 },
    ],
  });
  await page.getByRole('checkbox', { name: t('listing.modes.donation') }).click();
  await page.getByRole('button', { name: t('discover.map.recenter') }).click();
  await expect(clusters).toHaveCount(3);
  await capture(page, 'discover-map-dense');

  await restore();
  await page.getByRole('searchbox').fill('zzzz');
  await expect(page.getByText(t('discover.empty.title', { radius: 10 }))).toBeVisible();
  await capture(page, 'discover-map-empty');

  await failRequests(page, '/listings/map');
  await page.getByRole('searchbox').fill('lamp');
  await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
  await capture(page, 'discover-map-error');
});

test('loading and error', async ({ api, openApp, t }) => {
  const page = await openApp(await api.signIn('deniz'), {
    beforeLoad: (newPage) => stallRequests(newPage, '/listings'),
  });
  await expect(page.getByRole('searchbox')).toBeVisible();
  await capture(page, 'discover-loading');

  await failRequests(page, '/listings');
  await page.getByRole('checkbox', { name: t('listing.modes.donation') }).click();
  await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
  await capture(page, 'discover-error');
});

test('empty states and the area switcher', async ({ api, openApp, t }) => {
  const areaName = 'Mustafakemalpaşa';
  const page = await openApp(await api.createUser({ areaName, home: { lat: 40.04, lng: 28.41 } }));
  await expect(page.getByText(t('discover.empty.message'))).toBeVisible();
  await capture(page, 'discover-empty');

  await page.getByRole('searchbox').fill('piano');
  await expect(page.getByText(t('discover.empty.filteredMessage'))).toBeVisible();
  await capture(page, 'discover-empty-filtered');

  await page.getByRole('button', { name: areaName }).click();
  await page.getByRole('radio', { name: t('discover.area.current') }).click();
  await page.getByRole('button', { name: 'Deny' }).click();
  await expect(page.getByText(t('discover.area.denied'))).toBeVisible();
  await capture(page, 'discover-area-denied');

  await page.getByRole('radio', { name: t('discover.area.other') }).click();
  await page.getByRole('searchbox').fill('kadi');
  await capture(page, 'discover-area-other');

  await page.getByRole('radio', { name: t('areas.pickOnMap') }).click();
  await page.getByLabel(t('areas.map')).click();
  await capture(page, 'discover-area-map');
});

test('the longest texts', async ({ api, openApp, t }) => {
  const areaName = 'Santo Domingo de los Colorados';
  const neighbor = await api.createUser({ areaName });
  await neighbor.createListing({ title: LONGEST_TITLE, category: 'clothing', mode: 'donation' });
  await neighbor.createListing({ title: 'Tent', photoName: 'tent', category: 'sports' });
  const page = await openApp(await api.createUser({ areaName }));
  await waitForCards(page);
  await capture(page, 'discover-longest');

  await page.getByRole('button', { name: t('discover.showViewMode.map') }).click();
  await page.getByRole('button', { name: t('discover.map.cluster', { count: 2 }) }).click();
  await expect(page.getByRole('button', { name: / · / }).first()).toBeVisible();
  await capture(page, 'discover-map-longest');
});
