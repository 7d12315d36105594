import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OperationMap } from '@/components/archive/operation-map';
import { Banner } from '@/components/common/banner';
import { Screen } from '@/components/common/screen';
import { PendingScreen } from '@/components/documents/pending-screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useOperationLog } from '@/hooks/archive/use-archive';
import { useTrack } from '@/hooks/archive/use-track';
import { useDisabledBackSwipe } from '@/hooks/use-disabled-back-swipe';
import type { OperationLog } from '@/models/archive/operation-log';
import type { TrackPoint } from '@/models/operations/track';

import { ReplayPlayer } from './replay-player';

const RANGES = ['approach', 'all'] as const;
const NO_TRACK_SEGMENTS: TrackPoint[][] = [];

function RangedReplay({ log, points }: { log: OperationLog; points: TrackPoint[] }) {
  const { t } = useTranslation();
  const approachPoints = useMemo(() => points.filter(({ phase }) => phase === 'approach'), [points]);
  const hasBothPhases = approachPoints.length > 1 && approachPoints.length < points.length;
  const [range, setRange] = useState<(typeof RANGES)[number]>(hasBothPhases ? 'approach' : 'all');

  return (
    <>
      {hasBothPhases ? (
        <View className="px-4 pb-3">
          <SegmentedControl
            label={t('archive.replay.range')}
            options={RANGES.map((value) => ({ value, label: t(`archive.replay.ranges.${value}`) }))}
            value={range}
            onChange={(value) => setRange(value)}
          />
        </View>
      ) : null}
      <ReplayPlayer key={range} log={log} points={range === 'approach' ? approachPoints : points} />
    </>
  );
}

function MapWithoutTrack({ log }: { log: OperationLog }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Screen isScrollable={false} title={t('archive.replay.mapTitle')}>
      <View className="px-4 pb-3">
        <Banner tone="info" message={t('archive.replay.noTrack')} />
      </View>
      <OperationMap log={log} trackSegments={NO_TRACK_SEGMENTS} insets={{ bottom }} />
    </Screen>
  );
}

function TrackScreen({ log }: { log: OperationLog }) {
  const { t } = useTranslation();
  const query = useTrack(log.operation);
  if (!query.data) return <PendingScreen title={t('archive.replay.title')} query={query} />;
  if (query.data.length < 2) return <MapWithoutTrack log={log} />;

  return (
    <Screen isScrollable={false} title={t('archive.replay.title')}>
      <RangedReplay log={log} points={query.data} />
    </Screen>
  );
}

interface ReplayScreenProps {
  operationId: string;
}

export function ReplayScreen({ operationId }: ReplayScreenProps) {
  const { t } = useTranslation();
  const query = useOperationLog(operationId);
  useDisabledBackSwipe();
  return query.data ? (
    <TrackScreen log={query.data} />
  ) : (
    <PendingScreen title={t('archive.replay.title')} query={query} />
  );
}
