import type { Page } from '@playwright/test';

import type { Translate } from '@/i18n/translate';

import { expect, test } from './support/fixtures';
import { photographItem } from './support/listingForm';
import { sendReview, tapAccept, tapComplete } from './support/offers';

async function signUp(page: Page, displayName: string): Promise<void> {
  await page.getByRole('button', { name: 'Continue with Google' }).click();
  await page.getByRole('button', { name: 'New user' }).click();
  await page.getByLabel('Display name').fill(displayName);
  await page.getByRole('button', { name: 'Use my location' }).click();
  await page.getByRole('button', { name: 'Allow (Kadıköy)' }).click();
  await expect(page.getByText('Kadıköy').first()).toBeVisible();
  await page.getByRole('button', { name: 'Start exploring' }).click();
}

async function publishListing(
  page: Page,
  t: Translate,
  photoName: string,
  draftedTitle: string,
): Promise<void> {
  await photographItem(page, t, photoName);
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue(draftedTitle);
  await page.getByRole('button', { name: 'Publish' }).click();
  await expect(page.getByRole('heading', { name: 'Under review' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Your listing is live' })).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();
}

async function sendMessage(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Message', exact: true }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

async function expectMessage(page: Page, text: string): Promise<void> {
  await expect(
    page.getByText(text, { exact: true }).filter({ visible: true }).last(),
  ).toBeVisible();
}

async function expectRatingOnMyProfile(page: Page, rating: string): Promise<void> {
  // The Chat screen, and for the sender also the listing, is above the tabs.
  const profileTab = page.getByRole('tab', { name: 'Profile' });
  await expect(async () => {
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(profileTab).toBeVisible({ timeout: 2000 });
  }).toPass();
  await profileTab.click();
  await expect(page.getByText(`${rating}1 review`)).toBeVisible();
}

test('two new neighbors list, offer, chat, swap and review each other', async ({ openApp, t }) => {
  test.slow();
  const ownerPage = await openApp();
  const senderPage = await openApp();

  await test.step('both sign up and list an item', async () => {
    await signUp(ownerPage, 'Ada K.');
    await publishListing(ownerPage, t, 'toolbox', 'Metal toolbox');
    await signUp(senderPage, 'Bora T.');
    await publishListing(senderPage, t, 'book', 'Istanbul Stories, hardcover');
  });

  await test.step('Bora finds the toolbox and offers the book', async () => {
    await senderPage.getByRole('button', { name: /^Metal toolbox/ }).click();
    await senderPage.getByRole('button', { name: 'Make offer' }).click();
    await senderPage.getByRole('checkbox', { name: /Istanbul Stories/ }).click();
    await senderPage
      .getByRole('textbox', { name: 'Message (optional)' })
      .fill('Is it still available?');
    await senderPage.getByRole('button', { name: 'Send offer' }).click();
  });

  await test.step('they chat, and Ada accepts', async () => {
    await ownerPage.getByRole('tab', { name: 'Offers, 1 new' }).click();
    await ownerPage.getByRole('button', { name: /Bora T\./ }).click();
    await expectMessage(ownerPage, 'Is it still available?');
    await sendMessage(ownerPage, 'Yes! Saturday at the pier?');
    await expectMessage(senderPage, 'Yes! Saturday at the pier?');
    await sendMessage(senderPage, 'See you there.');
    await expectMessage(ownerPage, 'See you there.');
    await tapAccept(ownerPage, t);
    await expect(senderPage.getByText('Both items are reserved')).toBeVisible();
  });

  await test.step('both mark the swap complete and review it', async () => {
    await tapComplete(ownerPage, t);
    await tapComplete(senderPage, t);
    await sendReview(ownerPage, t, 5);
    await sendReview(senderPage, t, 4);
  });

  await test.step('each sees the rating on My profile', async () => {
    await expectRatingOnMyProfile(ownerPage, '4.0');
    await expectRatingOnMyProfile(senderPage, '5.0');
  });
});
