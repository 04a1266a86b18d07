import type { Page } from '@playwright/test';

import type { Translate } from '@/i18n/translate';
import type {
  ConversationPublic,
  ReportCreate,
  ReportPublic,
} from '@/services/apis/schema.generated';

import type { TestApi, TestUser } from '../support/api';
import { capture } from '../support/capture';
import {
  createChat,
  getComposer,
  getMessageList,
  longPressMessage,
  openChat,
  sendTexts,
  SocketProxy,
  typeAndSend,
} from '../support/chat';
import { expect, test } from '../support/fixtures';
import { choosePhotoOption } from '../support/listingForm';
import { getButton } from '../support/locators';
import { navigateTo, openTab } from '../support/navigation';
import { failRequests, goOffline, stallRequests } from '../support/network';
import { acceptOffer, createOffer, createSwapOffer } from '../support/offers';

const CONVERSATION_PATHS = /^\/conversations/;
const LONGEST_NAME = 'Abdülmuttalip Karaosmanoğlu Küçükçekmece';
const LONGEST_TITLE =
  'Solid walnut dining table with six upholstered chairs and two extension leaves!!';

async function pickFromGallery(page: Page, t: Translate, optionName: string): Promise<void> {
  await getButton(page, t('chat.composer.addPhoto')).click();
  await getButton(page, t('device.photos.gallery')).click();
  await choosePhotoOption(page, optionName);
}

async function removeAsModerator(
  api: TestApi,
  reporter: TestUser,
  target: Pick<ReportCreate, 'targetType' | 'targetId'>,
): Promise<void> {
  const report = await reporter.request<ReportPublic>('POST', '/reports', {
    ...target,
    reason: 'scam',
  });
  const moderator = await api.signIn('moderator');
  await moderator.request('POST', `/admin/reports/${report.id}/decision`, {
    action: 'remove',
    reason: 'scam',
  });
}

async function closeSheet(page: Page, t: Translate): Promise<void> {
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('common.close') })
    .last()
    .click();
}

async function waitForRetry(page: Page, t: Translate): Promise<void> {
  await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
}

test('the list of chats', async ({ api, openApp, t }) => {
  const page = await openApp(await api.signIn('deniz'));
  await openTab(page, 'Chats');
  await expect(page.getByText(/65 cm/)).toBeVisible();
  await capture(page, 'chats-filled');

  await goOffline(page);
  await expect(page.getByText(t('chat.offlineBanner'))).toBeVisible();
  await capture(page, 'chats-offline');
});

test('loading, error and empty', async ({ api, openApp, t }) => {
  const { owner, offer } = await createChat(api);
  const page = await openApp(owner, {
    beforeLoad: (page) => stallRequests(page, CONVERSATION_PATHS),
  });
  await openTab(page, 'Chats');
  await capture(page, 'chats-loading');
  await navigateTo(page, 'Chat', { conversationId: offer.conversationId });
  await capture(page, 'chat-loading');

  await failRequests(page, CONVERSATION_PATHS);
  await page.reload();
  await openTab(page, 'Chats');
  await waitForRetry(page, t);
  await capture(page, 'chats-error');
  await navigateTo(page, 'Chat', { conversationId: offer.conversationId });
  await expect(page.getByRole('heading', { name: t('chat.title') })).toBeHidden();
  await waitForRetry(page, t);
  await capture(page, 'chat-error');

  const emptyPage = await openApp(await api.createUser());
  await openTab(emptyPage, 'Chats');
  await expect(emptyPage.getByText(t('chat.empty.title'))).toBeVisible();
  await capture(emptyPage, 'chats-empty');
});

test('the chat of an accepted swap', async ({ api, openApp, t }) => {
  const deniz = await api.createUser({ displayName: 'Deniz Ö.' });
  const elif = await api.createUser({ displayName: 'Elif A.' });
  const offer = await createSwapOffer(deniz, elif);
  await sendTexts(deniz, offer, ['Hi! Used twice. I could meet Saturday morning.']);
  await sendTexts(elif, offer, ['Perfect, we go camping in May.']);
  const proxy = new SocketProxy();
  const page = await openApp(deniz, { beforeLoad: proxy.install });
  await openChat(page, offer);
  await capture(page, 'chat-pending');

  await acceptOffer(elif, offer);
  await sendTexts(elif, offer, ['See you at the ferry pier!']);
  await expect(getMessageList(page)).toContainText('ferry pier');
  await typeAndSend(page, t, 'Great, see you there.');
  await expect(getMessageList(page).getByText(t('chat.status.sending'))).toBeHidden();
  await capture(page, 'chat-accepted');

  await getButton(page, t('common.more')).click();
  await capture(page, 'chat-menu');
  await closeSheet(page, t);

  proxy.dropEvents();
  await typeAndSend(page, t, 'I will bring the pegs too.');
  await capture(page, 'chat-sending');
  await proxy.disconnect();
  await waitForRetry(page, t);
  await capture(page, 'chat-failed');

  await getButton(page, t('common.delete')).click();
  await goOffline(page);
  await typeAndSend(page, t, 'Running five minutes late');
  await capture(page, 'chat-offline');
});

test('a photo, a payment reminder and a removed listing', async ({ api, openApp, t }) => {
  const { owner, requester, offer } = await createChat(api);
  const page = await openApp(requester);
  await openChat(page, offer);
  await pickFromGallery(page, t, 'Deny permission');
  await expect(page.getByRole('button', { name: t('common.openSettings') })).toBeVisible();
  await capture(page, 'chat-gallery-denied');

  await getButton(page, t('common.notNow')).click();
  await pickFromGallery(page, t, 'bonsai');
  await expect(getMessageList(page).getByRole('button', { name: t('chat.photo') })).toBeVisible();
  await sendTexts(owner, offer, ['Send 150 TL for the delivery first.']);
  await expect(page.getByText(t('chat.paymentReminder'))).toBeVisible();
  await capture(page, 'chat-photo-and-payment');

  await longPressMessage(page, '150 TL');
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture(page, 'chat-message-menu');
  await closeSheet(page, t);

  await owner.request('DELETE', `/listings/${offer.listing.id}`);
  await expect(page.getByText(t('chat.readOnly.listing_removed'))).toBeVisible();
  await capture(page, 'chat-read-only');
});

test('a read message, then a blocked neighbor', async ({ api, openApp, t }) => {
  const { owner, requester, offer } = await createChat(api);
  const page = await openApp(requester);
  await openChat(page, offer);
  await openChat(await openApp(owner), offer);
  await expect(getMessageList(page)).toContainText(t('chat.status.read'));
  await capture(page, 'chat-read');

  await owner.request('PUT', `/users/${requester.id}/block`);
  await expect(page.getByText(t('chat.readOnly.user_unavailable'))).toBeVisible();
  await capture(page, 'chat-unavailable');
});

test('a draft and a failed message in the list of chats', async ({ api, openApp, t }) => {
  const { requester, offer } = await createChat(api);
  const swapOffer = await createSwapOffer(requester, await api.createUser());
  const page = await openApp(requester);
  await openChat(page, swapOffer);
  await getComposer(page, t).fill('Could we meet on Saturday?');
  await openTab(page, 'Chats');
  await expect(getMessageList(page)).toHaveCount(0);

  await failRequests(page, '/media');
  await openChat(page, offer);
  await pickFromGallery(page, t, 'bonsai');
  await waitForRetry(page, t);
  await capture(page, 'chat-photo-failed');

  await openTab(page, 'Chats');
  await expect(page.getByText(t('chat.draft'))).toBeVisible();
  await capture(page, 'chats-unsent');
});

test('a message and a listing that a moderator removed', async ({ api, openApp, t }) => {
  const { owner, requester, offer } = await createChat(api);
  await sendTexts(owner, offer, ['Pay the deposit first.']);
  const { lastMessage } = await owner.request<ConversationPublic>(
    'GET',
    `/conversations/${offer.conversationId}`,
  );
  await removeAsModerator(api, requester, { targetType: 'message', targetId: lastMessage.id });
  await removeAsModerator(api, requester, { targetType: 'listing', targetId: offer.listingId });
  const page = await openApp(requester);
  await openTab(page, 'Offers');
  await page.getByRole('radio', { name: t('offers.directions.sent') }).click();
  await expect(page.getByText(t('offers.removedListing'))).toBeVisible();
  await capture(page, 'offers-removed-listing');

  await openTab(page, 'Chats');
  await expect(page.getByText(t('chat.system.donation.closedAutomatically'))).toBeVisible();
  await capture(page, 'chats-removed-listing');

  await openChat(page, offer);
  await expect(getMessageList(page)).toContainText(t('chat.removedMessage'));
  await capture(page, 'chat-removed-content');
});

test('the longest texts', async ({ api, openApp, t }) => {
  const owner = await api.createUser();
  const requester = await api.createUser({ displayName: LONGEST_NAME });
  const listing = await owner.createListing({ title: LONGEST_TITLE, mode: 'donation' });
  const offer = await createOffer(requester, listing);
  await sendTexts(requester, offer, ['Merhaba '.repeat(125), 'W'.repeat(80)]);
  const page = await openApp(owner);
  await openTab(page, 'Chats');
  await expect(page.getByText(LONGEST_NAME)).toBeVisible();
  await capture(page, 'chats-longest');

  await openChat(page, offer);
  await getComposer(page, t).fill('Tamam '.repeat(166));
  await capture(page, 'chat-longest');
});
