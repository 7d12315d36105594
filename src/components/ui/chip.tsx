import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import type { ColorToken } from '@/lib/theme/colors';

import { Icon, type IconComponent } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';

const chipStyle = tva({ base: 'min-h-10 max-w-full flex-row items-center gap-1.5 rounded-full border px-3.5 py-1' });

const APPEARANCES = {
  plain: { root: 'border-line bg-inset', label: 'shrink', color: 'foreground' },
  selected: { root: 'border-primary bg-primary', label: 'shrink text-on-primary', color: 'onPrimary' },
  accent: { root: 'border-accent', label: 'shrink text-accent', color: 'accent' },
} satisfies Record<string, { root: string; label: string; color: ColorToken }>;

interface ChipProps {
  label: string;
  onPress(): void;
  /** When set, the chip is a checkbox; when left out, a button. */
  isSelected?: boolean;
  /** Marks the action in a row of values, such as "+ Fahrzeug". */
  isAccent?: boolean;
  icon?: IconComponent;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function Chip({ label, onPress, isSelected, isAccent, icon, isDisabled, accessibilityLabel }: ChipProps) {
  const appearance = isSelected ? APPEARANCES.selected : isAccent ? APPEARANCES.accent : APPEARANCES.plain;
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      hitSlop={4}
      onPress={() => onPress()}
      className={chipStyle({ class: appearance.root })}
    >
      {icon ? <Icon as={icon} size={16} color={appearance.color} /> : null}
      <Text variant="label" className={appearance.label}>
        {label}
      </Text>
    </Pressable>
  );
}

interface ChipRowProps {
  children: ReactNode;
  /** One line that scrolls to the edges of a parent with 16 padding, in place of wrapped lines. */
  isScrollable?: boolean;
}

export function ChipRow({ children, isScrollable }: ChipRowProps) {
  return isScrollable ? (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4 py-1"
    >
      {children}
    </ScrollView>
  ) : (
    <View className="flex-row flex-wrap gap-2">{children}</View>
  );
}
