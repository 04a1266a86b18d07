import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { ListingPublic } from '@/services/apis/schema.generated';
import { apiMock, buildErrorResponse, getRequestBodies, replyNever } from '@test/apiMock';
import { buildListing } from '@test/fixtures/listings';
import { pressButton } from '@test/interactions';
import { getCurrentRoute, renderScreen } from '@test/render';

import { EditListingScreen } from './EditListingScreen';

const LISTING = buildListing({ isOwn: true, photoUrls: ['/media/1.jpg', '/media/2.jpg'] });
const LISTING_PATH = `/listings/${LISTING.id}`;

async function renderEditListing(): Promise<void> {
  await renderScreen('EditListing', EditListingScreen, { params: { listingId: LISTING.id } });
}

async function openListing(overrides: Partial<ListingPublic> = {}): Promise<void> {
  apiMock.onGet(LISTING_PATH).reply(200, { ...LISTING, ...overrides });
  await renderEditListing();
}

async function typeTitle(title: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText('Title'), title);
}

beforeEach(() => {
  apiMock.onPatch(LISTING_PATH).reply(200, { ...LISTING, status: 'pending_review' });
});

test('shows a skeleton while the listing loads', async () => {
  apiMock.onGet(LISTING_PATH).reply(replyNever);

  await renderEditListing();

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test('offers Retry when the listing fails to load', async () => {
  apiMock.onGet(LISTING_PATH).networkError();

  await renderEditListing();

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('disables Save until something changes', async () => {
  await openListing();

  expect(await screen.findByRole('button', { name: 'Save' })).toBeDisabled();
});

test.each(['reserved', 'completed'] as const)('a %s listing has no form', async (status) => {
  await openListing({ status });

  expect(await screen.findByText("This listing can't be edited")).toBeOnTheScreen();
});

test('a rejected listing shows what to change', async () => {
  await openListing({ status: 'rejected', moderationReason: 'phone_number' });

  expect(await screen.findByText(/It contains a phone number/)).toBeOnTheScreen();
});

test('the mode is fixed while offers are pending', async () => {
  await openListing({ pendingOfferCount: 1 });

  expect(await screen.findByText(/While offers are pending/)).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Give away' })).toBeNull();
});

test('goes back after saving', async () => {
  await openListing();
  await typeTitle('Green reading chair');

  await pressButton('Save');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
});

test('sends a new title', async () => {
  await openListing();
  await typeTitle('Green reading chair');

  await pressButton('Save');

  await waitFor(() =>
    expect(getRequestBodies('patch', LISTING_PATH)).toMatchObject([
      { title: 'Green reading chair' },
    ]),
  );
});

test('saves the chosen cover as the first photo', async () => {
  await openListing();
  await pressButton('Make photo 2 the cover');

  await pressButton('Save');

  await screen.findByText(/checking your listing again/);
  expect(getRequestBodies('patch', LISTING_PATH)).toMatchObject([
    { photoUrls: ['/media/2.jpg', '/media/1.jpg'] },
  ]);
});

test('keeps the input when the server refuses it', async () => {
  apiMock.onPatch(LISTING_PATH).reply(409, buildErrorResponse('LISTING_HAS_PENDING_OFFERS'));
  await openListing();
  await typeTitle('Green reading chair');

  await pressButton('Save');

  expect(await screen.findByText(/pending offer/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Green reading chair');
});

test('says that saving needs a connection while offline', async () => {
  await openListing();
  await screen.findByLabelText('Title');

  await act(() => onlineManager.setOnline(false));

  expect(screen.getByText(/Reconnect to save/)).toBeOnTheScreen();
});

test('asks before going back discards a change', async () => {
  await openListing();
  await typeTitle('Green reading chair');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
