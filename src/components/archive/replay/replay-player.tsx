import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OperationMap } from '@/components/archive/operation-map';
import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { type Playback, usePlayback, usePlaybackTime } from '@/hooks/archive/use-playback';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';
import type { OperationLog } from '@/models/archive/operation-log';
import { describeReplayMoment, getReplayPosition, getTrackRange, simplifyTrack } from '@/models/archive/track-replay';
import type { TrackPoint } from '@/models/operations/track';

import { SpeedChart } from './speed-chart';

const PLAYBACK_RATES = [10, 30, 120, 1];

interface ReplayPlayerProps {
  log: OperationLog;
  /** At least two. */
  points: TrackPoint[];
}

function ReplayMap({ log, points, playback }: ReplayPlayerProps & { playback: Playback }) {
  const trackSegments = useMemo(() => simplifyTrack(points), [points]);
  const { lat, lng, isInGap } = getReplayPosition(points, usePlaybackTime(playback));
  return <OperationMap log={log} trackSegments={trackSegments} position={{ lat, lng, isStale: isInGap }} />;
}

function SpeedReadout({ points, playback }: { points: TrackPoint[]; playback: Playback }) {
  const { isInGap, speedText, timeText } = describeReplayMoment(points, usePlaybackTime(playback));
  return (
    <View className="flex-1">
      <Text variant={isInGap ? 'strong' : 'title'} isTabular className={isInGap ? 'py-1 text-warning' : undefined}>
        {speedText}
      </Text>
      <Text variant="secondary" isTabular>
        {timeText}
      </Text>
    </View>
  );
}

export function ReplayPlayer({ log, points }: ReplayPlayerProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const [rateIndex, setRateIndex] = useState(0);
  const rate = PLAYBACK_RATES[rateIndex];
  const { startMs, endMs } = getTrackRange(points);
  const playback = usePlayback(startMs, endMs, rate);

  return (
    <View className={isWide ? 'flex-1 flex-row' : 'flex-1'}>
      <ReplayMap log={log} points={points} playback={playback} />
      <View
        className={`justify-center gap-3 border-line bg-card px-5 pt-4 ${isWide ? 'w-96 border-l' : 'border-t'}`}
        style={{ paddingBottom: insets.bottom + 16 }}
      >
        <View className="flex-row items-center gap-3">
          <IconButton
            icon={playback.isPlaying ? Pause : Play}
            color="onPrimary"
            label={t(playback.isPlaying ? 'archive.replay.pause' : 'archive.replay.play')}
            className="h-14 w-14 bg-primary"
            onPress={playback.togglePlaying}
          />
          <SpeedReadout points={points} playback={playback} />
          <Chip
            label={t('archive.replay.rate', { rate })}
            accessibilityLabel={t('archive.replay.changeRate', { rate })}
            onPress={() => setRateIndex((rateIndex + 1) % PLAYBACK_RATES.length)}
          />
        </View>
        <SpeedChart points={points} arrivedAt={log.operation.arrivedAt} playback={playback} />
      </View>
    </View>
  );
}
