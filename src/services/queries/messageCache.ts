import { fetchMessages } from '@/services/apis/conversationsApi';
import type { MessagePublic } from '@/services/apis/schema.generated';

import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';

/** How many messages of a conversation stay cached, and so persisted, once it is closed. */
export const RETAINED_MESSAGE_COUNT = 100;

/** A conversation's cached messages, in ascending order of `sequence`. */
export function getCachedMessages(conversationId: string): MessagePublic[] | undefined {
  return queryClient.getQueryData(queryKeys.messages.list(conversationId));
}

/** Does nothing for a conversation that has not been loaded. */
export function updateCachedMessages(
  conversationId: string,
  update: (messages: MessagePublic[]) => MessagePublic[],
): void {
  queryClient.setQueryData<MessagePublic[]>(
    queryKeys.messages.list(conversationId),
    (messages) => messages && update(messages),
  );
}

/** Keeps the object from `cached` for a sequence in both lists, so that its row does not render. */
export function mergeMessages(cached: MessagePublic[], added: MessagePublic[]): MessagePublic[] {
  const messagesBySequence = new Map(
    [...added, ...cached].map((message) => [message.sequence, message]),
  );
  return [...messagesBySequence.values()].sort((first, second) => first.sequence - second.sequence);
}

/** Returns the sequence before the first gap, or `undefined` for an empty list. */
export function getLastContiguousSequence(messages: MessagePublic[]): number | undefined {
  return messages.find((message, index) => messages[index + 1]?.sequence !== message.sequence + 1)
    ?.sequence;
}

/**
 * Returns the cached messages together with those that were missed. The cache is read again after
 * each request, because events change it in the meantime.
 */
export async function fetchMissedMessages(conversationId: string): Promise<MessagePublic[]> {
  const afterSequence = getLastContiguousSequence(getCachedMessages(conversationId) ?? []);
  if (afterSequence !== undefined) {
    const missed = await fetchMessages(conversationId, { afterSequence });
    if (!missed.hasMore) {
      return mergeMessages(getCachedMessages(conversationId) ?? [], missed.items);
    }
  }

  // With nothing cached, or more than a page missed, the list starts over from the latest page.
  const { items } = await fetchMessages(conversationId);
  const firstSequence = items[0]?.sequence ?? 0;
  const cached = getCachedMessages(conversationId) ?? [];
  return mergeMessages(
    cached.filter((message) => message.sequence >= firstSequence),
    items,
  );
}

export async function fetchOlderMessages(conversationId: string): Promise<void> {
  const beforeSequence = getCachedMessages(conversationId)?.[0]?.sequence;
  const { items } = await fetchMessages(conversationId, { beforeSequence });
  updateCachedMessages(conversationId, (messages) =>
    // If the list was trimmed or restarted during the request, this page no longer adjoins it.
    messages[0]?.sequence === beforeSequence ? mergeMessages(messages, items) : messages,
  );
}

export function trimCachedMessages(conversationId: string): void {
  updateCachedMessages(conversationId, (messages) => messages.slice(-RETAINED_MESSAGE_COUNT));
}
