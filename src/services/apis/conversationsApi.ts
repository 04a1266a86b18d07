import type { Page } from '@/services/queries/usePagedQuery';

import { apiClient } from './apiClient';
import type { ConversationPublic, MessagePublic, UnreadCounts } from './schema.generated';

type MessageRange = { beforeSequence?: number; afterSequence?: number };

export async function fetchConversations(page: number): Promise<Page<ConversationPublic>> {
  const params = { page };
  const { data } = await apiClient.get<Page<ConversationPublic>>('/conversations', { params });
  return data;
}

export async function fetchConversation(conversationId: string): Promise<ConversationPublic> {
  const { data } = await apiClient.get<ConversationPublic>(`/conversations/${conversationId}`);
  return data;
}

/** Returns messages in ascending order: the first after `afterSequence`, or else the latest. */
export async function fetchMessages(
  conversationId: string,
  range: MessageRange = {},
): Promise<Page<MessagePublic>> {
  const path = `/conversations/${conversationId}/messages`;
  const { data } = await apiClient.get<Page<MessagePublic>>(path, { params: range });
  return data;
}

export async function fetchUnreadCounts(): Promise<UnreadCounts> {
  const { data } = await apiClient.get<UnreadCounts>('/profile/unread-counts');
  return data;
}
