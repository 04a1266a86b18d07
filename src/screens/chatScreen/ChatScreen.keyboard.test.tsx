import { screen } from '@testing-library/react-native';

import { openChat } from '@test/renderChat';

jest.mock('react-native-keyboard-controller', () => ({
  ...jest.requireActual('react-native-keyboard-controller/jest'),
  useKeyboardState: (select: (state: object) => unknown) => select({ isVisible: true }),
}));

test("gives the offer banner's room to the messages while the keyboard is open", async () => {
  await openChat();

  expect(await screen.findByText('Pending', { includeHiddenElements: true })).not.toBeVisible();
  expect(screen.getByText('Message 1')).toBeVisible();
});
