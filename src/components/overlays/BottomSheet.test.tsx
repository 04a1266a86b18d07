import { act, screen, userEvent } from '@testing-library/react-native';
import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { navigationRef } from '@/navigation/navigationRef';
import { renderWithProviders } from '@test/render';

import { BottomSheet } from './BottomSheet';

function ScreenWithSheet(): ReactElement {
  const [isVisible, setIsVisible] = useState(true);

  return (
    <>
      <AppText>Screen content</AppText>
      <BottomSheet title="Filters" isVisible={isVisible} onClose={() => setIsVisible(false)}>
        <AppText>Sheet content</AppText>
      </BottomSheet>
    </>
  );
}

test('an open sheet hides the screen from screen readers', async () => {
  await renderWithProviders(<ScreenWithSheet />);

  expect(screen.getByText('Sheet content')).toBeOnTheScreen();
  expect(screen.queryByText('Screen content')).not.toBeOnTheScreen();
});

test('the close button returns to the screen', async () => {
  await renderWithProviders(<ScreenWithSheet />);

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.getByText('Screen content')).toBeOnTheScreen();
});

test('the content does not grow, which would fill the screen on a phone', async () => {
  await renderWithProviders(<ScreenWithSheet />);

  const [scrollView] = screen.container.queryAll(({ type }) => type === 'RCTScrollView');

  expect(scrollView).toHaveStyle({ flexGrow: 0 });
});

test('announces its title', async () => {
  await renderWithProviders(<ScreenWithSheet />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Filters');
});

test('does not cover a screen that opens above its own', async () => {
  await renderWithProviders(<ScreenWithSheet />);

  await act(() => navigationRef.navigate('Matches'));

  expect(screen.queryByText('Sheet content')).not.toBeOnTheScreen();
});

test('Android back closes the sheet and stays on the screen', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderWithProviders(<ScreenWithSheet />);
  // Android calls the most recent listener first.
  const handleBackPress = addListener.mock.lastCall?.[1] as () => boolean;

  await act(handleBackPress);

  expect(screen.getByText('Screen content')).toBeOnTheScreen();
});
