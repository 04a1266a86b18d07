import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { BottomActionBar } from '@/components/layout/BottomActionBar';
import { navigationRef } from '@/navigation/navigationRef';
import { renderWithProviders } from '@test/render';
import { SAFE_AREA_METRICS } from '@test/TestProviders';

const BOTTOM_INSET = SAFE_AREA_METRICS.insets.bottom;
const BAR_HEIGHT = 76;
const KEYBOARD_HEIGHT = 300;

function setKeyboardHeight(height: number): void {
  jest
    .mocked(useKeyboardState)
    .mockImplementation((selector) => selector?.({ isVisible: height > 0, height } as never));
}

async function renderBottomBar(): Promise<void> {
  await renderWithProviders(
    <BottomActionBar>
      <Text>Send</Text>
    </BottomActionBar>,
  );
  await fireEvent(screen.getByText('Send').parent!, 'layout', {
    nativeEvent: { layout: { height: BAR_HEIGHT } },
  });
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
