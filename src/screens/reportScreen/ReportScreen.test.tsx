import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { ReportTargetType } from '@/services/apis/schema.generated';
import { apiMock, getRequestBodies, replyNever } from '@test/apiMock';
import { pressButton, selectRadio } from '@test/interactions';
import { getCurrentRoute, renderScreen } from '@test/render';

import { ReportScreen } from './ReportScreen';

async function renderReport(targetType: ReportTargetType = 'listing'): Promise<void> {
  await renderScreen('Report', ReportScreen, { params: { targetType, targetId: 'target-1' } });
}

async function fillForm(): Promise<void> {
  await selectRadio(/Scam/);
  await fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'Asked for a deposit.');
}

test.each([
  ['listing', 'Report listing'],
  ['user', 'Report neighbor'],
  ['message', 'Report message'],
] as const)('names a target of type %s in the title', async (targetType, expectedTitle) => {
  await renderReport(targetType);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test('sends the target, reason and note', async () => {
  apiMock.onPost('/reports').reply(201, {});
  await renderReport('message');
  await fillForm();

  await pressButton('Send report');

  expect(getRequestBodies('post', '/reports')).toEqual([
    { targetType: 'message', targetId: 'target-1', reason: 'scam', note: 'Asked for a deposit.' },
  ]);
});

test('thanks the reporter', async () => {
  apiMock.onPost('/reports').reply(201, {});
  await renderReport();
  await fillForm();

  await pressButton('Send report');

  expect(await screen.findByText('Thank you. A moderator will take a look.')).toBeOnTheScreen();
});

test('closes after sending', async () => {
  apiMock.onPost('/reports').reply(201, {});
  await renderReport();
  await fillForm();

  await pressButton('Send report');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
});

test('asks for a reason before sending', async () => {
  await renderReport();

  await pressButton('Send report');

  expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
});

test('ignores a second tap while sending', async () => {
  apiMock.onPost('/reports').reply(replyNever);
  await renderReport();
  await fillForm();

  await pressButton('Send report');
  await pressButton('Send report');

  expect(apiMock.history.post).toHaveLength(1);
});

test('keeps the note when sending fails', async () => {
  apiMock.onPost('/reports').networkError();
  await renderReport();
  await fillForm();

  await pressButton('Send report');

  await screen.findByText(/couldn't reach Komshu/);
  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Asked for a deposit.');
});

test('says when the phone is offline', async () => {
  onlineManager.setOnline(false);

  await renderReport();

  expect(screen.getByText("You're offline. Reconnect to send your report.")).toBeOnTheScreen();
});

test('asks before discarding a note', async () => {
  await renderReport();
  await fillForm();

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
