import type { Page } from '@playwright/test';
import { addDays } from 'date-fns';

import type { Translate } from '@/i18n/translate';

import { expect, test } from '../support/fixtures';
import { pickMeetupTime, proposeMeetup } from '../support/meetups';
import { navigateTo, openTab } from '../support/navigation';
import { acceptOffer, createSwapOffer, tapAccept, tapComplete } from '../support/offers';

/** Favorites the only listing in Discover that is not the user's own. */
async function addFirstFavorite(page: Page, t: Translate): Promise<void> {
  await page.getByRole('button', { name: t('favorites.add') }).click();
  await page.getByRole('button', { name: t('favorites.explanation.confirm') }).click();
}

test('two favorites lead to a match, an offer, a meetup and a completed swap', async ({
  api,
  openApp,
  t,
}) => {
  const ada = await api.createUser({ displayName: 'Ada K.' });
  const bora = await api.createUser({ displayName: 'Bora T.' });
  await ada.createListing({ title: 'Two-person tent' });
  await bora.createListing({ title: 'Blue armchair' });
  const adaPage = await openApp(ada);
  const boraPage = await openApp(bora);

  await test.step('two favorites make a match', async () => {
    await addFirstFavorite(adaPage, t);
    await addFirstFavorite(boraPage, t);
    await adaPage.getByRole('tab', { name: 'Offers' }).click();
    await adaPage.getByRole('button', { name: t('matches.banner', { count: 1 }) }).click();
    await expect(adaPage.getByText(t('matches.kinds.mutual_favorites'))).toBeVisible();
  });

  await test.step('the match opens a prefilled offer', async () => {
    await adaPage.getByRole('button', { name: t('matches.makeOffer') }).click();
    await expect(adaPage.getByRole('checkbox', { name: 'Two-person tent' })).toBeChecked();
    await adaPage.getByRole('button', { name: 'Send offer' }).click();
    await boraPage.getByRole('tab', { name: 'Chats' }).click();
    await boraPage.getByRole('button', { name: 'Ada K.' }).click();
    await tapAccept(boraPage, t);
  });

  await test.step('one proposes a meetup and the other confirms it', async () => {
    await adaPage.getByRole('button', { name: t('meetups.propose') }).click();
    await adaPage.getByLabel(t('meetups.form.place')).fill('Ferry pier');
    await pickMeetupTime(adaPage, t, 'time', '11:30');
    await adaPage.getByRole('button', { name: t('meetups.form.submit') }).click();
    await expect(boraPage.getByText('Ferry pier')).toBeVisible();
    await boraPage.getByRole('button', { name: t('meetups.confirm'), exact: true }).click();
    await expect(adaPage.getByText(t('meetups.stages.confirmed'), { exact: true })).toBeVisible();
  });

  await test.step('both complete the swap', async () => {
    await tapComplete(adaPage, t);
    await tapComplete(boraPage, t);
    await expect(adaPage.getByRole('button', { name: t('reviews.send') })).toBeVisible();
    await expect(boraPage.getByRole('button', { name: t('reviews.send') })).toBeVisible();
  });
});

test.describe('in Tokyo', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test('a meetup proposed for 11:00 in Istanbul shows as 17:00', async ({ api, openApp }) => {
    const [ada, bora] = await Promise.all([api.createUser(), api.createUser()]);
    const offer = await acceptOffer(bora, await createSwapOffer(ada, bora));
    const date = addDays(Date.now(), 2).toISOString().slice(0, 10);
    const scheduledAt = new Date(`${date}T11:00:00+03:00`);
    await proposeMeetup(ada, offer, { scheduledAt, placeName: 'Ferry pier' });

    const page = await openApp(bora);
    await navigateTo(page, 'Chat', { conversationId: offer.conversationId });

    await expect(page.getByText(/, 17:00$/).first()).toBeVisible();
  });
});

test('a search saved from the empty state alerts about a new listing', async ({
  api,
  openApp,
  t,
}) => {
  const [ada, bora] = await Promise.all([api.createUser(), api.createUser()]);
  const page = await openApp(ada);
  const registration = page.waitForResponse(
    (response) =>
      response.url().endsWith('/device-tokens') && response.request().method() === 'PUT',
  );
  await page.getByRole('button', { name: t('savedSearches.save') }).click();
  const { token } = (await registration).request().postDataJSON();

  await bora.createListing({ title: 'Two-person tent' });

  await expect
    .poll(() => api.request('GET', `/dev/pushes?token=${encodeURIComponent(token)}`))
    .toMatchObject([{ title: 'Two-person tent' }]);
});

test('a favorite from Discover appears in Favorites', async ({ api, openApp, t }) => {
  const [ada, bora] = await Promise.all([api.createUser(), api.createUser()]);
  await bora.createListing({ title: 'Blue armchair' });
  const page = await openApp(ada);

  await addFirstFavorite(page, t);
  await openTab(page, 'MyProfile');
  await page.getByRole('button', { name: t('favorites.title'), exact: true }).click();

  await expect(page.getByRole('button', { name: /^Blue armchair/ })).toBeVisible();
});
