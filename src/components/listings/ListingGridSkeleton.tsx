import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/components/feedback/Skeleton';
import { SkeletonGroup } from '@/components/feedback/SkeletonGroup';
import { Card } from '@/components/layout/Card';

const ROW_COUNT = 3;

function CardSkeleton(): ReactElement {
  return (
    <Card className="flex-1">
      <Skeleton className="aspect-[8/7] w-full" />
      <View className="gap-2.5 px-2.5 py-3">
        <Skeleton className="h-3.5 w-4/5 rounded-full" />
        <Skeleton className="h-3 w-1/2 rounded-full" />
      </View>
    </Card>
  );
}

export function ListingGridSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-3">
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} className="flex-row gap-3">
          <CardSkeleton />
          <CardSkeleton />
        </View>
      ))}
    </SkeletonGroup>
  );
}
