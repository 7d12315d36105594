import { createContext, use } from 'react';

import { darkColors, lightColors, type ThemeColors } from '@/lib/theme/colors';

/** One subscription to the system theme serves every icon, and all of them change in the same render. */
export const DarkThemeContext = createContext(false);

export function useIsDarkTheme(): boolean {
  return use(DarkThemeContext);
}

/** Returns colour values for components that take no class names, such as SVG and third-party views. */
export function useThemeColors(): ThemeColors {
  return useIsDarkTheme() ? darkColors : lightColors;
}
