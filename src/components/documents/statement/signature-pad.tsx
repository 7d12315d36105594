import { type Dispatch, memo, type SetStateAction, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { G, Path } from 'react-native-svg';

import { Text } from '@/components/ui/text';
import { useThemeColors } from '@/hooks/use-theme-colors';
import type { Point } from '@/models/documents/pdf/page';
import { getScaleToFit, type SignatureStroke, smoothStroke } from '@/models/documents/signature';

const PEN_WIDTH = 2.5;
const FIT_MARGIN = 8;

interface SignaturePadProps {
  strokes: SignatureStroke[];
  onChange: Dispatch<SetStateAction<SignatureStroke[]>>;
}

const StrokePath = memo(function StrokePath({ stroke }: { stroke: SignatureStroke }) {
  const points = smoothStroke(stroke).map(({ x, y }) => `${x},${y}`);
  return <Path d={`M${points.join('L')}`} />;
});

/** Fills its parent. Keep it out of scroll views, so that no stroke can scroll. */
export function SignaturePad({ strokes, onChange }: SignaturePadProps) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  // Below 1 after a rotation has made the pad smaller than the strokes on it.
  const [scale, setScale] = useState(1);

  const gesture = useMemo(() => {
    const toPoint = ({ x, y }: Point): Point => ({ x: x / scale, y: y / scale });
    return Gesture.Pan()
      .withTestId('signature-pad')
      .runOnJS(true)
      .minDistance(0)
      .maxPointers(1)
      .shouldCancelWhenOutside(true)
      .onBegin((event) => onChange((previous) => [...previous, [toPoint(event)]]))
      .onUpdate((event) =>
        onChange((previous) => [...previous.slice(0, -1), [...(previous.at(-1) ?? []), toPoint(event)]]),
      );
  }, [onChange, scale]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setScale(getScaleToFit(strokes, layout.width - FIT_MARGIN, layout.height - FIT_MARGIN));
  }

  return (
    <View className="flex-1 overflow-hidden rounded-xl border border-line-strong bg-paper">
      <View className="absolute right-6 bottom-[18%] left-6 border-t border-line-strong pt-1">
        <Text variant="caption" className="min-h-4 text-ink">
          {strokes.length === 0 ? t('documents.statement.signing.padHint') : ''}
        </Text>
      </View>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('documents.statement.signing.pad')}
          collapsable={false}
          style={StyleSheet.absoluteFill}
          onLayout={handleLayout}
        >
          <Svg width="100%" height="100%">
            <G
              transform={`scale(${scale})`}
              fill="none"
              stroke={colors.ink}
              strokeWidth={PEN_WIDTH}
              strokeLinecap="round"
              strokeLinejoin="round"
            >
              {strokes.map((stroke, index) => (
                <StrokePath key={index} stroke={stroke} />
              ))}
            </G>
          </Svg>
        </View>
      </GestureDetector>
    </View>
  );
}
