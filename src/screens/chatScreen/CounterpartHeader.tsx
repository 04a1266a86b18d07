import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PressableSurface } from '@/components/buttons/PressableSurface';
import { Avatar } from '@/components/media/Avatar';
import { RatingLine } from '@/components/ratings/RatingLine';
import { AppText } from '@/components/text/AppText';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { ConversationPublic } from '@/services/apis/schema.generated';
import { getDisplayName } from '@/utils/users';

type CounterpartHeaderProps = { conversation: ConversationPublic };

export function CounterpartHeader({ conversation }: CounterpartHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { counterpart, readOnlyReason } = conversation;
  const name = getDisplayName(counterpart, t);

  return (
    <PressableSurface
      isLabeledByContent
      accessibilityHint={t('chat.menu.viewProfile')}
      disabled={readOnlyReason === 'user_unavailable'}
      onPress={() => navigation.navigate('NeighborProfile', { userId: counterpart.id })}
      className="min-h-11 flex-row items-center gap-3"
    >
      <Avatar name={name} url={counterpart.avatarUrl} />
      <View className="flex-1">
        <AppText variant="label" numberOfLines={1}>
          {name}
        </AppText>
        {!counterpart.isDeleted && <RatingLine {...counterpart} />}
      </View>
    </PressableSurface>
  );
}
