import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Toast from 'react-native-toast-message';

import { BottomActionBar } from '@/components/layout/BottomActionBar';
import { navigationRef } from '@/navigation/navigationRef';
import { renderWithProviders } from '@test/render';
import { SAFE_AREA_METRICS } from '@test/TestProviders';

import { BottomSheet } from './BottomSheet';

const BOTTOM_INSET = SAFE_AREA_METRICS.insets.bottom;
const BAR_HEIGHT = 76;
const KEYBOARD_HEIGHT = 300;

function setKeyboardHeight(height: number): void {
  jest
    .mocked(useKeyboardState)
    .mockImplementation((selector) => selector?.({ isVisible: height > 0, height } as never));
}

function setBarHeight(): Promise<void> {
  const event = { nativeEvent: { layout: { height: BAR_HEIGHT } } };
  return fireEvent(screen.getByText('Send').parent!, 'layout', event);
}

async function renderBottomBar(): Promise<void> {
  await renderWithProviders(
    <BottomActionBar>
      <Text>Send</Text>
    </BottomActionBar>,
  );
  await setBarHeight();
}

beforeEach(() => setKeyboardHeight(0));

test('toasts stay above the home indicator', async () => {
  await renderWithProviders(<Text>Content</Text>);

  expect(screen.getByTestId('toast-area')).toHaveStyle({ bottom: BOTTOM_INSET });
});

test("toasts stay above the screen's bottom bar", async () => {
  await renderBottomBar();

  expect(screen.getByTestId('toast-area')).toHaveStyle({ bottom: BOTTOM_INSET + BAR_HEIGHT });
});

test('toasts stay above a bottom bar that the keyboard has raised', async () => {
  setKeyboardHeight(KEYBOARD_HEIGHT);

  await renderBottomBar();

  expect(screen.getByTestId('toast-area')).toHaveStyle({ bottom: KEYBOARD_HEIGHT + BAR_HEIGHT });
});

test('toasts ignore the bottom bar of a covered screen', async () => {
  await renderBottomBar();

  await act(() => navigationRef.navigate('Help'));

  expect(screen.getByTestId('toast-area')).toHaveStyle({ bottom: BOTTOM_INSET });
});

test("toasts stay above a sheet's footer", async () => {
  await renderWithProviders(
    <BottomSheet isVisible title="Reply" onClose={jest.fn()} footer={<Text>Send</Text>}>
      <Text>Content</Text>
    </BottomSheet>,
  );

  await setBarHeight();

  expect(screen.getByTestId('toast-area')).toHaveStyle({ bottom: BOTTOM_INSET + BAR_HEIGHT });
});

test('a sheet that opens hides the toast', async () => {
  await renderWithProviders(<Text>Content</Text>);
  await act(() => Toast.show({ text1: 'Saved' }));

  await screen.rerender(
    <BottomSheet isVisible title="Reply" onClose={jest.fn()}>
      <Text>Content</Text>
    </BottomSheet>,
  );

  expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
});
