import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { PressableSurface } from '@/components/buttons/PressableSurface';
import { Card } from '@/components/layout/Card';
import { Avatar } from '@/components/media/Avatar';
import { RatingLine } from '@/components/ratings/RatingLine';
import { AppText } from '@/components/text/AppText';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { OfferPublic } from '@/services/apis/schema.generated';
import { getDisplayName } from '@/utils/users';

import { OfferActions } from './OfferActions';

type OfferCardProps = {
  offer: OfferPublic;
  /** Shown opposite the counterpart's name. */
  accessory: ReactNode;
  /** Defaults to opening the chat. */
  onAccepted?: () => void;
  children: ReactNode;
};

/** An offer in a list: its counterpart, `children` and its actions. A tap opens its chat. */
export function OfferCard({
  offer,
  accessory,
  onAccepted,
  children,
}: OfferCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { counterpart } = offer;
  const name = getDisplayName(counterpart, t);

  function openChat(): void {
    navigation.navigate('Chat', { conversationId: offer.conversationId });
  }

  return (
    <Card className="gap-3 p-3.5">
      <PressableSurface
        isLabeledByContent
        accessibilityHint={t('offers.summary.openChatHint')}
        onPress={openChat}
        className="gap-3"
      >
        <View className="flex-row items-center gap-2.5">
          <Avatar name={name} url={counterpart.avatarUrl} size={36} />
          <View className="flex-1">
            <AppText variant="label" numberOfLines={1}>
              {name}
            </AppText>
            {!counterpart.isDeleted && <RatingLine {...counterpart} />}
          </View>
          {accessory}
        </View>
        {children}
      </PressableSurface>
      {/* The list recycles cards, and a request in progress belongs to one offer. */}
      <OfferActions key={offer.id} offer={offer} onAccepted={onAccepted ?? openChat} />
    </Card>
  );
}
