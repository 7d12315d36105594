import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconComponent } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import type { ColorToken } from '@/lib/theme/colors';

const TONES = {
  warning: { root: 'border-warning-line bg-warning-soft', text: 'text-warning', color: 'warning', icon: TriangleAlert },
  error: {
    root: 'border-error-soft bg-error-soft',
    text: 'text-on-error-soft',
    color: 'onErrorSoft',
    icon: CircleAlert,
  },
  info: { root: 'border-accent-soft bg-accent-soft', text: 'text-on-accent-soft', color: 'onAccentSoft', icon: Info },
} satisfies Record<string, { root: string; text: string; color: ColorToken; icon: IconComponent }>;

interface BannerProps {
  message: string;
  tone?: keyof typeof TONES;
  icon?: IconComponent;
  action?: { label: string; onPress(): void };
}

export function Banner({ message, tone = 'warning', icon, action }: BannerProps) {
  const appearance = TONES[tone];
  return (
    <View
      role={tone === 'info' ? 'note' : 'alert'}
      className={`flex-row items-center gap-3 rounded-xl border px-3 py-2.5 ${appearance.root}`}
    >
      <Icon as={icon ?? appearance.icon} color={appearance.color} />
      <View className="flex-1 items-start gap-1">
        <Text variant="secondary" className={appearance.text}>
          {message}
        </Text>
        {action ? (
          <Pressable hitSlop={14} onPress={() => action.onPress()}>
            <Text variant="label" className={`font-semibold underline ${appearance.text}`}>
              {action.label}
            </Text>
          </Pressable>
        ) : null}
      </View>
    </View>
  );
}

export function OfflineBanner() {
  const { t } = useTranslation();
  return <Banner icon={WifiOff} message={t('common.offlineNotice')} />;
}
