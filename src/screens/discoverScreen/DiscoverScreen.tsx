import { useState, type ReactElement } from 'react';

import { Screen } from '@/components/layout/Screen';
import { useNearbyListingsQuery } from '@/services/queries/listingQueries';

import { AreaButton } from './AreaButton';
import { DiscoverList } from './DiscoverList';
import { FilterBar } from './FilterBar';
import { DiscoverMap } from './map/DiscoverMap';
import { useCurrentAreaRefresh } from './useCurrentAreaRefresh';
import { useDiscoverSearch } from './useDiscoverSearch';
import { ViewModeToggle, type ViewMode } from './ViewModeToggle';

export function DiscoverScreen(): ReactElement {
  const [viewMode, setViewMode] = useState<ViewMode>('list');
  const search = useDiscoverSearch();
  const listQuery = useNearbyListingsQuery(search.params);
  useCurrentAreaRefresh();

  return (
    <Screen
      navigationIcon="none"
      headerContent={<AreaButton origin={search.origin} radiusKm={search.filters.radiusKm} />}
      headerActions={
        <ViewModeToggle value={viewMode} onChange={setViewMode} areaName={search.origin.areaName} />
      }
    >
      <FilterBar />
      {viewMode === 'list' ? (
        <DiscoverList search={search} query={listQuery} />
      ) : (
        <DiscoverMap search={search} listQuery={listQuery} onShowList={() => setViewMode('list')} />
      )}
    </Screen>
  );
}
