import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useThemeColors } from '@/hooks/use-theme-colors';
import type { ColorToken } from '@/lib/theme/colors';

interface SpinnerProps {
  color?: ColorToken;
}

export function Spinner({ color = 'muted' }: SpinnerProps) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  return <ActivityIndicator color={colors[color]} aria-label={t('common.loading')} />;
}
