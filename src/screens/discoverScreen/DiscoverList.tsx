import type { FlashListRef } from '@shopify/flash-list';
import { hashKey } from '@tanstack/react-query';
import { useEffect, useRef, type ReactElement } from 'react';

import { ListingGrid } from '@/components/listings/ListingGrid';
import { useTranslation } from '@/i18n/useTranslation';
import type { ListingCard } from '@/services/apis/schema.generated';
import type { PagedQueryResult } from '@/services/queries/usePagedQuery';

import { DiscoverEmptyState } from './DiscoverEmptyState';
import { EndOfResults } from './EndOfResults';
import { hasNarrowingFilters } from './filters';
import { OwnListingsRow } from './OwnListingsRow';
import { SearchSummary } from './SearchSummary';
import type { DiscoverSearch } from './useDiscoverSearch';
import { useListingPartition } from './useListingPartition';

type DiscoverListProps = { search: DiscoverSearch; query: PagedQueryResult<ListingCard> };

export function DiscoverList({ search, query }: DiscoverListProps): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<ListingCard>>(null);

  // A wider radius only appends listings, so it keeps the scroll position.
  const scrollResetKey = hashKey([{ ...search.params, radius: undefined }]);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  // The empty state has its own button to save the search.
  const hasResults = Boolean(query.data?.pages[0]?.items.length);
  const showsSummary = hasResults && hasNarrowingFilters(search.filters);
  const { rowListings, isGridListing } = useListingPartition(query);
  const showsOwnRow = rowListings.length > 0;
  const header = (showsSummary || showsOwnRow) && (
    <>
      {showsSummary && <SearchSummary search={search} />}
      {showsOwnRow && <OwnListingsRow listings={rowListings} />}
    </>
  );

  return (
    <ListingGrid
      ref={listRef}
      query={query}
      offlineMessage={t('discover.offlineBanner')}
      header={header}
      filterItem={isGridListing}
      emptyState={<DiscoverEmptyState search={search} />}
      footer={!query.isPlaceholderData && <EndOfResults radiusKm={search.filters.radiusKm} />}
    />
  );
}
