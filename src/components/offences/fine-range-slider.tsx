import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useDependencies } from '@/hooks/use-app';
import {
  FINE_STEPS_CENTS,
  type FineRange,
  FULL_FINE_RANGE,
  getFineAtPosition,
  getFinePosition,
  moveFineLimit,
} from '@/models/offences/filter';

import { formatFine } from './offence-text';

const THUMB_SIZE = 28;
/** A drag of this length moves a thumb; a vertical one scrolls the list. */
const ACTIVATION_DISTANCE = 6;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type Limit = keyof FineRange;

interface ThumbProps {
  limit: Limit;
  cents: number;
  left: number;
  onChange(cents: number): void;
}

function Thumb({ limit, cents, left, onChange }: ThumbProps) {
  const { t } = useTranslation();

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const nextCents =
      nativeEvent.actionName === 'increment'
        ? FINE_STEPS_CENTS.find((stepCents) => stepCents > cents)
        : FINE_STEPS_CENTS.filter((stepCents) => stepCents < cents).at(-1);
    onChange(nextCents ?? cents);
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={t(`offences.filter.${limit}Thumb`)}
      aria-valuemin={FULL_FINE_RANGE.minCents / 100}
      aria-valuemax={FULL_FINE_RANGE.maxCents / 100}
      aria-valuenow={Math.round(cents / 100)}
      aria-valuetext={formatFine(cents)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      className="absolute rounded-full border-2 border-accent bg-card"
      style={{ left, width: THUMB_SIZE, height: THUMB_SIZE }}
    />
  );
}

interface FineRangeSliderProps {
  range: FineRange;
  onChange(range: FineRange): void;
}

/** The whole track is the touch target: a tap or drag moves the nearer thumb. */
export function FineRangeSlider({ range, onChange }: FineRangeSliderProps) {
  const { haptics } = useDependencies();
  const [trackWidth, setTrackWidth] = useState(0);
  const [draggedLimit, setDraggedLimit] = useState<Limit | null>(null);
  const minLeft = getFinePosition(range.minCents) * trackWidth;
  const maxLeft = getFinePosition(range.maxCents) * trackWidth;

  function findNearerLimit(x: number): Limit {
    return x - THUMB_SIZE / 2 < (minLeft + maxLeft) / 2 ? 'minCents' : 'maxCents';
  }

  function changeLimit(limit: Limit, cents: number): void {
    const movedRange = moveFineLimit(range, limit, cents);
    if (movedRange[limit] !== range[limit]) {
      haptics.playFeedback('selection');
      onChange(movedRange);
    }
  }

  function moveThumb(limit: Limit, x: number): void {
    changeLimit(limit, getFineAtPosition((x - THUMB_SIZE / 2) / trackWidth));
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(({ x, velocityX }) => {
      // Thumbs that lie on each other can only move apart, so the direction decides.
      const limitByDirection = velocityX < 0 ? 'minCents' : 'maxCents';
      setDraggedLimit(minLeft === maxLeft ? limitByDirection : findNearerLimit(x));
    })
    .onUpdate(({ x }) => draggedLimit && moveThumb(draggedLimit, x))
    .onEnd(({ x }) => draggedLimit && moveThumb(draggedLimit, x))
    .onFinalize(() => setDraggedLimit(null));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(ACTIVATION_DISTANCE)
    .onStart(({ x }) => moveThumb(findNearerLimit(x), x));

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View
        collapsable={false}
        className="h-12 justify-center"
        onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width - THUMB_SIZE)}
      >
        <View className="h-1 rounded-full bg-line" />
        <View className="absolute h-1 bg-accent" style={{ left: minLeft + THUMB_SIZE / 2, width: maxLeft - minLeft }} />
        <Thumb
          limit="minCents"
          cents={range.minCents}
          left={minLeft}
          onChange={(cents) => changeLimit('minCents', cents)}
        />
        <Thumb
          limit="maxCents"
          cents={range.maxCents}
          left={maxLeft}
          onChange={(cents) => changeLimit('maxCents', cents)}
        />
      </View>
    </GestureDetector>
  );
}
