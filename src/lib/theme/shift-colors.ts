import { darkColors, lightColors } from './colors';

export interface ShiftTint {
  backgroundColor: string;
  textColor: string;
}

function mixColors(color: string, baseColor: string, colorFraction: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const [value, baseValue] = [color, baseColor].map((hex) => parseInt(hex.slice(offset, offset + 2), 16));
    return Math.round(baseValue + (value - baseValue) * colorFraction);
  });
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

/** Derives a fill and a legible text colour from a shift type's "#RRGGBB" colour. */
export function getShiftTint(color: string, isDarkTheme: boolean): ShiftTint {
  return isDarkTheme
    ? {
        backgroundColor: mixColors(color, darkColors.card, 0.34),
        textColor: mixColors(color, darkColors.foreground, 0.22),
      }
    : { backgroundColor: mixColors(color, lightColors.card, 0.22), textColor: mixColors(color, '#000000', 0.46) };
}
