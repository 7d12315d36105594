import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Line, Rect } from 'react-native-svg';

import { Text } from '@/components/ui/text';
import { useThemeColors } from '@/hooks/use-theme-colors';
import { statusColors } from '@/lib/theme/colors';

const CHART_HEIGHT = 88;
const GRID_STEP_KMH = 50;
const MIN_BAR_HEIGHT = 2;
const ACCESSIBILITY_STEP = 0.05;

interface SpeedBarsProps {
  bars: (number | null)[];
  /** The share of the chart's width that belongs to the approach. */
  approachFraction: number;
}

const SpeedBars = memo(function SpeedBars({ bars, approachFraction, width }: SpeedBarsProps & { width: number }) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const gridLineCount = Math.max(1, Math.ceil(Math.max(...bars.map((speed) => speed ?? 0)) / GRID_STEP_KMH));
  const topKmh = gridLineCount * GRID_STEP_KMH;
  const barWidth = width / bars.length;

  return (
    <>
      <Text variant="caption" isTabular>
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
              width={barWidth * 0.8}
              height={height}
              rx={1}
              fill={fill}
            />
          );
        })}
      </Svg>
    </>
  );
});

interface SpeedChartProps extends SpeedBarsProps {
  /** The playhead, from 0 to 1. */
  fraction: number;
  valueText: string;
  onSeek(fraction: number): void;
}

/** The speed over time, which is also the scrubber. */
export function SpeedChart({ fraction, valueText, onSeek, ...barProps }: SpeedChartProps) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(1);
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(({ x }) => onSeek(x / width))
    .onUpdate(({ x }) => onSeek(x / width));

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    onSeek(fraction + (nativeEvent.actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP));
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        role="slider"
        aria-label={t('archive.replay.scrubber')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(fraction * 100)}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <View className="pointer-events-none pb-2.5">
          <SpeedBars {...barProps} width={width} />
          <View className="absolute top-4 bottom-0 w-5 items-center" style={{ left: fraction * width - 10 }}>
            <View className="w-0.5 flex-1 bg-foreground" />
            <View className="h-5 w-5 rounded-full border-2 border-accent bg-card" />
          </View>
        </View>
      </View>
    </GestureDetector>
  );
}
