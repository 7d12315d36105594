import type { LucideIcon } from 'lucide-react-native';

import { useThemeColors } from '@/hooks/use-theme-colors';
import type { ColorToken } from '@/lib/theme/colors';

export type IconComponent = LucideIcon;

interface IconProps {
  as: IconComponent;
  size?: number;
  color?: ColorToken;
}

export function Icon({ as: Component, size = 20, color = 'foreground' }: IconProps) {
  const colors = useThemeColors();
  return <Component size={size} color={colors[color]} aria-hidden />;
}
