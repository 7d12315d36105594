import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Text } from '@/components/ui/text';
import { useThemeColors } from '@/hooks/use-theme-colors';
import type { ShiftType } from '@/models/shifts/shift-type';

import { useShiftTint } from './use-shift-tint';

/** Seven columns leave no room for larger text; the accessibility label carries the full content. */
const MAX_FONT_SCALE = 1.2;

const NARROW_FRAME_WIDTH = 360;

export interface TileLabel {
  text: string;
  /** Null gives the neutral tint. */
  type: ShiftType | null;
}

interface DayTileProps {
  dayNumber: number;
  /** The first label colours the tile; further ones are bands along its lower edge. */
  labels: TileLabel[];
  isOutlined?: boolean;
  isHoliday?: boolean;
  /** Leaves no room for markers. */
  isCompact?: boolean;
  renderMarkers?(color: string): ReactNode;
}

export function DayTile({ dayNumber, labels, isOutlined, isHoliday, isCompact, renderMarkers }: DayTileProps) {
  const colors = useThemeColors();
  const getTint = useShiftTint();
  const labelFontSize = useSafeAreaFrame().width < NARROW_FRAME_WIDTH ? 10 : 12;
  const mainTint = labels.length > 0 ? getTint(labels[0].type) : null;
  const textColor = mainTint?.textColor ?? colors.muted;

  return (
    <View
      className={`grow overflow-hidden rounded-lg pt-1 ${isCompact ? 'min-h-12' : 'min-h-14'}`}
      style={{ backgroundColor: mainTint?.backgroundColor }}
    >
      <Text
        isTabular
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="text-center font-semibold"
        style={{ color: textColor }}
      >
        {dayNumber}
      </Text>
      {labels.map(({ text, type }, index) => (
        <View
          key={index}
          className={index === 0 ? 'grow' : ''}
          style={{ backgroundColor: getTint(type).backgroundColor }}
        >
          <Text
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className="text-center font-medium"
            style={{ fontSize: labelFontSize, lineHeight: 15, color: getTint(type).textColor }}
          >
            {text}
          </Text>
          {index === 0 ? renderMarkers?.(textColor) : null}
        </View>
      ))}
      {labels.length === 0 ? renderMarkers?.(textColor) : null}
      {isHoliday ? <View className="absolute top-1 right-1 h-1.5 w-1.5 rounded-full bg-error" /> : null}
      {isOutlined ? (
        <View className="absolute top-0 right-0 bottom-0 left-0 rounded-lg border-2 border-accent" />
      ) : null}
    </View>
  );
}
