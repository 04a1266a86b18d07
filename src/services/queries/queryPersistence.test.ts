import { dehydrate, type DehydratedState } from '@tanstack/react-query';

import { CACHE_MAX_AGE_MS, queryClient } from './queryClient';
import { MAX_CACHE_BYTES, persistOptions, serializeCache } from './queryPersistence';

function getPersistedQueries(): DehydratedState['queries'] {
  const clientState = dehydrate(queryClient, persistOptions.dehydrateOptions);
  return JSON.parse(serializeCache({ timestamp: 0, buster: '', clientState })).clientState.queries;
}

test('drops the oldest queries beyond the size limit, counted in bytes', () => {
  // Two bytes a character, so each query takes two thirds of the limit.
  const largeText = 'ş'.repeat(MAX_CACHE_BYTES / 3);
  queryClient.setQueryData(['older'], largeText, { updatedAt: Date.now() - 1000 });
  queryClient.setQueryData(['newer'], largeText);

  expect(getPersistedQueries().map(({ queryKey }) => queryKey)).toEqual([['newer']]);
});

test('drops a query that is older than the maximum age', () => {
  queryClient.setQueryData(['search'], 'outdated', { updatedAt: Date.now() - CACHE_MAX_AGE_MS });

  expect(getPersistedQueries()).toEqual([]);
});

test('keeps the first three pages of a list', () => {
  queryClient.setQueryData(['list'], { pages: ['a', 'b', 'c', 'd'], pageParams: [1, 2, 3, 4] });

  expect(getPersistedQueries()[0]?.state.data).toEqual({
    pages: ['a', 'b', 'c'],
    pageParams: [1, 2, 3],
  });
});

test('keeps the data of a query whose refresh failed', async () => {
  queryClient.setQueryData(['list'], 'cached');

  await queryClient.prefetchQuery({
    queryKey: ['list'],
    staleTime: 0,
    queryFn: () => Promise.reject(new Error('Refresh failed')),
  });

  expect(getPersistedQueries()[0]?.state).toMatchObject({ data: 'cached', status: 'success' });
});

test('leaves out a query that opts out', async () => {
  await queryClient.prefetchQuery({
    queryKey: ['admin'],
    queryFn: () => 'private',
    meta: { isPersisted: false },
  });

  expect(getPersistedQueries()).toEqual([]);
});
