import { screen } from '@testing-library/react-native';

import type { ReportGroup } from '@/services/apis/schema.generated';
import { apiMock, getRequestBodies } from '@test/apiMock';
import { buildQueueContent, buildQueueUser, buildReportGroup } from '@test/fixtures/moderation';
import { pressButton, selectRadio } from '@test/interactions';
import { renderWithProviders } from '@test/render';

import { ReportGroupCard } from './ReportGroupCard';

async function renderCard(overrides: Partial<ReportGroup> = {}): Promise<void> {
  await renderWithProviders(<ReportGroupCard group={buildReportGroup(overrides)} />);
}

test('shows the reporter with their reason', async () => {
  await renderCard();

  expect(screen.getByText('Reported by Elif A. · Scam')).toBeOnTheScreen();
});

test("shows the reporter's note", async () => {
  await renderCard();

  expect(screen.getByText('Asked for a deposit.')).toBeOnTheScreen();
});

test('shows the reported message', async () => {
  const snapshot = buildQueueContent({ title: null, text: 'Send 150 TL first.', photos: [] });

  await renderCard({ targetType: 'message', snapshots: [snapshot] });

  expect(screen.getByText('Send 150 TL first.')).toBeOnTheScreen();
});

test('shows each reported version of the content', async () => {
  await renderCard({ snapshots: [buildQueueContent(), buildQueueContent({ title: 'Mittens' })] });

  expect(screen.getByText('Boxing gloves')).toBeOnTheScreen();
  expect(screen.getByText('Mittens')).toBeOnTheScreen();
});

test('counts the reports that are not listed', async () => {
  await renderCard({ reportCount: 4 });

  expect(screen.getByText('and 3 more reports')).toBeOnTheScreen();
});

test('marks a banned user in place of the ban button', async () => {
  await renderCard({ targetUser: buildQueueUser({ isBanned: true }) });

  expect(screen.getByText('Banned')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Ban user' })).not.toBeOnTheScreen();
});

test('names what a removal takes from a user', async () => {
  await renderCard({ targetType: 'user' });

  await pressButton('Remove');

  expect(await screen.findByText('Remove name and photo?')).toBeOnTheScreen();
});

test('addresses a decision to the last report shown', async () => {
  const decisionPath = '/admin/reports/report-7/decision';
  apiMock.onPost(decisionPath).reply(204);
  await renderCard({ lastReportId: 'report-7' });

  await pressButton('Remove');
  await selectRadio('Scam');
  await pressButton('Remove');

  expect(getRequestBodies('post', decisionPath)).toEqual([{ action: 'remove', reason: 'scam' }]);
});

test("preselects the reporter's reason for a removal", async () => {
  await renderCard();

  await pressButton('Remove');

  expect(screen.getByRole('radio', { name: 'Scam' })).toBeChecked();
});

test.each(['listing', 'message'] as const)(
  'says that a ban removes the reported %s',
  async (targetType) => {
    await renderCard({ targetType });

    await pressButton('Ban user');

    expect(screen.getByText(`The reported ${targetType} is removed too.`)).toBeOnTheScreen();
  },
);
