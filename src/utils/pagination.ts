import type { InfiniteData } from '@tanstack/react-query';

export type PagedData<Item> = InfiniteData<{ items: Item[] }>;

/** Flattens the pages. An item appears on two pages when the list changed between the requests. */
export function getUniqueItems<Item>(
  data: PagedData<Item> | undefined,
  getItemKey: (item: Item) => string,
): Item[] {
  const items = data?.pages.flatMap((page) => page.items) ?? [];
  return [...new Map(items.map((item) => [getItemKey(item), item])).values()];
}
