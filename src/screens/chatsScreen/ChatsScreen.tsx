import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { RowsSkeleton } from '@/components/feedback/RowsSkeleton';
import { Screen } from '@/components/layout/Screen';
import { PagedList } from '@/components/lists/PagedList';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { ConversationPublic } from '@/services/apis/schema.generated';
import { useConversationsQuery } from '@/services/queries/conversationQueries';

import { ConversationRow } from './ConversationRow';

function getConversationKey(conversation: ConversationPublic): string {
  return conversation.id;
}

function renderConversation(conversation: ConversationPublic): ReactElement {
  return <ConversationRow conversation={conversation} />;
}

export function ChatsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const conversationsQuery = useConversationsQuery();

  return (
    <Screen title={t('chat.title')} navigationIcon="none">
      <PagedList
        query={conversationsQuery}
        renderItem={renderConversation}
        getItemKey={getConversationKey}
        isGrouped
        offlineMessage={t('chat.offlineBanner')}
        skeleton={<RowsSkeleton />}
        emptyState={
          <EmptyState
            icon={MessageCircle}
            title={t('chat.empty.title')}
            message={t('chat.empty.message')}
            action={{
              label: t('chat.empty.action'),
              onPress: () => navigation.navigate('Tabs', { screen: 'Discover' }),
            }}
          />
        }
      />
    </Screen>
  );
}
