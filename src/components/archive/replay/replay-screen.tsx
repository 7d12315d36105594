import Route from 'lucide-react-native/icons/route';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/common/empty-state';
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

function TrackScreen({ log }: { log: OperationLog }) {
  const { t } = useTranslation();
  const query = useTrack(log.operation);
  if (!query.data) return <PendingScreen title={t('archive.replay.title')} query={query} />;

  return (
    <Screen isScrollable={false} title={t('archive.replay.title')}>
      {query.data.length > 1 ? (
        <RangedReplay log={log} points={query.data} />
      ) : (
        <EmptyState icon={Route} title={t('archive.replay.emptyTitle')} message={t('archive.replay.emptyMessage')} />
      )}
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
