import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Line, Rect } from 'react-native-svg';

import { Text } from '@/components/ui/text';
import { type Playback, usePlaybackTime } from '@/hooks/archive/use-playback';
import { useThemeColors } from '@/hooks/use-theme-colors';
import { formatTime } from '@/lib/format';
import { statusColors } from '@/lib/theme/colors';
import { describeReplayMoment, getSpeedBars, getTrackRange } from '@/models/archive/track-replay';
import type { TrackPoint } from '@/models/operations/track';

const CHART_HEIGHT = 88;
const GRID_STEP_KMH = 50;
const MIN_BAR_HEIGHT = 2;
const BAR_GAP = 1;
const ACCESSIBILITY_STEP_COUNT = 20;

interface SpeedBarsProps {
  bars: (number | null)[];
  maxSpeedKmh: number;
  /** The share of the chart's width that belongs to the approach. */
  approachFraction: number;
  width: number;
}

function SpeedBars({ bars, maxSpeedKmh, approachFraction, width }: SpeedBarsProps) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const gridLineCount = Math.max(1, Math.ceil(maxSpeedKmh / GRID_STEP_KMH));
  const topKmh = gridLineCount * GRID_STEP_KMH;
  const barWidth = width / bars.length;

  return (
    <View className="pointer-events-none pb-2.5">
      <Text variant="caption" isTabular className="text-right">
        {t('archive.speed', { value: topKmh })}
      </Text>
      <Svg width={width} height={CHART_HEIGHT}>
        {Array.from({ length: gridLineCount + 1 }, (_, index) => {
          const y = 0.5 + ((CHART_HEIGHT - 1) * index) / gridLineCount;
          return <Line key={index} x1={0} x2={width} y1={y} y2={y} stroke={colors.line} />;
        })}
        {bars.map((speedKmh, index) => {
          const height = speedKmh === null ? 0 : Math.max(MIN_BAR_HEIGHT, (speedKmh / topKmh) * CHART_HEIGHT);
          const fill = index / bars.length < approachFraction ? statusColors.enRoute : statusColors.onScene;
          return (
            <Rect
              key={index}
              x={index * barWidth}
              y={CHART_HEIGHT - height}
              width={Math.max(1, barWidth - BAR_GAP)}
              height={height}
              rx={1}
              fill={fill}
            />
          );
        })}
      </Svg>
    </View>
  );
}

interface PlayheadProps {
  points: TrackPoint[];
  playback: Playback;
}

/** Covers the chart, and is its slider for a screen reader. */
function Playhead({ points, playback, width }: PlayheadProps & { width: number }) {
  const { t } = useTranslation();
  const timestampMs = usePlaybackTime(playback);
  const { startMs, durationMs } = getTrackRange(points);
  const fraction = (timestampMs - startMs) / durationMs;
  const { timeText, speedText } = describeReplayMoment(points, timestampMs);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const stepMs = durationMs / ACCESSIBILITY_STEP_COUNT;
    playback.seekTo(timestampMs + (nativeEvent.actionName === 'increment' ? stepMs : -stepMs));
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={t('archive.replay.scrubber')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      aria-valuetext={`${timeText}, ${speedText}`}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={handleAccessibilityAction}
      className="absolute top-0 right-0 bottom-0 left-0"
    >
      <View className="absolute top-4 bottom-0 w-5 items-center" style={{ left: fraction * width - 10 }}>
        <View className="w-0.5 flex-1 bg-foreground" />
        <View className="h-5 w-5 rounded-full border-2 border-accent bg-card" />
      </View>
    </View>
  );
}

interface SpeedChartProps extends PlayheadProps {
  arrivedAt: string | null;
}

/** The speed over time, which is also the scrubber. */
export function SpeedChart({ points, arrivedAt, playback }: SpeedChartProps) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(1);
  const bars = useMemo(() => getSpeedBars(points), [points]);
  const speeds = bars.filter((speedKmh) => speedKmh !== null);
  const maxSpeedKmh = Math.max(0, ...speeds);
  const { startMs, endMs, durationMs } = getTrackRange(points);
  const approachFraction = arrivedAt ? (Date.parse(arrivedAt) - startMs) / durationMs : 1;
  const handleTouch = ({ x }: { x: number }) => playback.seekTo(startMs + (x / width) * durationMs);
  const gesture = Gesture.Pan().runOnJS(true).minDistance(0).onBegin(handleTouch).onUpdate(handleTouch);

  return (
    <View className="gap-1">
      <GestureDetector gesture={gesture}>
        <View collapsable={false} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
          <SpeedBars bars={bars} maxSpeedKmh={maxSpeedKmh} approachFraction={approachFraction} width={width} />
          <Playhead points={points} playback={playback} width={width} />
        </View>
      </GestureDetector>
      <View className="flex-row justify-between gap-2">
        <Text variant="caption" isTabular>
          {formatTime(startMs)}
        </Text>
        <Text variant="caption" isTabular className="shrink text-center">
          {speeds.length > 0
            ? t('archive.replay.maxSpeed', { value: Math.round(maxSpeedKmh) })
            : t('archive.replay.noSpeed')}
        </Text>
        <Text variant="caption" isTabular>
          {formatTime(endMs)}
        </Text>
      </View>
    </View>
  );
}
