import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { useThemeColors } from '@/hooks/use-theme-colors';

import { Field, fieldBoxStyle, type FieldProps } from './field';

// A line height from a text class would push the text of a single-line input off centre on iOS.
const styles = StyleSheet.create({
  singleLine: { fontSize: 16 },
  multiline: { fontSize: 16, lineHeight: 24, textAlignVertical: 'top' },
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

  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error} className={className}>
      <View className={fieldBoxStyle({ isFocused, isInvalid: Boolean(error) })}>
        {leading}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={2}
          {...inputProps}
          className="min-w-0 flex-1 self-stretch py-2.5 font-inter text-foreground"
          style={props.multiline ? [styles.multiline, { minHeight: minLineCount * 24 + 20 }] : styles.singleLine}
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
