import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { getIsoWeekday, type IsoDate } from '@/lib/berlin-time';
import { formatDate } from '@/lib/format';
import type { CalendarDay } from '@/models/shifts/calendar';

import { WeekGrid } from '../parts/week-grid';
import { DayCell, type DayPressHandlers } from './day-cell';

interface MonthGridProps extends DayPressHandlers {
  /** All days of one month. */
  days: CalendarDay[];
  today: IsoDate;
}

export function MonthGrid({ days, today, ...handlers }: MonthGridProps) {
  const { t } = useTranslation();
  const leadingCells = Array.from({ length: getIsoWeekday(days[0].date) - 1 }, () => null);
  const dayCells = days.map((day) => <DayCell key={day.date} day={day} isToday={day.date === today} {...handlers} />);
  const holidayTexts = days.flatMap(({ date, holiday }) =>
    holiday ? [`${formatDate(date).slice(0, 6)} ${t(`shifts.holidays.${holiday}`)}`] : [],
  );

  return (
    <Card className="gap-1 p-2">
      <WeekGrid firstWeekday={1} cells={[...leadingCells, ...dayCells]} />
      {holidayTexts.length > 0 ? (
        <View className="flex-row flex-wrap gap-x-3 px-1.5 py-1">
          {holidayTexts.map((text) => (
            <View key={text} className="flex-row items-center gap-1.5">
              <View className="h-1.5 w-1.5 rounded-full bg-error" />
              <Text variant="caption">{text}</Text>
            </View>
          ))}
        </View>
      ) : null}
    </Card>
  );
}
