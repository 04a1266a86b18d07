import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/components/feedback/Skeleton';

import { CandidateGridSkeleton } from './CandidateGrid';

export function OfferFormSkeleton(): ReactElement {
  return (
    <View className="gap-4">
      <Skeleton className="h-24 rounded-card" />
      <Skeleton className="h-3.5 w-1/3 rounded-full" />
      <CandidateGridSkeleton />
    </View>
  );
}
