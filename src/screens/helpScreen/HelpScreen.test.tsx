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

test('topics start collapsed', () => {
  expect(screen.queryByText(/busy public place/)).not.toBeOnTheScreen();
});

test('a tap expands a topic', async () => {
  await pressButton('Meeting safely');

  expect(screen.getByText(/busy public place/)).toBeOnTheScreen();
});

test('a second tap collapses the topic', async () => {
  await pressButton('Meeting safely');

  await pressButton('Meeting safely');

  expect(screen.queryByText(/busy public place/)).not.toBeOnTheScreen();
});

test('opens a mail to the contact address', async () => {
  await pressButton(/Write to us/);

  expect(openURL).toHaveBeenCalledWith('mailto:support@example.com');
});

test('gives the address when no mail app is installed', async () => {
  jest.mocked(openURL).mockRejectedValueOnce(new Error('No handler for mailto'));

  await pressButton(/Write to us/);

  expect(await screen.findByText(/reach us at support@example.com/)).toBeOnTheScreen();
});
