import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { useFormatters } from '@/i18n/useFormatters';
import { useTranslation } from '@/i18n/useTranslation';

import { StarIcon } from './StarIcon';

type RatingLineProps = {
  ratingAvg: number | null;
  ratingCount: number;
  swapCount?: number;
  showsRatingCount?: boolean;
};

export function RatingLine({
  ratingAvg,
  ratingCount,
  swapCount = 0,
  showsRatingCount = false,
}: RatingLineProps): ReactElement {
  const { t } = useTranslation();
  const { formatRating } = useFormatters();
  const swapCountText = t('common.swapCount', { count: swapCount });

  if (ratingAvg === null || ratingCount === 0) {
    return (
      <AppText variant="caption" color="muted" numberOfLines={1}>
        {swapCount > 0 ? swapCountText : t('common.newNeighbor')}
      </AppText>
    );
  }
  return (
    <View className="flex-row items-center gap-1">
      <StarIcon size={14} isFilled />
      <AppText variant="caption" color="muted" numberOfLines={1} className="shrink">
        <AppText variant="captionStrong">{formatRating(ratingAvg)}</AppText>
        {showsRatingCount && ` (${ratingCount})`}
        {swapCount > 0 && ` · ${swapCountText}`}
      </AppText>
    </View>
  );
}
