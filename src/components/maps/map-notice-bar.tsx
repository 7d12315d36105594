import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import type { MapNotice } from '@/models/maps/tile-status';

interface MapNoticeBarProps {
  notice: MapNotice;
  onReload?(): void;
}

/** Smaller than a Banner, so that it hides little of a small map. */
export function MapNoticeBar({ notice, onReload }: MapNoticeBarProps) {
  const { t } = useTranslation();
  return (
    <View
      role="alert"
      className="max-w-full flex-row items-center gap-3 rounded-xl border border-warning-line bg-warning-soft px-3 py-2"
    >
      <Text variant="caption" className="shrink font-medium text-warning">
        {t(`maps.notices.${notice}`)}
      </Text>
      {onReload ? (
        <Pressable aria-label={t('maps.notices.reload')} hitSlop={16} onPress={() => onReload()}>
          <Icon as={RefreshCw} size={16} color="warning" />
        </Pressable>
      ) : null}
    </View>
  );
}
