import { act, fireEvent, screen } from '@testing-library/react-native';

import { clearUserData } from '@/services/session/clearUserData';
import { useListingDraftStore } from '@/store/listingDraftStore';
import { buildListingDraft } from '@test/fixtures/listingDrafts';
import { getCurrentRoute, renderWithProviders } from '@test/render';

import { ListingDraftRows } from './ListingDraftRows';

const DRAFT = buildListingDraft();

beforeEach(async () => {
  useListingDraftStore.getState().saveDraft(DRAFT);
  await renderWithProviders(<ListingDraftRows />);
});

test('a row opens its draft', async () => {
  await fireEvent.press(screen.getByRole('button', { name: /Desk lamp/ }));

  expect(getCurrentRoute()).toEqual({ name: 'CreateListing', params: { draftId: DRAFT.id } });
});

test('signing out removes the drafts', async () => {
  await act(clearUserData);

  expect(screen.queryByText('Drafts')).toBeNull();
});
