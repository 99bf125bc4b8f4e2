import { createContext } from 'react';
import { useColorScheme } from 'react-native';

import { palettes } from '../theme/palettes';
import { useRequiredContext } from './useRequiredContext';

const THEMES = {
  light: { colors: palettes.light, isDark: false },
  dark: { colors: palettes.dark, isDark: true },
};

const ThemeContext = createContext(null);

/** `appearance` is `system`, `light` or `dark`. A screen that is always dark nests its own provider. */
export function ThemeProvider({ appearance, children }) {
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <ThemeContext value={THEMES[scheme] ?? THEMES.light}>
      {children}
    </ThemeContext>
  );
}

export function useTheme() {
  return useRequiredContext(ThemeContext, 'ThemeProvider');
}
