import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/layout/Card';
import { Avatar } from '@/components/media/Avatar';
import { Icon } from '@/components/media/Icon';
import { RatingLine } from '@/components/ratings/RatingLine';
import { AppText } from '@/components/text/AppText';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { UserSummary } from '@/services/apis/schema.generated';
import { getDisplayName } from '@/utils/users';

export function OwnerCard({ owner }: { owner: UserSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const name = getDisplayName(owner, t);

  return (
    <Card
      onPress={() => navigation.push('NeighborProfile', { userId: owner.id })}
      className="flex-row items-center gap-3 p-3"
    >
      <Avatar name={name} url={owner.avatarUrl} size={48} />
      <View className="flex-1 gap-0.5">
        <AppText variant="label" numberOfLines={1}>
          {name}
        </AppText>
        <RatingLine
          ratingAvg={owner.ratingAvg}
          ratingCount={owner.ratingCount}
          swapCount={owner.swapCount}
          showsRatingCount
        />
      </View>
      <Icon icon={ChevronRight} color="muted" size={18} />
    </Card>
  );
}
