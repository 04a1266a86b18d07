import { screen, userEvent } from '@testing-library/react-native';

import type { MessagePublic } from '@/services/apis/schema.generated';
import type { ClipboardService } from '@/services/device';
import { buildMessage } from '@test/fixtures/chat';
import { PROFILE_ID } from '@test/fixtures/users';
import { pressButton } from '@test/interactions';
import { getCurrentRoute } from '@test/render';
import { openChat } from '@test/renderChat';

function buildClipboard(overrides: Partial<ClipboardService> = {}): ClipboardService {
  return { hasSystemConfirmation: false, copyText: jest.fn(async () => {}), ...overrides };
}

async function longPressMessage(
  message: MessagePublic,
  clipboard = buildClipboard(),
): Promise<void> {
  await openChat({ messages: [message] }, { clipboard });
  await userEvent.longPress(screen.getByRole('button', { name: /^(Elif|You): / }));
}

test.each([
  ['a received', buildMessage({ body: 'Moda pier' })],
  ['an own', buildMessage({ body: 'Moda pier', senderId: PROFILE_ID })],
])('copies the text of %s message', async (_name, message) => {
  const clipboard = buildClipboard();
  await longPressMessage(message, clipboard);

  await pressButton('Copy text');

  expect(clipboard.copyText).toHaveBeenCalledWith('Moda pier');
});

test('confirms a copy', async () => {
  await longPressMessage(buildMessage());

  await pressButton('Copy text');

  expect(await screen.findByText('Copied')).toBeOnTheScreen();
});

test('does not repeat the confirmation of the system', async () => {
  await longPressMessage(buildMessage(), buildClipboard({ hasSystemConfirmation: true }));

  await pressButton('Copy text');

  expect(screen.queryByText('Copied')).not.toBeOnTheScreen();
});

test('shows a failed copy', async () => {
  const copyText = jest.fn().mockRejectedValue(new Error('The clipboard is unavailable'));
  await longPressMessage(buildMessage(), buildClipboard({ copyText }));

  await pressButton('Copy text');

  expect(await screen.findByText("We couldn't copy the text.")).toBeOnTheScreen();
});

test('reports a received message', async () => {
  await longPressMessage(buildMessage());

  await pressButton('Report message');

  expect(getCurrentRoute()).toEqual({
    name: 'Report',
    params: { targetType: 'message', targetId: 'message-1' },
  });
});

test('names the sender and the time', async () => {
  await longPressMessage(buildMessage({ sentAt: new Date('2026-03-14T09:30').toISOString() }));

  expect(await screen.findByRole('heading', { name: 'Elif · 09:30' })).toBeOnTheScreen();
});

test('omits Report for an own message', async () => {
  await longPressMessage(buildMessage({ senderId: PROFILE_ID }));

  await screen.findByText('Copy text');
  expect(screen.queryByText('Report message')).not.toBeOnTheScreen();
});

test('omits Copy for a photo', async () => {
  await longPressMessage(buildMessage({ kind: 'image', imageUrl: '/media/a.jpg' }));

  await screen.findByText('Report message');
  expect(screen.queryByText('Copy text')).not.toBeOnTheScreen();
});
