import { apiClient } from './apiClient';

export type Page<Item> = { items: Item[]; hasMore: boolean };

/** Requests one page of a list. `params.page` starts at 1. */
export async function fetchPage<Item>(
  path: string,
  params?: object,
  signal?: AbortSignal,
): Promise<Page<Item>> {
  const { data } = await apiClient.get<Page<Item>>(path, { params, signal });
  return data;
}
