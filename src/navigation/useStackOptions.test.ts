import type { StackCardInterpolationProps } from '@react-navigation/stack';
import { renderHook } from '@testing-library/react-native';
import { Animated } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useStackOptions } from './useStackOptions';

jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

test("screens keep the platform's transition by default", async () => {
  jest.mocked(useReducedMotion).mockReturnValue(false);

  const { result } = await renderHook(useStackOptions);

  expect(result.current.cardStyleInterpolator).toBeUndefined();
});

test('screens only fade with reduced motion', async () => {
  jest.mocked(useReducedMotion).mockReturnValue(true);
  const progress = new Animated.Value(0.5);
  const transition = { current: { progress } } as unknown as StackCardInterpolationProps;

  const { result } = await renderHook(useStackOptions);

  expect(result.current.cardStyleInterpolator?.(transition)).toEqual({
    cardStyle: { opacity: progress },
  });
});
