import type { ReactElement } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';

import { Badge } from '@/components/badges/Badge';
import { useTranslation } from '@/i18n/useTranslation';

type PhotoCounterProps = {
  index: number;
  photoCount: number;
  onIndexChange: (index: number) => void;
  className?: string;
};

const PAGING_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A screen reader cannot swipe a carousel, so it pages by adjusting this counter. */
export function PhotoCounter({
  index,
  photoCount,
  onIndexChange,
  className,
}: PhotoCounterProps): ReactElement | null {
  const { t } = useTranslation();
  const position = index + 1;

  function changePage({ nativeEvent }: AccessibilityActionEvent): void {
    const nextIndex = nativeEvent.actionName === 'increment' ? index + 1 : index - 1;
    if (nextIndex >= 0 && nextIndex < photoCount) onIndexChange(nextIndex);
  }

  if (photoCount <= 1) return null;

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityLabel={t('listing.detail.photos')}
      aria-valuemin={1}
      aria-valuemax={photoCount}
      aria-valuenow={position}
      aria-valuetext={t('listing.detail.photo', { position, total: photoCount })}
      accessibilityActions={PAGING_ACTIONS}
      onAccessibilityAction={changePage}
      className={className}
    >
      <Badge label={`${position} / ${photoCount}`} tone="overlay" />
    </View>
  );
}
