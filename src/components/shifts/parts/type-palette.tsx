import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import type { ShiftType } from '@/models/shifts/shift-type';

import { useShiftTint } from './use-shift-tint';

interface TypePaletteProps {
  types: ShiftType[];
  /** When set, the keys are checkboxes. Null stands for a day off, as in `onSelect`. */
  selectedType?: ShiftType | null;
  onSelect(type: ShiftType | null): void;
}

/** A row of keys: one for each shift type and one for a day off. */
export function TypePalette({ types, selectedType, onSelect }: TypePaletteProps) {
  const { t } = useTranslation();
  const getTint = useShiftTint();
  const isSelectable = selectedType !== undefined;

  return (
    <ScrollView horizontal className="shrink-0 grow-0" contentContainerClassName="grow gap-1.5">
      {[...types, null].map((type) => {
        const { backgroundColor, textColor } = getTint(type);
        const isSelected = isSelectable && selectedType?.id === type?.id;
        return (
          <Pressable
            key={type?.id ?? 'off'}
            role={isSelectable ? 'checkbox' : 'button'}
            aria-checked={isSelectable ? isSelected : undefined}
            aria-label={type?.name ?? t('shifts.kinds.off')}
            onPress={() => onSelect(type)}
            className={`min-h-12 min-w-12 grow items-center justify-center rounded-xl border-2 px-1 ${isSelected ? 'border-accent' : type ? 'border-transparent' : 'border-line'}`}
            style={{ backgroundColor }}
          >
            <Text variant="label" className="font-semibold" style={{ color: textColor }}>
              {type?.shortName ?? t('shifts.kinds.off')}
            </Text>
          </Pressable>
        );
      })}
    </ScrollView>
  );
}
