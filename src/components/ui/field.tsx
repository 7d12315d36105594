import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';

export const fieldBoxStyle = tva({
  base: 'min-h-12 flex-row items-center gap-2 rounded-xl border border-line-strong bg-card px-3',
  variants: { isFocused: { true: 'border-accent' }, isInvalid: { true: 'border-error' } },
});

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  className?: string;
}

/** The label above a control, and its error or hint below. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  className = '',
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <View className={`gap-1.5 ${className}`}>
      {isLabelHidden ? null : <Text variant="label">{label}</Text>}
      {children}
      {error ? (
        <Text variant="secondary" role="alert" aria-live="polite" className="text-error">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="secondary">{hint}</Text>
      ) : null}
    </View>
  );
}
