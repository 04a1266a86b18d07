import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CountBadge } from '@/components/badges/CountBadge';
import { PressableSurface } from '@/components/buttons/PressableSurface';
import { Avatar } from '@/components/media/Avatar';
import { Photo } from '@/components/media/Photo';
import { AppText } from '@/components/text/AppText';
import { useFormatters } from '@/i18n/useFormatters';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { ConversationPublic } from '@/services/apis/schema.generated';
import { getListingTitle } from '@/utils/listings';
import { getDisplayName } from '@/utils/users';

import { ConversationPreview } from './ConversationPreview';

export function ConversationRow({
  conversation,
}: {
  conversation: ConversationPublic;
}): ReactElement {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const navigation = useAppNavigation();
  const { counterpart, listing, unreadCount } = conversation;
  const name = getDisplayName(counterpart, t);
  const isUnread = unreadCount > 0;
  const isOfferOpen = ['pending', 'accepted'].includes(conversation.offerStatus);
  const offerColor = isOfferOpen ? 'primary' : 'muted';

  return (
    <PressableSurface
      isLabeledByContent
      accessibilityHint={isUnread ? t('chat.unreadCount', { count: unreadCount }) : undefined}
      onPress={() => navigation.navigate('Chat', { conversationId: conversation.id })}
      className="flex-row items-center gap-3.5 p-3"
    >
      <View>
        <Photo url={listing.thumbnailUrl} className="h-14 w-14 rounded-input" />
        <View className="absolute -bottom-1.5 -right-1.5 rounded-full border-2 border-surface">
          <Avatar name={name} url={counterpart.avatarUrl} size={24} />
        </View>
      </View>
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <AppText variant="label" numberOfLines={1} className="flex-1">
            {name}
          </AppText>
          <AppText variant="caption" color="muted">
            {formatTimestamp(conversation.lastMessageAt)}
          </AppText>
        </View>
        <View className="flex-row">
          <AppText variant="caption" color={offerColor} numberOfLines={1} className="shrink">
            {getListingTitle(listing, t)}
          </AppText>
          <AppText variant="caption" color={offerColor} className="shrink-0">
            {` · ${t(`offers.statuses.${conversation.offerStatus}`)}`}
          </AppText>
        </View>
        <View className="flex-row items-center gap-2">
          <ConversationPreview conversation={conversation} />
          <CountBadge count={unreadCount} />
        </View>
      </View>
    </PressableSurface>
  );
}
