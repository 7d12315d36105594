import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import type { IsoDate } from '@/lib/berlin-time';
import { describeTypeVersion } from '@/models/shifts/labels';
import { getTypeVersion, type ShiftType } from '@/models/shifts/shift-type';

import { useShiftTint } from './use-shift-tint';

interface ShiftTypeRowProps {
  type: ShiftType;
  /** The date whose times are shown. */
  date: IsoDate;
  trailing?: ReactNode;
  onPress(): void;
}

export function ShiftTypeRow({ type, date, trailing, onPress }: ShiftTypeRowProps) {
  const { backgroundColor, textColor } = useShiftTint()(type);
  const description = describeTypeVersion(getTypeVersion(type, date));
  return (
    <Pressable
      aria-label={`${type.name}, ${description}`}
      onPress={() => onPress()}
      className="min-h-14 flex-row items-center gap-3 py-2.5"
    >
      <View className="h-10 w-12 items-center justify-center rounded-lg" style={{ backgroundColor }}>
        <Text
          variant="caption"
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
          className="font-semibold"
          style={{ color: textColor }}
        >
          {type.shortName}
        </Text>
      </View>
      <View className="flex-1">
        <Text variant="strong">{type.name}</Text>
        <Text variant="secondary" isTabular>
          {description}
        </Text>
      </View>
      {trailing}
    </Pressable>
  );
}
