import Bus from 'lucide-react-native/icons/bus-front';
import Ship from 'lucide-react-native/icons/ship';
import Train from 'lucide-react-native/icons/train-front';
import Subway from 'lucide-react-native/icons/train-front-tunnel';
import Tram from 'lucide-react-native/icons/tram-front';
import { View } from 'react-native';

import { Icon, type IconComponent } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { ColorToken } from '@/lib/theme/colors';
import type { TransitMode } from '@/models/regions/transit-stop';

const BLUE = { root: 'bg-accent-soft', label: 'text-on-accent-soft', color: 'onAccentSoft' } as const;
const GREEN = { root: 'bg-success-soft', label: 'text-success', color: 'success' } as const;
const SLATE = { root: 'bg-primary', label: 'text-on-primary', color: 'onPrimary' } as const;
const GREY = { root: 'bg-inset', label: 'text-foreground', color: 'foreground' } as const;

const LOOKS: Record<TransitMode, { icon: IconComponent; root: string; label: string; color: ColorToken }> = {
  subway: { icon: Subway, ...BLUE },
  suburban: { icon: Train, ...GREEN },
  rail: { icon: Train, ...SLATE },
  tram: { icon: Tram, ...BLUE },
  ferry: { icon: Ship, ...GREY },
  bus: { icon: Bus, ...GREY },
};

interface LineBadgeProps {
  line: string;
  mode: TransitMode;
}

export function LineBadge({ line, mode }: LineBadgeProps) {
  const look = LOOKS[mode];
  return (
    <View className={`max-w-28 min-w-16 flex-row items-center gap-1.5 rounded-md px-2 py-1.5 ${look.root}`}>
      <Icon as={look.icon} size={16} color={look.color} />
      <Text variant="label" isTabular numberOfLines={2} className={`shrink font-bold ${look.label}`}>
        {line}
      </Text>
    </View>
  );
}
