import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/common/empty-state';
import { QueryState } from '@/components/common/query-state';
import { Screen } from '@/components/common/screen';
import { MarkerDialog } from '@/components/maps/marker-dialog';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { usePositionDescription } from '@/hooks/addresses/use-position-description';
import { useMarkers } from '@/hooks/maps/use-map-data';
import { useOpenMapPoint } from '@/hooks/maps/use-open-location';
import { OVERLAY_COLORS } from '@/lib/theme/map-palette';
import type { MapShape } from '@/models/maps/map-shape';

interface MarkerRowProps {
  marker: MapShape;
  onEdit(): void;
}

function MarkerRow({ marker, onEdit }: MarkerRowProps) {
  const { t } = useTranslation();
  const openMapPoint = useOpenMapPoint();
  const description = usePositionDescription(marker.points[0]).data;
  const label = marker.label || t('maps.markers.single');

  return (
    <Card className="mb-3 flex-row items-center py-0 pr-1">
      <Pressable
        onPress={() => openMapPoint.run(marker.points[0])}
        className="min-h-16 flex-1 flex-row items-center gap-3 py-2.5"
      >
        <View
          className="h-9 w-9 items-center justify-center rounded-full"
          style={{ backgroundColor: marker.color ?? OVERLAY_COLORS.marker }}
        >
          <Icon as={Flag} size={18} color="onPanel" />
        </View>
        <View className="flex-1">
          <Text variant="strong">{label}</Text>
          {description ? <Text variant="secondary">{description.address.label}</Text> : null}
        </View>
      </Pressable>
      <IconButton icon={Pencil} color="muted" label={t('maps.markers.editNamed', { label })} onPress={onEdit} />
    </Card>
  );
}

export function MarkerListScreen() {
  const { t } = useTranslation();
  const query = useMarkers();
  const { bottom } = useSafeAreaInsets();
  const [editedMarker, setEditedMarker] = useState<MapShape | null>(null);

  return (
    <Screen title={t('maps.markers.title')} isScrollable={false}>
      <View className="w-full max-w-[720px] flex-1 self-center px-4 pt-2">
        <QueryState query={query}>
          {(markers) =>
            markers.length === 0 ? (
              <EmptyState
                icon={Flag}
                title={t('maps.markers.emptyTitle')}
                message={t('maps.markers.emptyMessage')}
                action={{ label: t('common.errors.toHome'), onPress: () => router.dismissTo('/') }}
              />
            ) : (
              <FlashList
                data={markers}
                keyExtractor={({ id }) => id}
                contentContainerStyle={{ paddingBottom: bottom }}
                // The key keeps a recycled row from showing the address of its previous marker.
                renderItem={({ item }) => (
                  <MarkerRow key={item.id} marker={item} onEdit={() => setEditedMarker(item)} />
                )}
              />
            )
          }
        </QueryState>
      </View>
      <MarkerDialog marker={editedMarker} onClose={() => setEditedMarker(null)} />
    </Screen>
  );
}
