import { randomUUID } from 'node:crypto';

import { addDays, format } from 'date-fns';

import { capture } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { pickMeetupTime, proposeMeetup } from '../support/meetups';
import { navigateTo } from '../support/navigation';
import { failRequests, goOffline, stallRequests, stubResponse } from '../support/network';
import { acceptOffer, createSwapOffer } from '../support/offers';

const LONGEST_PLACE_NAME =
  'In front of the ticket machines at the old Beşiktaş and Adalar ferry pier, next to the flower stalls';

test('a meetup, from proposal to confirmation', async ({ api, openApp, t }) => {
  const user = await api.createUser();
  const neighbor = await api.createUser({ displayName: 'Elif A.' });
  const offer = await acceptOffer(neighbor, await createSwapOffer(user, neighbor));
  const page = await openApp(user);
  await navigateTo(page, 'Chat', { conversationId: offer.conversationId });
  await expect(page.getByText(t('meetups.invitation.title'))).toBeVisible();
  await capture(page, 'meetup-invitation');

  await page.getByRole('button', { name: t('meetups.propose') }).click();
  await capture(page, 'meetup-form');

  await pickMeetupTime(page, t, 'date', format(addDays(Date.now(), -2), 'yyyy-MM-dd'));
  await page.getByRole('button', { name: t('meetups.form.submit') }).click();
  await expect(page.getByText(t('meetups.form.placeRequired'))).toBeVisible();
  await capture(page, 'meetup-form-invalid');

  await pickMeetupTime(page, t, 'date', format(addDays(Date.now(), 3), 'yyyy-MM-dd'));
  await page.getByLabel(t('meetups.form.place'), { exact: true }).fill('Kadıköy ferry pier');
  await page.getByRole('button', { name: t('meetups.form.submit') }).click();
  await expect(page.getByRole('button', { name: t('meetups.change') })).toBeVisible();
  await capture(page, 'meetup-waiting');

  const scheduledAt = addDays(Date.now(), 4);
  await proposeMeetup(neighbor, offer, { scheduledAt, placeName: LONGEST_PLACE_NAME });
  await expect(page.getByText(LONGEST_PLACE_NAME)).toBeVisible();
  await capture(page, 'meetup-proposed-longest');

  await page.getByRole('button', { name: t('meetups.confirm'), exact: true }).click();
  await expect(page.getByText(t('meetups.stages.confirmed'), { exact: true })).toBeVisible();
  await capture(page, 'meetup-confirmed');

  await page.getByRole('button', { name: t('meetups.change') }).click();
  await capture(page, 'meetup-form-change');

  await goOffline(page);
  await expect(page.getByText(t('offers.offlineForm'))).toBeVisible();
  await capture(page, 'meetup-form-offline');
});

test('a proposal that was not confirmed in time', async ({ api, openApp, t }) => {
  const user = await api.createUser();
  const neighbor = await api.createUser({ displayName: 'Elif A.' });
  const offer = await acceptOffer(neighbor, await createSwapOffer(user, neighbor));
  const meetup = await proposeMeetup(neighbor, offer, {
    scheduledAt: addDays(Date.now(), 1),
    placeName: 'Moda Park',
  });
  const page = await openApp(user);
  await stubResponse(page, `/offers/${offer.id}/meetup`, {
    ...meetup,
    scheduledAt: addDays(Date.now(), -1),
  });
  await navigateTo(page, 'Chat', { conversationId: offer.conversationId });
  await expect(page.getByText(t('meetups.stages.expired'))).toBeVisible();
  await capture(page, 'meetup-expired');
});

test('the meetup form without data', async ({ api, openApp, t }) => {
  const page = await openApp(await api.createUser());
  const offerId = randomUUID();
  await failRequests(page, new RegExp(offerId));
  await navigateTo(page, 'ProposeMeetup', { offerId });
  await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
  await capture(page, 'meetup-form-error');

  await stallRequests(page, new RegExp(offerId));
  await page.getByRole('button', { name: t('common.retry') }).click();
  await capture(page, 'meetup-form-loading');
});
