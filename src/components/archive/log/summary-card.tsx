import { router } from 'expo-router';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Play from 'lucide-react-native/icons/play';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OperationMap } from '@/components/archive/operation-map';
import { StatusBadge } from '@/components/archive/status-badge';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useTrack } from '@/hooks/archive/use-track';
import { getBerlinDate } from '@/lib/berlin-time';
import { formatDateWithWeekday, formatDistance, formatDuration, joinDetails } from '@/lib/format';
import { formatLocality, formatPrecinct } from '@/models/addresses/format-address';
import type { OperationLog } from '@/models/archive/operation-log';
import { simplifyTrack } from '@/models/archive/track-replay';
import { getOperationDurationMs, getTravelDurationMs } from '@/models/operations/lifecycle';

function KeyFigure({ label, value }: { label: string; value: string | null }) {
  return (
    <View accessible aria-label={`${label}: ${value ?? '–'}`} role="group">
      <Text variant="secondary">{label}</Text>
      <Text variant="strong" isTabular>
        {value ?? '–'}
      </Text>
    </View>
  );
}

function formatOptionalDuration(durationMs: number | null): string | null {
  return durationMs === null ? null : formatDuration(durationMs);
}

interface SummaryCardProps {
  log: OperationLog;
}

export function SummaryCard({ log }: SummaryCardProps) {
  const { t } = useTranslation();
  const { operation } = log;
  const { address } = operation;
  const { data: points } = useTrack(operation);
  const hasTrack = points !== undefined && points.length > 1;
  const trackSegments = useMemo(() => (hasTrack ? simplifyTrack(points) : []), [hasTrack, points]);
  const locality = joinDetails(
    address.detail,
    formatLocality(address),
    address.precinctId && formatPrecinct(address.precinctId),
  );

  return (
    <Card className="p-0">
      <View className="h-52">
        <OperationMap log={log} trackSegments={trackSegments} isInteractive={false} isZoomedToDrawings />
        <IconButton
          variant="floating"
          icon={hasTrack ? Play : Maximize2}
          label={t(hasTrack ? 'archive.replay.open' : 'archive.replay.openMap')}
          className="absolute top-3 right-3"
          onPress={() => router.push(`/operations/${operation.id}/replay`)}
        />
      </View>
      <View className="gap-0.5 p-4 pt-3">
        <View className="flex-row items-start gap-2">
          <Text variant="heading" className="flex-1">
            {address.label}
          </Text>
          <StatusBadge status={operation.status} />
        </View>
        {locality ? <Text variant="secondary">{locality}</Text> : null}
        <Text variant="secondary" isTabular>
          {joinDetails(
            formatDateWithWeekday(getBerlinDate(operation.startedAt)),
            operation.reason,
            operation.fileRef && t('archive.fileRef', { fileRef: operation.fileRef }),
          )}
        </Text>
        <View className="mt-2.5 flex-row flex-wrap justify-between gap-x-3 gap-y-2">
          <KeyFigure
            label={t('archive.fields.travelDuration')}
            value={formatOptionalDuration(getTravelDurationMs(operation))}
          />
          <KeyFigure
            label={t('archive.fields.operationDuration')}
            value={formatOptionalDuration(getOperationDurationMs(operation))}
          />
          <KeyFigure
            label={t('archive.fields.distance')}
            value={operation.distanceMeters > 0 ? formatDistance(operation.distanceMeters) : null}
          />
        </View>
      </View>
    </Card>
  );
}
