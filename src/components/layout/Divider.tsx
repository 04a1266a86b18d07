import type { ReactElement } from 'react';
import { View } from 'react-native';

import { cn } from '@/utils/cn';

export function Divider({ className }: { className?: string }): ReactElement {
  return <View className={cn('h-px bg-border', className)} />;
}
