import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useIsShortWindow } from './useIsShortWindow';

test.each([
  { height: 844, fontScale: 1, expected: false },
  { height: 640, fontScale: 1, expected: true },
  { height: 844, fontScale: 1.3, expected: true },
])('is $expected for height=$height, fontScale=$fontScale', async ({ expected, ...size }) => {
  Dimensions.set({ window: { width: 390, scale: 2, ...size } });

  const { result } = await renderHook(useIsShortWindow);

  expect(result.current).toBe(expected);
});
