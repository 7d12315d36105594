import { useColorScheme } from 'react-native';

import { darkColors, lightColors, type ThemeColors } from '@/lib/theme/colors';

export function useIsDarkTheme(): boolean {
  return useColorScheme() === 'dark';
}

/** Returns colour values for components that take no class names, such as SVG and third-party views. */
export function useThemeColors(): ThemeColors {
  return useIsDarkTheme() ? darkColors : lightColors;
}
