import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppMap } from '@/components/maps/app-map';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useSearchOrigin } from '@/hooks/addresses/use-address-search';
import { usePositionDescription } from '@/hooks/addresses/use-position-description';
import { getUserMessage } from '@/lib/errors';
import type { AddressRef } from '@/models/addresses/address-ref';
import { formatPositionSubtitle } from '@/models/addresses/format-address';
import { STREET_ZOOM } from '@/models/maps/camera';
import type { Coordinates } from '@/models/maps/coordinates';

interface MapPointPickerProps {
  confirmLabel: string;
  onSelect(address: AddressRef): void;
}

export function MapPointPicker({ confirmLabel, onSelect }: MapPointPickerProps) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const origin = useSearchOrigin();
  const camera = useMemo(() => origin && { center: origin, zoom: STREET_ZOOM }, [origin]);
  const [point, setPoint] = useState<Coordinates | null>(null);
  const { data: description, error, isPlaceholderData } = usePositionDescription(point);
  const prompt = error ? getUserMessage(error) : t('addresses.mapPoint.hint');

  return (
    <>
      <AppMap camera={camera} position={origin} incident={point} onPress={setPoint} />
      <View className="border-t border-line bg-card px-4 pt-3" style={{ paddingBottom: bottom + 12 }}>
        <View className="w-full max-w-[688px] gap-3 self-center">
          <View className="min-h-12 justify-center" aria-live="polite">
            {description ? <Text variant="heading">{description.address.label}</Text> : null}
            <Text variant={description ? 'secondary' : 'body'}>
              {description ? formatPositionSubtitle(description) : prompt}
            </Text>
          </View>
          <Button
            size="large"
            label={confirmLabel}
            isDisabled={!description || isPlaceholderData}
            onPress={() => description && onSelect(description.address)}
          />
        </View>
      </View>
    </>
  );
}
