import { View } from 'react-native';

import { Pressable } from './pressable';
import { Text } from './text';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string | number>(props: SegmentedControlProps<Value>) {
  return (
    <View role="radiogroup" aria-label={props.label} className="flex-row rounded-xl bg-inset p-1">
      {props.options.map(({ value, label }) => (
        <Pressable
          key={value}
          role="radio"
          aria-checked={value === props.value}
          hitSlop={{ top: 4, bottom: 4 }}
          onPress={() => props.onChange(value)}
          className={`min-h-10 flex-1 items-center justify-center rounded-lg border px-1 ${value === props.value ? 'border-line bg-card' : 'border-transparent'}`}
        >
          <Text
            variant="label"
            className={value === props.value ? 'text-center font-semibold' : 'text-center text-muted'}
          >
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
