import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { queryClient } from '@/services/queries/queryClient';
import { pressButton } from '@test/interactions';
import { renderWithProviders } from '@test/render';

import { RenderErrorBoundary } from './RenderErrorBoundary';

const CORRUPT_QUERY_KEY = ['corrupt'];

function CacheReader() {
  if (queryClient.getQueryData(CORRUPT_QUERY_KEY)) throw new Error('Unexpected cached data');
  return <Text>Recovered</Text>;
}

test('Retry recovers from cached data that breaks rendering', async () => {
  // React logs every error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  queryClient.setQueryData(CORRUPT_QUERY_KEY, true);
  await renderWithProviders(
    <RenderErrorBoundary>
      <CacheReader />
    </RenderErrorBoundary>,
  );
  consoleError.mockRestore();

  await pressButton('Retry');

  expect(await screen.findByText('Recovered')).toBeOnTheScreen();
});
