import { screen } from '@testing-library/react-native';

import { usePreferencesStore } from '@/store/preferencesStore';
import { renderScreen } from '@test/render';

import { AboutScreen } from './AboutScreen';

test.each([
  ['en', 'Version 1.0.0'],
  ['tr', 'Sürüm 1.0.0'],
] as const)('shows the version in %s', async (locale, expectedText) => {
  usePreferencesStore.setState({ locale });

  await renderScreen('About', AboutScreen, { profile: null });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('credits the sources of the city list', async () => {
  await renderScreen('About', AboutScreen);

  expect(screen.getByText(/GeoNames.*SimpleMaps.*dr5hn/)).toBeOnTheScreen();
});
