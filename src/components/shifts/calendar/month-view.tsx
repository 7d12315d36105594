import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Pencil from 'lucide-react-native/icons/pencil';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Banner } from '@/components/common/banner';
import { Chip, ChipRow } from '@/components/ui/chip';
import type { IsoDate } from '@/lib/berlin-time';
import { type CalendarDay, getMainShift } from '@/models/shifts/calendar';
import { addMonths, getMonth, type IsoMonth } from '@/models/shifts/date-range';
import type { Shift } from '@/models/shifts/shift';
import { listActiveTypes } from '@/models/shifts/shift-type';
import type { CalendarMonth } from '@/services/shifts/calendar-queries';

import { SwapSheet } from '../actions/swap-sheet';
import { openShiftDetail } from '../open-shift-detail';
import { CalendarMenu } from './calendar-menu';
import { MonthGrid } from './month-grid';
import { MonthTotalsCard } from './month-totals-card';
import { SetupCard } from './setup-card';
import { TodayCard } from './today-card';

const ACTIVATION_DISTANCE = 24;
/** A swipe must reach this distance, to which a flick adds what it would cover in `FLICK_SECONDS`. */
const MIN_SWIPE_DISTANCE = 50;
const FLICK_SECONDS = 0.1;

interface MonthViewProps {
  calendar: CalendarMonth;
  today: IsoDate;
  /** Set during quick entry, where a tap changes the day instead of opening it. */
  onQuickEntry: ((day: CalendarDay) => void) | null;
  onStartQuickEntry(): void;
  onMonthChange(month: IsoMonth): void;
}

export function MonthView({ calendar, today, onQuickEntry, onStartQuickEntry, onMonthChange }: MonthViewProps) {
  const { t } = useTranslation();
  const [shiftToSwap, setShiftToSwap] = useState<Shift | null>(null);
  const { month, days, rows, settings } = calendar;
  const types = listActiveTypes(settings.types);
  const isCurrentMonth = month === getMonth(today);
  const isEmpty = settings.patterns.length === 0 && rows.length === 0;

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = translationX + velocityX * FLICK_SECONDS;
      if (isCompleted && Math.abs(distance) >= MIN_SWIPE_DISTANCE) {
        onMonthChange(addMonths(month, distance < 0 ? 1 : -1));
      }
    });

  function handleDayLongPress(day: CalendarDay): void {
    const shift = getMainShift(day);
    if (shift.absence) {
      openShiftDetail(shift.id);
    } else {
      setShiftToSwap(shift);
    }
  }

  return (
    <>
      <View className="gap-3">
        {isEmpty && !onQuickEntry ? <SetupCard /> : null}
        <GestureDetector gesture={swipeGesture} touchAction="pan-y">
          <View collapsable={false}>
            <MonthGrid
              days={days}
              today={today}
              onDayPress={onQuickEntry ?? ((day) => openShiftDetail(getMainShift(day).id))}
              onDayLongPress={handleDayLongPress}
            />
          </View>
        </GestureDetector>
        {isEmpty ? null : <MonthTotalsCard summary={calendar} />}
        {!isEmpty && settings.allowanceSchedules.length === 0 ? (
          <Banner
            tone="info"
            message={t('shifts.allowances.unconfirmed')}
            action={{ label: t('shifts.allowances.setUp'), onPress: () => router.navigate('/settings/allowances') }}
          />
        ) : null}
        {!isEmpty && isCurrentMonth && !onQuickEntry ? (
          <TodayCard days={days.filter(({ date }) => date >= today)} types={types} />
        ) : null}
        {onQuickEntry ? null : (
          <ChipRow>
            {isCurrentMonth ? null : (
              <Chip
                isAccent
                icon={CalendarDays}
                label={t('shifts.calendar.showToday')}
                onPress={() => onMonthChange(getMonth(today))}
              />
            )}
            {types.length > 0 ? (
              <Chip icon={Pencil} label={t('shifts.calendar.quickEntry')} onPress={onStartQuickEntry} />
            ) : null}
            <Chip
              icon={TreePalm}
              label={t('shifts.actions.absence')}
              onPress={() =>
                router.navigate({
                  pathname: '/shifts/absence',
                  params: { date: isCurrentMonth ? today : days[0].date },
                })
              }
            />
          </ChipRow>
        )}
      </View>
      {onQuickEntry ? null : <CalendarMenu month={month} />}
      {shiftToSwap ? <SwapSheet shift={shiftToSwap} types={types} onClose={() => setShiftToSwap(null)} /> : null}
    </>
  );
}
