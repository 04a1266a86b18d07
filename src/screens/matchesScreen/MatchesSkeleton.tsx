import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/components/feedback/Skeleton';
import { SkeletonGroup } from '@/components/feedback/SkeletonGroup';
import { Card } from '@/components/layout/Card';

const CARD_COUNT = 2;

export function MatchesSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-3">
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} className="gap-3 p-3.5">
          <Skeleton className="h-6 w-3/5 rounded-full" />
          <View className="flex-row gap-6">
            <Skeleton className="aspect-square flex-1 rounded-input" />
            <Skeleton className="aspect-square flex-1 rounded-input" />
          </View>
          <Skeleton className="h-3.5 w-4/5 rounded-full" />
          <Skeleton className="h-11 w-28 self-end rounded-full" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
