import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/components/feedback/Skeleton';
import { SkeletonGroup } from '@/components/feedback/SkeletonGroup';
import { SectionLabel } from '@/components/text/SectionLabel';
import { useTranslation } from '@/i18n/useTranslation';

function FieldSkeleton({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <View className="gap-2">
      <SectionLabel label={label} />
      <View className="rounded-input border-[1.5px] border-border bg-surface px-4 py-[17px]">
        <SkeletonGroup className="gap-[15px]">{children}</SkeletonGroup>
      </View>
    </View>
  );
}

/** Takes the place of ListingDetailFields while the AI draft is on its way. */
export function DetailFieldsSkeleton(): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <FieldSkeleton label={t('listingForm.fields.title')}>
        <Skeleton className="h-[15px] w-3/5 rounded-full" />
      </FieldSkeleton>
      <FieldSkeleton label={t('listingForm.fields.description')}>
        <Skeleton className="h-[15px] rounded-full" />
        <Skeleton className="h-[15px] rounded-full" />
        <Skeleton className="h-[15px] w-2/5 rounded-full" />
      </FieldSkeleton>
      <FieldSkeleton label={t('listingForm.fields.category')}>
        <Skeleton className="h-[15px] w-1/3 rounded-full" />
      </FieldSkeleton>
    </>
  );
}
