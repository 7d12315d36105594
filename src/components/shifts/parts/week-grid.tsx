import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { formatWeekday } from '@/lib/format';

const COLUMN_INDEXES = [0, 1, 2, 3, 4, 5, 6];

interface WeekGridProps {
  /** The ISO weekday of the first column. */
  firstWeekday: number;
  /** Row by row; null leaves a cell empty. */
  cells: ReactNode[];
}

export function WeekGrid({ firstWeekday, cells }: WeekGridProps) {
  const rowIndexes = Array.from({ length: Math.ceil(cells.length / 7) }, (_, index) => index);
  return (
    <View className="gap-1">
      <View aria-hidden className="flex-row gap-1 py-1">
        {COLUMN_INDEXES.map((columnIndex) => (
          <Text key={columnIndex} variant="secondary" maxFontSizeMultiplier={1.3} className="flex-1 text-center">
            {formatWeekday(((firstWeekday - 1 + columnIndex) % 7) + 1)}
          </Text>
        ))}
      </View>
      {rowIndexes.map((rowIndex) => (
        <View key={rowIndex} className="flex-row gap-1">
          {COLUMN_INDEXES.map((columnIndex) => (
            <View key={columnIndex} className="flex-1">
              {cells[rowIndex * 7 + columnIndex]}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
