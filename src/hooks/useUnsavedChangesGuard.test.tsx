import { act, screen, userEvent } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/navigationRef';
import { getCurrentRoute, renderHookWithProviders } from '@test/render';

import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

async function goBack(): Promise<void> {
  await act(() => navigationRef.goBack());
}

test('a screen without changes closes at once', async () => {
  await renderHookWithProviders(() => useUnsavedChangesGuard(false));

  await goBack();

  expect(getCurrentRoute().name).toBe('Tabs');
});

test('"Keep editing" stays on a screen with changes', async () => {
  await renderHookWithProviders(() => useUnsavedChangesGuard(true));

  await goBack();
  await userEvent.press(screen.getByRole('button', { name: 'Keep editing' }));

  expect(getCurrentRoute().name).not.toBe('Tabs');
});

test('"Discard" leaves a screen with changes', async () => {
  await renderHookWithProviders(() => useUnsavedChangesGuard(true));

  await goBack();
  await userEvent.press(screen.getByRole('button', { name: 'Discard' }));

  expect(getCurrentRoute().name).toBe('Tabs');
});

test('allowNavigation skips the question', async () => {
  const { result } = await renderHookWithProviders(() => useUnsavedChangesGuard(true));

  result.current.allowNavigation();
  await goBack();

  expect(getCurrentRoute().name).toBe('Tabs');
});
