import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { vars } from 'nativewind';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme, View } from 'react-native';

import { useAdapters } from '@/services/device';
import { usePreferencesStore } from '@/store/preferencesStore';

import { COLORS, getColorName, type Colors } from './tokens';
import { ColorSchemeContext } from './useTheme';

/** Converts "#1E7550" to "30 117 80", the form to which Tailwind can add an opacity. */
function getRgbChannels(hexColor: string): string {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16)).join(' ');
}

function createColorVariables(colors: Colors): ReturnType<typeof vars> {
  const entries = Object.entries(colors).map(([token, hexColor]) => [
    `--color-${getColorName(token)}`,
    getRgbChannels(hexColor),
  ]);
  return vars(Object.fromEntries(entries));
}

const COLOR_VARIABLES = {
  light: createColorVariables(COLORS.light),
  dark: createColorVariables(COLORS.dark),
};

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { system } = useAdapters();
  const themePreference = usePreferencesStore((state) => state.theme);
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = themePreference === 'system' ? systemColorScheme : themePreference;

  // Native views such as the keyboard, the map and the date picker follow this override.
  useEffect(() => {
    system.setColorScheme(themePreference);
  }, [system, themePreference]);

  useEffect(() => {
    void setBackgroundColorAsync(COLORS[colorScheme].background);
  }, [colorScheme]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <View className="flex-1 bg-background" style={COLOR_VARIABLES[colorScheme]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}
