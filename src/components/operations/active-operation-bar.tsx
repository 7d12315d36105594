import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useActiveOperation } from '@/hooks/operations/use-operation';
import { useReopenOperation } from '@/hooks/operations/use-reopen-operation';
import { joinDetails } from '@/lib/format';
import { statusColors } from '@/lib/theme/colors';

import { OperationStopwatch } from './operation-stopwatch';

/** Sits above the tab bar and leads back to the active operation. */
export function ActiveOperationBar() {
  const { t } = useTranslation();
  const operation = useActiveOperation();
  const { left, right } = useSafeAreaInsets();
  useReopenOperation();

  return operation ? (
    <Pressable
      aria-label={t('operations.screen.open', { address: operation.address.label })}
      onPress={() => router.navigate('/operations/active')}
      className="min-h-14 flex-row items-center gap-3 border-t-2 bg-panel py-2"
      style={{ borderTopColor: statusColors[operation.status], paddingLeft: left + 16, paddingRight: right + 12 }}
    >
      <Icon as={Siren} size={24} color="onPanel" />
      <View className="flex-1">
        <Text variant="strong" numberOfLines={1} className="text-on-panel">
          {operation.address.label}
        </Text>
        <Text variant="caption" numberOfLines={1} className="text-on-panel-muted">
          {joinDetails(t(`operations.status.${operation.status}`), operation.reason)}
        </Text>
      </View>
      <OperationStopwatch startedAt={operation.startedAt} variant="strong" className="text-on-panel" />
      <Icon as={ChevronRight} color="onPanelMuted" />
    </Pressable>
  ) : null;
}
