import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ErrorState, SkeletonList } from '@/components/common/query-state';
import { AppMap } from '@/components/maps/app-map';
import { Badge } from '@/components/ui/badge';
import { ListRow } from '@/components/ui/list';
import { Text } from '@/components/ui/text';
import { useHeatmap } from '@/hooks/archive/use-archive';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';
import { formatDecimal } from '@/lib/format';
import { getEnclosingBounds } from '@/models/maps/coordinates';
import type { Hotspot } from '@/repositories/archive/archive-queries';
import type { Heatmap } from '@/services/archive';

import { type ArchiveResultsProps, EmptyArchive } from './empty-archive';

const HOTSPOT_ZOOM = 15;

function HeatmapView({ scenes, hotspots }: Heatmap) {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const [selected, setSelected] = useState<Hotspot | null>(null);
  const focus = selected && hotspots.includes(selected) ? selected : null;
  const bounds = useMemo(() => getEnclosingBounds(scenes), [scenes]);
  const pins = useMemo(() => (focus ? [focus] : []), [focus]);
  const formatCount = (count: number) => t('archive.operationCount', { count, formattedCount: formatDecimal(count) });

  return (
    <View className={isWide ? 'flex-1 flex-row' : 'flex-1'}>
      <AppMap
        camera={focus ? { center: focus, zoom: HOTSPOT_ZOOM } : { bounds, maxZoom: HOTSPOT_ZOOM }}
        cameraKey={focus?.label ?? JSON.stringify(bounds)}
        heatmapPoints={scenes}
        pins={pins}
      />
      <View className={`border-line bg-card ${isWide ? 'w-80 border-l' : 'max-h-[40%] border-t'}`}>
        <ScrollView contentContainerClassName="px-4 pt-3 pb-1">
          <View className="flex-row items-center justify-between gap-2">
            <Text variant="section" role="heading" className="shrink">
              {t('archive.heatmap.hotspots')}
            </Text>
            <Badge label={formatCount(scenes.length)} />
          </View>
          {hotspots.map((hotspot) => (
            <ListRow
              key={`${hotspot.label} ${hotspot.city}`}
              title={hotspot.label}
              value={formatCount(hotspot.operationCount)}
              onPress={() => setSelected(hotspot === focus ? null : hotspot)}
            />
          ))}
          {hotspots.length === 0 ? (
            <Text variant="secondary" className="py-3">
              {t('archive.heatmap.noHotspots')}
            </Text>
          ) : null}
        </ScrollView>
      </View>
    </View>
  );
}

export function ArchiveHeatmap(props: ArchiveResultsProps) {
  const { data: heatmap, error, refetch } = useHeatmap(props.filter);

  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!heatmap) {
    return (
      <View className="px-4 pt-3">
        <SkeletonList />
      </View>
    );
  }
  return heatmap.scenes.length > 0 ? <HeatmapView {...heatmap} /> : <EmptyArchive {...props} />;
}
