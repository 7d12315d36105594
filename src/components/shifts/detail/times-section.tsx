import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateTimeDialog } from '@/components/common/date-time-field';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Pressable } from '@/components/ui/pressable';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useEditShift } from '@/hooks/shifts/use-edit-shift';
import { useDependencies } from '@/hooks/use-app';
import { formatTime } from '@/lib/format';
import { formatHours } from '@/models/shifts/labels';
import { getWorkedMinutes, type Shift } from '@/models/shifts/shift';
import type { ShiftEdit } from '@/models/shifts/shift-edits';
import { clearActualTimes, setActualEnd, setActualStart, setPlannedTimes } from '@/models/shifts/shift-times';
import type { ShiftPlan } from '@/models/shifts/shift-type';
import { type ClockTime, getDurationMinutes } from '@/models/shifts/time-range';

interface TimeCellProps {
  label: string;
  timestamp: string | null;
  /** Where the picker opens while `timestamp` is null. */
  suggestedTimestamp: string;
  onChange(time: ClockTime): void;
}

function TimeCell({ label, timestamp, suggestedTimestamp, onChange }: TimeCellProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function handleChange(time: ClockTime): void {
    setIsOpen(false);
    onChange(time);
  }

  return (
    <View className="flex-1">
      <Pressable
        aria-label={`${label}: ${timestamp ? formatTime(timestamp) : t('shifts.detail.noTime')}`}
        className="min-h-12 items-center justify-center rounded-xl border border-line-strong"
        onPress={() => setIsOpen(true)}
      >
        <Text isTabular maxFontSizeMultiplier={1.4} className={timestamp ? 'font-semibold' : 'text-muted'}>
          {timestamp ? formatTime(timestamp) : '––:––'}
        </Text>
      </Pressable>
      {isOpen ? (
        <DateTimeDialog
          mode="time"
          label={label}
          value={formatTime(timestamp ?? suggestedTimestamp)}
          onChange={handleChange}
          onCancel={() => setIsOpen(false)}
        />
      ) : null}
    </View>
  );
}

interface TimeRowProps {
  title: string;
  start: string | null;
  end: string | null;
  durationMinutes: number | null;
  plan: ShiftPlan;
  onStartChange(time: ClockTime): void;
  onEndChange(time: ClockTime): void;
}

function TimeRow({ title, start, end, durationMinutes, plan, onStartChange, onEndChange }: TimeRowProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2">
      <Text maxFontSizeMultiplier={1.3} className="w-10">
        {title}
      </Text>
      <TimeCell
        label={t('shifts.detail.timeLabel', { row: title, column: t('shifts.fields.start') })}
        timestamp={start}
        suggestedTimestamp={plan.start}
        onChange={onStartChange}
      />
      <TimeCell
        label={t('shifts.detail.timeLabel', { row: title, column: t('shifts.fields.end') })}
        timestamp={end}
        suggestedTimestamp={plan.end}
        onChange={onEndChange}
      />
      <Text isTabular maxFontSizeMultiplier={1.2} className="w-14 text-right">
        {durationMinutes === null ? '–' : formatHours(durationMinutes)}
      </Text>
    </View>
  );
}

interface TimesSectionProps {
  shift: Shift;
  plan: ShiftPlan;
}

export function TimesSection({ shift, plan }: TimesSectionProps) {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const editShift = useEditShift();

  function applyEdit(editKey: string, edit: ShiftEdit, undoMessage?: string): void {
    editShift({ shiftId: shift.id, editKey, edit, undoMessage });
  }

  return (
    <Section title={t('shifts.detail.times')}>
      <Card className="gap-2 pt-3">
        <View aria-hidden className="flex-row gap-2 pl-12">
          <Text variant="secondary" className="flex-1 text-center">
            {t('shifts.fields.start')}
          </Text>
          <Text variant="secondary" className="flex-1 text-center">
            {t('shifts.fields.end')}
          </Text>
          <Text variant="secondary" maxFontSizeMultiplier={1.3} className="w-14 text-right">
            {t('shifts.detail.duration')}
          </Text>
        </View>
        <TimeRow
          title={t('shifts.detail.planned')}
          start={plan.start}
          end={plan.end}
          durationMinutes={getDurationMinutes(plan)}
          plan={plan}
          onStartChange={(time) => applyEdit('plannedStart', (stored) => setPlannedTimes(stored, { startTime: time }))}
          onEndChange={(time) => applyEdit('plannedEnd', (stored) => setPlannedTimes(stored, { endTime: time }))}
        />
        <TimeRow
          title={t('shifts.detail.actual')}
          start={shift.actualStart}
          end={shift.actualEnd}
          durationMinutes={shift.actualEnd ? getWorkedMinutes(shift) : null}
          plan={plan}
          onStartChange={(time) => applyEdit('actualStart', (stored) => setActualStart(stored, time, clock.getNow()))}
          onEndChange={(time) => applyEdit('actualEnd', (stored) => setActualEnd(stored, time))}
        />
        {shift.actualStart ? (
          <Button
            variant="link"
            className="-mb-3"
            label={t('shifts.detail.clearActualTimes')}
            onPress={() => applyEdit('clearActualTimes', clearActualTimes, t('shifts.detail.actualTimesCleared'))}
          />
        ) : null}
      </Card>
    </Section>
  );
}
