import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { Notice } from '@/components/feedback/Notice';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { Screen } from '@/components/layout/Screen';
import { useTranslation } from '@/i18n/useTranslation';
import type { RootScreenProps } from '@/navigation/types';
import type { ConversationPublic } from '@/services/apis/schema.generated';
import { useConversationQuery } from '@/services/queries/conversationQueries';
import { useMessagesQuery } from '@/services/queries/messageQueries';

import { ChatBanners } from './ChatBanners';
import { ChatMenu } from './ChatMenu';
import { ChatHeaderSkeleton, ChatSkeleton } from './ChatSkeleton';
import { Composer } from './Composer';
import { CounterpartHeader } from './CounterpartHeader';
import { MessageList } from './MessageList';

function ChatFooter({ conversation }: { conversation: ConversationPublic }): ReactElement {
  const { t } = useTranslation();
  const { id, readOnlyReason } = conversation;

  if (readOnlyReason) {
    return <Notice tone="warning" icon={Lock} message={t(`chat.readOnly.${readOnlyReason}`)} />;
  }
  return <Composer conversationId={id} />;
}

export function ChatScreen({ route }: RootScreenProps<'Chat'>): ReactElement {
  const { conversationId } = route.params;
  const conversationQuery = useConversationQuery(conversationId);
  const messagesQuery = useMessagesQuery(conversationId);
  const conversation = conversationQuery.data;
  const messages = messagesQuery.data;

  function refetchChat(): ReturnType<typeof messagesQuery.refetch> {
    void conversationQuery.refetch();
    return messagesQuery.refetch();
  }

  const error = conversationQuery.error ?? messagesQuery.error;
  const headerFallback = conversationQuery.isLoading ? <ChatHeaderSkeleton /> : null;

  return (
    <Screen
      headerContent={
        conversation ? <CounterpartHeader conversation={conversation} /> : headerFallback
      }
      headerActions={conversation && <ChatMenu conversation={conversation} />}
      footer={conversation && messages && <ChatFooter conversation={conversation} />}
    >
      {conversation && messages ? (
        <>
          <ChatBanners offerId={conversation.offerId} messagesQuery={messagesQuery} />
          <MessageList key={conversationId} conversation={conversation} messages={messages} />
        </>
      ) : (
        <QueryFallback query={{ error, refetch: refetchChat }} skeleton={<ChatSkeleton />} />
      )}
    </Screen>
  );
}
