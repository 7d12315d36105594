import MapIcon from 'lucide-react-native/icons/map';
import Milestone from 'lucide-react-native/icons/milestone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { IconTile } from '@/components/ui/list';
import { Text } from '@/components/ui/text';
import { getBerlinDate } from '@/lib/berlin-time';
import { formatByteCount, formatDate, joinDetails } from '@/lib/format';
import { hasSource, type PackInfo } from '@/models/regions/pack-info';

interface PackSummaryProps {
  name: string;
  info: PackInfo | null;
  sizeBytes: number;
  trailing?: ReactNode;
}

export function PackSummary({ name, info, sizeBytes, trailing }: PackSummaryProps) {
  const { t } = useTranslation();
  const version = info && t('regions.packs.version', { date: formatDate(getBerlinDate(info.version)) });
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={info && !hasSource(info, 'osm') ? Milestone : MapIcon} />
        <View className="flex-1">
          <Text variant="heading">{name}</Text>
          <Text variant="secondary" isTabular>
            {joinDetails(formatByteCount(sizeBytes), version)}
          </Text>
        </View>
        {trailing}
      </View>
      {info ? (
        <View className="flex-row flex-wrap gap-1.5">
          {info.sources.map(({ kind }) => (
            <Badge key={kind} label={t(`regions.sources.${kind}`)} />
          ))}
        </View>
      ) : null}
    </View>
  );
}
