import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/components/feedback/Skeleton';
import { SkeletonGroup } from '@/components/feedback/SkeletonGroup';

export function ListingDetailSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-3">
      <Skeleton className="aspect-[9/8] w-full rounded-card" />
      <View className="flex-row gap-2">
        <Skeleton className="h-6 w-20 rounded-full" />
        <Skeleton className="h-6 w-20 rounded-full" />
        <Skeleton className="h-6 w-24 rounded-full" />
      </View>
      <Skeleton className="h-7 w-3/4 rounded-full" />
      <Skeleton className="h-3.5 w-1/2 rounded-full" />
      <Skeleton className="h-3.5 w-full rounded-full" />
      <Skeleton className="h-3.5 w-5/6 rounded-full" />
      <Skeleton className="h-[72px] rounded-card" />
    </SkeletonGroup>
  );
}
