import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import type { RootStackParamList } from '@/navigation/types';
import type { ListingPublic } from '@/services/apis/schema.generated';
import type { Adapters } from '@/services/device';
import { queryClient } from '@/services/queries/queryClient';
import { queryKeys } from '@/services/queries/queryKeys';
import { useListingDraftStore } from '@/store/listingDraftStore';
import { apiMock, buildErrorResponse, getRequestBodies, replyNever } from '@test/apiMock';
import { createTestAdapters } from '@test/createTestAdapters';
import { buildListingDraft } from '@test/fixtures/listingDrafts';
import { buildListing } from '@test/fixtures/listings';
import { pressButton } from '@test/interactions';
import { getCurrentRoute, renderScreen } from '@test/render';

import { CreateListingScreen } from './CreateListingScreen';

const AI_DRAFT = { title: 'Paperback novel', description: 'Read once.', category: 'books' };
const DRAFT = buildListingDraft();

let adapters: Adapters;

async function renderCreateListing(params?: RootStackParamList['CreateListing']): Promise<void> {
  await renderScreen('CreateListing', CreateListingScreen, { adapters, params });
}

async function photographItem(): Promise<void> {
  await renderCreateListing();
  await pressButton('Take a photo');
}

async function openDraft(params?: RootStackParamList['CreateListing']): Promise<void> {
  useListingDraftStore.getState().saveDraft(DRAFT);
  await renderCreateListing({ draftId: DRAFT.id, ...params });
}

async function publishDraft(): Promise<void> {
  await openDraft();
  await pressButton('Publish');
}

function mockCreatedListing(overrides: Partial<ListingPublic> = {}): void {
  const listing = buildListing({ isOwn: true, status: 'pending_review', ...overrides });
  apiMock.onPost('/listings').reply(201, listing);
  apiMock.onGet(`/listings/${listing.id}`).reply(200, listing);
}

beforeEach(() => {
  adapters = createTestAdapters();
  apiMock.onPost('/media').reply(201, { url: '/media/1.jpg' });
  apiMock.onPost('/listings/ai-draft').reply(200, AI_DRAFT);
  mockCreatedListing();
});

describe('before the first photo', () => {
  test('the first listing explains that AI analyzes photos', async () => {
    await renderCreateListing();

    expect(screen.getByText(/AI analyzes your photos/)).toBeOnTheScreen();
  });

  test('later listings omit the explanation', async () => {
    useListingDraftStore.setState({ hasPublishedListing: true });

    await renderCreateListing();

    expect(screen.queryByText(/AI analyzes your photos/)).toBeNull();
  });

  test('no draft is saved', async () => {
    await renderCreateListing();

    expect(useListingDraftStore.getState().drafts).toEqual([]);
  });

  test('a photo that cannot be converted is reported', async () => {
    jest.mocked(adapters.photos.storePhoto).mockRejectedValue(new Error('Corrupt image'));

    await photographItem();

    expect(await screen.findByText(/couldn't use that photo/)).toBeOnTheScreen();
  });
});

describe('AI draft', () => {
  test('fills the title, description and category', async () => {
    await photographItem();

    expect(await screen.findByDisplayValue(AI_DRAFT.title)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(AI_DRAFT.description)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Category: Books' })).toBeOnTheScreen();
  });

  test('disables Publish while it is on its way', async () => {
    apiMock.onPost('/listings/ai-draft').reply(replyNever);

    await photographItem();

    expect(await screen.findByText('AI is filling in the details…')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
  });

  test('can be skipped', async () => {
    apiMock.onPost('/listings/ai-draft').reply(replyNever);
    await photographItem();

    await pressButton('Write it myself');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  });

  test('gives a toast and an empty form when it times out', async () => {
    apiMock.onPost('/listings/ai-draft').timeout();

    await photographItem();

    expect(await screen.findByText(/couldn't fill this in/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  });

  test('has a timeout of 20 seconds', async () => {
    await photographItem();
    await screen.findByDisplayValue(AI_DRAFT.title);

    expect(apiMock.history.post.at(-1)).toMatchObject({ timeout: 20_000 });
  });

  test('keeps what the user typed before it arrived', async () => {
    onlineManager.setOnline(false);
    await photographItem();
    await fireEvent.changeText(await screen.findByLabelText('Title'), 'My own title');

    await act(() => onlineManager.setOnline(true));

    expect(await screen.findByDisplayValue(AI_DRAFT.description)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('My own title');
  });
});

describe('draft', () => {
  test('has a banner while offline', async () => {
    onlineManager.setOnline(false);
    await photographItem();

    await fireEvent.changeText(await screen.findByLabelText('Title'), 'Desk lamp');

    expect(screen.getByText(/You're offline. Your draft is saved/)).toBeOnTheScreen();
  });

  test('keeps the photo and text while offline', async () => {
    onlineManager.setOnline(false);
    await photographItem();

    await fireEvent.changeText(await screen.findByLabelText('Title'), 'Desk lamp');

    expect(useListingDraftStore.getState().drafts).toMatchObject([
      { values: { title: 'Desk lamp' }, photos: [{ fileName: 'photo-1.jpg', url: null }] },
    ]);
  });

  test('uploads a failed photo again on a tap', async () => {
    apiMock.onPost('/media').networkError();
    await photographItem();
    await screen.findByText(/A photo didn't upload/);
    apiMock.onPost('/media').reply(201, { url: '/media/1.jpg' });

    await pressButton('Retry photo 1');

    expect(await screen.findByText('Cover')).toBeOnTheScreen();
  });

  test('is announced as saved when the screen closes', async () => {
    await openDraft();

    await pressButton('Close');

    expect(await screen.findByText(/Draft saved/)).toBeOnTheScreen();
  });

  test('is deleted after a confirmation', async () => {
    await openDraft();

    await pressButton('Delete draft');
    await pressButton('Delete');

    await waitFor(() => expect(useListingDraftStore.getState().drafts).toEqual([]));
  });

  test('has its photo files deleted with it', async () => {
    await openDraft();

    await pressButton('Delete draft');
    await pressButton('Delete');

    await waitFor(() => expect(adapters.photos.deletePhoto).toHaveBeenCalledWith('lamp.jpg'));
  });
});

describe('Publish', () => {
  test('sends the AI draft with the uploaded photo', async () => {
    await photographItem();
    await screen.findByDisplayValue(AI_DRAFT.title);

    await pressButton('Publish');

    await screen.findByText('Under review');
    expect(getRequestBodies('post', '/listings')).toMatchObject([
      { ...AI_DRAFT, condition: 'good', mode: 'swap', photoUrls: ['/media/1.jpg'], aiFilled: true },
    ]);
  });

  test('sends the desired categories', async () => {
    await openDraft();
    await pressButton('Would swap for (optional): Open to anything');
    await userEvent.press(await screen.findByRole('checkbox', { name: 'Books' }));
    await pressButton('Done');

    await pressButton('Publish');

    await screen.findByText('Under review');
    expect(getRequestBodies('post', '/listings')).toMatchObject([{ desiredCategories: ['books'] }]);
  });

  test('refuses a title that is too short', async () => {
    await openDraft();
    await fireEvent.changeText(screen.getByLabelText('Title'), ' ab ');

    await pressButton('Publish');

    expect(await screen.findByText(/at least 3 characters/)).toBeOnTheScreen();
    expect(getRequestBodies('post', '/listings')).toEqual([]);
  });

  test('repeats the error of a title that has the focus in a toast', async () => {
    await openDraft();
    await fireEvent.changeText(screen.getByLabelText('Title'), 'ab');
    jest.mocked(TextInput.prototype.isFocused).mockReturnValueOnce(true);

    await pressButton('Publish');

    await waitFor(() => expect(screen.getAllByText(/at least 3 characters/)).toHaveLength(2));
  });

  test('opens the categories when only the category is missing', async () => {
    apiMock.onPost('/listings/ai-draft').reply(replyNever);
    await photographItem();
    await pressButton('Write it myself');
    await fireEvent.changeText(screen.getByLabelText('Title'), 'Desk lamp');

    await pressButton('Publish');

    expect(await screen.findByRole('radio', { name: 'Books' })).toBeOnTheScreen();
  });

  test('refuses a listing without photos', async () => {
    await openDraft();
    await pressButton('Remove photo 1');

    await pressButton('Publish');

    expect(screen.getAllByText('Add at least one photo.')).not.toHaveLength(0);
    expect(getRequestBodies('post', '/listings')).toEqual([]);
  });

  test('keeps the draft when the daily limit is reached', async () => {
    apiMock.onPost('/listings').reply(429, buildErrorResponse('LIMIT_REACHED'));

    await publishDraft();

    expect(await screen.findByText(/reached the limit/)).toBeOnTheScreen();
    expect(useListingDraftStore.getState().drafts).toEqual([DRAFT]);
  });

  test('uses the draft id as clientId, so that a retry creates no duplicate', async () => {
    await publishDraft();

    await screen.findByText('Under review');
    expect(getRequestBodies('post', '/listings')).toMatchObject([{ clientId: DRAFT.id }]);
  });

  test('deletes the draft', async () => {
    await publishDraft();

    await screen.findByText('Under review');
    expect(useListingDraftStore.getState().drafts).toEqual([]);
  });

  test('asks for the notification permission', async () => {
    jest.mocked(adapters.push.getPermissionStatus).mockResolvedValue('undetermined');

    await publishDraft();

    await waitFor(() => expect(adapters.push.requestPermission).toHaveBeenCalled());
  });

  test('returns to the offer for which the item was listed', async () => {
    await openDraft({ isForOffer: true });

    await pressButton('Publish');

    await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
  });
});

test('an item for an offer cannot be given away', async () => {
  await openDraft({ isForOffer: true });

  expect(screen.queryByRole('radio', { name: 'Give away' })).toBeNull();
});

describe('after Publish', () => {
  test('the verdict replaces "Under review"', async () => {
    await publishDraft();
    await screen.findByText('Under review');
    mockCreatedListing({ status: 'active' });

    await act(() => queryClient.invalidateQueries({ queryKey: queryKeys.listings.details }));

    expect(await screen.findByText('Your listing is live')).toBeOnTheScreen();
  });

  test('a rejection shows its reason', async () => {
    mockCreatedListing({ status: 'rejected', moderationReason: 'link', canAppeal: true });

    await publishDraft();

    expect(await screen.findByText(/It contains a link/)).toBeOnTheScreen();
  });

  test('a rejection offers Edit and an appeal', async () => {
    mockCreatedListing({ status: 'rejected', moderationReason: 'link', canAppeal: true });

    await publishDraft();

    expect(await screen.findByRole('button', { name: 'Edit' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Ask a person to review' })).toBeOnTheScreen();
  });

  test('"List another" keeps the mode', async () => {
    mockCreatedListing({ mode: 'donation' });
    await publishDraft();

    await pressButton('List another');

    expect(await screen.findByRole('radio', { name: 'Give away' })).toBeChecked();
  });

  test('"List another" opens the camera', async () => {
    mockCreatedListing({ mode: 'donation' });
    await publishDraft();

    await pressButton('List another');

    await waitFor(() => expect(adapters.photos.pickPhotos).toHaveBeenCalledWith('camera', 6));
  });
});
