import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListGroup } from '@/components/lists/ListGroup';

import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';

export function RowsSkeleton({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  return (
    <SkeletonGroup>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="flex-row items-center gap-3 p-3">
            <Skeleton className="h-14 w-14 rounded-input" />
            <View className="flex-1 gap-2.5">
              <Skeleton className="h-3.5 w-3/5 rounded-full" />
              <Skeleton className="h-3 w-2/5 rounded-full" />
            </View>
          </View>
        ))}
      </ListGroup>
    </SkeletonGroup>
  );
}
