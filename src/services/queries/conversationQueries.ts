import { useQuery, type InfiniteData, type UseQueryResult } from '@tanstack/react-query';

import {
  fetchConversation,
  fetchConversations,
  fetchUnreadCounts,
} from '@/services/apis/conversationsApi';
import type { Page } from '@/services/apis/pagination';
import type { ConversationPublic, UnreadCounts } from '@/services/apis/schema.generated';

import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import { usePagedQuery, type PagedQueryResult } from './usePagedQuery';

export function useConversationsQuery(): PagedQueryResult<ConversationPublic> {
  return usePagedQuery({ queryKey: queryKeys.conversations.list, fetchPage: fetchConversations });
}

function findListedConversation(conversationId: string): ConversationPublic | undefined {
  return queryClient
    .getQueryData<InfiniteData<Page<ConversationPublic>>>(queryKeys.conversations.list)
    ?.pages.flatMap((page) => page.items)
    .find((conversation) => conversation.id === conversationId);
}

export function useConversationQuery(conversationId: string): UseQueryResult<ConversationPublic> {
  return useQuery({
    queryKey: queryKeys.conversations.detail(conversationId),
    queryFn: () => fetchConversation(conversationId),
    initialData: () => findListedConversation(conversationId),
    // No event announces that the counterpart was banned or deleted their account.
    staleTime: 0,
  });
}

export function useUnreadCountsQuery(): UseQueryResult<UnreadCounts> {
  return useQuery({ queryKey: queryKeys.unreadCounts, queryFn: fetchUnreadCounts });
}
