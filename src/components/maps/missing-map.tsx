import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MapInsets } from '@/api/maps/map-view';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

const MIN_HEIGHT_WITH_ICON = 180;

interface MissingMapProps {
  insets: MapInsets;
  /** The height of the map between its insets. */
  availableHeight: number;
}

/** Fills a map that cannot start because the app was built without a Mapbox token. */
export function MissingMap({ insets, availableHeight }: MissingMapProps) {
  const { t } = useTranslation();
  return (
    <View role="alert" className="absolute right-0 left-0 items-center justify-center gap-1 px-6" style={insets}>
      {availableHeight < MIN_HEIGHT_WITH_ICON ? null : (
        <View className="mb-1">
          <Icon as={MapPinOff} size={28} color="muted" />
        </View>
      )}
      <Text variant="strong" className="text-center">
        {t('maps.missingToken.title')}
      </Text>
      <Text variant="secondary" className="max-w-sm text-center">
        {t('maps.missingToken.message')}
      </Text>
    </View>
  );
}
