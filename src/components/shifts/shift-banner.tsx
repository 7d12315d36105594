import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useClockSelector } from '@/hooks/shifts/use-clock-selector';
import { useCurrentShift, useShiftOperations } from '@/hooks/shifts/use-shift-queries';
import { useStartShift } from '@/hooks/shifts/use-start-shift';
import { formatDistance, joinDetails } from '@/lib/format';
import { describeRunningShift, formatTimeRange, getShiftName } from '@/models/shifts/labels';
import { isRunning, type Shift } from '@/models/shifts/shift';

import { openShiftDetail } from './open-shift-detail';

function RunningShiftBanner({ shift }: { shift: Shift }) {
  const { t } = useTranslation();
  const title = useClockSelector((now) => describeRunningShift(shift, now));
  const { data } = useShiftOperations(shift);
  const details = joinDetails(
    shift.partner,
    data && t('shifts.banner.operationCount', { count: data.operations.length }),
    data && data.distanceMeters > 0 && formatDistance(data.distanceMeters),
  );

  return (
    <Card
      stripeColor={shift.type?.color}
      className="flex-row items-center gap-2 py-2.5 pr-3"
      onPress={() => openShiftDetail(shift.id)}
    >
      <View className="flex-1">
        <Text variant="strong" isTabular numberOfLines={1}>
          {title}
        </Text>
        <Text variant="secondary" numberOfLines={1}>
          {details}
        </Text>
      </View>
      <Icon as={ChevronRight} size={18} />
    </Card>
  );
}

function DueShiftBanner({ shift }: { shift: Shift }) {
  const { t } = useTranslation();
  const startShift = useStartShift();
  return (
    <Card stripeColor={shift.type?.color} className="flex-row items-center gap-2 py-2 pr-2">
      <Pressable className="min-h-12 flex-1 justify-center" onPress={() => openShiftDetail(shift.id)}>
        <Text variant="strong" numberOfLines={1}>
          {getShiftName(shift)}
        </Text>
        <Text variant="secondary" isTabular numberOfLines={1}>
          {joinDetails(shift.plan && formatTimeRange(shift.plan), shift.partner)}
        </Text>
      </Pressable>
      <Button
        variant="secondary"
        label={t('shifts.actions.startShort')}
        accessibilityLabel={t('shifts.actions.start')}
        // An undo toast would cover the map's main action.
        onPress={() => startShift(shift.id, { isSilent: true })}
      />
    </Card>
  );
}

/** Shows the running shift, or offers to start one that is due. Renders nothing otherwise. */
export function ShiftBanner() {
  const shift = useCurrentShift().data;
  if (!shift) {
    return null;
  }
  // iOS drops the shadow of a Card, which clips its content.
  return (
    <View className="rounded-xl bg-card shadow-md">
      {isRunning(shift) ? <RunningShiftBanner shift={shift} /> : <DueShiftBanner shift={shift} />}
    </View>
  );
}
