import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { RoundButton } from '@/components/buttons/RoundButton';
import { Notice } from '@/components/feedback/Notice';
import { Spinner } from '@/components/feedback/Spinner';
import { useTranslation } from '@/i18n/useTranslation';
import type { ConversationPublic, MessagePublic } from '@/services/apis/schema.generated';
import { useOlderMessagesMutation } from '@/services/queries/messageQueries';
import { SCREEN_MARGIN } from '@/theme/layout';

import { buildChatRows, type ChatRow } from './chatRows';
import { ChatRowView } from './ChatRowView';
import { MessageMenu } from './MessageMenu';
import { useOutgoingMessages } from './useOutgoingMessages';
import { useReadReceipt } from './useReadReceipt';

type MessageListProps = { conversation: ConversationPublic; messages: MessagePublic[] };

/** Within this distance of the latest message, the list follows new ones. */
const FOLLOW_DISTANCE = 200;
/** In screen heights: the visible one, and three on either side. */
const MOUNTED_WINDOW_SIZE = 7;
/** The list is inverted, so `flex-end` puts a short chat at the top. */
const CONTENT_STYLE = {
  flexGrow: 1,
  justifyContent: 'flex-end',
  paddingHorizontal: SCREEN_MARGIN,
  paddingVertical: 8,
} as const;

/** Inverted, so that the latest message stays in view when the keyboard opens or a page is added. */
export function MessageList({ conversation, messages }: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlatList<ChatRow>>(null);
  const [menuMessage, setMenuMessage] = useState<MessagePublic | null>(null);
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const olderMessages = useOlderMessagesMutation(conversation.id);
  const outgoingMessages = useOutgoingMessages(conversation.id, messages);
  const rows = useMemo(
    () => buildChatRows(conversation, messages, outgoingMessages).reverse(),
    [conversation, messages, outgoingMessages],
  );
  useReadReceipt(conversation.id, messages);

  const lastOutgoingClientId = outgoingMessages.at(-1)?.clientId;
  useEffect(() => {
    if (lastOutgoingClientId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [lastOutgoingClientId]);

  function loadOlderMessages(): void {
    const hasOlderMessages = (messages[0]?.sequence ?? 1) > 1;
    if (hasOlderMessages && !olderMessages.isPending && !olderMessages.isError) {
      olderMessages.mutate();
    }
  }

  return (
    <View className="flex-1">
      <FlatList
        ref={listRef}
        testID="message-list"
        inverted
        data={rows}
        renderItem={({ item }) => (
          <View className="py-1">
            <ChatRowView row={item} conversation={conversation} onOpenMenu={setMenuMessage} />
          </View>
        )}
        initialNumToRender={15}
        windowSize={MOUNTED_WINDOW_SIZE}
        onEndReached={loadOlderMessages}
        onEndReachedThreshold={1}
        onScroll={({ nativeEvent }) =>
          setIsScrolledUp(nativeEvent.contentOffset.y > FOLLOW_DISTANCE)
        }
        maintainVisibleContentPosition={{
          minIndexForVisible: 0,
          autoscrollToTopThreshold: FOLLOW_DISTANCE,
        }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={CONTENT_STYLE}
        ListFooterComponent={
          <View>
            {olderMessages.isPending && <Spinner />}
            {olderMessages.isError && (
              <Notice
                tone="danger"
                message={t('chat.olderMessagesError')}
                action={{ label: t('common.retry'), onPress: olderMessages.mutate }}
              />
            )}
          </View>
        }
      />
      {isScrolledUp && (
        <RoundButton
          icon={ChevronDown}
          accessibilityLabel={t('chat.latestMessages')}
          onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
          className="absolute bottom-3 right-4"
        />
      )}
      {menuMessage && (
        <MessageMenu
          message={menuMessage}
          counterpart={conversation.counterpart}
          onClose={() => setMenuMessage(null)}
        />
      )}
    </View>
  );
}
