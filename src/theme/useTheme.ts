import { createContext, useContext } from 'react';

import { COLORS, type Colors, type ColorScheme } from './tokens';

type Theme = { colorScheme: ColorScheme; colors: Colors };

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme(): Theme {
  const colorScheme = useContext(ColorSchemeContext);
  return { colorScheme, colors: COLORS[colorScheme] };
}
