import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { en } from '@/i18n/en';
import type { MessagePublic } from '@/services/apis/schema.generated';
import { usePreferencesStore } from '@/store/preferencesStore';
import { apiMock, buildErrorResponse, buildPage, replyNever } from '@test/apiMock';
import { buildMessage, buildMessages, buildSystemMessage } from '@test/fixtures/chat';
import { buildListingSummary } from '@test/fixtures/listings';
import { NEIGHBOR_ID, PROFILE_ID } from '@test/fixtures/users';
import { pressButton } from '@test/interactions';
import { getCurrentRoute } from '@test/render';
import { MESSAGES_PATH, mockChat, openChat, renderChat } from '@test/renderChat';

async function scrollToOldestMessage(): Promise<void> {
  await fireEvent(screen.getByTestId('message-list'), 'endReached');
}

describe('states', () => {
  test('shows a skeleton while loading', async () => {
    apiMock.onGet().reply(replyNever);

    await renderChat();

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('loads the chat on Retry after an error', async () => {
    apiMock.onGet().reply(500, buildErrorResponse('INTERNAL_ERROR'));
    await renderChat();
    await screen.findByRole('button', { name: 'Retry' });

    apiMock.reset();
    mockChat();
    await pressButton('Retry');

    expect(await screen.findByText('Message 1')).toBeOnTheScreen();
  });

  test('says that it is offline when nothing is cached', async () => {
    onlineManager.setOnline(false);

    await renderChat();

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });

  test('keeps the messages under a banner while offline', async () => {
    await openChat();

    await act(() => onlineManager.setOnline(false));

    expect(screen.getByText(/No connection/)).toBeOnTheScreen();
    expect(screen.getByText('Message 1')).toBeOnTheScreen();
  });

  test.each([
    ['listing_removed', 'This listing was removed, so the chat is closed.'],
    ['user_unavailable', 'You can no longer message this neighbor.'],
  ] as const)('replaces the composer with a notice for %s', async (readOnlyReason, notice) => {
    await openChat({ conversation: { readOnlyReason } });

    expect(screen.getByText(notice)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
  });
});

describe('messages', () => {
  test('reminds of the payment rule under a received message about money', async () => {
    await openChat({ messages: [buildMessage({ mentionsPayment: true })] });

    expect(screen.getByText(/Komshu never involves payment/)).toBeOnTheScreen();
  });

  test('shows no payment reminder under an own message', async () => {
    await openChat({ messages: [buildMessage({ mentionsPayment: true, senderId: PROFILE_ID })] });

    expect(screen.queryByText(/Komshu never involves payment/)).not.toBeOnTheScreen();
  });

  test('hides the text of a cached message that a moderator removed', async () => {
    await openChat({ conversation: { removedSequences: [1] } });

    expect(screen.getByText('Removed by a moderator')).toBeOnTheScreen();
    expect(screen.queryByText('Message 1')).not.toBeOnTheScreen();
  });

  test('opens a photo in the viewer', async () => {
    await openChat({ messages: [buildMessage({ kind: 'image', imageUrl: '/media/a.jpg' })] });

    await pressButton('Elif: Photo');

    expect(getCurrentRoute()).toEqual({
      name: 'PhotoViewer',
      params: { photoUrls: ['/media/a.jpg'], initialIndex: 0, isPrivate: true },
    });
  });

  test('loads the previous page on scrolling up', async () => {
    await openChat({ messages: buildMessages(3, 4) });
    apiMock.onGet(MESSAGES_PATH).reply(200, buildPage(buildMessages(1, 2)));

    await scrollToOldestMessage();

    expect(await screen.findByText('Message 1')).toBeOnTheScreen();
  });

  test('offers Retry when the previous page fails', async () => {
    await openChat({ messages: buildMessages(3, 4) });
    apiMock.onGet(MESSAGES_PATH).networkError();

    await scrollToOldestMessage();

    expect(await screen.findByText("We couldn't load earlier messages.")).toBeOnTheScreen();
  });

  test('mounts only the latest of 5,000 messages', async () => {
    await openChat({ messages: buildMessages(1, 5000) });

    expect(screen.getByText('Message 5000')).toBeOnTheScreen();
    expect(screen.getAllByText(/^Message \d+$/).length).toBeLessThan(50);
  });
});

describe('system messages', () => {
  test.each<[RegExp, Partial<MessagePublic>]>([
    [/^Elif accepted your offer/, { systemCode: 'offer_accepted' }],
    [/^You accepted the offer/, { systemCode: 'offer_accepted', senderId: PROFILE_ID }],
    [/^The offer was closed/, { systemCode: 'offer_declined', senderId: null }],
    [/^The offer expired/, { systemCode: 'offer_expired', senderId: null }],
    [/^Elif edited their item/, { systemCode: 'item_edited' }],
  ])('shows %s', async (expectedText, overrides) => {
    await openChat({ messages: [buildSystemMessage(overrides)] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('gives the reason why an offer closed', async () => {
    const systemParameters = { closeReason: 'listing_reserved', meetupTime: null } as const;

    await openChat({
      messages: [buildSystemMessage({ systemCode: 'offer_declined', systemParameters })],
    });

    expect(screen.getByText(en.offers.closeReasons.listing_reserved)).toBeOnTheScreen();
  });

  test('does not call the deletion of a listing a canceled swap', async () => {
    const systemParameters = { closeReason: 'listing_removed', meetupTime: null } as const;

    await openChat({
      messages: [buildSystemMessage({ systemCode: 'offer_cancelled', systemParameters })],
    });

    expect(screen.getByText(/^The offer was closed/)).toBeOnTheScreen();
  });

  test('does not call a counter-offer a decline', async () => {
    const systemParameters = { closeReason: 'countered', meetupTime: null } as const;

    await openChat({
      messages: [buildSystemMessage({ systemCode: 'offer_declined', systemParameters })],
    });

    expect(screen.getByText(/^Elif asked for something else/)).toBeOnTheScreen();
  });

  test('omits the earlier close reason when the item is available again', async () => {
    const systemParameters = { closeReason: 'listing_reserved', meetupTime: null } as const;

    await openChat({
      messages: [buildSystemMessage({ systemCode: 'item_available_again', systemParameters })],
    });

    expect(screen.queryByText(en.offers.closeReasons.listing_reserved)).not.toBeOnTheScreen();
  });

  test('shows only the time of the meetup in a proposal', async () => {
    const meetupTime = new Date('2026-03-21T11:00').toISOString();
    const systemParameters = { closeReason: null, meetupTime };

    await openChat({
      messages: [buildSystemMessage({ systemCode: 'meetup_proposed', systemParameters })],
    });

    expect(screen.getByText(/^Elif proposed a meetup: .*11:00$/)).toBeOnTheScreen();
  });

  test('uses the words of a donation', async () => {
    await openChat({
      conversation: { listing: buildListingSummary({ mode: 'donation' }) },
      messages: [buildSystemMessage({ systemCode: 'offer_completed' })],
    });

    expect(screen.getByText(/^Handed over!/)).toBeOnTheScreen();
  });

  test("is in the reader's language", async () => {
    usePreferencesStore.setState({ locale: 'tr' });

    await openChat({ messages: [buildSystemMessage({ systemCode: 'offer_accepted' })] });

    expect(screen.getByText(/^Elif teklifini kabul etti/)).toBeOnTheScreen();
  });
});

describe('menu', () => {
  test.each([
    ['View profile', { name: 'NeighborProfile', params: { userId: NEIGHBOR_ID } }],
    [
      'Report this neighbor',
      { name: 'Report', params: { targetType: 'user', targetId: NEIGHBOR_ID } },
    ],
    [en.meetups.propose, { name: 'ProposeMeetup', params: { offerId: 'offer-1' } }],
  ])('navigates on "%s"', async (label, expectedRoute) => {
    await openChat({ conversation: { offerStatus: 'accepted' } });

    await pressButton(en.common.more);
    await pressButton(label);

    expect(getCurrentRoute()).toEqual(expectedRoute);
  });

  test('asks for the reason on "Cancel swap"', async () => {
    await openChat({ conversation: { offerStatus: 'accepted' } });

    await pressButton(en.common.more);
    await pressButton('Cancel swap');

    expect(await screen.findByText('Why are you canceling?')).toBeOnTheScreen();
  });

  test('leaves the chat after a confirmed block', async () => {
    apiMock.onPut(`/users/${NEIGHBOR_ID}/block`).reply(204);
    await openChat();

    await pressButton(en.common.more);
    await pressButton('Block');
    await screen.findByText(/^Block Elif/);
    await pressButton('Block');

    await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
  });
});
