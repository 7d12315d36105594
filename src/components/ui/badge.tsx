import { View } from 'react-native';

import { Text } from './text';

const TONES = {
  neutral: { root: 'bg-inset', label: 'text-foreground' },
  accent: { root: 'bg-accent-soft', label: 'text-on-accent-soft' },
  success: { root: 'bg-success-soft', label: 'text-success' },
  warning: { root: 'bg-warning-soft', label: 'text-warning' },
  error: { root: 'bg-error-soft', label: 'text-on-error-soft' },
};

export type BadgeTone = keyof typeof TONES;

interface BadgeProps {
  label: string;
  tone?: BadgeTone;
}

/** In a column, wrap it in a `flex-row` View so that it does not stretch. */
export function Badge({ label, tone = 'neutral' }: BadgeProps) {
  return (
    <View className={`rounded-md px-2 py-1 ${TONES[tone].root}`}>
      <Text variant="caption" isTabular className={`font-semibold ${TONES[tone].label}`}>
        {label}
      </Text>
    </View>
  );
}
