import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ClockPlus from 'lucide-react-native/icons/clock-plus';
import Plus from 'lucide-react-native/icons/plus';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { View } from 'react-native';

import type { IconComponent } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { formatDateWithWeekday } from '@/lib/format';
import { t } from '@/lib/i18n';
import type { CalendarDay } from '@/models/shifts/calendar';
import { getDeviationLabel, getShiftName } from '@/models/shifts/labels';
import { getOvertime, type Shift } from '@/models/shifts/shift';

import { DayTile, type TileLabel } from '../parts/day-tile';

const MARKERS: { key: string; icon: IconComponent; isShown(shift: Shift): boolean }[] = [
  {
    key: 'swap',
    icon: ArrowLeftRight,
    isShown: ({ kind, absence }) => !absence && (kind === 'swapped' || kind === 'off'),
  },
  { key: 'extra', icon: Plus, isShown: ({ kind, absence }) => !absence && kind === 'extra' },
  { key: 'overtime', icon: ClockPlus, isShown: (shift) => getOvertime(shift).totalMinutes > 0 },
  { key: 'notes', icon: StickyNote, isShown: ({ notes }) => notes !== '' },
];

function listWorkedShifts(day: CalendarDay): Shift[] {
  return day.shifts.filter((shift) => shift.type && !shift.absence);
}

function listTileLabels(day: CalendarDay): TileLabel[] {
  const shiftLabels = listWorkedShifts(day).map(({ type }) => ({ text: type?.shortName ?? '', type }));
  if (day.absence) {
    return [{ text: t(`shifts.absences.${day.absence}.shortName`), type: null }, ...shiftLabels];
  }
  const isGivenOff = shiftLabels.length === 0 && day.shifts.some(({ kind }) => kind === 'off');
  return isGivenOff ? [{ text: t('shifts.kinds.off'), type: null }] : shiftLabels;
}

function describeDay(day: CalendarDay, isToday: boolean): string {
  const shiftTexts = listWorkedShifts(day).flatMap((shift) => [getShiftName(shift), getDeviationLabel(shift)]);
  const details = [
    day.absence && t(`shifts.absences.${day.absence}.name`),
    ...(shiftTexts.length > 0 || day.absence ? shiftTexts : [t('shifts.kinds.off')]),
    day.shifts.some((shift) => getOvertime(shift).totalMinutes > 0) && t('shifts.totals.overtime'),
    day.holiday && t(`shifts.holidays.${day.holiday}`),
    isToday && t('shifts.calendar.today'),
  ];
  return `${formatDateWithWeekday(day.date)}: ${details.filter(Boolean).join(', ')}`;
}

export interface DayPressHandlers {
  onDayPress?(day: CalendarDay): void;
  onDayLongPress?(day: CalendarDay): void;
}

interface DayCellProps extends DayPressHandlers {
  day: CalendarDay;
  isToday: boolean;
}

export function DayCell({ day, isToday, onDayPress, onDayLongPress }: DayCellProps) {
  const markers = MARKERS.filter(({ isShown }) => day.shifts.some(isShown));
  const tile = (
    <DayTile
      dayNumber={Number(day.date.slice(8))}
      labels={listTileLabels(day)}
      isOutlined={isToday}
      isHoliday={day.holiday !== null}
      renderMarkers={(color) => (
        <View aria-hidden className="flex-row justify-center gap-px pb-0.5">
          {markers.map(({ key, icon: MarkerIcon }) => (
            <MarkerIcon key={key} size={11} strokeWidth={2.5} color={color} />
          ))}
        </View>
      )}
    />
  );

  return onDayPress ? (
    <Pressable
      aria-label={describeDay(day, isToday)}
      hitSlop={2}
      className="grow"
      onPress={() => onDayPress(day)}
      onLongPress={onDayLongPress && (() => onDayLongPress(day))}
    >
      {tile}
    </Pressable>
  ) : (
    <View accessible role="img" aria-label={describeDay(day, isToday)} className="grow">
      {tile}
    </View>
  );
}
