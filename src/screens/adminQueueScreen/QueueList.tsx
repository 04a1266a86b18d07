import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { CardsSkeleton } from '@/components/feedback/CardsSkeleton';
import { PagedList, type PagedListProps } from '@/components/lists/PagedList';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { getUniqueItems } from '@/utils/pagination';

import { EmptyQueue, type QueueTab } from './EmptyQueue';

type QueueListProps<Item> = Pick<PagedListProps<Item>, 'query' | 'renderItem' | 'getItemKey'> & {
  tab: QueueTab;
};

export const TOUCH_LOCK_MS = 700;

/**
 * Ignores touches for `TOUCH_LOCK_MS` after a card leaves. The next card takes its position, so a
 * double tap would otherwise approve an item that the moderator has not seen.
 */
export function QueueList<Item>({ tab, ...listProps }: QueueListProps<Item>): ReactElement {
  const { query, getItemKey } = listProps;
  const itemKeys = useMemo(
    () => getUniqueItems(query.data, getItemKey).map(getItemKey),
    [query.data, getItemKey],
  );
  const earlierItemKeys = useDebouncedValue(itemKeys, TOUCH_LOCK_MS);
  const isLocked = earlierItemKeys.some((key) => !itemKeys.includes(key));

  return (
    // Without `collapsable`, each change of `pointerEvents` would detach the native list.
    <View collapsable={false} pointerEvents={isLocked ? 'none' : 'auto'} className="flex-1">
      <PagedList
        {...listProps}
        skeleton={<CardsSkeleton />}
        emptyState={<EmptyQueue tab={tab} />}
      />
    </View>
  );
}
