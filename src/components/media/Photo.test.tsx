import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders, TEST_SESSION_TOKEN } from '@test/render';

import { Photo } from './Photo';

async function renderPhoto({ isPrivate = false } = {}): Promise<void> {
  await renderWithProviders(
    <Photo url="/media/lamp.jpg" accessibilityLabel="Lamp" isPrivate={isPrivate} className="" />,
  );
}

test.each([
  { isPrivate: false, cachePolicy: 'memory-disk' },
  { isPrivate: true, cachePolicy: 'memory' },
])('isPrivate=$isPrivate uses cachePolicy=$cachePolicy', async ({ isPrivate, cachePolicy }) => {
  await renderPhoto({ isPrivate });

  expect(screen.getByLabelText('Lamp')).toHaveProp('cachePolicy', cachePolicy);
});

test('requests a private photo with the session token', async () => {
  await renderPhoto({ isPrivate: true });

  expect(screen.getByLabelText('Lamp').props.source).toMatchObject([
    { headers: { Authorization: `Bearer ${TEST_SESSION_TOKEN}` } },
  ]);
});

test('loads a photo that failed offline again on reconnection', async () => {
  onlineManager.setOnline(false);
  await renderPhoto();
  const failedImage = screen.getByLabelText('Lamp');
  await fireEvent(failedImage, 'error', { nativeEvent: { error: 'No connection' } });

  await act(() => onlineManager.setOnline(true));

  expect(screen.getByLabelText('Lamp')).not.toBe(failedImage);
});
