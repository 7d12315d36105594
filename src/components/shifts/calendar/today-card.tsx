import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useCalendarMonth, useCurrentShift } from '@/hooks/shifts/use-shift-queries';
import { formatDateWithWeekday, joinDetails } from '@/lib/format';
import { type CalendarDay, getMainShift } from '@/models/shifts/calendar';
import { addMonths, getMonth } from '@/models/shifts/date-range';
import { describeShift, getShiftName } from '@/models/shifts/labels';
import { getWorkedRange, isRunning } from '@/models/shifts/shift';
import type { ShiftType } from '@/models/shifts/shift-type';

import { ShiftActions } from '../actions/shift-actions';
import { openShiftDetail } from '../open-shift-detail';

interface TodayCardProps {
  /** Today and the rest of its month. */
  days: CalendarDay[];
  types: ShiftType[];
}

export function TodayCard({ days: [today, ...laterDays], types }: TodayCardProps) {
  const { t } = useTranslation();
  // The current shift replaces today's, since a night shift runs into the next day.
  const shift = useCurrentShift().data ?? getMainShift(today);
  const nextMonthDays = useCalendarMonth(addMonths(getMonth(today.date), 1)).data?.days ?? [];
  const isWorked = getWorkedRange(shift) !== null;
  const laterShifts = [...laterDays, ...nextMonthDays].flatMap((day) => day.shifts);
  const nextShift = isWorked ? undefined : laterShifts.find(getWorkedRange);
  const dateLabel = shift.date === today.date ? t('shifts.calendar.today') : formatDateWithWeekday(shift.date);

  return (
    <Card stripeColor={isWorked ? shift.type?.color : undefined} className="gap-3">
      <Pressable hitSlop={8} className="gap-0.5" onPress={() => openShiftDetail(shift.id)}>
        <Text variant="section">{joinDetails(dateLabel, isRunning(shift) && t('shifts.detail.running'))}</Text>
        <Text variant="heading" isTabular>
          {describeShift(shift)}
        </Text>
        {nextShift ? (
          <Text variant="secondary">
            {t('shifts.calendar.nextShift', {
              name: getShiftName(nextShift),
              date: formatDateWithWeekday(nextShift.date),
            })}
          </Text>
        ) : null}
      </Pressable>
      <ShiftActions shift={shift} types={types} />
    </Card>
  );
}
