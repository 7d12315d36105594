import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Pressable } from '@/components/ui/pressable';
import { getIsoWeekday, type IsoDate } from '@/lib/berlin-time';
import { type CycleDraft, getTargetIndex } from '@/models/shifts/cycle-draft';
import { MAX_CYCLE_DAYS } from '@/models/shifts/pattern';
import type { ShiftType } from '@/models/shifts/shift-type';

import { DayTile } from '../parts/day-tile';
import { WeekGrid } from '../parts/week-grid';

interface CycleGridProps {
  draft: CycleDraft;
  cycleStart: IsoDate;
  types: ShiftType[];
  onSelectDay(index: number): void;
}

export function CycleGrid({ draft, cycleStart, types, onSelectDay }: CycleGridProps) {
  const { t } = useTranslation();
  const offText = t('shifts.kinds.off');

  // The cell behind the last day is where the next day goes.
  const cells = Array.from({ length: Math.min(draft.cycle.length + 1, MAX_CYCLE_DAYS) }, (_, index) => {
    const typeIds = draft.cycle.at(index);
    const dayTypes = (typeIds ?? []).flatMap((typeId) => types.filter(({ id }) => id === typeId));
    const isOff = typeIds?.length === 0;
    const names = isOff ? [offText] : dayTypes.map(({ name }) => name);
    return (
      <Pressable
        key={index}
        aria-label={[t('shifts.pattern.day', { number: index + 1 }), ...names].join(', ')}
        hitSlop={2}
        className="grow"
        onPress={() => onSelectDay(index)}
      >
        <DayTile
          dayNumber={index + 1}
          labels={isOff ? [{ text: offText, type: null }] : dayTypes.map((type) => ({ text: type.shortName, type }))}
          isOutlined={index === getTargetIndex(draft)}
        />
      </Pressable>
    );
  });

  return (
    <Card className="p-2">
      <WeekGrid firstWeekday={getIsoWeekday(cycleStart)} cells={cells} />
    </Card>
  );
}
