import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { type Role, View } from 'react-native';

import { Icon } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';

interface ToggleRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
}

interface ToggleRowFrameProps extends ToggleRowProps {
  role: Role;
  leading?: ReactNode;
  trailing?: ReactNode;
}

// The whole row is the control, so that it can be hit with gloves.
function ToggleRow({ title, subtitle, value, onChange, isDisabled, role, leading, trailing }: ToggleRowFrameProps) {
  return (
    <Pressable
      role={role}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      className="min-h-14 flex-row items-center gap-3 py-2.5"
    >
      {leading}
      <View className="flex-1">
        <Text className="font-medium">{title}</Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </View>
      {trailing}
    </Pressable>
  );
}

export function SwitchRow(props: ToggleRowProps) {
  const track = (
    <View
      className={`h-8 w-13 justify-center rounded-full px-1 ${props.value ? 'items-end bg-accent' : 'bg-line-strong'}`}
    >
      <View className="h-6 w-6 rounded-full bg-paper" />
    </View>
  );
  return <ToggleRow {...props} role="switch" trailing={track} />;
}

export function CheckboxRow(props: ToggleRowProps) {
  const box = (
    <View
      className={`h-6 w-6 items-center justify-center rounded-md border-2 ${props.value ? 'border-primary bg-primary' : 'border-muted'}`}
    >
      {props.value ? <Icon as={Check} size={16} color="onPrimary" /> : null}
    </View>
  );
  return <ToggleRow {...props} role="checkbox" leading={box} />;
}

export function RadioRow(props: ToggleRowProps) {
  const circle = (
    <View
      className={`h-6 w-6 items-center justify-center rounded-full border-2 ${props.value ? 'border-accent' : 'border-muted'}`}
    >
      {props.value ? <View className="h-3 w-3 rounded-full bg-accent" /> : null}
    </View>
  );
  return <ToggleRow {...props} role="radio" leading={circle} />;
}
