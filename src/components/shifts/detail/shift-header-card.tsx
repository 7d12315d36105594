import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { useServices } from '@/hooks/use-app';
import { useCommand } from '@/hooks/use-command';
import { getShiftName } from '@/models/shifts/labels';
import { isRunning } from '@/models/shifts/shift';
import { listActiveTypes, type ShiftType } from '@/models/shifts/shift-type';
import type { ShiftDetail } from '@/services/shifts/calendar-queries';

import { ShiftActions } from '../actions/shift-actions';
import { TypeSheet } from '../actions/type-sheet';

interface ShiftHeaderCardProps {
  detail: ShiftDetail;
}

export function ShiftHeaderCard({ detail: { shift, day, settings } }: ShiftHeaderCardProps) {
  const { t } = useTranslation();
  const { shifts } = useServices();
  const [isAddingExtraShift, setIsAddingExtraShift] = useState(false);
  const addExtraShift = useCommand((typeId: string) => shifts.addExtraShift(day.date, typeId), {
    onSuccess: (id) => router.setParams({ id }),
  });
  const removeAbsence = useCommand(() => shifts.saveAbsence({ kind: 'none', firstDate: day.date, lastDate: day.date }));
  const types = listActiveTypes(settings.types);
  const { kind, absence, patternType } = shift;
  const departsFromPattern = kind === 'swapped' || kind === 'off';

  function handleSelectExtraType(type: ShiftType): void {
    setIsAddingExtraShift(false);
    addExtraShift.run(type.id);
  }

  return (
    <Card stripeColor={absence ? undefined : shift.type?.color} className="gap-3">
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center gap-2">
          <Text variant="title" role="heading" className="shrink grow">
            {absence ? t(`shifts.absences.${absence}.name`) : getShiftName(shift)}
          </Text>
          {kind === 'swapped' || kind === 'extra' ? <Badge tone="accent" label={t(`shifts.kinds.${kind}`)} /> : null}
          {isRunning(shift) ? <Badge tone="success" label={t('shifts.detail.running')} /> : null}
          {shift.actualEnd ? <Badge label={t('shifts.detail.ended')} /> : null}
        </View>
        {day.holiday ? (
          <Text variant="label" className="text-error">
            {t(`shifts.holidays.${day.holiday}`)}
          </Text>
        ) : null}
        {absence && shift.type ? (
          <Text variant="secondary">{t('shifts.detail.cancelled', { name: shift.type.name })}</Text>
        ) : null}
        {departsFromPattern ? (
          <Text variant="secondary">
            {t('shifts.detail.patternType', { name: patternType?.name ?? t('shifts.kinds.off') })}
          </Text>
        ) : null}
      </View>
      <ShiftActions shift={shift} types={types}>
        <Chip label={t('shifts.actions.extra')} onPress={() => setIsAddingExtraShift(true)} />
        {day.absence ? (
          <Chip label={t('shifts.actions.removeAbsence')} onPress={() => removeAbsence.run()} />
        ) : (
          <Chip
            label={t('shifts.actions.absence')}
            onPress={() => router.navigate({ pathname: '/shifts/absence', params: { date: day.date } })}
          />
        )}
      </ShiftActions>
      {isAddingExtraShift ? (
        <TypeSheet
          title={t('shifts.actions.extraTitle')}
          date={day.date}
          types={types}
          onSelect={handleSelectExtraType}
          onClose={() => setIsAddingExtraShift(false)}
        />
      ) : null}
    </Card>
  );
}
