import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { getCurrentRoute, renderScreen } from '@test/render';

import { PhotoViewerScreen } from './PhotoViewerScreen';

async function renderViewer(photoUrls: string[], initialIndex = 0): Promise<void> {
  await renderScreen('PhotoViewer', PhotoViewerScreen, { params: { photoUrls, initialIndex } });
}

function adjustCounter(actionName: 'increment' | 'decrement'): Promise<void> {
  const counter = screen.getByRole('adjustable', { name: 'Photos' });
  return fireEvent(counter, 'accessibilityAction', { nativeEvent: { actionName } });
}

test('the viewer opens on the photo at initialIndex', async () => {
  await renderViewer(['/media/front.jpg', '/media/back.jpg'], 1);

  expect(screen.getByText('2 / 2')).toBeOnTheScreen();
});

test('a screen reader pages back by decrementing the counter', async () => {
  await renderViewer(['/media/front.jpg', '/media/back.jpg'], 1);

  await adjustCounter('decrement');

  expect(screen.getByText('1 / 2')).toBeOnTheScreen();
});

test('a screen reader cannot page past the last photo', async () => {
  await renderViewer(['/media/front.jpg', '/media/back.jpg'], 1);

  await adjustCounter('increment');

  expect(screen.getByText('2 / 2')).toBeOnTheScreen();
});

test('a single photo has no counter', async () => {
  await renderViewer(['/media/front.jpg']);

  expect(screen.queryByText('1 / 1')).not.toBeOnTheScreen();
});

test('Close goes back', async () => {
  await renderViewer(['/media/front.jpg']);

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(getCurrentRoute().name).toBe('Tabs');
});

test('a photo that fails to load says so', async () => {
  await renderViewer(['/media/front.jpg']);

  await fireEvent(screen.getByLabelText('Photo 1 of 1'), 'error', {
    nativeEvent: { error: '404' },
  });

  expect(screen.getByText("We couldn't load this photo.")).toBeOnTheScreen();
});
