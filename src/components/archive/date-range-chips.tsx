import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTimeField } from '@/components/common/date-time-field';
import { Dialog, DialogActions } from '@/components/common/dialog';
import { Chip, ChipRow } from '@/components/ui/chip';
import { useToday } from '@/hooks/shifts/use-today';
import { formatDate } from '@/lib/format';
import { createDateRange, type DateRange, getRecentDays } from '@/models/archive/archive-filter';

const PRESET_DAY_COUNTS = [1, 7, 30];

interface DateRangeChipsProps {
  value: DateRange | null;
  onChange(value: DateRange | null): void;
}

export function DateRangeChips({ value, onChange }: DateRangeChipsProps) {
  const { t } = useTranslation();
  const today = useToday();
  const [editedRange, setEditedRange] = useState<DateRange | null>(null);
  const selectedDayCount = PRESET_DAY_COUNTS.find(
    (dayCount) => value?.to === today && value.from === getRecentDays(today, dayCount).from,
  );
  const customRange = selectedDayCount === undefined ? value : null;

  function handleApply({ from, to }: DateRange): void {
    onChange(createDateRange(from, to));
    setEditedRange(null);
  }

  return (
    <>
      <ChipRow isScrollable>
        {customRange ? (
          <Chip
            isSelected
            icon={CalendarRange}
            label={`${formatDate(customRange.from)} – ${formatDate(customRange.to)}`}
            onPress={() => onChange(null)}
          />
        ) : null}
        {PRESET_DAY_COUNTS.map((dayCount) => (
          <Chip
            key={dayCount}
            label={t('archive.recentDays', { count: dayCount })}
            isSelected={dayCount === selectedDayCount}
            onPress={() => onChange(dayCount === selectedDayCount ? null : getRecentDays(today, dayCount))}
          />
        ))}
        <Chip
          icon={CalendarRange}
          label={t('archive.dateRange.title')}
          onPress={() => setEditedRange(value ?? getRecentDays(today, 7))}
        />
      </ChipRow>
      {editedRange ? (
        <Dialog isOpen title={t('archive.dateRange.title')} onClose={() => setEditedRange(null)}>
          <DateTimeField
            mode="date"
            label={t('archive.dateRange.from')}
            value={editedRange.from}
            onChange={(from) => setEditedRange({ ...editedRange, from })}
          />
          <DateTimeField
            mode="date"
            label={t('archive.dateRange.to')}
            value={editedRange.to}
            onChange={(to) => setEditedRange({ ...editedRange, to })}
          />
          <DialogActions
            confirmLabel={t('archive.dateRange.apply')}
            onConfirm={() => handleApply(editedRange)}
            onCancel={() => setEditedRange(null)}
          />
        </Dialog>
      ) : null}
    </>
  );
}
