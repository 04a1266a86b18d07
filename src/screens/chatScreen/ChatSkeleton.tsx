import type { ReactElement } from 'react';

import { Skeleton } from '@/components/feedback/Skeleton';
import { SkeletonGroup } from '@/components/feedback/SkeletonGroup';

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
