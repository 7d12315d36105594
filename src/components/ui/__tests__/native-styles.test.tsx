// The preview hands class names to the browser. These tests resolve them as a phone does.
import { execFileSync } from 'node:child_process';

import { act, render, screen } from '@testing-library/react-native';
import { Appearance, StyleSheet } from 'react-native';
import { compile } from 'react-native-css/compiler';
import { Text } from 'react-native-css/components/Text';
import { registerCSS } from 'react-native-css/jest';

import { darkColors, lightColors } from '@/lib/theme/colors';

jest.mock('react-native/Libraries/Utilities/Appearance', () => {
  const listeners = [];
  return {
    getColorScheme: () => 'light',
    addChangeListener: (listener) => listeners.push(listener),
    setColorScheme: (colorScheme) => listeners.forEach((listener) => listener({ colorScheme })),
  };
});

const COMPILE_TAILWIND = `
  require('postcss')([require('@tailwindcss/postcss')()])
    .process(fs.readFileSync('global.css', 'utf8'), { from: 'global.css' })
    .then(({ css }) => console.log(css))`;

const css = execFileSync(process.execPath, ['--eval', COMPILE_TAILWIND], { encoding: 'utf8' });

beforeEach(() => {
  registerCSS(css);
});

function resolveStyle(className) {
  render(<Text className={className}>Text</Text>);
  return StyleSheet.flatten(screen.getByText('Text').props.style) ?? {};
}

it.each([
  ['light', lightColors],
  ['dark', darkColors],
])('resolves a token to its %s colour', (scheme, colors) => {
  act(() => Appearance.setColorScheme(scheme));

  expect(resolveStyle('bg-screen').backgroundColor).toBe(colors.screen.toLowerCase());
});

it('gives every text size a line height of at most twice the size', () => {
  const { s: rules } = compile(css).stylesheet();
  const textClassNames = rules.map(([name]) => name).filter((name) => name.startsWith('text-'));

  const oversizedClassNames = textClassNames.filter((className) => {
    const { fontSize, lineHeight } = resolveStyle(className);
    return lineHeight > 2 * fontSize;
  });

  expect(oversizedClassNames).toEqual([]);
});

it('resolves body text to 16 on 24 in Inter', () => {
  expect(resolveStyle('font-inter text-base')).toEqual({ fontFamily: 'Inter', fontSize: 16, lineHeight: 24 });
});

it('gives a touch target 48 points', () => {
  expect(resolveStyle('min-h-12')).toEqual({ minHeight: 48 });
});

it('has no class whose size depends on the rem', () => {
  expect(compile(css).stylesheet().s).toEqual(compile(css, { inlineRem: 16 }).stylesheet().s);
});
