import { screen, userEvent } from '@testing-library/react-native';

import { renderWithProviders } from '@test/render';

import { Button } from './Button';

test('a press calls onPress', async () => {
  const onPress = jest.fn();
  await renderWithProviders(<Button label="Publish" onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Publish' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a loading button ignores a press', async () => {
  const onPress = jest.fn();
  await renderWithProviders(<Button label="Publish" onPress={onPress} isLoading />);

  await userEvent.press(screen.getByRole('button', { name: 'Publish', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});
