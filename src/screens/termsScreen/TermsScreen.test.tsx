import { screen } from '@testing-library/react-native';

import { usePreferencesStore } from '@/store/preferencesStore';
import { renderScreen } from '@test/render';

import { TermsScreen } from './TermsScreen';

test.each([
  ['en', /18 or older/],
  ['tr', /18 yaşını/],
] as const)('states the minimum age in %s', async (locale, expectedText) => {
  usePreferencesStore.setState({ locale });

  await renderScreen('Terms', TermsScreen, { profile: null });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
