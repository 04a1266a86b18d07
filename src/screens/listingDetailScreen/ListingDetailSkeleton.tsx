import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Skeleton } from '@/components/feedback/Skeleton';
import { SkeletonGroup } from '@/components/feedback/SkeletonGroup';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { RADII } from '@/theme/tokens';

import { usePhotoLayout } from './usePhotoLayout';

/** Fills the screen in the shape of ListingDetailContent, so that nothing moves when it loads. */
export function ListingDetailSkeleton(): ReactElement {
  const insets = useSafeAreaInsets();
  const { height: photoHeight, onLayout } = usePhotoLayout();

  return (
    <View className="flex-1 overflow-hidden bg-background" onLayout={onLayout}>
      <View className="bg-primary-muted" style={{ height: photoHeight, paddingTop: insets.top }}>
        <ScreenHeader />
      </View>
      <View className="rounded-t-sheet bg-background px-4 py-5" style={{ marginTop: -RADII.sheet }}>
        <SkeletonGroup className="gap-3">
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
      </View>
    </View>
  );
}
