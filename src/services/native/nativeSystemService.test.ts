import { Appearance, Linking } from 'react-native';

import { nativeSystemService } from './nativeSystemService';

test.each([
  ['dark', 'dark'],
  ['system', 'auto'],
] as const)('the color scheme %s sets the override %s', (colorScheme, expectedOverride) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  nativeSystemService.setColorScheme(colorScheme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedOverride);
});

test('opens the system settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();

  await nativeSystemService.openSettings();

  expect(openSettings).toHaveBeenCalled();
});
