import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/banner';
import { SubviewHeader } from '@/components/operations/active/panel-parts';
import { useSearchArea } from '@/hooks/navigation/use-search-area';
import { getUserMessage } from '@/lib/errors';
import { formatDistance, formatTime, joinDetails } from '@/lib/format';
import type { SearchOrigin } from '@/models/navigation/search-area/search';
import { MAX_ESCAPE_SECONDS, type TravelMode } from '@/models/navigation/search-area/travel-mode';

interface RadiusSummaryProps {
  origin: SearchOrigin;
  mode: TravelMode | null;
  action: ReactNode;
  onBack(): void;
  /** The choice of the travel mode, between the estimate and its notices. */
  children: ReactNode;
}

export function RadiusSummary({ origin, mode, action, onBack, children }: RadiusSummaryProps) {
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
    <>
      <SubviewHeader
        title={title}
        subtitle={mode === null ? t('navigation.searchArea.intro') : joinDetails(originText, elapsedText)}
        backLabel={t('navigation.searchArea.back')}
        onBack={onBack}
        trailing={action}
      />
      {children}
      {error ? (
        <Banner
          tone="error"
          message={getUserMessage(error)}
          action={{ label: t('common.actions.retry'), onPress: refetch }}
        />
      ) : hints.length > 0 ? (
        <Banner tone="info" message={hints.join(' ')} />
      ) : null}
    </>
  );
}
