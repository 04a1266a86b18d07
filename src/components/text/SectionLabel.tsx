import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { cn } from '@/utils/cn';

import { AppText } from './AppText';

type SectionLabelProps = { label: string; trailing?: ReactNode; className?: string };

export function SectionLabel({ label, trailing, className }: SectionLabelProps): ReactElement {
  return (
    <View className={cn('flex-row items-center justify-between gap-3', className)}>
      <AppText variant="captionStrong" className="shrink">
        {label}
      </AppText>
      {typeof trailing === 'string' ? (
        <AppText variant="caption" color="muted">
          {trailing}
        </AppText>
      ) : (
        trailing
      )}
    </View>
  );
}
