import { View } from 'react-native';

import { Text } from '@/components/ui/text';

interface KeyFigure {
  label: string;
  value: string;
}

interface KeyFiguresProps {
  figures: KeyFigure[];
}

export function KeyFigures({ figures }: KeyFiguresProps) {
  return (
    <View className="grow flex-row flex-wrap gap-x-3 gap-y-2">
      {figures.map(({ label, value }) => (
        <View key={label} className="grow">
          <Text variant="secondary">{label}</Text>
          <Text variant="heading" isTabular>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}
