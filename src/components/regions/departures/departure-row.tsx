import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { formatTime } from '@/lib/format';
import type { Departure } from '@/models/regions/departure';

import { LineBadge } from './line-badge';

const STATUS_CLASS_NAMES = {
  neutral: '',
  success: 'font-medium text-success',
  warning: 'font-medium text-warning',
  error: 'font-medium text-error',
};

export interface DepartureDescription {
  /** Below the direction. */
  status: string;
  tone: keyof typeof STATUS_CLASS_NAMES;
  /** Below the time. */
  countdown: string;
  isCancelled?: boolean;
}

interface DepartureRowProps extends DepartureDescription {
  departure: Departure;
  onPress(): void;
}

export function DepartureRow({ departure, status, tone, countdown, isCancelled, onPress }: DepartureRowProps) {
  const { t } = useTranslation();
  const { line, mode, direction } = departure;
  const time = formatTime(departure.scheduledAt);
  const label = t('regions.departures.rowLabel', {
    mode: t(`regions.departures.modes.${mode}`),
    line,
    direction,
    time,
  });
  return (
    <Pressable
      aria-label={[label, status, countdown].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      className="min-h-14 flex-row items-center gap-3 border-t border-line py-2"
    >
      <LineBadge line={line} mode={mode} />
      <View className="flex-1">
        <View className="flex-row gap-3">
          <Text className={isCancelled ? 'flex-1 font-medium text-muted' : 'flex-1 font-medium'}>{direction}</Text>
          <Text variant="strong" isTabular className={isCancelled ? 'text-muted line-through' : undefined}>
            {time}
          </Text>
        </View>
        <View className="flex-row gap-3">
          <Text variant="secondary" isTabular className={`flex-1 ${STATUS_CLASS_NAMES[tone]}`}>
            {status}
          </Text>
          {countdown ? (
            <Text variant="secondary" isTabular>
              {countdown}
            </Text>
          ) : null}
        </View>
      </View>
    </Pressable>
  );
}
