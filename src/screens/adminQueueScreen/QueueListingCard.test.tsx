import { screen } from '@testing-library/react-native';

import type { QueueListing } from '@/services/apis/schema.generated';
import { apiMock, getRequestBodies, replyNever } from '@test/apiMock';
import { buildQueueListing, buildQueueUser } from '@test/fixtures/moderation';
import { PROFILE_ID } from '@test/fixtures/users';
import { pressButton, selectRadio } from '@test/interactions';
import { getCurrentRoute, renderWithProviders } from '@test/render';

import { QueueListingCard } from './QueueListingCard';

const DECISION_PATH = '/admin/listings/listing-gloves/decision';

async function renderCard(overrides: Partial<QueueListing> = {}): Promise<void> {
  await renderWithProviders(<QueueListingCard listing={buildQueueListing(overrides)} />);
}

beforeEach(() => {
  apiMock.onPost(DECISION_PATH).reply(204);
});

test('shows the suspected violation', async () => {
  await renderCard();

  expect(screen.getByText('Counterfeits')).toBeOnTheScreen();
});

test('shows what queued the listing, with its age', async () => {
  await renderCard();

  expect(screen.getByText('AI unsure · 3 h ago')).toBeOnTheScreen();
});

test.each([
  [0, /no earlier removals/],
  [2, '2 earlier removals'],
])("shows the owner's %d earlier removals", async (removalCount, expectedText) => {
  await renderCard({ owner: buildQueueUser({ removalCount }) });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('opens a photo as a private one', async () => {
  await renderCard();

  await pressButton('Photo 1 of 1');

  expect(getCurrentRoute()).toEqual({
    name: 'PhotoViewer',
    params: { photoUrls: ['/media/gloves.jpg'], initialIndex: 0, isPrivate: true },
  });
});

test('approves the version that it shows', async () => {
  await renderCard({ version: 4 });

  await pressButton('Approve');

  expect(getRequestBodies('post', DECISION_PATH)).toEqual([{ action: 'approve', version: 4 }]);
});

test("removes with the model's reason preselected", async () => {
  await renderCard();

  await pressButton('Remove');
  await pressButton('Remove');

  expect(getRequestBodies('post', DECISION_PATH)).toEqual([
    { action: 'remove', reason: 'counterfeits', version: 2 },
  ]);
});

test('sends a flagged listing back with the chosen reason', async () => {
  await renderCard();

  await pressButton('Remove');
  await selectRadio(/Send back to the owner/);
  await selectRadio('Misleading');
  await pressButton('Send back to the owner');

  expect(getRequestBodies('post', DECISION_PATH)).toEqual([
    { action: 'send_back', reason: 'misleading', version: 2 },
  ]);
});

test('does not offer to send back a listing that is already rejected', async () => {
  await renderCard({ flagCause: null });

  await pressButton('Remove');

  expect(screen.queryByText('Send back to the owner')).not.toBeOnTheScreen();
});

test('requires a reason for a ban', async () => {
  await renderCard();

  await pressButton('Ban user');

  expect(screen.getByRole('button', { name: 'Ban user' })).toBeDisabled();
});

test('bans with the chosen reason', async () => {
  await renderCard();

  await pressButton('Ban user');
  await selectRadio('Spam');
  await pressButton('Ban user');

  expect(getRequestBodies('post', DECISION_PATH)).toEqual([
    { action: 'ban', reason: 'spam', version: 2 },
  ]);
});

test('does not offer moderators to ban themselves', async () => {
  await renderCard({ owner: buildQueueUser({ id: PROFILE_ID }) });

  expect(screen.queryByRole('button', { name: 'Ban user' })).not.toBeOnTheScreen();
});

test('disables the other actions while one is pending', async () => {
  apiMock.onPost(DECISION_PATH).reply(replyNever);
  await renderCard();

  await pressButton('Approve');

  expect(screen.getByRole('button', { name: 'Remove' })).toBeDisabled();
});
