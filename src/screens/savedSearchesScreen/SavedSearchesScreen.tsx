import Bell from 'lucide-react-native/icons/bell';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { RowsSkeleton } from '@/components/feedback/RowsSkeleton';
import { Screen } from '@/components/layout/Screen';
import { PagedList } from '@/components/lists/PagedList';
import { Hint } from '@/components/text/Hint';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { SavedSearchPublic } from '@/services/apis/schema.generated';
import { useSavedSearchesQuery } from '@/services/queries/savedSearchQueries';

import { AlertsOffNotice } from './AlertsOffNotice';
import { SavedSearchRow } from './SavedSearchRow';

function getSearchId(search: SavedSearchPublic): string {
  return search.id;
}

function renderSearch(search: SavedSearchPublic): ReactElement {
  return <SavedSearchRow search={search} />;
}

export function SavedSearchesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const searchesQuery = useSavedSearchesQuery();
  const hasSearches = Boolean(searchesQuery.data?.pages[0]?.items.length);

  return (
    <Screen title={t('savedSearches.title')}>
      {hasSearches && <AlertsOffNotice />}
      <PagedList
        isGrouped
        query={searchesQuery}
        getItemKey={getSearchId}
        renderItem={renderSearch}
        skeleton={<RowsSkeleton rowCount={3} />}
        footer={<Hint icon={Bell} text={t('savedSearches.hint')} className="px-1" />}
        emptyState={
          <EmptyState
            icon={Bookmark}
            title={t('savedSearches.empty.title')}
            message={t('savedSearches.empty.message')}
            action={{
              label: t('savedSearches.empty.action'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Discover' }),
            }}
          />
        }
      />
    </Screen>
  );
}
