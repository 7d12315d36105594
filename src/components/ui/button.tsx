import { createButton } from '@gluestack-ui/core/button/creator';
import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { View } from 'react-native';

import type { ColorToken } from '@/lib/theme/colors';

import { Icon, type IconComponent } from './icon';
import { Pressable } from './pressable';
import { Spinner } from './spinner';
import { Text } from './text';

const ButtonRoot = createButton({ Root: Pressable, Text, Group: View, Spinner, Icon });

const VARIANTS = {
  primary: { root: 'bg-primary', label: 'text-on-primary', color: 'onPrimary' },
  secondary: { root: 'border border-line-strong bg-card', label: 'text-foreground', color: 'foreground' },
  destructive: { root: 'bg-error-soft', label: 'text-on-error-soft', color: 'onErrorSoft' },
  link: { root: 'px-2', label: 'text-accent', color: 'accent' },
} satisfies Record<string, { root: string; label: string; color: ColorToken }>;

const rootStyle = tva({
  base: 'flex-row items-center justify-center gap-2 rounded-xl px-4 py-2',
  variants: { size: { medium: 'min-h-12', large: 'min-h-14' } },
});

const labelStyle = tva({
  base: 'shrink text-center font-semibold',
  variants: { size: { medium: 'text-base', large: 'text-lg' } },
});

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  /** `large` is for the screen's main action. */
  size?: 'medium' | 'large';
  icon?: IconComponent;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'primary', size = 'medium', icon, isDisabled, isLoading } = props;
  const appearance = VARIANTS[variant];
  return (
    <ButtonRoot
      aria-label={props.accessibilityLabel ?? label}
      isDisabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={rootStyle({ size, class: [appearance.root, props.className] })}
    >
      {isLoading ? <Spinner color={appearance.color} /> : icon ? <Icon as={icon} color={appearance.color} /> : null}
      <Text className={labelStyle({ size, class: appearance.label })}>{label}</Text>
    </ButtonRoot>
  );
}
