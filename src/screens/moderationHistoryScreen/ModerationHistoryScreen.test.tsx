import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { apiMock, buildPage, replyNever } from '@test/apiMock';
import { buildModerationAction } from '@test/fixtures/moderation';
import { pressButton } from '@test/interactions';
import { renderScreen } from '@test/render';

import { ModerationHistoryScreen } from './ModerationHistoryScreen';

const BAN = buildModerationAction({ id: 'ban-1', kind: 'ban', canLiftBan: true });

async function renderHistory(): Promise<void> {
  await renderScreen('ModerationHistory', ModerationHistoryScreen);
}

async function openLiftBanDialog(): Promise<void> {
  apiMock.onGet('/admin/history').replyOnce(200, buildPage([BAN]));
  await renderHistory();
  await pressButton('Lift ban, Can Y.');
}

test('shows a skeleton while loading', async () => {
  apiMock.onGet('/admin/history').reply(replyNever);

  await renderHistory();

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test('shows an empty state', async () => {
  apiMock.onGet('/admin/history').reply(200, buildPage([]));

  await renderHistory();

  expect(await screen.findByText('No decisions yet')).toBeOnTheScreen();
});

test('offers Retry after a failure', async () => {
  apiMock.onGet('/admin/history').timeout();

  await renderHistory();

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('says when the phone is offline', async () => {
  onlineManager.setOnline(false);

  await renderHistory();

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

test.each([
  ['decision', 'Removed a listing'],
  ['affected user', 'Can Y.'],
  ['listing', 'Boxing gloves'],
  ['moderator', /^By Ayşe M\./],
])('a row names the %s', async (_part, expectedText) => {
  apiMock.onGet('/admin/history').reply(200, buildPage([buildModerationAction()]));

  await renderHistory();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('drops the button once the ban is lifted', async () => {
  await openLiftBanDialog();
  apiMock.onPost('/admin/bans/ban-1/lift').reply(204);
  apiMock.onGet('/admin/history').reply(200, buildPage([{ ...BAN, canLiftBan: false }]));

  await pressButton('Lift ban');

  await screen.findByText('Ban lifted');
  expect(screen.queryByRole('button', { name: 'Lift ban, Can Y.' })).not.toBeOnTheScreen();
});

test('keeps the ban when the dialog is cancelled', async () => {
  await openLiftBanDialog();

  await pressButton('Cancel');

  expect(apiMock.history.post).toHaveLength(0);
});
