import { capture } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { navigateTo, openTab } from '../support/navigation';
import { failRequests, goOffline, stallRequests } from '../support/network';
import { setPreset } from '../support/presets';

const LONGEST_NAME = 'Abdurrahman Muzaffer Karaosmanoğlu-Yıldı';
const LONGEST_TITLE =
  'Hand-carved walnut bookshelf with five adjustable shelves and two glazed doors';

const LIST_SCREENS = [
  { routeName: 'Favorites', path: '/favorites', namespace: 'favorites' },
  { routeName: 'Matches', path: '/matches', namespace: 'matches' },
  { routeName: 'SavedSearches', path: '/saved-searches', namespace: 'savedSearches' },
] as const;

for (const { routeName, path, namespace } of LIST_SCREENS) {
  const prefix = path.slice(1);

  test(`${routeName} with data`, async ({ api, openApp, t }) => {
    const page = await openApp(await api.signIn('deniz'), {
      beforeLoad: (newPage) => setPreset(newPage, 'pushPermission', 'granted'),
    });
    await navigateTo(page, routeName);
    await expect(page.getByRole('heading', { name: t(`${namespace}.title`) })).toBeVisible();
    await expect(page.getByRole('progressbar')).toBeHidden();
    await capture(page, prefix);

    await page.mouse.move(160, 400);
    await page.mouse.wheel(0, 2000);
    await capture(page, `${prefix}-end`);

    await page.mouse.wheel(0, -2000);
    await goOffline(page);
    await expect(page.getByText(t('common.offlineBanner')).last()).toBeVisible();
    await capture(page, `${prefix}-offline`);
  });

  test(`${routeName} without data`, async ({ api, openApp, t }) => {
    const page = await openApp(await api.createUser(), {
      beforeLoad: (newPage) => failRequests(newPage, path),
    });
    await navigateTo(page, routeName);
    await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
    await capture(page, `${prefix}-error`);

    await stallRequests(page, path);
    await page.reload();
    await navigateTo(page, routeName);
    await capture(page, `${prefix}-loading`);

    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await page.reload();
    await navigateTo(page, routeName);
    await expect(page.getByText(t(`${namespace}.empty.title`))).toBeVisible();
    await capture(page, `${prefix}-empty`);
  });
}

test('a first favorite and its match, with the longest text', async ({ api, openApp, t }) => {
  const user = await api.createUser();
  const neighbor = await api.createUser({ displayName: LONGEST_NAME });
  await user.createListing({ title: LONGEST_TITLE, photoName: 'desk', category: 'clothing' });
  await neighbor.createListing({ title: LONGEST_TITLE, desiredCategories: ['clothing'] });
  const page = await openApp(user);
  await page.getByRole('button', { name: t('favorites.add') }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture(page, 'favorites-explanation');

  await page.getByRole('button', { name: t('favorites.explanation.confirm') }).click();
  await openTab(page, 'Offers');
  await page.getByRole('button', { name: t('matches.banner', { count: 1 }) }).click();
  await capture(page, 'matches-longest');

  await page.getByRole('button', { name: t('matches.dismiss.label') }).click();
  await capture(page, 'matches-dismiss');
});

test('saved searches with the permission denied and the longest text', async ({
  api,
  openApp,
  t,
}) => {
  const user = await api.createUser();
  await user.request('POST', '/saved-searches', {
    ...api.home,
    areaName: 'Mustafakemalpaşa',
    radius: 50,
    mode: 'donation',
    category: ['electronics', 'clothing', 'books', 'home_garden', 'collectibles'],
    q: LONGEST_TITLE,
  });
  const page = await openApp(user, {
    beforeLoad: (newPage) => setPreset(newPage, 'pushPermission', 'denied'),
  });
  await page.getByRole('button', { name: t('savedSearches.save') }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture(page, 'saved-searches-denied-dialog');

  await page.getByRole('button', { name: t('common.notNow') }).click();
  await page.getByRole('button', { name: t('savedSearches.saved') }).click();
  await expect(page.getByText(t('savedSearches.alertsOff.noticeTitle'))).toBeVisible();
  await capture(page, 'saved-searches-denied');

  const title = t('savedSearches.everything');
  await page.getByRole('button', { name: t('savedSearches.delete.label', { title }) }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture(page, 'saved-searches-delete');
});

test('saving a search past the limit', async ({ api, openApp, t }) => {
  const page = await openApp(await api.createUser());
  await failRequests(page, '/saved-searches', 'SAVED_SEARCH_LIMIT_REACHED', 409);
  await page.getByRole('button', { name: t('savedSearches.save') }).click();
  await expect(page.getByText(t('savedSearches.limit.title'))).toBeVisible();
  await capture(page, 'saved-searches-limit');
});

test('the public page of a listing', async ({ api, page }) => {
  const owner = await api.createUser();
  const listing = await owner.createListing({ title: 'Blue reading chair', photoName: 'armchair' });
  await page.goto(`${api.apiUrl}/share/${listing.id}`);
  await capture(page, 'share-page');

  await owner.request('POST', `/listings/${listing.id}/pause`);
  await page.reload();
  await capture(page, 'share-page-unavailable');
});
