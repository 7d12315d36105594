import { useIsDarkTheme, useThemeColors } from '@/hooks/use-theme-colors';
import { getShiftTint, type ShiftTint } from '@/lib/theme/shift-colors';
import type { ShiftType } from '@/models/shifts/shift-type';

/** Returns a function that gives the tint of a shift type in the current theme, or a neutral one for null. */
export function useShiftTint(): (type: ShiftType | null) => ShiftTint {
  const isDarkTheme = useIsDarkTheme();
  const colors = useThemeColors();
  return (type) =>
    type ? getShiftTint(type.color, isDarkTheme) : { backgroundColor: colors.inset, textColor: colors.foreground };
}
