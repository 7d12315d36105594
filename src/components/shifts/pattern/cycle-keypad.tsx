import Delete from 'lucide-react-native/icons/delete';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useDependencies } from '@/hooks/use-app';
import { addCalendarDays, type IsoDate } from '@/lib/berlin-time';
import { formatDateWithWeekday, joinDetails } from '@/lib/format';
import { type CycleDraft, enterCycleDay, getTargetIndex, removeCycleDay } from '@/models/shifts/cycle-draft';
import { MAX_CYCLE_DAYS } from '@/models/shifts/pattern';
import type { ShiftType } from '@/models/shifts/shift-type';

import { TypePalette } from '../parts/type-palette';

interface CycleKeypadProps {
  draft: CycleDraft;
  cycleStart: IsoDate;
  types: ShiftType[];
  onEdit(edit: (draft: CycleDraft) => CycleDraft): void;
}

export function CycleKeypad({ draft, cycleStart, types, onEdit }: CycleKeypadProps) {
  const { t } = useTranslation();
  const { haptics } = useDependencies();
  const index = getTargetIndex(draft);
  const dayText = t(draft.isAddingSecondShift ? 'shifts.pattern.secondShift' : 'shifts.pattern.day', {
    number: index + 1,
  });

  function handleSelect(type: ShiftType | null): void {
    haptics.playFeedback('selection');
    onEdit((current) => enterCycleDay(current, type?.id ?? null));
  }

  return (
    <>
      <Text variant="secondary" isTabular aria-live="polite">
        {index < MAX_CYCLE_DAYS
          ? joinDetails(dayText, formatDateWithWeekday(addCalendarDays(cycleStart, index)))
          : t('shifts.pattern.cycleFull')}
      </Text>
      <View className="flex-row gap-1.5">
        <View className="flex-1">
          <TypePalette types={types} onSelect={handleSelect} />
        </View>
        <IconButton
          icon={Delete}
          label={t('shifts.pattern.removeDay')}
          isDisabled={draft.cycle.length === 0}
          onPress={() => onEdit(removeCycleDay)}
        />
      </View>
    </>
  );
}
