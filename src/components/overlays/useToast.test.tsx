import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderHookWithProviders } from '@test/render';

import { useToast } from './useToast';

test('a toast shows its message', async () => {
  const { result } = await renderHookWithProviders(useToast);

  await act(() => result.current.showSuccess('Saved'));

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('a toast is announced to screen readers', async () => {
  const { result } = await renderHookWithProviders(useToast);

  await act(() => result.current.showError('Not saved'));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Not saved');
});
