import type { ReactElement } from 'react';

import { AppText } from '@/components/text/AppText';
import { useSystemMessageText } from '@/hooks/useSystemMessageText';
import { useTranslation } from '@/i18n/useTranslation';
import type { ConversationPublic } from '@/services/apis/schema.generated';
import { useChatStore } from '@/store/chatStore';
import type { ColorToken } from '@/theme/tokens';
import { getFirstName } from '@/utils/users';

type UnsentPreview = { label: string; color: ColorToken; text: string };

function useLastMessageText(conversation: ConversationPublic): string {
  const { t } = useTranslation();
  const { lastMessage, lastMessagePreview, counterpart, listing } = conversation;
  const systemText = useSystemMessageText(lastMessage, {
    counterpartId: counterpart.id,
    counterpartName: getFirstName(counterpart, t),
    mode: listing.mode,
  });

  if (systemText !== null) return systemText;
  if (lastMessage.isRemoved) return t('chat.removedMessage');
  const text = lastMessage.kind === 'image' ? t('chat.photo') : lastMessagePreview;
  return lastMessage.senderId === counterpart.id ? text : t('chat.ownPreview', { text });
}

/** The conversation's latest failed message, or else its draft. */
function useUnsentPreview({
  id,
  lastMessage,
  readOnlyReason,
}: ConversationPublic): UnsentPreview | null {
  const { t } = useTranslation();
  const draft = useChatStore((state) => state.drafts[id]?.trim());
  const failedMessage = useChatStore((state) =>
    state.outgoingMessages.findLast(
      ({ conversationId, status }) => conversationId === id && status === 'failed',
    ),
  );

  if (readOnlyReason) return null;
  // An attempt can fail after the server has stored the message.
  if (failedMessage && failedMessage.clientId !== lastMessage.clientId) {
    const { content } = failedMessage;
    const text = content.kind === 'text' ? content.body : t('chat.photo');
    return { label: t('chat.status.failed'), color: 'danger', text };
  }
  return draft ? { label: t('chat.draft'), color: 'primary', text: draft } : null;
}

/** One line: an unread message, or else what the user has not sent, or else the last message. */
export function ConversationPreview({
  conversation,
}: {
  conversation: ConversationPublic;
}): ReactElement {
  const lastMessageText = useLastMessageText(conversation);
  const unsentPreview = useUnsentPreview(conversation);

  if (conversation.unreadCount > 0) {
    return (
      <AppText variant="captionStrong" numberOfLines={1} className="flex-1">
        {lastMessageText}
      </AppText>
    );
  }
  return (
    <AppText variant="caption" color="muted" numberOfLines={1} className="flex-1">
      {unsentPreview && (
        <AppText variant="captionStrong" color={unsentPreview.color}>
          {`${unsentPreview.label}: `}
        </AppText>
      )}
      {unsentPreview?.text ?? lastMessageText}
    </AppText>
  );
}
