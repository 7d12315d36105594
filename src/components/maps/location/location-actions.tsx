import { router } from 'expo-router';
import BusFront from 'lucide-react-native/icons/bus-front';
import Flag from 'lucide-react-native/icons/flag';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconComponent } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useOpenUrl } from '@/hooks/use-open-url';
import type { AddressRef } from '@/models/addresses/address-ref';
import { getStreetImageryUrl } from '@/models/maps/street-imagery';

interface ActionTileProps {
  icon: IconComponent;
  label: string;
  onPress(): void;
}

function ActionTile({ icon, label, onPress }: ActionTileProps) {
  return (
    <Pressable
      onPress={() => onPress()}
      className="min-h-16 grow items-center justify-center gap-1 rounded-xl border border-line bg-card px-1 py-2"
    >
      <Icon as={icon} size={22} color="accent" />
      <Text variant="caption" className="text-center font-medium text-foreground">
        {label}
      </Text>
    </Pressable>
  );
}

interface LocationActionsProps {
  address: AddressRef;
  onAddMarker(): void;
}

export function LocationActions({ address, onAddMarker }: LocationActionsProps) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { lat, lng, label } = address;

  return (
    <View className="flex-row flex-wrap gap-2">
      <ActionTile
        icon={BusFront}
        label={t('maps.location.departures')}
        onPress={() => router.push({ pathname: '/departures', params: { lat, lng, label } })}
      />
      <ActionTile
        icon={ScanEye}
        label={t('maps.location.streetImagery')}
        onPress={() => openUrl(getStreetImageryUrl(address))}
      />
      <ActionTile icon={Flag} label={t('maps.markers.add')} onPress={onAddMarker} />
    </View>
  );
}
