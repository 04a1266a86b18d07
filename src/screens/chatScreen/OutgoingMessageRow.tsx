import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { Icon } from '@/components/media/Icon';
import { AppText } from '@/components/text/AppText';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useTranslation } from '@/i18n/useTranslation';
import { useChatStore, type OutgoingMessage } from '@/store/chatStore';

import { PhotoBubble, TextBubble } from './Bubble';
import { useMessageSender } from './useMessageSender';

type OutgoingMessageRowProps = { message: OutgoingMessage; canRetry: boolean };

export function OutgoingMessageRow({ message, canRetry }: OutgoingMessageRowProps): ReactElement {
  const { t } = useTranslation();
  const { retryMessage } = useMessageSender(message.conversationId);
  const removeOutgoingMessage = useChatStore((state) => state.removeOutgoingMessage);
  const isOnline = useIsOnline();
  const { content, status, errorKey } = message;
  const hasFailed = status === 'failed';
  const isCauseResolved = errorKey === 'errors.OFFLINE' && isOnline;
  const statusColor = hasFailed ? 'danger' : 'muted';

  return (
    <View className="items-end gap-1.5">
      <View className="max-w-[80%]">
        {content.kind === 'text' ? (
          <TextBubble text={content.body} isOwn />
        ) : (
          <PhotoBubble url={content.photoUri} isOwn />
        )}
      </View>
      <View className="flex-row items-center gap-1 px-1">
        <AppText variant="caption" color={statusColor}>
          {t(`chat.status.${status}`)}
        </AppText>
        <Icon icon={hasFailed ? CircleAlert : Clock} color={statusColor} size={14} />
      </View>
      {hasFailed && errorKey && !isCauseResolved && (
        <AppText variant="caption" color="muted" className="max-w-[80%] px-1 text-right">
          {t(errorKey)}
        </AppText>
      )}
      {hasFailed && (
        <View className="flex-row gap-2">
          <Button
            label={t('common.delete')}
            variant="ghost"
            size="medium"
            onPress={() => removeOutgoingMessage(message.clientId)}
          />
          {canRetry && (
            <Button
              label={t('common.retry')}
              variant="tonal"
              size="medium"
              onPress={() => retryMessage(message)}
            />
          )}
        </View>
      )}
    </View>
  );
}
