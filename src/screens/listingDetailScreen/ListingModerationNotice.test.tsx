import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { ListingPublic } from '@/services/apis/schema.generated';
import { usePreferencesStore } from '@/store/preferencesStore';
import { apiMock, getRequestBodies } from '@test/apiMock';
import { buildListing } from '@test/fixtures/listings';
import { renderWithProviders } from '@test/render';

import { ListingModerationNotice } from './ListingModerationNotice';

const REJECTED_LISTING = buildListing({ status: 'rejected', moderationReason: 'phone_number' });

async function renderNotice(overrides: Partial<ListingPublic> = {}): Promise<void> {
  const listing = { ...REJECTED_LISTING, ...overrides };
  await renderWithProviders(<ListingModerationNotice listing={listing} />);
}

test('a pending listing is under review', async () => {
  await renderNotice({ status: 'pending_review' });

  expect(screen.getByText('Under review')).toBeOnTheScreen();
});

test.each(['pending_review', 'rejected'] as const)(
  'a flagged listing with status=%s waits for a moderator',
  async (status) => {
    await renderNotice({ status, isWaitingForModerator: true });

    expect(screen.getByText('Waiting for a moderator')).toBeOnTheScreen();
  },
);

test("a rejection shows its reason in the reader's language", async () => {
  usePreferencesStore.setState({ locale: 'tr' });

  await renderNotice();

  expect(screen.getByText(/İlanda telefon numarası var/)).toBeOnTheScreen();
});

test('a rejection can be appealed', async () => {
  const appealPath = `/listings/${REJECTED_LISTING.id}/appeal`;
  apiMock.onPost(appealPath).reply(200, REJECTED_LISTING);
  await renderNotice({ canAppeal: true });

  await fireEvent.press(screen.getByRole('button', { name: 'Ask a person to review' }));

  await waitFor(() => expect(getRequestBodies('post', appealPath)).toHaveLength(1));
});

test('a version that a moderator sent back has no appeal', async () => {
  await renderNotice({ canAppeal: false });

  expect(screen.queryByRole('button')).toBeNull();
});
