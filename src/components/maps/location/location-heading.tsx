import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { usePosition } from '@/hooks/operations/use-position';
import { formatDistance, joinDetails } from '@/lib/format';
import type { AddressRef } from '@/models/addresses/address-ref';
import { formatLocality, formatPrecinct } from '@/models/addresses/format-address';
import { getDistanceMeters } from '@/models/maps/coordinates';

/** A shorter distance is within the error of a fix. */
const MIN_SHOWN_DISTANCE_METERS = 10;
const NO_BREAK_SPACE = '\u00A0';

interface LocationHeadingProps {
  address: AddressRef;
}

export function LocationHeading({ address }: LocationHeadingProps) {
  const { t } = useTranslation();
  const position = usePosition();
  const distanceMeters = position ? getDistanceMeters(position, address) : 0;
  const distance =
    distanceMeters >= MIN_SHOWN_DISTANCE_METERS &&
    t('maps.location.distance', { distance: formatDistance(distanceMeters) }).replaceAll(' ', NO_BREAK_SPACE);
  const details = joinDetails(formatLocality(address), distance);

  return (
    <View className="gap-0.5">
      <View className="flex-row items-center gap-3">
        <Text variant="title" role="heading" className="flex-1 text-xl">
          {address.label}
        </Text>
        {address.precinctId ? <Badge label={formatPrecinct(address.precinctId)} /> : null}
      </View>
      {address.detail ? <Text className="font-medium">{address.detail}</Text> : null}
      {details ? (
        <Text variant="secondary" isTabular>
          {details}
        </Text>
      ) : null}
    </View>
  );
}
