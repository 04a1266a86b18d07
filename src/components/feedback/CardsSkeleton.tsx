import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/layout/Card';

import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';

export function CardsSkeleton({ cardCount = 3 }: { cardCount?: number }): ReactElement {
  return (
    <SkeletonGroup className="gap-3">
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} className="gap-3 p-4">
          <Skeleton className="h-4 w-2/5 rounded-full" />
          <View className="flex-row items-center gap-3">
            <Skeleton className="h-[72px] w-[72px] rounded-input" />
            <View className="flex-1 gap-2.5">
              <Skeleton className="h-3.5 w-4/5 rounded-full" />
              <Skeleton className="h-3 w-1/2 rounded-full" />
            </View>
          </View>
          <Skeleton className="h-11 rounded-full" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
