import { tva, type VariantProps } from '@gluestack-ui/utils/nativewind-utils';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const textStyle = tva({
  base: 'font-inter text-foreground',
  variants: {
    variant: {
      title: 'text-2xl font-bold',
      heading: 'text-lg font-semibold',
      strong: 'text-base font-semibold',
      body: 'text-base',
      label: 'text-sm font-medium',
      secondary: 'text-sm text-muted',
      caption: 'text-xs text-muted',
      section: 'text-xs font-semibold tracking-wide text-muted uppercase',
    },
  },
});

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });

export interface TextProps extends NativeTextProps, Pick<VariantProps<typeof textStyle>, 'variant'> {
  /** Digits of equal width, for times, distances and amounts. */
  isTabular?: boolean;
}

export function Text({ variant = 'body', isTabular, className, style, ...props }: TextProps) {
  return (
    <NativeText
      android_hyphenationFrequency="normal"
      maxFontSizeMultiplier={2}
      className={textStyle({ variant, class: className })}
      style={isTabular ? [styles.tabular, style] : style}
      {...props}
    />
  );
}

/** A run inside a Text. It inherits the font, and `className` changes only what it names. */
export const TextSpan = NativeText;
