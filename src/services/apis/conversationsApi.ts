import { apiClient } from './apiClient';
import { fetchPage, type Page } from './pagination';
import type { ConversationPublic, MessagePublic, UnreadCounts } from './schema.generated';

type MessageRange = { beforeSequence?: number; afterSequence?: number };

export function fetchConversations(page: number): Promise<Page<ConversationPublic>> {
  return fetchPage('/conversations', { page });
}

export async function fetchConversation(conversationId: string): Promise<ConversationPublic> {
  const { data } = await apiClient.get<ConversationPublic>(`/conversations/${conversationId}`);
  return data;
}

/** Returns messages in ascending order: the first after `afterSequence`, or else the latest. */
export function fetchMessages(
  conversationId: string,
  range: MessageRange = {},
): Promise<Page<MessagePublic>> {
  return fetchPage(`/conversations/${conversationId}/messages`, range);
}

export async function fetchUnreadCounts(): Promise<UnreadCounts> {
  const { data } = await apiClient.get<UnreadCounts>('/profile/unread-counts');
  return data;
}
