import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import type { MessagePublic } from '@/services/apis/schema.generated';

import { fetchMissedMessages, fetchOlderMessages, trimCachedMessages } from './messageCache';
import { queryKeys } from './queryKeys';

/**
 * The loaded messages, oldest first. This is not an infinite query, whose refetch would request
 * every page again: here it requests only what follows the last contiguous message.
 */
export function useMessagesQuery(conversationId: string): UseQueryResult<MessagePublic[]> {
  useEffect(() => () => trimCachedMessages(conversationId), [conversationId]);

  return useQuery({
    queryKey: queryKeys.messages.list(conversationId),
    queryFn: () => fetchMissedMessages(conversationId),
    staleTime: 0,
    // Structural sharing compares by index, so prepending a page would copy every message.
    structuralSharing: false,
  });
}

/** Prepends the previous page to the data of `useMessagesQuery`. */
export function useOlderMessagesMutation(
  conversationId: string,
): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: () => fetchOlderMessages(conversationId) });
}
