import type { QueryKey } from '@tanstack/react-query';

import type { MessagePublic, MessageReadEvent } from '@/services/apis/schema.generated';
import {
  getCachedMessages,
  getLastContiguousSequence,
  mergeMessages,
  updateCachedMessages,
} from '@/services/queries/messageCache';
import { queryClient } from '@/services/queries/queryClient';
import { queryKeys } from '@/services/queries/queryKeys';

import type { RealtimeNotification } from './RealtimeClient';

/** The server closes with these when the session has ended or the user is banned. */
const SESSION_CLOSE_CODES = [4401, 4403];

const INBOX_KEYS = [queryKeys.conversations.list, queryKeys.unreadCounts];
const OFFER_KEYS = [queryKeys.offers.all, queryKeys.conversations.all, queryKeys.unreadCounts];
const LISTING_KEYS = [queryKeys.listings.all, queryKeys.matches.all];
/** What the events that were missed without a socket could have changed. */
const CATCH_UP_KEYS = [
  ...OFFER_KEYS,
  queryKeys.messages.all,
  queryKeys.listings.own(),
  queryKeys.listings.details,
  queryKeys.listings.allOfferCandidates,
];

function refetchQueries(queryKeysToRefetch: QueryKey[]): void {
  for (const queryKey of queryKeysToRefetch) {
    // Invalidation alone joins a query's first fetch, whose response may predate the event.
    void queryClient
      .cancelQueries({ queryKey, predicate: (query) => query.isActive() && !query.state.data })
      .then(() => queryClient.invalidateQueries({ queryKey }));
  }
}

function applyNewMessage(message: MessagePublic): void {
  const { conversationId } = message;
  updateCachedMessages(conversationId, (messages) => mergeMessages(messages, [message]));

  const contiguousSequence = getLastContiguousSequence(getCachedMessages(conversationId) ?? []);
  if ((contiguousSequence ?? 0) < message.sequence) {
    refetchQueries([queryKeys.messages.list(conversationId)]);
  }
  // A system message also reports changes that have no event, such as a meetup or an edited item.
  refetchQueries(message.kind === 'system' ? OFFER_KEYS : INBOX_KEYS);
}

function applyReadReceipt(event: MessageReadEvent, userId: string): void {
  const { conversationId, readerId, sequence, readAt } = event;
  updateCachedMessages(conversationId, (messages) =>
    messages.map((message) =>
      message.senderId !== readerId && message.sequence <= sequence && message.readAt === null
        ? { ...message, readAt }
        : message,
    ),
  );
  if (readerId === userId) refetchQueries(INBOX_KEYS);
}

/** Brings the query cache of the signed-in user, `userId`, up to date with one notification. */
export function applyToCache(event: RealtimeNotification, userId: string): void {
  switch (event.type) {
    case 'ready':
      return refetchQueries(CATCH_UP_KEYS);
    case 'message.new':
      return applyNewMessage(event.message);
    case 'message.read':
      return applyReadReceipt(event, userId);
    case 'message.removed':
      return refetchQueries([queryKeys.conversations.all]);
    case 'offer.status':
      return refetchQueries([...OFFER_KEYS, ...LISTING_KEYS, queryKeys.profile]);
    case 'listing.status':
      return refetchQueries([...OFFER_KEYS, ...LISTING_KEYS]);
    case 'disconnected':
      // The request's 401 or 403 leads to Welcome or to the ban screen, with the ban's reason.
      if (SESSION_CLOSE_CODES.includes(event.closeCode ?? 0)) refetchQueries([queryKeys.profile]);
  }
}
