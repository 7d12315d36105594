import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';

interface SectionProps {
  title: string;
  footnote?: string;
  children: ReactNode;
}

export function Section({ title, footnote, children }: SectionProps) {
  return (
    <View className="gap-2">
      <Text variant="section" role="heading">
        {title}
      </Text>
      {children}
      {footnote ? <Text variant="secondary">{footnote}</Text> : null}
    </View>
  );
}
