import { router, useFocusEffect } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState } from '@/components/common/query-state';
import { Screen } from '@/components/common/screen';
import { IconButton } from '@/components/ui/icon-button';
import { useCalendarMonth } from '@/hooks/shifts/use-shift-queries';
import { useSwapShift } from '@/hooks/shifts/use-swap-shift';
import { useToday } from '@/hooks/shifts/use-today';
import { type CalendarDay, getMainShift } from '@/models/shifts/calendar';
import { addMonths, getMonth, type IsoMonth } from '@/models/shifts/date-range';
import { formatMonth } from '@/models/shifts/labels';
import { listActiveTypes, type ShiftType } from '@/models/shifts/shift-type';

import { PeriodButtons } from '../parts/period-stepper';
import { MonthView } from './month-view';
import { QuickEntryFooter } from './quick-entry-footer';

export function ShiftCalendarScreen() {
  const { t } = useTranslation();
  const today = useToday();
  // Null follows today into the next month.
  const [selectedMonth, setSelectedMonth] = useState<IsoMonth | null>(null);
  const [quickEntry, setQuickEntry] = useState<{ type: ShiftType | null } | null>(null);
  const month = selectedMonth ?? getMonth(today);
  const query = useCalendarMonth(month);
  const swapShift = useSwapShift();
  const types = listActiveTypes(query.data?.settings.types ?? []);

  // Quick entry ends with the visit, so that a later tap never changes a day by surprise.
  useFocusEffect(useCallback(() => () => setQuickEntry(null), []));

  function handleMonthChange(nextMonth: IsoMonth): void {
    setSelectedMonth(nextMonth === getMonth(today) ? null : nextMonth);
  }

  const handleQuickEntry =
    quickEntry && ((day: CalendarDay) => swapShift(getMainShift(day), quickEntry.type, { isSilent: true }));
  const quickEntryFooter = quickEntry && (
    <QuickEntryFooter
      types={types}
      selectedType={quickEntry.type}
      onSelect={(type) => setQuickEntry({ type })}
      onClose={() => setQuickEntry(null)}
    />
  );

  return (
    <Screen
      isTabRoot
      title={formatMonth(month)}
      footer={quickEntryFooter}
      headerActions={
        <>
          <PeriodButtons unit="month" onStep={(stepCount) => handleMonthChange(addMonths(month, stepCount))} />
          <IconButton
            icon={Repeat}
            label={t('shifts.calendar.editPattern')}
            onPress={() => router.navigate('/shifts/pattern')}
          />
        </>
      }
    >
      <QueryState query={query}>
        {(calendar) => (
          <MonthView
            calendar={calendar}
            today={today}
            onQuickEntry={handleQuickEntry}
            onStartQuickEntry={() => setQuickEntry({ type: types[0] })}
            onMonthChange={handleMonthChange}
          />
        )}
      </QueryState>
    </Screen>
  );
}
