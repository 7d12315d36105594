import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

import { darkColors, lightColors, statusColors, type ThemeColors } from './src/lib/theme/colors';

function toKebabCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

function toVariables(colors: ThemeColors): Record<string, string> {
  return Object.fromEntries(Object.entries(colors).map(([name, color]) => [`--${toKebabCase(name)}`, color]));
}

const themeColorClasses = Object.keys(lightColors).map((name) => [toKebabCase(name), `var(--${toKebabCase(name)})`]);
const statusColorClasses = Object.entries(statusColors).map(([name, color]) => [toKebabCase(name), color]);

export default {
  theme: {
    colors: { transparent: 'transparent', ...Object.fromEntries([...themeColorClasses, ...statusColorClasses]) },
    extend: { fontFamily: { inter: 'Inter' } },
  },
  plugins: [
    plugin(({ addBase }) => {
      addBase({
        ':root': toVariables(lightColors),
        '@media (prefers-color-scheme: dark)': { ':root': toVariables(darkColors) },
      });
    }),
  ],
} satisfies Config;
