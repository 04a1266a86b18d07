import { focusManager, onlineManager, QueryObserver, type QueryKey } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import type { ServerEvent } from '@/services/apis/schema.generated';
import { getCachedMessages } from '@/services/queries/messageCache';
import { queryClient } from '@/services/queries/queryClient';
import { queryKeys } from '@/services/queries/queryKeys';
import { replyNever } from '@test/apiMock';
import { createTestAdapters } from '@test/createTestAdapters';
import { FakeSocketServer } from '@test/FakeSocketServer';
import {
  buildMessage,
  buildMessages,
  buildSystemMessage,
  CONVERSATION_ID,
} from '@test/fixtures/chat';
import { NEIGHBOR_ID, PROFILE_ID } from '@test/fixtures/users';

import { connectRealtime } from './connectRealtime';

const MESSAGES_KEY = queryKeys.messages.list(CONVERSATION_ID);
const READ_AT = '2026-03-14T10:00:00Z';

let server: FakeSocketServer;
let disconnect: () => void;

function buildReadEvent(readerId: string, sequence: number): ServerEvent {
  return {
    type: 'message.read',
    conversationId: CONVERSATION_ID,
    readerId,
    sequence,
    readAt: READ_AT,
  };
}

async function expectInvalidation(queryKey: QueryKey): Promise<void> {
  await waitFor(() => expect(queryClient.getQueryState(queryKey)?.isInvalidated).toBe(true));
}

beforeEach(() => {
  server = new FakeSocketServer();
  const adapters = createTestAdapters({ createSocket: server.createSocket });
  disconnect = connectRealtime(adapters, { token: 'session-token', userId: PROFILE_ID });
});
afterEach(() => {
  disconnect();
  focusManager.setFocused(undefined);
});

describe('connection', () => {
  test("opens the API's socket with the session token", () => {
    expect(server.createSocket).toHaveBeenCalledWith('wss://api.example.com/ws', 'session-token');
  });

  test('closes the socket when the device goes offline', () => {
    onlineManager.setOnline(false);

    expect(server.sockets[0]?.close).toHaveBeenCalled();
  });

  test('reconnects at once when the network returns', () => {
    onlineManager.setOnline(false);
    onlineManager.setOnline(true);

    expect(server.sockets).toHaveLength(2);
  });

  test('reconnects at once when the app returns to the foreground', () => {
    focusManager.setFocused(false);
    server.closeSocket();

    focusManager.setFocused(true);

    expect(server.sockets).toHaveLength(2);
  });

  test('pings a socket that seems open when the app returns to the foreground', () => {
    server.sendEvent({ type: 'ready' });
    focusManager.setFocused(false);

    focusManager.setFocused(true);

    expect(server.commands).toEqual([{ type: 'ping' }]);
  });

  test.each([4401, 4403])('refetches the profile after close code %d', async (closeCode) => {
    queryClient.setQueryData(queryKeys.profile, {});

    server.closeSocket(closeCode);

    await expectInvalidation(queryKeys.profile);
  });
});

describe('events', () => {
  const listingEvent: ServerEvent = { type: 'listing.status', listingId: 'a', status: 'active' };
  const offerEvent: ServerEvent = { type: 'offer.status', offerId: 'a', status: 'accepted' };
  const messageEvent: ServerEvent = { type: 'message.new', message: buildMessage() };
  const meetupMessage = buildSystemMessage({ systemCode: 'meetup_proposed' });
  const readyEvent: ServerEvent = { type: 'ready' };
  const meetupEvent: ServerEvent = { type: 'message.new', message: meetupMessage };
  const removalEvent: ServerEvent = { type: 'message.removed', conversationId: 'a', sequence: 1 };

  test.each<{ event: ServerEvent; queryKey: QueryKey }>([
    { event: readyEvent, queryKey: MESSAGES_KEY },
    { event: readyEvent, queryKey: queryKeys.unreadCounts },
    { event: readyEvent, queryKey: queryKeys.listings.own({ status: 'pending_review' }) },
    { event: listingEvent, queryKey: queryKeys.listings.detail('a') },
    { event: listingEvent, queryKey: queryKeys.listings.offerCandidates('b') },
    { event: offerEvent, queryKey: queryKeys.offers.detail('a') },
    { event: offerEvent, queryKey: queryKeys.unreadCounts },
    { event: messageEvent, queryKey: queryKeys.conversations.list },
    { event: messageEvent, queryKey: queryKeys.unreadCounts },
    { event: meetupEvent, queryKey: queryKeys.offers.meetup('a') },
    { event: buildReadEvent(PROFILE_ID, 1), queryKey: queryKeys.unreadCounts },
    { event: removalEvent, queryKey: queryKeys.conversations.detail('a') },
  ])('invalidates $queryKey on $event.type', async ({ event, queryKey }) => {
    queryClient.setQueryData(queryKey, []);

    server.sendEvent(event);

    await expectInvalidation(queryKey);
  });

  test('appends a message that arrives twice once', () => {
    queryClient.setQueryData(MESSAGES_KEY, buildMessages(1, 1));
    const event: ServerEvent = { type: 'message.new', message: buildMessage({ sequence: 2 }) };

    server.sendEvent(event);
    server.sendEvent(event);

    expect(getCachedMessages(CONVERSATION_ID)).toEqual(buildMessages(1, 2));
  });

  test('refetches the messages when one arrives after a gap', async () => {
    queryClient.setQueryData(MESSAGES_KEY, buildMessages(1, 1));

    server.sendEvent({ type: 'message.new', message: buildMessage({ sequence: 3 }) });

    await expectInvalidation(MESSAGES_KEY);
  });

  test('marks sent messages as read up to the sequence of the receipt', () => {
    const messages = [1, 2].map((sequence) => buildMessage({ sequence, senderId: PROFILE_ID }));
    queryClient.setQueryData(MESSAGES_KEY, messages);

    server.sendEvent(buildReadEvent(NEIGHBOR_ID, 1));

    expect(getCachedMessages(CONVERSATION_ID)?.map(({ readAt }) => readAt)).toEqual([
      READ_AT,
      null,
    ]);
  });

  test('restarts a first fetch that began before the event', async () => {
    const queryFn = jest.fn(replyNever);
    const observer = new QueryObserver(queryClient, { queryKey: MESSAGES_KEY, queryFn });
    const unsubscribe = observer.subscribe(() => {});

    server.sendEvent(messageEvent);

    await waitFor(() => expect(queryFn).toHaveBeenCalledTimes(2));
    unsubscribe();
  });
});
