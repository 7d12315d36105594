import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/common/banner';
import { Text } from '@/components/ui/text';
import { useSearchArea } from '@/hooks/navigation/use-search-area';
import { getUserMessage } from '@/lib/errors';
import { formatDistance, formatTime, joinDetails } from '@/lib/format';
import type { SearchOrigin } from '@/models/navigation/search-area/search';
import { MAX_ESCAPE_SECONDS, type TravelMode } from '@/models/navigation/search-area/travel-mode';

interface RadiusSummaryProps {
  origin: SearchOrigin;
  mode: TravelMode | null;
  action: ReactNode;
}

export function RadiusSummary({ origin, mode, action }: RadiusSummaryProps) {
  const { t } = useTranslation();
  const { data, error, refetch } = useSearchArea(origin, mode);
  const area = mode === null ? undefined : data;
  const originText = t(`navigation.searchArea.origin.${origin.source}`, { time: formatTime(origin.time) });
  const title = area
    ? t(`navigation.searchArea.radius.${area.basis}`, { distance: formatDistance(area.radiusMeters) })
    : t(mode === null || error ? 'navigation.searchArea.title' : 'navigation.searchArea.calculating');
  const elapsedText =
    area && t('common.units.minutes', { value: Math.max(1, Math.floor(area.query.elapsedSeconds / 60)) });
  const hints = [
    area?.basis === 'circle' && t('navigation.searchArea.circleHint'),
    area?.isClipped && t('navigation.searchArea.clippedHint'),
    area?.query.elapsedSeconds === MAX_ESCAPE_SECONDS &&
      t('navigation.searchArea.limitHint', { minutes: MAX_ESCAPE_SECONDS / 60 }),
  ].filter(Boolean);

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="strong" isTabular>
            {title}
          </Text>
          <Text variant="secondary" isTabular>
            {mode === null ? t('navigation.searchArea.intro') : joinDetails(originText, elapsedText)}
          </Text>
        </View>
        {action}
      </View>
      {error ? (
        <Banner
          tone="error"
          message={getUserMessage(error)}
          action={{ label: t('common.actions.retry'), onPress: refetch }}
        />
      ) : hints.length > 0 ? (
        <Banner tone="info" message={hints.join(' ')} />
      ) : null}
    </View>
  );
}
