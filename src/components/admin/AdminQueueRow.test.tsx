import { screen } from '@testing-library/react-native';

import { apiMock } from '@test/apiMock';
import { pressButton } from '@test/interactions';
import { getCurrentRoute, renderWithProviders } from '@test/render';

import { AdminQueueRow } from './AdminQueueRow';

test('counts reports and flagged listings together', async () => {
  apiMock.onGet('/admin/counts').reply(200, { reportCount: 3, flaggedCount: 5 });

  await renderWithProviders(<AdminQueueRow />);

  expect(await screen.findByText('8 items are waiting')).toBeOnTheScreen();
});

test('says when the queue is empty', async () => {
  apiMock.onGet('/admin/counts').reply(200, { reportCount: 0, flaggedCount: 0 });

  await renderWithProviders(<AdminQueueRow />);

  expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
});

test('opens the queue although the count failed to load', async () => {
  apiMock.onGet('/admin/counts').timeout();
  await renderWithProviders(<AdminQueueRow />);

  await pressButton(/Admin queue/);

  expect(getCurrentRoute().name).toBe('AdminQueue');
});
