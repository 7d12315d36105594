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
import { usePlayback } from '@/hooks/archive/use-playback';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';
import { getBerlinTime } from '@/lib/berlin-time';
import { formatTime } from '@/lib/format';
import type { OperationLog } from '@/models/archive/operation-log';
import { findFastestPoint, getReplayPosition, getSpeedBars, simplifyTrack } from '@/models/archive/track-replay';
import type { TrackPoint } from '@/models/operations/track';

import { SpeedChart } from './speed-chart';

const PLAYBACK_RATES = [10, 30, 120, 1];

interface ReplayPlayerProps {
  log: OperationLog;
  /** At least two. */
  points: TrackPoint[];
}

export function ReplayPlayer({ log, points }: ReplayPlayerProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const [rateIndex, setRateIndex] = useState(0);
  const trackSegments = useMemo(() => simplifyTrack(points), [points]);
  const bars = useMemo(() => getSpeedBars(points), [points]);
  const maxSpeedKmh = useMemo(() => findFastestPoint(points)?.speedKmh ?? null, [points]);

  const rate = PLAYBACK_RATES[rateIndex];
  const startMs = points[0].timestampMs;
  const endMs = points[points.length - 1].timestampMs;
  const playback = usePlayback(startMs, endMs, rate);
  const { isInGap, speedKmh, lat, lng } = getReplayPosition(points, playback.timestampMs);
  const getFraction = (timestampMs: number) => (timestampMs - startMs) / (endMs - startMs);
  const timeText = t('common.units.clockTime', { value: getBerlinTime(playback.timestampMs) });
  const speedText = t('archive.speed', { value: speedKmh === null ? '–' : Math.round(speedKmh) });

  return (
    <View className={isWide ? 'flex-1 flex-row' : 'flex-1'}>
      <OperationMap log={log} trackSegments={trackSegments} position={{ lat, lng, isStale: isInGap }} />
      <View
        className={`justify-center gap-2 border-line bg-card px-5 pt-4 ${isWide ? 'w-96 border-l' : 'border-t'}`}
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
          <View className="flex-1">
            <Text
              variant={isInGap ? 'strong' : 'title'}
              isTabular
              className={isInGap ? 'py-1 text-warning' : undefined}
            >
              {isInGap ? t('archive.timeline.gap') : speedText}
            </Text>
            <Text variant="secondary" isTabular>
              {timeText}
            </Text>
          </View>
          <Chip
            label={t('archive.replay.rate', { rate })}
            accessibilityLabel={t('archive.replay.changeRate', { rate })}
            onPress={() => setRateIndex((rateIndex + 1) % PLAYBACK_RATES.length)}
          />
        </View>
        <SpeedChart
          bars={bars}
          approachFraction={log.operation.arrivedAt ? getFraction(Date.parse(log.operation.arrivedAt)) : 1}
          fraction={getFraction(playback.timestampMs)}
          valueText={`${timeText}, ${speedText}`}
          onSeek={(fraction) => playback.seekTo(startMs + fraction * (endMs - startMs))}
        />
        <View className="flex-row justify-between gap-2">
          <Text variant="caption" isTabular>
            {formatTime(startMs)}
          </Text>
          <Text variant="caption" isTabular className="shrink text-center">
            {maxSpeedKmh === null
              ? t('archive.replay.noSpeed')
              : t('archive.replay.maxSpeed', { value: Math.round(maxSpeedKmh) })}
          </Text>
          <Text variant="caption" isTabular>
            {formatTime(endMs)}
          </Text>
        </View>
      </View>
    </View>
  );
}
