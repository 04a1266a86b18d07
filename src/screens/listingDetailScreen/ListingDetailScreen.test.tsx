import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';

import type { ListingPublic } from '@/services/apis/schema.generated';
import { queryClient } from '@/services/queries/queryClient';
import { queryKeys } from '@/services/queries/queryKeys';
import { useDiscoverStore } from '@/store/discoverStore';
import { apiMock, buildErrorResponse, replyNever } from '@test/apiMock';
import { getLastSearchParams } from '@test/fixtures/discover';
import { buildListing } from '@test/fixtures/listings';
import { NEIGHBOR_ID } from '@test/fixtures/users';
import { pressButton } from '@test/interactions';
import { getCurrentRoute, renderScreen } from '@test/render';

import { ListingDetailScreen } from './ListingDetailScreen';

const { id: listingId, title } = buildListing();
const listingPath = `/listings/${listingId}`;
const viewerOffer = { id: 'offer-1', conversationId: 'conversation-1', isOfferedToViewer: false };

async function renderDetail(): Promise<void> {
  await renderScreen('ListingDetail', ListingDetailScreen, { params: { listingId } });
}

async function renderListing(overrides: Partial<ListingPublic> = {}): Promise<void> {
  apiMock.onGet(listingPath).reply(200, buildListing(overrides));
  await renderDetail();
  await screen.findByRole('heading', { name: title });
}

describe('the content', () => {
  test.each([
    ['description', 'Firm, comfortable and from a smoke-free home.'],
    ['category', 'Home & garden'],
    ['condition', 'Like new'],
    ['mode', 'Swap'],
    ['district and distance', /^Kadıköy · 500 m away/],
    ["owner's rating and swap count", '4.9 (21) · 23 swaps'],
  ])('includes the %s', async (_field, expectedText) => {
    await renderListing();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('lists the categories that the owner would swap for', async () => {
    await renderListing({ desiredCategories: ['sports'] });

    expect(screen.getByText('Would swap for')).toBeOnTheScreen();
    expect(screen.getByText('Sports')).toBeOnTheScreen();
  });

  test('measures the distance from the area that Discover shows', async () => {
    const area = { lat: 37.03, lng: 27.43, areaName: 'Bodrum' };
    useDiscoverStore.getState().setAreaOverride({ source: 'other', area });

    await renderListing();

    expect(getLastSearchParams(listingPath)).toEqual({ lat: 37.03, lng: 27.43 });
  });

  test('lets a screen reader page to the next photo', async () => {
    await renderListing({ photoUrls: ['/media/front.jpg', '/media/back.jpg'] });

    await fireEvent(screen.getByRole('adjustable', { name: 'Photos' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(screen.getByText('2 / 2')).toBeOnTheScreen();
  });

  test("leads the owner of a reserved listing to the offer's chat", async () => {
    await renderListing({ isOwn: true, status: 'reserved', viewerOffer });

    await pressButton('Open chat');

    expect(getCurrentRoute()).toMatchObject({
      name: 'Chat',
      params: { conversationId: viewerOffer.conversationId },
    });
  });

  test('names the moderation status to the owner once', async () => {
    await renderListing({ isOwn: true, status: 'pending_review' });

    expect(screen.getAllByText('Under review')).toHaveLength(1);
  });

  test('opens a photo in the viewer', async () => {
    const photoUrls = ['/media/front.jpg', '/media/back.jpg'];
    await renderListing({ photoUrls });

    await pressButton('Photo 1 of 2');

    expect(getCurrentRoute()).toEqual({
      name: 'PhotoViewer',
      params: { photoUrls, initialIndex: 0 },
    });
  });

  test("opens the owner's profile", async () => {
    await renderListing();

    await pressButton(/Elif A\./);

    expect(getCurrentRoute()).toEqual({ name: 'NeighborProfile', params: { userId: NEIGHBOR_ID } });
  });
});

describe('the actions', () => {
  test.each([
    ['swap', 'Make offer'],
    ['donation', 'Request item'],
  ] as const)('mode=%s has the button "%s"', async (mode, name) => {
    await renderListing({ mode });

    await pressButton(name);

    expect(getCurrentRoute()).toEqual({ name: 'MakeOffer', params: { listingId } });
  });

  test('an existing offer opens its chat', async () => {
    await renderListing({ viewerOffer });

    await pressButton('View your offer');

    expect(getCurrentRoute()).toEqual({
      name: 'Chat',
      params: { conversationId: viewerOffer.conversationId },
    });
  });

  test("an item offered to the viewer leads to the owner's offer", async () => {
    await renderListing({ viewerOffer: { ...viewerOffer, isOfferedToViewer: true } });

    expect(screen.getByRole('button', { name: 'View their offer' })).toBeOnTheScreen();
  });

  test('an item offered to the viewer can still get their own offer', async () => {
    await renderListing({ viewerOffer: { ...viewerOffer, isOfferedToViewer: true } });

    expect(screen.getByRole('button', { name: 'Make offer' })).toBeOnTheScreen();
  });

  test('the flag reports the listing', async () => {
    await renderListing();

    await pressButton('Report listing');

    expect(getCurrentRoute().params).toEqual({ targetType: 'listing', targetId: listingId });
  });

  test('the owner gets Edit instead of Make offer', async () => {
    await renderListing({ isOwn: true });

    expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Make offer' })).not.toBeOnTheScreen();
  });

  test("the owner's pending offers open together", async () => {
    await renderListing({ isOwn: true, pendingOfferCount: 3 });

    await pressButton('3 offers are waiting for your answer');

    expect(getCurrentRoute()).toEqual({ name: 'ListingOffers', params: { listingId } });
  });

  test('a reserved listing says so instead of taking an offer', async () => {
    await renderListing({ status: 'reserved' });

    expect(screen.getByText('This item is reserved for another neighbor.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Make offer' })).not.toBeOnTheScreen();
  });

  test('a listing reserved for the viewer says so', async () => {
    await renderListing({ status: 'reserved', viewerOffer });

    expect(screen.getByText(/reserved for you/)).toBeOnTheScreen();
  });
});

describe('loading', () => {
  test('shows a skeleton', async () => {
    apiMock.onGet(listingPath).reply(replyNever);

    await renderDetail();

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('succeeds on Retry after an error', async () => {
    apiMock.onGet(listingPath).replyOnce(500, buildErrorResponse('INTERNAL_ERROR'));
    apiMock.onGet(listingPath).replyOnce(200, buildListing());
    await renderDetail();

    await pressButton('Retry');

    expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
  });

  test.each([
    ['LISTING_NOT_FOUND', 'This listing is no longer available'],
    ['LISTING_HIDDEN', 'This listing is hidden for now'],
  ] as const)('replaces a cached listing after %s', async (code, expectedTitle) => {
    queryClient.setQueryData(queryKeys.listings.detail(listingId), buildListing());
    apiMock.onGet(listingPath).reply(404, buildErrorResponse(code));

    await renderDetail();

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  test('opens a listing seen before while offline', async () => {
    queryClient.setQueryData(queryKeys.listings.detail(listingId), buildListing());
    onlineManager.setOnline(false);

    await renderDetail();

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });

  test('says why a listing not seen before cannot open while offline', async () => {
    onlineManager.setOnline(false);

    await renderDetail();

    expect(screen.getByRole('heading', { name: "You're offline" })).toBeOnTheScreen();
  });
});
