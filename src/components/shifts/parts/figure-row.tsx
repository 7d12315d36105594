import { View } from 'react-native';

import { Text } from '@/components/ui/text';

interface FigureRowProps {
  title: string;
  subtitle?: string;
  value: string;
  isTotal?: boolean;
}

/** A line of a calculation, for a ListGroup. */
export function FigureRow({ title, subtitle, value, isTotal }: FigureRowProps) {
  const variant = isTotal ? 'strong' : 'body';
  return (
    <View
      accessible
      role="group"
      aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
      className="min-h-12 flex-row items-center gap-3 py-2"
    >
      <View className="flex-1">
        <Text variant={variant}>{title}</Text>
        {subtitle ? (
          <Text variant="secondary" isTabular>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <Text variant={variant} isTabular>
        {value}
      </Text>
    </View>
  );
}
