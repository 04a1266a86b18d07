import { act } from '@testing-library/react-native';
import { addEventListener } from 'expo-linking';

import { getCurrentRoute, renderHookWithProviders } from '@test/render';

import { navigationRef } from './navigationRef';
import { useListingDeepLink } from './useListingDeepLink';

jest.mock('expo-linking', () => ({
  getLinkingURL: () => null,
  addEventListener: jest.fn(() => ({ remove: () => {} })),
}));

const FIRST_LISTING_ID = '0b6f3c1e-52a4-4d0b-9a57-3f1c2e7d8a90';
const SECOND_LISTING_ID = '7c1d9e42-0f3b-4a68-b215-6e8a4d0c9f13';

async function openUrl(url: string): Promise<void> {
  await act(() => jest.mocked(addEventListener).mock.lastCall?.[1]({ url }));
}

beforeEach(() => renderHookWithProviders(() => useListingDeepLink({ canOpen: true })));

test('a link opens above the listing that is on screen', async () => {
  await openUrl(`komshu://listings/${FIRST_LISTING_ID}`);
  await openUrl(`komshu://listings/${SECOND_LISTING_ID}`);

  await act(() => navigationRef.goBack());

  expect(getCurrentRoute().params).toEqual({ listingId: FIRST_LISTING_ID });
});

test('a link without a listing id opens nothing', async () => {
  const routeBeforeLink = getCurrentRoute();

  await openUrl('komshu://listings/unknown');

  expect(getCurrentRoute()).toEqual(routeBeforeLink);
});
