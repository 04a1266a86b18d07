import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/components/feedback/Skeleton';
import { SkeletonGroup } from '@/components/feedback/SkeletonGroup';
import { Card } from '@/components/layout/Card';
import { ListingGridSkeleton } from '@/components/listings/ListingGridSkeleton';

export function NeighborProfileSkeleton(): ReactElement {
  return (
    <View className="gap-3">
      <SkeletonGroup className="gap-3">
        <Card className="gap-2.5 p-3">
          <View className="flex-row items-center gap-3">
            <Skeleton className="h-16 w-16 rounded-full" />
            <View className="flex-1 gap-2.5">
              <Skeleton className="h-4 w-3/5 rounded-full" />
              <Skeleton className="h-3 w-2/5 rounded-full" />
            </View>
          </View>
          <Skeleton className="h-[58px] rounded-input" />
        </Card>
        <Skeleton className="h-[46px] rounded-full" />
      </SkeletonGroup>
      {/* One loading indicator is enough for a screen reader. */}
      <View aria-hidden>
        <ListingGridSkeleton />
      </View>
    </View>
  );
}
