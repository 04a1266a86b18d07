import { screen, userEvent } from '@testing-library/react-native';

import { getCurrentRoute, renderScreen } from '@test/render';

import { PhotoViewerScreen } from './PhotoViewerScreen';

async function renderViewer(photoUrls: string[], initialIndex = 0): Promise<void> {
  await renderScreen('PhotoViewer', PhotoViewerScreen, { params: { photoUrls, initialIndex } });
}

test('the viewer opens on the photo at initialIndex', async () => {
  await renderViewer(['/media/front.jpg', '/media/back.jpg'], 1);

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
