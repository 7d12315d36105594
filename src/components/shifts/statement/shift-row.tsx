import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { getIsoWeekday } from '@/lib/berlin-time';
import { formatCents, formatDateWithWeekday, formatWeekday, joinDetails } from '@/lib/format';
import { sumAmountCents } from '@/models/shifts/allowances/lines';
import {
  formatHoursWithUnit,
  formatOvertime,
  formatTimeRange,
  getClockChangeLabel,
  getDeviationLabel,
  getShiftName,
} from '@/models/shifts/labels';
import { getWorkedRange } from '@/models/shifts/shift';
import { isSplitRow, type StatementRow } from '@/models/shifts/summary';

import { openShiftDetail } from '../open-shift-detail';
import { DayTile } from '../parts/day-tile';

interface ShiftRowProps {
  row: StatementRow;
  hasRates: boolean;
}

export function ShiftRow({ row, hasRates }: ShiftRowProps) {
  const { t } = useTranslation();
  const { shift, workedMinutes, overtimeMinutes, allowanceLines } = row;
  const range = getWorkedRange(shift);
  const name = shift.absence ? t(`shifts.absences.${shift.absence}.name`) : getShiftName(shift);
  const times = range && joinDetails(formatTimeRange(range), formatHoursWithUnit(workedMinutes));
  const remarks = joinDetails(
    shift.absence ? shift.type && t('shifts.statement.replaced', { name: shift.type.name }) : getDeviationLabel(shift),
    getClockChangeLabel(shift),
    isSplitRow(row) && t('shifts.statement.partial'),
    overtimeMinutes > 0 && `${t('shifts.totals.overtime')} ${formatOvertime(overtimeMinutes)}`,
  );
  const amount = hasRates && range ? formatCents(sumAmountCents(allowanceLines)) : null;

  return (
    <Pressable
      aria-label={[formatDateWithWeekday(shift.date), name, times, remarks, amount].filter(Boolean).join(', ')}
      className="flex-row items-center gap-3 py-2"
      onPress={() => openShiftDetail(shift.id)}
    >
      <View className="w-11">
        <DayTile
          dayNumber={Number(shift.date.slice(8))}
          labels={[{ text: formatWeekday(getIsoWeekday(shift.date)), type: range ? shift.type : null }]}
          isCompact
        />
      </View>
      <View className="flex-1">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="strong" className="shrink">
            {name}
          </Text>
          {amount ? <Text isTabular>{amount}</Text> : null}
        </View>
        {times ? (
          <Text variant="secondary" isTabular>
            {times}
          </Text>
        ) : null}
        {remarks ? <Text variant="secondary">{remarks}</Text> : null}
      </View>
    </Pressable>
  );
}
