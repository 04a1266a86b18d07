import type { ReactElement } from 'react';
import { View } from 'react-native';

import { cn } from '@/utils/cn';

/** One placeholder block. `className` sets its size and corner radius. */
export function Skeleton({ className }: { className: string }): ReactElement {
  return <View className={cn('bg-border/60', className)} />;
}
