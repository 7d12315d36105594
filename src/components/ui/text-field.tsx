import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { useThemeColors } from '@/hooks/use-theme-colors';

import { Field, fieldBoxStyle, type FieldProps } from './field';

const LINE_HEIGHT = 24;
const VERTICAL_PADDING = 10;

// Not class names: their line height pushes a single line off centre on iOS, and Android's theme overrides their padding.
const styles = StyleSheet.create({
  input: { fontSize: 16, paddingHorizontal: 0, paddingVertical: VERTICAL_PADDING },
  multiline: { lineHeight: LINE_HEIGHT, textAlignVertical: 'top' },
});

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  leading?: ReactNode;
  trailing?: ReactNode;
  /** The least height of a multiline field. */
  minLineCount?: number;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps) {
  const { label, isLabelHidden, hint, error, className, leading, trailing, minLineCount = 3, ...inputProps } = props;
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  const minHeight = minLineCount * LINE_HEIGHT + 2 * VERTICAL_PADDING;

  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error} className={className}>
      <View className={fieldBoxStyle({ isFocused, isInvalid: Boolean(error) })}>
        {leading}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          selectionHandleColor={colors.accent}
          maxFontSizeMultiplier={2}
          {...inputProps}
          className="min-w-0 flex-1 self-stretch font-inter text-foreground"
          style={props.multiline ? [styles.input, styles.multiline, { minHeight }] : styles.input}
          onFocus={(event) => {
            setIsFocused(true);
            props.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            props.onBlur?.(event);
          }}
        />
        {trailing}
      </View>
    </Field>
  );
}
