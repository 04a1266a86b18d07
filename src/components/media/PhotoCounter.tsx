import type { ReactElement } from 'react';

import { Badge } from '@/components/badges/Badge';

type PhotoCounterProps = { index: number; photoCount: number; className?: string };

export function PhotoCounter({
  index,
  photoCount,
  className,
}: PhotoCounterProps): ReactElement | null {
  if (photoCount <= 1) return null;

  return <Badge label={`${index + 1} / ${photoCount}`} tone="overlay" className={className} />;
}
