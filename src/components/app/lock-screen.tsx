import Lock from 'lucide-react-native/icons/lock';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { EmptyState } from '@/components/common/empty-state';
import { GuidancePanel } from '@/components/navigation/guidance-panel';
import { useServices } from '@/hooks/use-app';
import { useBackButton } from '@/hooks/use-back-button';

/** During an approach, the next turn stays visible and the driver gets no prompt. */
export function LockScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { operations, settings } = useServices();
  const { unlockApp } = settings.appLock;
  const operation = useStore(operations.activeStore, (state) => state.operation);
  const isEnRoute = operation?.status === 'enRoute';

  // The back button must not reach the screens and dialogs under the lock.
  useBackButton(BackHandler.exitApp);

  useEffect(() => {
    Keyboard.dismiss();
    if (operations.activeStore.getState().operation?.status !== 'enRoute') {
      void unlockApp();
    }
  }, [operations, unlockApp]);

  return (
    <View className="flex-1" style={{ paddingBottom: insets.bottom }}>
      {isEnRoute ? <GuidancePanel operation={operation} /> : null}
      <ScrollView contentContainerClassName="grow">
        <EmptyState
          icon={Lock}
          title={t('settings.lock.title')}
          message={t(operation ? 'settings.lock.operationContinues' : 'settings.lock.message')}
          action={{ label: t('settings.lock.unlock'), size: 'large', onPress: unlockApp }}
        />
      </ScrollView>
    </View>
  );
}
