import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { pressButton } from '@test/interactions';
import { renderScreen } from '@test/render';

import { HelpScreen } from './HelpScreen';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

beforeEach(() => renderScreen('Help', HelpScreen));

test.each(['How swapping works', 'Meeting safely', "What can't be listed"])(
  'covers "%s"',
  (title) => {
    expect(screen.getByText(title)).toBeOnTheScreen();
  },
);

test('opens a mail to the contact address', async () => {
  await pressButton(/Write to us/);

  expect(openURL).toHaveBeenCalledWith('mailto:support@example.com');
});

test('gives the address when no mail app is installed', async () => {
  jest.mocked(openURL).mockRejectedValueOnce(new Error('No handler for mailto'));

  await pressButton(/Write to us/);

  expect(await screen.findByText(/reach us at support@example.com/)).toBeOnTheScreen();
});
