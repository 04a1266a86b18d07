import { setStringAsync } from 'expo-clipboard';
import { Platform } from 'react-native';

import { createNativeClipboardService } from './nativeClipboardService';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

test('writes the text to the system clipboard', async () => {
  await createNativeClipboardService().copyText('Moda pier');

  expect(setStringAsync).toHaveBeenCalledWith('Moda pier');
});

test('reports a system confirmation at version 33 only on Android', () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(33);

  expect(createNativeClipboardService().hasSystemConfirmation).toBe(Platform.OS === 'android');
});

test('reports no system confirmation before version 33', () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(32);

  expect(createNativeClipboardService().hasSystemConfirmation).toBe(false);
});
