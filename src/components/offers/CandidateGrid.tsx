import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { QueryView } from '@/components/feedback/QueryView';
import { Skeleton } from '@/components/feedback/Skeleton';
import { SkeletonGroup } from '@/components/feedback/SkeletonGroup';
import { useTranslation } from '@/i18n/useTranslation';
import type { OfferCandidate } from '@/services/apis/schema.generated';
import type { PagedQueryResult } from '@/services/queries/usePagedQuery';
import { playSelectionHaptic } from '@/utils/haptics';
import { getUniqueItems } from '@/utils/pagination';

import { CandidateTile } from './CandidateTile';

const GRID_CLASS_NAME = '-m-1 flex-row flex-wrap';
const CELL_CLASS_NAME = 'w-1/3 p-1';

type CandidateGridProps = {
  query: PagedQueryResult<OfferCandidate>;
  role: 'checkbox' | 'radio';
  favoriteLabel: string;
  selectedIds: string[];
  onSelect: (listingId: string) => void;
  /** Fills the cell after the last candidate. */
  lastCell?: ReactNode;
};

export function getCandidates(query: PagedQueryResult<OfferCandidate>): OfferCandidate[] {
  return getUniqueItems(query.data, (candidate) => candidate.id);
}

export function CandidateGridSkeleton(): ReactElement {
  return (
    <SkeletonGroup className={GRID_CLASS_NAME}>
      {Array.from({ length: 6 }, (_, index) => (
        <View key={index} className={CELL_CLASS_NAME}>
          <Skeleton className="aspect-square w-full rounded-input" />
          <Skeleton className="my-2 h-3 w-3/4 rounded-full" />
        </View>
      ))}
    </SkeletonGroup>
  );
}

export function CandidateGrid({
  query,
  selectedIds,
  onSelect,
  lastCell,
  ...tileProps
}: CandidateGridProps): ReactElement {
  const { t } = useTranslation();

  function selectCandidate(listingId: string): void {
    playSelectionHaptic();
    onSelect(listingId);
  }

  return (
    <QueryView query={query} skeleton={<CandidateGridSkeleton />}>
      {() => (
        <>
          <View className={GRID_CLASS_NAME}>
            {getCandidates(query).map((candidate) => (
              <View key={candidate.id} className={CELL_CLASS_NAME}>
                <CandidateTile
                  {...tileProps}
                  candidate={candidate}
                  isSelected={selectedIds.includes(candidate.id)}
                  onPress={() => selectCandidate(candidate.id)}
                />
              </View>
            ))}
            {lastCell ? <View className={CELL_CLASS_NAME}>{lastCell}</View> : null}
          </View>
          {query.hasNextPage && (
            <Button
              label={t(query.isFetchNextPageError ? 'common.retry' : 'offers.candidates.showMore')}
              variant="tonal"
              size="medium"
              isLoading={query.isFetchingNextPage}
              onPress={query.fetchNextPage}
            />
          )}
        </>
      )}
    </QueryView>
  );
}
