import type { Adapters } from '@/services/device';
import { queryClient } from '@/services/queries/queryClient';
import { queryKeys } from '@/services/queries/queryKeys';
import {
  createListingDraft,
  findListingDraft,
  useListingDraftStore,
} from '@/store/listingDraftStore';
import { useSessionStore } from '@/store/sessionStore';
import { createTestAdapters } from '@test/createTestAdapters';
import { buildProfile, NEIGHBOR_ID, PROFILE_ID } from '@test/fixtures/users';

import { closeSession, openSession, subscribeToSessionEnd } from './sessionLifecycle';

const DRAFT = createListingDraft('draft-1');

let adapters: Adapters;
let unsubscribe: () => void;

beforeEach(async () => {
  adapters = createTestAdapters();
  unsubscribe = subscribeToSessionEnd(adapters);
  await openSession(adapters, { token: 'first-token', userId: PROFILE_ID });
  queryClient.setQueryData(queryKeys.profile, buildProfile());
  useListingDraftStore.getState().saveDraft(DRAFT);
  jest.clearAllMocks();
});

afterEach(() => unsubscribe());

describe('after a session expires', () => {
  beforeEach(() => useSessionStore.getState().endSession());

  test('the stored token is deleted', () => {
    expect(adapters.tokenStorage.deleteToken).toHaveBeenCalled();
  });

  test('the query cache is empty', () => {
    expect(queryClient.getQueryCache().getAll()).toEqual([]);
  });

  test('the exported data is deleted', () => {
    expect(adapters.share.deleteSharedFiles).toHaveBeenCalled();
  });

  test('the same user signs in to their draft and its photos', async () => {
    await openSession(adapters, { token: 'second-token', userId: PROFILE_ID });

    expect(findListingDraft(DRAFT.id)).toEqual(DRAFT);
    expect(adapters.photos.deleteAllPhotos).not.toHaveBeenCalled();
  });

  test("another user's sign-in deletes the draft and its photos", async () => {
    await openSession(adapters, { token: 'second-token', userId: NEIGHBOR_ID });

    expect(findListingDraft(DRAFT.id)).toBeUndefined();
    expect(adapters.photos.deleteAllPhotos).toHaveBeenCalled();
  });
});

test('a sign-out deletes the draft and its photos', () => {
  closeSession(adapters);

  expect(findListingDraft(DRAFT.id)).toBeUndefined();
  expect(adapters.photos.deleteAllPhotos).toHaveBeenCalled();
});
