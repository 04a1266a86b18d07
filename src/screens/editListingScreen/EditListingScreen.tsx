import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryView } from '@/components/feedback/QueryView';
import { Skeleton } from '@/components/feedback/Skeleton';
import { SkeletonGroup } from '@/components/feedback/SkeletonGroup';
import { Screen } from '@/components/layout/Screen';
import { isListingEditable } from '@/components/listings/isListingEditable';
import { useTranslation } from '@/i18n/useTranslation';
import type { RootScreenProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useListingQuery } from '@/services/queries/listingQueries';

import { EditListingForm } from './EditListingForm';

function FormSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-6">
      <View className="flex-row gap-2">
        <Skeleton className="h-28 w-28 rounded-input" />
        <Skeleton className="h-28 w-28 rounded-input" />
      </View>
      <Skeleton className="h-[52px] rounded-input" />
      <Skeleton className="h-28 rounded-input" />
      <Skeleton className="h-[52px] rounded-input" />
    </SkeletonGroup>
  );
}

export function EditListingScreen({ route }: RootScreenProps<'EditListing'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const listingQuery = useListingQuery(route.params.listingId);
  const listing = listingQuery.data;

  if (listing?.isOwn && isListingEditable(listing)) {
    return <EditListingForm listing={listing} />;
  }
  return (
    <Screen title={t('listingForm.edit.title')} isScrollable>
      <QueryView query={listingQuery} skeleton={<FormSkeleton />}>
        {() => (
          <EmptyState
            icon={Lock}
            title={t('listingForm.edit.locked.title')}
            message={t('listingForm.edit.locked.message')}
            action={{ label: t('listingForm.edit.locked.action'), onPress: navigation.goBack }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
