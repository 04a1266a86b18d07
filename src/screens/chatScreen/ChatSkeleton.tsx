import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/components/feedback/Skeleton';
import { SkeletonGroup } from '@/components/feedback/SkeletonGroup';

export function ChatHeaderSkeleton(): ReactElement {
  return (
    <View aria-hidden className="flex-row items-center gap-3">
      <Skeleton className="h-10 w-10 rounded-full" />
      <Skeleton className="h-4 w-28 rounded-full" />
    </View>
  );
}

export function ChatSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-3 px-4">
      <Skeleton className="mb-4 h-32 rounded-card" />
      <Skeleton className="h-16 w-3/4 self-end rounded-card" />
      <Skeleton className="h-11 w-3/5 rounded-card" />
      <Skeleton className="h-11 w-2/5 rounded-card" />
      <Skeleton className="h-11 w-1/2 self-end rounded-card" />
    </SkeletonGroup>
  );
}
