import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { cn } from '@/utils/cn';

type CountBadgeProps = { count: number; className?: string };

const MAX_DISPLAYED_COUNT = 99;

export function CountBadge({ count, className }: CountBadgeProps): ReactElement | null {
  if (count <= 0) return null;

  return (
    <View
      className={cn(
        'h-5 min-w-5 items-center justify-center rounded-full bg-count px-1.5',
        className,
      )}
    >
      <AppText variant="micro" color="white" maxFontSizeMultiplier={1.2}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}
