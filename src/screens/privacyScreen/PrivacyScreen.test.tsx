import { screen } from '@testing-library/react-native';

import { usePreferencesStore } from '@/store/preferencesStore';
import { renderScreen } from '@test/render';

import { PrivacyScreen } from './PrivacyScreen';

test.each([
  ['en', /keyed hash of your Google ID/],
  ['tr', /anahtarlı bir özetini/],
] as const)('discloses the hash kept for bans in %s', async (locale, expectedText) => {
  usePreferencesStore.setState({ locale });

  await renderScreen('Privacy', PrivacyScreen, { profile: null });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
