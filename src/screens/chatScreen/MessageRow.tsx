import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { PressableSurface } from '@/components/buttons/PressableSurface';
import { Notice } from '@/components/feedback/Notice';
import { Icon } from '@/components/media/Icon';
import { AppText } from '@/components/text/AppText';
import { useFormatters } from '@/i18n/useFormatters';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { MessagePublic } from '@/services/apis/schema.generated';
import { cn } from '@/utils/cn';
import { playSelectionHaptic } from '@/utils/haptics';

import { PhotoBubble, RemovedBubble, TextBubble } from './Bubble';

type MessageRowProps = {
  message: MessagePublic;
  counterpartName: string;
  isOwn: boolean;
  isRead: boolean;
  isRemoved: boolean;
  showsTime: boolean;
  onOpenMenu: (message: MessagePublic) => void;
};

function MessageBubble(props: MessageRowProps): ReactElement {
  const { message, counterpartName, isOwn, isRemoved, onOpenMenu } = props;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { imageUrl } = message;

  if (isRemoved) return <RemovedBubble text={t('chat.removedMessage')} isOwn={isOwn} />;

  const isPhoto = message.kind === 'image';
  const text = isPhoto ? t('chat.photo') : message.body;
  // An own photo can be neither copied nor reported.
  const hasMenu = !(isOwn && isPhoto);

  function openMenu(): void {
    playSelectionHaptic();
    onOpenMenu(message);
  }

  function openPhoto(): void {
    if (!imageUrl) return;
    navigation.navigate('PhotoViewer', { photoUrls: [imageUrl], initialIndex: 0, isPrivate: true });
  }

  return (
    <PressableSurface
      accessibilityLabel={
        isOwn
          ? t('chat.ownPreview', { text })
          : t('chat.messageFrom', { name: counterpartName, text })
      }
      onPress={openPhoto}
      onLongPress={hasMenu ? openMenu : undefined}
      accessibilityActions={
        hasMenu ? [{ name: 'longpress', label: t('chat.messageMenu.open') }] : []
      }
      onAccessibilityAction={openMenu}
      className="max-w-[80%]"
    >
      {isPhoto ? (
        <PhotoBubble url={message.thumbnailUrl} isOwn={isOwn} />
      ) : (
        <TextBubble text={text} isOwn={isOwn} />
      )}
    </PressableSurface>
  );
}

export const MessageRow = memo(function MessageRow(props: MessageRowProps): ReactElement {
  const { message, isOwn, isRead, isRemoved, showsTime } = props;
  const { t } = useTranslation();
  const { formatClockTime } = useFormatters();

  return (
    <View className={cn('gap-1.5', isOwn ? 'items-end' : 'items-start')}>
      <MessageBubble {...props} />
      {showsTime && (
        <View className="flex-row items-center gap-1 px-1">
          <AppText variant="caption" color="muted">
            {formatClockTime(message.sentAt)}
            {isOwn && ` · ${t(isRead ? 'chat.status.read' : 'chat.status.sent')}`}
          </AppText>
          {isOwn && (
            <Icon
              icon={isRead ? CheckCheck : Check}
              color={isRead ? 'primary' : 'muted'}
              size={16}
            />
          )}
        </View>
      )}
      {message.mentionsPayment && !isOwn && !isRemoved && (
        <Notice
          tone="warning"
          icon={ShieldAlert}
          message={t('chat.paymentReminder')}
          className="w-full"
        />
      )}
    </View>
  );
});
