import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import {
  useCallback,
  useImperativeHandle,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { RefreshControl, View } from 'react-native';

import { Notice } from '@/components/feedback/Notice';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { Spinner } from '@/components/feedback/Spinner';
import { StaleDataNotice } from '@/components/feedback/StaleDataNotice';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useTranslation } from '@/i18n/useTranslation';
import { CARD_GAP, SCREEN_MARGIN } from '@/theme/layout';
import { cn } from '@/utils/cn';
import { getUniqueItems, type PagedData } from '@/utils/pagination';

export type PagedListProps<Item> = {
  ref?: Ref<FlashListRef<Item>>;
  query: UseInfiniteQueryResult<PagedData<Item>>;
  /** Mounted rows render again whenever this function changes, so keep it stable in long lists. */
  renderItem: (item: Item) => ReactElement;
  getItemKey: (item: Item) => string;
  /** Hides the items for which it returns false. Keep it stable. */
  filterItem?: (item: Item) => boolean;
  skeleton: ReactNode;
  emptyState: ReactNode;
  header?: ReactNode;
  /** Shown after the last page. */
  footer?: ReactNode;
  offlineMessage?: string;
  /** Draws the rows inside one card instead of apart. */
  isGrouped?: boolean;
  columnCount?: number;
};

/** Every cell has half of the gap on each side, so the columns have equal widths. */
const CELL_PADDING = CARD_GAP / 2;

function getGroupedRowClassName(index: number, itemCount: number): string {
  return cn(
    'overflow-hidden border-x border-t border-border bg-surface',
    index === 0 && 'rounded-t-card',
    index === itemCount - 1 && 'rounded-b-card border-b-[3px] border-b-border-strong',
  );
}

/** A virtualized list over an infinite query, with its loading, empty, error and offline states. */
export function PagedList<Item>({
  ref,
  query,
  renderItem,
  getItemKey,
  filterItem,
  skeleton,
  emptyState,
  header,
  footer,
  offlineMessage,
  isGrouped = false,
  columnCount = 1,
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const bottomClearance = useBottomClearance();
  const refreshControlProps = usePullToRefresh(query.refetch);
  const items = useMemo(() => {
    const uniqueItems = getUniqueItems(query.data, getItemKey);
    return filterItem ? uniqueItems.filter(filterItem) : uniqueItems;
  }, [query.data, getItemKey, filterItem]);

  const listRef = useRef<FlashListRef<Item>>(null);
  useImperativeHandle(ref, () => listRef.current!, []);
  useScrollToTop(listRef);

  const renderCell = useCallback<ListRenderItem<Item>>(
    ({ item, index }) => (
      <View className="grow" style={{ paddingHorizontal: CELL_PADDING }}>
        <View className={isGrouped ? getGroupedRowClassName(index, items.length) : 'grow pb-3'}>
          {renderItem(item)}
        </View>
      </View>
    ),
    [isGrouped, items.length, renderItem],
  );

  async function fetchNextPage(): Promise<void> {
    // A query runs one request at a time, and FlashList reports the end of the list only once.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  // After a failure the next page waits for Retry, so that requests cannot loop.
  const shouldFetchAtEnd = query.hasNextPage && !query.isFetchNextPageError;

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderCell}
      keyExtractor={getItemKey}
      numColumns={columnCount}
      onEndReached={shouldFetchAtEnd ? fetchNextPage : undefined}
      onEndReachedThreshold={1}
      refreshControl={<RefreshControl {...refreshControlProps} />}
      // Items that a refresh adds at the top must scroll into view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        flexGrow: 1,
        paddingHorizontal: SCREEN_MARGIN - CELL_PADDING,
        paddingBottom: bottomClearance,
      }}
      ListHeaderComponentStyle={{ paddingHorizontal: CELL_PADDING }}
      ListHeaderComponent={
        <>
          <StaleDataNotice query={query} offlineMessage={offlineMessage} className="mb-3" />
          {header ? <View className="gap-3 pb-3">{header}</View> : null}
        </>
      }
      ListEmptyComponentStyle={{ flexGrow: 1, paddingHorizontal: CELL_PADDING }}
      ListEmptyComponent={
        <View className="grow">
          {query.data ? (
            emptyState
          ) : (
            <QueryFallback query={query} skeleton={skeleton} isCompact={Boolean(header)} />
          )}
        </View>
      }
      ListFooterComponentStyle={{ paddingHorizontal: CELL_PADDING }}
      ListFooterComponent={
        <View className={cn(isGrouped && 'pt-3')}>
          {query.isFetchingNextPage && <Spinner />}
          {query.isFetchNextPageError && !query.isFetching && (
            <Notice
              tone="danger"
              message={t('common.nextPageError')}
              action={{ label: t('common.retry'), onPress: fetchNextPage }}
            />
          )}
          {items.length > 0 && !query.hasNextPage && footer}
        </View>
      }
    />
  );
}
