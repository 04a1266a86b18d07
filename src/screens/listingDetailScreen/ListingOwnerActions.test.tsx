import { screen, waitFor } from '@testing-library/react-native';

import type { ListingPublic } from '@/services/apis/schema.generated';
import { apiMock, buildErrorResponse } from '@test/apiMock';
import { buildListing } from '@test/fixtures/listings';
import { pressButton } from '@test/interactions';
import { getCurrentRoute, renderWithProviders } from '@test/render';

import { ListingOwnerActions } from './ListingOwnerActions';

const LISTING = buildListing({ isOwn: true });
const LISTING_PATH = `/listings/${LISTING.id}`;

async function renderActions(overrides: Partial<ListingPublic> = {}): Promise<void> {
  await renderWithProviders(<ListingOwnerActions listing={{ ...LISTING, ...overrides }} />);
}

test.each([
  ['active', ['Edit', 'Pause', 'Delete']],
  ['paused', ['Edit', 'Resume', 'Delete']],
  ['pending_review', ['Edit', 'Delete']],
  ['rejected', ['Edit', 'Delete']],
  ['reserved', ['Delete']],
  ['completed', ['Delete']],
  ['removed', []],
] as const)('status=%s allows %j', async (status, expectedLabels) => {
  await renderActions({ status });

  const labels = screen.queryAllByRole('button').map(({ props }) => props.accessibilityLabel);
  expect(labels).toEqual(expectedLabels);
});

test('Edit opens the form', async () => {
  await renderActions();

  await pressButton('Edit');

  expect(getCurrentRoute()).toEqual({ name: 'EditListing', params: { listingId: LISTING.id } });
});

test('Pause pauses the listing', async () => {
  apiMock.onPost(`${LISTING_PATH}/pause`).reply(200, { ...LISTING, status: 'paused' });
  await renderActions();

  await pressButton('Pause');

  expect(await screen.findByText(/^Paused/)).toBeOnTheScreen();
});

test('a refused Resume shows its cause', async () => {
  apiMock.onPost(`${LISTING_PATH}/resume`).reply(409, buildErrorResponse('INVALID_LISTING_STATUS'));
  await renderActions({ status: 'paused' });

  await pressButton('Resume');

  expect(await screen.findByText(/status has changed/)).toBeOnTheScreen();
});

test('Delete names the offers that it cancels', async () => {
  await renderActions({ pendingOfferCount: 3 });

  await pressButton('Delete');

  expect(await screen.findByText(/3 pending offers canceled/)).toBeOnTheScreen();
});

test('a confirmed Delete removes the listing and goes back', async () => {
  apiMock.onDelete(LISTING_PATH).reply(204);
  await renderActions();

  await pressButton('Delete');
  await pressButton('Delete listing');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
});
