import { act } from '@testing-library/react-native';

import { usePreferencesStore } from '@/store/preferencesStore';
import { renderHookWithProviders } from '@test/render';

import { COLORS } from './tokens';
import { useTheme } from './useTheme';

test('a changed theme preference applies at once', async () => {
  const { result } = await renderHookWithProviders(useTheme);

  await act(() => usePreferencesStore.setState({ theme: 'dark' }));

  expect(result.current.colors).toBe(COLORS.dark);
});

test('the theme preference reaches native views', async () => {
  usePreferencesStore.setState({ theme: 'dark' });

  const { adapters } = await renderHookWithProviders(useTheme);

  expect(adapters.system.setColorScheme).toHaveBeenLastCalledWith('dark');
});
