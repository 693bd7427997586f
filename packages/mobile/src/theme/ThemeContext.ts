import { createContext } from 'react';

import { darkColors, indigoColors, lightColors, type Palette } from './colors';

export interface Theme {
  colors: Palette;
  isDark: boolean;
}

export const lightTheme: Theme = { colors: lightColors, isDark: false };
export const darkTheme: Theme = { colors: darkColors, isDark: true };
export const indigoTheme: Theme = { colors: indigoColors, isDark: true };

export const ThemeContext = createContext<Theme>(lightTheme);
