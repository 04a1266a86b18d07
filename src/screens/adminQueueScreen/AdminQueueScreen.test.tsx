import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { queryClient } from '@/services/queries/queryClient';
import { queryKeys } from '@/services/queries/queryKeys';
import { apiMock, buildErrorResponse, buildPage, replyNever } from '@test/apiMock';
import { buildQueueListing, buildReportGroup } from '@test/fixtures/moderation';
import { pressButton, selectRadio } from '@test/interactions';
import { getCurrentRoute, renderScreen } from '@test/render';

import { AdminQueueScreen } from './AdminQueueScreen';
import { TOUCH_LOCK_MS } from './QueueList';

const DECISION_PATH = '/admin/reports/report-1/decision';

function mockReportThenEmptyQueue(): void {
  apiMock.onGet('/admin/reports').replyOnce(200, buildPage([buildReportGroup()]));
  apiMock.onGet('/admin/reports').reply(200, buildPage([]));
}

async function renderAndDismiss(): Promise<void> {
  await renderScreen('AdminQueue', AdminQueueScreen);
  await pressButton('Dismiss');
}

test('shows a skeleton while loading', async () => {
  apiMock.onGet('/admin/reports').reply(replyNever);

  await renderScreen('AdminQueue', AdminQueueScreen);

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test('shows an empty state', async () => {
  apiMock.onGet('/admin/reports').reply(200, buildPage([]));

  await renderScreen('AdminQueue', AdminQueueScreen);

  expect(await screen.findByText('No open reports')).toBeOnTheScreen();
});

test('loads again on Retry', async () => {
  apiMock.onGet('/admin/reports').timeoutOnce();
  apiMock.onGet('/admin/reports').reply(200, buildPage([buildReportGroup()]));
  await renderScreen('AdminQueue', AdminQueueScreen);

  await pressButton('Retry');

  expect(await screen.findByText('Boxing gloves')).toBeOnTheScreen();
});

test('says when the phone is offline', async () => {
  onlineManager.setOnline(false);

  await renderScreen('AdminQueue', AdminQueueScreen);

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

test('shows the counts on the tabs', async () => {
  apiMock.onGet('/admin/counts').reply(200, { reportCount: 3, flaggedCount: 5 });

  await renderScreen('AdminQueue', AdminQueueScreen);

  expect(await screen.findByRole('radio', { name: 'Reports 3' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Flagged 5' })).toBeOnTheScreen();
});

test.each([
  ['Flagged', '/admin/flagged-listings'],
  ['Rejected', '/admin/rejected-listings'],
])('lists the %s tab from %s', async (tabName, path) => {
  apiMock.onGet(path).reply(200, buildPage([buildQueueListing()]));
  await renderScreen('AdminQueue', AdminQueueScreen);

  await selectRadio(tabName);

  expect(await screen.findByText('Boxing gloves')).toBeOnTheScreen();
});

test('starts on Flagged when only listings are waiting', async () => {
  queryClient.setQueryData(queryKeys.admin.counts, { reportCount: 0, flaggedCount: 2 });

  await renderScreen('AdminQueue', AdminQueueScreen);

  expect(screen.getByRole('radio', { name: 'Flagged 2' })).toBeChecked();
});

test('drops an item once it is decided', async () => {
  mockReportThenEmptyQueue();
  apiMock.onPost(DECISION_PATH).reply(204);

  await renderAndDismiss();

  expect(await screen.findByText('No open reports')).toBeOnTheScreen();
});

test('drops an item that another moderator has decided', async () => {
  mockReportThenEmptyQueue();
  apiMock.onPost(DECISION_PATH).reply(409, buildErrorResponse('ALREADY_MODERATED'));

  await renderAndDismiss();

  expect(await screen.findByText(/another moderator/)).toBeOnTheScreen();
  expect(await screen.findByText('No open reports')).toBeOnTheScreen();
});

test('keeps an item whose decision failed', async () => {
  mockReportThenEmptyQueue();
  apiMock.onPost(DECISION_PATH).networkError();

  await renderAndDismiss();

  await screen.findByText(/couldn't reach Komshu/);
  expect(screen.getByText('Boxing gloves')).toBeOnTheScreen();
});

describe('the card that follows a decided one', () => {
  beforeEach(async () => {
    const nextGroup = buildReportGroup({ targetId: 'next', lastReportId: 'report-2' });
    apiMock.onGet('/admin/reports').replyOnce(200, buildPage([buildReportGroup()]));
    apiMock.onGet('/admin/reports').reply(200, buildPage([nextGroup]));
    apiMock.onPost(/decision$/).reply(204);
    await renderScreen('AdminQueue', AdminQueueScreen);
    await screen.findByText('Boxing gloves');
    await act(() => jest.advanceTimersByTime(TOUCH_LOCK_MS));
    await pressButton('Dismiss');
    await screen.findByText('Report dismissed');
  });

  test('ignores the second tap of a double tap', async () => {
    await pressButton('Dismiss');

    expect(apiMock.history.post).toHaveLength(1);
  });

  test('takes a tap after the lock', async () => {
    await act(() => jest.advanceTimersByTime(TOUCH_LOCK_MS));

    await pressButton('Dismiss');

    expect(apiMock.history.post).toHaveLength(2);
  });
});

test('opens the history', async () => {
  await renderScreen('AdminQueue', AdminQueueScreen);

  await pressButton('Moderation history');

  expect(getCurrentRoute().name).toBe('ModerationHistory');
});
