import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { usePositionDescription } from '@/hooks/addresses/use-position-description';
import { openLocation } from '@/hooks/maps/use-open-location';
import { useOwnPosition } from '@/hooks/maps/use-own-position';
import { useLocationAccess } from '@/hooks/operations/use-position';
import { useDependencies, useServices } from '@/hooks/use-app';
import { useCommand } from '@/hooks/use-command';
import { formatDistance, formatTime } from '@/lib/format';
import { formatLocality, formatPrecinct } from '@/models/addresses/format-address';

const MAX_ACCURATE_METERS = 50;

interface MissingPositionProps {
  message: string;
  action?: { label: string; onPress(): void };
}

function MissingPosition({ message, action }: MissingPositionProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2">
      <View className="shrink gap-1">
        <Text variant="section">{t('maps.position.title')}</Text>
        <Text className="font-medium text-muted">{message}</Text>
      </View>
      {action ? <Button variant="link" className="-mx-2" {...action} /> : null}
    </View>
  );
}

/** The position as an officer reads it into the radio. */
export function OwnPositionLine() {
  const { t } = useTranslation();
  const { links } = useDependencies();
  const requestAccess = useCommand(useServices().operations.position.requestAccess);
  const access = useLocationAccess();
  const position = useOwnPosition();
  const description = usePositionDescription(position).data;

  if (access === 'undetermined') {
    return (
      <MissingPosition
        message={t('maps.position.undetermined')}
        action={{ label: t('maps.position.allow'), onPress: requestAccess.run }}
      />
    );
  }
  if (access === 'denied' || access === 'servicesDisabled') {
    const action = { label: t('maps.position.settings'), onPress: links.openSystemSettings };
    return <MissingPosition message={t(`maps.position.${access}`)} action={action} />;
  }
  if (!position || !description) {
    return <MissingPosition message={t('maps.position.searching')} />;
  }

  const { address, crossStreetText } = description;
  const warning = position.isStale
    ? t('maps.position.stale', { time: formatTime(position.timestampMs) })
    : position.accuracyMeters > MAX_ACCURATE_METERS
      ? t('maps.position.inaccurate', { distance: formatDistance(position.accuracyMeters) })
      : null;
  return (
    <Pressable onPress={() => openLocation(address)} className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="section">{t('maps.position.title')}</Text>
        {warning ? (
          <Text variant="caption" isTabular className="font-semibold text-warning">
            {warning}
          </Text>
        ) : null}
      </View>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="heading" className={position.isStale ? 'text-muted' : undefined}>
            {address.label}
          </Text>
          <Text variant="secondary" isTabular>
            {crossStreetText ?? formatLocality(address)}
          </Text>
        </View>
        {address.precinctId ? <Badge label={formatPrecinct(address.precinctId)} /> : null}
      </View>
    </Pressable>
  );
}
